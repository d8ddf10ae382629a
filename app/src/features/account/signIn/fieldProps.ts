import type { TextFieldProps } from '../../../ui/TextField';

export const NAME_FIELD_PROPS = {
  label: 'Your name',
  hint: 'Shown to your crew.',
  autoComplete: 'name',
  autoCapitalize: 'words',
} satisfies TextFieldProps;

/** For a field whose return key moves on and keeps the keyboard open. */
export const NEXT_KEY_PROPS = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

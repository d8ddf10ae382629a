import { MIN_PASSWORD_LENGTH } from '@fishing-chart/core/api/accounts';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import type { TextFieldProps } from '../../../ui/TextField';
import { spacing } from '../../../ui/theme';

export const EMAIL_FIELD_PROPS = {
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const NAME_FIELD_PROPS = {
  label: 'Your name',
  hint: 'Shown to your crew.',
  autoComplete: 'name',
  autoCapitalize: 'words',
} satisfies TextFieldProps;

/** For a field whose return key moves on and keeps the keyboard open. */
export const NEXT_KEY_PROPS = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

export function usePasswordFieldProps(
  autoComplete: 'current-password' | 'new-password',
): TextFieldProps {
  const [isVisible, setIsVisible] = useState(false);
  return {
    label: 'Password',
    hint: autoComplete === 'new-password' ? `At least ${MIN_PASSWORD_LENGTH} characters.` : '',
    autoComplete,
    autoCapitalize: 'none',
    autoCorrect: false,
    secureTextEntry: !isVisible,
    trailing: (
      <IconButton
        icon={isVisible ? EyeOff : Eye}
        label={isVisible ? 'Hide characters' : 'Show characters'}
        color="textMuted"
        style={styles.visibilityButton}
        onPress={() => setIsVisible(!isVisible)}
      />
    ),
  };
}

const styles = StyleSheet.create({ visibilityButton: { marginRight: -spacing.md } });

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z, type ZodType } from 'zod';
import { Button } from './Button';
import { DiscardDialog } from './DiscardGuard';
import { FormField } from './FormField';
import { Sheet } from './Sheet';
import type { TextFieldProps } from './TextField';
import { useAction } from './useAction';

interface EditValueSheetProps<Value> {
  title: string;
  fieldProps: TextFieldProps;
  initialText: string;
  schema: ZodType<Value, string>;
  /** A rejection is shown, and leaves the sheet open with its text. */
  onSave: (value: Value) => Promise<unknown>;
  onClose: () => void;
}

/** A sheet with one validated text field, shown while it is mounted. */
export function EditValueSheet<Value>({
  title,
  fieldProps,
  initialText,
  schema,
  onSave,
  onClose,
}: EditValueSheetProps<Value>) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialText },
  });
  const saveValue = handleSubmit(async ({ value }) => {
    if (formState.isDirty) await onSave(value);
    onClose();
  });
  const { runAction: saveFromKeyboard } = useAction(saveValue);

  return (
    <Sheet
      title={title}
      onClose={formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={<Button label="Save" onPress={saveValue} />}
    >
      <FormField
        control={control}
        name="value"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => saveFromKeyboard()}
        {...fieldProps}
      />
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}

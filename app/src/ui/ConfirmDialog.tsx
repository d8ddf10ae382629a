import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** May return a promise: see `useAction`. */
  onConfirm: () => unknown;
  onCancel: () => void;
}

/** Shown while it is mounted. It is a sheet so that its buttons are within the thumb's reach. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </>
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={buttons}>
      <Text>{message}</Text>
    </Sheet>
  );
}

import { spotSetSchema } from '@fishing-chart/core/api/spotSet';
import { EditValueSheet } from '../../ui/EditValueSheet';

interface SetNameSheetProps {
  /** Omitted for a new set. */
  currentName?: string;
  hint?: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function SetNameSheet({ currentName, hint, onSave, onClose }: SetNameSheetProps) {
  return (
    <EditValueSheet
      title={currentName ? 'Rename set' : 'New set'}
      fieldProps={{ label: 'Set name', hint }}
      initialText={currentName ?? ''}
      schema={spotSetSchema.shape.name}
      onSave={onSave}
      onClose={onClose}
    />
  );
}

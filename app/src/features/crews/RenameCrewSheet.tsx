import { crewNameSchema, type Conversation } from '@fishing-chart/core/api/conversations';
import { useAccountStores } from '../../shell/storeContexts';
import { EditValueSheet } from '../../ui/EditValueSheet';

interface RenameCrewSheetProps {
  conversation: Conversation;
  onClose: () => void;
}

export function RenameCrewSheet({ conversation, onClose }: RenameCrewSheetProps) {
  const { crews } = useAccountStores().messages;
  return (
    <EditValueSheet
      title="Rename crew"
      fieldProps={{ label: 'Crew name', autoCapitalize: 'words' }}
      initialText={conversation.name}
      schema={crewNameSchema}
      onSave={(name) => crews.renameCrew(conversation.id, name)}
      onClose={onClose}
    />
  );
}

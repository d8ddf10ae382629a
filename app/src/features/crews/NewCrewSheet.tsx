import { crewNameSchema } from '@fishing-chart/core/api/conversations';
import { useNavigation } from '@react-navigation/native';
import { useAccountStores } from '../../shell/storeContexts';
import { EditValueSheet } from '../../ui/EditValueSheet';

export function NewCrewSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const { crews } = useAccountStores().messages;
  return (
    <EditValueSheet
      title="Start a crew"
      fieldProps={{
        label: 'Crew name',
        hint: 'Your boat’s name works well.',
        autoCapitalize: 'words',
      }}
      initialText=""
      schema={crewNameSchema}
      onSave={async (name) =>
        navigation.navigate('Thread', { conversationId: await crews.createCrew(name) })
      }
      onClose={onClose}
    />
  );
}

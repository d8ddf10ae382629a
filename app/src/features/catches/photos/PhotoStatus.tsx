import { observer } from 'mobx-react-lite';
import { useAccountStores } from '../../../shell/storeContexts';
import { Text } from '../../../ui/Text';

/** Shows nothing once the catch's photo has been uploaded. */
export const PhotoStatus = observer(function PhotoStatus({ catchId }: { catchId: string }) {
  const upload = useAccountStores().catchLog.photoSync.unsentUploads.get(catchId);
  if (!upload) return null;
  return (
    <Text variant="caption" color="warning">
      {upload.rejection ? `Photo not uploaded. ${upload.rejection}` : 'Photo waiting to upload'}
    </Text>
  );
});

import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { useToaster } from '../../ui/Toast';

/** Previews a file that arrived by "Open with". Mount it once, inside the navigator. */
export const IncomingDocumentOpener = observer(function IncomingDocumentOpener() {
  const navigation = useNavigation();
  const { incomingDocuments } = useDeviceStores();
  const { markImport } = useAccountStores();
  const { showError } = useToaster();
  const { pendingUrl } = incomingDocuments;

  useEffect(() => {
    if (pendingUrl === null) return;
    incomingDocuments.setPendingUrl(null);
    navigation.navigate('ImportMarks');
    markImport.previewUrl(pendingUrl).catch(showError);
  }, [incomingDocuments, markImport, navigation, pendingUrl, showError]);

  return null;
});

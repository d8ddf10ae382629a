import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDeviceStores } from '../../shell/storeContexts';
import { useToaster } from '../../ui/Toast';

/** Opens Area Download after the first sign-in on this device. */
export function FirstRunOpener() {
  const navigation = useNavigation();
  const { firstRun } = useDeviceStores();
  const { showError } = useToaster();

  useEffect(() => {
    if (!firstRun.isFirstRun) return;
    firstRun.completeFirstRun().catch(showError);
    navigation.navigate('AreaDownload');
  }, [firstRun, navigation, showError]);

  return null;
}

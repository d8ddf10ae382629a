import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccountStores } from '../../../shell/storeContexts';

/** Reopens a form that was neither saved nor discarded. Mount it once, inside the navigator. */
export function UnsavedCatchOpener() {
  const navigation = useNavigation();
  const { unsavedCatch } = useAccountStores().catchLog;

  useEffect(() => {
    const { form } = unsavedCatch;
    if (form) navigation.navigate('LogCatch', { catchId: form.catchId });
  }, [navigation, unsavedCatch]);

  return null;
}

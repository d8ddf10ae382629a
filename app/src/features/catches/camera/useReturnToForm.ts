import { useNavigation } from '@react-navigation/native';
import type { CameraResult } from '../form/CatchForm';

export function useReturnToForm(): (cameraResult: CameraResult) => void {
  const navigation = useNavigation();
  return (cameraResult) =>
    navigation.navigate('LogCatch', { cameraResult }, { pop: true, merge: true });
}

import type * as KeepAwake from '@sayem314/react-native-keep-awake';
import type { Screen } from '../device/screen';

export function createScreen(keepAwake: typeof KeepAwake): Screen {
  return {
    setKeepAwake(isEnabled) {
      if (isEnabled) keepAwake.activateKeepAwake();
      else keepAwake.deactivateKeepAwake();
    },
  };
}

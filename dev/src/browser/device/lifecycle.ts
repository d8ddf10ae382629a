import type { Lifecycle } from '@fishing-chart/app/device/lifecycle';
import { reaction } from 'mobx';
import type { Simulator } from '../Simulator';

export function createSimulatedLifecycle({ state }: Simulator): Lifecycle {
  return {
    isForeground: () => state.isForeground,
    // On a phone, a change in the system settings is followed by a return to the foreground.
    watchForeground: (listener) =>
      reaction(
        () => [state.isForeground, state.permissions, state.isLocationPrecise],
        () => listener(state.isForeground),
      ),
  };
}

import type { Permissions } from '@fishing-chart/app/device/permissions';
import type { Simulator } from '../Simulator';

/** The simulated user accepts every prompt; `blocked` stands for a refusal. */
export function createSimulatedPermissions(simulator: Simulator): Permissions {
  const { state } = simulator;
  return {
    checkPermission: (name) => Promise.resolve(state.permissions[name]),
    requestPermission(name) {
      if (state.permissions[name] === 'denied') simulator.setPermission(name, 'granted');
      return Promise.resolve(state.permissions[name]);
    },
    isLocationPrecise: () => Promise.resolve(state.isLocationPrecise),
    openSettings: () => Promise.resolve(simulator.recordOutgoingText('app-settings:')),
  };
}

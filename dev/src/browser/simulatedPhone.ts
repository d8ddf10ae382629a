import type { RootStore } from '@fishing-chart/app/shell/RootStore';
import type { BrowserDevice } from './device/createBrowserDevice';
import type { Simulator } from './Simulator';

export interface SimulatedPhone {
  simulator: Simulator;
  device: BrowserDevice;
  root: RootStore;
}

declare global {
  interface Window {
    /** Lets the other phone's panel and the Chromium tests drive this phone. */
    phone: SimulatedPhone;
  }
}

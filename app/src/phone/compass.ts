import { normalizeBearingDeg } from '@fishing-chart/core/geo/greatCircle';
import type { Compass } from '../device/compass';

/** react-native-compass-heading types its export as `any`. */
export interface CompassLibrary {
  start(stepDeg: number, listener: (reading: { heading: number }) => void): Promise<unknown>;
  stop(): Promise<void>;
}

const STEP_DEG = 2;

export function createCompass(compassHeading: CompassLibrary): Compass {
  return {
    watchHeading(listener) {
      compassHeading
        .start(STEP_DEG, ({ heading }) => listener(normalizeBearingDeg(heading)))
        // A phone without a magnetometer has no heading to report.
        .catch(() => undefined);
      return () => void compassHeading.stop();
    },
  };
}

import type { Compass } from '@fishing-chart/app/device/compass';
import type { Location } from '@fishing-chart/app/device/location';
import { systemClock } from '@fishing-chart/app/phone/clock';
import { getVariationDeg, toMagneticDeg } from '@fishing-chart/core/geo/variation';
import { SECOND_MS } from '@fishing-chart/core/time/durations';
import { reaction } from 'mobx';
import type { Simulator } from '../Simulator';

export function createSimulatedLocation({ state }: Simulator): Location {
  return {
    watchFixes: (onFix) =>
      systemClock.setInterval(() => {
        const { isGpsOn, position, accuracyM, speedKn, courseDeg } = state;
        if (isGpsOn) onFix({ ...position, accuracyM, speedKn, courseDeg, timeMs: Date.now() });
      }, SECOND_MS),
  };
}

export function createSimulatedCompass({ state }: Simulator): Compass {
  return {
    watchHeading: (listener) =>
      reaction(
        () => toMagneticDeg(state.courseDeg, getVariationDeg(state.position, Date.now())),
        (magneticDeg) => listener(magneticDeg),
        { fireImmediately: true },
      ),
  };
}

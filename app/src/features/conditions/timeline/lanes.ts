import type { SkFont } from '@shopify/react-native-skia';
import type { DataColors } from '../../../ui/dataColors';
import type { Colors } from '../../../ui/theme';
import type { ConditionName } from '../describeConditions';
import type { TimeScale } from '../TimeScrubber';

/** The y limits of a lane's graph. Its readout is in the `READOUT_HEIGHT` above `top`. */
export interface Lane {
  top: number;
  bottom: number;
}

export type Lanes = Record<ConditionName, Lane>;

/** What every part of the canvas needs. React context does not reach inside a canvas. */
export interface Drawing {
  timeScale: TimeScale;
  lanes: Lanes;
  font: SkFont;
  colors: Colors & DataColors;
}

const DAY_HEADER_HEIGHT = 36;
export const READOUT_HEIGHT = 32;

function createLane(previousBottom: number, graphHeight: number): Lane {
  const top = previousBottom + READOUT_HEIGHT;
  return { top, bottom: top + graphHeight };
}

/** Without a forecast its graphs have no height, so that the tide and the bite stay in view. */
export function createLanes(hasForecast: boolean): Lanes {
  const wind = createLane(DAY_HEADER_HEIGHT, hasForecast ? 88 : 0);
  const swell = createLane(wind.bottom, hasForecast ? 66 : 0);
  const rain = createLane(swell.bottom, hasForecast ? 22 : 0);
  const tide = createLane(rain.bottom, 72);
  const bite = createLane(tide.bottom, 28);
  return { wind, swell, rain, tide, bite };
}

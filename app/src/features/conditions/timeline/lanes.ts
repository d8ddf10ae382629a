import type { SkFont } from '@shopify/react-native-skia';
import type { DataColors } from '../../../ui/dataColors';
import type { Colors } from '../../../ui/theme';
import type { TimeScale } from '../TimeScrubber';

/** The y limits of a lane's graph. Its readout is in the `READOUT_HEIGHT` above `top`. */
export interface Lane {
  top: number;
  bottom: number;
}

/** What every part of the canvas needs. React context does not reach inside a canvas. */
export interface Drawing {
  timeScale: TimeScale;
  font: SkFont;
  colors: Colors & DataColors;
}

const DAY_HEADER_HEIGHT = 36;
export const READOUT_HEIGHT = 32;

function createLane(previousBottom: number, graphHeight: number): Lane {
  const top = previousBottom + READOUT_HEIGHT;
  return { top, bottom: top + graphHeight };
}

const wind = createLane(DAY_HEADER_HEIGHT, 88);
const swell = createLane(wind.bottom, 66);
const rain = createLane(swell.bottom, 22);
const tide = createLane(rain.bottom, 72);
const bite = createLane(tide.bottom, 28);

export const LANES = { wind, swell, rain, tide, bite };

export const TIMELINE_HEIGHT = bite.bottom + 4;

import type { PaletteName } from './theme';

/** Ascending values, each with its color. Colors between two stops are interpolated. */
export type ColorScale = readonly { value: number; color: string }[];

const WIND_STOPS_KN = [0, 10, 15, 20, 30, 40];
const SWELL_STOPS_M = [0, 1, 2, 3, 4, 6];
const RAIN_STOPS_MM = [0.1, 0.5, 1, 2, 5, 10];

function createScale(values: number[], colors: string): ColorScale {
  return colors.split(' ').map((color, index) => ({ value: values[index]!, color }));
}

const dayDataColors = {
  windScale: createScale(WIND_STOPS_KN, '#8ED8DC #4CC29A #E3D04F #F39A36 #DB3F3A #8E2A8B'),
  swellScale: createScale(SWELL_STOPS_M, '#B9DDF7 #6AA9EE #5F6FDD #8A4FCB #C2409C #D9343F'),
  rainScale: createScale(RAIN_STOPS_MM, '#BFE6F2 #7CC6EA #3D9BDC #2468C4 #5B3FB8 #A82A9E'),
  rain: '#2E86CF',
  tide: '#0B7D90',
  fallingTide: '#A8571B',
  bite: '#E08A00',
  catches: '#1E7B45',
  nightShade: 'rgba(24, 52, 92, 0.07)',
  window: '#1FA45B',
  windowShade: 'rgba(46, 190, 104, 0.15)',
  moonLit: '#F7DD8B',
  moonDark: '#33495A',
};

/** Drawn over a photo, so they are the same in both palettes. */
export const MARK_COLORS = { reference: '#FFFFFF', fish: '#FFD60A', outline: 'rgba(0, 0, 0, 0.6)' };

export type DataColors = typeof dayDataColors;

/** Colors that stand for a measured value in a graph or on the chart. */
export const DATA_COLORS: Record<PaletteName, DataColors> = {
  day: dayDataColors,
  night: {
    windScale: createScale(WIND_STOPS_KN, '#1D5560 #2A8069 #968A36 #B0702A #B03A36 #86358A'),
    swellScale: createScale(SWELL_STOPS_M, '#16344F #2F5F99 #4750A8 #6B429E #96387B #AD3540'),
    rainScale: createScale(RAIN_STOPS_MM, '#1C4452 #27627F #2F78A8 #3862B0 #5A45A6 #8F348A'),
    rain: '#3B7DB3',
    tide: '#3C96A5',
    fallingTide: '#B87C4B',
    bite: '#BD8A33',
    catches: '#4E9C6E',
    nightShade: 'rgba(0, 0, 0, 0.5)',
    window: '#3F9A64',
    windowShade: 'rgba(72, 178, 112, 0.17)',
    moonLit: '#B3A470',
    moonDark: '#22303A',
  },
};

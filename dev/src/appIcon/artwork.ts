// The icon is a fishing mark on a chart. Its units are the dp of Android's adaptive icon: 108
// across, of which a launcher shows the middle 72 and never crops a circle of 66.
import { DAY_PALETTE } from '@fishing-chart/app/features/chart/style/palette';
import { themes } from '@fishing-chart/app/ui/theme';
import type { Shape } from './drawing';

export const CANVAS_SIDE_LENGTH = 108;
export const VISIBLE_SIDE_LENGTH = 72;
/** Of a square that just holds the mark. */
export const MARK_SIDE_LENGTH = 58;

const PIN = 'M0,27C-5,20 -20.5,9.5 -20.5,-5.5a20.5,20.5 0 1 1 41,0C20.5,9.5 5,20 0,27Z';
/** A snapper, from its snout over the dorsal fin to the forked tail, and back along the belly. */
const FISH = [
  'M15,-4.2C13.6,-9 10,-12.6 5.6,-13.4L3.4,-17C-1,-16.6 -5,-14 -7.2,-10.6L-5.8,-9.6',
  'L-8.6,-7.3C-10.4,-9.6 -12.8,-11.4 -15.6,-12.2C-15,-9.6 -14,-7.4 -12.6,-5.5',
  'C-14,-3.6 -15,-1.4 -15.6,1.2C-12.8,0.4 -10.4,-1.4 -8.6,-3.7C-6,-0.8 -2.6,1.2 1.4,1.8',
  'L0.6,5.4C2.8,4.8 4.6,3.6 5.8,1.9C9.8,1.4 13.2,-0.8 15,-4.2Z',
].join('');
const EYE = 'M7.9,-6.8a1.4,1.4 0 1 0 2.8,0a1.4,1.4 0 1 0 -2.8,0Z';

/** The area between the bottom left corner and a shoreline that is moved `offset` out to sea. */
function createShore(offset: number): string {
  const start = `M-76,${4 - offset}h${offset}`;
  return `${start}c14,-4 22,6 34,7s15,2 18,10s10,6 15,12s0,16 12,24s8,30 8,40H-76Z`;
}

export const CHART_SHAPES: Shape[] = [
  { path: 'M-54,-54H54V54H-54Z', color: DAY_PALETTE.deepWater },
  { path: createShore(37), color: DAY_PALETTE.mediumWater },
  { path: createShore(24), color: DAY_PALETTE.shallowWater },
  { path: createShore(12), color: DAY_PALETTE.unsafeWater },
  { path: createShore(2.5), color: DAY_PALETTE.drying },
  { path: createShore(0), color: DAY_PALETTE.land },
];

export const MARK_SHAPES: Shape[] = [
  { path: PIN, color: themes.day.colors.accent },
  { path: FISH + EYE, color: themes.day.colors.onAccent },
];

/** The mark in one color, with the fish cut out of it. */
export function createSilhouette(color: string): Shape[] {
  return [{ path: PIN + FISH + EYE, color }];
}

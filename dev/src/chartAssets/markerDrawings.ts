import type { ChartPalette } from '@fishing-chart/app/features/chart/style/palette';
import { SWELL_ARROW_ICON, WIND_ARROW_ICON } from '@fishing-chart/app/features/chart/style/symbols';
import {
  createCirclePath,
  createDrawing,
  fillPath,
  strokePath,
  type Drawing,
  type DrawingsByName,
} from './drawing';
import { ANCHOR_PATH, FISH_PATH } from './shapes';

const PIN_PATH = 'M0 19C-4 12 -14 5 -14 -5A14 14 0 0 1 14 -5C14 5 4 12 0 19z';
const HULL_PATH = 'M0 -17C6.5 -10 9 -1 7.5 13H-7.5C-9 -1 -6.5 -10 0 -17z';
const MASK_PATH =
  'M-5 -4.5H5A3 3 0 0 1 8 -1.5V1.5A3.2 3.2 0 0 1 2.5 3.5Q0 -0.5 -2.5 3.5A3.2 3.2 0 0 1 -8 1.5V-1.5A3 3 0 0 1 -5 -4.5z';
const RAMP_PATH = 'M-8 2L8 7.5H-8zM-7 -7.5L8 -2.3L6.5 3L-3 -0.3Q-6.5 -2 -7 -7.5z';

/** The user's own things: spots, catches, the anchor and the boat. */
export function createMarkerDrawings(palette: ChartPalette): DrawingsByName {
  const { halo } = palette;
  const drawOutlined = (path: string, color: string) =>
    strokePath(path, halo, 3.5) + fillPath(path, color);
  const drawPin = (color: string, pictogram: string): Drawing =>
    createDrawing(
      32,
      42,
      drawOutlined(PIN_PATH, color),
      `<g transform="translate(0 -5)">${pictogram}</g>`,
    );
  const drawDisc = (radius: number, color: string, pictogram = ''): Drawing => {
    const size = 2 * radius + 4;
    return createDrawing(
      size,
      size,
      drawOutlined(createCirclePath(0, 0, radius), color),
      pictogram,
    );
  };
  const drawFish = (eyeColor: string) =>
    fillPath(FISH_PATH, halo) + fillPath(createCirclePath(-4.6, -0.7, 0.9), eyeColor);
  const centerDot = fillPath(createCirclePath(0, 0, 2.5), halo);
  const crosshair = `${createCirclePath(0, 0, 14)}M0 -19V-11M0 11V19M-19 0H-11M11 0H19`;

  return {
    'spot-fishing': drawPin(palette.fishingSpot, drawFish(palette.fishingSpot)),
    'spot-diving': drawPin(palette.divingSpot, strokePath(MASK_PATH, halo, 2)),
    'spot-ramp': drawPin(palette.rampSpot, fillPath(RAMP_PATH, halo)),
    'spot-anchorage': drawPin(palette.anchorageSpot, strokePath(ANCHOR_PATH, halo, 1.9)),
    catch: drawDisc(11, palette.catch, drawFish(palette.catch)),
    anchor: drawDisc(13, palette.magenta, strokePath(ANCHOR_PATH, halo, 1.9)),
    'man-overboard': drawDisc(
      16,
      palette.danger,
      fillPath(createCirclePath(0, -4, 3), halo) +
        strokePath('M-8 -8L-4 2H4L8 -8M-10 7q2.5 -3 5 0t5 0t5 0t5 0', halo, 2),
    ),
    boat: createDrawing(24, 40, drawOutlined(HULL_PATH, palette.boat), centerDot),
    'boat-no-heading': drawDisc(9, palette.boat, centerDot),
    'boat-stale': drawDisc(9, palette.staleBoat),
    crosshair: createDrawing(
      44,
      44,
      strokePath(crosshair, halo, 4.5),
      strokePath(crosshair, palette.magenta, 2),
    ),
  };
}

/** Silhouettes that the map tints. The margin leaves room for a halo. */
export const TINTABLE_DRAWINGS: DrawingsByName = {
  [WIND_ARROW_ICON]: createDrawing(
    26,
    40,
    fillPath('M0 -15L7.5 -2L2 -4V15H-2V-4L-7.5 -2z', 'black'),
  ),
  [SWELL_ARROW_ICON]: createDrawing(
    28,
    36,
    fillPath('M0 -13L8 -2Q0 -5.5 -8 -2z', 'black'),
    strokePath('M-7 4Q0 0 7 4M-7 10.5Q0 6.5 7 10.5', 'black', 2.8),
  ),
};

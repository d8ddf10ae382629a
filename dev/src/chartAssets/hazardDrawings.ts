import type { ChartPalette } from '@fishing-chart/app/features/chart/style/palette';
import {
  createCirclePath,
  createDrawing,
  fillPath,
  strokePath,
  type DrawingsByName,
} from './drawing';
import { ANCHOR_PATH, FISH_PATH, KELP_PATH } from './shapes';

const CROSS_PATH = 'M-4.5 0H4.5M0 -4.5V4.5';

function drawDangerCircle(radius: number, palette: ChartPalette): string {
  const path = createCirclePath(0, 0, radius);
  const dotSpacing = (2 * Math.PI * radius) / Math.round(radius * 2.2);
  return (
    fillPath(path, palette.unsafeWater) +
    strokePath(path, palette.ink, 1.2, `stroke-dasharray="0.01 ${dotSpacing - 0.01}"`)
  );
}

/** Dangers and seabed features, after the paper chart's conventions. */
export function createHazardDrawings(palette: ChartPalette): DrawingsByName {
  const { ink, magenta } = palette;
  const awashDots = [-3, 3].flatMap((x) => [-3, 3].map((y) => createCirclePath(x, y, 1)));
  const isletPath = createCirclePath(0, 0, 3);
  return {
    rock: createDrawing(18, 18, drawDangerCircle(7.5, palette), strokePath(CROSS_PATH, ink, 1.4)),
    'rock-awash': createDrawing(
      14,
      14,
      strokePath('M-5.5 0H5.5M0 -5.5V5.5', ink, 1.4),
      fillPath(awashDots.join(''), ink),
    ),
    'rock-covers': createDrawing(
      14,
      14,
      strokePath('M-5.2 0H5.2M-2.6 -4.5L2.6 4.5M2.6 -4.5L-2.6 4.5', ink, 1.4),
    ),
    islet: createDrawing(
      10,
      10,
      fillPath(isletPath, palette.land),
      strokePath(isletPath, ink, 1.3),
    ),
    wreck: createDrawing(
      22,
      22,
      drawDangerCircle(9.5, palette),
      strokePath('M-6.5 0H6.5M0 -4.5V4.5M-3.6 -2.6V2.6M3.6 -2.6V2.6', ink, 1.4),
    ),
    'wreck-visible': createDrawing(
      22,
      20,
      fillPath('M-8 -3.5L7.5 1.5L7 3H-5z', ink),
      strokePath('M-10 3H10M0 -1L2.5 -8.5', ink, 1.4),
    ),
    obstruction: createDrawing(16, 16, drawDangerCircle(6, palette)),
    'foul-ground': createDrawing(
      14,
      14,
      strokePath('M-4.5 -2H5.5M-5.5 2H4.5M-1 -5L-3 5M3 -5L1 5', ink, 1.1),
    ),
    kelp: createDrawing(22, 12, strokePath(KELP_PATH, palette.kelp, 1.2)),
    'marine-farm': createDrawing(
      24,
      16,
      strokePath('M-11 -7H11V7H-11z', ink, 1, 'stroke-dasharray="3 2"'),
      strokePath(FISH_PATH, ink, 1.1),
    ),
    anchorage: createDrawing(18, 18, strokePath(ANCHOR_PATH, magenta, 1.4)),
    caution: createDrawing(
      18,
      18,
      strokePath(`${createCirclePath(0, 0, 7)}M0 -3.8V1M0 3.8v0.01`, magenta, 1.4),
    ),
    'drying-underline': createDrawing(12, 2, strokePath('M-5 0H5', ink, 1)),
  };
}

/** Fill patterns. Their sides are powers of two, so that they repeat without a seam. */
export function createPatternDrawings(palette: ChartPalette): DrawingsByName {
  const fillBackground = (color: string, opacity: number) =>
    fillPath('M-32 -32H32V32H-32z', color, `opacity="${opacity}"`);
  const repeatDiagonally = (element: string, offset: number, scale: number) =>
    [-offset, offset]
      .map((shift) => `<g transform="translate(${shift} ${shift}) scale(${scale})">${element}</g>`)
      .join('');
  return {
    'pattern-reef': createDrawing(
      16,
      16,
      fillBackground(palette.reef, 0.4),
      repeatDiagonally(strokePath(CROSS_PATH, palette.ink, 1.8, 'opacity="0.5"'), 4, 0.4),
    ),
    'pattern-foul': createDrawing(
      16,
      16,
      fillBackground(palette.unsafeWater, 0.4),
      repeatDiagonally(fillPath(createCirclePath(0, 0, 0.8), palette.sounding), 4, 1),
    ),
    'pattern-kelp': createDrawing(
      64,
      64,
      repeatDiagonally(strokePath(KELP_PATH, palette.kelp, 1.1), 16, 0.9),
    ),
    'pattern-marineFarm': createDrawing(
      32,
      32,
      fillBackground(palette.sounding, 0.1),
      repeatDiagonally(strokePath(FISH_PATH, palette.sounding, 1.3), 8, 0.6),
    ),
    'pattern-unsurveyed': createDrawing(
      16,
      16,
      fillBackground(palette.unchartedWater, 1),
      repeatDiagonally(strokePath('M-2 0H2', palette.sounding, 0.7), 4, 1),
    ),
  };
}

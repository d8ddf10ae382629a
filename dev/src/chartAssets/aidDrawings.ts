import { AID_COLOR_SCHEMES } from '@fishing-chart/app/features/chart/style/aidSymbols';
import type { ChartPalette } from '@fishing-chart/app/features/chart/style/palette';
import {
  createCirclePath,
  createDrawing,
  fillPath,
  strokePath,
  type Drawing,
  type DrawingsByName,
} from './drawing';

const WATERLINE_Y = 8;

interface AidBody {
  path: string;
  topY: number;
}

const AID_BODIES: Record<string, AidBody> = {
  can: { path: 'M-6.5 8L-4 -4H7.5L5.5 8z', topY: -4 },
  cone: { path: 'M-7 8Q-4.5 -1 2.5 -6Q6.5 0 6.5 8z', topY: -6 },
  sphere: { path: 'M-5.5 8A7.2 7.2 0 1 1 5.5 8z', topY: -4 },
  barrel: { path: 'M-6 8A5 5 0 0 1 -4 -1.5H4A5 5 0 0 1 6 8z', topY: -1.5 },
  pillar: { path: 'M-7 8L-3.2 3L-2 -8H2L3.2 3L7 8z', topY: -8 },
  spar: { path: 'M-3 8L-1.5 -8H2.5L1.5 8z', topY: -8 },
  beacon: { path: 'M-2.4 8V-8H2.4V8z', topY: -8 },
  portBeacon: { path: 'M-1.4 8V-3H-4V-11H4V-3H1.4V8z', topY: -11 },
  starboardBeacon: { path: 'M-1.4 8V-3H-5L0 -11.5L5 -3H1.4V8z', topY: -11.5 },
};

function drawColorBands(scheme: string, topY: number, palette: ChartPalette): string {
  // Safe-water marks alone are striped vertically.
  if (scheme === 'red,white') {
    return fillPath('M-9 -13H0V8H-9z', palette.red) + fillPath('M0 -13H9V8H0z', palette.white);
  }
  const colorNames = scheme.split(',') as (keyof ChartPalette)[];
  const bandHeight = (WATERLINE_Y - topY) / colorNames.length;
  return colorNames
    .map((name, index) =>
      fillPath(`M-9 ${topY + index * bandHeight}H9V${WATERLINE_Y}H-9z`, palette[name]),
    )
    .join('');
}

function drawAid({ path, topY }: AidBody, scheme: string, palette: ChartPalette): Drawing {
  const positionCircle = createCirclePath(0, WATERLINE_Y, 1.6);
  return createDrawing(
    20,
    26,
    `<clipPath id="body"><path d="${path}"/></clipPath>`,
    `<g clip-path="url(#body)">${drawColorBands(scheme, topY, palette)}</g>`,
    strokePath(`${path}M-8.5 ${WATERLINE_Y}H8.5`, palette.ink, 1),
    fillPath(positionCircle, palette.halo),
    strokePath(positionCircle, palette.ink, 1),
  );
}

function createTopmarkDrawings(palette: ChartPalette): DrawingsByName {
  const createUpCone = (topY: number) => `M0 ${topY}l3.4 5.4h-6.8z`;
  const createDownCone = (topY: number) => `M-3.4 ${topY}h6.8l-3.4 5.4z`;
  const drawTopmark = (path: string, color = palette.ink) =>
    createDrawing(10, 14, fillPath(path, color));
  return {
    'topmark-north': drawTopmark(createUpCone(-6) + createUpCone(0.4)),
    'topmark-east': drawTopmark(createUpCone(-6) + createDownCone(0.4)),
    'topmark-south': drawTopmark(createDownCone(-6) + createDownCone(0.4)),
    'topmark-west': drawTopmark(createDownCone(-6) + createUpCone(0.4)),
    'topmark-isolatedDanger': drawTopmark(
      createCirclePath(0, -2.8, 2.6) + createCirclePath(0, 3.2, 2.6),
    ),
    'topmark-safeWater': drawTopmark(createCirclePath(0, 3, 3), palette.red),
  };
}

function drawLight(color: string, palette: ChartPalette): Drawing {
  const flare = 'M0 0L15.5 9.2A4.6 4.6 0 1 1 9.2 15.5z';
  return createDrawing(
    40,
    40,
    fillPath(flare, color, 'opacity="0.85"'),
    strokePath(flare, palette.ink, 0.5),
    fillPath(createCirclePath(0, 0, 1.8), palette.ink),
  );
}

/** Buoys and beacons in every shape and color scheme, their topmarks, and light flares. */
export function createAidDrawings(palette: ChartPalette): DrawingsByName {
  const drawings = createTopmarkDrawings(palette);
  for (const [bodyName, body] of Object.entries(AID_BODIES)) {
    for (const scheme of AID_COLOR_SCHEMES) {
      drawings[`${bodyName}-${scheme}`] = drawAid(body, scheme, palette);
    }
  }
  for (const colorName of ['red', 'green', 'yellow', 'magenta'] as const) {
    drawings[`light-${colorName}`] = drawLight(palette[colorName], palette);
  }
  return drawings;
}

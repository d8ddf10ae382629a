import { METERS_PER_DEGREE_LAT, METERS_PER_NM, RADIANS_PER_DEGREE } from '../geo/units';

/** The width of the world at zoom 0 in MapLibre. */
const WORLD_SIZE_PX = 512;

const SCALE_STEPS = [
  ...[1, 2, 5, 10, 20, 50, 100, 200].map((meters) => ({ label: `${meters} m`, lengthM: meters })),
  ...[0.25, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500].map((miles) => ({
    label: `${miles} nm`,
    lengthM: miles * METERS_PER_NM,
  })),
];

interface ScaleBar {
  label: string;
  widthPx: number;
}

export function getMetersPerPixel(lat: number, zoom: number): number {
  const parallelLengthM = 360 * METERS_PER_DEGREE_LAT * Math.cos(lat * RADIANS_PER_DEGREE);
  return parallelLengthM / (WORLD_SIZE_PX * 2 ** zoom);
}

/** The longest round distance that fits in `maxWidthPx`. */
export function chooseScaleBar(metersPerPixel: number, maxWidthPx: number): ScaleBar {
  const { label, lengthM } = SCALE_STEPS.reduce((longestStep, step) =>
    step.lengthM <= maxWidthPx * metersPerPixel ? step : longestStep,
  );
  return { label, widthPx: Math.round(lengthM / metersPerPixel) };
}

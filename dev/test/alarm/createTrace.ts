import type { Trace } from '@fishing-chart/core/alarm/replayTrace';
import { METERS_PER_DEGREE_LAT, RADIANS_PER_DEGREE } from '@fishing-chart/core/geo/units';
import { randomLcg, randomNormal } from 'd3-random';

const ANCHOR = { lat: -36.785, lon: 174.9 };
const METERS_PER_DEGREE_LON = METERS_PER_DEGREE_LAT * Math.cos(ANCHOR.lat * RADIANS_PER_DEGREE);
const TIDE_PERIOD_S = 12.42 * 3600;
const YAW_PERIOD_S = 170;
/** GPS error wanders over about a minute, so consecutive fixes share most of it. */
const NOISE_CORRELATION = Math.exp(-1 / 60);
/** A reported accuracy holds 68 % of fixes: 1.5 standard deviations on each axis. */
const SIGMAS_PER_ACCURACY = 1.5;
const OUTLIER_PROBABILITY = 1 / 600;

interface TraceOptions {
  seed: number;
  radiusM: number;
  accuracyM: number;
  endS: number;
  /** The boat's true distance from the anchor. */
  getDistanceM: (atS: number) => number;
}

/** A boat at 1 Hz that yaws and turns with the tide, with correlated noise and lone outliers. */
export function createTrace({ seed, radiusM, accuracyM, endS, getDistanceM }: TraceOptions): Trace {
  const getUniform = randomLcg(seed);
  const stepSigmaM = (accuracyM / SIGMAS_PER_ACCURACY) * Math.sqrt(1 - NOISE_CORRELATION ** 2);
  const getNoiseStepM = randomNormal.source(getUniform)(0, stepSigmaM);
  let [eastErrorM, northErrorM, isOutlier] = [0, 0, false];

  const fixes = Array.from({ length: endS }, (_, atS) => {
    eastErrorM = eastErrorM * NOISE_CORRELATION + getNoiseStepM();
    northErrorM = northErrorM * NOISE_CORRELATION + getNoiseStepM();
    isOutlier = !isOutlier && getUniform() < OUTLIER_PROBABILITY;
    const distanceM = isOutlier ? radiusM * (2 + 20 * getUniform()) : getDistanceM(atS);
    const angle =
      2 * Math.PI * (atS / TIDE_PERIOD_S) + Math.sin((2 * Math.PI * atS) / YAW_PERIOD_S) / 2;
    return {
      atS,
      accuracyM,
      lat: ANCHOR.lat + (distanceM * Math.cos(angle) + northErrorM) / METERS_PER_DEGREE_LAT,
      lon: ANCHOR.lon + (distanceM * Math.sin(angle) + eastErrorM) / METERS_PER_DEGREE_LON,
    };
  });
  return { anchor: ANCHOR, radiusM, endS, fixes };
}

import { DEPTH_ROUNDING_TOLERANCE } from '@fishing-chart/core/chart/describeFeatures';
import type { SeabedSurface } from '@fishing-chart/core/chart/tileSchema';
import { convertDepth, type DepthUnit } from '@fishing-chart/core/format/quantities';
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { matchString } from './expressions';

export const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

/** Paper charts drop the decimeters from this depth. */
const MIN_WHOLE_SOUNDING_M = 31;
/** A contour of 6 ft is charted as 1.8 m, which converts back to 5.9 ft. */
const CONTOUR_TOLERANCE_FT = 0.33;

export const SEABED_ABBREVIATIONS: Record<SeabedSurface, string> = {
  mud: 'M',
  clay: 'Cy',
  silt: 'Si',
  sand: 'S',
  stones: 'St',
  gravel: 'G',
  pebbles: 'P',
  cobbles: 'Cb',
  rock: 'R',
  lava: 'Lv',
  coral: 'Co',
  shell: 'Sh',
  boulders: 'Bo',
};

/** Rounds towards danger: a depth down, and a drying height up. The result has no sign. */
function countDepthSteps(
  stepsPerMeter: number,
  tolerance = DEPTH_ROUNDING_TOLERANCE,
): ExpressionSpecification {
  return ['abs', ['floor', ['+', ['*', ['get', 'depthM'], stepsPerMeter], tolerance]]];
}

/** `4₇` for 4.7 m, as on the paper chart, or whole feet. */
export function createSoundingLabel(unit: DepthUnit): ExpressionSpecification {
  if (unit === 'ft') return ['to-string', countDepthSteps(convertDepth(1, unit))];
  const decimeters = countDepthSteps(10);
  const subscriptsByDigit = Object.fromEntries([...[...SUBSCRIPT_DIGITS].entries()].slice(1));
  const subscript = matchString(['to-string', ['%', decimeters, 10]], subscriptsByDigit, '');
  return [
    'concat',
    ['to-string', ['floor', ['/', decimeters, 10]]],
    ['case', ['<', ['get', 'depthM'], MIN_WHOLE_SOUNDING_M], subscript, ''],
  ];
}

export function createContourLabel(unit: DepthUnit): ExpressionSpecification {
  if (unit === 'm') return ['to-string', ['/', countDepthSteps(10), 10]];
  return ['to-string', countDepthSteps(convertDepth(1, unit), CONTOUR_TOLERANCE_FT)];
}

function abbreviateFirstSurface(list: ExpressionSpecification): ExpressionSpecification {
  return matchString(['slice', list, 0, ['index-of', ',', list]], SEABED_ABBREVIATIONS, '');
}

/** The first two surfaces: `S.Sh` for sand and shell. */
export function createSeabedLabel(): ExpressionSpecification {
  const list: ExpressionSpecification = ['concat', ['get', 'surfaces'], ','];
  const tail: ExpressionSpecification = ['slice', list, ['+', ['index-of', ',', list], 1]];
  return [
    'concat',
    abbreviateFirstSurface(list),
    ['case', ['==', tail, ''], '', ['concat', '.', abbreviateFirstSurface(tail)]],
  ];
}

import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { matchKind, matchString } from './expressions';

/** The color bands, top first, that buoys and beacons are drawn in. */
export const AID_COLOR_SCHEMES = [
  'red',
  'green',
  'yellow',
  'white',
  'black',
  'black,yellow',
  'black,yellow,black',
  'yellow,black',
  'yellow,black,yellow',
  'black,red,black',
  'red,white',
  'red,green,red',
  'green,red,green',
];

/** Lateral marks have no entry: their colors depend on the buoyage region. */
const DEFAULT_SCHEMES_BY_PURPOSE = {
  north: 'black,yellow',
  east: 'black,yellow,black',
  south: 'yellow,black',
  west: 'yellow,black,yellow',
  isolatedDanger: 'black,red,black',
  safeWater: 'red,white',
};

const purpose: ExpressionSpecification = ['get', 'purpose'];
const colors: ExpressionSpecification = ['to-string', ['get', 'colors']];

const body: ExpressionSpecification = [
  'case',
  matchKind('beacon'),
  matchString(purpose, { port: 'portBeacon', starboard: 'starboardBeacon' }, 'beacon'),
  [
    'coalesce',
    ['get', 'shape'],
    matchString(purpose, { port: 'can', starboard: 'cone' }, 'pillar'),
  ],
];

const colorScheme: ExpressionSpecification = [
  'match',
  colors,
  AID_COLOR_SCHEMES,
  colors,
  matchString(purpose, DEFAULT_SCHEMES_BY_PURPOSE, 'white'),
];

export const AID_SYMBOL: ExpressionSpecification = ['concat', body, '-', colorScheme];

export const HAS_TOPMARK: ExpressionSpecification = [
  'match',
  purpose,
  Object.keys(DEFAULT_SCHEMES_BY_PURPOSE),
  true,
  false,
];

export const TOPMARK_SYMBOL: ExpressionSpecification = ['concat', 'topmark-', purpose];

/** A white light has a yellow flare; a sectored or unusual one is magenta. */
export const LIGHT_SYMBOL = matchString(
  colors,
  { red: 'light-red', green: 'light-green', white: 'light-yellow', yellow: 'light-yellow' },
  'light-magenta',
);

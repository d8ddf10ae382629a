import { convertDepth, formatDepth, toDepthM, type DepthUnit } from '../format/quantities';
import { getDistanceM } from '../geo/greatCircle';
import type { Position } from '../geo/position';
import {
  AID_PURPOSE_NAMES,
  AREA_NAMES,
  HAZARD_NAMES,
  LIGHT_RHYTHM_PHRASES,
  RESTRICTION_PHRASES,
  STRUCTURE_NAMES,
  WATER_LEVEL_PHRASES,
} from './featureWords';
import type { Restriction, TileLayerName, TileLayers } from './tileSchema';

/** A feature of a region's tiles. Only a point has a `position`. */
export type TileFeature = {
  [Layer in TileLayerName]: { layer: Layer; properties: TileLayers[Layer]; position?: Position };
}[TileLayerName];

/** The layers that a tap describes, most important first. */
export const DESCRIBED_LAYERS: TileLayerName[] = [
  'aids',
  'hazards',
  'lights',
  'structures',
  'land',
  'soundings',
  'depthAreas',
  'seabed',
  'areas',
];

export interface TapDescription {
  /** The tapped symbol's position, or else that of the tap. */
  position: Position;
  /** Plain words, most important first. Empty where nothing is charted. */
  lines: string[];
}

/** Absorbs binary rounding: a float32 source stores 2.3 m as 2.29999995. */
export const DEPTH_ROUNDING_TOLERANCE = 0.001;

/** Points this close are one object, such as a buoy and its light. */
const COLOCATION_DISTANCE_M = 5;
const CARDINAL_PURPOSES = ['north', 'east', 'south', 'west'];

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `sand,mud,shell` becomes `sand, mud and shell`. */
function formatList(list: string): string {
  return [...new Set(list.split(','))].join(', ').replace(/, (?=[^,]*$)/, ' and ');
}

/** Rounds towards danger, like the figure on the chart: a depth down, and a drying height up. */
function describeDepth(depthM: number, unit: DepthUnit): string {
  const tenths = Math.floor(convertDepth(depthM, unit) * 10 + DEPTH_ROUNDING_TOLERANCE);
  const { text } = formatDepth(toDepthM(Math.abs(tenths) / 10, unit), unit);
  return depthM < 0 ? `dries ${text}` : `${text} deep`;
}

function describeDepthRange(area: TileLayers['depthAreas'], unit: DepthUnit): string {
  if (area.minDepthM < 0) {
    const { maxDepthM = 0 } = area;
    return maxDepthM > 0
      ? `dries in parts, up to ${describeDepth(maxDepthM, unit)}`
      : 'dries at low tide';
  }
  const minDepth = formatDepth(area.minDepthM, unit);
  if (area.dredged) return `dredged to ${minDepth.text}`;
  if (area.maxDepthM === undefined || area.maxDepthM <= area.minDepthM) {
    return `${minDepth.text} or more`;
  }
  return `${minDepth.value} to ${formatDepth(area.maxDepthM, unit).text}`;
}

function describeHazard({ kind, depthM, waterLevel }: TileLayers['hazards'], unit: DepthUnit) {
  const name = HAZARD_NAMES[kind];
  if (depthM === 0) return `${name}, ${WATER_LEVEL_PHRASES.awash}`;
  if (depthM !== undefined) return `${name}, ${describeDepth(depthM, unit)}`;
  return `${name}, ${waterLevel ? WATER_LEVEL_PHRASES[waterLevel] : 'depth unknown'}`;
}

function describeAid({ kind, purpose, colors }: TileLayers['aids']): string {
  const name = `${AID_PURPOSE_NAMES[purpose]} ${kind}`;
  if (CARDINAL_PURPOSES.includes(purpose)) return `${name}, pass to its ${purpose}`;
  return colors ? `${name}, ${formatList(colors)}` : name;
}

function describeLight({ character, colors, rhythm, group, periodS }: TileLayers['lights']) {
  const name = capitalizeText(`${formatList(colors)} light`.trim());
  const rhythmPhrase = rhythm && LIGHT_RHYTHM_PHRASES[rhythm];
  if (!rhythmPhrase) return character ? `${name}, ${character}` : name;
  const groupPhrase = group && group !== '1' ? ` ${group} times` : '';
  const periodPhrase = periodS ? ` every ${periodS} s` : '';
  return `${name}, ${rhythmPhrase}${groupPhrase}${periodPhrase}`;
}

function describeStructure({ kind, clearanceM }: TileLayers['structures'], unit: DepthUnit) {
  const name = STRUCTURE_NAMES[kind];
  if (clearanceM !== undefined) return `${name}, clearance ${formatDepth(clearanceM, unit).text}`;
  const isOverhead = kind === 'bridge' || kind === 'overheadCable' || kind === 'overheadPipe';
  return isOverhead ? `${name}, clearance unknown` : name;
}

function describeArea({ kind, restrictions }: TileLayers['areas']): string {
  const restrictionList = (restrictions?.split(',') ?? []) as Restriction[];
  return [AREA_NAMES[kind], ...restrictionList.map((name) => RESTRICTION_PHRASES[name])].join(', ');
}

/** The seabed and the depth read as one line: `Sand and shell, 10 to 20 m`. */
function describeBottom(features: TileFeature[], unit: DepthUnit): string {
  const seabed = features.find((feature) => feature.layer === 'seabed');
  const [shallowestArea] = features
    .filter((feature) => feature.layer === 'depthAreas')
    .sort((first, second) => first.properties.minDepthM - second.properties.minDepthM);
  const surfaces = seabed && formatList(seabed.properties.surfaces);
  const depthRange = shallowestArea && describeDepthRange(shallowestArea.properties, unit);
  const text = [surfaces, depthRange].filter(Boolean).join(', ');
  return /^\d/.test(text) ? `Depth ${text}` : capitalizeText(text);
}

function describeFeature(feature: TileFeature, neighbors: TileFeature[], unit: DepthUnit): string {
  switch (feature.layer) {
    case 'aids':
      return describeAid(feature.properties);
    case 'hazards':
      return describeHazard(feature.properties, unit);
    case 'lights':
      return describeLight(feature.properties);
    case 'structures':
      return describeStructure(feature.properties, unit);
    case 'land':
      return feature.position ? 'Islet or rock, above water' : 'Land';
    case 'soundings':
      return `Sounding, ${describeDepth(feature.properties.depthM, unit)}`;
    case 'areas':
      return describeArea(feature.properties);
    default:
      return describeBottom(neighbors, unit);
  }
}

/**
 * Describes the features of `DESCRIBED_LAYERS` found around a tap: the nearest symbol, and every
 * line and area. A sounding counts as that symbol only where there is no other.
 */
export function describeTap(
  tapPosition: Position,
  features: TileFeature[],
  unit: DepthUnit,
): TapDescription {
  const getOffsetM = (feature: TileFeature, origin: Position) =>
    feature.position ? getDistanceM(origin, feature.position) : 0;
  const nearestFirst = [...features].sort(
    (first, second) => getOffsetM(first, tapPosition) - getOffsetM(second, tapPosition),
  );
  // A seabed sample describes its surroundings; it is not an object to steer by.
  const symbols = nearestFirst.filter(({ position, layer }) => position && layer !== 'seabed');
  const tappedSymbol = symbols.find(({ layer }) => layer !== 'soundings') ?? symbols[0];
  const position = tappedSymbol?.position ?? tapPosition;

  const tappedSymbols = symbols.filter(
    (symbol) => getOffsetM(symbol, position) <= COLOCATION_DISTANCE_M,
  );
  const surroundings = nearestFirst.filter((feature) => !symbols.includes(feature));
  const lines = [tappedSymbols, surroundings]
    .flatMap((group) =>
      DESCRIBED_LAYERS.flatMap((layer) => group.filter((feature) => feature.layer === layer)),
    )
    .flatMap((feature) => {
      const text = describeFeature(feature, surroundings, unit);
      return 'name' in feature.properties ? [text, feature.properties.name ?? ''] : text;
    });
  return { position, lines: [...new Set(lines.filter(Boolean))] };
}

import type { SeabedSurface, TileLayers } from '@fishing-chart/core/chart/tileSchema';
import type { ShapeType } from '../geometry/shape';
import {
  BOYSHP,
  CATCAM,
  CATLAM,
  CATMOR,
  CATOBS,
  CATSLC,
  COLOUR,
  NATSUR,
  RESTRN,
  WATLEV,
} from './attributeCodes';
import type { Attributes } from './Attributes';
import type { Classification } from './chartFeature';
import { describeLight } from './lights';

interface SourceObject {
  attributes: Attributes;
  type: ShapeType;
  band: number;
}

/** Returns null for an object that the chart does not show. */
export type Classifier = (object: SourceObject) => Classification | null;

const CATCOV_NO_COVERAGE = 2;
const REEF_SURFACES: SeabedSurface[] = ['rock', 'lava', 'coral', 'boulders'];

function joinList(values: string[]): string | undefined {
  return values.join() || undefined;
}

export const classifyCoverage: Classifier = ({ attributes, type, band }) => {
  if (type !== 'polygon' || attributes.getNumber('catcov') === CATCOV_NO_COVERAGE) return null;
  return { layer: 'coverage', properties: { band } };
};

export function createDepthAreaClassifier(extra: { dredged?: true }): Classifier {
  return ({ attributes, type }) => {
    if (type !== 'polygon') return null;
    const minDepthM = attributes.getNumber('drval1');
    if (minDepthM === undefined) return { layer: 'areas', properties: { kind: 'unsurveyed' } };
    const maxDepthM = attributes.getNumber('drval2');
    return { layer: 'depthAreas', properties: { minDepthM, maxDepthM, ...extra } };
  };
}

export const classifyContour: Classifier = ({ attributes, type }) => {
  const depthM = attributes.getNumber('valdco');
  if (type !== 'line' || depthM === undefined) return null;
  return { layer: 'contours', properties: { depthM } };
};

export const classifySounding: Classifier = ({ attributes }) => {
  const depthM = attributes.getNumber('depth') ?? attributes.getNumber('z');
  if (depthM === undefined) throw new Error('a sounding has neither a depth nor a Z coordinate');
  return { layer: 'soundings', properties: { depthM } };
};

export const classifyLand: Classifier = ({ attributes }) => ({
  layer: 'land',
  properties: { name: attributes.getText('objnam') },
});

export function createHazardClassifier(defaultKind: TileLayers['hazards']['kind']): Classifier {
  return ({ attributes }) => ({
    layer: 'hazards',
    properties: {
      kind: attributes.decodeValue('catobs', CATOBS) ?? defaultKind,
      waterLevel: attributes.decodeValue('watlev', WATLEV),
      depthM: attributes.getNumber('valsou'),
      name: attributes.getText('objnam'),
    },
  });
}

const classifyReef = createHazardClassifier('reef');

/** S-57 has no reef class: a reef is hard seabed that reaches the surface. */
export const classifySeabed: Classifier = (object) => {
  const surfaces = object.attributes.decodeList('natsur', NATSUR);
  if (surfaces.length === 0) return null;
  const waterLevel = object.attributes.decodeValue('watlev', WATLEV) ?? 'submerged';
  if (waterLevel !== 'submerged' && surfaces.some((surface) => REEF_SURFACES.includes(surface))) {
    return classifyReef(object);
  }
  return { layer: 'seabed', properties: { surfaces: surfaces.join() } };
};

export function createAreaClassifier(kind: TileLayers['areas']['kind']): Classifier {
  return ({ attributes }) => ({
    layer: 'areas',
    properties: {
      kind,
      restrictions: joinList(attributes.decodeList('restrn', RESTRN)),
      name: attributes.getText('objnam'),
    },
  });
}

export function createStructureClassifier(kind: TileLayers['structures']['kind']): Classifier {
  return ({ attributes }) => describeStructure(kind, attributes);
}

export const classifyShorelineConstruction: Classifier = ({ attributes }) =>
  describeStructure(attributes.decodeValue('catslc', CATSLC) ?? 'seawall', attributes);

export const classifyMooring: Classifier = ({ attributes }) => {
  const kind = attributes.decodeValue('catmor', CATMOR);
  return kind ? describeStructure(kind, attributes) : null;
};

function describeStructure(
  kind: TileLayers['structures']['kind'],
  attributes: Attributes,
): Classification {
  // The fixed, closed and electrically safe clearances.
  const clearancesM = ['verclr', 'verccl', 'vercsa'].flatMap(
    (name) => attributes.getNumber(name) ?? [],
  );
  const clearanceM = clearancesM.length > 0 ? Math.min(...clearancesM) : undefined;
  return {
    layer: 'structures',
    properties: { kind, clearanceM, name: attributes.getText('objnam') },
  };
}

export function createAidClassifier(
  kind: TileLayers['aids']['kind'],
  defaultPurpose: TileLayers['aids']['purpose'] = 'special',
): Classifier {
  return ({ attributes }) => ({
    layer: 'aids',
    properties: {
      kind,
      purpose:
        attributes.decodeValue('catlam', CATLAM) ??
        attributes.decodeValue('catcam', CATCAM) ??
        defaultPurpose,
      shape: attributes.decodeValue('boyshp', BOYSHP),
      colors: joinList(attributes.decodeList('colour', COLOUR)),
      name: attributes.getText('objnam'),
    },
  });
}

export const classifyLight: Classifier = ({ attributes }) => ({
  layer: 'lights',
  properties: describeLight(attributes),
});

export function createNameClassifier(kind: TileLayers['names']['kind']): Classifier {
  return ({ attributes }) => {
    const name = attributes.getText('objnam');
    return name ? { layer: 'names', properties: { kind, name } } : null;
  };
}

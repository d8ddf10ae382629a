import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import { toLonLat, type Position } from '@fishing-chart/core/geo/position';
import type { Feature } from 'geojson';
import {
  createLine,
  createPoint,
  createRectangle,
  type Attributes,
  type LinzLayers,
} from './linzFeatures';

interface AidType {
  attributes: Attributes;
  light: Attributes;
}

type Aid = Position & { type: AidType };

const [WHITE, BLACK, RED, GREEN, YELLOW] = ['1', '2', '3', '4', '6'] as const;
const [FLASHING, QUICK, ISOPHASE] = ['2', '4', '7'] as const;
const [CONE, CAN, SPHERE, PILLAR] = ['1', '2', '3', '4'] as const;

const PORT: AidType = {
  attributes: { catlam: '1', boyshp: CAN, colour: RED },
  light: { litchr: FLASHING, colour: RED, sigper: 4 },
};
const STARBOARD: AidType = {
  attributes: { catlam: '2', boyshp: CONE, colour: GREEN },
  light: { litchr: FLASHING, colour: GREEN, sigper: 4 },
};
const NORTH_CARDINAL: AidType = {
  attributes: { catcam: '1', boyshp: PILLAR, colour: `${BLACK},${YELLOW}` },
  light: { litchr: QUICK, colour: WHITE },
};
const EAST_CARDINAL: AidType = {
  attributes: { catcam: '2', boyshp: PILLAR, colour: `${BLACK},${YELLOW},${BLACK}` },
  light: { litchr: QUICK, siggrp: '(3)', colour: WHITE, sigper: 10 },
};
const SAFE_WATER: AidType = {
  attributes: { boyshp: SPHERE, colour: `${RED},${WHITE}` },
  light: { litchr: ISOPHASE, colour: WHITE, sigper: 4 },
};
const LIGHT_BEACON: AidType = {
  attributes: { colour: WHITE },
  light: { litchr: FLASHING, siggrp: '(2)', colour: WHITE, sigper: 12, height: 15, valnmr: 9 },
};

// IALA region A: red is to port when entering harbour.
const AIDS_BY_LAYER: Record<string, Aid[]> = {
  'buoy-lateral-points': [
    { lat: -36.772, lon: 174.8125, type: PORT },
    { lat: -36.772, lon: 174.8045, type: STARBOARD },
    { lat: -36.786, lon: 174.8135, type: PORT },
    { lat: -36.788, lon: 174.8055, type: STARBOARD },
    { lat: -36.802, lon: 174.823, type: PORT },
    { lat: -36.805, lon: 174.816, type: STARBOARD },
    { lat: -36.818, lon: 174.832, type: PORT },
    { lat: -36.818, lon: 174.823, type: STARBOARD },
    { lat: -36.832, lon: 174.8155, type: STARBOARD },
    { lat: -36.849, lon: 174.8915, type: PORT },
    { lat: -36.85, lon: 174.886, type: STARBOARD },
    { lat: -36.797, lon: 174.938, type: PORT },
    { lat: -36.793, lon: 174.932, type: STARBOARD },
    { lat: -36.828, lon: 175.173, type: PORT },
    { lat: -36.815, lon: 175.17, type: STARBOARD },
  ],
  'buoy-cardinal-points': [
    { lat: -36.791, lon: 174.795, type: EAST_CARDINAL },
    { lat: -36.603, lon: 174.921, type: EAST_CARDINAL },
    { lat: -36.699, lon: 175.006, type: EAST_CARDINAL },
    { lat: -36.746, lon: 175.06, type: NORTH_CARDINAL },
    { lat: -36.863, lon: 175.085, type: NORTH_CARDINAL },
  ],
  'buoy-safe-water-points': [{ lat: -36.75, lon: 174.81, type: SAFE_WATER }],
  'beacon-special-purpose-general-points': [
    { lat: -36.8325, lon: 174.831, type: LIGHT_BEACON },
    { lat: -36.7805, lon: 174.822, type: LIGHT_BEACON },
    { lat: -36.689, lon: 174.96, type: LIGHT_BEACON },
    { lat: -36.606, lon: 174.897, type: LIGHT_BEACON },
    { lat: -36.722, lon: 175.175, type: LIGHT_BEACON },
  ],
};

function createSpan(
  start: Position,
  bearingDeg: number,
  lengthM: number,
  attributes: Attributes,
): Feature {
  return createLine([start, getDestination(start, bearingDeg, lengthM)].map(toLonLat), attributes);
}

/** Buoys, beacons, lights, wrecks, wharves, cables and marine farms. */
export function createStructureLayers(): LinzLayers {
  const aidLayers = Object.entries(AIDS_BY_LAYER).map(
    ([layerName, aids]) =>
      [layerName, aids.map((aid) => createPoint(aid, aid.type.attributes))] as const,
  );
  const dangerousWreck = { catwrk: '2', watlev: '3' };
  const pier = { catslc: '4' };
  return {
    ...Object.fromEntries(aidLayers),
    'light-points': Object.values(AIDS_BY_LAYER)
      .flat()
      .map((aid) => createPoint(aid, aid.type.light)),
    'wreck-points': [
      createPoint({ lat: -36.777, lon: 174.794 }, { ...dangerousWreck, valsou: 3.4 }),
      createPoint({ lat: -36.759, lon: 174.868 }, dangerousWreck),
      createPoint({ lat: -36.72, lon: 175.04 }, { catwrk: '1', watlev: '3', valsou: 21 }),
    ],
    'obstruction-polygon': [
      createRectangle([174.842, -36.726, 174.852, -36.72], { catobs: '7', watlev: '3' }),
    ],
    'marine-farm-culture-polygon': [createRectangle([175.168, -36.79, 175.176, -36.785])],
    'shoreline-construction-polyline': [
      createSpan({ lat: -36.843, lon: 174.766 }, 15, 480, pier),
      createSpan({ lat: -36.844, lon: 174.771 }, 15, 520, pier),
      createSpan({ lat: -36.832, lon: 174.796 }, 190, 380, pier),
    ],
    'bridge-polyline': [
      createSpan({ lat: -36.837, lon: 174.743 }, 23, 1350, {
        objnam: 'Auckland Harbour Bridge',
        verclr: 43,
      }),
    ],
    'cable-submarine-polyline': [createSpan({ lat: -36.876, lon: 175.035 }, 3, 6300, {})],
  };
}

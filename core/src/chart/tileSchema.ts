/**
 * The vector tiles of a region pack: the contract between the chart builder and the chart style.
 *
 * Every zoom level is already quilted and clipped to its region, so nothing is doubled within a
 * source or between adjoining sources. Clipping gives polygons edges that are not on the chart:
 * fill them without antialiasing, and stroke the `outlines` layer instead of the polygons.
 *
 * Depths are meters below chart datum; a negative depth is a drying height. An unknown value is an
 * absent property. A list is a comma-separated string.
 */

export const MIN_TILE_ZOOM = 0;

/** Holds the most detailed chart with positions good to 2 m; the map overzooms it. */
export const MAX_TILE_ZOOM = 12;

export type WaterLevel = 'dry' | 'covers' | 'awash' | 'submerged' | 'floating';

export type ChartColor =
  | 'white'
  | 'black'
  | 'red'
  | 'green'
  | 'blue'
  | 'yellow'
  | 'grey'
  | 'brown'
  | 'amber'
  | 'violet'
  | 'orange'
  | 'magenta'
  | 'pink';

export type SeabedSurface =
  | 'mud'
  | 'clay'
  | 'silt'
  | 'sand'
  | 'stones'
  | 'gravel'
  | 'pebbles'
  | 'cobbles'
  | 'rock'
  | 'lava'
  | 'coral'
  | 'shell'
  | 'boulders';

export type Restriction =
  'noAnchoring' | 'noFishing' | 'noTrawling' | 'noEntry' | 'noDiving' | 'noWake';

/** Source-layer names, with the properties of their features. */
export interface TileLayers {
  /** Polygons: where this region has chart data. Band 1 is an overview chart, 5 a harbour chart. */
  coverage: { band: number };

  /** Polygons. Drying ground has `minDepthM < 0`. */
  depthAreas: { minDepthM: number; maxDepthM?: number; dredged?: true };

  /** Polygons, and lines and points for islets too small for the chart's scale. */
  land: { name?: string };

  /** Lines. */
  contours: { depthM: number };

  /** Points, shallowest first. Below `MAX_TILE_ZOOM`, crowded ones are thinned to the shallowest. */
  soundings: { depthM: number };

  /** Points, lines and polygons. */
  hazards: {
    kind: 'rock' | 'reef' | 'foulGround' | 'wreck' | 'obstruction';
    waterLevel?: WaterLevel;
    depthM?: number;
    name?: string;
  };

  /** Points, lines and polygons. `surfaces` lists `SeabedSurface` values, the main one first. */
  seabed: { surfaces: string };

  /** Mostly polygons; points and lines where the area is small for the chart's scale. */
  areas: {
    kind:
      | 'kelp'
      | 'marineFarm'
      | 'cableArea'
      | 'restricted'
      | 'unsurveyed'
      | 'dumpingGround'
      | 'anchorage';
    /** Lists `Restriction` values. */
    restrictions?: string;
    name?: string;
  };

  /** Points, lines and polygons. `wharf` includes jetties and pontoons. */
  structures: {
    kind:
      | 'wharf'
      | 'breakwater'
      | 'seawall'
      | 'ramp'
      | 'pile'
      | 'bridge'
      | 'overheadCable'
      | 'overheadPipe'
      | 'submarineCable'
      | 'pipeline';
    /** Vertical clearance of a bridge (closed, if it opens) or an overhead cable or pipe. */
    clearanceM?: number;
    name?: string;
  };

  /** Lines: the charted edges of the polygons of `land`, `hazards`, `areas` and `structures`. */
  outlines: { kind: 'land' | TileLayers['hazards' | 'areas' | 'structures']['kind'] };

  /** Points: buoys and beacons. */
  aids: {
    kind: 'buoy' | 'beacon';
    purpose:
      | 'port'
      | 'starboard'
      | 'north'
      | 'east'
      | 'south'
      | 'west'
      | 'isolatedDanger'
      | 'safeWater'
      | 'special';
    /** A buoy's shape; absent on a beacon. */
    shape?: 'cone' | 'can' | 'sphere' | 'pillar' | 'spar' | 'barrel';
    /** Lists `ChartColor` values from the top down, such as `black,yellow`. */
    colors?: string;
    name?: string;
  };

  /** Points. The sectors of one light are merged into one feature. */
  lights: {
    /** As the paper chart prints it, such as `Fl(2) WR 10s 15m 8M`. */
    character: string;
    /** The character's abbreviation alone, such as `Fl`, `Q`, `Iso` or `Oc`. */
    rhythm?: string;
    /** The flashes in a group, such as `2` or `2+1`. */
    group?: string;
    /** Lists `ChartColor` values. */
    colors: string;
    periodS?: number;
    heightM?: number;
    rangeNm?: number;
    name?: string;
  };

  /** Points: one label position for each named feature. */
  names: { kind: 'land' | 'water' | 'town'; name: string };
}

export type TileLayerName = keyof TileLayers;

/** The first zoom level whose tiles hold each layer. */
export const TILE_LAYER_MIN_ZOOM: Record<TileLayerName, number> = {
  coverage: MIN_TILE_ZOOM,
  depthAreas: MIN_TILE_ZOOM,
  land: MIN_TILE_ZOOM,
  outlines: MIN_TILE_ZOOM,
  areas: MIN_TILE_ZOOM,
  contours: 6,
  soundings: 7,
  hazards: 7,
  lights: 7,
  names: 7,
  seabed: 9,
  structures: 9,
  aids: 9,
};

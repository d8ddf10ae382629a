import type { PlaceKind } from './places';

/** The source layers of the base pack's `coastline` archive. */
export const COASTLINE_LAYERS = { land: 'land', places: 'places' } as const;

export const COASTLINE_MAX_ZOOM = 11;

/** 1 is a city or a gulf; 4 is a cove or a rock. */
export type PlaceRank = 1 | 2 | 3 | 4;

/** The properties of a point in the `places` layer. */
export interface PlaceLabel {
  name: string;
  kind: PlaceKind;
  rank: PlaceRank;
}

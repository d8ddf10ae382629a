import { strFromU8, strToU8 } from 'fflate';
import { normalizeSearchText } from '../format/searchText';
import type { Position } from '../geo/position';

export const PLACE_KIND_LABELS = {
  town: 'Town',
  locality: 'Locality',
  water: 'Bay or waterway',
  island: 'Island',
  headland: 'Headland',
  beach: 'Beach',
  reef: 'Reef, rock or bank',
} as const;

export type PlaceKind = keyof typeof PLACE_KIND_LABELS;

export interface Place extends Position {
  name: string;
  kind: PlaceKind;
}

/**
 * The `places` file: parallel arrays sorted by latitude. The order is the spatial index and the
 * search keys are precomputed, so loading costs the phone one `JSON.parse`.
 */
export interface PlaceTable {
  names: string[];
  searchKeys: string[];
  kinds: PlaceKind[];
  lats: number[];
  lons: number[];
}

/** Puts a space before each word, so that a word prefix is a plain substring: ` durville island`. */
export function createSearchKey(text: string): string {
  const words = normalizeSearchText(text)
    .replace(/['’]/g, '')
    .match(/[a-z0-9]+/g);
  return words ? ` ${words.join(' ')}` : '';
}

export function encodePlaces(places: Place[]): Uint8Array {
  const sortedPlaces = [...places].sort((a, b) => a.lat - b.lat);
  const table: PlaceTable = {
    names: sortedPlaces.map((place) => place.name),
    searchKeys: sortedPlaces.map((place) => createSearchKey(place.name)),
    kinds: sortedPlaces.map((place) => place.kind),
    lats: sortedPlaces.map((place) => Number(place.lat.toFixed(4))),
    lons: sortedPlaces.map((place) => Number(place.lon.toFixed(4))),
  };
  return strToU8(JSON.stringify(table));
}

export function decodePlaces(bytes: Uint8Array): PlaceTable {
  return JSON.parse(strFromU8(bytes)) as PlaceTable;
}

export function getPlace(table: PlaceTable, index: number): Place {
  return {
    name: table.names[index]!,
    kind: table.kinds[index]!,
    lat: table.lats[index]!,
    lon: table.lons[index]!,
  };
}

import { normalizeSearchText } from '@fishing-chart/core/format/searchText';
import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { METERS_PER_DEGREE_LAT, RADIANS_PER_DEGREE } from '@fishing-chart/core/geo/units';

export interface RegionDefinition {
  id: string;
  name: string;
  bounds: Bounds;
}

/** A region owns whole grid tiles, which reach up to 1.6 km past its bounds. */
const SOURCE_MARGIN_M = 2000;

/** Returns the bounds of the features that a region is built from. */
export function getSourceBounds([west, south, east, north]: Bounds): Bounds {
  const latMargin = SOURCE_MARGIN_M / METERS_PER_DEGREE_LAT;
  const lonMargin = latMargin / Math.cos(Math.max(-south, north) * RADIANS_PER_DEGREE);
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3]
  );
}

/** "tauranga" gives the name "Tauranga", and "Kāpiti Coast" the id "kapiti-coast". */
export function parseRegionName(text: string): Omit<RegionDefinition, 'bounds'> {
  const id = normalizeSearchText(text)
    .match(/[a-z0-9]+/g)
    ?.join('-');
  if (!id) throw new Error(`The region name "${text}" has no Latin letter or digit`);
  return { id, name: text.trim().replace(/^./, (initial) => initial.toUpperCase()) };
}

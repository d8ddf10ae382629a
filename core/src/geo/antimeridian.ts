/** Wraps a longitude into [-180, 180]. A value already in range is returned exactly. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : unwrapLongitude(lon, 0);
}

/** Shifts `lon` by whole turns to within 180° of `referenceLon`, so geometry stays continuous. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** WGS 84 degrees. `lon` is in [-180, 180]. */
export interface Position {
  lat: number;
  lon: number;
}

/** Converts to GeoJSON's axis order. */
export function toLonLat({ lat, lon }: Position): [lon: number, lat: number] {
  return [lon, lat];
}

import type { Position } from '../geo/position';

/** Degrees and decimal minutes, decimal degrees, or degrees, minutes and seconds. */
export const POSITION_FORMATS = ['ddm', 'dd', 'dms'] as const;
export type PositionFormat = (typeof POSITION_FORMATS)[number];

// Each formatter rounds before it splits the angle, so 59.9996′ carries into the degrees.
const ANGLE_FORMATTERS: Record<PositionFormat, (angleDeg: number) => string> = {
  ddm(angleDeg) {
    const milliminutes = Math.round(angleDeg * 60_000);
    const minutes = ((milliminutes % 60_000) / 1000).toFixed(3).padStart(6, '0');
    return `${Math.floor(milliminutes / 60_000)}°${minutes}'`;
  },
  dd(angleDeg) {
    return `${angleDeg.toFixed(5)}°`;
  },
  dms(angleDeg) {
    const deciseconds = Math.round(angleDeg * 36_000);
    const minutes = String(Math.floor((deciseconds % 36_000) / 600)).padStart(2, '0');
    const seconds = ((deciseconds % 600) / 10).toFixed(1).padStart(4, '0');
    return `${Math.floor(deciseconds / 36_000)}°${minutes}'${seconds}"`;
  },
};

export function formatLatitude(lat: number, format: PositionFormat = 'ddm'): string {
  return `${ANGLE_FORMATTERS[format](Math.abs(lat))}${lat < 0 ? 'S' : 'N'}`;
}

export function formatLongitude(lon: number, format: PositionFormat = 'ddm'): string {
  return `${ANGLE_FORMATTERS[format](Math.abs(lon))}${lon < 0 ? 'W' : 'E'}`;
}

/** `36°48.000'S 174°48.000'E` by default. */
export function formatPosition({ lat, lon }: Position, format: PositionFormat = 'ddm'): string {
  return `${formatLatitude(lat, format)} ${formatLongitude(lon, format)}`;
}

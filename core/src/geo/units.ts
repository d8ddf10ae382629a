export const METERS_PER_NM = 1852;
export const METERS_PER_FOOT = 0.3048;
export const KNOTS_PER_MPS = 3600 / METERS_PER_NM;
export const KMH_PER_KNOT = METERS_PER_NM / 1000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Mean radius, for which one minute of latitude is within 0.1 % of a nautical mile. */
export const EARTH_RADIUS_M = 6_371_000;
export const METERS_PER_DEGREE_LAT = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

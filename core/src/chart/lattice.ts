import { wrapLongitude } from '../geo/antimeridian';
import type { Position } from '../geo/position';
import { RADIANS_PER_DEGREE } from '../geo/units';

/** Cells along each side of a grid tile. */
export const GRID_TILE_SIZE = 64;

const MAX_CELL_SIZE_M = 25;
const WGS84_EQUATOR_M = 2 * Math.PI * 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669438;

/**
 * The Web Mercator square, divided into `worldSize` x `worldSize` square cells. `x` runs east from
 * 180° W and `y` runs south; the cell (column, row) covers [column, column + 1] x [row, row + 1].
 */
export interface Lattice {
  /** A multiple of `GRID_TILE_SIZE`, so that tiles also join across 180°. */
  worldSize: number;
}

export interface LatticePoint {
  x: number;
  y: number;
}

/** Creates the coarsest lattice whose cells are at most 25 m wide between the two latitudes. */
export function createLattice(southLat: number, northLat: number): Lattice {
  // Cells are largest nearest the equator. Whole degrees keep the lattice stable as sources change.
  const lowestLat = Math.floor(Math.max(0, southLat, -northLat));
  const tileCount = Math.ceil(getParallelLengthM(lowestLat) / MAX_CELL_SIZE_M / GRID_TILE_SIZE);
  return { worldSize: tileCount * GRID_TILE_SIZE };
}

export function getCellSizeM(lattice: Lattice, lat: number): number {
  return getParallelLengthM(lat) / lattice.worldSize;
}

/** Does not wrap: a longitude above 180 gives an `x` above `worldSize`. */
export function toLatticeX(lattice: Lattice, lon: number): number {
  return (lon / 360 + 0.5) * lattice.worldSize;
}

export function toLatticeY(lattice: Lattice, lat: number): number {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return (0.5 - mercatorY / (2 * Math.PI)) * lattice.worldSize;
}

export function toPosition(lattice: Lattice, x: number, y: number): Position {
  const mercatorY = (0.5 - y / lattice.worldSize) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lon: wrapLongitude((x / lattice.worldSize - 0.5) * 360),
  };
}

function getParallelLengthM(lat: number): number {
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  return (WGS84_EQUATOR_M * cosLat) / Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sinLat * sinLat);
}

import {
  encodeGrid,
  encodeGridTile,
  type EncodedGridTile,
} from '@fishing-chart/core/chart/encodeGrid';
import {
  getCellSizeM,
  GRID_TILE_SIZE,
  toPosition,
  type Lattice,
} from '@fishing-chart/core/chart/lattice';
import type { Overhead } from '@fishing-chart/core/chart/overhead';
import type { TileLayers } from '@fishing-chart/core/chart/tileSchema';
import { isSurfaceFeature, type ChartFeature } from '../features/chartFeature';
import { splitIntoTiles, type TileContent } from '../geometry/clip';
import {
  createPolygon,
  getRingArea,
  toPairs,
  transformShape,
  type Box,
  type Path,
  type Shape,
} from '../geometry/shape';
import { WORLD, WORLD_SIZE } from '../geometry/world';
import { getCellLimit } from './cellRules';
import { isPile, listPilePoints } from './piles';
import { TileRaster, type GridShape } from './TileRaster';

const POINT_DANGER_RADIUS_M = 25;
const CIRCLE_VERTEX_COUNT = 32;

/** Covers the polygon's chords (0.5 %) and a cell being shorter than it is wide (up to 0.7 %). */
const CIRCLE_SCALE = 1.012;

/** In cells. Keeps the edges that clipping adds from touching the tile. */
const CLIP_BUFFER = 0.005;
const AREA_TOLERANCE = 1e-6;

const OVERHEAD_KINDS: Partial<Record<TileLayers['structures']['kind'], Overhead['kind']>> = {
  bridge: 'bridge',
  overheadCable: 'cable',
  overheadPipe: 'pipeline',
};

export function affectsGrid(feature: ChartFeature): boolean {
  return feature.layer === 'structures' || isPile(feature) || getCellLimit(feature) !== null;
}

/** Builds the grid file of the whole tiles that `box` touches, so `quilt` must reach past `box`. */
export function buildGrid(quilt: ChartFeature[], box: Box, lattice: Lattice): Uint8Array {
  const scale = lattice.worldSize / WORLD_SIZE;
  const shapes = quilt.flatMap((feature): GridShape[] => {
    const cell = getCellLimit(feature);
    if (cell === null) return [];
    const shape = transformShape(feature.shape, scale, 0);
    const isPointDanger = shape.type === 'point' && feature.layer !== 'soundings';
    return [
      {
        shape: isPointDanger ? createDangerCircle(shape, lattice) : shape,
        cell,
        isSurface: isSurfaceFeature(feature),
      },
    ];
  });

  const latticeBox = box.map((value) => value * scale) as Box;
  const tiles = encodeTiles(splitIntoTiles(shapes, latticeBox, GRID_TILE_SIZE, CLIP_BUFFER));
  const piles = quilt
    .filter(isPile)
    .flatMap(({ shape }) => listPilePoints(transformShape(shape, scale, 0)));
  return encodeGrid(lattice, tiles, quilt.flatMap(toOverheads), piles);
}

function encodeTiles(contents: Iterable<TileContent<GridShape>>): EncodedGridTile[] {
  const raster = new TileRaster();
  // Most tiles lie inside one depth or land area, so one encoding serves for each cell value.
  const uniformTiles = new Map<number | null, EncodedGridTile>();
  return Array.from(contents, ({ column, row, items }) => {
    const uniformCell = findUniformCell(items);
    const tile =
      uniformTiles.get(uniformCell) ??
      encodeGridTile(column, row, raster.rasterizeTile(column, row, items));
    if (uniformCell !== null) uniformTiles.set(uniformCell, tile);
    return { ...tile, tileColumn: column, tileRow: row };
  });
}

/** Returns the one value of a tile whose shapes all have it and whose surfaces fill the clip box. */
function findUniformCell(items: GridShape[]): number | null {
  const { cell } = items[0]!;
  if (items.some((item) => item.cell !== cell)) return null;
  const rings = items.flatMap(({ shape, isSurface }) => (isSurface ? shape.paths : []));
  const coveredArea = rings.reduce((sum, ring) => sum + getRingArea(ring), 0);
  const clipBoxArea = (GRID_TILE_SIZE + 2 * CLIP_BUFFER) ** 2;
  return Math.abs(clipBoxArea - coveredArea) < AREA_TOLERANCE ? cell : null;
}

function createDangerCircle({ box: [x, y] }: Shape, lattice: Lattice): Shape {
  const cellSizeM = getCellSizeM(lattice, toPosition(lattice, x, y).lat);
  const radius = (POINT_DANGER_RADIUS_M / cellSizeM) * CIRCLE_SCALE;
  const ring: Path = [];
  for (let index = 0; index < CIRCLE_VERTEX_COUNT; index++) {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    ring.push(x + radius * Math.cos(angle), y + radius * Math.sin(angle));
  }
  return createPolygon([ring]);
}

function toOverheads({ layer, properties, shape }: ChartFeature): Overhead[] {
  if (layer !== 'structures') return [];
  const kind = OVERHEAD_KINDS[properties.kind];
  if (!kind) return [];
  const lines = shape.paths.map((path) => toPairs(path).map(([x, y]) => toPosition(WORLD, x, y)));
  return [
    { kind, name: properties.name ?? null, clearanceM: properties.clearanceM ?? null, lines },
  ];
}

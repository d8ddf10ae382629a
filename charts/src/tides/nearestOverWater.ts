import {
  CELL_SIZE_DEG,
  containsCell,
  FORECAST_BOUNDS,
  getCellCenter,
  getCellIndex,
  getCellRange,
  listCells,
  type ForecastCell,
} from '@fishing-chart/core/forecast/cells';
import type { Position } from '@fishing-chart/core/geo/position';
import { METERS_PER_DEGREE_LAT, RADIANS_PER_DEGREE } from '@fishing-chart/core/geo/units';
import {
  getMapLatitude,
  MAP_PIXELS_PER_DEGREE,
  toMapPoint,
  type MapPoint,
  type QuadtreeMap,
} from '@fishing-chart/core/tides/quadtreeMap';
import type { TidesIndex } from '@fishing-chart/core/tides/tidesFile';
import FlatQueue from 'flatqueue';
import type { CoastQuadtree, Leaf } from './CoastQuadtree';

interface Seed {
  siteIndex: number;
  leaf: Leaf;
  /** From the site to the leaf's center. */
  distanceM: number;
}

const METERS_PER_PIXEL = METERS_PER_DEGREE_LAT / MAP_PIXELS_PER_DEGREE;
const PIXELS_PER_CELL = CELL_SIZE_DEG * MAP_PIXELS_PER_DEGREE;
/** Land is passable at a high cost, so that a boat ramp or a closed lagoon still gets a site. */
const LAND_COST_FACTOR = 100;
const MAX_SNAP_DISTANCE_PIXELS = 40;
/** Leaves of this size are at least 2.5 km from the coast. */
const MIN_OPEN_WATER_LEAF_SIZE = 64;
const MAX_OPEN_WATER_OFFSET_CELLS = 2;

function getMapDistanceM(from: MapPoint, to: MapPoint): number {
  const east = (to.x - from.x) * Math.cos(getMapLatitude(from.y) * RADIANS_PER_DEGREE);
  const north = to.y - from.y;
  return Math.sqrt(east * east + north * north) * METERS_PER_PIXEL;
}

/** Dijkstra's search from all seeds at once. Returns each leaf's site index. */
function findNearestSites(tree: CoastQuadtree, seeds: Seed[]): Int32Array {
  const siteIndexes = new Int32Array(tree.leaves.length);
  const costs = new Float64Array(tree.leaves.length).fill(Infinity);
  const isSettled = new Uint8Array(tree.leaves.length);
  const queue = new FlatQueue<Leaf>();

  function relaxLeaf(leaf: Leaf, cost: number, siteIndex: number): void {
    if (cost >= costs[leaf.index]!) return;
    costs[leaf.index] = cost;
    siteIndexes[leaf.index] = siteIndex;
    queue.push(leaf, cost);
  }

  for (const { leaf, distanceM, siteIndex } of seeds) relaxLeaf(leaf, distanceM, siteIndex);
  for (let leaf = queue.pop(); leaf; leaf = queue.pop()) {
    if (isSettled[leaf.index]) continue;
    isSettled[leaf.index] = 1;
    for (const neighbor of leaf.neighbors) {
      if (isSettled[neighbor.index]) continue;
      const costFactor = leaf.isLand || neighbor.isLand ? LAND_COST_FACTOR : 1;
      const cost = costs[leaf.index]! + getMapDistanceM(leaf, neighbor) * costFactor;
      relaxLeaf(neighbor, cost, siteIndexes[leaf.index]!);
    }
  }
  return siteIndexes;
}

/** Station positions are rounded to a minute of arc, so many fall on land. */
function findNearestWaterLeaf(tree: CoastQuadtree, point: MapPoint): Leaf | undefined {
  const getGapM = ({ x, y, size }: Leaf) =>
    getMapDistanceM(point, {
      x: Math.max(x - size / 2, Math.min(x + size / 2, point.x)),
      y: Math.max(y - size / 2, Math.min(y + size / 2, point.y)),
    });
  return tree
    .findLeaves({ ...point, size: 2 * MAX_SNAP_DISTANCE_PIXELS })
    .filter((leaf) => !leaf.isLand)
    .sort((first, second) => getGapM(first) - getGapM(second))[0];
}

/** Maps every position to the index of its nearest station over water. */
export function buildStationMap(tree: CoastQuadtree, stations: Position[]): QuadtreeMap {
  const seeds = stations.flatMap((station, siteIndex) => {
    const point = toMapPoint(station);
    // The station's own leaf serves a tidal river that the land data omits, such as the Wairoa.
    const [ownLeaf] = tree.findLeaves({ ...point, size: 0 });
    return [ownLeaf, findNearestWaterLeaf(tree, point)].flatMap((leaf) =>
      leaf ? { siteIndex, leaf, distanceM: getMapDistanceM(point, leaf) } : [],
    );
  });
  const siteIndexes = findNearestSites(tree, seeds);
  return tree.createMap((leaf) => siteIndexes[leaf.index]!);
}

/** Maps every position to the nearest forecast cell over water whose center is in open water. */
export function buildOpenWaterMap(
  tree: CoastQuadtree,
): Pick<TidesIndex, 'openWaterMap' | 'openWaterOffsets'> {
  const centers = listCells(getCellRange(FORECAST_BOUNDS)).map(getCellCenter).map(toMapPoint);
  const seeds = centers.flatMap((center, siteIndex) => {
    const leaves = tree.findLeaves({ ...center, size: 0 });
    const isOpen = leaves.some((leaf) => !leaf.isLand && leaf.size >= MIN_OPEN_WATER_LEAF_SIZE);
    if (!isOpen) return [];
    return leaves.map((leaf) => ({ siteIndex, leaf, distanceM: getMapDistanceM(center, leaf) }));
  });
  const siteIndexes = findNearestSites(tree, seeds);

  const limit = MAX_OPEN_WATER_OFFSET_CELLS;
  const offsetRange = { minRow: -limit, maxRow: limit, minColumn: -limit, maxColumn: limit };
  const openWaterMap = tree.createMap((leaf) => {
    const center = centers[siteIndexes[leaf.index]!]!;
    const offset: ForecastCell = {
      row: Math.round((center.y - leaf.y) / PIXELS_PER_CELL),
      column: Math.round((center.x - leaf.x) / PIXELS_PER_CELL),
    };
    return containsCell(offsetRange, offset) ? getCellIndex(offsetRange, offset) : null;
  });
  return { openWaterMap, openWaterOffsets: listCells(offsetRange) };
}

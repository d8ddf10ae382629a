import type { SpotType } from '@fishing-chart/core/api/spot';
import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { RADIANS_PER_DEGREE } from '@fishing-chart/core/geo/units';
import { compareStructural, computed } from 'mobx';
import { LiveQuery } from '../../../data/LiveQuery';
import type { Viewport } from '../../../device/chartView';
import type { CrashReporter } from '../../../device/crashReporter';
import type { ChartCamera } from '../../chart/ChartCamera';
import type { SpotStore } from '../SpotStore';

/** One spot, or a cluster; a cluster's `id`, `name` and `type` are those of one of its spots. */
export interface SpotMarker {
  id: string;
  name: string;
  type: SpotType;
  lat: number;
  lon: number;
  spotCount: number;
}

/** The area whose markers are loaded, and the size of the grid cell that forms a cluster. */
export interface MarkerWindow {
  bounds: Bounds;
  cellLatDeg: number;
  cellLonDeg: number;
}

const WORLD_WIDTH_AT_ZOOM_0_PX = 512;
/** Cells are square on the screen at this latitude, and near enough all along the coast. */
const REFERENCE_LAT = 40;
/** The window reaches past the view and moves in steps this large, so most moves load nothing. */
const WINDOW_STEP_PX = 256;
const FISHING_ZOOM = 11;
const UNCLUSTERED_ZOOM = 16;
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => [row, column] as const),
);

function getCellSizePx(zoom: number): number {
  if (zoom >= UNCLUSTERED_ZOOM) return 1;
  return zoom >= FISHING_ZOOM ? 20 : 36;
}

export function getMarkerWindow({ bounds, zoom }: Viewport): MarkerWindow {
  const degreesPerPx = 360 / (WORLD_WIDTH_AT_ZOOM_0_PX * 2 ** Math.floor(zoom));
  const stepDeg = WINDOW_STEP_PX * degreesPerPx;
  const snapToStep = (deg: number, stepCount: number) =>
    (Math.round(deg / stepDeg) + stepCount) * stepDeg;
  const [west, south, east, north] = bounds;
  const cellLonDeg = getCellSizePx(zoom) * degreesPerPx;
  return {
    bounds: [
      snapToStep(west, -1),
      snapToStep(south, -1),
      snapToStep(east, 1),
      snapToStep(north, 1),
    ],
    cellLatDeg: cellLonDeg * Math.cos(REFERENCE_LAT * RADIANS_PER_DEGREE),
    cellLonDeg,
  };
}

/** Joins markers that a cell boundary separates but that would overlap. Expects the largest first. */
function mergeOverlappingMarkers(markers: SpotMarker[], window: MarkerWindow): SpotMarker[] {
  const keptByCell = new Map<string, SpotMarker>();
  const getGapInCells = (a: SpotMarker, b: SpotMarker) =>
    Math.hypot((a.lat - b.lat) / window.cellLatDeg, (a.lon - b.lon) / window.cellLonDeg);

  for (const marker of markers) {
    const row = Math.floor((marker.lat + 90) / window.cellLatDeg);
    const column = Math.floor((marker.lon + 180) / window.cellLonDeg);
    const overlapped = NEIGHBOR_OFFSETS.map(([rowOffset, columnOffset]) =>
      keptByCell.get(`${row + rowOffset} ${column + columnOffset}`),
    ).find((neighbor) => neighbor && getGapInCells(marker, neighbor) < 1);
    if (overlapped) overlapped.spotCount += marker.spotCount;
    else keptByCell.set(`${row} ${column}`, { ...marker });
  }
  return [...keptByCell.values()];
}

/** The WHERE and GROUP BY clauses that cluster a table's `lat` and `lon` within `window`. */
export function groupByMarkerCell({ bounds, cellLatDeg, cellLonDeg }: MarkerWindow) {
  const [west, south, east, north] = bounds;
  return {
    sql: `WHERE lat BETWEEN ? AND ? AND (lon BETWEEN ? AND ? OR lon >= ? OR lon <= ?)
      GROUP BY CAST((lat + 90) / ? AS INTEGER), CAST((lon + 180) / ? AS INTEGER)`,
    params: [south, north, west, east, west + 360, east - 360, cellLatDeg, cellLonDeg],
  };
}

/** Clusters in SQLite, so the JavaScript thread handles a screenful of markers at most. */
async function findSpotMarkers(spots: SpotStore, window: MarkerWindow): Promise<SpotMarker[]> {
  const grouping = groupByMarkerCell(window);
  const markers = await spots.queryRows<SpotMarker>(
    `SELECT id, json_extract(fields, '$.name') AS name, type, cell.lat, cell.lon, spotCount
     FROM (
       SELECT min(rowid) AS spot_rowid, avg(lat) AS lat, avg(lon) AS lon, count(*) AS spotCount
       FROM spots ${grouping.sql}
     ) AS cell JOIN spots ON spots.rowid = spot_rowid
     ORDER BY spotCount DESC, spot_rowid`,
    grouping.params,
  );
  return mergeOverlappingMarkers(markers, window);
}

/** The markers in and around the camera's view. */
export function createMarkerQuery(
  spots: SpotStore,
  camera: Pick<ChartCamera, 'viewport'>,
  crashReporter: CrashReporter,
): LiveQuery<SpotMarker[]> {
  const markerWindow = computed(() => camera.viewport && getMarkerWindow(camera.viewport), {
    equals: compareStructural,
  });
  return new LiveQuery(async () => {
    const window = markerWindow.get();
    return window ? findSpotMarkers(spots, window) : [];
  }, crashReporter);
}

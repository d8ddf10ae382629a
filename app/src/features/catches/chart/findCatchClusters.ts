import type { Position } from '@fishing-chart/core/geo/position';
import { groupByMarkerCell, type MarkerWindow } from '../../spots/chart/spotMarkers';
import type { CatchStore } from '../CatchStore';

/** The catches that share a marker. `id` is that of one of them. */
interface CatchCluster extends Position {
  id: string;
  catchCount: number;
  /** The marker is at a spot's position. */
  isOnPin: boolean;
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Clusters in SQLite, so the JavaScript thread handles a screenful of markers at most. */
export async function findCatchClusters(
  catches: CatchStore,
  window: MarkerWindow,
): Promise<CatchCluster[]> {
  const grouping = groupByMarkerCell(window);
  const rows = await catches.queryRows<Omit<CatchCluster, 'isOnPin'> & { spotId: string | null }>(
    `SELECT catches.id, catchCount, west, south, east, north, spots.id AS spotId,
       coalesce(spots.lat, cell.lat) AS lat, coalesce(spots.lon, cell.lon) AS lon
     FROM (
       SELECT min(rowid) AS catch_rowid, max(spot_id) AS spot_id, count(*) AS catchCount,
         avg(lat) AS lat, avg(lon) AS lon,
         min(lon) AS west, min(lat) AS south, max(lon) AS east, max(lat) AS north
       FROM catches ${grouping.sql}
     ) AS cell
     JOIN catches ON catches.rowid = catch_rowid
     LEFT JOIN spots ON spots.id = cell.spot_id
       AND abs(spots.lat - cell.lat) < ? AND abs(spots.lon - cell.lon) < ?`,
    [...grouping.params, window.cellLatDeg, window.cellLonDeg],
  );
  return rows.map(({ spotId, ...cluster }) => ({ ...cluster, isOnPin: spotId !== null }));
}

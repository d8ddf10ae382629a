import { readGridFile, type GridFile } from '@fishing-chart/core/chart/gridFile';
import { unwrapLongitude } from '@fishing-chart/core/geo/antimeridian';
import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { getDistanceNm } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import { MAX_ROUTE_NM } from '@fishing-chart/core/routing/route';
import type { Files } from '../../device/files';

export interface GridRegion {
  bounds: Bounds;
  paths: { grid: string };
}

/** Reads the grids that a route could use, and keeps them for the next search. */
export class GridLoader {
  private filesByPath = new Map<string, GridFile>();

  constructor(private readonly files: Pick<Files, 'readBytes'>) {}

  async loadGrids(regions: readonly GridRegion[], ends: Position[]): Promise<GridFile[]> {
    const filesByPath = new Map<string, GridFile>();
    for (const { bounds, paths } of regions) {
      if (ends.every((end) => getDistanceToBoundsNm(end, bounds) > MAX_ROUTE_NM)) continue;
      const file =
        this.filesByPath.get(paths.grid) ?? readGridFile(await this.files.readBytes(paths.grid));
      filesByPath.set(paths.grid, file);
    }
    this.filesByPath = filesByPath;
    return [...filesByPath.values()];
  }
}

function getDistanceToBoundsNm(position: Position, [west, south, east, north]: Bounds): number {
  const lon = unwrapLongitude(position.lon, (west + east) / 2);
  return getDistanceNm(position, {
    lat: Math.min(Math.max(position.lat, south), north),
    lon: Math.min(Math.max(lon, west), east),
  });
}

import { encodeAreaFile } from '@fishing-chart/core/forecast/areaFile';
import type { ForecastGrid } from '@fishing-chart/core/forecast/ForecastGrid';
import { LruMap } from 'toad-cache';

const MAX_CACHED_FILE_COUNT = 100;

/**
 * Returns a function that encodes what the app shows of a grid. It has a cache, because compression
 * blocks the event loop and every phone with the same region asks for the same file.
 */
export function createAreaFileEncoder(): (grid: ForecastGrid) => Uint8Array {
  const filesByHeader = new LruMap<Uint8Array>(MAX_CACHED_FILE_COUNT);
  return (grid) => {
    // The header names the run and the cells, and a stored run never changes.
    const key = JSON.stringify(grid.header);
    const file = filesByHeader.get(key) ?? encodeAreaFile(grid.omitHiddenSwell());
    filesByHeader.set(key, file);
    return file;
  };
}

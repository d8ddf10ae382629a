import { writeMarksCsv } from '@fishing-chart/core/marks/write/csv';
import { writeMarksGpx } from '@fishing-chart/core/marks/write/gpx';
import type { ArchiveSource } from '../export/archive';
import type { SpotStore } from './SpotStore';

export function createSpotArchiveSource(spots: SpotStore): ArchiveSource {
  return async (addFile) => {
    const allSpots = await spots.getAllSpots();
    await addFile('spots.gpx', writeMarksGpx(allSpots));
    await addFile('spots.csv', writeMarksCsv(allSpots));
  };
}

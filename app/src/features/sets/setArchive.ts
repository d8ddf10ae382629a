import { writeCsv } from '@fishing-chart/core/marks/write/csv';
import type { ArchiveSource } from '../export/archive';
import type { SetStore, SetWithSpots } from './SetStore';

const HEADINGS = ['Set', 'Name', 'Latitude', 'Longitude'];

function createRows({ name, spots }: SetWithSpots): (string | number | null)[][] {
  if (spots.length === 0) return [[name, null, null, null]];
  return spots.map((spot) => [name, spot.name, spot.position.lat, spot.position.lon]);
}

export function createSetArchiveSource(sets: SetStore): ArchiveSource {
  return async (addFile) => {
    const allSets = await Promise.all((await sets.listSets()).map(({ id }) => sets.getSet(id)));
    const rows = allSets.flatMap((set) => (set ? createRows(set) : []));
    await addFile('sets.csv', writeCsv(HEADINGS, rows));
  };
}

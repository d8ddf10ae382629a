import { formatPosition } from '@fishing-chart/core/format/position';
import { formatDepth } from '@fishing-chart/core/format/quantities';
import { normalizeSearchText } from '@fishing-chart/core/format/searchText';
import { RECORD_COLUMNS, type RecordTable } from '../../data/records/recordTable';
import { SPOT_TYPE_LABELS } from './spotTypes';

/** Pads numbers, so that `Mark 2` sorts before `Mark 10`. */
function createSortName(name: string): string {
  return normalizeSearchText(name).replace(/\d+/g, (digits) => digits.padStart(6, '0'));
}

export const SPOT_TABLE: RecordTable<'spot'> = {
  kind: 'spot',
  name: 'spots',
  migrations: [
    [
      `CREATE TABLE spots (${RECORD_COLUMNS}, type TEXT NOT NULL, lat REAL NOT NULL,
         lon REAL NOT NULL, created_at_ms INTEGER NOT NULL, sort_name TEXT NOT NULL,
         search_text TEXT NOT NULL)`,
      'CREATE INDEX spots_by_position ON spots (lat, lon)',
      // Covers every filter and order of the list, so a search never reads the wide rows.
      'CREATE INDEX spots_for_list ON spots (created_at_ms DESC, sort_name, search_text, type, lat, lon)',
    ],
  ],
  columns: {
    type: (spot) => spot.type,
    lat: (spot) => spot.position.lat,
    lon: (spot) => spot.position.lon,
    created_at_ms: (spot) => spot.createdAtMs,
    sort_name: (spot) => createSortName(spot.name),
    search_text: (spot) => normalizeSearchText(`${spot.name}\n${spot.note}`),
  },
  presentation: {
    noun: ['spot', 'spots'],
    getTitle: (spot) => spot.name,
    fields: {
      name: { label: 'Name', format: (name) => name },
      type: { label: 'Type', format: (type) => SPOT_TYPE_LABELS[type] },
      position: {
        label: 'Position',
        format: (position, { positionFormat }) => formatPosition(position, positionFormat),
      },
      depthM: {
        label: 'Depth',
        format: (depthM, { depthUnit }) => formatDepth(depthM, depthUnit).text,
      },
      note: { label: 'Note', format: (note) => note },
    },
  },
};

import type { CatchFields } from '@fishing-chart/core/api/catch';
import { SPECIES } from '@fishing-chart/core/catches/choices';
import { formatCatchLength, formatCatchWeight } from '@fishing-chart/core/format/catch';
import { formatPosition } from '@fishing-chart/core/format/position';
import { normalizeSearchText } from '@fishing-chart/core/format/searchText';
import { formatDate, formatDateTime } from '@fishing-chart/core/format/time';
import { toWallClock } from '@fishing-chart/core/time/zones';
import { RECORD_COLUMNS, type RecordTable } from '../../data/records/recordTable';
import { formatOutcome, getCatchZone } from './catchText';

function createSearchText({ species, method, note }: CatchFields): string {
  const otherNames = SPECIES.find(({ name }) => name === species)?.otherNames ?? [];
  return normalizeSearchText([species, ...otherNames, method, note].join('\n'));
}

export const CATCH_TABLE: RecordTable<'catch'> = {
  kind: 'catch',
  name: 'catches',
  migrations: [
    [
      `CREATE TABLE catches (${RECORD_COLUMNS}, caught_at_ms INTEGER NOT NULL,
         month_index INTEGER NOT NULL, species TEXT NOT NULL COLLATE NOCASE,
         method TEXT COLLATE NOCASE, length_cm REAL, weight_kg REAL, tide_phase TEXT,
         bite_rating INTEGER, spot_id TEXT, lat REAL, lon REAL, photo_id TEXT,
         search_text TEXT NOT NULL)`,
      // Each statistic reads one of these in order, with no sort and none of the wide rows.
      'CREATE INDEX catches_by_time ON catches (caught_at_ms, tide_phase, bite_rating)',
      'CREATE INDEX catches_by_species ON catches (species, caught_at_ms, length_cm, weight_kg)',
      'CREATE INDEX catches_by_method ON catches (method, caught_at_ms)',
      'CREATE INDEX catches_by_month_index ON catches (month_index, caught_at_ms)',
      'CREATE INDEX catches_by_spot_id ON catches (spot_id, caught_at_ms)',
      'CREATE INDEX catches_by_position ON catches (lat, lon, spot_id)',
    ],
  ],
  columns: {
    caught_at_ms: (fish) => fish.caughtAtMs,
    month_index: (fish) => toWallClock(fish.caughtAtMs, getCatchZone(fish.place)).getUTCMonth(),
    species: (fish) => fish.species,
    method: (fish) => fish.method || null,
    length_cm: (fish) => fish.length?.valueCm ?? null,
    weight_kg: (fish) => fish.weightKg,
    tide_phase: (fish) => fish.tidePhase,
    bite_rating: (fish) => fish.biteRating,
    spot_id: (fish) => fish.place?.spotId ?? null,
    lat: (fish) => fish.place?.position.lat ?? null,
    lon: (fish) => fish.place?.position.lon ?? null,
    photo_id: (fish) => fish.photoId,
    search_text: createSearchText,
  },
  presentation: {
    noun: ['catch', 'catches'],
    getTitle: (fish) => `${fish.species}, ${formatDate(fish.caughtAtMs, getCatchZone(fish.place))}`,
    fields: {
      species: { label: 'Species', format: (species) => species },
      length: { label: 'Length', format: formatCatchLength },
      weightKg: { label: 'Weight', format: formatCatchWeight },
      photoId: { label: 'Photo', format: (photoId) => `Photo ${photoId.slice(0, 4)}` },
      place: {
        label: 'Place',
        format: ({ position }, { positionFormat }) => formatPosition(position, positionFormat),
      },
      caughtAtMs: { label: 'Time', format: (timeMs) => formatDateTime(timeMs) },
      method: { label: 'Bait or method', format: (method) => method },
      isKept: { label: 'Kept or released', format: formatOutcome },
      note: { label: 'Note', format: (note) => note },
    },
  },
};

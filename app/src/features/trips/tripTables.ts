import { RECORD_COLUMNS, type RecordTable } from '../../data/records/recordTable';

export const TRIP_TABLE: RecordTable<'trip'> = {
  kind: 'trip',
  name: 'trips',
  migrations: [
    [
      `CREATE TABLE trips (${RECORD_COLUMNS}, started_at_ms INTEGER NOT NULL)`,
      'CREATE INDEX trips_by_date ON trips (started_at_ms)',
    ],
  ],
  columns: { started_at_ms: (trip) => trip.startedAtMs },
  presentation: {
    noun: ['trip', 'trips'],
    getTitle: (trip) => trip.name,
    fields: { name: { label: 'Name', format: (name) => name } },
  },
};

export const TRACK_CHUNK_TABLE: RecordTable<'trackChunk'> = {
  kind: 'trackChunk',
  name: 'track_chunks',
  migrations: [
    [
      `CREATE TABLE track_chunks (${RECORD_COLUMNS}, trip_id TEXT NOT NULL,
         chunk_index INTEGER NOT NULL)`,
      'CREATE INDEX track_chunks_by_trip ON track_chunks (trip_id, chunk_index)',
    ],
  ],
  columns: { trip_id: (chunk) => chunk.tripId, chunk_index: (chunk) => chunk.index },
  getParentId: (chunk) => chunk.tripId,
};

import { MAX_CHUNK_POINT_COUNT, type TrackChunk } from '@fishing-chart/core/api/trip';
import { formatDate, formatWeekday } from '@fishing-chart/core/format/time';
import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import { measureTrackM, type TrackPoint } from '@fishing-chart/core/tracks/track';
import { decodeTrackPoints, encodeTrackPoints } from '@fishing-chart/core/tracks/trackChunks';
import type { SqlExecutor } from '../../data/Database';
import { applyMigrations } from '../../data/migrations';
import type { RecordStore } from '../../data/records/RecordStore';
import { SerialQueue } from '../../data/SerialQueue';
import type { TripStore, TripWithTrack } from './TripStore';

/** At most one row: the trip that this device is recording, and its points not yet in a chunk. */
const MIGRATIONS = [
  [
    `CREATE TABLE active_trip (trip_id TEXT PRIMARY KEY, chunk_count INTEGER NOT NULL,
       pending_deltas TEXT NOT NULL)`,
  ],
];

const MAX_CHUNK_DURATION_MS = 15 * MINUTE_MS;

interface ActiveTripRow {
  trip_id: string;
  chunk_count: number;
  pending_deltas: string;
}

export interface OpenTrack {
  writer: TrackWriter;
  /** Its track includes the points that are not yet in a chunk. */
  trip: TripWithTrack;
}

/** Stores one trip's points. A write costs the same however long the track already is. */
export class TrackWriter {
  private readonly queue = new SerialQueue();

  private constructor(
    private readonly records: RecordStore,
    private readonly trips: TripStore,
    private readonly tripId: string,
    private chunkCount = 0,
    private readonly pendingPoints: TrackPoint[] = [],
    private lastChunkPoint?: TrackPoint,
  ) {}

  static createTrip(records: RecordStore, trips: TripStore, nowMs: number): Promise<OpenTrack> {
    const fields = {
      name: `${formatWeekday(nowMs)} ${formatDate(nowMs)}`,
      startedAtMs: nowMs,
      endedAtMs: nowMs,
      distanceM: 0,
      startPosition: null,
    };
    return records.runTransaction(async (transaction) => {
      const trip = await trips.collection.create(fields, transaction);
      await transaction.execute('DELETE FROM active_trip');
      await transaction.execute("INSERT INTO active_trip VALUES (?, 0, '[]')", [trip.id]);
      return { writer: new TrackWriter(records, trips, trip.id), trip: { ...trip, track: [] } };
    });
  }

  /** Migrates the table, and returns the trip that was recording when the app last ran. */
  static async reopenTrip(records: RecordStore, trips: TripStore): Promise<OpenTrack | null> {
    await applyMigrations(records.database, 'active_trip', MIGRATIONS);
    const [row] = await records.database.execute<ActiveTripRow>('SELECT * FROM active_trip');
    const trip = row && (await trips.findTrip(row.trip_id));
    if (!trip) return null;
    const points = decodeTrackPoints(JSON.parse(row.pending_deltas) as TrackChunk['deltas']);
    return {
      writer: new TrackWriter(records, trips, trip.id, row.chunk_count, points, trip.track.at(-1)),
      trip: { ...trip, track: [...trip.track, ...points] },
    };
  }

  /** After a rejection, the point is kept in memory and written by the next call. */
  appendPoint(point: TrackPoint): Promise<void> {
    return this.queue.enqueue(async () => {
      this.pendingPoints.push(point);
      while (this.isChunkDue()) await this.writeChunk();
      await this.writeActiveRow(this.records.database, this.chunkCount, this.pendingPoints);
    });
  }

  finishTrack(): Promise<void> {
    return this.queue.enqueue(async () => {
      while (this.pendingPoints.length > 0) await this.writeChunk();
      await this.records.database.execute('DELETE FROM active_trip');
    });
  }

  private isChunkDue(): boolean {
    const points = this.pendingPoints;
    if (points.length === 0) return false;
    const durationMs = points.at(-1)!.timeMs - points[0]!.timeMs;
    return points.length >= MAX_CHUNK_POINT_COUNT || durationMs >= MAX_CHUNK_DURATION_MS;
  }

  private async writeChunk(): Promise<void> {
    const { trips, tripId, chunkCount, lastChunkPoint } = this;
    const points = this.pendingPoints.slice(0, MAX_CHUNK_POINT_COUNT);
    const lastPoint = points.at(-1)!;
    const distanceM = measureTrackM(lastChunkPoint ? [lastChunkPoint, ...points] : points);

    await this.records.runTransaction(async (transaction) => {
      const trip = await trips.collection.get(tripId, transaction);
      // The points of a deleted trip are dropped.
      if (!trip) return;
      const chunk = { tripId, index: chunkCount, deltas: encodeTrackPoints(points) };
      const totals = {
        distanceM: trip.distanceM + distanceM,
        endedAtMs: Math.max(trip.endedAtMs, lastPoint.timeMs),
        startPosition: trip.startPosition ?? points[0],
      };
      await trips.chunks.create(chunk, transaction);
      await trips.collection.update(tripId, totals, transaction);
      const remainingPoints = this.pendingPoints.slice(points.length);
      await this.writeActiveRow(transaction, chunkCount + 1, remainingPoints);
    });

    this.pendingPoints.splice(0, points.length);
    this.chunkCount++;
    this.lastChunkPoint = lastPoint;
  }

  private writeActiveRow(executor: SqlExecutor, chunkCount: number, points: TrackPoint[]) {
    return executor.execute(
      'UPDATE active_trip SET chunk_count = ?, pending_deltas = ? WHERE trip_id = ?',
      [chunkCount, JSON.stringify(encodeTrackPoints(points)), this.tripId],
    );
  }
}

import type { Trip } from '@fishing-chart/core/api/trip';
import type { TrackPoint } from '@fishing-chart/core/tracks/track';
import { decodeTrackPoints } from '@fishing-chart/core/tracks/trackChunks';
import { action, createAtom, makeObservable, observable } from 'mobx';
import type { Collection } from '../../data/records/Collection';
import type { RecordStore, RecordTransaction } from '../../data/records/RecordStore';
import { TRACK_CHUNK_TABLE, TRIP_TABLE } from './tripTables';

export interface TripWithTrack extends Trip {
  track: TrackPoint[];
}

/** The account's trips and their tracks. A reaction that reads here runs again after any change. */
export class TripStore {
  /** The finished trip whose track is drawn on the chart. */
  shownTripId: string | null = null;

  private readonly changeAtom = createAtom('trips');

  private constructor(
    private readonly records: RecordStore,
    readonly collection: Collection<'trip'>,
    readonly chunks: Collection<'trackChunk'>,
  ) {
    makeObservable(this, { shownTripId: observable, showTrip: action });
    collection.watchChanges(() => this.changeAtom.reportChanged());
    chunks.watchChanges(() => this.changeAtom.reportChanged());
  }

  static async open(records: RecordStore): Promise<TripStore> {
    return new TripStore(
      records,
      await records.openCollection(TRIP_TABLE),
      await records.openCollection(TRACK_CHUNK_TABLE),
    );
  }

  showTrip(tripId: string | null): void {
    this.shownTripId = tripId;
  }

  /** Newest first. */
  listTrips(): Promise<Trip[]> {
    this.changeAtom.reportObserved();
    return this.collection.select('ORDER BY started_at_ms DESC');
  }

  async findTrip(tripId: string): Promise<TripWithTrack | null> {
    const track = await this.readTrack(tripId);
    const trip = await this.collection.get(tripId);
    return trip && { ...trip, track };
  }

  async readTrack(tripId: string): Promise<TrackPoint[]> {
    this.changeAtom.reportObserved();
    const chunks = await this.chunks.select('WHERE trip_id = ? ORDER BY chunk_index', [tripId]);
    return chunks.flatMap(({ deltas }) => decodeTrackPoints(deltas));
  }

  /** Also deletes the track. `collection.restoreMany` restores both. */
  deleteTrip(tripId: string): Promise<void> {
    return this.records.runTransaction(async (transaction) => {
      await this.deleteChunks(tripId, transaction);
      await this.collection.delete(tripId, transaction);
    });
  }

  /** Deletes the chunks that a deleted trip left behind, unless it has been restored. */
  deleteOrphanedChunks(tripId: string): Promise<void> {
    return this.records.runTransaction(async (transaction) => {
      const trip = await this.collection.get(tripId, transaction);
      if (!trip) await this.deleteChunks(tripId, transaction);
    });
  }

  private async deleteChunks(tripId: string, transaction: RecordTransaction): Promise<void> {
    const chunks = await this.chunks.select('WHERE trip_id = ?', [tripId], transaction);
    const chunkIds = chunks.map(({ id }) => id);
    await this.chunks.deleteMany(chunkIds, transaction);
  }
}

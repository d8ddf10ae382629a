import type { SpotSnapshot } from '@fishing-chart/core/api/snapshots';
import { v5 as deriveUuid } from 'uuid';
import type { RecordStore } from '../../data/records/RecordStore';
import type { SpotStore } from '../spots/SpotStore';

/**
 * The same on every device, so that saving on two makes one spot. A source that has since moved
 * yields a second copy.
 */
function getCopyId({ id, position }: SpotSnapshot): string {
  return deriveUuid(`${position.lat.toFixed(5)},${position.lon.toFixed(5)}`, id);
}

/**
 * For each snapshot, the id of the user's copy, or of the source if the user owns it, or else null.
 * A reaction that calls it runs again when spots change.
 */
export async function findSavedSpotIds(
  spots: SpotStore,
  snapshots: readonly SpotSnapshot[],
): Promise<(string | null)[]> {
  const candidateIds = snapshots.map((snapshot) => [snapshot.id, getCopyId(snapshot)]);
  const existingIds = new Set((await spots.getSpots(candidateIds.flat())).map(({ id }) => id));
  return candidateIds.map((ids) => ids.find((id) => existingIds.has(id)) ?? null);
}

/** Copies the snapshots that the user lacks, atomically. Returns the user's spot id for each. */
export async function saveSpotCopies(
  { records, spots }: { records: RecordStore; spots: SpotStore },
  snapshots: readonly SpotSnapshot[],
  nowMs: number,
): Promise<string[]> {
  const savedIds = await findSavedSpotIds(spots, snapshots);
  await records.runTransaction(async (transaction) => {
    for (const snapshot of snapshots.filter((_, index) => !savedIds[index])) {
      const fields = { ...snapshot, note: snapshot.note ?? '', createdAtMs: nowMs };
      await spots.collection.createIfAbsent(getCopyId(snapshot), fields, transaction);
    }
  });
  return snapshots.map((snapshot, index) => savedIds[index] ?? getCopyId(snapshot));
}

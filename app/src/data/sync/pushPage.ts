import { TARGET_PAGE_BYTES, type PushReply, type SyncRecord } from '@fishing-chart/core/api/sync';
import {
  versionEdits,
  type ClockReading,
  type PendingEdits,
} from '@fishing-chart/core/sync/editTimes';
import { deleteEntries, listSendableEntries, rejectEntry, setPayloads } from '../records/outbox';
import type { StateChange } from '../records/RecordStorage';
import type { RecordStore, RecordTransaction } from '../records/RecordStore';

export interface PushItem {
  /** Of the outbox entry. */
  sequence: number;
  record: SyncRecord;
}

function truncateToTargetSize(items: PushItem[]): PushItem[] {
  let totalLength = 0;
  const lastIndex = items.findIndex(({ record }) => {
    totalLength += JSON.stringify(record).length;
    return totalLength >= TARGET_PAGE_BYTES;
  });
  return lastIndex < 0 ? items : items.slice(0, lastIndex + 1);
}

/**
 * Reads the oldest unsent records. Their edits get versions that are stored before they are sent,
 * so a retry after a lost reply repeats the same edit and does not make a later one.
 */
export async function preparePushPage(
  transaction: RecordTransaction,
  { kinds, replica, storages }: RecordStore,
  reading: ClockReading,
  maxRecordCount: number,
): Promise<PushItem[]> {
  const allEntries = await listSendableEntries<PendingEdits>(transaction, kinds, maxRecordCount);
  const items: PushItem[] = [];

  for (const [kind, storage] of storages) {
    const entries = allEntries.filter((entry) => entry.kind === kind);
    if (entries.length === 0) continue;
    const states = await storage.readStates(
      transaction,
      entries.map(({ id }) => id),
    );
    const edited: (StateChange & { sequence: number })[] = [];
    for (const { sequence, id, payload: edits } of entries) {
      const before = states.get(id)!;
      const after = versionEdits(before, edits, replica.id, reading);
      if (Object.keys(edits).length > 0) edited.push({ sequence, before, after });
      items.push({ sequence, record: { kind, ...after } });
    }
    await storage.writeStates(transaction, edited);
    await setPayloads(
      transaction,
      edited.map(({ sequence }) => sequence),
      {},
    );
  }
  return truncateToTargetSize(items.sort((a, b) => a.sequence - b.sequence));
}

/** A record that changed while `items` was in flight has a newer outbox entry, which stays. */
export async function acknowledgePushPage(
  transaction: RecordTransaction,
  { storages }: RecordStore,
  items: PushItem[],
  { rejections, signatures }: Extract<PushReply, { status: 'ok' }>,
): Promise<void> {
  const acceptedSequences = new Set(items.map(({ sequence }) => sequence));
  for (const { index, reason } of rejections) {
    const { sequence } = items[index]!;
    acceptedSequences.delete(sequence);
    await rejectEntry(transaction, sequence, reason);
  }

  const currentSequences = await deleteEntries(transaction, [...acceptedSequences]);
  for (const [kind, storage] of storages) {
    const signaturesById = signatures.flatMap(({ index, signature }) => {
      const { sequence, record } = items[index]!;
      return record.kind === kind && currentSequences.has(sequence)
        ? [[record.id, signature] as const]
        : [];
    });
    if (signaturesById.length > 0)
      await storage.writeSignatures(transaction, Object.fromEntries(signaturesById));
  }
}

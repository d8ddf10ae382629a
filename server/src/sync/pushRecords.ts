import type { PushReply, PushRequest } from '@fishing-chart/core/api/sync';
import type { ServerContext } from '../context';
import { commitRecords, type SignedRecord, type SkipReason } from './commitRecords';
import { validateRecord } from './validateRecord';

const SKIP_MESSAGES: Record<SkipReason, string> = {
  deleted: 'It was deleted on another device.',
  over_quota: 'Your account’s storage is full. Delete some old trips, then try again.',
};

/** Stores the valid records, provided that the client has merged everything before them. */
export async function pushRecords(
  { database, now, recordHooks }: ServerContext,
  userId: string,
  request: PushRequest,
): Promise<PushReply> {
  const valid: (SignedRecord & { index: number })[] = [];
  const rejections: { index: number; reason: string }[] = [];
  for (const [index, record] of request.records.entries()) {
    const result = validateRecord(record);
    if ('reason' in result) rejections.push({ index, reason: result.reason });
    else valid.push({ ...result, index, signature: recordHooks.signRecord(result) });
  }

  const commit = await commitRecords(database, userId, request.cursor, valid);
  if (!commit) return { status: 'stale_cursor', serverTimeMs: now() };

  const written: typeof valid = [];
  for (const [validIndex, record] of valid.entries()) {
    const skipReason = commit.skipReasons[validIndex];
    if (skipReason) rejections.push({ index: record.index, reason: SKIP_MESSAGES[skipReason] });
    else written.push(record);
  }
  await recordHooks.notifyDeletes(userId, written);
  const signatures = written.flatMap(({ index, signature }) =>
    signature ? [{ index, signature }] : [],
  );
  return { status: 'ok', serverTimeMs: now(), cursor: commit.cursor, rejections, signatures };
}

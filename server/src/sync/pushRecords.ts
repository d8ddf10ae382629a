import type { PushReply, PushRequest } from '@fishing-chart/core/api/sync';
import type { ServerContext } from '../context';
import { commitRecords, type SignedRecord } from './commitRecords';
import { validateRecord } from './validateRecord';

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

  const written = valid.filter((record) => !commit.skipped.has(record));
  for (const { index } of valid.filter((record) => commit.skipped.has(record))) {
    rejections.push({ index, reason: 'It was deleted on another device.' });
  }
  await recordHooks.notifyDeletes(userId, written);
  const signatures = written.flatMap(({ index, signature }) =>
    signature ? [{ index, signature }] : [],
  );
  return { status: 'ok', serverTimeMs: now(), cursor: commit.cursor, rejections, signatures };
}

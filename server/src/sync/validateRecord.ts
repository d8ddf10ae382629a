import { RECORD_SCHEMAS } from '@fishing-chart/core/api/recordKinds';
import { MAX_RECORD_BYTES, type SyncRecord } from '@fishing-chart/core/api/sync';
import type { Fields } from '@fishing-chart/core/sync/recordState';
import type { ZodType } from 'zod';

export interface ValidRecord extends SyncRecord {
  fieldsJson: string | null;
  fieldVersionsJson: string;
  byteCount: number;
}

/** Strict, because stripping a field that a newer app sent would lose it silently. */
const SCHEMAS_BY_KIND = new Map<string, ZodType<Fields | null>>(
  Object.entries(RECORD_SCHEMAS).map(([kind, schema]) => [kind, schema.strict().nullable()]),
);

/** Returns the record as it will be stored, or the reason for rejecting it. */
export function validateRecord(record: SyncRecord): ValidRecord | { reason: string } {
  const result = SCHEMAS_BY_KIND.get(record.kind)?.safeParse(record.fields);
  if (!result) return { reason: 'The server does not store this kind of record yet.' };
  if (!result.success) {
    const { path, message } = result.error.issues[0]!;
    const cause = path.length > 0 ? `${path.join('.')}: ${message}` : message;
    return { reason: `The server couldn’t read it (${cause}).` };
  }

  const fields = result.data;
  const fieldsJson = fields && JSON.stringify(fields);
  const fieldVersionsJson = JSON.stringify(fields ? record.fieldVersions : {});
  const byteCount = Buffer.byteLength(fieldsJson ?? '') + Buffer.byteLength(fieldVersionsJson);
  if (byteCount > MAX_RECORD_BYTES)
    return { reason: `It is larger than ${MAX_RECORD_BYTES} bytes.` };
  return { ...record, fields, fieldsJson, fieldVersionsJson, byteCount };
}

import { z } from 'zod';
import type { RecordState } from '../sync/recordState';

export const MAX_PAGE_RECORDS = 1000;
/** A page ends with the record that takes its JSON past this, so that it suits a weak signal. */
export const TARGET_PAGE_BYTES = 256 * 1024;
export const MAX_RECORD_BYTES = 64 * 1024;
/** A client measures a page in UTF-16 units, each of which is up to three bytes. */
export const MAX_PUSH_BYTES = 1024 * 1024;

const lowerCaseUuidSchema = z.uuid().lowercase();

export const cursorSchema = z.object({
  /** The client has merged every record up to this version of the account's counter. */
  version: z.coerce.number().int().min(0),
  /** The account's latest commit when the cursor was issued. An older backup lacks it. */
  commitId: lowerCaseUuidSchema,
});
export type Cursor = z.infer<typeof cursorSchema>;

export interface SyncRecord extends RecordState {
  kind: string;
}

export interface PulledRecord extends SyncRecord {
  signature: string | null;
}

export const pullReplySchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('ok'),
    serverTimeMs: z.number(),
    /** Null until the account's first commit. */
    cursor: cursorSchema.nullable(),
    hasMore: z.boolean(),
    /** The server validated each record when it was pushed. */
    records: z.custom<PulledRecord[]>(Array.isArray),
  }),
  z.object({ status: z.literal('unknown_commit'), serverTimeMs: z.number() }),
]);
export type PullReply = z.infer<typeof pullReplySchema>;

/** `kind` and `fields` are checked one record at a time, so that a bad record fails alone. */
const pushedRecordSchema = z.object({
  kind: z.string().max(40),
  id: lowerCaseUuidSchema,
  generation: z.int32().min(0),
  fields: z.record(z.string(), z.unknown()).nullable(),
  fieldVersions: z.record(z.string().max(40), z.record(z.string().max(40), z.int().min(0))),
});

export const pushRequestSchema = z.object({
  cursor: cursorSchema.nullable(),
  records: z
    .array(z.unknown())
    .min(1)
    .max(MAX_PAGE_RECORDS)
    .pipe(z.array(pushedRecordSchema))
    .refine(
      (records) => new Set(records.map(({ kind, id }) => kind + id)).size === records.length,
      'Two records have the same kind and id',
    ),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

/** Each `index` is a position in the request's `records`. */
export const pushReplySchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('ok'),
    serverTimeMs: z.number(),
    cursor: cursorSchema,
    rejections: z.array(z.object({ index: z.int(), reason: z.string() })),
    signatures: z.array(z.object({ index: z.int(), signature: z.string() })),
  }),
  z.object({ status: z.literal('stale_cursor'), serverTimeMs: z.number() }),
]);
export type PushReply = z.infer<typeof pushReplySchema>;

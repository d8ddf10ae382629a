import type { z } from 'zod';
import { catchSchema } from './catch';
import { preferencesSchema } from './preferences';
import { spotSchema } from './spot';
import { trackChunkSchema, tripSchema } from './trip';

/** Every kind of record that syncs. Each top-level property of a schema merges on its own. */
export const RECORD_SCHEMAS = {
  catch: catchSchema,
  preferences: preferencesSchema,
  spot: spotSchema,
  trackChunk: trackChunkSchema,
  trip: tripSchema,
} satisfies Record<string, z.ZodObject>;

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type FieldsOf<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>;

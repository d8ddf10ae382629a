import type { z } from 'zod';
import { catchSchema } from './catch';
import { preferencesSchema } from './preferences';
import { spotSchema } from './spot';
import { setMembershipSchema, spotSetSchema } from './spotSet';
import { trackChunkSchema, tripSchema } from './trip';

/** Every kind of record that syncs. Each top-level property of a schema merges on its own. */
export const RECORD_SCHEMAS = {
  catch: catchSchema,
  preferences: preferencesSchema,
  setMembership: setMembershipSchema,
  spot: spotSchema,
  spotSet: spotSetSchema,
  trackChunk: trackChunkSchema,
  trip: tripSchema,
} satisfies Record<string, z.ZodObject>;

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type FieldsOf<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>;

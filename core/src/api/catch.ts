import { z } from 'zod';
import { MAX_BITE_RATING } from '../bite/bitePeriods';
import { TIDE_PHASES } from '../tides/TideTable';
import { positionSchema } from './spot';

export const MAX_SPECIES_LENGTH = 60;
export const MAX_METHOD_LENGTH = 60;
export const MAX_CATCH_NOTE_LENGTH = 1000;
export const MAX_CATCH_LENGTH_CM = 600;
export const MAX_CATCH_WEIGHT_KG = 1000;
/** A catch within this distance of a spot counts as made there. */
export const SPOT_RADIUS_M = 100;

export const catchSchema = z.object({
  species: z.string().trim().min(1).max(MAX_SPECIES_LENGTH),
  /** One field, so that a merge never passes the camera's estimate off as a measurement. */
  length: z
    .object({ valueCm: z.number().positive().max(MAX_CATCH_LENGTH_CM), isEstimate: z.boolean() })
    .nullable(),
  weightKg: z.number().positive().max(MAX_CATCH_WEIGHT_KG).nullable(),
  /** A replacement photo has a new id, so a stored copy is never stale. */
  photoId: z.uuid().nullable(),
  /** The position is a copy, which outlives the spot. */
  place: z.object({ position: positionSchema, spotId: z.uuid().nullable() }).nullable(),
  caughtAtMs: z.int().min(0).max(Date.UTC(2200, 0)),
  /** The bait or method; empty if not given. */
  method: z.string().trim().max(MAX_METHOD_LENGTH),
  isKept: z.boolean(),
  note: z.string().max(MAX_CATCH_NOTE_LENGTH),
  /** Null without a place, or without a tide table for it. */
  tidePhase: z.enum(TIDE_PHASES).nullable(),
  /** 0 between bite periods; null without a place. */
  biteRating: z.int().min(0).max(MAX_BITE_RATING).nullable(),
});

export type CatchFields = z.infer<typeof catchSchema>;
export type Catch = CatchFields & { id: string };
export type CatchLength = NonNullable<CatchFields['length']>;
export type CatchPlace = NonNullable<CatchFields['place']>;

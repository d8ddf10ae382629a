import {
  catchSchema,
  MAX_CATCH_LENGTH_CM,
  MAX_CATCH_NOTE_LENGTH,
  MAX_CATCH_WEIGHT_KG,
  MAX_METHOD_LENGTH,
  MAX_SPECIES_LENGTH,
  type CatchPlace,
} from '@fishing-chart/core/api/catch';
import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import { compareStructural } from 'mobx';
import { z } from 'zod';
import type { CatchInput } from '../CatchStore';

/** How far a catch's time may be from a fix for that fix to stand as its place. */
const MAX_FIX_OFFSET_MS = 15 * MINUTE_MS;
const EARLIEST_YEAR = 1971;

const placeChoiceSchema = z.object({
  place: catchSchema.shape.place,
  /** When the user was at `place`. Null for a spot, and for no place, which hold at any time. */
  fixTimeMs: z.number().nullable(),
});
export type PlaceChoice = z.infer<typeof placeChoiceSchema>;

/** True when the place came from a fix at another time, and so may be the user's home. */
export function isPlaceInDoubt({ fixTimeMs }: PlaceChoice, caughtAtMs: number): boolean {
  return fixTimeMs !== null && Math.abs(caughtAtMs - fixTimeMs) > MAX_FIX_OFFSET_MS;
}

function createAmountSchema(maxAmount: number, message: string) {
  return z
    .string()
    .trim()
    .regex(/^(?:\d+[.,]?|\d*[.,]\d+)?$/, message)
    .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))))
    .pipe(z.number().positive(message).max(maxAmount, message).nullable());
}

/** What the form's fields can hold, valid or not. */
export const catchFormValuesSchema = catchSchema.pick({ isKept: true, photoId: true }).extend({
  species: z.string(),
  lengthCm: z.string(),
  /** The camera's figure. The length is an estimate for as long as it equals this. */
  estimateCm: z.number().nullable(),
  weightKg: z.string(),
  method: z.string(),
  placeChoice: placeChoiceSchema,
  caughtAtMs: z.number(),
  note: z.string(),
});
export type CatchFormValues = z.infer<typeof catchFormValuesSchema>;

export function createCatchFormSchema(getNowMs: () => number) {
  return catchFormValuesSchema
    .extend({
      species: z
        .string()
        .min(1, 'Choose a species.')
        .max(MAX_SPECIES_LENGTH, `Keep the species to ${MAX_SPECIES_LENGTH} characters.`),
      lengthCm: createAmountSchema(
        MAX_CATCH_LENGTH_CM,
        `Enter a length above 0, up to ${MAX_CATCH_LENGTH_CM} cm.`,
      ),
      weightKg: createAmountSchema(
        MAX_CATCH_WEIGHT_KG,
        `Enter a weight above 0, up to ${MAX_CATCH_WEIGHT_KG} kg.`,
      ),
      method: z.string().max(MAX_METHOD_LENGTH, `Keep this to ${MAX_METHOD_LENGTH} characters.`),
      caughtAtMs: z
        .number()
        .min(Date.UTC(EARLIEST_YEAR, 0), `Choose a date after ${EARLIEST_YEAR}.`)
        .refine((timeMs) => timeMs <= getNowMs(), 'That time is in the future.'),
      note: z
        .string()
        .trim()
        .max(MAX_CATCH_NOTE_LENGTH, `Keep the note to ${MAX_CATCH_NOTE_LENGTH} characters.`),
    })
    .transform(({ lengthCm, estimateCm, placeChoice, ...fields }): CatchInput => ({
      ...fields,
      length: lengthCm === null ? null : { valueCm: lengthCm, isEstimate: lengthCm === estimateCm },
      place: placeChoice.place,
    }));
}

export function createBlankCatch(caughtAtMs: number, place: CatchPlace | null): CatchInput {
  return {
    species: '',
    length: null,
    weightKg: null,
    photoId: null,
    place,
    caughtAtMs,
    method: '',
    isKept: true,
    note: '',
  };
}

/** Pass `isChosenSpot` unless the place may have come from a fix. */
export function createCatchFormValues(fish: CatchInput, isChosenSpot: boolean): CatchFormValues {
  const { species, length, weightKg, photoId, place, caughtAtMs, method, isKept, note } = fish;
  return {
    species,
    lengthCm: String(length?.valueCm ?? ''),
    estimateCm: length?.isEstimate ? length.valueCm : null,
    weightKg: String(weightKg ?? ''),
    photoId,
    placeChoice: { place, fixTimeMs: place && !isChosenSpot ? caughtAtMs : null },
    caughtAtMs,
    method,
    isKept,
    note,
  };
}

/** Leaves out untouched fields, so that they cannot overwrite an edit that synced meanwhile. */
export function pickEditedFields(edited: CatchInput, original: CatchInput): Partial<CatchInput> {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([name, value]) => !compareStructural(value, original[name as keyof CatchInput]),
    ),
  );
}

import { z } from 'zod';
import { getDistanceM } from '../geo/greatCircle';
import { catchSchema, SPOT_RADIUS_M, type Catch } from './catch';
import { positionSchema, spotSchema, type Spot } from './spot';

export const MAX_SET_NAME_LENGTH = 60;
export const MAX_SHARED_SPOT_COUNT = 500;

/** What a recipient gets of a spot. `id` is the source's, and identifies the recipient's copy. */
export const spotSnapshotSchema = spotSchema
  .omit({ createdAtMs: true })
  .partial({ note: true })
  .extend({ id: z.uuid() });
export type SpotSnapshot = z.infer<typeof spotSnapshotSchema>;

const setSnapshotSchema = z.object({
  name: z.string().trim().min(1).max(MAX_SET_NAME_LENGTH),
  spots: z
    .array(z.unknown())
    .min(1, 'There are no spots to send.')
    .max(MAX_SHARED_SPOT_COUNT, `A message holds at most ${MAX_SHARED_SPOT_COUNT} spots.`)
    .pipe(z.array(spotSnapshotSchema)),
});
export type SetSnapshot = z.infer<typeof setSnapshotSchema>;

/** `note`, `position` and `spot` are present only if the sender added them. */
const catchSnapshotSchema = catchSchema
  .pick({
    species: true,
    length: true,
    weightKg: true,
    photoId: true,
    caughtAtMs: true,
    method: true,
    isKept: true,
  })
  .extend({
    id: z.uuid(),
    note: catchSchema.shape.note.optional(),
    position: positionSchema.optional(),
    spot: spotSnapshotSchema.optional(),
  });
export type CatchSnapshot = z.infer<typeof catchSnapshotSchema>;

export const cardSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('spot'), spot: spotSnapshotSchema }),
  z.object({ kind: z.literal('set'), set: setSnapshotSchema }),
  z.object({ kind: z.literal('catch'), catch: catchSnapshotSchema }),
]);
export type Card = z.infer<typeof cardSchema>;

/** Copies by allow-list, so that a field added to spots is private until it is added here. */
export function createSpotSnapshot(spot: Spot, options: { includeNote: boolean }): SpotSnapshot {
  const { id, type, name, position, depthM, note } = spot;
  return { id, type, name, position, depthM, ...(options.includeNote && note ? { note } : {}) };
}

/**
 * `spot` is the catch's own, and goes without its note. The tide phase and bite rating never go:
 * with the time, they would narrow down the place.
 */
export function createCatchSnapshot(
  fish: Catch,
  spot: Spot | null,
  options: { includeNote: boolean; includePlace: boolean },
): CatchSnapshot {
  const { id, species, length, weightKg, photoId, caughtAtMs, method, isKept } = fish;
  const snapshot: CatchSnapshot = {
    id,
    species,
    length,
    weightKg,
    photoId,
    caughtAtMs,
    method,
    isKept,
  };
  if (options.includeNote && fish.note) snapshot.note = fish.note;
  if (!options.includePlace || !fish.place) return snapshot;

  snapshot.position = fish.place.position;
  // A spot that has since been moved is a second position, which the sender did not choose to send.
  if (spot && getDistanceM(spot.position, fish.place.position) <= SPOT_RADIUS_M) {
    snapshot.spot = createSpotSnapshot(spot, { includeNote: false });
  }
  return snapshot;
}

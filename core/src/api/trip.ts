import { z } from 'zod';
import { positionSchema } from './spot';

export const MAX_TRIP_NAME_LENGTH = 60;
export const MAX_CHUNK_POINT_COUNT = 250;

export const tripSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.').max(MAX_TRIP_NAME_LENGTH),
  startedAtMs: z.int(),
  /** While the trip is recording, this and `distanceM` advance with each chunk. */
  endedAtMs: z.int(),
  distanceM: z.number().min(0),
  /** Null until the trip has a chunk. */
  startPosition: positionSchema.nullable(),
});

/** A run of a trip's track. It is written once and never edited, so it cannot conflict. */
export const trackChunkSchema = z.object({
  tripId: z.uuid(),
  index: z.int().min(0),
  /** Seconds and microdegrees of latitude and longitude, each relative to the previous point. */
  deltas: z
    .array(z.tuple([z.int(), z.int(), z.int()]))
    .min(1)
    .max(MAX_CHUNK_POINT_COUNT),
});

export type Trip = z.infer<typeof tripSchema> & { id: string };
export type TrackChunk = z.infer<typeof trackChunkSchema>;

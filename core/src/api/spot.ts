import { z } from 'zod';

export const SPOT_TYPES = ['fishing', 'diving', 'ramp', 'anchorage'] as const;
export type SpotType = (typeof SPOT_TYPES)[number];

export const MAX_SPOT_NAME_LENGTH = 60;
export const MAX_SPOT_NOTE_LENGTH = 1000;
export const MAX_SPOT_DEPTH_M = 2000;

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const spotSchema = z.object({
  type: z.enum(SPOT_TYPES),
  name: z.string().trim().min(1).max(MAX_SPOT_NAME_LENGTH),
  /** One field, so that a merge never pairs one device's latitude with another's longitude. */
  position: positionSchema,
  depthM: z.number().min(0).max(MAX_SPOT_DEPTH_M).nullable(),
  note: z.string().max(MAX_SPOT_NOTE_LENGTH),
  createdAtMs: z.int(),
});

export type SpotFields = z.infer<typeof spotSchema>;
export type Spot = SpotFields & { id: string };

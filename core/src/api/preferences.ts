import { z } from 'zod';
import { POSITION_FORMATS } from '../format/position';
import { DEPTH_UNITS, SPEED_UNITS } from '../format/quantities';
import { MAX_SAFE_DEPTH_M, MIN_SAFE_DEPTH_M } from '../routing/safeDepth';

/** Holds only the values that the user chose, so a default can never overwrite one. */
export const preferencesSchema = z
  .object({
    depthUnit: z.enum(DEPTH_UNITS),
    speedUnit: z.enum(SPEED_UNITS),
    positionFormat: z.enum(POSITION_FORMATS),
    safeDepthM: z.number().min(MIN_SAFE_DEPTH_M).max(MAX_SAFE_DEPTH_M),
    maxWindKn: z.number().positive().max(100),
    maxSwellM: z.number().positive().max(20),
  })
  .partial();

export type Preferences = Required<z.infer<typeof preferencesSchema>>;

import { z } from 'zod';
import { positionSchema } from '../api/spot';

export const MIN_RADIUS_M = 20;
export const MAX_RADIUS_M = 2000;
export const DEFAULT_RADIUS_M = 100;

const RADIUS_MESSAGE = `Enter a whole number of metres from ${MIN_RADIUS_M} to ${MAX_RADIUS_M}.`;

export const radiusSchema = z
  .int(RADIUS_MESSAGE)
  .min(MIN_RADIUS_M, RADIUS_MESSAGE)
  .max(MAX_RADIUS_M, RADIUS_MESSAGE);

export const anchorCircleSchema = z.object({ anchor: positionSchema, radiusM: radiusSchema });

export type AnchorCircle = z.infer<typeof anchorCircleSchema>;

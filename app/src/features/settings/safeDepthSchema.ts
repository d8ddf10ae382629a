import { MAX_SAFE_DEPTH_M, MIN_SAFE_DEPTH_M } from '@fishing-chart/core/routing/safeDepth';
import { convertDepth, toDepthM, type DepthUnit } from '@fishing-chart/core/format/quantities';
import { z } from 'zod';

/** Reads a safe depth typed in `unit`, with a decimal point or comma, and outputs meters. */
export function createSafeDepthSchema(unit: DepthUnit) {
  // Rounded inwards, so that both ends named in the message are accepted.
  const minDepth = Math.ceil(convertDepth(MIN_SAFE_DEPTH_M, unit) * 10) / 10;
  const maxDepth = Math.floor(convertDepth(MAX_SAFE_DEPTH_M, unit));
  const message = `Enter a depth from ${minDepth} to ${maxDepth} ${unit}.`;
  return z
    .string()
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number(message).min(minDepth, message).max(maxDepth, message))
    .transform((depth) => toDepthM(depth, unit));
}

import { positionSchema } from '@fishing-chart/core/api/spot';
import { MAX_SAFE_DEPTH_M, MIN_SAFE_DEPTH_M } from '@fishing-chart/core/routing/safeDepth';
import { z } from 'zod';
import { readJsonFile } from '../readJsonFile';

const routeCaseSchema = z.object({
  from: positionSchema,
  to: positionSchema,
  safeDepthM: z.number().min(MIN_SAFE_DEPTH_M).max(MAX_SAFE_DEPTH_M),
  status: z.string().optional(),
  referenceNm: z.number().nullish(),
});

export type RouteCase = z.infer<typeof routeCaseSchema>;

export function readRouteCases(filePath: string): Promise<RouteCase[]> {
  return readJsonFile(filePath, z.array(routeCaseSchema), 'a list of route cases');
}

import { positionSchema } from '@fishing-chart/core/api/spot';
import { MAX_SAFE_DEPTH_M, MIN_SAFE_DEPTH_M } from '@fishing-chart/core/routing/safeDepth';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';

const routeCaseSchema = z.object({
  from: positionSchema,
  to: positionSchema,
  safeDepthM: z.number().min(MIN_SAFE_DEPTH_M).max(MAX_SAFE_DEPTH_M),
  status: z.string().optional(),
  referenceNm: z.number().nullish(),
});

export type RouteCase = z.infer<typeof routeCaseSchema>;

export async function readRouteCases(filePath: string): Promise<RouteCase[]> {
  // TextDecoder drops a byte order mark, which JSON.parse would reject.
  const text = new TextDecoder().decode(await readFile(filePath));
  try {
    return z.array(routeCaseSchema).parse(JSON.parse(text));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`${filePath} is not a list of route cases: ${reason}`, { cause });
  }
}

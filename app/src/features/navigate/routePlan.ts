import { positionSchema } from '@fishing-chart/core/api/spot';
import type { Route, RouteFailure } from '@fishing-chart/core/routing/route';
import { z } from 'zod';

export const routePlanSchema = z.object({
  from: positionSchema,
  to: positionSchema,
  safeDepthM: z.number(),
  spotName: z.string(),
  /** Names `from` while a route is only planned. Null once the boat is being guided. */
  originName: z.string().nullable(),
});

export type RoutePlan = z.infer<typeof routePlanSchema>;
export type SearchFailure = RouteFailure | { status: 'chart_unreadable' };
export type SearchOutcome = Route | SearchFailure;

import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import type { Server } from '../http/server';
import { createRateLimitError } from './RateLimiter';

export interface UserRateLimitOptions {
  now: () => number;
  maxUserRequestsPerMinute?: number;
}

/** A new phone fetches 100,000 spots in about 100 requests. */
const DEFAULT_MAX_REQUESTS_PER_MINUTE = 1200;

/**
 * Limits each user's requests to all authenticated routes. The counts are in this process's memory,
 * because counting in PostgreSQL would turn every poll into a write.
 */
export function registerUserRateLimit(
  server: Server,
  { now, maxUserRequestsPerMinute = DEFAULT_MAX_REQUESTS_PER_MINUTE }: UserRateLimitOptions,
): void {
  const requestCountsByUserId = new Map<string, number>();
  let countedMinute = 0;

  server.addHook('onRequest', ({ userId }, _reply, done) => {
    if (userId === '') return done();
    const nowMs = now();
    const minute = Math.floor(nowMs / MINUTE_MS);
    if (minute !== countedMinute) {
      requestCountsByUserId.clear();
      countedMinute = minute;
    }
    const requestCount = (requestCountsByUserId.get(userId) ?? 0) + 1;
    requestCountsByUserId.set(userId, requestCount);
    if (requestCount <= maxUserRequestsPerMinute) done();
    else done(createRateLimitError('Too many requests.', (minute + 1) * MINUTE_MS - nowMs));
  });
}

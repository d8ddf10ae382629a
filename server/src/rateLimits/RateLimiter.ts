import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@fishing-chart/core/time/durations';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { HttpError } from '../http/HttpError';
import { computeHmac, deriveKey } from '../secrets';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  /** The first sentence of the refusal, such as "Too many messages." */
  message: string;
}

type RateLimitTables = {
  rate_limits: { name: string; key_hash: string; request_count: number; resets_at: Date };
};

function formatDelay(delayMs: number): string {
  if (delayMs <= MINUTE_MS) return 'a minute';
  if (delayMs <= HOUR_MS) return `${Math.ceil(delayMs / MINUTE_MS)} minutes`;
  return `${Math.ceil(delayMs / HOUR_MS)} hours`;
}

export function createRateLimitError(message: string, delayMs: number): HttpError {
  return new HttpError(429, 'rate_limited', `${message} Try again in ${formatDelay(delayMs)}.`, {
    'retry-after': String(Math.ceil(delayMs / SECOND_MS)),
  });
}

/** Fixed-window counters in PostgreSQL, shared by all processes. Keys are stored hashed. */
export class RateLimiter {
  private readonly database;
  private readonly hashKey: Buffer;

  constructor(
    database: Database,
    secret: string,
    private readonly now: () => number,
  ) {
    this.database = database.$extendTables<RateLimitTables>();
    this.hashKey = deriveKey(secret, 'rate limits');
  }

  /** Counts a request for `key` `weight` times, and throws a 429 if that exceeds `limit`. */
  async countRequest(limit: RateLimit, key: string, weight = 1): Promise<void> {
    const nowMs = this.now();
    const isExpired = sql`rate_limits.resets_at <= ${new Date(nowMs)}`;
    const counter = await this.database
      .insertInto('rate_limits')
      .values({
        name: limit.name,
        key_hash: computeHmac(this.hashKey, key),
        request_count: weight,
        resets_at: new Date(nowMs + limit.windowMs),
      })
      .onConflict((conflict) =>
        conflict.columns(['name', 'key_hash']).doUpdateSet({
          request_count: sql`excluded.request_count + CASE WHEN ${isExpired} THEN 0 ELSE rate_limits.request_count END`,
          resets_at: sql`CASE WHEN ${isExpired} THEN excluded.resets_at ELSE rate_limits.resets_at END`,
        }),
      )
      .returning(['request_count', 'resets_at'])
      .executeTakeFirstOrThrow();
    if (counter.request_count > limit.maxCount) {
      throw createRateLimitError(limit.message, counter.resets_at.getTime() - nowMs);
    }
  }

  /** Reverses one `countRequest`, for limits that apply only to failures. */
  async refundRequest(limit: RateLimit, key: string): Promise<void> {
    await this.database
      .updateTable('rate_limits')
      .set({ request_count: sql`greatest(request_count - 1, 0)` })
      .where('name', '=', limit.name)
      .where('key_hash', '=', computeHmac(this.hashKey, key))
      .execute();
  }

  async deleteExpired(): Promise<void> {
    await this.database
      .deleteFrom('rate_limits')
      .where('resets_at', '<=', new Date(this.now()))
      .execute();
  }
}

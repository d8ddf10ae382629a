import { setTimeout as delay } from 'node:timers/promises';
import pRetry from 'p-retry';
import type { z } from 'zod';

const RETRY_COUNT = 10;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** LINZ itself gives up on a request after 300 s. */
const REQUEST_TIMEOUT_MS = 600_000;

const TRANSIENT_STATUSES = [429, 500, 502, 503, 504];

/** A host that cannot be reached at all is reported in seconds; a rate limit is waited out. */
const MAX_CONNECTION_ATTEMPTS = 3;

export class HttpError extends Error {
  constructor(
    label: string,
    readonly status: number,
    readonly retryAfterMs: number,
  ) {
    super(`Cannot download ${label}: HTTP ${status}`);
  }
}

/**
 * HTTP GET with exponential backoff. LINZ's key is part of its URLs and is echoed in its answers,
 * so messages hold the caller's `label` and never a URL or a response body.
 */
export class Downloader {
  constructor(
    private readonly firstRetryDelayMs: number,
    private readonly onProgress: (message: string) => void,
  ) {}

  getBytes(url: string, label: string): Promise<Uint8Array> {
    return pRetry(() => requestBytes(url, label), {
      retries: RETRY_COUNT,
      minTimeout: this.firstRetryDelayMs,
      maxTimeout: MAX_RETRY_DELAY_MS,
      onFailedAttempt: async (error) => {
        const { attemptNumber, retriesLeft } = error;
        const isTransient =
          error instanceof HttpError
            ? TRANSIENT_STATUSES.includes(error.status)
            : attemptNumber < MAX_CONNECTION_ATTEMPTS;
        if (!isTransient || retriesLeft === 0) throw error;
        this.onProgress(`${error.message}; retrying`);
        if (error instanceof HttpError) await delay(error.retryAfterMs);
      },
    });
  }

  async getText(url: string, label: string): Promise<string> {
    return new TextDecoder().decode(await this.getBytes(url, label));
  }

  async getJson<Value>(url: string, label: string, schema: z.ZodType<Value>): Promise<Value> {
    const text = await this.getText(url, label);
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      throw new Error(`Cannot download ${label}: the answer is not the expected JSON`);
    }
  }
}

async function requestBytes(url: string, label: string): Promise<Uint8Array> {
  function throwConnectionError(): never {
    throw new Error(`Cannot download ${label}: the connection failed`);
  }
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }).catch(
    throwConnectionError,
  );
  const body = await response.arrayBuffer().catch(throwConnectionError);
  if (response.ok) return new Uint8Array(body);
  throw new HttpError(
    label,
    response.status,
    1000 * Number(response.headers.get('retry-after')) || 0,
  );
}

import {
  pullReplySchema,
  pushReplySchema,
  type Cursor,
  type PulledRecord,
  type PullReply,
  type PushReply,
  type PushRequest,
} from '@fishing-chart/core/api/sync';
import type { ClockReading } from '@fishing-chart/core/sync/editTimes';
import { MINUTE_MS, SECOND_MS } from '@fishing-chart/core/time/durations';
import type { ZodType } from 'zod';
import type { Clock } from '../../device/clock';
import type { ApiClient, ApiRequest } from '../ApiClient';

type Timed<Reply> = Reply & { reading: ClockReading };

/** Allows a full page at about 3 kB/s. */
const TIMEOUT_MS = 2 * MINUTE_MS;
/** A longer round trip was spent downloading, or with the app suspended, not reaching the server. */
const MAX_LATENCY_MS = SECOND_MS;

/** Each SQLite commit of random ids rewrites most of every index, so few large ones are faster. */
const MAX_BATCH_PAGES = 10;
/** On a weak signal each page is kept as soon as it arrives. */
const MAX_BATCH_WAIT_MS = SECOND_MS;

/** The sync endpoints. Each reply also measures the device clock against the server's. */
export class SyncApi {
  constructor(
    private readonly api: ApiClient,
    private readonly clock: Clock,
  ) {}

  /** Joins consecutive pages for as long as they arrive quickly. */
  async pullBatch(cursor: Cursor | null): Promise<Timed<PullReply>> {
    const deadlineMs = this.clock.now() + MAX_BATCH_WAIT_MS;
    const pages: PulledRecord[][] = [];
    let reply = await this.pullPage(cursor);
    while (reply.status === 'ok') {
      pages.push(reply.records);
      if (!reply.hasMore || pages.length === MAX_BATCH_PAGES || this.clock.now() > deadlineMs) {
        return { ...reply, records: pages.flat() };
      }
      reply = await this.pullPage(reply.cursor);
    }
    return reply;
  }

  pushPage(body: PushRequest): Promise<Timed<PushReply>> {
    return this.sendTimed({ method: 'POST', path: '/sync/records', body }, pushReplySchema);
  }

  private pullPage(cursor: Cursor | null): Promise<Timed<PullReply>> {
    const query = cursor ? `?version=${cursor.version}&commitId=${cursor.commitId}` : '';
    return this.sendTimed({ method: 'GET', path: `/sync/records${query}` }, pullReplySchema);
  }

  private async sendTimed<Reply extends { serverTimeMs: number }>(
    request: ApiRequest,
    replySchema: ZodType<Reply>,
  ): Promise<Timed<Reply>> {
    const sentAtMs = this.clock.now();
    const reply = await this.api.requestJson({ ...request, timeoutMs: TIMEOUT_MS }, replySchema);
    const latencyMs = Math.min(Math.abs(this.clock.now() - sentAtMs) / 2, MAX_LATENCY_MS);
    const offsetMs = Math.round(reply.serverTimeMs - sentAtMs - latencyMs);
    return { ...reply, reading: { offsetMs, measuredAtMs: reply.serverTimeMs } };
  }
}

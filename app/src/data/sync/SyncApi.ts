import {
  pullReplySchema,
  pushReplySchema,
  type Cursor,
  type PullReply,
  type PushReply,
  type PushRequest,
} from '@fishing-chart/core/api/sync';
import type { ClockReading } from '@fishing-chart/core/sync/editTimes';
import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import type { ZodType } from 'zod';
import type { Clock } from '../../device/clock';
import type { ApiClient, ApiRequest } from '../ApiClient';

export type Timed<Reply> = Reply & { reading: ClockReading };

/** Allows a full page at about 3 kB/s. */
const TIMEOUT_MS = 2 * MINUTE_MS;

/** The sync endpoints. Each reply also measures the device clock against the server's. */
export class SyncApi {
  constructor(
    private readonly api: ApiClient,
    private readonly clock: Clock,
  ) {}

  pullPage(cursor: Cursor | null): Promise<Timed<PullReply>> {
    const query = cursor ? `?version=${cursor.version}&commitId=${cursor.commitId}` : '';
    return this.sendTimed({ method: 'GET', path: `/sync/records${query}` }, pullReplySchema);
  }

  pushPage(body: PushRequest): Promise<Timed<PushReply>> {
    return this.sendTimed({ method: 'POST', path: '/sync/records', body }, pushReplySchema);
  }

  private async sendTimed<Reply extends { serverTimeMs: number }>(
    request: ApiRequest,
    replySchema: ZodType<Reply>,
  ): Promise<Timed<Reply>> {
    const sentAtMs = this.clock.now();
    const reply = await this.api.requestJson({ ...request, timeoutMs: TIMEOUT_MS }, replySchema);
    const midpointMs = Math.round((sentAtMs + this.clock.now()) / 2);
    const reading = { offsetMs: reply.serverTimeMs - midpointMs, measuredAtMs: reply.serverTimeMs };
    return { ...reply, reading };
  }
}

import { errorReplySchema } from '@fishing-chart/core/api/errors';
import { SECOND_MS } from '@fishing-chart/core/time/durations';
import type { ZodType } from 'zod';
import type { Device } from '../device/device';
import { RefusedError, SignInRequiredError, UnreachableError } from './apiErrors';

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Starts with a slash, and includes any query string. */
  path: string;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as it is, instead of `body`. */
  upload?: { contentType: string; bytes: Uint8Array<ArrayBuffer> };
  /** Covers each attempt, including the reply's body. */
  timeoutMs?: number;
}

/** One account's tokens. Both token methods throw `SignInRequiredError` once its session is over. */
export interface Credentials {
  getAccessToken(): string;
  refreshAccessToken(rejectedToken: string): Promise<string>;
  requireSignIn(rejectedToken: string): Promise<void>;
}

type ReadBody<Body> = (response: Response) => Promise<Body>;

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

function isUnauthorized(error: unknown): boolean {
  return error instanceof RefusedError && error.status === 401;
}

function createRequestInit({ method, body, upload }: ApiRequest, accessToken?: string) {
  const headers: Record<string, string> = {};
  if (accessToken) headers.authorization = `Bearer ${accessToken}`;
  if (upload) headers['content-type'] = upload.contentType;
  else if (body !== undefined) headers['content-type'] = 'application/json';
  return { method, headers, body: upload?.bytes ?? JSON.stringify(body) };
}

async function readJson(response: Response): Promise<unknown> {
  return response.status === 204 ? undefined : response.json();
}

/**
 * Calls the app's server, anonymously or as the one account that `credentials` belongs to.
 * Failures are `UnreachableError`, `RefusedError` or `SignInRequiredError`.
 */
export class ApiClient {
  constructor(
    private readonly device: Pick<Device, 'clock' | 'network'>,
    private readonly credentials?: Credentials,
  ) {}

  async requestJson<Reply>(request: ApiRequest, replySchema: ZodType<Reply>): Promise<Reply> {
    return this.sendAuthorized(request, async (response) =>
      replySchema.parse(await readJson(response)),
    );
  }

  async requestBytes(request: ApiRequest): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(await this.sendAuthorized(request, (response) => response.arrayBuffer()));
  }

  /** For a request whose reply is 204, or JSON that the caller does not need. */
  async sendRequest(request: ApiRequest): Promise<void> {
    await this.sendAuthorized(request, readJson);
  }

  /** A 401 gets one refresh and one retry. */
  private async sendAuthorized<Body>(request: ApiRequest, readBody: ReadBody<Body>): Promise<Body> {
    if (!this.credentials) return this.sendOnce(request, readBody);

    const accessToken = this.credentials.getAccessToken();
    try {
      return await this.sendOnce(request, readBody, accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }

    const refreshedToken = await this.credentials.refreshAccessToken(accessToken);
    try {
      return await this.sendOnce(request, readBody, refreshedToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      await this.credentials.requireSignIn(refreshedToken);
      throw new SignInRequiredError();
    }
  }

  private async sendOnce<Body>(
    request: ApiRequest,
    readBody: ReadBody<Body>,
    accessToken?: string,
  ): Promise<Body> {
    const { clock, network } = this.device;
    const controller = new AbortController();
    const timeoutMs = request.timeoutMs ?? DEFAULT_TIMEOUT_MS;
    const cancelTimeout = clock.setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await network.fetch(network.serverUrl + request.path, {
        ...createRequestInit(request, accessToken),
        signal: controller.signal,
      });
      if (response.ok) return await readBody(response);
      const { code, message } = errorReplySchema.parse(await response.json());
      throw new RefusedError(response.status, code, message);
    } catch (error) {
      if (error instanceof RefusedError) throw error;
      throw new UnreachableError();
    } finally {
      cancelTimeout();
    }
  }
}

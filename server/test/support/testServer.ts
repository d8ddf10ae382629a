import type { Session } from '@fishing-chart/core/api/accounts';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { insertUser } from '../../src/accounts/users';
import { createServer, type ServerDependencies } from '../../src/createServer';
import { RecordingInbox } from './RecordingInbox';
import { createTestDatabase } from './testDatabase';

interface RequestOptions {
  session?: Pick<Session, 'accessToken'>;
  body?: unknown;
  headers?: Record<string, string>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts the real server on a free loopback port, with a database of its own unless
 * `overrides.databaseUrl` is given. `stop` drops the database that it created.
 */
export async function startTestServer(overrides: Partial<ServerDependencies> = {}) {
  const database = overrides.databaseUrl
    ? { url: overrides.databaseUrl, drop: async () => {} }
    : await createTestDatabase();
  const mediaDirectory = join(tmpdir(), `media-${randomUUID()}`);
  const inbox = new RecordingInbox();
  const logLines: string[] = [];
  let clockOffsetMs = 0;

  const { server, context } = await createServer({
    databaseUrl: database.url,
    publicUrl: 'https://chart.example',
    secret: 'test-secret-of-at-least-32-characters',
    linkSigningKeys: [Buffer.alloc(32, 'test').toString('base64')],
    operator: { name: 'Test Operator', email: 'support@example.com' },
    now: () => Date.now() + clockOffsetMs,
    logStream: { write: (line) => logLines.push(line) },
    mediaDirectory,
    // Benchmarks send thousands of requests a second as a few users.
    maxUserRequestsPerMinute: Infinity,
    mailer: inbox,
    sms: inbox,
    ...overrides,
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    server,
    context,
    inbox,
    logLines,
    mediaDirectory,

    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },

    /** Creates a signed-in user who has no password. */
    async createUser(displayName = 'Test User'): Promise<Session> {
      const user = await insertUser(context.database, {
        display_name: displayName,
        email: `${randomUUID()}@example.com`,
        created_at: new Date(context.now()),
      });
      return context.sessions.createSession(user!);
    },

    /** Sends `body` as JSON. The reply's body is parsed if it is JSON, and text otherwise. */
    async sendRequest(method: string, path: string, options: RequestOptions = {}) {
      const response = await fetch(url + path, {
        method,
        headers: {
          ...(options.body !== undefined && { 'content-type': 'application/json' }),
          ...(options.session && { authorization: `Bearer ${options.session.accessToken}` }),
          ...options.headers,
        },
        body: JSON.stringify(options.body),
      });
      const text = await response.text();
      const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
      const body = isJson ? JSON.parse(text) : text;
      return { status: response.status, headers: response.headers, body };
    },

    async stop() {
      await server.close();
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

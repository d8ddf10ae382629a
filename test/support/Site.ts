import { startBackend } from '@fishing-chart/dev/backend';
import { preparePacks } from '@fishing-chart/dev/practice/preparePacks';
import { createServerProxy, createViteConfig } from '@fishing-chart/dev/viteConfig';
import { insertUser } from '@fishing-chart/server/accounts/users';
import { createTestDatabase } from '@fishing-chart/server/test-support/testDatabase';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { preview } from 'vite';

/** The built app and the real server, on a database of their own. */
export class Site {
  backend!: Awaited<ReturnType<typeof startBackend>>;
  readonly logLines: string[] = [];
  readonly mediaDirectory = join(tmpdir(), `media-${randomUUID()}`);

  private constructor(
    readonly url: string,
    /** The proxy reads it on each request, so it can follow the server to a new port. */
    private readonly proxyTarget: URL,
    private readonly database: Awaited<ReturnType<typeof createTestDatabase>>,
    private readonly pageServer: Awaited<ReturnType<typeof preview>>,
  ) {}

  static async start() {
    const database = await createTestDatabase();
    const proxyTarget = new URL('http://127.0.0.1:0');
    const pageServer = await preview({
      ...createViteConfig(),
      logLevel: 'silent',
      preview: { host: '127.0.0.1', port: 0, proxy: createServerProxy(proxyTarget) },
    });
    const site = new Site(
      new URL(pageServer.resolvedUrls!.local[0]!).origin,
      proxyTarget,
      database,
      pageServer,
    );
    await site.startServer();
    return site;
  }

  async startServer(overrides: Partial<Parameters<typeof startBackend>[0]> = {}) {
    this.backend = await startBackend({
      databaseUrl: this.database.url,
      publicUrl: this.url,
      logStream: { write: (line) => this.logLines.push(line) },
      packsDirectory: await preparePacks(),
      mediaDirectory: this.mediaDirectory,
      ...overrides,
    });
    this.proxyTarget.href = this.backend.url;
  }

  /** The app's own files stay available, as they do once installed on a phone. */
  async stopServer() {
    await this.backend.stop();
  }

  /** Creates an empty account and returns its user. */
  async createUser(displayName = 'Test User') {
    const { context } = this.backend;
    const user = await insertUser(context.database, {
      display_name: displayName,
      email: `${randomUUID()}@example.com`,
      created_at: new Date(),
    });
    return user!;
  }

  async close() {
    await this.pageServer.close();
    await this.stopServer();
    await this.database.drop();
    await rm(this.mediaDirectory, { recursive: true, force: true });
  }
}

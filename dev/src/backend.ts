import { createServer, type ServerDependencies } from '@fishing-chart/server/createServer';
import { join } from 'node:path';
import { Inbox } from './Inbox';
import { CACHE_DIRECTORY } from './paths';

interface BackendOptions extends Omit<
  ServerDependencies,
  'secret' | 'now' | 'mailer' | 'sms' | 'mediaDirectory' | 'linkSigningKeys' | 'operator'
> {
  mediaDirectory?: string;
}

/** Starts the real server on a free loopback port, with a fake in place of each outside service. */
export async function startBackend(options: BackendOptions) {
  const inbox = new Inbox();
  const { server, context } = await createServer({
    mediaDirectory: join(CACHE_DIRECTORY, 'media'),
    ...options,
    secret: 'development-secret-never-for-production',
    linkSigningKeys: [Buffer.alloc(32, 'development').toString('base64')],
    operator: { name: 'Sample Operator', email: 'support@example.com' },
    appStoreUrl: 'https://example.com/app-store',
    playStoreUrl: 'https://example.com/play-store',
    now: Date.now,
    mailer: inbox,
    sms: inbox,
  });
  inbox.registerRoute(server);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, context, inbox, stop: () => server.close() };
}

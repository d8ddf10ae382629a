import type { Sessions } from '../accounts/Sessions';
import type { Server } from './server';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Requires a bearer token, before the body is read, on every route that is not `isPublic`. */
export function registerAuthentication(server: Server, sessions: Sessions): void {
  server.decorateRequest('userId', '');
  server.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const accessToken = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1] ?? '';
    request.userId = (await sessions.verifyAccessToken(accessToken)).userId;
  });

  server.decorate('routeSummaries', []);
  server.addHook('onRoute', ({ method: methods, url, config }) => {
    for (const method of [methods].flat()) {
      server.routeSummaries.push({ method, url, isPublic: config?.isPublic ?? false });
    }
  });
}

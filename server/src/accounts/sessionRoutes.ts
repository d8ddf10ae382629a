import { refreshTokenRequestSchema } from '@fishing-chart/core/api/accounts';
import type { ServerContext } from '../context';
import type { Server } from '../http/server';

/** These routes are public because the refresh token in the body is their credential. */
export function registerSessionRoutes(server: Server, { sessions }: ServerContext): void {
  const options = { config: { isPublic: true }, schema: { body: refreshTokenRequestSchema } };

  server.post('/auth/refresh', options, ({ body }) => sessions.refreshSession(body.refreshToken));

  server.post('/auth/signout', options, async ({ body }, reply) => {
    await sessions.endSession(body.refreshToken);
    return reply.code(204).send();
  });
}

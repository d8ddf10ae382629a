import { reportSchema } from '@fishing-chart/core/api/messages';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Server } from '../http/server';
import { REPORTS_PER_USER } from '../messages/limits';
import { addMessageTables } from '../messages/tables';
import { setBlocked } from './blocks';
import { addReport } from './reports';

export function registerModerationRoutes(server: Server, context: ServerContext): void {
  const database = addMessageTables(context.database);

  server.route({
    method: ['PUT', 'DELETE'],
    url: '/blocks/:peerId',
    schema: { params: z.object({ peerId: z.uuid() }) },
    async handler({ method, userId, params }, reply) {
      await setBlocked(database, { userId, peerId: params.peerId, isBlocked: method === 'PUT' });
      return reply.code(204).send();
    },
  });

  server.post('/reports', { schema: { body: reportSchema } }, async ({ userId, body }, reply) => {
    await context.rateLimiter.countRequest(REPORTS_PER_USER, userId);
    await addReport(database, userId, body, context.now());
    return reply.code(204).send();
  });
}

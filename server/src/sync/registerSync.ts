import { cursorSchema, MAX_PUSH_BYTES, pushRequestSchema } from '@fishing-chart/core/api/sync';
import type { ServerContext } from '../context';
import type { Server } from '../http/server';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';

export function registerSync(server: Server, context: ServerContext): void {
  server.get(
    '/sync/records',
    { schema: { querystring: cursorSchema.partial() } },
    async (request, reply) => {
      const { version = 0, commitId } = request.query;
      const cursor = commitId ? { version, commitId } : null;
      const json = await pullRecords(context.database, request.userId, cursor, context.now());
      return reply.type('application/json').send(json);
    },
  );

  server.post(
    '/sync/records',
    { bodyLimit: MAX_PUSH_BYTES, schema: { body: pushRequestSchema } },
    (request) => pushRecords(context, request.userId, request.body),
  );
}

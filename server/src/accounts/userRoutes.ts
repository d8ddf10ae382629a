import { profileSchema } from '@fishing-chart/core/api/accounts';
import type { ServerContext } from '../context';
import type { Server } from '../http/server';
import { toUser } from './users';

export function registerUserRoutes(server: Server, context: ServerContext): void {
  server.patch('/auth/user', { schema: { body: profileSchema } }, async (request) => {
    const user = await context.database
      .updateTable('users')
      .set({ display_name: request.body.displayName })
      .where('id', '=', request.userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    return toUser(user);
  });

  server.delete('/auth/user', async (request, reply) => {
    await context.accountDeletion.deleteAccount(request.userId);
    return reply.code(204).send();
  });
}

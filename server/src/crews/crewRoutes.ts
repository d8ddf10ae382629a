import { conversationKeySchema, crewRequestSchema } from '@fishing-chart/core/api/conversations';
import { formatInviteLink, inviteRequestSchema } from '@fishing-chart/core/api/invites';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Server } from '../http/server';
import { CREW_REQUESTS_PER_USER } from '../messages/limits';
import { addMessageTables } from '../messages/tables';
import { refuseSuspendedUser } from '../moderation/suspensions';
import { createCrew, createInviteCode, removeCrewMember, updateCrew } from './crews';
import { acceptInvite, createPersonalInvite, previewInvite } from './invites';

const memberKeySchema = conversationKeySchema.extend({ memberId: z.uuid().toLowerCase() });

export function registerCrewRoutes(server: Server, context: ServerContext): void {
  const database = addMessageTables(context.database);
  const { now } = context;

  async function preHandler({ userId }: { userId: string }): Promise<void> {
    await context.rateLimiter.countRequest(CREW_REQUESTS_PER_USER, userId);
    await refuseSuspendedUser(database, userId);
  }

  server.post(
    '/crews',
    { preHandler, schema: { body: crewRequestSchema } },
    async ({ userId, body }) => ({
      conversationId: await createCrew(database, userId, body.name, now()),
    }),
  );

  server.patch(
    '/crews/:conversationId',
    { preHandler, schema: { params: conversationKeySchema, body: crewRequestSchema } },
    async ({ params, userId, body }, reply) => {
      await updateCrew(database, params.conversationId, userId, { name: body.name });
      return reply.code(204).send();
    },
  );

  server.post(
    '/crews/:conversationId/invite',
    { preHandler, schema: { params: conversationKeySchema } },
    async ({ params, userId }, reply) => {
      await updateCrew(database, params.conversationId, userId, {
        invite_code: createInviteCode(),
      });
      return reply.code(204).send();
    },
  );

  // No preHandler: leaving and removing must always work.
  server.delete(
    '/crews/:conversationId/members/:memberId',
    { schema: { params: memberKeySchema } },
    async ({ params: { conversationId, memberId }, userId }, reply) => {
      await database
        .transaction()
        .execute((transaction) =>
          removeCrewMember(transaction, conversationId, { userId, memberId }),
        );
      return reply.code(204).send();
    },
  );

  server.post('/invites', { preHandler }, async ({ userId }) => ({
    url: formatInviteLink(context.publicUrl, await createPersonalInvite(database, userId, now())),
  }));

  // These take the code in the body, to keep it out of proxies' logs.
  server.post(
    '/invites/preview',
    { preHandler, schema: { body: inviteRequestSchema } },
    ({ userId, body }) => previewInvite(database, { code: body.code, userId, nowMs: now() }),
  );

  server.post(
    '/invites/accept',
    { preHandler, schema: { body: inviteRequestSchema } },
    async ({ userId, body }) => ({
      conversationId: await acceptInvite(database, { code: body.code, userId, nowMs: now() }),
    }),
  );
}

import {
  conversationKeySchema,
  type ConversationList,
} from '@fishing-chart/core/api/conversations';
import {
  MAX_CONTENT_BYTES,
  newMessageSchema,
  pageQuerySchema,
  readMarkerSchema,
} from '@fishing-chart/core/api/messages';
import type { ServerContext } from '../context';
import type { Server } from '../http/server';
import { listBlockedUsers } from '../moderation/blocks';
import { listLostPeriods } from '../restore/lostPeriods';
import { advanceReadMarker, listConversations } from './conversations';
import { MAX_CREW_MEMBERS, MESSAGES_PER_USER, SETS_PER_USER } from './limits';
import { readMessagePage } from './readMessages';
import { sendMessage } from './sendMessage';
import { addMessageTables } from './tables';

/** The JSON around a message's content, with the member ids of a full crew. */
const ENVELOPE_BYTES = 200 + 40 * MAX_CREW_MEMBERS;

export function registerConversationRoutes(server: Server, context: ServerContext): void {
  const database = addMessageTables(context.database);
  const { rateLimiter } = context;

  server.get('/conversations', async ({ userId }): Promise<ConversationList> => ({
    conversations: await listConversations(database, userId, context.publicUrl),
    blockedUsers: await listBlockedUsers(database, userId),
    lostPeriods: await listLostPeriods(context.database),
  }));

  server.get(
    '/conversations/:conversationId/messages',
    { schema: { params: conversationKeySchema, querystring: pageQuerySchema } },
    ({ params, userId, query }) => readMessagePage(database, params.conversationId, userId, query),
  );

  server.post(
    '/conversations/:conversationId/messages',
    {
      bodyLimit: MAX_CONTENT_BYTES + ENVELOPE_BYTES,
      schema: { params: conversationKeySchema, body: newMessageSchema },
    },
    async ({ params, userId, body }) => {
      await rateLimiter.countRequest(MESSAGES_PER_USER, userId);
      if (body.content.kind === 'set') await rateLimiter.countRequest(SETS_PER_USER, userId);
      return sendMessage(database, { ...body, ...params, senderId: userId }, context.now());
    },
  );

  server.put(
    '/conversations/:conversationId/read-marker',
    { schema: { params: conversationKeySchema, body: readMarkerSchema } },
    async ({ params, userId, body }, reply) => {
      await advanceReadMarker(database, params.conversationId, userId, body.readUntilMs);
      return reply.code(204).send();
    },
  );
}

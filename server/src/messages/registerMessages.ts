import type { ServerContext } from '../context';
import { registerCrewRoutes } from '../crews/crewRoutes';
import { leaveAllCrews } from '../crews/crews';
import type { Server } from '../http/server';
import {
  registerModerationRoutes,
  type ModerationDependencies,
} from '../moderation/moderationRoutes';
import { registerConversationRoutes } from './conversationRoutes';
import { invalidateHistories } from './conversations';
import { publishChange } from './push/events';
import { registerSocketRoute } from './push/socketRoute';
import { canSeeCatchPhoto } from './readMessages';
import { addMessageTables, type MessageDatabase } from './tables';

/** The user's messages and direct conversations then go by cascade. */
async function prepareAccountDeletion(transaction: MessageDatabase, userId: string): Promise<void> {
  await leaveAllCrews(transaction, userId);
  await invalidateHistories(transaction, { sender_id: userId });
  const peers = await transaction
    .selectFrom('peers')
    .select('peer_id')
    .where('user_id', '=', userId)
    .execute();
  await publishChange(
    transaction,
    peers.map(({ peer_id }) => peer_id),
  );
}

export function registerMessages(
  server: Server,
  context: ServerContext,
  dependencies: ModerationDependencies,
): void {
  registerCrewRoutes(server, context);
  registerConversationRoutes(server, context);
  registerModerationRoutes(server, context, dependencies);
  registerSocketRoute(server, context);

  context.photoAccess.addCheck((request) =>
    canSeeCatchPhoto(addMessageTables(context.database), request),
  );
  context.accountDeletion.addHook({
    beforeDelete: (userId, transaction) =>
      prepareAccountDeletion(addMessageTables(transaction), userId),
  });
}

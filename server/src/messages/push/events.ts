import type { Message } from '@fishing-chart/core/api/messages';
import { sql } from 'kysely';
import type { MessageDatabase } from '../tables';

/** The `publish_session_end` trigger names it too. */
export const EVENT_CHANNEL = 'message_events';

export interface MessageEvent {
  type: 'message';
  messageId: string;
  /** Null if it is too large for a notification. */
  message: Message | null;
  previousEventMs: number;
  viewerIds: string[];
}

export type UserEvent = { userId: string } & (
  | { type: 'changed' }
  | { type: 'read'; conversationId: string; readUntilMs: number }
  | { type: 'removed'; conversationId: string }
  | { type: 'session_ended'; sessionId: string }
);

export type PushEvent = MessageEvent | UserEvent;

/** Reaches every server process when the transaction commits, in commit order. */
export async function publishEvents(database: MessageDatabase, events: PushEvent[]): Promise<void> {
  const payloads = events.map((event) => JSON.stringify(event));
  await sql`
    SELECT pg_notify(${EVENT_CHANNEL}, payload) FROM unnest(${payloads}::text[]) AS payload
  `.execute(database);
}

/** Tells the users' devices to fetch their conversations again. */
export function publishChange(database: MessageDatabase, userIds: string[]): Promise<void> {
  return publishEvents(
    database,
    userIds.map((userId) => ({ type: 'changed', userId })),
  );
}

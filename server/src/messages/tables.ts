import type { Message, MessageContent, Report } from '@fishing-chart/core/api/messages';
import type { ColumnType, Generated } from 'kysely';
import type { Database } from '../database/database';

/** pg returns a bigint as text. */
type EpochMs = ColumnType<string, number, number>;

interface MessageColumns {
  id: string;
  conversation_id: string;
  sender_id: string;
  sent_at_ms: EpochMs;
  content: ColumnType<MessageContent, string, never>;
  content_bytes: number;
  catch_id: string | null;
  photo_id: string | null;
}

type MessageTables = {
  conversations: {
    id: Generated<string>;
    last_event_ms: EpochMs;
    first_user_id: string | null;
    second_user_id: string | null;
    has_personal_invite: Generated<boolean>;
  };
  crews: { conversation_id: string; name: string; owner_id: string; invite_code: string };
  members: {
    conversation_id: string;
    user_id: string;
    joined_at_ms: EpochMs;
    read_until_ms: ColumnType<string, never, number>;
    history_id: Generated<string>;
  };
  personal_invites: { code: string; user_id: string; expires_at: Date };
  messages: MessageColumns;
  blocks: { user_id: string; blocked_user_id: string };
  reports: {
    id: Generated<number>;
    reporter_id: string | null;
    sender_id: string;
    message_id: string;
    content: ColumnType<unknown, string, never>;
    reason: Report['reason'];
    created_at: Date;
  };
  suspensions: { user_id: string };
  visible_messages: MessageColumns & { viewer_id: string; message_json: Message };
  peers: {
    conversation_id: string;
    user_id: string;
    peer_id: string;
    is_contact: boolean;
    has_blocked_peer: boolean;
    is_blocked_by_peer: boolean;
  };
};

export function addMessageTables(database: Database) {
  return database.$extendTables<MessageTables>();
}

/** The pool or a transaction. */
export type MessageDatabase = ReturnType<typeof addMessageTables>;

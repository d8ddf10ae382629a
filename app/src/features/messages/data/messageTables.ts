import type { Migration } from '../../../data/migrations';

export const MESSAGE_QUEUE_KIND = 'message';

export const MESSAGE_MIGRATIONS: Migration[] = [
  [
    // The device holds every message from oldest_ms to synced_until_ms. A null oldest_ms is the
    // start of the conversation. A null history_id means that the user is no longer a member.
    `CREATE TABLE conversations (
      id TEXT PRIMARY KEY,
      details TEXT NOT NULL,
      history_id TEXT,
      oldest_ms INTEGER,
      synced_until_ms INTEGER NOT NULL DEFAULT 0,
      read_until_ms INTEGER NOT NULL,
      draft TEXT NOT NULL DEFAULT ''
    )`,
    `CREATE TABLE messages (
      id TEXT PRIMARY KEY,
      conversation_id TEXT NOT NULL REFERENCES conversations,
      sender_id TEXT NOT NULL,
      sender_name TEXT NOT NULL,
      sent_at_ms INTEGER NOT NULL,
      is_unsent INTEGER NOT NULL,
      content TEXT NOT NULL
    )`,
    'CREATE INDEX messages_in_order ON messages (conversation_id, is_unsent, sent_at_ms)',
    'CREATE TABLE blocked_users (id TEXT PRIMARY KEY, name TEXT NOT NULL)',
  ],
  ['ALTER TABLE blocked_users ADD last_restore_ms INTEGER NOT NULL DEFAULT 0'],
];

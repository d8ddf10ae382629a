CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Raised under the row lock by each message and each join, which orders them.
  last_event_ms bigint NOT NULL,
  -- The remaining columns describe a direct conversation.
  first_user_id uuid REFERENCES users ON DELETE CASCADE,
  second_user_id uuid REFERENCES users ON DELETE CASCADE,
  has_personal_invite boolean NOT NULL DEFAULT false,
  UNIQUE (first_user_id, second_user_id),
  CHECK (first_user_id < second_user_id)
);
CREATE INDEX ON conversations (second_user_id);

CREATE TABLE crews (
  conversation_id uuid PRIMARY KEY REFERENCES conversations ON DELETE CASCADE,
  name text NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  invite_code text NOT NULL UNIQUE
);
CREATE INDEX ON crews (owner_id);

CREATE TABLE members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  joined_at_ms bigint NOT NULL,
  read_until_ms bigint NOT NULL DEFAULT 0,
  history_id uuid NOT NULL DEFAULT gen_random_uuid(),
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX ON members (user_id);

CREATE TABLE personal_invites (
  code text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON personal_invites (user_id);

-- json, not jsonb, which refuses \u0000 and unpaired surrogates.
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sent_at_ms bigint NOT NULL,
  content json NOT NULL,
  content_bytes integer NOT NULL,
  -- Copied from a catch card, for checking access to its photo.
  catch_id uuid,
  photo_id uuid,
  UNIQUE (conversation_id, sent_at_ms)
);
CREATE INDEX ON messages (sender_id, photo_id);

CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (user_id, blocked_user_id)
);
CREATE INDEX ON blocks (blocked_user_id);

-- Holds its own copy of the content, so it outlives a crew that everyone leaves.
CREATE TABLE reports (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  message_id uuid NOT NULL,
  content json NOT NULL,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (reporter_id, message_id)
);

CREATE TABLE suspensions (user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE);

-- The one rule for who may read a message. History, pushes, photos and reports all use it.
CREATE VIEW visible_messages AS
SELECT
  messages.*,
  members.user_id AS viewer_id,
  json_build_object(
    'id', messages.id, 'conversationId', conversation_id, 'senderId', sender_id,
    'senderName', users.display_name, 'sentAtMs', sent_at_ms, 'content', content
  ) AS message_json
FROM messages
JOIN members USING (conversation_id)
JOIN users ON users.id = messages.sender_id
WHERE messages.sent_at_ms > members.joined_at_ms
  AND NOT EXISTS (
    SELECT FROM blocks
    WHERE blocks.user_id = members.user_id AND blocks.blocked_user_id = messages.sender_id
  );

-- Each direct conversation, once from each side.
CREATE VIEW peers AS
SELECT
  own.conversation_id,
  own.user_id,
  other.user_id AS peer_id,
  conversations.has_personal_invite OR EXISTS (
    SELECT FROM crews
    JOIN members AS own_crews USING (conversation_id)
    JOIN members AS other_crews USING (conversation_id)
    WHERE own_crews.user_id = own.user_id AND other_crews.user_id = other.user_id
  ) AS is_contact,
  EXISTS (
    SELECT FROM blocks WHERE blocks.user_id = own.user_id AND blocked_user_id = other.user_id
  ) AS has_blocked_peer,
  EXISTS (
    SELECT FROM blocks WHERE blocks.user_id = other.user_id AND blocked_user_id = own.user_id
  ) AS is_blocked_by_peer
FROM members AS own
JOIN conversations ON conversations.id = own.conversation_id AND first_user_id IS NOT NULL
JOIN members AS other ON other.conversation_id = own.conversation_id AND other.user_id <> own.user_id;

-- A trigger covers every way a session ends: sign-out, password reset, token reuse and deletion.
CREATE FUNCTION publish_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify(
    'message_events',
    json_build_object('type', 'session_ended', 'userId', OLD.user_id, 'sessionId', OLD.id)::text
  );
  RETURN NULL;
END
$$;
CREATE TRIGGER publish_session_end AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION publish_session_end();

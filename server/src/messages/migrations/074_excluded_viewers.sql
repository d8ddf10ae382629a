-- Members whom the sender knew to be gone, and whom a restored backup had brought back.
ALTER TABLE messages ADD excluded_viewer_ids uuid[] NOT NULL DEFAULT '{}';

-- The one rule for who may read a message. History, pushes, photos and reports all use it.
DROP VIEW visible_messages;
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
  AND members.user_id <> ALL (messages.excluded_viewer_ids)
  AND NOT EXISTS (
    SELECT FROM blocks
    WHERE blocks.user_id = members.user_id AND blocks.blocked_user_id = messages.sender_id
  );

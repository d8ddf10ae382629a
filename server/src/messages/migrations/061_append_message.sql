-- Checks, stores and publishes a message in one round trip, with cached query plans.
-- candidate.sent_at_ms is the current time. The result has either a refusal code or the message.
CREATE FUNCTION append_message(candidate messages, OUT refusal text, OUT message json)
LANGUAGE plpgsql AS $$
DECLARE
  -- Leaves room for 50 viewer ids within NOTIFY's 8,000 bytes.
  max_inline_bytes CONSTANT integer := 4000;
  previous_event_ms bigint;
BEGIN
  SELECT last_event_ms INTO previous_event_ms
  FROM conversations WHERE id = candidate.conversation_id FOR NO KEY UPDATE;

  IF NOT EXISTS (
    SELECT FROM members
    WHERE conversation_id = candidate.conversation_id AND user_id = candidate.sender_id
  ) THEN
    refusal := 'not_member';
  ELSIF EXISTS (SELECT FROM messages WHERE id = candidate.id) THEN
    -- A repeated request gets the stored message.
    SELECT message_json INTO message FROM visible_messages
    WHERE id = candidate.id AND conversation_id = candidate.conversation_id
      AND sender_id = candidate.sender_id AND viewer_id = candidate.sender_id;
    IF NOT FOUND THEN refusal := 'id_in_use'; END IF;
  ELSIF EXISTS (SELECT FROM suspensions WHERE user_id = candidate.sender_id) THEN
    refusal := 'suspended';
  ELSIF EXISTS (
    SELECT FROM peers
    WHERE conversation_id = candidate.conversation_id AND user_id = candidate.sender_id
      AND (NOT is_contact OR has_blocked_peer OR is_blocked_by_peer)
  ) THEN
    refusal := 'not_contact';
  ELSE
    candidate.sent_at_ms := allocate_event_time(candidate.conversation_id, candidate.sent_at_ms);
    INSERT INTO messages SELECT candidate.*;
    SELECT message_json INTO message FROM visible_messages
    WHERE id = candidate.id AND viewer_id = candidate.sender_id;

    PERFORM pg_notify('message_events', json_build_object(
      'type', 'message',
      'messageId', candidate.id,
      'message', CASE WHEN candidate.content_bytes <= max_inline_bytes THEN message END,
      'previousEventMs', previous_event_ms,
      'viewerIds', ARRAY(SELECT viewer_id FROM visible_messages WHERE id = candidate.id)
    )::text);
  END IF;
END
$$;

-- Returns a time later than all of the conversation's events. Unlike a counter, it is also later
-- than any event that a restored backup lost, so clients' cursors stay valid.
CREATE FUNCTION allocate_event_time(conversation_id uuid, now_ms bigint, OUT event_ms bigint)
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE conversations SET last_event_ms = greatest(last_event_ms + 1, now_ms)
  WHERE id = conversation_id RETURNING last_event_ms INTO event_ms;
END
$$;

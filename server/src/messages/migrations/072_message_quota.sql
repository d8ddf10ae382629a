-- Everything that a user has sent. It never decreases, so a deletion locks no other user's row.
CREATE TABLE sent_totals (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  byte_count bigint NOT NULL CONSTRAINT message_quota CHECK (byte_count <= 500000000)
);

CREATE FUNCTION count_sent_message() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  row_overhead_bytes CONSTANT integer := 300;
BEGIN
  INSERT INTO sent_totals VALUES (NEW.sender_id, NEW.content_bytes + row_overhead_bytes)
  ON CONFLICT (user_id) DO UPDATE SET byte_count = sent_totals.byte_count + excluded.byte_count;
  RETURN NULL;
END
$$;
CREATE TRIGGER count_sent_message AFTER INSERT ON messages
FOR EACH ROW EXECUTE FUNCTION count_sent_message();

CREATE TABLE rate_limits (
  name text NOT NULL,
  key_hash text NOT NULL,
  request_count integer NOT NULL,
  resets_at timestamptz NOT NULL,
  PRIMARY KEY (name, key_hash)
);

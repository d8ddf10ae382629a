-- A push locks its user's row until it commits, so versions become visible in order.
CREATE TABLE sync_counters (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  version bigint NOT NULL,
  commit_id uuid NOT NULL,
  -- What the user's records count against the storage quota.
  stored_byte_count bigint NOT NULL
);

-- A cursor that names a commit absent from here was issued after the backup now in use was taken.
CREATE TABLE sync_commits (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- json, not jsonb: it is returned as stored, with its key order, and it accepts \u0000.
CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text COLLATE "C" NOT NULL,
  id uuid NOT NULL,
  version bigint NOT NULL,
  generation integer NOT NULL,
  byte_count integer NOT NULL,
  fields json,
  field_versions json NOT NULL,
  signature text,
  PRIMARY KEY (user_id, kind, id)
);
-- Every row meets the predicate, which reserves this index for queries on version. Otherwise the
-- planner also picks it for a lookup by key in a new account, and scans that account for each one.
CREATE INDEX ON records (user_id, version) WHERE version > 0;

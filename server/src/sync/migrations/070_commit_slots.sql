-- A user's commits form a ring buffer, so pushes cannot grow the table without limit.
ALTER TABLE sync_counters ADD commit_count bigint NOT NULL DEFAULT 1;
ALTER TABLE sync_commits ADD slot integer;
-- The predicate stops the planner from using this index for a lookup by id.
CREATE UNIQUE INDEX ON sync_commits (user_id, slot) WHERE slot IS NOT NULL;

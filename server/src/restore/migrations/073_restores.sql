-- One row for each restore: the database lacks what happened after from_ms, up to until_ms.
CREATE TABLE lost_periods (from_ms bigint NOT NULL, until_ms bigint NOT NULL);

-- A dump holds a materialized view's query and not its rows, so each restored copy gets a new id.
CREATE MATERIALIZED VIEW database_instance AS SELECT gen_random_uuid() AS id;
CREATE TABLE accepted_instance AS SELECT id FROM database_instance;

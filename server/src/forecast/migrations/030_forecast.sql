-- Holds at most one row: the last run that was fetched whole.
CREATE TABLE forecast_runs (
  run_at timestamptz PRIMARY KEY,
  header jsonb NOT NULL
);

-- One weather field along one row of cells: a byte for each cell and hour.
CREATE TABLE forecast_rows (
  run_at timestamptz NOT NULL REFERENCES forecast_runs ON DELETE CASCADE,
  cell_row smallint NOT NULL,
  field_index smallint NOT NULL,
  codes bytea NOT NULL,
  PRIMARY KEY (run_at, cell_row, field_index)
);

-- Uncompressed, so that substring() reads only the cells that a request needs.
ALTER TABLE forecast_rows ALTER COLUMN codes SET STORAGE EXTERNAL;

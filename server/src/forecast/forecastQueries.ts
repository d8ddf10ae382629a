import { intersectCellRanges, type CellRange } from '@fishing-chart/core/forecast/cells';
import {
  ForecastGrid,
  WEATHER_FIELDS,
  type ForecastHeader,
} from '@fishing-chart/core/forecast/ForecastGrid';
import { sql } from 'kysely';
import type { Database } from '../database/database';

type ForecastTables = {
  forecast_runs: { run_at: Date; header: ForecastHeader };
  forecast_rows: { run_at: Date; cell_row: number; field_index: number; codes: Uint8Array };
};

export async function findRunHeader(database: Database): Promise<ForecastHeader | null> {
  const run = await database
    .$extendTables<ForecastTables>()
    .selectFrom('forecast_runs')
    .select('header')
    .executeTakeFirst();
  return run?.header ?? null;
}

/** Replaces the stored run in one transaction. */
export async function replaceRun(
  database: Database,
  { header, codes }: ForecastGrid,
): Promise<void> {
  const runAt = new Date(header.runMs);
  const rowsPerField = header.range.maxRow - header.range.minRow + 1;
  const rowCount = WEATHER_FIELDS.length * rowsPerField;
  const codesPerRow = codes.length / rowCount;
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    run_at: runAt,
    cell_row: header.range.minRow + (index % rowsPerField),
    field_index: Math.floor(index / rowsPerField),
    codes: codes.subarray(index * codesPerRow, (index + 1) * codesPerRow),
  }));

  await database
    .$extendTables<ForecastTables>()
    .transaction()
    .execute(async (transaction) => {
      await transaction.deleteFrom('forecast_runs').execute();
      await transaction.insertInto('forecast_runs').values({ run_at: runAt, header }).execute();
      await transaction.insertInto('forecast_rows').values(rows).execute();
    });
}

/** The stored run's cells within `requestedRange`; null if there is no run or it has none of them. */
export function findGrid(
  database: Database,
  requestedRange: CellRange,
): Promise<ForecastGrid | null> {
  // Both queries must see the same run, even if the job replaces it between them.
  const snapshot = database.transaction().setIsolationLevel('repeatable read');
  return snapshot.execute(async (transaction) => {
    const header = await findRunHeader(transaction);
    const range = header && intersectCellRanges(header.range, requestedRange);
    if (!range) return null;

    const offset = (range.minColumn - header.range.minColumn) * header.hourCount;
    const length = (range.maxColumn - range.minColumn + 1) * header.hourCount;
    const rows = await transaction
      .$extendTables<ForecastTables>()
      .selectFrom('forecast_rows')
      .select(sql<Buffer>`substring(codes FROM ${offset + 1} FOR ${length})`.as('codes'))
      .where('cell_row', '>=', range.minRow)
      .where('cell_row', '<=', range.maxRow)
      .orderBy('field_index')
      .orderBy('cell_row')
      .execute();
    return new ForecastGrid({ ...header, range }, Buffer.concat(rows.map((row) => row.codes)));
  });
}

import type { TidePhase } from '@fishing-chart/core/tides/TideTable';
import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import type { CatchStore } from '../catches/CatchStore';

export interface Tally<Key> {
  key: Key;
  catchCount: number;
}

export interface KeysByColumn {
  species: string;
  method: string;
  month_index: number;
  spot_id: string;
  tide_phase: TidePhase;
  bite_rating: number;
}

export type ConditionColumn = 'tide_phase' | 'bite_rating';

/** Most catches first, omitting those with no value. */
export function countCatchesBy<Column extends Exclude<keyof KeysByColumn, ConditionColumn>>(
  catches: CatchStore,
  column: Column,
  { startMs, endMs }: TimeRange,
): Promise<Tally<KeysByColumn[Column]>[]> {
  return catches.queryRows(
    `SELECT ${column} AS key, count(*) AS catchCount FROM catches INDEXED BY catches_by_${column}
     WHERE caught_at_ms >= ? AND caught_at_ms < ? AND ${column} IS NOT NULL
     GROUP BY ${column} ORDER BY catchCount DESC, ${column}`,
    [startMs, endMs],
  );
}

/** Omits catches with no value. `ranges` must not overlap. */
export function countCatchesByCondition<Column extends ConditionColumn>(
  catches: CatchStore,
  column: Column,
  ranges: readonly TimeRange[],
): Promise<Tally<KeysByColumn[Column]>[]> {
  return catches.queryRows(
    `SELECT ${column} AS key, count(*) AS catchCount
     FROM json_each(?) AS time_range CROSS JOIN catches INDEXED BY catches_by_time
     WHERE caught_at_ms >= time_range.value ->> 0 AND caught_at_ms < time_range.value ->> 1
       AND ${column} IS NOT NULL
     GROUP BY ${column}`,
    [JSON.stringify(ranges.map(({ startMs, endMs }) => [startMs, endMs]))],
  );
}

export function sumCatchCounts(tallies: readonly Tally<unknown>[]): number {
  return tallies.reduce((sum, { catchCount }) => sum + catchCount, 0);
}

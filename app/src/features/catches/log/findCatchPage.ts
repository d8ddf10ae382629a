import type { Catch } from '@fishing-chart/core/api/catch';
import { normalizeSearchText } from '@fishing-chart/core/format/searchText';
import type { Bounds } from '@fishing-chart/core/geo/bounds';
import type { SqlValue } from '../../../device/sql';
import type { CatchStore } from '../CatchStore';

export interface CatchFilter {
  spotId?: string;
  /** Must not cross the antimeridian. */
  bounds?: Bounds;
  searchText?: string;
}

/** The newest `rowLimit` catches that pass the filter. */
export function findCatchPage(
  catches: CatchStore,
  { spotId, bounds, searchText = '' }: CatchFilter,
  rowLimit: number,
): Promise<Catch[]> {
  const words = normalizeSearchText(searchText).match(/\S+/g) ?? [];
  const terms = words.map((word): [string, SqlValue[]] => ['instr(search_text, ?)', [word]]);
  if (spotId) terms.push(['spot_id = ?', [spotId]]);
  if (bounds) terms.push(['lon >= ? AND lat >= ? AND lon <= ? AND lat <= ?', bounds]);
  const condition = terms.map(([sql]) => sql).join(' AND ') || 'TRUE';
  return catches.findCatches(`WHERE ${condition} ORDER BY caught_at_ms DESC LIMIT ?`, [
    ...terms.flatMap(([, params]) => params),
    rowLimit,
  ]);
}

import type { Spot, SpotType } from '@fishing-chart/core/api/spot';
import type { Position } from '@fishing-chart/core/geo/position';
import { RADIANS_PER_DEGREE } from '@fishing-chart/core/geo/units';
import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import { IN_JSON_ARRAY } from '../../../data/bulkSql';
import { LiveQuery } from '../../../data/LiveQuery';
import type { CrashReporter } from '../../../device/crashReporter';
import type { SqlValue } from '../../../device/sql';
import type { ClosedAreaStore } from '../../closedAreas/ClosedAreaStore';
import { listSearchWords } from '../searchWords';
import type { SpotStore } from '../SpotStore';

export const SPOT_ORDERS = ['date', 'distance', 'name'] as const;
export type SpotOrder = (typeof SPOT_ORDERS)[number];

interface SpotFilter {
  searchText: string;
  type: SpotType | null;
  isNoFishingOnly: boolean;
}

interface SpotPage {
  spots: Spot[];
  hasMore: boolean;
  isFiltered: boolean;
}

interface SqlFragment {
  sql: string;
  params: SqlValue[];
}

/** One screenful, so that a keystroke renders no more than the user sees. */
const PAGE_SIZE = 12;
const NO_FILTER: SpotFilter = { searchText: '', type: null, isNoFishingOnly: false };

/** The Spots tab: its filter, order, loaded rows and multi-selection. */
export class SpotListStore {
  filter = NO_FILTER;
  order: SpotOrder = 'date';
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null = null;
  /** Where the distance order starts. It does not follow the boat, so rows hold still. */
  origin: Position | null = null;
  readonly page: LiveQuery<SpotPage>;

  private rowLimit = PAGE_SIZE;

  constructor(
    private readonly spots: SpotStore,
    private readonly closedAreas: Pick<ClosedAreaStore, 'areas' | 'isFishingBannedAt'>,
    crashReporter: CrashReporter,
  ) {
    this.page = new LiveQuery(() => this.loadPage(), crashReporter);
    makeObservable<this, 'rowLimit'>(this, {
      filter: observableRef,
      order: observable,
      selectedIds: observableRef,
      origin: observableRef,
      rowLimit: observable,
      type: computed,
      isNoFishingOnly: computed,
      setFilter: action,
      setOrder: action,
      setOrigin: action,
      setSelectedIds: action,
      loadMore: action,
    });
  }

  // Unlike `filter`, these two do not notify their observers of each keystroke.
  get type(): SpotType | null {
    return this.filter.type;
  }

  get isNoFishingOnly(): boolean {
    return this.filter.isNoFishingOnly;
  }

  setFilter(changes: Partial<SpotFilter>): void {
    this.filter = { ...this.filter, ...changes };
    this.rowLimit = PAGE_SIZE;
  }

  clearFilter(): void {
    this.setFilter(NO_FILTER);
  }

  setOrder(order: SpotOrder): void {
    this.order = order;
    this.rowLimit = PAGE_SIZE;
  }

  setOrigin(origin: Position | null): void {
    this.origin = origin;
  }

  /** Doubling keeps the cost of scrolling linear, although each load starts from the first row. */
  loadMore(): void {
    const page = this.page.result;
    if (page?.hasMore) this.rowLimit = 2 * page.spots.length;
  }

  setSelectedIds(ids: Iterable<string> | null): void {
    this.selectedIds = ids && new Set(ids);
  }

  toggleSelected(id: string): void {
    const ids = new Set(this.selectedIds);
    if (!ids.delete(id)) ids.add(id);
    this.setSelectedIds(ids);
  }

  /** Selects every spot that passes the filter, whether or not its row has been loaded. */
  async selectAll(): Promise<void> {
    const { sql, params } = await this.buildCondition();
    const rows = await this.spots.queryRows<{ id: string }>(
      `SELECT id FROM spots WHERE ${sql}`,
      params,
    );
    this.setSelectedIds(rows.map((row) => row.id));
  }

  private async loadPage(): Promise<SpotPage> {
    this.spots.observeChanges();
    const { rowLimit } = this;
    const ordering = this.buildOrdering();
    const condition = await this.buildCondition();
    const spots = await this.spots.findSpots(
      `WHERE rowid IN (SELECT rowid FROM spots WHERE ${condition.sql} ORDER BY ${ordering.sql} LIMIT ?)
       ORDER BY ${ordering.sql}`,
      [...condition.params, ...ordering.params, rowLimit, ...ordering.params],
    );
    return { spots, hasMore: spots.length === rowLimit, isFiltered: condition.params.length > 0 };
  }

  private async buildCondition(): Promise<SqlFragment> {
    const { searchText, type, isNoFishingOnly } = this.filter;
    const words = listSearchWords(searchText);
    const terms = words.map((word) => ({ sql: 'instr(search_text, ?)', param: word }));
    if (type) terms.push({ sql: 'type = ?', param: type });
    if (isNoFishingOnly) {
      const ids = await this.findNoFishingIds();
      terms.push({ sql: `id ${IN_JSON_ARRAY}`, param: JSON.stringify(ids) });
    }
    return {
      sql: terms.map((term) => term.sql).join(' AND ') || 'TRUE',
      params: terms.map((term) => term.param),
    };
  }

  private buildOrdering(): SqlFragment {
    if (this.order === 'name') return { sql: 'sort_name, rowid', params: [] };
    if (this.order === 'date' || !this.origin) {
      return { sql: 'created_at_ms DESC, sort_name', params: [] };
    }
    // Squared distance on a flat projection, taking the shorter way around in longitude.
    const { lat, lon } = this.origin;
    const lonGap = '(180 - abs(180 - abs(lon - ?)))';
    return {
      sql: `(lat - ?) * (lat - ?) + ${lonGap} * ${lonGap} * ?`,
      params: [lat, lat, lon, lon, Math.cos(lat * RADIANS_PER_DEGREE) ** 2],
    };
  }

  private async findNoFishingIds(): Promise<string[]> {
    const candidates = await this.spots.queryRows<Position & { id: string }>(
      `WITH areas AS MATERIALIZED (
         SELECT value ->> 0 AS west, value ->> 1 AS south, value ->> 2 AS east, value ->> 3 AS north
         FROM json_each(?))
       SELECT id, lat, lon FROM areas CROSS JOIN spots
       WHERE lat BETWEEN south AND north AND (lon BETWEEN west AND east OR lon + 360 <= east)`,
      [JSON.stringify(this.closedAreas.areas.map((area) => area.bounds))],
    );
    return candidates
      .filter((spot) => this.closedAreas.isFishingBannedAt(spot))
      .map(({ id }) => id);
  }
}

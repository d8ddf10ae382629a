import type { Spot } from '@fishing-chart/core/api/spot';
import { action, createAtom, makeObservable, observableRef } from 'mobx';
import { IN_JSON_ARRAY } from '../../data/bulkSql';
import type { Collection } from '../../data/records/Collection';
import type { RecordStore } from '../../data/records/RecordStore';
import type { SqlValue } from '../../device/sql';
import { SPOT_TABLE } from './spotTable';

/**
 * The account's spots. None are held in memory, so start-up and saving cost the same however many
 * there are. Write through `collection`. A reaction that reads here runs again after any change.
 */
export class SpotStore {
  /** The spot whose panel is open on the chart. */
  selectedSpot: Spot | null = null;

  private readonly changeAtom = createAtom('spots');

  private constructor(
    private readonly records: RecordStore,
    readonly collection: Collection<'spot'>,
  ) {
    makeObservable(this, { selectedSpot: observableRef, selectSpot: action });
    collection.watchChanges((changes) => {
      const change = changes.find(({ id }) => id === this.selectedSpot?.id);
      if (change) this.selectedSpot = change.after && { ...change.after, id: change.id };
      this.changeAtom.reportChanged();
    });
  }

  static async open(records: RecordStore): Promise<SpotStore> {
    return new SpotStore(records, await records.openCollection(SPOT_TABLE));
  }

  selectSpot(spot: Spot | null): void {
    this.selectedSpot = spot;
  }

  /** Subscribes the running reaction, for one that reads only after an `await`. */
  observeChanges(): void {
    this.changeAtom.reportObserved();
  }

  /** `clause` is the SQL after the table name. */
  findSpots(clause: string, params: SqlValue[] = []): Promise<Spot[]> {
    this.observeChanges();
    return this.collection.select(clause, params);
  }

  /** In order of name. Ids of deleted spots are skipped. */
  getSpots(ids: readonly string[]): Promise<Spot[]> {
    return this.findSpots(`WHERE id ${IN_JSON_ARRAY} ORDER BY sort_name`, [JSON.stringify(ids)]);
  }

  getAllSpots(): Promise<Spot[]> {
    return this.findSpots('ORDER BY sort_name');
  }

  /** Runs a whole SELECT statement on the `spots` table. */
  queryRows<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    this.observeChanges();
    return this.records.database.execute<Row>(sql, params);
  }
}

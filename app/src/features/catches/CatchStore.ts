import type { Catch, CatchFields } from '@fishing-chart/core/api/catch';
import { getBiteRating } from '@fishing-chart/core/bite/bitePeriods';
import { compareStructural, createAtom } from 'mobx';
import { IN_JSON_ARRAY } from '../../data/bulkSql';
import type { Collection, RecordChange } from '../../data/records/Collection';
import type { RecordStore } from '../../data/records/RecordStore';
import type { CrashReporter } from '../../device/crashReporter';
import type { SqlValue } from '../../device/sql';
import type { TideStore } from '../conditions/TideStore';
import type { PhotoSync } from './photos/PhotoSync';

type Conditions = Pick<CatchFields, 'tidePhase' | 'biteRating'>;

/** What the user enters. */
export type CatchInput = Omit<CatchFields, keyof Conditions>;

/**
 * A merge or a restore can pair one edit's time with another's place, and a new catch may come
 * from a phone with no tide tables.
 */
function mayHaveStaleConditions({ before, after }: RecordChange<'catch'>): boolean {
  if (!after) return false;
  if (!before) return after.place !== null && after.tidePhase === null;
  return before.caughtAtMs !== after.caughtAtMs || !compareStructural(before.place, after.place);
}

/** The account's catches. A reaction that reads here runs again after any change. */
export class CatchStore {
  private readonly changeAtom = createAtom('catches');

  constructor(
    private readonly records: RecordStore,
    readonly collection: Collection<'catch'>,
    private readonly photoSync: Pick<PhotoSync, 'enqueueUpload'>,
    private readonly tides: Pick<TideStore, 'atlas' | 'findPhase'>,
    private readonly crashReporter: CrashReporter,
  ) {
    collection.watchChanges((changes) => {
      this.changeAtom.reportChanged();
      const ids = changes.filter(mayHaveStaleConditions).map(({ id }) => id);
      if (ids.length === 0) return;
      this.refreshConditions(`WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(ids)]).catch(
        (error: unknown) => crashReporter.reportError(error),
      );
    });
  }

  async createCatch(input: CatchInput): Promise<Catch> {
    const conditions = await this.findConditions(input);
    return this.records.runTransaction(async (transaction) => {
      const fish = await this.collection.create({ ...input, ...conditions }, transaction);
      if (input.photoId) await this.photoSync.enqueueUpload(transaction, fish.id);
      return fish;
    });
  }

  /** `changes` holds only the fields that the user changed. */
  async updateCatch(id: string, changes: Partial<CatchInput>): Promise<void> {
    const current = await this.collection.get(id);
    const needsConditions = current && ('caughtAtMs' in changes || 'place' in changes);
    const conditions = needsConditions && (await this.findConditions({ ...current, ...changes }));
    await this.records.runTransaction(async (transaction) => {
      await this.collection.update(id, { ...changes, ...conditions }, transaction);
      if (changes.photoId) await this.photoSync.enqueueUpload(transaction, id);
    });
  }

  /** For catches that were logged before the phone had a tide table for them. */
  fillMissingTidePhases(): Promise<void> {
    return this.refreshConditions('WHERE tide_phase IS NULL AND lat IS NOT NULL');
  }

  /** `clause` is the SQL after the table name. */
  findCatches(clause: string, params: SqlValue[] = []): Promise<Catch[]> {
    this.observeChanges();
    return this.collection.select(clause, params);
  }

  /** Runs a whole SELECT statement on the `catches` table. */
  queryRows<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    this.observeChanges();
    return this.records.database.execute<Row>(sql, params);
  }

  /** Subscribes the running reaction, for one that reads only after an `await`. */
  observeChanges(): void {
    this.changeAtom.reportObserved();
  }

  /** Every value that has been used, the most recent first. */
  async listRecentNames(column: 'species' | 'method'): Promise<string[]> {
    const rows = await this.queryRows<{ name: string }>(
      `SELECT ${column} AS name FROM catches WHERE name IS NOT NULL
       GROUP BY name ORDER BY max(caught_at_ms) DESC`,
    );
    return rows.map(({ name }) => name);
  }

  private async findConditions({ place, caughtAtMs }: CatchInput): Promise<Conditions> {
    if (!place) return { tidePhase: null, biteRating: null };
    // An unreadable tides file must not prevent saving the catch.
    const tidePhase = await this.tides
      .findPhase(place.position, caughtAtMs)
      .catch((error: unknown) => {
        this.crashReporter.reportError(error);
        return null;
      });
    return { tidePhase, biteRating: getBiteRating(place.position, caughtAtMs) };
  }

  private async refreshConditions(clause: string, params: SqlValue[] = []): Promise<void> {
    const changesById = new Map<string, Conditions>();
    for (const fish of await this.collection.select(clause, params)) {
      const conditions = await this.findConditions(fish);
      // A phone with no tide tables must not erase what another worked out.
      if (fish.place && !this.tides.atlas) conditions.tidePhase = fish.tidePhase;
      if (conditions.tidePhase !== fish.tidePhase || conditions.biteRating !== fish.biteRating) {
        changesById.set(fish.id, conditions);
      }
    }
    if (changesById.size === 0) return;
    await this.records.runTransaction(async (transaction) => {
      for (const [id, changes] of changesById) {
        await this.collection.updateMany([id], changes, transaction);
      }
    });
  }
}

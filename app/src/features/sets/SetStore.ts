import type { Spot } from '@fishing-chart/core/api/spot';
import type { SpotSet } from '@fishing-chart/core/api/spotSet';
import { action, createAtom, makeObservable, observable } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { IN_JSON_ARRAY } from '../../data/bulkSql';
import type { Collection } from '../../data/records/Collection';
import type { RecordStore, RecordTransaction } from '../../data/records/RecordStore';
import type { SpotStore } from '../spots/SpotStore';
import { MEMBERSHIP_TABLE, SET_TABLE } from './setTables';

export type SetSummary = SpotSet & { spotCount: number };
export type SetWithSpots = SpotSet & { spots: Spot[] };

/**
 * Named groups of spots. Rename and delete through `collection`. A membership outlives its set and
 * its spot, so restoring either restores it. A reaction that reads here runs again after any change.
 */
export class SetStore {
  /** The set that is highlighted on the chart. */
  shownSetId: string | null = null;

  private readonly changeAtom = createAtom('sets');

  private constructor(
    private readonly records: RecordStore,
    private readonly spots: SpotStore,
    readonly collection: Collection<'spotSet'>,
    private readonly memberships: Collection<'setMembership'>,
  ) {
    makeObservable(this, { shownSetId: observable, showSet: action });
    collection.watchChanges(() => this.changeAtom.reportChanged());
    memberships.watchChanges(() => this.changeAtom.reportChanged());
  }

  static async open(records: RecordStore, spots: SpotStore): Promise<SetStore> {
    const sets = await records.openCollection(SET_TABLE);
    return new SetStore(records, spots, sets, await records.openCollection(MEMBERSHIP_TABLE));
  }

  showSet(setId: string | null): void {
    this.shownSetId = setId;
  }

  listSets(): Promise<SetSummary[]> {
    this.changeAtom.reportObserved();
    return this.spots.queryRows<SetSummary>(
      `SELECT id, fields ->> 'name' AS name,
         (SELECT count(DISTINCT spot_id) FROM set_memberships JOIN spots ON spots.id = spot_id
          WHERE set_id = spot_sets.id) AS spotCount
       FROM spot_sets ORDER BY sort_name, id`,
    );
  }

  async getSet(setId: string): Promise<SetWithSpots | null> {
    this.changeAtom.reportObserved();
    const [set, spots] = await Promise.all([
      this.collection.get(setId),
      this.spots.findSpots(
        'WHERE id IN (SELECT spot_id FROM set_memberships WHERE set_id = ?) ORDER BY sort_name',
        [setId],
      ),
    ]);
    return set && { ...set, spots };
  }

  /** Returns the set's id. If `setId` exists already, it keeps its name and gains the spots. */
  async createSet(name: string, spotIds: readonly string[], setId = createUuid()): Promise<string> {
    await this.records.runTransaction(async (transaction) => {
      await this.collection.createIfAbsent(setId, { name }, transaction);
      await this.createMemberships(setId, spotIds, transaction);
    });
    return setId;
  }

  addSpots(setId: string, spotIds: readonly string[]): Promise<void> {
    return this.records.runTransaction((transaction) =>
      this.createMemberships(setId, spotIds, transaction),
    );
  }

  async removeSpots(setId: string, spotIds: readonly string[]): Promise<void> {
    const memberships = await this.memberships.select(
      `WHERE set_id = ? AND spot_id ${IN_JSON_ARRAY}`,
      [setId, JSON.stringify(spotIds)],
    );
    await this.memberships.deleteMany(memberships.map(({ id }) => id));
  }

  /** Ids are random: under a derived id, a tombstone that has not arrived yet would beat a re-add. */
  private async createMemberships(
    setId: string,
    spotIds: readonly string[],
    transaction: RecordTransaction,
  ): Promise<void> {
    const existing = await this.memberships.select('WHERE set_id = ?', [setId], transaction);
    const newSpotIds = new Set(spotIds);
    for (const { spotId } of existing) newSpotIds.delete(spotId);
    await this.memberships.createMany(
      [...newSpotIds].map((spotId) => ({ setId, spotId })),
      transaction,
    );
  }
}

import type { Preferences } from '@fishing-chart/core/api/preferences';
import type { PositionFormat } from '@fishing-chart/core/format/position';
import type { DepthUnit, SpeedUnit } from '@fishing-chart/core/format/quantities';
import { computed, makeObservable, observableRef } from 'mobx';
import { NIL as NIL_UUID } from 'uuid';
import type { Collection } from '../../data/records/Collection';
import type { RecordStore } from '../../data/records/RecordStore';
import { PREFERENCES_TABLE } from './preferencesTable';

/** An account has one preferences record, with the same id on every device. */
const RECORD_ID = NIL_UUID;

/** The account's synced settings. Defaults are applied on reading and are never stored. */
export class PreferencesStore implements Preferences {
  private constructor(
    private readonly records: RecordStore,
    private readonly collection: Collection<'preferences'>,
    private chosen: Partial<Preferences>,
  ) {
    makeObservable<this, 'chosen'>(this, {
      chosen: observableRef,
      depthUnit: computed,
      speedUnit: computed,
      positionFormat: computed,
      safeDepthM: computed,
      maxWindKn: computed,
      maxSwellM: computed,
    });
    collection.watchChanges((changes) => {
      for (const { after } of changes) this.chosen = after ?? {};
    });
  }

  static async open(records: RecordStore): Promise<PreferencesStore> {
    const collection = await records.openCollection(PREFERENCES_TABLE);
    return new PreferencesStore(records, collection, (await collection.get(RECORD_ID)) ?? {});
  }

  get depthUnit(): DepthUnit {
    return this.chosen.depthUnit ?? 'm';
  }

  get speedUnit(): SpeedUnit {
    return this.chosen.speedUnit ?? 'kn';
  }

  get positionFormat(): PositionFormat {
    return this.chosen.positionFormat ?? 'ddm';
  }

  get safeDepthM(): number {
    return this.chosen.safeDepthM ?? 2;
  }

  get maxWindKn(): number {
    return this.chosen.maxWindKn ?? 15;
  }

  get maxSwellM(): number {
    return this.chosen.maxSwellM ?? 1.5;
  }

  update(changes: Partial<Preferences>): Promise<void> {
    // Created empty, so that every choice is an edit with its own time.
    return this.records.runTransaction(async (transaction) => {
      await this.collection.createIfAbsent(RECORD_ID, {}, transaction);
      await this.collection.update(RECORD_ID, changes, transaction);
    });
  }
}

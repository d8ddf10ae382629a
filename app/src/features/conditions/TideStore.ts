import type { Position } from '@fishing-chart/core/geo/position';
import { TideAtlas } from '@fishing-chart/core/tides/TideAtlas';
import type { TideStation } from '@fishing-chart/core/tides/tideStation';
import type { TidePhase, TideTable } from '@fishing-chart/core/tides/TideTable';
import { makeObservable, observableRef, runInAction } from 'mobx';
import { z } from 'zod';
import type { KeyValueStore } from '../../data/KeyValueStore';
import type { Files } from '../../device/files';
import { BasePackReader } from '../downloads/BasePackReader';
import type { PackLibrary } from '../downloads/PackLibrary';

export interface PlaceTides {
  /** The user's choice, or else `nearestStation`. */
  station: TideStation;
  nearestStation: TideStation;
  table: TideTable;
}

const CHOICES_KEY = 'tide_station_choices';

/** The installed base pack's tide tables. They need no signal. */
export class TideStore {
  /** Undefined until `loadAtlas` has resolved; null if the base pack has no tides. */
  atlas: TideAtlas | null | undefined = undefined;

  private constructor(
    private readonly reader: BasePackReader<TideAtlas>,
    private readonly keyValues: KeyValueStore,
    /** Keyed by the nearest station's name, so a choice does not follow the user to another coast. */
    private chosenNames: Record<string, string>,
  ) {
    makeObservable<this, 'chosenNames'>(this, { atlas: observableRef, chosenNames: observableRef });
  }

  static async open(
    packs: Pick<PackLibrary, 'basePack'>,
    files: Pick<Files, 'readBytes'>,
    keyValues: KeyValueStore,
  ): Promise<TideStore> {
    const reader = new BasePackReader(packs, files, 'tides', (bytes) => new TideAtlas(bytes));
    const chosenNames = await keyValues.get(CHOICES_KEY, z.record(z.string(), z.string()));
    return new TideStore(reader, keyValues, chosenNames ?? {});
  }

  /** Reads the file on the first call and after the base pack changes. */
  async loadAtlas(): Promise<void> {
    const atlas = await this.reader.readContent();
    runInAction(() => (this.atlas = atlas));
  }

  /** Null until `loadAtlas` has resolved, and where there is no station. */
  findTides(position: Position): PlaceTides | null {
    const nearestStation = this.atlas?.findStation(position);
    if (!this.atlas || !nearestStation) return null;
    const chosenName = this.chosenNames[nearestStation.name];
    const station = this.atlas.stations.find(({ name }) => name === chosenName) ?? nearestStation;
    return { station, nearestStation, table: this.atlas.getTable(station) };
  }

  /** Null where no table covers the place and time. */
  async findPhase(position: Position, timeMs: number): Promise<TidePhase | null> {
    await this.loadAtlas();
    return this.findTides(position)?.table.getState(timeMs)?.phase ?? null;
  }

  /** Uses `station` wherever `nearestStation` is the nearest. */
  async chooseStation(nearestStation: TideStation, station: TideStation): Promise<void> {
    const chosenNames = { ...this.chosenNames, [nearestStation.name]: station.name };
    await this.keyValues.set(CHOICES_KEY, chosenNames);
    runInAction(() => (this.chosenNames = chosenNames));
  }
}

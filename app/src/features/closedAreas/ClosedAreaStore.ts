import { ClosedAreaIndex } from '@fishing-chart/core/base/ClosedAreaIndex';
import {
  decodeClosedAreas,
  isActivityBanned,
  type ClosedArea,
} from '@fishing-chart/core/base/closedAreas';
import type { Position } from '@fishing-chart/core/geo/position';
import { makeObservable, observableRef, reaction, runInAction } from 'mobx';
import type { Device } from '../../device/device';
import { BasePackReader } from '../downloads/BasePackReader';
import type { PackLibrary } from '../downloads/PackLibrary';

/**
 * The closed areas of the base pack. Lookups are synchronous and observable, and find nothing until
 * the file has loaded. An empty answer never means that fishing is allowed.
 */
export class ClosedAreaStore {
  private index = new ClosedAreaIndex([]);
  private readonly reader: BasePackReader<ClosedAreaIndex>;

  constructor(
    private readonly device: Pick<Device, 'files' | 'crashReporter'>,
    packs: Pick<PackLibrary, 'basePack'>,
  ) {
    const decodeIndex = (bytes: Uint8Array) => new ClosedAreaIndex(decodeClosedAreas(bytes));
    this.reader = new BasePackReader(packs, device.files, 'closedAreas', decodeIndex);
    makeObservable<this, 'index'>(this, { index: observableRef });
    reaction(
      () => packs.basePack?.paths.closedAreas,
      () => void this.load(),
      { fireImmediately: true },
    );
  }

  get areas(): ClosedArea[] {
    return this.index.areas;
  }

  /** Resolves once lookups reflect the installed base pack. */
  async load(): Promise<void> {
    try {
      const index = await this.reader.readContent();
      if (index) runInAction(() => (this.index = index));
    } catch (error) {
      this.device.crashReporter.reportError(error);
    }
  }

  findAreasAt(position: Position): ClosedArea[] {
    return this.index.findAreasAt(position);
  }

  isFishingBannedAt(position: Position): boolean {
    return this.findAreasAt(position).some((area) => isActivityBanned(area, 'fishing'));
  }
}

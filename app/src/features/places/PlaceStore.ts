import { findNearestPlace, type NearestPlace } from '@fishing-chart/core/base/nearestPlace';
import { decodePlaces, type Place, type PlaceTable } from '@fishing-chart/core/base/places';
import { searchPlaces } from '@fishing-chart/core/base/placeSearch';
import type { Position } from '@fishing-chart/core/geo/position';
import type { Device } from '../../device/device';
import { BasePackReader } from '../downloads/BasePackReader';
import type { PackLibrary } from '../downloads/PackLibrary';

const MAX_NAMING_DISTANCE_M = 2000;

export interface PlaceNamer {
  /** The nearest name within 2 km, or null. */
  nameAt(lat: number, lon: number): Promise<string | null>;
}

/** The gazetteer of the base pack, read on first use. */
export class PlaceStore implements PlaceNamer {
  private readonly reader: BasePackReader<PlaceTable>;

  constructor(
    private readonly device: Pick<Device, 'files' | 'crashReporter'>,
    packs: Pick<PackLibrary, 'basePack'>,
  ) {
    this.reader = new BasePackReader(packs, device.files, 'places', decodePlaces);
  }

  async nameAt(lat: number, lon: number): Promise<string | null> {
    const nearest = await this.findNearest({ lat, lon }, MAX_NAMING_DISTANCE_M);
    return nearest?.place.name ?? null;
  }

  async findNearest(position: Position, maxDistanceM?: number): Promise<NearestPlace | null> {
    const table = await this.readTable();
    return table && findNearestPlace(table, position, maxDistanceM);
  }

  async search(query: string, origin?: Position): Promise<Place[]> {
    const table = await this.readTable();
    return table ? searchPlaces(table, query, origin) : [];
  }

  /** Never rejects: an unreadable gazetteer must not block saving a spot or calling for help. */
  private async readTable(): Promise<PlaceTable | null> {
    try {
      return await this.reader.readContent();
    } catch (error) {
      this.device.crashReporter.reportError(error);
      return null;
    }
  }
}

import type { PlaceRank } from '@fishing-chart/core/base/coastlineTiles';
import type { Place, PlaceKind } from '@fishing-chart/core/base/places';
import { wrapLongitude } from '@fishing-chart/core/geo/antimeridian';
import { containsPosition, type Bounds } from '@fishing-chart/core/geo/bounds';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import type { Coast } from './Coast';

export interface RankedPlace extends Place {
  rank: PlaceRank;
}

const REQUIRED_COLUMNS = ['name', 'feat_type', 'latitude', 'longitude'] as const;

type GazetteerRow = Partial<Record<(typeof REQUIRED_COLUMNS)[number] | 'status', string>>;

/** From Campbell Island to the Kermadecs. The gazetteer also covers Antarctica. */
const NEW_ZEALAND_WATERS: Bounds = [162, -54, 187, -28];
const MAX_INLAND_DISTANCE_M = 2000;
const RETIRED_STATUS_PATTERN = /replaced|discontinued/i;
const MAJOR_FEATURE_PATTERN = /^Cape |^Firth | (Cape|Gulf|Strait|Bight|Sound|Harbour|Islands)\b/;

const FEATURE_TYPES: Record<PlaceKind, string[]> = {
  town: ['city', 'town', 'village'],
  locality: ['locality', 'suburb', 'place'],
  water: ['bay', 'channel', 'estuary', 'port', 'sea', 'canyon', 'marine feature'],
  island: ['island'],
  headland: ['point', 'cape', 'peninsula', 'spit', 'cliff', 'coast feature'],
  beach: ['beach'],
  reef: ['reef', 'rock', 'shoal', 'bank', 'knoll', 'seamount', 'pinnacle'],
};

const KINDS_BY_FEATURE_TYPE = new Map(
  Object.entries(FEATURE_TYPES).flatMap(([kind, featureTypes]) =>
    featureTypes.map((featureType) => [featureType, kind as PlaceKind]),
  ),
);

/** Reads the current names that are at sea or on the coast from a gazetteer CSV. */
export async function readCoastalPlaces(filePath: string, coast: Coast): Promise<RankedPlace[]> {
  const { data, meta } = Papa.parse<GazetteerRow>(await readFile(filePath, 'utf8'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim().toLowerCase().replace(/^crd_/, ''),
    transform: (value) => value.trim(),
  });
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`${filePath} lacks the columns ${missingColumns.join(', ')}`);
  }
  return data.flatMap((row) => toCoastalPlace(row, coast) ?? []);
}

function toCoastalPlace(row: GazetteerRow, coast: Coast): RankedPlace | null {
  const { name, latitude, longitude, status = '' } = row;
  if (!name || !latitude || !longitude || RETIRED_STATUS_PATTERN.test(status)) return null;
  const featureType = row.feat_type?.toLowerCase() ?? '';
  const kind = name.endsWith(' River') ? 'water' : KINDS_BY_FEATURE_TYPE.get(featureType);
  const position = { lat: Number(latitude), lon: wrapLongitude(Number(longitude)) };
  if (!kind || !containsPosition(NEW_ZEALAND_WATERS, position)) return null;

  const place = { name, kind, ...position };
  const shoreDistanceM = coast.getDistanceToShoreM(position);
  const isInland =
    shoreDistanceM > getMaxInlandDistanceM(kind, featureType) && coast.isOnLand(position);
  return isInland ? null : { ...place, rank: rankPlace(place, featureType, shoreDistanceM) };
}

/** The gazetteer positions an island or a city at its center. */
function getMaxInlandDistanceM(kind: PlaceKind, featureType: string): number {
  return kind === 'island' || featureType === 'city'
    ? 8 * MAX_INLAND_DISTANCE_M
    : MAX_INLAND_DISTANCE_M;
}

/** The gazetteer gives no sizes, but a large bay's or island's center is far from the shore. */
function rankPlace({ name, kind }: Place, featureType: string, shoreDistanceM: number): PlaceRank {
  const radiusM =
    featureType === 'bay' || featureType === 'channel' || kind === 'island' ? shoreDistanceM : 0;
  if (featureType === 'city' || (kind === 'water' && radiusM > 8000)) return 1;
  if (featureType === 'town' || radiusM > 1500 || MAJOR_FEATURE_PATTERN.test(name)) return 2;
  return kind === 'town' || radiusM > 300 ? 3 : 4;
}

import type { PlaceRank } from '@fishing-chart/core/base/coastlineTiles';
import type { Place, PlaceKind } from '@fishing-chart/core/base/places';
import { normalizeSearchText } from '@fishing-chart/core/format/searchText';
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
/** The gazetteer positions an island at its center. */
const MAX_ISLAND_RADIUS_M = 16_000;
const RETIRED_STATUS_PATTERN = /replaced|discontinued/i;
const MAJOR_FEATURE_PATTERN = /^Cape |^Firth | (Cape|Gulf|Strait|Bight|Sound|Harbour|Islands)\b/;

/** The gazetteer gives no sizes: it lists Auckland as a town, like Bluff. */
const MAIN_CITIES = [
  'whangarei',
  'auckland',
  'tauranga',
  'gisborne',
  'napier',
  'new plymouth',
  'wellington',
  'greymouth',
  'christchurch',
  'dunedin',
  'invercargill',
];

const FEATURE_TYPES: Record<PlaceKind, string[]> = {
  town: ['city', 'town'],
  locality: ['village', 'locality', 'suburb', 'place'],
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
  if (kind === 'town' && MAIN_CITIES.includes(normalizeSearchText(name)))
    return { ...place, rank: 1 };

  const shoreDistanceM = coast.getDistanceToShoreM(position);
  const maxInlandDistanceM = kind === 'island' ? MAX_ISLAND_RADIUS_M : MAX_INLAND_DISTANCE_M;
  if (shoreDistanceM > maxInlandDistanceM && coast.isOnLand(position)) return null;
  // The center of a large bay or island is far from the shore.
  const radiusM = ['bay', 'channel', 'island'].includes(featureType) ? shoreDistanceM : 0;
  return { ...place, rank: rankPlace(place, radiusM) };
}

function rankPlace({ name, kind }: Place, radiusM: number): PlaceRank {
  if (kind === 'town' || radiusM > 1500 || MAJOR_FEATURE_PATTERN.test(name)) return 2;
  return radiusM > 300 ? 3 : 4;
}

import { FORECAST_BOUNDS } from '@fishing-chart/core/forecast/cells';
import { normalizeSearchText } from '@fishing-chart/core/format/searchText';
import { containsPosition } from '@fishing-chart/core/geo/bounds';
import { getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import { encodeTidesFile } from '@fishing-chart/core/tides/tidesFile';
import type { TideStation } from '@fishing-chart/core/tides/tideStation';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CoastQuadtree } from './CoastQuadtree';
import { readDailyTables, type DailyTable } from './dailyTables';
import { buildOpenWaterMap, buildStationMap } from './nearestOverWater';
import { parseSecondaryPlaces, SECONDARY_FILE_NAME, type SecondaryPlace } from './secondaryPlaces';

/** LINZ's two lists put one station up to 6 km apart. */
const MAX_SAME_PLACE_DISTANCE_M = 10_000;

/** LINZ's two lists differ in case, macrons and punctuation. */
function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(/[^a-z]/g, '');
}

function isSamePlace(table: DailyTable, place: SecondaryPlace): boolean {
  return (
    normalizeName(table.name).startsWith(normalizeName(place.name)) &&
    getDistanceM(table, place) < MAX_SAME_PLACE_DISTANCE_M
  );
}

/** Omits a place that has a daily table of its own, which is the more accurate. */
async function readSecondaryStations(
  directory: string,
  tables: DailyTable[],
): Promise<TideStation[]> {
  const path = join(directory, SECONDARY_FILE_NAME);
  if (!existsSync(path)) return [];
  return parseSecondaryPlaces(await readFile(path, 'utf8'))
    .filter((place) => !tables.some((table) => isSamePlace(table, place)))
    .map((place) => {
      const portName = place.correction.standardPortName;
      const port = tables.find((table) => normalizeName(table.name) === normalizeName(portName));
      if (!port) {
        throw new Error(`${path}: ${portName}, the standard port of ${place.name}, has no table.`);
      }
      return { ...place, correction: { ...place.correction, standardPortName: port.name } };
    });
}

/** `landRings` holds the closed outer rings and holes of the land, as `[lon, lat]`. */
export async function buildTidesFile(
  tidesDirectory: string,
  landRings: number[][][],
): Promise<Uint8Array> {
  // LINZ also publishes a table for Scott Base, in Antarctica.
  const tables = (await readDailyTables(tidesDirectory)).filter((table) =>
    containsPosition(FORECAST_BOUNDS, table),
  );
  if (tables.length === 0) {
    throw new Error(`${tidesDirectory} has no daily table named like Auckland_2027.csv.`);
  }
  const stations: TideStation[] = [
    ...tables.map(({ name, lat, lon }) => ({ name, lat, lon, correction: null })),
    ...(await readSecondaryStations(tidesDirectory, tables)),
  ];
  const names = stations.map((station) => station.name);
  const repeatedName = names.find((name, index) => names.indexOf(name) !== index);
  if (repeatedName) throw new Error(`${tidesDirectory} has two stations named ${repeatedName}.`);

  const tree = new CoastQuadtree(landRings, stations);
  const stationMap = buildStationMap(tree, stations);
  return encodeTidesFile({ stations, stationMap, ...buildOpenWaterMap(tree) }, tables);
}

// Deliberately imports nothing from charts or core: a fault there must not hide itself here.
import { deserialize } from 'flatgeobuf/geojson';
import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface SourceFeature {
  /** An S-57 object class. */
  objectClass: string;
  /** Higher is more detailed. */
  band: number;
  /** Keyed in upper case. */
  attributes: Record<string, number | string | null>;
  type: 'point' | 'line' | 'area';
  /** Rings or lines, as lon, lat, lon, lat, ..., with longitudes from 0 to 360. */
  paths: Float64Array[];
}

/** Piles, bridge pylons, mooring facilities and beacons. */
export const STRUCTURE_CLASSES = 'PILPNT PYLONS MORFAC BCNCAR BCNISD BCNLAT BCNSAW BCNSPP'.split(
  ' ',
);
const S57_CLASSES = new Set([
  ...'M_COVR DEPARE DRGARE SOUNDG LNDARE UWTROC OBSTRN WRECKS SBDARE SLCONS PONTON MARCUL UNSARE'.split(
    ' ',
  ),
  ...STRUCTURE_CLASSES,
]);
const CLASSES_BY_LINZ_PREFIX = {
  coverage: 'M_COVR',
  depth_area: 'DEPARE',
  sounding: 'SOUNDG',
  land_area: 'LNDARE',
  unsurveyed_area: 'UNSARE',
  wreck: 'WRECKS',
};
const ATTRIBUTE_NAMES = ['CATCOV', 'DRVAL1', 'DEPTH', 'VALSOU', 'WATLEV', 'NATSUR', 'CATMOR'];

export function toEastLongitude(lon: number) {
  return lon < 0 ? lon + 360 : lon;
}

const require = createRequire(import.meta.url);
let gdalPromise;

function loadGdal() {
  return (gdalPromise ??= require('gdal3.js/node')({
    path: path.relative('.', path.dirname(require.resolve('gdal3.js'))),
    dest: tmpdir(),
    errorHandler: (message: string) => message.startsWith('ERROR') && console.error(message),
    env: {
      OGR_S57_OPTIONS: 'SPLIT_MULTIPOINT=ON,ADD_SOUNDG_DEPTH=ON,LIST_AS_STRING=ON,LNAM_REFS=OFF',
    },
  }));
}

/** Reads the S-57 cells and LINZ GeoPackages under `directory`. */
export async function readSourceFeatures(directory: string) {
  const gdal = await loadGdal();
  const features: SourceFeature[] = [];
  for (const fileName of await readdir(directory, { recursive: true })) {
    if (!/\.(000|gpkg)$/.test(fileName)) continue;
    const band = fileName.endsWith('.000') ? Number(path.basename(fileName)[2]) : 5;
    const [dataset] = (await gdal.open(path.join(directory, fileName))).datasets;
    for (const { name, featureCount } of dataset.info.layers) {
      const objectClass = S57_CLASSES.has(name)
        ? name
        : CLASSES_BY_LINZ_PREFIX[name.replace(/_(points|polygon)_.*/, '')];
      if (!objectClass || featureCount === 0) continue;
      const outputName = `source-features-${randomUUID()}`;
      const outputPath = path.join(tmpdir(), `${outputName}.fgb`);
      const options = ['-f', 'FlatGeobuf', '-lco', 'SPATIAL_INDEX=NO', '-dim', 'XY', name];
      await gdal.ogr2ogr(dataset, options, outputName);
      const bytes = new Uint8Array(await readFile(outputPath));
      await rm(outputPath);
      for await (const feature of deserialize(bytes)) {
        features.push({ objectClass, band, ...convertFeature(feature) });
      }
    }
    await gdal.close(dataset);
  }
  return features;
}

function convertFeature({ properties, geometry }) {
  const attributes = Object.fromEntries(
    ATTRIBUTE_NAMES.map((name) => [
      name,
      properties[name] ?? properties[name.toLowerCase()] ?? null,
    ]),
  );
  const parts = geometry.type.startsWith('Multi') ? geometry.coordinates : [geometry.coordinates];
  const toPath = (positions: number[][]) =>
    new Float64Array(positions.flatMap(([lon, lat]) => [toEastLongitude(lon), lat]));
  if (geometry.type.endsWith('Polygon'))
    return { attributes, type: 'area', paths: parts.flat().map(toPath) };
  if (geometry.type.endsWith('LineString'))
    return { attributes, type: 'line', paths: parts.map(toPath) };
  return { attributes, type: 'point', paths: parts.map((position) => toPath([position])) };
}

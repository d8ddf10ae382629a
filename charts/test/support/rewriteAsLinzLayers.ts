import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { findSources } from '../../src/sources/findSources';
import { withDataset } from '../../src/sources/gdal';
import { readRecords } from '../../src/sources/readRecords';
import { createTemporaryDirectory } from './temporaryDirectory';

/** LINZ's names for the classes that can affect the depth grid. */
const LAYER_NAMES = {
  M_COVR: 'coverage',
  DEPARE: 'depth-area',
  DRGARE: 'dredged-area',
  SOUNDG: 'sounding',
  LNDARE: 'land-area',
  SBDARE: 'seabed-area',
  UWTROC: 'underwater-awash-rock',
  WRECKS: 'wreck',
  HULKES: 'hulk',
  OBSTRN: 'obstruction',
  FSHFAC: 'fishing-facility',
  OFSPLF: 'offshore-platform',
  MARCUL: 'marine-farm-culture',
  UNSARE: 'unsurveyed-area',
  SLCONS: 'shoreline-construction',
  MORFAC: 'mooring-warping-facility',
  PONTON: 'pontoon',
  FLODOC: 'floating-dock',
  CAUSWY: 'causeway',
  DAMCON: 'dam',
  PILPNT: 'pile',
  PYLONS: 'pylon-bridge-support',
  BCNLAT: 'beacon-lateral',
  BCNCAR: 'beacon-cardinal',
  BCNISD: 'beacon-isolated-danger',
  BCNSAW: 'beacon-safe-water',
  BCNSPP: 'beacon-special-purpose-general',
  BRIDGE: 'bridge',
  PIPOHD: 'pipeline-overhead',
  CBLOHD: 'cable-overhead',
};
const GEOMETRY_NAMES = { point: 'points', line: 'polyline', polygon: 'polygons' };
const GEOMETRY_TYPES = { point: 'Point', line: 'MultiLineString', polygon: 'Polygon' };
const SCALES = { 3: '190k-1350k', 4: '122k-190k', 5: '14k-122k' };
const CODE_COLUMN_PATTERN = /^(cat...|watlev)$/i;

/** Returns a directory with each S-57 cell as one page of each layer, as `charts fetch` saves them. */
export async function rewriteAsLinzLayers(cellDirectory) {
  const directory = createTemporaryDirectory();
  for (const cell of await findSources([cellDirectory], createTemporaryDirectory())) {
    await rewriteCell(cell.path, directory);
  }
  return directory;
}

async function rewriteCell(cellPath, directory) {
  const cellName = path.parse(cellPath).name;
  await withDataset(cellPath, async (dataset) => {
    for (const { name } of dataset.layers) {
      if (!LAYER_NAMES[name]) continue;
      const featuresByType = {};
      await readRecords(dataset, name, [], (record) => {
        (featuresByType[record.type] ??= []).push(toLinzFeature(record));
      });
      for (const [type, features] of Object.entries(featuresByType)) {
        const layerName = `${LAYER_NAMES[name]}-${GEOMETRY_NAMES[type]}-hydro-${SCALES[cellName[2]]}`;
        writeFileSync(
          path.join(directory, `${layerName}-page-${cellName}.geojson`),
          JSON.stringify({ type: 'FeatureCollection', features }),
        );
      }
    }
  });
}

/** LINZ has lower-case columns, codes as strings, and one point with a depth for each sounding. */
function toLinzFeature({ type, paths, columns: { z: depth, ...columns } }) {
  const lines = paths.map((coordinates) =>
    Array.from({ length: coordinates.length / 2 }, (_, index) => [
      coordinates[2 * index],
      coordinates[2 * index + 1],
    ]),
  );
  const entries = Object.entries(columns).map(([name, value]) => [
    name.toLowerCase(),
    CODE_COLUMN_PATTERN.test(name) ? String(value) : value,
  ]);
  return {
    type: 'Feature',
    geometry: { type: GEOMETRY_TYPES[type], coordinates: type === 'point' ? lines[0][0] : lines },
    properties: { ...Object.fromEntries(entries), depth },
  };
}

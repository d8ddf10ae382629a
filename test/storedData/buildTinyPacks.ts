import { buildBasePack } from '@fishing-chart/charts/base/buildBasePack';
import { buildCharts } from '@fishing-chart/charts/buildCharts';
import { writeFileAtomically } from '@fishing-chart/charts/writeFileAtomically';
import { writePracticeTides } from '@fishing-chart/dev/conditions/practiceTides';
import { createPoint, createRectangle } from '@fishing-chart/dev/practice/linzFeatures';
import { join } from 'node:path';
import { SNAPSHOT_TIME_MS } from './snapshotSettings';

const ISLAND = createRectangle([174.81, -36.8, 174.82, -36.79]);
const CREDIT = 'Invented for tests';

const FEATURES_BY_PATH = {
  'chart/depth-area-polygon-hydro-122k-190k.geojson': [
    createRectangle([174.79, -36.81, 174.83, -36.78], { drval1: 12 }),
  ],
  'chart/land-area-polygon-hydro-122k-190k.geojson': [ISLAND],
  'chart/underwater-awash-rock-points-hydro-122k-190k.geojson': [
    createPoint({ lat: -36.785, lon: 174.795 }),
  ],
  'chart/pile-points-hydro-122k-190k.geojson': [createPoint({ lat: -36.807, lon: 174.795 })],
  'base/land/island.geojson': [ISLAND],
  'base/closed-areas/reserves.geojson': [
    createRectangle([174.82, -36.8, 174.83, -36.79], { Name: 'Practice Marine Reserve' }),
  ],
};

/** Builds a region and a base pack of one invented island, with a rock, a pile, a reserve and tides. */
export async function buildTinyPacks(sourceDirectory: string, outputDirectory: string) {
  for (const [path, features] of Object.entries(FEATURES_BY_PATH)) {
    const collection = { type: 'FeatureCollection', source: CREDIT, date: '2027-01-01', features };
    await writeFileAtomically(join(sourceDirectory, path), JSON.stringify(collection));
  }
  await writeFileAtomically(
    join(sourceDirectory, 'base/places/places.csv'),
    'name,feat_type,latitude,longitude\nPractice Island,Island,-36.795,174.815\n',
  );
  await writePracticeTides(
    join(sourceDirectory, 'base/tides'),
    [{ name: 'Practice Wharf', lat: -36.8, lon: 174.8 }],
    SNAPSHOT_TIME_MS,
  );

  await buildCharts({
    sourcePaths: [join(sourceDirectory, 'chart')],
    outputDirectory,
    regions: { id: 'practice-island', name: 'Practice Island' },
    credit: CREDIT,
  });
  await buildBasePack({
    sourceDirectory: join(sourceDirectory, 'base'),
    outputDirectory,
    credit: CREDIT,
  });
}

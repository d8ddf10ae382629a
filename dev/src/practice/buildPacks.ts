// Usage: buildPacks.ts WORK_DIRECTORY [REFERENCE_DIRECTORY]. Writes to WORK_DIRECTORY/packs.
import { buildBasePack, readLand } from '@fishing-chart/charts/base/buildBasePack';
import { buildCharts } from '@fishing-chart/charts/buildCharts';
import path from 'node:path';
import { writePracticeBaseSource } from './practiceBasePack';
import { writePracticeLayers } from './practiceChart';
import { AUCKLAND_REGION, WAIHEKE_REGION } from './practicePositions';
import { STARTER_SOURCE } from './starterSource';

const [workDirectory, referenceDirectory] = process.argv.slice(2);
if (!workDirectory) throw new Error('WORK_DIRECTORY is required.');
const outputDirectory = path.join(workDirectory, 'packs');

const layersDirectory = path.join(workDirectory, 'layers');
await writePracticeLayers(layersDirectory, await readLand(STARTER_SOURCE.sourceDirectory));
await buildCharts({
  sourcePaths: [layersDirectory],
  outputDirectory,
  regions: [AUCKLAND_REGION, WAIHEKE_REGION],
  credit: 'Outline © OpenStreetMap contributors (ODbL)',
  notice: 'Practice chart: depths are invented',
});

if (referenceDirectory) {
  await buildCharts({
    sourcePaths: [path.join(referenceDirectory, 'charts/tauranga')],
    outputDirectory,
    regions: { id: 'tauranga', name: 'Tauranga' },
  });
  await buildBasePack({ sourceDirectory: path.join(referenceDirectory, 'base'), outputDirectory });
} else {
  const sourceDirectory = path.join(workDirectory, 'base');
  await writePracticeBaseSource(sourceDirectory);
  await buildBasePack({ sourceDirectory, outputDirectory, credit: STARTER_SOURCE.credit });
}

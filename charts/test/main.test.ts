import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readCatalogue } from '../src/packs/packDirectory';
import { createRectangle, HARBOR_SCALE, writeLayers } from './support/layers';
import { createTemporaryDirectory } from './support/temporaryDirectory';

const MAIN_PATH = path.join(import.meta.dirname, '../src/main.ts');

function runCharts(args, userDirectory = createTemporaryDirectory()) {
  return spawnSync(process.execPath, ['--import', 'tsx', MAIN_PATH, ...args], {
    env: { ...process.env, INIT_CWD: userDirectory, LINZ_API_KEY: '' },
    encoding: 'utf8',
  });
}

test("build resolves paths against the user's directory and covers sources across 180°", async () => {
  const directory = createTemporaryDirectory();
  const depthAreas = [
    [-180, -44, -179.9, -43.9],
    [179.9, -44, 180, -43.9],
  ].map((bounds) => createRectangle(bounds, { drval1: 10 }));
  writeLayers(
    { [HARBOR_SCALE]: { 'depth-area-polygon': depthAreas } },
    path.join(directory, 'source'),
  );

  const result = runCharts(
    ['build', 'source', '--out', 'packs', '--region', 'Rēkohu Rise'],
    directory,
  );

  expect(result).toMatchObject({ status: 0, stdout: '' });
  const bounds = [179.9, -44, 180.1, -43.9].map((degrees) => expect.closeTo(degrees, 4));
  expect((await readCatalogue(path.join(directory, 'packs'))).regions).toMatchObject([
    { id: 'rekohu-rise', name: 'Rēkohu Rise', bounds },
  ]);
});

test.each([
  [['build', 'missing', '--out', 'packs'], /^\S+missing does not exist\n$/],
  [['fetch', '--out', 'sources'], /^Set LINZ_API_KEY .*\n$/],
])('%j is refused in one line', (args, message) => {
  expect(runCharts(args)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});

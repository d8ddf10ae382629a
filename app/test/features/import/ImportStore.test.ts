import { expect, test } from 'vitest';
import { ImportStore } from '../../../src/features/import/ImportStore';
import { ManualClock } from '../../support/ManualClock';
import { openSpotStore } from '../../support/spotStore';

const TWENTY_SNAPPER = Array.from(
  { length: 20 },
  (_, index) => `Snapper -36.7, 175.${10 + index}`,
).join('\n');

async function openImport(documents = {}) {
  const spots = await openSpotStore([{ name: 'Earlier spot' }]);
  const closedAreas = { load: async () => {}, isFishingBannedAt: ({ lon }) => lon < 175.125 };
  const store = new ImportStore({ clock: new ManualClock(), documents }, spots, closedAreas);
  async function importText(text) {
    await store.previewText(text);
    await store.importMarks();
  }
  return { spots, store, importText };
}

test('a preview saves nothing', async () => {
  const { spots, store } = await openImport();
  await store.previewText(TWENTY_SNAPPER);
  expect(await spots.getAllSpots()).toHaveLength(1);
});

test('twenty marks of one name, imported twice, are twenty spots', async () => {
  const { spots, importText } = await openImport();
  await importText(TWENTY_SNAPPER);
  await importText(TWENTY_SNAPPER);
  expect(await spots.getAllSpots()).toHaveLength(21);
});

test('an import ends with the count of marks in no-fishing areas', async () => {
  const { store, importText } = await openImport();
  await importText(TWENTY_SNAPPER);
  expect(store.state).toMatchObject({ step: 'done', noFishingCount: 3 });
});

test('undo removes the whole import and nothing else, also after leaving the screen', async () => {
  const { spots, store, importText } = await openImport();
  await importText(TWENTY_SNAPPER);
  store.resetState();

  await store.undoLastImport();

  expect(await spots.getAllSpots()).toMatchObject([{ name: 'Earlier spot' }]);
});

test('doubtful positions can take their other reading', async () => {
  const { store } = await openImport();
  await store.previewText('Reef S36.30000 E175.15000');

  await store.showPreview(store.state.file, true);

  expect(store.state.newMarks).toMatchObject([{ position: { lat: -36.5, lon: 175.25 } }]);
});

test.each([
  ['a canceled picker', null, null],
  ['an oversized file', { name: 'a.gpx', bytes: null }, expect.stringContaining('over 50 MB')],
])('%s returns to the first step', async (_description, document, refusal) => {
  const { store } = await openImport({ pickDocument: async () => document });
  await store.previewPickedFile();
  expect(store.state).toEqual({ step: 'choose', refusal });
});

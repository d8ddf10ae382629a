import { createCatchFields } from '@fishing-chart/core/test-support/catchFields';
import { beforeEach, expect, test } from 'vitest';
import { KeyValueStore } from '../../../src/data/KeyValueStore';
import { loadCatchDraft } from '../../../src/features/catches/form/catchDraft';
import {
  createCatchFormSchema,
  pickEditedFields,
} from '../../../src/features/catches/form/catchFormSchema';
import { UnsavedCatchStore } from '../../../src/features/catches/form/UnsavedCatchStore';
import { LOW_WATER_MS, openCatchStores } from '../../support/catchStores';

const AT_SEA = { fix: { lat: -36.8, lon: 174.8 }, nowMs: LOW_WATER_MS };
const AT_HOME = { fix: { lat: -36.9, lon: 174.7 }, nowMs: Date.UTC(2026, 11, 22) };

let catches, keyValues, spots;
beforeEach(async () => {
  const stores = await openCatchStores();
  ({ catches, spots } = stores);
  keyValues = await KeyValueStore.open(stores.records.database);
});

async function storeChanges(changes, catchId?) {
  const request = { ...AT_SEA, catchId, unsavedForm: null };
  const { original, values } = await loadCatchDraft(catches, spots, request);
  const store = await UnsavedCatchStore.open(keyValues);
  await store.storeForm({ catchId, original, values: { ...values, ...changes } });
  return store;
}

async function loadDraftAfterRestart(catchId?) {
  const { form } = await UnsavedCatchStore.open(keyValues);
  return loadCatchDraft(catches, spots, { ...AT_HOME, catchId, unsavedForm: form });
}

test('a resumed form has what was typed, even if it is invalid', async () => {
  await storeChanges({ lengthCm: '4o' });

  expect((await loadDraftAfterRestart()).values.lengthCm).toBe('4o');
});

test('a form resumed at home keeps the time and place at which it was opened', async () => {
  await storeChanges({ species: 'Snapper' });

  expect((await loadDraftAfterRestart()).values).toMatchObject({
    caughtAtMs: AT_SEA.nowMs,
    placeChoice: { place: { position: AT_SEA.fix } },
  });
});

test('a resumed edit does not overwrite a field that synced while the app was closed', async () => {
  const { id } = await catches.createCatch(createCatchFields());
  await storeChanges({ note: 'On the drop' }, id);
  await catches.updateCatch(id, { weightKg: 3 });

  const { original, values } = await loadDraftAfterRestart(id);

  const input = createCatchFormSchema(() => AT_HOME.nowMs).parse(values);
  expect(pickEditedFields(input, original)).toEqual({ note: 'On the drop' });
});

test('the form of another catch is not resumed', async () => {
  const { id } = await catches.createCatch(createCatchFields());
  await storeChanges({ note: 'On the drop' }, id);

  expect((await loadDraftAfterRestart()).isResumed).toBe(false);
});

test('a cleared form is not resumed', async () => {
  const store = await storeChanges({ note: 'On the drop' });
  await store.clearForm();

  expect((await loadDraftAfterRestart()).isResumed).toBe(false);
});

test('an unreadable form does not stop the store opening', async () => {
  await storeChanges({ caughtAtMs: NaN });

  expect((await loadDraftAfterRestart()).isResumed).toBe(false);
});

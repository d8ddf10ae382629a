import { autorun } from 'mobx';
import { expect, test } from 'vitest';
import { PreferencesStore } from '../../../src/features/preferences/PreferencesStore';
import { openSpotRecords } from '../../support/spotRecords';

test('an observer of one preference runs only when that one changes', async () => {
  const preferences = await PreferencesStore.open((await openSpotRecords()).records);
  const observedDepthsM = [];
  autorun(() => observedDepthsM.push(preferences.safeDepthM));

  await preferences.update({ depthUnit: 'ft' });
  await preferences.update({ safeDepthM: 3 });

  expect(observedDepthsM).toEqual([2, 3]);
});

test('a choice survives reopening', async () => {
  const { records } = await openSpotRecords();
  await (await PreferencesStore.open(records)).update({ speedUnit: 'km/h' });

  expect((await PreferencesStore.open(records)).speedUnit).toBe('km/h');
});

test.each([0.4, 31, NaN])('refuses a safe depth of %d m', async (safeDepthM) => {
  const preferences = await PreferencesStore.open((await openSpotRecords()).records);

  await expect(preferences.update({ safeDepthM })).rejects.toThrow('safeDepthM');
});

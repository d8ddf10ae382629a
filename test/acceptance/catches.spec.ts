import { RULER_PICTURE_MARKS } from '@fishing-chart/dev/catches/rulerPicture';
import { readStoredFieldsById } from '@fishing-chart/server/test-support/syncRecords';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { chooseChip, getSavedCatches, saveCatch, tapMarks } from '../support/catches';
import { expect, test } from '../support/fixtures';

test('check 9: a catch logged offline keeps its photo pending, and both sync with signal', async ({
  phone,
  site,
}) => {
  const { page } = phone;
  const user = await phone.signIn();
  const readServerCatches = () => readStoredFieldsById(site.backend.context, user.id, 'catch');
  await phone.simulate({ hasSignal: false });

  await phone.pressButton('Log a catch');
  await chooseChip(phone, 'Snapper');
  await phone.pressButton('Take a photo');
  await phone.pressButton('Take photo');
  await saveCatch(phone);
  await phone.launchApp();
  await phone.openTab('Stats');
  await phone.pressButton('Catch log');

  await expect(page.getByLabel('Catch photo')).toBeVisible();
  await expect(page.getByText('Photo waiting to upload')).toBeVisible();
  expect(await readServerCatches()).toEqual({});

  await phone.simulate({ hasSignal: true });

  await expect(page.getByText('Photo waiting to upload')).toHaveCount(0);
  const [{ id }] = await getSavedCatches(phone);
  expect(await readServerCatches()).toMatchObject({ [id]: { species: 'Snapper' } });
  expect(existsSync(join(site.mediaDirectory, `catches/${user.id}/${id}.jpg`))).toBe(true);
});

test('check 10: Stats counts five catches of two species and shows the longest of each', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.signIn();
  await phone.openTab('Stats');
  await expect(page.getByText('Log your first catch to see stats.')).toBeVisible();

  for (const [species, lengthCm] of [
    ['Snapper', '35'],
    ['Kingfish', '98'],
    ['Snapper', '61'],
    ['Kingfish', '104'],
    ['Snapper', '42'],
  ]) {
    await phone.pressButton('Log catch');
    await chooseChip(phone, species);
    await phone.fillField('Length', lengthCm);
    await saveCatch(phone);
  }

  await expect(page.getByRole('group', { name: 'Catches 5' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Snapper: 3' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Kingfish: 2' })).toBeVisible();
  const personalBests = page.getByRole('region', { name: 'Personal bests' }).getByRole('button');
  await expect(personalBests).toHaveText([/^Snapper · 61 cm/, /^Kingfish · 104 cm/]);
});

test('check 11: a card measures a 300 mm ruler within 10 %, flagged as an estimate', async ({
  phone,
}) => {
  await phone.signIn();
  await phone.page.evaluate(() => window.phone.device.camera.showPicture('ruler'));
  await phone.pressButton('Log a catch');
  await chooseChip(phone, 'Snapper');
  await phone.pressButton('Measure with the camera');
  await phone.pressButton('Freeze');

  // Every miss errs the same way: the card is marked short and the ruler long.
  await tapMarks(phone, RULER_PICTURE_MARKS, [
    [3, 2],
    [-2, -2],
    [2, -3],
    [-3, 2],
  ]);
  await expect(phone.page.getByText(/Likely error ±\d cm/)).toBeVisible();
  await phone.pressButton('Use length');

  await expect(phone.page.getByText('cm (estimate)', { exact: true })).toBeVisible();
  await saveCatch(phone);
  const [{ length }] = await getSavedCatches(phone);
  expect(length.isEstimate).toBe(true);
  expect(Math.abs(length.valueCm - 30)).toBeLessThanOrEqual(3);
});

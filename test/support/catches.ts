import type { CatchFields } from '@fishing-chart/core/api/catch';
import { createCatchFields } from '@fishing-chart/core/test-support/catchFields';
import { expect } from '@playwright/test';
import type { Phone } from './Phone';

/** Saves catches without the screens and returns their ids. */
export function createCatches(phone: Phone, catches: Partial<CatchFields>[]) {
  return phone.page.evaluate(
    (records) => window.phone.root.accountStores.catchLog.catches.collection.createMany(records),
    catches.map((fields) => createCatchFields(fields)),
  );
}

export function getSavedCatches(phone: Phone) {
  return phone.page.evaluate(() =>
    window.phone.root.accountStores.catchLog.catches.findCatches(''),
  );
}

export function getUnsavedForm(phone: Phone) {
  return phone.page.evaluate(() => window.phone.root.accountStores.catchLog.unsavedCatch.form);
}

export function readLocalPhoto(phone: Phone, photoId: string) {
  return phone.page.evaluate(
    (photoId) => window.phone.root.accountStores.catchLog.photoLibrary.readLocalPhoto(photoId),
    photoId,
  );
}

export async function restartAfterWrites(phone: Phone) {
  // The database runs statements in order, so a read resolves after every earlier write.
  await getSavedCatches(phone);
  await phone.launchApp();
}

export async function chooseChip(phone: Phone, name: string) {
  await phone.page.getByRole('checkbox', { name, exact: true }).click();
}

export async function saveCatch(phone: Phone) {
  await phone.pressButton('Save');
  await expect(phone.getButton('Save')).toHaveCount(0);
}

export async function pickFromGallery(phone: Phone, buffer: Buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Gallery');
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** `marks` are fractions of the frozen frame. Each tap misses by the matching `errorsPx`. */
export async function tapMarks(phone: Phone, marks: { x: number; y: number }[], errorsPx = []) {
  const frame = phone.page.getByRole('img', { name: 'Frozen frame' });
  for (const [index, { x, y }] of marks.entries()) {
    const { width, height } = await frame.boundingBox();
    const [errorX, errorY] = errorsPx[index] ?? [0, 0];
    await frame.click({ position: { x: x * width + errorX, y: y * height + errorY } });
  }
}

import type { SpotFields } from '@fishing-chart/core/api/spot';
import type { Phone } from './Phone';

type NewSpot = Pick<SpotFields, 'name' | 'position'> & Partial<SpotFields>;

/** Saves spots without the screens and returns their ids. */
export function createSpots(phone: Phone, spots: NewSpot[]) {
  const defaults = { type: 'fishing', depthM: null, note: '', createdAtMs: Date.now() } as const;
  return phone.page.evaluate(
    (records) => window.phone.root.accountStores.spots.collection.createMany(records),
    spots.map((spot) => ({ ...defaults, ...spot })),
  );
}

export function getSavedSpots(phone: Phone) {
  return phone.page.evaluate(() => window.phone.root.accountStores.spots.getAllSpots());
}

export function getSpotRow(phone: Phone, name: string) {
  return phone.page
    .getByRole('button')
    .filter({ has: phone.page.getByText(name, { exact: true }) });
}

/** Opens Spot Detail from the Spots tab and returns its panel. */
export async function openSpot(phone: Phone, name: string) {
  await phone.openTab('Spots');
  await getSpotRow(phone, name).click();
  return phone.page.getByRole('region', { name });
}

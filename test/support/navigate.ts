import { getDrawnFeatures } from './chart';
import type { Phone } from './Phone';
import { openSpot } from './spots';

export function getNavigatePanel(phone: Phone, spotName: string) {
  return phone.page.getByRole('region', { name: `To ${spotName}` });
}

/** Taps through from the Spots tab to Navigate, and returns its panel. */
export async function goToSpot(phone: Phone, spotName: string, safeDepthText: string) {
  await openSpot(phone, spotName);
  await phone.pressButton('Go');
  await phone.fillField('Safe depth (m)', safeDepthText);
  await phone.pressButton('Find route');
  return getNavigatePanel(phone, spotName);
}

export async function countDrawnLegs({ page }: Phone) {
  return (await getDrawnFeatures(page, 'route-legs')).length;
}

export function getRoute({ page }: Phone) {
  return page.evaluate(() => window.phone.root.accountStores.activeRoute.route);
}

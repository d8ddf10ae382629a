import type { SpotFields } from '@fishing-chart/core/api/spot';
import type { Phone } from './Phone';
import { createSpots, openSpot } from './spots';
import { syncPhones } from './sync';

export const SHARED_SPOT = {
  name: 'Ōtata reef',
  position: { lat: -36.788, lon: 174.806 },
  depthM: 18,
  note: 'Fish it at dusk',
};

/** Signs in, saves and syncs a spot, and opens its Share sheet. */
export async function openShareSheet(phone: Phone, overrides: Partial<SpotFields> = {}) {
  const spot = { ...SHARED_SPOT, ...overrides };
  await phone.signIn();
  await createSpots(phone, [spot]);
  await syncPhones(phone);
  await openSpot(phone, spot.name);
  await phone.pressButton('Share');
}

/** Returns the text that reached the system share sheet, and the link that ends it. */
export async function sendLink(phone: Phone) {
  await phone.pressButton('Send a link');
  const text = await phone.page.evaluate(() => window.phone.simulator.outgoingTexts.at(-1));
  return { text, url: text.split('\n').at(-1) };
}

export async function openLink(phone: Phone, url: string) {
  await phone.page.evaluate((url) => window.phone.device.links.deliverUrl(url), url);
}

import { expect } from '@playwright/test';
import type { Phone } from './Phone';

export async function openAnchorWatch(phone: Phone) {
  await phone.pressButton('Chart tools');
  await phone.pressButton('Anchor watch');
}

export function getWatchBar({ page }: Phone) {
  return page.getByRole('region', { name: 'Anchor watch status' });
}

export async function armAnchorWatch(phone: Phone) {
  await openAnchorWatch(phone);
  await phone.pressButton('Arm');
  await expect(getWatchBar(phone)).toContainText('0 m from anchor · Radius 100 m');
}

export function listNotificationTitles({ page }: Phone) {
  return page.evaluate(() =>
    [...window.phone.device.notifier.shownAlarms.values()].map(({ title }) => title),
  );
}

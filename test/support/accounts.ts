import { expect } from '@playwright/test';
import type { Phone } from './Phone';
import type { Site } from './Site';

export function getLatestCode(site: Site) {
  return site.backend.inbox.messages[0].text.match(/\d{6}/)[0];
}

export async function enterLatestCode(phone: Phone, site: Site) {
  const codeField = phone.page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(getLatestCode(site));
}

export async function acceptTerms(phone: Phone) {
  await phone.page.getByRole('checkbox', { name: 'I agree to the terms of use' }).click();
}

export async function signInWithPassword(phone: Phone, email: string, password: string) {
  await phone.fillField('E-mail', email);
  await phone.fillField('Password', password);
  await phone.pressButton('Sign in');
}

export async function expectSignedInAs(phone: Phone, displayName: string) {
  await phone.page.waitForFunction(() => !!window.phone.root.accountStores);
  const user = await phone.page.evaluate(() => window.phone.root.deviceStores.session.user);
  expect(user.displayName).toBe(displayName);
}

export async function openSettings(phone: Phone) {
  await phone.openTab('Spots');
  await phone.pressButton('Settings');
}

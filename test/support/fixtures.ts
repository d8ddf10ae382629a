import { test as baseTest, expect } from '@playwright/test';
import { Phone } from './Phone';
import { Site } from './Site';

interface Fixtures {
  site: Site;
  /** Returns another freshly installed, signed-out phone. */
  openPhone: () => Promise<Phone>;
  phone: Phone;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  async site({}, use) {
    const site = await Site.start();
    await use(site);
    await site.close();
  },

  async openPhone({ browser, site }, use) {
    const phones: Phone[] = [];
    await use(async () => {
      const context = await browser.newContext();
      const phone = new Phone(await context.newPage(), site);
      phones.push(phone);
      await phone.launchApp();
      return phone;
    });
    for (const phone of phones) await phone.page.context().close();
    expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
  },

  async phone({ openPhone }, use) {
    await use(await openPhone());
  },
});

export { expect };

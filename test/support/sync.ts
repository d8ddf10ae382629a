import type { Phone } from './Phone';

/** Runs a round of sync on each phone in turn, and rejects if one fails. */
export async function syncPhones(...phones: Phone[]) {
  for (const { page } of phones) {
    await page.evaluate(() => window.phone.root.accountStores.sync.flushRecords());
  }
}

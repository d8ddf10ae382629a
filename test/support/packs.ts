import { AUCKLAND_REGION } from '@fishing-chart/dev/practice/practicePositions';
import type { Phone } from './Phone';

/** Downloads a region and the base pack without the screens. */
export async function installRegion({ page }: Phone, regionId = AUCKLAND_REGION.id) {
  await page.evaluate(async (regionId) => {
    const { packs, downloads } = window.phone.root.deviceStores!;
    await downloads.catalogueUpdater.refreshCatalogue();
    await downloads.enqueuePack(packs.catalogue!.regions.find((region) => region.id === regionId)!);
  }, regionId);
  await page.waitForFunction(
    () => window.phone.root.deviceStores!.downloads.downloads.length === 0,
  );
  await page.evaluate(() => window.phone.root.deviceStores!.closedAreas.load());
}

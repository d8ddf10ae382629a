import { beforeEach, expect, it } from 'vitest';
import { BUNDLED_BASE_PACK } from '../../../src/features/downloads/bundledBasePack';
import { createBasePack, createRegion, DownloadFixture } from './downloadFixture';

let app: DownloadFixture;

beforeEach(async () => {
  app = new DownloadFixture();
  await app.launchApp();
});

it('installs the committed base pack, whose files match its catalogue', async () => {
  await app.packs.installBundledBasePack(BUNDLED_BASE_PACK);
  expect(await app.files.exists(app.packs.basePack.paths.coastline)).toBe(true);
});

it('has no base pack when copying the bundled one fails', async () => {
  app.files.capacityBytes = 0;
  await expect(app.packs.installBundledBasePack(BUNDLED_BASE_PACK)).rejects.toThrow('ENOSPC');
  expect(app.packs.basePack).toBeNull();
});

it("replaces an older app version's bundled base pack", async () => {
  await app.packs.installBundledBasePack({ ...BUNDLED_BASE_PACK, version: 'older' });
  await app.packs.installBundledBasePack(BUNDLED_BASE_PACK);
  expect(app.packs.basePack.version).toBe(BUNDLED_BASE_PACK.version);
});

it('keeps a downloaded base pack in preference to the bundled one', async () => {
  await app.installPack(createBasePack('downloaded'));
  await app.launchApp();
  await app.packs.installBundledBasePack(BUNDLED_BASE_PACK);
  expect(app.packs.basePack.version).toBe('downloaded');
});

it('forgets packs whose files are gone, as after a restore from backup', async () => {
  await app.installPack(createRegion('gulf'));
  await app.installPack(createBasePack('downloaded'));
  app.files.contents.clear();
  await app.launchApp();
  expect([app.packs.regions, app.packs.basePack]).toEqual([[], null]);
});

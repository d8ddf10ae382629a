import { MINUTE_MS, SECOND_MS } from '@fishing-chart/core/time/durations';
import { beforeEach, describe, expect, it } from 'vitest';
import { createBasePack, createRegion, DownloadFixture } from './downloadFixture';

const gulf = createRegion('gulf');
const updatedGulf = createRegion('gulf', '2');
const sounds = createRegion('sounds');

let app: DownloadFixture;

beforeEach(async () => {
  app = new DownloadFixture();
  await app.launchApp();
});

async function failRepeatedly(attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await app.failTransfers();
    await app.clock.advance(MINUTE_MS);
  }
}

describe('downloading', () => {
  it('goes from queued through downloading to ready', async () => {
    await app.enqueuePack(gulf);
    expect(app.getStatus(gulf).state).toBe('queued');
    await app.deliverBytes(0.7);
    expect(app.getStatus(gulf)).toMatchObject({
      state: 'downloading',
      progress: 0.7,
      isInstalled: false,
    });
    await app.deliverBytes(1);
    expect(app.getStatus(gulf).state).toBe('ready');
  });

  it('hands the whole queue to the platform, so that it continues in the background', async () => {
    await app.enqueuePack(gulf);
    await app.enqueuePack(sounds);
    expect(app.platform.activeTransfers).toHaveLength(4);
  });

  it('records both of two regions that finish together', async () => {
    await app.enqueuePack(gulf);
    await app.installPack(sounds);
    await app.launchApp();
    expect(app.packs.regions.map(({ id }) => id)).toEqual(['gulf', 'sounds']);
  });

  it("brings the catalogue's base pack along", async () => {
    app.catalogue = { ...app.catalogue, base: createBasePack('2') };
    await app.downloads.catalogueUpdater.refreshCatalogue();
    await app.installPack(gulf);
    expect(app.packs.basePack.version).toBe('2');
  });

  it('installs files that finished while the app was closed', async () => {
    await app.enqueuePack(gulf);
    app.platform.detachListeners();
    await app.deliverBytes(1);
    await app.launchApp();
    expect(app.getStatus(gulf).state).toBe('ready');
  });
});

describe('pause, cancel and delete', () => {
  it('stays paused, with its progress, through a restart', async () => {
    await app.enqueuePack(gulf);
    await app.deliverBytes(0.4);
    await app.downloads.pauseDownload(gulf);
    await app.launchApp();
    await app.clock.advance(5 * MINUTE_MS);
    expect(app.getStatus(gulf)).toMatchObject({ state: 'paused', progress: 0.4 });
    expect(app.platform.activeTransfers).toEqual([]);
  });

  it('resumes even before the pause has finished', async () => {
    await app.enqueuePack(gulf);
    await Promise.all([app.downloads.pauseDownload(gulf), app.downloads.resumeDownload(gulf)]);
    await app.clock.advance(0);
    await app.deliverBytes(1);
    expect(app.getStatus(gulf).state).toBe('ready');
  });

  it('leaves no file or transfer after a cancel', async () => {
    await app.enqueuePack(gulf);
    await app.deliverBytes(0.4);
    await app.downloads.cancelDownload(gulf);
    expect([app.files.contents.size, app.platform.transfers.size]).toEqual([0, 0]);
  });

  it('deletes only the given region', async () => {
    await app.installPack(gulf);
    await app.installPack(sounds);
    await app.downloads.deleteRegion(gulf);
    expect([...app.files.contents.keys()]).toEqual(Object.values(app.packs.regions[0].paths));
    expect(app.getStatus(gulf).state).toBe('none');
  });
});

describe('bad signal', () => {
  it('waits indefinitely without signal, and retries as soon as it returns', async () => {
    await app.enqueuePack(gulf);
    await app.deliverBytes(0.7);
    await app.setSignal(false);
    await failRepeatedly(20);
    await app.failTransfers();
    expect(app.getStatus(gulf)).toMatchObject({ state: 'waiting', progress: 0.7 });

    await app.setSignal(true);
    expect(app.platform.activeTransfers).toHaveLength(2);
  });

  it('hands a waiting download back to the platform on leaving the foreground', async () => {
    await app.enqueuePack(gulf);
    await app.failTransfers();
    app.setForeground(false);
    await app.clock.advance(0);
    expect(app.platform.activeTransfers).toHaveLength(2);
  });

  it('pauses and resumes a stalled transfer', async () => {
    await app.enqueuePack(gulf);
    await app.deliverBytes(0.5);
    await app.clock.advance(45 * SECOND_MS);
    expect(app.platform.activeTransfers).toHaveLength(0);
    await app.clock.advance(2 * SECOND_MS);
    expect(app.platform.activeTransfers).toHaveLength(2);
  });

  it('does not take a slow transfer for a stalled one', async () => {
    await app.enqueuePack(gulf);
    for (const fraction of [0.1, 0.2, 0.3]) {
      await app.deliverBytes(fraction);
      await app.clock.advance(40 * SECOND_MS);
      expect(app.getStatus(gulf).state).toBe('downloading');
    }
  });

  it('fails when a reachable server keeps sending nothing', async () => {
    await app.enqueuePack(gulf);
    await failRepeatedly(10);
    expect(app.getStatus(gulf).failure).toBe('unavailable');
  });
});

describe('a corrupt file', () => {
  beforeEach(async () => {
    await app.enqueuePack(gulf);
    await app.deliverBytes(1, { isCorrupt: true });
    await app.clock.advance(2 * SECOND_MS);
  });

  it('is downloaded again', async () => {
    expect(app.packs.regions).toEqual([]);
    await app.deliverBytes(1);
    expect(app.getStatus(gulf).state).toBe('ready');
  });

  it('fails the second time, and still says so after a restart', async () => {
    await app.deliverBytes(1, { isCorrupt: true });
    await app.launchApp();
    expect(app.getStatus(gulf)).toMatchObject({ failure: 'corrupt', isInstalled: false });
  });
});

describe('free space', () => {
  it('accepts exactly 1.2 times the size', async () => {
    app.files.capacityBytes = 1_200_000;
    await app.installPack(gulf);
    expect(app.getStatus(gulf).state).toBe('ready');
  });

  it('refuses one byte less', async () => {
    app.files.capacityBytes = 1_199_999;
    await expect(app.enqueuePack(gulf)).rejects.toThrow('Not enough space. Free up 0.1 MB');
  });

  it('counts the rest of the queue, but not the bytes already received', async () => {
    app.files.capacityBytes = 2_000_000;
    await app.enqueuePack(gulf);
    await app.deliverBytes(0.5);
    await expect(app.enqueuePack(sounds)).rejects.toThrow('Free up 0.4 MB');
  });

  it('gives the space back when the disk fills during a download', async () => {
    await app.enqueuePack(gulf);
    await app.deliverBytes(0.5);
    app.files.capacityBytes = 500_000;
    await app.failTransfers();
    expect(app.getStatus(gulf).failure).toBe('storageFull');
    expect(app.files.contents.size).toBe(0);
  });
});

describe('an update', () => {
  beforeEach(() => app.installPack(gulf));

  it('is offered when the version differs', () => {
    expect(app.getStatus(updatedGulf).state).toBe('outdated');
  });

  it('fetches only the files that changed', async () => {
    await app.enqueuePack(updatedGulf);
    expect([...app.platform.transfers.keys()]).toEqual([updatedGulf.files.tiles.name]);
  });

  it('leaves the old version whole when it is cancelled', async () => {
    await app.enqueuePack(updatedGulf);
    await app.deliverBytes(0.9);
    await app.downloads.cancelDownload(updatedGulf);
    await app.launchApp();
    expect(app.getStatus(gulf).state).toBe('ready');
  });

  it('removes the old files once it is installed', async () => {
    await app.installPack(updatedGulf);
    const { grid, tiles } = updatedGulf.files;
    expect(await app.files.listDirectory('packs')).toEqual([grid.name, tiles.name]);
  });
});

describe('the catalogue', () => {
  it('is kept for a launch without signal', async () => {
    app.catalogue = { ...app.catalogue, regions: [gulf] };
    await app.downloads.catalogueUpdater.refreshCatalogue();
    await app.launchApp();
    expect(app.packs.catalogue.regions).toEqual([gulf]);
  });

  it('asks for an app update when its format is newer', async () => {
    app.catalogue = { formatVersion: 99 };
    await app.downloads.catalogueUpdater.refreshCatalogue();
    expect(app.downloads.catalogueUpdater.errorMessage).toContain('Update the app');
  });
});

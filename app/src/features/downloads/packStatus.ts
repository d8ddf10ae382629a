import type { RegionPack } from '@fishing-chart/core/api/catalogue';
import type { DownloadQueue } from './DownloadQueue';
import type { DownloadFailure, DownloadState } from './PackDownload';
import { isRegionPack, type Pack } from './packFiles';
import type { PackLibrary } from './PackLibrary';

export interface PackStatus {
  state: DownloadState | 'none' | 'ready' | 'outdated';
  /** Whether some version of the pack is usable now. */
  isInstalled: boolean;
  /** From 0 to 1 while a download is pending; otherwise null. */
  progress: number | null;
  failure?: DownloadFailure;
}

interface PackStores {
  packs: PackLibrary;
  downloads: DownloadQueue;
}

const FAILURE_MESSAGES: Record<DownloadFailure, string> = {
  storageFull: 'The phone ran out of space. Free some up, then try again.',
  corrupt: 'The download arrived damaged. Try again, on another network if you can.',
  unavailable: 'The server couldn’t send this. Try again later.',
};

export function getPackName(pack: Pack): string {
  return isRegionPack(pack) ? pack.name : 'Tides, names and closed areas';
}

/** The catalogue's regions, then any on this device that it no longer lists. */
export function listRegions({ packs, downloads }: PackStores): RegionPack[] {
  const queuedRegions = downloads.downloads.map(({ pack }) => pack).filter(isRegionPack);
  const regions = [...(packs.catalogue?.regions ?? []), ...queuedRegions, ...packs.regions];
  return regions.filter(({ id }, index) => regions.findIndex((other) => other.id === id) === index);
}

export function getPackStatus({ packs, downloads }: PackStores, pack: Pack): PackStatus {
  const installedPack = isRegionPack(pack)
    ? packs.regions.find((region) => region.id === pack.id)
    : packs.basePack;
  const isInstalled = !!installedPack;
  const download = downloads.getDownload(pack);
  if (download) {
    const { state, failure, receivedBytes } = download;
    const progress = failure ? null : Math.min(1, receivedBytes / download.pack.sizeBytes);
    return { state, isInstalled, progress, failure };
  }
  if (!installedPack) return { state: 'none', isInstalled, progress: null };
  const state = installedPack.version === pack.version ? 'ready' : 'outdated';
  return { state, isInstalled, progress: null };
}

export function describePackStatus({ state, isInstalled, progress, failure }: PackStatus): string {
  const percent = `${Math.floor((progress ?? 0) * 100)}%`;
  const failureMessage = FAILURE_MESSAGES[failure ?? 'unavailable'];
  const descriptions: Record<PackStatus['state'], string> = {
    none: 'Not downloaded',
    queued: 'Queued',
    downloading: `Downloading ${percent}`,
    waiting: `Waiting for signal at ${percent}`,
    paused: `Paused at ${percent}`,
    ready: 'Ready',
    outdated: 'Update available',
    failed: isInstalled ? `${failureMessage} The version you have still works.` : failureMessage,
  };
  return descriptions[state];
}

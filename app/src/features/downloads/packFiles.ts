import type { BasePack, PackFile, RegionPack } from '@fishing-chart/core/api/catalogue';
import type { Files } from '../../device/files';

export type Pack = RegionPack | BasePack;

export const PACKS_DIRECTORY = 'packs';

/** Cannot collide with a region's ID, which has no underscore. */
const BASE_PACK_ID = 'base_pack';

export function isRegionPack(pack: Pack): pack is RegionPack {
  return 'id' in pack;
}

export function getPackId(pack: Pack): string {
  return isRegionPack(pack) ? pack.id : BASE_PACK_ID;
}

export function listPackFiles(pack: Pack): PackFile[] {
  return Object.values(pack.files);
}

/** A file exists at this path only after its hash has been verified. */
export function getVerifiedPath(file: PackFile): string {
  return `${PACKS_DIRECTORY}/${file.name}`;
}

export function getPartialPath(file: PackFile): string {
  return `${getVerifiedPath(file)}.part`;
}

export function getUrlPath(fileName: string): string {
  return `/charts/${fileName}`;
}

export async function isFileIntact(files: Files, path: string, file: PackFile): Promise<boolean> {
  return (await files.exists(path)) && (await files.computeSha256(path)) === file.sha256;
}

/** Moves the partial file to its verified path if its hash matches. Returns whether it did. */
export async function promotePartialFile(files: Files, file: PackFile): Promise<boolean> {
  const partialPath = getPartialPath(file);
  if (!(await isFileIntact(files, partialPath, file))) return false;
  await files.move(partialPath, getVerifiedPath(file));
  return true;
}

import type { BasePack, PackFile, RegionPack } from '@fishing-chart/core/api/catalogue';
import type { Files } from '../../device/files';

export type Pack = RegionPack | BasePack;

export const PACKS_DIRECTORY = 'packs';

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

export function getPackUrl(serverUrl: string, fileName: string): string {
  return `${serverUrl}/charts/${fileName}`;
}

/** Moves the partial file to its verified path if its hash matches. Returns whether it did. */
export async function promotePartialFile(files: Files, file: PackFile): Promise<boolean> {
  const partialPath = getPartialPath(file);
  if (!(await files.exists(partialPath))) return false;
  if ((await files.computeSha256(partialPath)) !== file.sha256) return false;
  await files.move(partialPath, getVerifiedPath(file));
  return true;
}

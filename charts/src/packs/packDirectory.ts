import {
  CATALOGUE_FILE_NAME,
  CATALOGUE_FORMAT_VERSION,
  catalogueSchema,
  type Catalogue,
  type PackFile,
} from '@fishing-chart/core/api/catalogue';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { writeFileAtomically } from '../writeFileAtomically';

const SHORT_HASH_LENGTH = 16;

function computeSha256(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Writes `content` as `<stem>.<hash>.<extension>`. No client sees it until a catalogue lists it. */
export async function writePackFile(
  directory: string,
  stem: string,
  extension: string,
  content: Uint8Array,
): Promise<PackFile> {
  const sha256 = computeSha256(content);
  const name = `${stem}.${sha256.slice(0, SHORT_HASH_LENGTH)}.${extension}`;
  await writeFileAtomically(path.join(directory, name), content);
  return { name, sizeBytes: content.byteLength, sha256 };
}

/** Derives the catalogue fields that depend on a pack's files alone. */
export function summarizePackFiles<Files extends Record<string, PackFile>>(files: Files) {
  const entries = Object.values(files);
  const hashes = entries.map((file) => file.sha256).sort();
  return {
    version: computeSha256(hashes.join()).slice(0, SHORT_HASH_LENGTH),
    sizeBytes: entries.reduce((sum, file) => sum + file.sizeBytes, 0),
    files,
  };
}

/** Returns an empty catalogue for a directory that has none. */
export async function readCatalogue(directory: string): Promise<Catalogue> {
  const filePath = path.join(directory, CATALOGUE_FILE_NAME);
  if (!existsSync(filePath)) return { formatVersion: CATALOGUE_FORMAT_VERSION, regions: [] };
  const text = await readFile(filePath, 'utf8');
  try {
    return catalogueSchema.parse(JSON.parse(text));
  } catch (cause) {
    throw new Error(`${filePath} is not a version ${CATALOGUE_FORMAT_VERSION} catalogue`, {
      cause,
    });
  }
}

/** Atomically replaces the given parts of the catalogue and keeps the rest. */
export async function updateCatalogue(
  directory: string,
  changes: Partial<Pick<Catalogue, 'regions' | 'base'>>,
): Promise<Catalogue> {
  const catalogue = catalogueSchema.parse({ ...(await readCatalogue(directory)), ...changes });
  const text = `${JSON.stringify(catalogue, null, 2)}\n`;
  await writeFileAtomically(path.join(directory, CATALOGUE_FILE_NAME), text);
  return catalogue;
}

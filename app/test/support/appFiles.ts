import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export function resolveAppPath(...segments: string[]): string {
  return resolve(import.meta.dirname, '../..', ...segments);
}

export function readAppFile(...segments: string[]): string {
  return readFileSync(resolveAppPath(...segments), 'utf8');
}

export function listMissingPaths(directory: string, paths: string[]): string[] {
  return paths.filter((path) => !existsSync(resolveAppPath(directory, path)));
}

/** Returns the first group of each match. Throws if there is none, so no test passes vacuously. */
export function extractAll(text: string, pattern: RegExp): string[] {
  const values = [...text.matchAll(pattern)].map((match) => match[1]);
  if (values.length === 0) throw new Error(`Nothing matches ${pattern}.`);
  return values;
}

/** Reads a string constant that a source file does not export. */
export function readConstant(path: string, name: string): string {
  return extractAll(readAppFile(path), new RegExp(`${name} = ['"](.+)['"]`, 'g'))[0];
}

import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const DEFAULT_DIRECTORY = resolve(import.meta.dirname, '../../../../shared/data');

/** Returns the directory of real data, or null when the default one is absent. */
export function findReferenceData(): string | null {
  const configured = process.env.REFERENCE_DATA;
  if (!configured) return existsSync(DEFAULT_DIRECTORY) ? DEFAULT_DIRECTORY : null;

  const directory = resolve(process.env.INIT_CWD ?? '.', configured);
  if (!existsSync(directory)) {
    throw new Error(`REFERENCE_DATA is ${configured}, which does not exist. Correct or unset it.`);
  }
  return directory;
}

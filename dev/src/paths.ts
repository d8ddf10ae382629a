import { resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(import.meta.dirname, '../..');
export const CACHE_DIRECTORY = resolve(ROOT_DIRECTORY, '.cache');

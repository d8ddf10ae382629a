import { cp } from 'node:fs/promises';
import path from 'node:path';
import { writePracticeTides } from '../conditions/practiceTides';
import { ROOT_DIRECTORY } from '../paths';
import { STARTER_SOURCE } from './starterSource';

const TIDE_STATIONS = [
  { name: 'Practice Auckland', lat: -36.836, lon: 174.783 },
  { name: 'Practice Tiritiri Matangi', lat: -36.61, lon: 174.88 },
  { name: 'Practice Mātiatia Bay', lat: -36.781, lon: 174.975 },
  { name: 'Practice Waiheke Channel', lat: -36.8, lon: 175.175 },
] as const;

/** Writes the starter's source with the Gulf's names, invented closed areas and invented tides. */
export async function writePracticeBaseSource(directory: string): Promise<void> {
  await cp(STARTER_SOURCE.sourceDirectory, directory, { recursive: true });
  await cp(path.join(ROOT_DIRECTORY, 'dev/data/practice'), directory, { recursive: true });
  await writePracticeTides(path.join(directory, 'tides'), TIDE_STATIONS, Date.now());
}

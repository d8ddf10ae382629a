import type { Catch } from '@fishing-chart/core/api/catch';
import { getBiteRating } from '@fishing-chart/core/bite/bitePeriods';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import { getDayStartMs } from '@fishing-chart/core/time/zones';
import type { ServerContext } from '@fishing-chart/server/context';
import { encodePhoto } from '@fishing-chart/server/media/encodePhoto';
import sharp from 'sharp';
import { drawFishPicture, type DrawnSpecies } from '../catches/fishPicture';
import { SAMPLE_SPOTS } from './sampleSpots';
import { seedRecords } from './seedRecords';

type SampleRow = [
  daysAgo: number,
  hour: number,
  spotName: string,
  species: DrawnSpecies,
  lengthCm: number,
  method: string,
  /** Each fish that was weighed also has a photo. */
  weightKg?: number,
];

const MIN_KEPT_LENGTH_CM = 32;

/** Those of the last 44 days fall within the sample trips. */
const SAMPLE_ROWS: SampleRow[] = [
  [2, 10.75, 'Lighthouse foul', 'Snapper', 64, 'Pilchard', 4.9],
  [2, 9.5, 'Lighthouse foul', 'Trevally', 44, 'Shellfish', 1.6],
  [2, 7.25, 'Channel edge', 'Kahawai', 53, 'Jig', 2.1],
  [2, 6.5, 'Channel edge', 'Snapper', 38, 'Soft bait', 1.1],
  [9, 10.25, 'Channel edge', 'Snapper', 29, 'Soft bait'],
  [9, 8, 'Outer bank', 'Gurnard', 41, 'Bonito', 0.7],
  [9, 6.75, 'Outer bank', 'Snapper', 45, 'Slider'],
  [9, 6.25, 'Outer bank', 'Snapper', 34, 'Slider'],
  [16, 11, 'Channel edge', 'Kahawai', 47, 'Soft bait'],
  [16, 8.5, 'Channel edge', 'Snapper', 36, 'Soft bait'],
  [16, 7, 'Channel edge', 'Snapper', 51, 'Soft bait'],
  [16, 6.25, 'Channel edge', 'Snapper', 31, 'Soft bait'],
  [30, 11.25, 'Outer bank', 'Gurnard', 37, 'Squid'],
  [30, 9.75, 'Outer bank', 'Snapper', 40, 'Squid'],
  [30, 7.5, 'Lighthouse foul', 'Kingfish', 78, 'Live bait'],
  [30, 6.5, 'Lighthouse foul', 'Snapper', 43, 'Pilchard'],
  [44, 10.5, 'Channel edge', 'Kahawai', 44, 'Jig'],
  [44, 9.25, 'Channel edge', 'Snapper', 33, 'Soft bait'],
  [44, 7.75, 'Lighthouse foul', 'Trevally', 36, 'Pilchard'],
  [44, 6.25, 'Lighthouse foul', 'Snapper', 39, 'Pilchard'],
  [85, 13, 'Worm beds', 'Snapper', 55, 'Slider'],
  [150, 12, 'Worm beds', 'Tarakihi', 39, 'Squid', 1],
  [185, 11, 'Worm beds', 'Gurnard', 35, 'Bonito'],
  [290, 17.5, 'Motuihe Channel', 'Kahawai', 50, 'Jig'],
  [320, 7, 'Tiri pinnacle', 'Kingfish', 102, 'Live bait', 13.2],
  [320, 8.5, 'Tiri pinnacle', 'Snapper', 47, 'Pilchard'],
];

function createSampleId(prefix: string, index: number): string {
  return `${prefix}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Sample Skipper's catches. The app fills in the tide phases once it has tide tables. */
export function createSampleCatches(nowMs: number): (Catch & { species: DrawnSpecies })[] {
  return SAMPLE_ROWS.map(([daysAgo, hour, spotName, species, valueCm, method, weightKg], index) => {
    const spot = SAMPLE_SPOTS.find(({ name }) => name === spotName);
    if (!spot) throw new Error(`No sample spot is named ${spotName}.`);
    const caughtAtMs = getDayStartMs(nowMs, 'Pacific/Auckland', -daysAgo) + hour * HOUR_MS;
    return {
      id: createSampleId('ca7c0000', index),
      species,
      length: { valueCm, isEstimate: false },
      weightKg: weightKg ?? null,
      photoId: weightKg ? createSampleId('f0700000', index) : null,
      place: { position: spot.position, spotId: spot.id },
      caughtAtMs,
      method,
      isKept: valueCm >= MIN_KEPT_LENGTH_CM,
      note: '',
      tidePhase: null,
      biteRating: getBiteRating(spot.position, caughtAtMs),
    };
  });
}

export async function seedSampleCatches(context: ServerContext, ownerId: string): Promise<void> {
  const catches = createSampleCatches(context.now());
  await seedRecords(context, ownerId, 'catch', catches);

  const storedIds = await context.photoStorage.listStoredPhotoIds(ownerId);
  for (const [index, { id: catchId, photoId, species }] of catches.entries()) {
    if (!photoId || storedIds.includes(photoId)) continue;
    const svg = drawFishPicture(species, ((index * 7) % 20) - 8);
    const photo = await encodePhoto(await sharp(Buffer.from(svg)).jpeg().toBuffer());
    await context.photoStorage.savePhoto({ ownerId, catchId, photoId }, photo);
  }
}

import type { Catch } from '@fishing-chart/core/api/catch';
import { writeCsv } from '@fishing-chart/core/marks/write/csv';
import { RefusedError } from '../../data/apiErrors';
import { UserFacingError } from '../../data/UserFacingError';
import type { ArchiveSource } from '../export/archive';
import type { SpotStore } from '../spots/SpotStore';
import type { CatchStore } from './CatchStore';
import { formatOutcome } from './catchText';
import { getPhotoKey } from './photos/photoKey';
import type { PhotoLibrary } from './photos/PhotoLibrary';

const MISSING_PHOTOS_NOTICE =
  'These photos aren’t on this phone and couldn’t be downloaded. Export again when you have signal.';

function getPhotoName(fish: Catch): string {
  return `photos/${fish.id}.jpg`;
}

function writeCatchesCsv(catches: Catch[], spotNames: Map<string, string>): string {
  const columns: Record<string, (fish: Catch) => string | number | null | undefined> = {
    Caught: (fish) => new Date(fish.caughtAtMs).toISOString(),
    Species: (fish) => fish.species,
    'Length (cm)': (fish) => fish.length?.valueCm,
    'Length is an estimate': (fish) => fish.length && (fish.length.isEstimate ? 'Yes' : 'No'),
    'Weight (kg)': (fish) => fish.weightKg,
    'Bait or method': (fish) => fish.method,
    'Kept or released': (fish) => formatOutcome(fish.isKept),
    Spot: (fish) => spotNames.get(fish.place?.spotId ?? ''),
    Latitude: (fish) => fish.place?.position.lat,
    Longitude: (fish) => fish.place?.position.lon,
    Tide: (fish) => fish.tidePhase,
    'Bite rating': (fish) => fish.biteRating,
    Note: (fish) => fish.note,
    Photo: (fish) => fish.photoId && getPhotoName(fish),
  };
  return writeCsv(
    Object.keys(columns),
    catches.map((fish) => Object.values(columns).map((getCell) => getCell(fish) ?? null)),
  );
}

/** An export must work with no signal or sign-in, so it lists the photos that it cannot get. */
async function addPhotos(
  addFile: Parameters<ArchiveSource>[0],
  catches: Catch[],
  library: PhotoLibrary,
) {
  const missingNames: string[] = [];
  let canDownload = true;
  for (const fish of catches) {
    const key = getPhotoKey(library.userId, fish);
    if (!key) continue;
    try {
      if (canDownload) await library.ensureDownloaded(key, 'full');
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      // A refusal concerns one photo; any other failure would repeat for each.
      canDownload = error instanceof RefusedError;
    }
    const bytes = await library.readLocalPhoto(key.photoId);
    if (bytes) await addFile(getPhotoName(fish), bytes);
    else missingNames.push(getPhotoName(fish));
  }
  if (missingNames.length > 0) {
    await addFile('MISSING PHOTOS.txt', [MISSING_PHOTOS_NOTICE, ...missingNames].join('\r\n'));
  }
}

export function createCatchArchiveSource(
  catches: CatchStore,
  spots: SpotStore,
  library: PhotoLibrary,
): ArchiveSource {
  return async (addFile) => {
    const allCatches = await catches.findCatches('ORDER BY caught_at_ms');
    const usedSpots = await spots.findSpots('WHERE id IN (SELECT spot_id FROM catches)');
    const spotNames = new Map(usedSpots.map(({ id, name }) => [id, name]));
    await addFile('catches.csv', writeCatchesCsv(allCatches, spotNames));
    await addPhotos(addFile, allCatches, library);
  };
}

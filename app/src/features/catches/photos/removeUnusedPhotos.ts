import { PHOTO_SIZES } from '@fishing-chart/core/api/media';
import type { SqlExecutor } from '../../../data/Database';
import type { PhotoLibrary } from './PhotoLibrary';

/**
 * Removes the photos that no catch, restorable version or conflict refers to, except
 * `unsavedPhotoId`. It must start before any form opens, because a form's new photo looks unused.
 */
export async function removeUnusedPhotos(
  database: SqlExecutor,
  library: PhotoLibrary,
  unsavedPhotoId?: string | null,
): Promise<void> {
  const idSets = await Promise.all(PHOTO_SIZES.map((size) => library.listPhotoIds(size)));
  const photoIds = idSets.flatMap((ids) => [...ids]).filter((id) => id !== unsavedPhotoId);
  if (photoIds.length === 0) return;

  const unused = await database.execute<{ photoId: string }>(
    `SELECT value AS photoId FROM json_each(?)
     EXCEPT SELECT photo_id FROM catches
     EXCEPT SELECT fields ->> 'photoId' FROM history WHERE kind = 'catch'
     EXCEPT SELECT local_value ->> '$' FROM conflicts WHERE kind = 'catch'`,
    [JSON.stringify(photoIds)],
  );
  for (const { photoId } of unused) await library.removePhoto(photoId);
}

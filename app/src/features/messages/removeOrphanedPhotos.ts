import { PHOTO_SIZES } from '@fishing-chart/core/api/media';
import type { PhotoLibrary } from '../catches/photos/PhotoLibrary';
import type { MessageCache } from './data/MessageCache';

/** Removes other users' photos whose cards are gone, as after a removal from a crew. */
export async function removeOrphanedPhotos(
  cache: MessageCache,
  library: PhotoLibrary,
): Promise<void> {
  const senderIds = await library.listSenderIds();
  if (senderIds.length === 0) return;
  const cardPhotoIds = await cache.listPhotoIds();
  for (const senderId of senderIds) {
    for (const size of PHOTO_SIZES) {
      for (const photoId of await library.listPhotoIds(size, senderId)) {
        if (!cardPhotoIds.has(photoId)) await library.removePhoto(photoId, senderId);
      }
    }
  }
}

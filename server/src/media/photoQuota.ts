import { HttpError } from '../http/HttpError';
import type { PhotoStorage } from './PhotoStorage';

const PHOTO_QUOTA_GIGABYTES = 5;
export const PHOTO_QUOTA_BYTES = PHOTO_QUOTA_GIGABYTES * 1e9;

/** Throws a 409 once `ownerId` has reached the quota. Uploads already in progress may exceed it. */
export async function enforcePhotoQuota(storage: PhotoStorage, ownerId: string): Promise<void> {
  const isUnderQuota = async () => (await storage.countStoredBytes(ownerId)) < PHOTO_QUOTA_BYTES;
  if (await isUnderQuota()) return;

  // A photo that was removed from its catch counts until it is swept.
  await storage.removeUnusedPhotos(ownerId);
  if (await isUnderQuota()) return;

  throw new HttpError(
    409,
    'storage_full',
    `Your account’s ${PHOTO_QUOTA_GIGABYTES} GB for photos is full, so this one is only on this phone. Remove some old photos, then try again under Sync in Settings.`,
  );
}

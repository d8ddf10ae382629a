import type { Catch } from '@fishing-chart/core/api/catch';
import type { PhotoKey } from '@fishing-chart/core/api/media';

export function getPhotoKey(
  ownerId: string,
  { id, photoId }: Pick<Catch, 'id' | 'photoId'>,
): PhotoKey | null {
  return photoId ? { ownerId, catchId: id, photoId } : null;
}

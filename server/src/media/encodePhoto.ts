import {
  hasPhotoSignature,
  MAX_PHOTO_MEGAPIXELS,
  MAX_PHOTO_SIDE_PX,
  NOT_A_PHOTO_MESSAGE,
  PHOTO_JPEG_QUALITY,
  PHOTO_TOO_LARGE_MESSAGE,
  type EncodedPhoto,
} from '@fishing-chart/core/api/media';
import sharp from 'sharp';
import { HttpError } from '../http/HttpError';

function throwNotAPhoto(): never {
  throw new HttpError(415, 'not_a_photo', NOT_A_PHOTO_MESSAGE);
}

/** sharp writes no metadata unless it is asked to. */
function encodeJpeg(bytes: Uint8Array, maxSidePx: number): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_JPEG_QUALITY })
    .toBuffer();
}

/** Re-encodes an upload, so that only its pixels are stored. */
export async function encodePhoto(bytes: Uint8Array): Promise<EncodedPhoto> {
  if (!hasPhotoSignature(bytes)) throwNotAPhoto();
  const header = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await header.metadata().catch(throwNotAPhoto);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new HttpError(413, 'request_too_large', PHOTO_TOO_LARGE_MESSAGE);
  }
  const full = await encodeJpeg(bytes, MAX_PHOTO_SIDE_PX.full).catch(throwNotAPhoto);
  return { full, thumbnail: await encodeJpeg(full, MAX_PHOTO_SIDE_PX.thumbnail) };
}

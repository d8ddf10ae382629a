import { z } from 'zod';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The longer side. The phone and the server both resize to it. */
export const MAX_PHOTO_SIDE_PX: Record<PhotoSize, number> = { full: 1600, thumbnail: 320 };
export const PHOTO_JPEG_QUALITY = 82;
export const MAX_PHOTO_MEGAPIXELS = 50;
export const MAX_PHOTO_MEGABYTES = 20;

export const PHOTO_TOO_LARGE_MESSAGE = `That photo is too large. The limit is ${MAX_PHOTO_MEGABYTES} MB and ${MAX_PHOTO_MEGAPIXELS} megapixels.`;
export const NOT_A_PHOTO_MESSAGE = 'That file isn’t a readable photo. Use a JPEG, PNG or WebP.';

/** JPEG bytes in each size, upright and without metadata. */
export type EncodedPhoto = Record<PhotoSize, Uint8Array>;

export const photoKeySchema = z.object({
  ownerId: z.uuid().toLowerCase(),
  catchId: z.uuid().toLowerCase(),
  photoId: z.uuid(),
});
export type PhotoKey = z.infer<typeof photoKeySchema>;

export const photoListSchema = z.object({ photoIds: z.array(z.string()) });

const SIGNATURE_LENGTH = 12;
const SIGNATURE_PATTERN = /^(?:\xff\xd8\xff|\x89PNG|RIFF[^]{4}WEBP)/;

/** Checked before decoding, so that no other format's decoder ever runs on a user's file. */
export function hasPhotoSignature(bytes: Uint8Array): boolean {
  return SIGNATURE_PATTERN.test(String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH)));
}

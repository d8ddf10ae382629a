import {
  hasPhotoSignature,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  MAX_PHOTO_SIDE_PX,
  NOT_A_PHOTO_MESSAGE,
  PHOTO_JPEG_QUALITY,
  PHOTO_TOO_LARGE_MESSAGE,
  type EncodedPhoto,
} from '@fishing-chart/core/api/media';
import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import { UserFacingError } from '../../../data/UserFacingError';

/** Skia's decoder applies the orientation tag. */
export function decodePhoto(bytes: Uint8Array): SkImage {
  if (bytes.length > MAX_PHOTO_MEGABYTES * 1e6) throw new UserFacingError(PHOTO_TOO_LARGE_MESSAGE);
  const image =
    hasPhotoSignature(bytes) && Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) throw new UserFacingError(NOT_A_PHOTO_MESSAGE);
  if (image.width() * image.height() <= MAX_PHOTO_MEGAPIXELS * 1e6) return image;
  image.dispose();
  throw new UserFacingError(PHOTO_TOO_LARGE_MESSAGE);
}

function encodeJpeg(image: SkImage, maxSidePx: number): Uint8Array {
  const scale = Math.min(1, maxSidePx / Math.max(image.width(), image.height()));
  const width = Math.max(1, Math.round(image.width() * scale));
  const height = Math.max(1, Math.round(image.height() * scale));
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia could not allocate a ${width} x ${height} surface.`);

  const canvas = surface.getCanvas();
  // JPEG has no transparency.
  canvas.clear(Skia.Color('white'));
  canvas.drawImageRectOptions(
    image,
    Skia.XYWHRect(0, 0, image.width(), image.height()),
    Skia.XYWHRect(0, 0, width, height),
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  const snapshot = surface.makeImageSnapshot();
  const jpeg = snapshot.encodeToBytes(ImageFormat.JPEG, PHOTO_JPEG_QUALITY);
  snapshot.dispose();
  surface.dispose();
  return jpeg;
}

/** Redraws the pixels into new files, so no metadata of any kind carries over. */
export function encodePhoto(bytes: Uint8Array): EncodedPhoto {
  const image = decodePhoto(bytes);
  try {
    return {
      full: encodeJpeg(image, MAX_PHOTO_SIDE_PX.full),
      thumbnail: encodeJpeg(image, MAX_PHOTO_SIDE_PX.thumbnail),
    };
  } finally {
    image.dispose();
  }
}

import type * as FileSystem from '@dr.pogodin/react-native-fs';
import { MAX_PHOTO_SIDE_PX } from '@fishing-chart/core/api/media';
import { toByteArray } from 'base64-js';
import { useImperativeHandle } from 'react';
import type * as ImagePicker from 'react-native-image-picker';
import type * as VisionCamera from 'react-native-vision-camera';
import { UserFacingError } from '../data/UserFacingError';
import type { Camera, ViewfinderProps } from '../device/camera';

/** High, because the app encodes the photo once more. */
const CAPTURE_JPEG_QUALITY = 95;
const ANDROID_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** `toImageAsync` applies the orientation. Both buffers are native, so they are freed at once. */
export async function capturePhoto(output: VisionCamera.CameraPhotoOutput): Promise<Uint8Array> {
  const photo = await output.capturePhoto({}, {});
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  const { buffer } = await image
    .toEncodedImageDataAsync('jpg', CAPTURE_JPEG_QUALITY)
    .finally(() => image.dispose());
  return new Uint8Array(buffer);
}

export function createCamera(
  { Camera: CameraView, CommonResolutions, usePhotoOutput }: typeof VisionCamera,
  picker: typeof ImagePicker,
  fileSystem: typeof FileSystem,
): Camera {
  function Viewfinder({ ref, isHeldFlat, onReady, onError }: ViewfinderProps) {
    const output = usePhotoOutput({
      containerFormat: 'jpeg',
      targetResolution: CommonResolutions.FHD_4_3,
    });
    useImperativeHandle(ref, () => ({ capturePhoto: () => capturePhoto(output) }), [output]);
    return (
      <CameraView
        device="back"
        isActive
        outputs={[output]}
        orientationSource={isHeldFlat ? 'interface' : 'device'}
        resizeMode="contain"
        enableNativeTapToFocusGesture
        style={{ flex: 1 }}
        onStarted={onReady}
        onError={onError}
      />
    );
  }

  async function pickPhoto(): Promise<Uint8Array | null> {
    const { assets, didCancel } = await picker.launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_PHOTO_SIDE_PX.full,
      maxHeight: MAX_PHOTO_SIDE_PX.full,
      // Converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) return null;
    const uri = assets?.[0]?.uri;
    if (!uri) throw new UserFacingError('That photo couldn’t be opened. It may need signal.');

    // The picker's temporary copy can still hold the position, so it is not left behind.
    const path = decodeURIComponent(uri.replace('file://', ''));
    try {
      return toByteArray(await fileSystem.readFile(path, 'base64'));
    } finally {
      if (isTemporaryCopy(path)) await fileSystem.unlink(path);
      await removeUnreportedCopies();
    }
  }

  /** On Android, the picker also caches a full-size copy whose path it does not return. */
  async function removeUnreportedCopies(): Promise<void> {
    const directory = fileSystem.CachesDirectoryPath;
    for (const name of await fileSystem.readdir(directory)) {
      if (name.startsWith(ANDROID_PICKER_FILE_PREFIX)) {
        await fileSystem.unlink(`${directory}/${name}`);
      }
    }
  }

  /** On Android, a gallery app that answers with a file: URI is read in place, without a copy. */
  function isTemporaryCopy(path: string): boolean {
    return path.includes(fileSystem.TemporaryDirectoryPath.replace(/^\/private/, ''));
  }

  return { Viewfinder, pickPhoto };
}

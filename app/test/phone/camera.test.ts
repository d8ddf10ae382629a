import { describe, expect, test, vi } from 'vitest';
import { UserFacingError } from '../../src/data/UserFacingError';
import { capturePhoto, createCamera } from '../../src/phone/camera';
import { readConstant } from '../support/appFiles';

test('a capture returns the oriented image and frees the native buffers', async () => {
  const image = {
    toEncodedImageDataAsync: async () => ({ buffer: Uint8Array.of(1, 2).buffer }),
    dispose: vi.fn(),
  };
  const photo = { toImageAsync: async () => image, dispose: vi.fn() };

  expect(await capturePhoto({ capturePhoto: async () => photo })).toEqual(Uint8Array.of(1, 2));
  expect(photo.dispose).toHaveBeenCalledOnce();
  expect(image.dispose).toHaveBeenCalledOnce();
});

describe('pickPhoto', () => {
  function pickPhoto(response, cachedFileNames = []) {
    const fileSystem = {
      CachesDirectoryPath: '/cache',
      TemporaryDirectoryPath: '/private/var/app/tmp/',
      readdir: async () => cachedFileNames,
      readFile: async () => 'AQI=',
      unlink: vi.fn(),
    };
    const camera = createCamera({}, { launchImageLibrary: async () => response }, fileSystem);
    return { result: camera.pickPhoto(), unlink: fileSystem.unlink };
  }

  test('reads the picker’s copy and removes it', async () => {
    const { result, unlink } = pickPhoto({ assets: [{ uri: 'file:///var/app/tmp/a%20b.jpg' }] });

    expect(await result).toEqual(Uint8Array.of(1, 2));
    expect(unlink).toHaveBeenCalledWith('/var/app/tmp/a b.jpg');
  });

  test('removes the unreported copy that the Android picker leaves in the cache', async () => {
    const prefix = readConstant(
      '../node_modules/react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java',
      'fileNamePrefix',
    );
    const { result, unlink } = pickPhoto({ assets: [{ uri: 'file:///var/app/tmp/a.jpg' }] }, [
      `${prefix}1.jpg`,
      'shared',
    ]);

    await result;

    expect(unlink.mock.calls.flat()).toEqual(['/var/app/tmp/a.jpg', `/cache/${prefix}1.jpg`]);
  });

  test('never removes the user’s original', async () => {
    const { result, unlink } = pickPhoto({ assets: [{ uri: 'file:///sdcard/DCIM/a.jpg' }] });

    await result;

    expect(unlink).not.toHaveBeenCalled();
  });

  test('resolves null when canceled', async () => {
    expect(await pickPhoto({ didCancel: true }).result).toBeNull();
  });

  test('explains a failure', async () => {
    await expect(pickPhoto({ errorCode: 'others' }).result).rejects.toThrow(UserFacingError);
  });
});

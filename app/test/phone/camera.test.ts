import { describe, expect, test, vi } from 'vitest';
import { UserFacingError } from '../../src/data/UserFacingError';
import { capturePhoto, createCamera } from '../../src/phone/camera';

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
  function pickPhoto(response) {
    const fileSystem = {
      TemporaryDirectoryPath: '/private/var/app/tmp/',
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

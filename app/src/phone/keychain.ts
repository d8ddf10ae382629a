import type * as KeychainLibrary from 'react-native-keychain';
import type { Keychain } from '../device/keychain';

export function createKeychain(library: typeof KeychainLibrary): Keychain {
  return {
    async getSecret(key) {
      const entry = await library.getGenericPassword({ service: key });
      return entry ? entry.password : null;
    },
    async setSecret(key, secret) {
      // These keep the entry readable while the phone is locked, for sync in the background.
      const result = await library.setGenericPassword(key, secret, {
        service: key,
        accessible: library.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: library.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`The keychain did not store ${key}.`);
    },
    async deleteSecret(key) {
      await library.resetGenericPassword({ service: key });
    },
  };
}

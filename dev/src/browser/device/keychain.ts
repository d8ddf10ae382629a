import type { Keychain } from '@fishing-chart/app/device/keychain';
import type { PhoneStorage } from '../PhoneStorage';

export function createBrowserKeychain(storage: PhoneStorage): Keychain {
  return {
    getSecret: (key) => Promise.resolve(storage.getJson<string>(`keychain/${key}`)),
    setSecret: (key, secret) => Promise.resolve(storage.setJson(`keychain/${key}`, secret)),
    deleteSecret: (key) => Promise.resolve(storage.setJson(`keychain/${key}`, null)),
  };
}

import type * as PermissionsLibrary from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../device/permissions';
import type { PhonePlatform } from './platform';

type NativeStatus = PermissionsLibrary.PermissionStatus;

const STATUSES: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export function createPermissions(
  library: typeof PermissionsLibrary,
  platform: PhonePlatform,
): Permissions {
  const { ANDROID, IOS } = library.PERMISSIONS;
  const nativeNames =
    platform === 'ios'
      ? { location: IOS.LOCATION_WHEN_IN_USE, camera: IOS.CAMERA }
      : { location: ANDROID.ACCESS_FINE_LOCATION, camera: ANDROID.CAMERA };

  // Android reports `blocked` only to a request, and `denied` to every check after it.
  const blockedNames = new Set<PermissionName>();

  async function checkNativeStatus(name: PermissionName): Promise<NativeStatus> {
    if (name === 'notifications') return (await library.checkNotifications()).status;
    return library.check(nativeNames[name]);
  }

  async function requestNativeStatus(name: PermissionName): Promise<NativeStatus> {
    if (name === 'notifications') {
      return (await library.requestNotifications(['alert', 'sound'])).status;
    }
    if (name === 'location' && platform === 'android') {
      // Android 12 ignores a request for fine location that does not also name coarse.
      const results = await library.requestMultiple([
        ANDROID.ACCESS_FINE_LOCATION,
        ANDROID.ACCESS_COARSE_LOCATION,
      ]);
      return results[ANDROID.ACCESS_FINE_LOCATION];
    }
    return library.request(nativeNames[name]);
  }

  return {
    async checkPermission(name) {
      const status = STATUSES[await checkNativeStatus(name)];
      if (status === 'granted') blockedNames.delete(name);
      return blockedNames.has(name) ? 'blocked' : status;
    },
    async requestPermission(name) {
      const status = STATUSES[await requestNativeStatus(name)];
      if (status === 'blocked' && platform === 'android') blockedNames.add(name);
      return status;
    },
    // On Android, only fine location counts as granted.
    isLocationPrecise: async () =>
      platform === 'android' || (await library.checkLocationAccuracy()) === 'full',
    openSettings: () => library.openSettings('application'),
  };
}

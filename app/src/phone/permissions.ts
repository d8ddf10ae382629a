import type * as PermissionsLibrary from 'react-native-permissions';
import type { Permissions, PermissionStatus } from '../device/permissions';
import type { PhonePlatform } from './platform';

const STATUSES: Record<PermissionsLibrary.PermissionStatus, PermissionStatus> = {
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

  return {
    async checkPermission(name) {
      if (name === 'notifications') return STATUSES[(await library.checkNotifications()).status];
      return STATUSES[await library.check(nativeNames[name])];
    },
    async requestPermission(name) {
      if (name === 'notifications') {
        return STATUSES[(await library.requestNotifications(['alert', 'sound'])).status];
      }
      if (name === 'location' && platform === 'android') {
        // Android 12 ignores a request for fine location that does not also name coarse.
        const results = await library.requestMultiple([
          ANDROID.ACCESS_FINE_LOCATION,
          ANDROID.ACCESS_COARSE_LOCATION,
        ]);
        return STATUSES[results[ANDROID.ACCESS_FINE_LOCATION]];
      }
      return STATUSES[await library.request(nativeNames[name])];
    },
    // On Android, only fine location counts as granted.
    isLocationPrecise: async () =>
      platform === 'android' || (await library.checkLocationAccuracy()) === 'full',
    openSettings: () => library.openSettings('application'),
  };
}

import type { Fix } from '@fishing-chart/core/geo/fix';
import { KNOTS_PER_MPS } from '@fishing-chart/core/geo/units';
import type Geolocation from 'react-native-geolocation-service';
import type { Clock } from '../device/clock';
import type { Location } from '../device/location';
import type { PhonePlatform } from './platform';

const WATCH_OPTIONS = {
  accuracy: { android: 'high', ios: 'bestForNavigation' },
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  // From Android 12, the library's LocationManager request is low-power and leaves the GPS off.
  forceLocationManager: false,
  // Play services would otherwise require network location, which the GPS does not need.
  showLocationDialog: false,
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true,
} as const;

export function createLocation(
  geolocation: Pick<typeof Geolocation, 'watchPosition' | 'clearWatch'>,
  platform: PhonePlatform,
  clock: Pick<Clock, 'now'>,
): Location {
  function toFix({ coords, timestamp }: Geolocation.GeoPosition): Fix {
    const { speed, heading } = coords;
    // An unknown course is negative on iOS and exactly 0 on Android.
    const hasCourse = heading !== null && (platform === 'ios' ? heading >= 0 : heading > 0);
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
      speedKn: speed === null || speed < 0 ? null : speed * KNOTS_PER_MPS,
      courseDeg: hasCourse ? heading : null,
      // Android stamps fixes with satellite time, which a wrong phone clock would make look old.
      timeMs: platform === 'ios' ? timestamp : clock.now(),
    };
  }

  return {
    watchFixes(onFix, onError) {
      const watchId = geolocation.watchPosition(
        (position) => {
          // iOS marks an invalid position with a negative accuracy.
          if (position.coords.accuracy >= 0) onFix(toFix(position));
        },
        onError,
        WATCH_OPTIONS,
      );
      return () => geolocation.clearWatch(watchId);
    },
  };
}

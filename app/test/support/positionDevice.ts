import type { Fix } from '@fishing-chart/core/geo/fix';
import { EventEmitter } from 'node:events';
import type { Device } from '../../src/device/device';
import type { PermissionName, PermissionStatus } from '../../src/device/permissions';
import { ManualClock } from './ManualClock';

/** The part of a Device that `PositionFeed` uses, with controls for a test. */
export function createPositionDevice(clock = new ManualClock()) {
  const events = new EventEmitter();
  const statuses: Record<PermissionName, PermissionStatus> = {
    location: 'granted',
    notifications: 'granted',
    camera: 'granted',
  };
  let isForeground = true;

  function subscribe<Value>(eventName: string, listener: (value: Value) => void) {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  }

  const device: Pick<
    Device,
    'clock' | 'compass' | 'crashReporter' | 'lifecycle' | 'location' | 'permissions'
  > = {
    clock,
    compass: { watchHeading: (listener) => subscribe('heading', listener) },
    crashReporter: {
      reportError(error) {
        throw error;
      },
    },
    lifecycle: {
      isForeground: () => isForeground,
      watchForeground: (listener) => subscribe('foreground', listener),
    },
    location: {
      watchFixes(onFix, onError) {
        const unsubscribes = [subscribe('fix', onFix), subscribe('watchError', onError)];
        return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
      },
    },
    permissions: {
      checkPermission: async (name) => statuses[name],
      requestPermission: async (name) => statuses[name],
      isLocationPrecise: async () => true,
      openSettings: async () => {},
    },
  };

  return {
    device,
    clock,
    statuses,
    isWatchingFixes: () => events.listenerCount('fix') > 0,
    emitFix(fix: Partial<Fix> = {}) {
      const defaults = { lat: -36.8, lon: 174.8, accuracyM: 5, speedKn: 0, courseDeg: null };
      events.emit('fix', { ...defaults, timeMs: clock.now(), ...fix });
    },
    emitHeading: (magneticDeg: number) => events.emit('heading', magneticDeg),
    /** Reports an error, after which the current watch delivers no more fixes. */
    failWatch() {
      events.removeAllListeners('fix');
      events.emit('watchError');
    },
    setForeground(value: boolean) {
      isForeground = value;
      events.emit('foreground', value);
    },
  };
}

import { MAX_FIX_AGE_MS, MIN_COURSE_SPEED_KN, type Fix } from '@fishing-chart/core/geo/fix';
import { getVariationDeg, toTrueDeg } from '@fishing-chart/core/geo/variation';
import { isZeroPosition } from '@fishing-chart/core/geo/zeroPosition';
import { SECOND_MS } from '@fishing-chart/core/time/durations';
import {
  action,
  computed,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from 'mobx';
import type { Device } from '../../device/device';
import type { PermissionStatus } from '../../device/permissions';
import type { Unsubscribe } from '../../device/subscription';

export interface Heading {
  trueDeg: number;
  source: 'course' | 'compass';
}

type PositionDevice = Pick<
  Device,
  'clock' | 'compass' | 'crashReporter' | 'lifecycle' | 'location' | 'permissions'
>;

const WATCH_RETRY_DELAY_MS = 5 * SECOND_MS;

/** Owns the one GPS watch and fans its fixes out. It runs whether or not a screen is mounted. */
export class PositionFeed {
  /** The latest fix, however old. Use `currentFix` for anything that is saved or steered by. */
  lastFix: Fix | null = null;
  permission: PermissionStatus = 'denied';

  private nowMs: number;
  private compassDeg: number | null = null;
  private backgroundHoldCount = 0;
  private stopFixes: Unsubscribe | null = null;
  private stopCompass: Unsubscribe | null = null;
  private readonly fixListeners = new Set<(fix: Fix) => void>();

  private constructor(private readonly device: PositionDevice) {
    this.nowMs = device.clock.now();
    makeObservable<this, 'nowMs' | 'compassDeg' | 'updateTime'>(this, {
      lastFix: observableRef,
      permission: observable,
      nowMs: observable,
      compassDeg: observable,
      fixAgeMs: computed,
      currentFix: computed,
      variationDeg: computed,
      heading: computedStruct,
      updateTime: action,
    });
  }

  static async start(device: PositionDevice): Promise<PositionFeed> {
    const feed = new PositionFeed(device);
    device.clock.setInterval(() => feed.updateTime(), SECOND_MS);
    device.lifecycle.watchForeground((isForeground) => {
      feed.updateTime();
      feed.updateWatches();
      // The user may have changed the permission in the system settings.
      if (isForeground) void feed.refreshPermission();
    });
    await feed.refreshPermission();
    return feed;
  }

  /** Absolute, so that setting the clock back cannot keep an old fix current. */
  get fixAgeMs(): number | null {
    return this.lastFix && Math.abs(this.nowMs - this.lastFix.timeMs);
  }

  /** The latest fix if it is at most `MAX_FIX_AGE_MS` old. */
  get currentFix(): Fix | null {
    return this.fixAgeMs !== null && this.fixAgeMs <= MAX_FIX_AGE_MS ? this.lastFix : null;
  }

  get variationDeg(): number | null {
    return this.lastFix && getVariationDeg(this.lastFix, this.lastFix.timeMs);
  }

  get heading(): Heading | null {
    const fix = this.currentFix;
    if (fix && fix.courseDeg !== null && (fix.speedKn ?? 0) >= MIN_COURSE_SPEED_KN) {
      return { trueDeg: fix.courseDeg, source: 'course' };
    }
    if (this.compassDeg === null || this.variationDeg === null) return null;
    return { trueDeg: toTrueDeg(this.compassDeg, this.variationDeg), source: 'compass' };
  }

  /** Shows the system prompt, or the system settings once the prompt is no longer offered. */
  async requestPermission(): Promise<void> {
    if (this.permission === 'blocked') return this.device.permissions.openSettings();
    this.setPermission(await this.device.permissions.requestPermission('location'));
  }

  watchFixes(listener: (fix: Fix) => void): Unsubscribe {
    this.fixListeners.add(listener);
    return () => this.fixListeners.delete(listener);
  }

  /** Keeps the GPS watch running in the background until the returned function is called. */
  holdInBackground(): Unsubscribe {
    this.backgroundHoldCount++;
    this.updateWatches();
    return () => {
      this.backgroundHoldCount--;
      this.updateWatches();
    };
  }

  private updateTime(): void {
    this.nowMs = this.device.clock.now();
  }

  private async refreshPermission(): Promise<void> {
    this.setPermission(await this.device.permissions.checkPermission('location'));
  }

  private setPermission(permission: PermissionStatus): void {
    runInAction(() => {
      this.permission = permission;
      if (permission !== 'granted') this.lastFix = null;
    });
    this.updateWatches();
  }

  private updateWatches(): void {
    const isGranted = this.permission === 'granted';
    const isForeground = this.device.lifecycle.isForeground();
    this.setFixWatchEnabled(isGranted && (isForeground || this.backgroundHoldCount > 0));
    // On iOS, subscribing to the compass without permission would raise the location prompt.
    this.setCompassWatchEnabled(isGranted && isForeground);
  }

  private setFixWatchEnabled(isEnabled: boolean): void {
    if (!isEnabled) {
      this.stopFixes?.();
      this.stopFixes = null;
      return;
    }
    this.stopFixes ??= this.startFixWatch();
  }

  /** Android picks its provider once per watch, so a watch that reported an error is replaced. */
  private startFixWatch(): Unsubscribe {
    let hasFailed = false;
    const stopWatch = this.device.location.watchFixes(
      (fix) => {
        hasFailed = false;
        this.receiveFix(fix);
      },
      () => (hasFailed = true),
    );
    const cancelRetry = this.device.clock.setInterval(() => {
      if (!hasFailed) return;
      this.setFixWatchEnabled(false);
      this.updateWatches();
    }, WATCH_RETRY_DELAY_MS);
    return () => {
      cancelRetry();
      stopWatch();
    };
  }

  private setCompassWatchEnabled(isEnabled: boolean): void {
    if (!isEnabled) {
      this.stopCompass?.();
      this.stopCompass = null;
      return;
    }
    this.stopCompass ??= this.device.compass.watchHeading(
      action((magneticDeg: number) => (this.compassDeg = magneticDeg)),
    );
  }

  private receiveFix(fix: Fix): void {
    if (isZeroPosition(fix)) return;
    runInAction(() => {
      this.lastFix = fix;
      this.updateTime();
    });
    for (const listener of this.fixListeners) {
      // An exception in one listener must not keep the fix from the anchor watch.
      try {
        listener(fix);
      } catch (error) {
        this.device.crashReporter.reportError(error);
      }
    }
  }
}

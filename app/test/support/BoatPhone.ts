import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import { Database } from '../../src/data/Database';
import { KeyValueStore } from '../../src/data/KeyValueStore';
import { RecordStore } from '../../src/data/records/RecordStore';
import { WakeLock } from '../../src/device/WakeLock';
import { AnchorWatch } from '../../src/features/anchorWatch/AnchorWatch';
import { WatchDiagnostics } from '../../src/features/anchorWatch/WatchDiagnostics';
import { ManOverboardStore } from '../../src/features/emergency/ManOverboardStore';
import { BackgroundLocation } from '../../src/features/position/BackgroundLocation';
import { PositionFeed } from '../../src/features/position/PositionFeed';
import { TripRecorder } from '../../src/features/trips/TripRecorder';
import { TripStore } from '../../src/features/trips/TripStore';
import { createNotifier } from '../../src/phone/notifier';
import { ManualClock } from './ManualClock';
import { createMemorySql } from './nodeSql';
import { createNotifyKitDouble } from './notifyKitDouble';
import { createPositionDevice } from './positionDevice';

export const START_POSITION = { lat: -36.8, lon: 174.8 };

/** The stores that follow the boat, on real SQLite and the phone's notifier, with no screen. */
export class BoatPhone {
  readonly clock = new ManualClock();
  readonly system = createNotifyKitDouble(this.clock);
  readonly reportedErrors = [];
  private readonly sql = createMemorySql();
  private processTimers = [];

  isScreenKeptAwake = false;
  sensors: ReturnType<typeof createPositionDevice>;
  database: Database;
  watch: AnchorWatch;
  diagnostics: WatchDiagnostics;
  manOverboard: ManOverboardStore;
  trips: TripStore;
  recorder: TripRecorder;

  /** Returns a phone that has one fix, at `START_POSITION`. */
  static async start() {
    const phone = new BoatPhone();
    await phone.launchApp();
    await phone.emitFixes([0]);
    return phone;
  }

  /** Only the database and the system's notifications outlive the process. */
  async killApp() {
    await this.advanceSeconds(0);
    for (const cancelTimer of this.processTimers.splice(0)) cancelTimer();
    this.isScreenKeptAwake = false;
    await this.system.notifee.stopForegroundService();
  }

  async launchApp({ isForeground = true, permissions = {} } = {}) {
    await this.killApp();
    this.sensors = createPositionDevice(this.clock);
    this.sensors.setForeground(isForeground);
    Object.assign(this.sensors.statuses, permissions);
    const device = {
      ...this.sensors.device,
      clock: this.createProcessClock(),
      crashReporter: { reportError: (error) => this.reportedErrors.push(error) },
      notifier: createNotifier(this.system.library, 'android', this.sensors.device.permissions),
      screen: { setKeepAwake: (isEnabled) => (this.isScreenKeptAwake = isEnabled) },
    };

    this.database = await Database.open(this.sql, 'phone.db');
    const keyValues = await KeyValueStore.open(this.database);
    const records = await RecordStore.open(this.database, device.clock);
    const wakeLock = new WakeLock(device);
    const position = await PositionFeed.start(device);
    const backgroundLocation = new BackgroundLocation(device, position);
    this.trips = await TripStore.open(records);
    this.watch = await AnchorWatch.open(device, keyValues, position, backgroundLocation);
    this.diagnostics = new WatchDiagnostics(
      device,
      position,
      backgroundLocation,
      this.watch,
      wakeLock,
    );
    this.manOverboard = await ManOverboardStore.open(device, keyValues, position, wakeLock);
    this.recorder = await TripRecorder.open({
      device,
      position,
      backgroundLocation,
      records,
      trips: this.trips,
    });
    this.watch.start();
    await this.advanceSeconds(0);
  }

  advanceSeconds(durationS: number) {
    return this.clock.advance(durationS * 1000);
  }

  /** Emits one fix a second, at each distance north of `START_POSITION`. */
  async emitFixes(distancesM: number[], accuracyM = 5) {
    for (const distanceM of distancesM) {
      this.sensors.emitFix({ ...getDestination(START_POSITION, 0, distanceM), accuracyM });
      await this.advanceSeconds(1);
    }
  }

  holdPosition(distanceM: number, durationS: number) {
    return this.emitFixes(Array(durationS).fill(distanceM));
  }

  async setWritesFailing(isFailing: boolean) {
    await this.database.execute(`PRAGMA query_only = ${isFailing}`);
  }

  private createProcessClock() {
    const trackTimer = (cancelTimer) => {
      this.processTimers.push(cancelTimer);
      return cancelTimer;
    };
    return {
      now: () => this.clock.now(),
      getMonotonicMs: () => this.clock.getMonotonicMs(),
      setTimeout: (callback, delayMs) => trackTimer(this.clock.setTimeout(callback, delayMs)),
      setInterval: (callback, delayMs) => trackTimer(this.clock.setInterval(callback, delayMs)),
    };
  }
}

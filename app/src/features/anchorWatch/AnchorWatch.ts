import {
  anchorCircleSchema,
  DEFAULT_RADIUS_M,
  radiusSchema,
  type AnchorCircle,
} from '@fishing-chart/core/alarm/anchorCircle';
import { extendTrail } from '@fishing-chart/core/alarm/swingTrail';
import {
  applyFix,
  applyTime,
  changeCircle,
  dismissAlarms,
  listSoundingAlarms,
  startWatch,
  type AlarmKind,
  type WatchState,
} from '@fishing-chart/core/alarm/watchState';
import type { Fix } from '@fishing-chart/core/geo/fix';
import type { Position } from '@fishing-chart/core/geo/position';
import { SECOND_MS } from '@fishing-chart/core/time/durations';
import { action, computed, makeObservable, observableRef } from 'mobx';
import { z } from 'zod';
import type { KeyValueStore } from '../../data/KeyValueStore';
import { UserFacingError } from '../../data/UserFacingError';
import { WriteBehindValue } from '../../data/WriteBehindValue';
import type { Device } from '../../device/device';
import type { Unsubscribe } from '../../device/subscription';
import type { BackgroundLocation } from '../position/BackgroundLocation';
import type { PositionFeed } from '../position/PositionFeed';
import { AlarmPublisher } from './AlarmPublisher';

type WatchDevice = Pick<Device, 'clock' | 'crashReporter' | 'lifecycle' | 'notifier'>;

/** The part of `WatchState` that survives a restart. */
const storedWatchSchema = z.object({
  circle: anchorCircleSchema,
  limitM: z.number(),
  isDriftSounding: z.boolean(),
});

/** The device's anchor watch. It needs no screen, no account and no successful write. */
export class AnchorWatch {
  /** Null while disarmed. */
  state: WatchState | null = null;
  trail: readonly Position[] = [];

  private readonly publisher: AlarmPublisher;
  private subscriptions: Unsubscribe[] = [];

  private constructor(
    private readonly device: WatchDevice,
    private readonly position: PositionFeed,
    private readonly background: BackgroundLocation,
    private readonly storedWatch: WriteBehindValue<z.infer<typeof storedWatchSchema>>,
    private readonly storedRadius: WriteBehindValue<number>,
  ) {
    this.publisher = new AlarmPublisher(device);
    makeObservable<this, 'setState' | 'receiveFix'>(this, {
      state: observableRef,
      trail: observableRef,
      circle: computed,
      radiusM: computed,
      soundingAlarm: computed,
      disarm: action,
      setState: action,
      receiveFix: action,
    });
  }

  static async open(
    device: WatchDevice,
    keyValues: KeyValueStore,
    position: PositionFeed,
    background: BackgroundLocation,
  ): Promise<AnchorWatch> {
    return new AnchorWatch(
      device,
      position,
      background,
      await WriteBehindValue.open(device, keyValues, 'anchorWatch', storedWatchSchema),
      await WriteBehindValue.open(device, keyValues, 'anchorRadiusM', radiusSchema),
    );
  }

  get circle(): AnchorCircle | null {
    return this.state?.circle ?? null;
  }

  /** While disarmed, the radius that the next watch will have. */
  get radiusM(): number {
    return this.circle?.radiusM ?? this.storedRadius.value ?? DEFAULT_RADIUS_M;
  }

  get soundingAlarm(): AlarmKind | null {
    return (this.state && listSoundingAlarms(this.state)[0]) ?? null;
  }

  get hasWriteFailed(): boolean {
    return this.storedWatch.hasWriteFailed;
  }

  /** Listens to the system, and resumes a watch that was armed when the app last ran. */
  start(): void {
    this.device.notifier.watchDismissals(() => this.dismissAlarm());
    this.device.lifecycle.watchForeground(() => this.resumeStoredWatch());
    this.resumeStoredWatch();
  }

  /** Without `anchor`, the anchor is at the current fix. */
  arm(anchor?: Position): void {
    const fix = this.position.currentFix;
    if (!fix) throw new UserFacingError('Wait for a GPS position, then arm the watch.');
    const circle = anchorCircleSchema.parse({ anchor: anchor ?? fix, radiusM: this.radiusM });
    this.startMonitoring(startWatch(circle, this.device.clock.getMonotonicMs()));
    this.receiveFix(fix);
  }

  disarm(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.state = null;
    this.trail = [];
    this.publisher.publishStatus('disarmed');
    this.storedWatch.setValue(null);
  }

  dismissAlarm(): void {
    if (this.state) this.setState(dismissAlarms(this.state));
  }

  setRadius(radiusM: number): void {
    this.storedRadius.setValue(radiusSchema.parse(radiusM));
    this.updateCircle({ radiusM });
  }

  moveAnchor(anchor: Position): void {
    this.updateCircle({ anchor });
  }

  private updateCircle(changes: Partial<AnchorCircle>): void {
    if (!this.state) return;
    const circle = anchorCircleSchema.parse({ ...this.state.circle, ...changes });
    this.setState(changeCircle(this.state, circle));
  }

  /**
   * Waits for the foreground. Android starts a headless process to report that the stopped-watch
   * alarm was delivered; resuming there would cancel that alarm, and then receive no fixes.
   */
  private resumeStoredWatch(): void {
    if (this.state || !this.device.lifecycle.isForeground()) return;
    const stored = this.storedWatch.value;
    // A watch that could not be written may have left its fallback alarms behind.
    if (!stored) return this.publisher.publishStatus('disarmed');
    const nowMs = this.device.clock.getMonotonicMs();
    this.startMonitoring({ ...startWatch(stored.circle, nowMs), ...stored });
  }

  private startMonitoring(state: WatchState): void {
    if (!this.state) {
      this.subscriptions = [
        this.background.acquireHold('Anchor watch armed'),
        this.position.watchFixes((fix) => this.receiveFix(fix)),
        this.device.clock.setInterval(() => this.state && this.setState(this.state), SECOND_MS),
      ];
    }
    this.setState(state);
  }

  private receiveFix(fix: Fix): void {
    if (!this.state) return;
    const state = applyFix(this.state, fix, this.device.clock.getMonotonicMs());
    this.setState(state);
    this.trail = extendTrail(this.trail, fix, state);
  }

  /** Runs on every fix and every second, so that either alone keeps the watch working. */
  private setState(state: WatchState): void {
    this.state = applyTime(state, this.device.clock.getMonotonicMs());
    this.publisher.publishStatus(this.soundingAlarm ?? 'armed');
    const { circle, limitM, isDriftSounding } = state;
    this.storedWatch.setValue({ circle, limitM, isDriftSounding });
  }
}

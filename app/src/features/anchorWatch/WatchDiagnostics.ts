import { SECOND_MS } from '@fishing-chart/core/time/durations';
import { computedStruct, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { UserFacingError } from '../../data/UserFacingError';
import type { CancelTimer } from '../../device/clock';
import type { Device } from '../../device/device';
import type { NotifierRestriction } from '../../device/notifier';
import type { WakeLock } from '../../device/WakeLock';
import type { BackgroundLocation } from '../position/BackgroundLocation';
import type { PositionFeed } from '../position/PositionFeed';
import { ALARM_TEXTS } from './alarmText';
import type { AnchorWatch } from './AnchorWatch';

/** Something that could keep the alarm from waking the crew. */
export type WatchProblem =
  | NotifierRestriction
  | 'location_denied'
  | 'location_approximate'
  | 'no_current_fix'
  | 'poor_accuracy'
  | 'notifications_denied'
  | 'background_refused'
  | 'write_failed';

type DiagnosticsDevice = Pick<
  Device,
  'clock' | 'crashReporter' | 'lifecycle' | 'notifier' | 'permissions'
>;

const BLOCKING_PROBLEMS: WatchProblem[] = [
  'location_denied',
  'location_approximate',
  'no_current_fix',
];
/** With one of these the alarm works only on screen, so the screen timeout would disable it. */
const FOREGROUND_ONLY_PROBLEMS: WatchProblem[] = ['background_refused', 'notifications_denied'];
const SOUND_TEST_ID = 'anchor-sound-test';
const SOUND_TEST_DURATION_MS = 10 * SECOND_MS;

/** Finds what could silence the anchor watch, and runs the sound test. */
export class WatchDiagnostics {
  isTestingSound = false;

  private settingProblems: WatchProblem[] = [];
  private cancelSoundTestTimer: CancelTimer | null = null;

  constructor(
    private readonly device: DiagnosticsDevice,
    private readonly position: PositionFeed,
    private readonly background: BackgroundLocation,
    private readonly watch: AnchorWatch,
    wakeLock: WakeLock,
  ) {
    makeObservable<this, 'settingProblems'>(this, {
      isTestingSound: observable,
      settingProblems: observableRef,
      problems: computedStruct,
    });
    wakeLock.holdWhile(() => watch.circle !== null && this.hasAnyProblem(FOREGROUND_ONLY_PROBLEMS));
    device.lifecycle.watchForeground((isForeground) => {
      if (isForeground) void this.checkSettings();
    });
    void this.checkSettings();
  }

  get problems(): WatchProblem[] {
    const { permission, currentFix } = this.position;
    const problems: WatchProblem[] = [];
    if (permission !== 'granted') problems.push('location_denied');
    else if (!currentFix) problems.push('no_current_fix');
    else if (currentFix.accuracyM >= this.watch.radiusM / 2) problems.push('poor_accuracy');
    if (this.background.isRefused) problems.push('background_refused');
    if (this.watch.hasWriteFailed) problems.push('write_failed');
    return [...problems, ...this.settingProblems];
  }

  get canArm(): boolean {
    return !this.hasAnyProblem(BLOCKING_PROBLEMS);
  }

  /** Never rejects: a failed check must not prevent arming. */
  async checkSettings(): Promise<void> {
    try {
      const problems = await this.readSettingProblems();
      runInAction(() => (this.settingProblems = problems));
    } catch (error) {
      this.device.crashReporter.reportError(error);
    }
  }

  /** Shows the system prompt if it is still offered, and resolves whether permission is granted. */
  async requestNotifications(): Promise<boolean> {
    const status = await this.device.permissions.requestPermission('notifications');
    await this.checkSettings();
    return status === 'granted';
  }

  /** Shows the prompt or the system setting that resolves `problem`. */
  async resolveProblem(problem: WatchProblem): Promise<void> {
    const { notifier, permissions } = this.device;
    switch (problem) {
      case 'location_denied':
        await this.position.requestPermission();
        return this.checkSettings();
      case 'notifications_denied':
        if (await this.requestNotifications()) return;
        return permissions.openSettings();
      case 'sound_blocked':
      case 'exact_alarms_denied':
      case 'battery_optimized':
        return notifier.openSettings(problem);
      default:
        return permissions.openSettings();
    }
  }

  /** Takes the same path as a real alarm, so whatever would silence that silences this. */
  async startSoundTest(): Promise<void> {
    const { clock, notifier } = this.device;
    if (!(await this.requestNotifications())) {
      throw new UserFacingError('The alarm can’t sound until you allow notifications.');
    }
    await notifier.showAlarm({ id: SOUND_TEST_ID, ...ALARM_TEXTS.test, hasDismissAction: false });
    runInAction(() => (this.isTestingSound = true));
    this.cancelSoundTestTimer = clock.setTimeout(
      () => void this.stopSoundTest(),
      SOUND_TEST_DURATION_MS,
    );
  }

  stopSoundTest(): Promise<void> {
    this.cancelSoundTestTimer?.();
    runInAction(() => (this.isTestingSound = false));
    return this.device.notifier.cancelShownAlarms([SOUND_TEST_ID]);
  }

  private hasAnyProblem(candidates: WatchProblem[]): boolean {
    return this.problems.some((problem) => candidates.includes(problem));
  }

  private async readSettingProblems(): Promise<WatchProblem[]> {
    const { notifier, permissions } = this.device;
    const problems: WatchProblem[] = [];
    const hasLocation = (await permissions.checkPermission('location')) === 'granted';
    if (hasLocation && !(await permissions.isLocationPrecise())) {
      problems.push('location_approximate');
    }
    // The restrictions matter only once notifications can be shown at all.
    const hasNotifications = (await permissions.checkPermission('notifications')) === 'granted';
    if (hasNotifications) problems.push(...(await notifier.listRestrictions()));
    else problems.push('notifications_denied');
    return problems;
  }
}

import type { CancelTimer } from '@fishing-chart/app/device/clock';
import type {
  AlarmNotification,
  LocalNotification,
  Notifier,
  NotifierRestriction,
} from '@fishing-chart/app/device/notifier';
import type { Unsubscribe } from '@fishing-chart/app/device/subscription';
import { systemClock } from '@fishing-chart/app/phone/clock';
import { action, makeObservable, observable, reaction } from 'mobx';
import type { Simulator } from '../Simulator';
import { playAlarmSound } from './alarmAudio';

interface ScheduledAlarm {
  title: string;
  timeMs: number;
  cancelTimer: CancelTimer;
}

/** The notification shade, as the simulator's panel shows it. */
export class SimulatedNotifier implements Notifier {
  readonly shownWarnings = observable.map<string, LocalNotification>([], { deep: false });
  readonly shownAlarms = observable.map<string, AlarmNotification>([], { deep: false });
  readonly scheduledAlarms = observable.map<string, ScheduledAlarm>([], { deep: false });
  readonly restrictions = observable.set<NotifierRestriction>();
  serviceTitle: string | null = null;
  isServiceRefused = false;

  private readonly dismissalListeners = new Set<() => void>();
  private stopSound: (() => void) | null = null;

  constructor(private readonly simulator: Simulator) {
    makeObservable(this, {
      serviceTitle: observable,
      isServiceRefused: observable,
      setRestriction: action,
      setServiceRefused: action,
      showWarning: action,
      showAlarm: action,
      scheduleAlarm: action,
      cancelShownAlarms: action,
      cancelScheduledAlarms: action,
      startService: action,
      stopService: action,
    });
    reaction(
      () => this.shownAlarms.size > 0 && !this.restrictions.has('sound_blocked'),
      (isSounding) => {
        this.stopSound?.();
        this.stopSound = isSounding ? playAlarmSound() : null;
      },
    );
  }

  setRestriction(restriction: NotifierRestriction, isActive: boolean): void {
    if (isActive) this.restrictions.add(restriction);
    else this.restrictions.delete(restriction);
  }

  setServiceRefused(isRefused: boolean): void {
    this.isServiceRefused = isRefused;
  }

  pressDismissAction(): void {
    for (const listener of this.dismissalListeners) listener();
  }

  showWarning(notification: LocalNotification): Promise<void> {
    if (this.simulator.state.permissions.notifications === 'granted') {
      this.shownWarnings.set(notification.id, notification);
    }
    return Promise.resolve();
  }

  showAlarm(notification: AlarmNotification): Promise<void> {
    if (this.simulator.state.permissions.notifications === 'granted') {
      this.shownAlarms.set(notification.id, notification);
    }
    return Promise.resolve();
  }

  scheduleAlarm(notification: AlarmNotification, timeMs: number): Promise<void> {
    const { id, title } = notification;
    this.scheduledAlarms.get(id)?.cancelTimer();
    const cancelTimer = systemClock.setTimeout(() => {
      void this.cancelScheduledAlarms([id]);
      void this.showAlarm(notification);
    }, timeMs - systemClock.now());
    this.scheduledAlarms.set(id, { title, timeMs, cancelTimer });
    return Promise.resolve();
  }

  cancelShownAlarms(ids: string[]): Promise<void> {
    for (const id of ids) this.shownAlarms.delete(id);
    return Promise.resolve();
  }

  cancelScheduledAlarms(ids: string[]): Promise<void> {
    for (const id of ids) {
      this.scheduledAlarms.get(id)?.cancelTimer();
      this.scheduledAlarms.delete(id);
    }
    return Promise.resolve();
  }

  watchDismissals(listener: () => void): Unsubscribe {
    this.dismissalListeners.add(listener);
    return () => this.dismissalListeners.delete(listener);
  }

  startService(title: string): Promise<void> {
    if (this.isServiceRefused) return Promise.reject(new Error('The service start was refused.'));
    this.serviceTitle = title;
    return Promise.resolve();
  }

  stopService(): Promise<void> {
    this.serviceTitle = null;
    return Promise.resolve();
  }

  listRestrictions(): Promise<NotifierRestriction[]> {
    return Promise.resolve([...this.restrictions]);
  }

  openSettings(restriction: NotifierRestriction): Promise<void> {
    return Promise.resolve(this.simulator.recordOutgoingText(`app-settings:${restriction}`));
  }
}

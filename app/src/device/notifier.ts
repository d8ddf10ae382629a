import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  /** Showing or scheduling an ID again replaces the earlier one. */
  id: string;
  title: string;
  body: string;
}

export interface AlarmNotification extends LocalNotification {
  /** Adds the button that `watchDismissals` reports. */
  hasDismissAction: boolean;
}

/** A system setting that could silence or delay an alarm. */
export type NotifierRestriction = 'sound_blocked' | 'exact_alarms_denied' | 'battery_optimized';

/** Local notifications, and the service that keeps the process alive in the background. */
export interface Notifier {
  /** Plays the system's notification sound once. Without permission it has no effect, and may reject. */
  showWarning(notification: LocalNotification): Promise<void>;
  /** Sounds each time that it is called. Without permission it has no effect, and may reject. */
  showAlarm(notification: AlarmNotification): Promise<void>;
  /** The system sounds it at the wall-clock time `timeMs`, even if the process has ended. */
  scheduleAlarm(notification: AlarmNotification, timeMs: number): Promise<void>;
  cancelShownAlarms(ids: string[]): Promise<void>;
  cancelScheduledAlarms(ids: string[]): Promise<void>;
  watchDismissals(listener: () => void): Unsubscribe;
  /**
   * Starts the service, or changes its title. Starting requires the foreground and location
   * permission: without either, Android ends the process. Rejects if the system refuses.
   */
  startService(title: string): Promise<void>;
  stopService(): Promise<void>;
  listRestrictions(): Promise<NotifierRestriction[]>;
  /** Opens the system setting that lifts `restriction`. */
  openSettings(restriction: NotifierRestriction): Promise<void>;
}

import type * as NotifyKit from 'react-native-notify-kit';
import type { AlarmNotification, Notifier, NotifierRestriction } from '../device/notifier';
import type { Permissions } from '../device/permissions';
import type { PhonePlatform } from './platform';

type Library = typeof NotifyKit;

/** Android fixes a channel's sound when it is created, so a new sound needs a new ID. */
const ALARM_CHANNEL_ID = 'anchor-alarm-1';
const WARNING_CHANNEL_ID = 'warnings';
const SERVICE_CHANNEL_ID = 'background-location';
const ALARM_CATEGORY_ID = 'anchor-alarm';
const ALARM_SOUND_NAME = 'anchor_alarm';
const SMALL_ICON_NAME = 'ic_notification';
const DISMISS_ACTION = { id: 'dismiss', title: 'Silence' };

async function registerChannels({ default: notifee, AndroidImportance }: Library): Promise<void> {
  await notifee.createChannels([
    {
      id: ALARM_CHANNEL_ID,
      name: 'Anchor alarm',
      importance: AndroidImportance.HIGH,
      sound: ALARM_SOUND_NAME,
    },
    {
      id: WARNING_CHANNEL_ID,
      name: 'Closed areas',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    { id: SERVICE_CHANNEL_ID, name: 'Anchor watch and trips', importance: AndroidImportance.LOW },
  ]);
  await notifee.setNotificationCategories([{ id: ALARM_CATEGORY_ID, actions: [DISMISS_ACTION] }]);
}

function toNativeAlarm(
  { AndroidCategory, AndroidVisibility }: Library,
  { hasDismissAction, ...content }: AlarmNotification,
): NotifyKit.Notification {
  const androidAction = { title: DISMISS_ACTION.title, pressAction: { id: DISMISS_ACTION.id } };
  return {
    ...content,
    android: {
      channelId: ALARM_CHANNEL_ID,
      smallIcon: SMALL_ICON_NAME,
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      // Android 7 has no channels, and takes the sound from the notification.
      sound: ALARM_SOUND_NAME,
      loopSound: true,
      lightUpScreen: true,
      ...(hasDismissAction && { actions: [androidAction] }),
    },
    ios: {
      sound: `${ALARM_SOUND_NAME}.wav`,
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: { banner: true, list: true, sound: true },
      ...(hasDismissAction && { categoryId: ALARM_CATEGORY_ID }),
    },
  };
}

function toServiceNotification(library: Library, title: string): NotifyKit.Notification {
  const { FOREGROUND_SERVICE_TYPE_LOCATION } = library.AndroidForegroundServiceType;
  return {
    id: SERVICE_CHANNEL_ID,
    title,
    android: {
      channelId: SERVICE_CHANNEL_ID,
      smallIcon: SMALL_ICON_NAME,
      asForegroundService: true,
      foregroundServiceTypes: [FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      autoCancel: false,
    },
  };
}

/** The library reports each setting of the other platform as enabled. */
async function listRestrictions(library: Library): Promise<NotifierRestriction[]> {
  const { default: notifee, AndroidImportance } = library;
  const { android, ios } = await notifee.getNotificationSettings();
  const channel = await notifee.getChannel(ALARM_CHANNEL_ID);
  // Below the default importance, a channel is blocked or delivered silently.
  const isChannelSilent =
    channel !== null &&
    (!channel.soundURI || (channel.importance ?? 0) < AndroidImportance.DEFAULT);

  const restrictions: NotifierRestriction[] = [];
  if (isChannelSilent || ios.sound === library.IOSNotificationSetting.DISABLED) {
    restrictions.push('sound_blocked');
  }
  if (android.alarm === library.AndroidNotificationSetting.DISABLED) {
    restrictions.push('exact_alarms_denied');
  }
  if (await notifee.isBatteryOptimizationEnabled()) restrictions.push('battery_optimized');
  return restrictions;
}

/** Call it while the entry file loads: the library needs its handlers before any headless task. */
export function createNotifier(
  library: Library,
  platform: PhonePlatform,
  appSettings: Pick<Permissions, 'openSettings'>,
): Notifier {
  const notifee = library.default;
  const channelRegistration = registerChannels(library);
  const dismissalListeners = new Set<() => void>();
  /** Pending from the service's start to its stop; otherwise null. */
  let serviceTask: Promise<void> | null = null;
  let finishServiceTask: (() => void) | undefined;

  function handleEvent({ type, detail }: NotifyKit.Event): void {
    if (type !== library.EventType.ACTION_PRESS) return;
    if (detail.pressAction?.id !== DISMISS_ACTION.id) return;
    for (const listener of dismissalListeners) listener();
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  // While this task is pending, timers run in the background and `HeadlessTaskWakeLock` is held.
  // The library can start it after the service has already been stopped.
  notifee.registerForegroundService(() => serviceTask ?? Promise.resolve());

  return {
    async showWarning(notification) {
      await channelRegistration;
      await notifee.displayNotification({
        ...notification,
        android: { channelId: WARNING_CHANNEL_ID, smallIcon: SMALL_ICON_NAME, sound: 'default' },
        ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
      });
    },
    async showAlarm(notification) {
      await channelRegistration;
      await notifee.displayNotification(toNativeAlarm(library, notification));
    },
    async scheduleAlarm(notification, timeMs) {
      await channelRegistration;
      await notifee.createTriggerNotification(toNativeAlarm(library, notification), {
        type: library.TriggerType.TIMESTAMP,
        timestamp: timeMs,
        alarmManager: { type: library.AlarmType.SET_ALARM_CLOCK },
      });
    },
    cancelShownAlarms: (ids) => notifee.cancelDisplayedNotifications(ids),
    cancelScheduledAlarms: (ids) => notifee.cancelTriggerNotifications(ids),
    watchDismissals(listener) {
      dismissalListeners.add(listener);
      return () => dismissalListeners.delete(listener);
    },
    async startService(title) {
      // On iOS, the location background mode keeps the process alive.
      if (platform === 'ios') return;
      await channelRegistration;
      serviceTask ??= new Promise((resolve) => (finishServiceTask = resolve));
      await notifee.displayNotification(toServiceNotification(library, title));
    },
    async stopService() {
      await notifee.stopForegroundService();
      finishServiceTask?.();
      serviceTask = null;
    },
    listRestrictions: () => channelRegistration.then(() => listRestrictions(library)),
    openSettings(restriction) {
      if (platform === 'ios') return appSettings.openSettings();
      if (restriction === 'exact_alarms_denied') return notifee.openAlarmPermissionSettings();
      if (restriction === 'battery_optimized') return notifee.openBatteryOptimizationSettings();
      return notifee.openNotificationSettings(ALARM_CHANNEL_ID);
    },
  };
}

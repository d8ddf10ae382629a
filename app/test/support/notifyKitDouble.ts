import * as notificationEnums from 'react-native-notify-kit/dist/types/Notification.js';
import * as androidEnums from 'react-native-notify-kit/dist/types/NotificationAndroid.js';
import * as iosEnums from 'react-native-notify-kit/dist/types/NotificationIOS.js';
import * as triggerEnums from 'react-native-notify-kit/dist/types/Trigger.js';
import { vi } from 'vitest';
import type { ManualClock } from './ManualClock';

/** The library with its real enums. Its triggers fire by the wall clock, as the system's do. */
export function createNotifyKitDouble(clock: ManualClock) {
  const displayed = new Map();
  const triggers = new Map();
  /** Every alarm that the system has sounded, in order. */
  const soundedTitles = [];
  let service = null;

  function postNotification(notification) {
    if (notification.android.asForegroundService) return void (service = notification);
    displayed.set(notification.id, notification);
    soundedTitles.push(notification.title);
  }

  clock.setInterval(() => {
    for (const [id, { notification, timestamp }] of triggers) {
      if (timestamp > clock.now()) continue;
      triggers.delete(id);
      postNotification(notification);
    }
  }, 1000);

  const notifee = {
    createChannels: vi.fn(),
    setNotificationCategories: vi.fn(),
    onForegroundEvent: vi.fn(),
    onBackgroundEvent: vi.fn(),
    registerForegroundService: vi.fn(),
    displayNotification: vi.fn(async (notification) => postNotification(notification)),
    createTriggerNotification: vi.fn(async (notification, { timestamp }) => {
      triggers.set(notification.id, { notification, timestamp });
    }),
    cancelDisplayedNotifications: async (ids) => ids.forEach((id) => displayed.delete(id)),
    cancelTriggerNotifications: vi.fn(async (ids) => ids.forEach((id) => triggers.delete(id))),
    stopForegroundService: async () => void (service = null),
    getNotificationSettings: vi.fn(async () => ({ android: { alarm: 1 }, ios: { sound: 1 } })),
    getChannel: vi.fn(async () => ({ importance: 4, soundURI: 'android.resource://alarm' })),
    isBatteryOptimizationEnabled: vi.fn(async () => false),
    openAlarmPermissionSettings: vi.fn(),
    openBatteryOptimizationSettings: vi.fn(),
    openNotificationSettings: vi.fn(),
  };

  return {
    library: {
      ...notificationEnums,
      ...androidEnums,
      ...iosEnums,
      ...triggerEnums,
      default: notifee,
    },
    notifee,
    soundedTitles,
    listDisplayedTitles: () => [...displayed.values()].map(({ title }) => title),
    getServiceTitle: () => service?.title ?? null,
    pressAction: (id: string) =>
      notifee.onBackgroundEvent.mock.lastCall[0]({
        type: notificationEnums.EventType.ACTION_PRESS,
        detail: { pressAction: { id } },
      }),
  };
}

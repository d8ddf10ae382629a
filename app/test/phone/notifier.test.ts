import { existsSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { createNotifier } from '../../src/phone/notifier';
import { ManualClock } from '../support/ManualClock';
import { createNotifyKitDouble } from '../support/notifyKitDouble';

const ALARM = { id: 'alarm', title: 'Title', body: 'Body', hasDismissAction: true };

function createAdapter(platform = 'android') {
  const double = createNotifyKitDouble(new ManualClock());
  const appSettings = { openSettings: vi.fn() };
  return {
    ...double,
    appSettings,
    notifier: createNotifier(double.library, platform, appSettings),
  };
}

async function getNativeAlarm() {
  const { library, notifee, notifier } = createAdapter();
  await notifier.showAlarm(ALARM);
  const [{ android, ios }] = notifee.displayNotification.mock.lastCall;
  const channel = notifee.createChannels.mock.lastCall[0].find(
    ({ id }) => id === android.channelId,
  );
  return { library, android, ios, channel };
}

test('on Android, an alarm loops on a high-importance channel', async () => {
  const { library, android, channel } = await getNativeAlarm();
  expect(android).toMatchObject({ loopSound: true, category: 'alarm' });
  expect(channel.importance).toBe(library.AndroidImportance.HIGH);
});

test('on iOS, an alarm is time-sensitive and sounds in the foreground', async () => {
  expect((await getNativeAlarm()).ios).toMatchObject({
    interruptionLevel: 'timeSensitive',
    foregroundPresentationOptions: { sound: true },
  });
});

test('the native projects hold the sound and the icon that an alarm names', async () => {
  const { android, ios, channel } = await getNativeAlarm();
  const paths = [
    `android/app/src/main/res/raw/${channel.sound}.wav`,
    `android/app/src/main/res/drawable/${android.smallIcon}.xml`,
    `ios/FishingChart/${ios.sound}`,
  ];
  expect(paths.filter((path) => !existsSync(new URL(`../../${path}`, import.meta.url)))).toEqual(
    [],
  );
});

test('a scheduled alarm is an alarm-clock trigger', async () => {
  const { library, notifee, notifier } = createAdapter();
  await notifier.scheduleAlarm(ALARM, 2e12);
  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'alarm' }),
    {
      type: library.TriggerType.TIMESTAMP,
      timestamp: 2e12,
      alarmManager: { type: library.AlarmType.SET_ALARM_CLOCK },
    },
  );
});

test('on Android, the service is a foreground service of the location type', async () => {
  const { library, notifee, notifier } = createAdapter();
  await notifier.startService('Armed');
  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [library.AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
  });
});

test('the service task is pending until the service is stopped', async () => {
  const { notifee, notifier } = createAdapter();
  const onFinish = vi.fn();
  await notifier.startService('Armed');
  const task = notifee.registerForegroundService.mock.lastCall[0]().then(onFinish);
  await notifier.startService('Armed · Recording');
  expect(onFinish).not.toHaveBeenCalled();

  await notifier.stopService();
  await task;
  expect(onFinish).toHaveBeenCalled();
});

test('a service task that starts after the service was stopped finishes at once', async () => {
  const { notifee, notifier } = createAdapter();
  await notifier.startService('Armed');
  await notifier.stopService();

  const task = notifee.registerForegroundService.mock.lastCall[0]();

  expect(await Promise.race([task, 'pending'])).not.toBe('pending');
});

test('on iOS, starting the service shows nothing', async () => {
  const { notifee, notifier } = createAdapter('ios');
  await notifier.startService('Armed');
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('swiping an alarm away is not a dismissal', () => {
  const { library, notifee, notifier } = createAdapter();
  const listener = vi.fn();
  notifier.watchDismissals(listener);
  notifee.onForegroundEvent.mock.lastCall[0]({ type: library.EventType.DISMISSED, detail: {} });
  expect(listener).not.toHaveBeenCalled();
});

// prettier-ignore
test.each([
  ['no channel, as on iOS', 'getChannel', null, []],
  ['a blocked channel', 'getChannel', { importance: 0, soundURI: 'a' }, ['sound_blocked']],
  ['a silent channel', 'getChannel', { importance: 2, soundURI: 'a' }, ['sound_blocked']],
  ['a channel without a sound', 'getChannel', { importance: 4 }, ['sound_blocked']],
  ['sounds off on iOS', 'getNotificationSettings', { android: { alarm: 1 }, ios: { sound: 0 } }, ['sound_blocked']],
  ['no exact alarms', 'getNotificationSettings', { android: { alarm: 0 }, ios: { sound: 1 } }, ['exact_alarms_denied']],
  ['battery optimization', 'isBatteryOptimizationEnabled', true, ['battery_optimized']],
])('the restrictions with %s', async (_, method, reply, expected) => {
  const { notifee, notifier } = createAdapter();
  notifee[method].mockResolvedValue(reply);
  expect(await notifier.listRestrictions()).toEqual(expected);
});

test.each([
  ['sound_blocked', 'openNotificationSettings'],
  ['exact_alarms_denied', 'openAlarmPermissionSettings'],
  ['battery_optimized', 'openBatteryOptimizationSettings'],
])('on Android, the setting for %s is opened by %s', async (restriction, method) => {
  const { notifee, notifier } = createAdapter();
  await notifier.openSettings(restriction);
  expect(notifee[method]).toHaveBeenCalled();
});

test('on iOS, the app’s own settings are opened', async () => {
  const { appSettings, notifier } = createAdapter('ios');
  await notifier.openSettings('sound_blocked');
  expect(appSettings.openSettings).toHaveBeenCalled();
});

import { beforeEach, expect, test } from 'vitest';
import { summarizeWatch } from '../../../src/features/anchorWatch/describeWatch';
import { BoatPhone } from '../../support/BoatPhone';

let phone: BoatPhone;

beforeEach(async () => {
  phone = await BoatPhone.start();
});

async function returnFromSettings() {
  phone.sensors.setForeground(true);
  await phone.advanceSeconds(0);
}

// prettier-ignore
test.each([
  ['location_denied', false, () => (phone.sensors.statuses.location = 'blocked')],
  ['location_approximate', false, () => (phone.sensors.device.permissions.isLocationPrecise = async () => false)],
  ['no_current_fix', false, () => phone.advanceSeconds(11)],
  ['poor_accuracy', true, () => phone.emitFixes([0], 50)],
  ['notifications_denied', true, () => (phone.sensors.statuses.notifications = 'blocked')],
  ['battery_optimized', true, () => phone.system.notifee.isBatteryOptimizationEnabled.mockResolvedValue(true)],
])('%s is found, and canArm is %s', async (problem, canArm, causeProblem) => {
  await causeProblem();
  await returnFromSettings();
  expect(phone.diagnostics.problems).toEqual([problem]);
  expect(phone.diagnostics.canArm).toBe(canArm);
});

test('arming refuses an old fix', async () => {
  await phone.advanceSeconds(11);
  expect(() => phone.watch.arm()).toThrow('Wait for a GPS position');
});

test('a refused service leaves the watch armed, with a warning', async () => {
  phone.system.notifee.displayNotification.mockRejectedValueOnce(new Error('Not allowed'));
  phone.watch.arm();
  await phone.advanceSeconds(0);
  expect(summarizeWatch(phone.watch.state, phone.diagnostics.problems)).toMatchObject({
    tone: 'warning',
    title: 'Armed. Keep the app open',
  });
});

test('a silenced boat outside the circle is never shown as safe', async () => {
  phone.watch.arm();
  await phone.emitFixes([150, 150]);
  phone.watch.dismissAlarm();
  expect(summarizeWatch(phone.watch.state, []).tone).toBe('danger');
});

test('the sound test stops by itself', async () => {
  await phone.diagnostics.startSoundTest();
  expect(phone.system.listDisplayedTitles()).toEqual(['Sound test']);
  await phone.advanceSeconds(10);
  expect(phone.system.listDisplayedTitles()).toEqual([]);
});

test('the sound test says why it cannot sound without notifications', async () => {
  phone.sensors.statuses.notifications = 'blocked';
  await expect(phone.diagnostics.startSoundTest()).rejects.toThrow('allow notifications');
});

test.each([
  ['granted', false],
  ['blocked', true],
])(
  'with notifications %s, an armed watch sets keep-awake to %s',
  async (notifications, expected) => {
    await phone.launchApp({ permissions: { notifications } });
    await phone.emitFixes([0]);
    phone.watch.arm();
    expect(phone.isScreenKeptAwake).toBe(expected);
  },
);

test('a refused service keeps the screen awake', async () => {
  phone.system.notifee.displayNotification.mockRejectedValueOnce(new Error('Not allowed'));
  phone.watch.arm();
  await phone.advanceSeconds(0);
  expect(phone.isScreenKeptAwake).toBe(true);
});

import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import { beforeEach, describe, expect, test } from 'vitest';
import { BoatPhone, START_POSITION } from '../../support/BoatPhone';

const DRAGGING = 'Anchor dragging';
const STOPPED = 'Anchor watch has stopped';

let phone: BoatPhone;

beforeEach(async () => {
  phone = await BoatPhone.start();
  phone.watch.arm();
  await phone.advanceSeconds(0);
  phone.sensors.setForeground(false);
});

describe('in the background', () => {
  test('a boat that holds sounds nothing', async () => {
    await phone.holdPosition(50, 600);
    expect(phone.system.soundedTitles).toEqual([]);
  });

  test('a drag sounds, and repeats every 60 s', async () => {
    await phone.holdPosition(150, 60);
    expect(phone.system.soundedTitles).toEqual([DRAGGING]);
    await phone.holdPosition(150, 61);
    expect(phone.system.soundedTitles).toEqual([DRAGGING, DRAGGING, DRAGGING]);
  });

  test('the notification’s button ends the repeats and leaves the watch armed', async () => {
    await phone.emitFixes([150, 150]);
    await phone.system.pressAction('dismiss');
    await phone.holdPosition(150, 300);
    expect(phone.system.listDisplayedTitles()).toEqual([]);

    await phone.emitFixes([210, 210]);
    expect(phone.system.soundedTitles).toEqual([DRAGGING, DRAGGING]);
  });

  test('a dropout sounds until the next fix', async () => {
    await phone.advanceSeconds(60);
    expect(phone.system.listDisplayedTitles()).toEqual(['GPS lost']);
    await phone.emitFixes([0]);
    expect(phone.system.listDisplayedTitles()).toEqual([]);
  });

  test('a moved anchor is the one that is watched', async () => {
    phone.watch.moveAnchor(getDestination(START_POSITION, 180, 60));
    await phone.emitFixes([50, 50]);
    expect(phone.system.soundedTitles).toEqual([DRAGGING]);
  });

  test('disarming ends the alarm, the fallbacks, the service and the fixes', async () => {
    await phone.emitFixes([150, 150]);
    phone.watch.disarm();
    await phone.advanceSeconds(600);

    expect(phone.system.listDisplayedTitles()).toEqual([]);
    expect(phone.system.getServiceTitle()).toBeNull();
    expect(phone.sensors.isWatchingFixes()).toBe(false);
  });
});

describe('when the app is killed', () => {
  test('the system says so within two minutes, and repeats it', async () => {
    await phone.killApp();
    await phone.advanceSeconds(120);
    expect(phone.system.soundedTitles).toEqual([STOPPED]);
    await phone.advanceSeconds(60);
    expect(phone.system.soundedTitles).toEqual([STOPPED, STOPPED]);
  });

  test('the system repeats an alarm that was sounding', async () => {
    await phone.emitFixes([150, 150]);
    await phone.killApp();
    await phone.advanceSeconds(125);
    expect(phone.system.soundedTitles).toEqual([DRAGGING, DRAGGING, DRAGGING]);
  });

  test('a headless launch leaves the stopped-watch alarm sounding until the app is opened', async () => {
    await phone.killApp();
    await phone.advanceSeconds(120);
    await phone.launchApp({ isForeground: false });
    expect(phone.system.listDisplayedTitles()).toEqual([STOPPED]);

    phone.sensors.setForeground(true);
    await phone.advanceSeconds(0);
    expect(phone.system.listDisplayedTitles()).toEqual([]);
    expect(phone.system.getServiceTitle()).toBe('Anchor watch armed');
  });

  test('a restart resumes the same circle', async () => {
    phone.watch.setRadius(40);
    await phone.launchApp();
    await phone.emitFixes([50, 50]);
    expect(phone.system.soundedTitles).toEqual([DRAGGING]);
  });

  test('a restart resumes an alarm that was not dismissed, even back inside', async () => {
    await phone.emitFixes([150, 150, 0]);
    await phone.launchApp();
    expect(phone.system.soundedTitles).toEqual([DRAGGING, DRAGGING]);
  });

  test('a restart remembers a dismissal', async () => {
    await phone.emitFixes([150, 150]);
    phone.watch.dismissAlarm();
    await phone.launchApp();
    await phone.holdPosition(150, 90);
    expect(phone.system.soundedTitles).toEqual([DRAGGING]);
  });

  test('a restart does not resume a disarmed watch', async () => {
    phone.watch.disarm();
    await phone.launchApp();
    expect(phone.watch.circle).toBeNull();
  });
});

describe('when the clock jumps', () => {
  test('back an hour, a dropout still sounds after 60 s', async () => {
    phone.clock.shiftWallClock(-HOUR_MS);
    await phone.advanceSeconds(60);
    expect(phone.system.soundedTitles).toEqual(['GPS lost']);
  });

  test('back an hour, a kill is still reported within two minutes', async () => {
    phone.clock.shiftWallClock(-HOUR_MS);
    await phone.emitFixes([0]);
    await phone.killApp();
    await phone.advanceSeconds(120);
    expect(phone.system.soundedTitles).toEqual([STOPPED]);
  });

  test('forward an hour, no alarm is left sounding', async () => {
    phone.clock.shiftWallClock(HOUR_MS);
    await phone.advanceSeconds(1);
    expect(phone.system.listDisplayedTitles()).toEqual([]);
  });
});

describe('when a call fails', () => {
  test('a failed database write does not keep the alarm from sounding', async () => {
    await phone.setWritesFailing(true);
    await phone.emitFixes([150, 150]);
    expect(phone.system.soundedTitles).toEqual([DRAGGING]);
    expect(phone.diagnostics.problems).toEqual(['write_failed']);
  });

  test('a failed database write is retried', async () => {
    await phone.setWritesFailing(true);
    phone.watch.setRadius(40);
    await phone.setWritesFailing(false);
    await phone.holdPosition(0, 11);
    await phone.launchApp();
    expect(phone.watch.circle.radiusM).toBe(40);
  });

  test('a restart cancels the fallbacks of a watch that was never written', async () => {
    phone.watch.disarm();
    await phone.setWritesFailing(true);
    phone.watch.arm();
    await phone.setWritesFailing(false);
    await phone.launchApp();
    await phone.advanceSeconds(600);
    expect(phone.system.soundedTitles).toEqual([]);
  });

  test('a failed notification is retried after 5 s', async () => {
    phone.system.notifee.displayNotification.mockRejectedValueOnce(new Error('Binder failure'));
    await phone.holdPosition(150, 7);
    expect(phone.system.soundedTitles).toEqual([DRAGGING]);
  });

  test('failed scheduling does not keep the alarm from sounding, and is reported once', async () => {
    phone.system.notifee.createTriggerNotification.mockRejectedValue(new Error('Disk full'));
    await phone.holdPosition(150, 30);
    expect(phone.system.listDisplayedTitles()).toEqual([DRAGGING]);
    expect(phone.reportedErrors).toHaveLength(1);
  });

  test('a failed cancellation is retried after disarming', async () => {
    phone.system.notifee.cancelTriggerNotifications.mockRejectedValueOnce(new Error('Busy'));
    phone.watch.disarm();
    await phone.advanceSeconds(600);
    expect(phone.system.soundedTitles).toEqual([]);
  });
});

describe('when location permission is revoked', () => {
  test('the watch stays armed, says why, and sounds', async () => {
    phone.sensors.statuses.location = 'blocked';
    phone.sensors.setForeground(true);
    await phone.advanceSeconds(60);
    expect(phone.diagnostics.problems).toEqual(['location_denied']);
    expect(phone.system.soundedTitles).toEqual(['GPS lost']);
  });

  test('a restart starts the service only once it is granted again', async () => {
    await phone.launchApp({ permissions: { location: 'blocked' } });
    expect(phone.system.getServiceTitle()).toBeNull();

    phone.sensors.statuses.location = 'granted';
    phone.sensors.setForeground(true);
    await phone.advanceSeconds(0);
    expect(phone.system.getServiceTitle()).toBe('Anchor watch armed');
  });
});

import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import { expect, test } from 'vitest';
import { watchClosedAreaEntries } from '../../../src/features/closedAreas/watchClosedAreaEntries';
import { PositionFeed } from '../../../src/features/position/PositionFeed';
import { createNotifier } from '../../../src/phone/notifier';
import { createNotifyKitDouble } from '../../support/notifyKitDouble';
import { createPositionDevice } from '../../support/positionDevice';

const RESERVE = { name: 'Sample Reserve', kind: 'reserve' };
const INSIDE = { lat: -36.8 };
const OUTSIDE = { lat: -36.801 };

async function startWatching({ isForeground = false } = {}) {
  const { device, clock, emitFix, setForeground } = createPositionDevice();
  const system = createNotifyKitDouble(clock);
  const position = await PositionFeed.start(device);
  position.holdInBackground();
  setForeground(isForeground);
  watchClosedAreaEntries(
    { ...device, notifier: createNotifier(system.library, 'android', device.permissions) },
    position,
    { findAreasAt: ({ lat }) => (lat === INSIDE.lat ? [RESERVE] : []) },
  );

  async function emitFixEachMinute(fixes) {
    for (const fix of fixes) {
      emitFix(fix);
      await clock.advance(MINUTE_MS);
    }
  }
  return { ...system, emitFixEachMinute };
}

test('entering an area in the background posts its ban, without the looping alarm', async () => {
  const { emitFixEachMinute, notifee } = await startWatching();
  await emitFixEachMinute([OUTSIDE, INSIDE]);
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'You’re in Sample Reserve',
    body: expect.stringContaining('No fishing'),
    android: expect.not.objectContaining({ loopSound: true }),
  });
});

test('swinging across the boundary notifies once', async () => {
  const { emitFixEachMinute, soundedTitles } = await startWatching();
  await emitFixEachMinute([INSIDE, OUTSIDE, INSIDE, OUTSIDE, INSIDE]);
  expect(soundedTitles).toHaveLength(1);
});

test('returning after ten minutes notifies again', async () => {
  const { emitFixEachMinute, soundedTitles } = await startWatching();
  await emitFixEachMinute([INSIDE, ...Array(10).fill(OUTSIDE), INSIDE]);
  expect(soundedTitles).toHaveLength(2);
});

test('nothing is posted in the foreground, where the chart shows a banner', async () => {
  const { emitFixEachMinute, soundedTitles } = await startWatching({ isForeground: true });
  await emitFixEachMinute([INSIDE]);
  expect(soundedTitles).toEqual([]);
});

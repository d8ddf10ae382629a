import { expect, test, vi } from 'vitest';
import { PositionFeed } from '../../../src/features/position/PositionFeed';
import { createPositionDevice } from '../../support/positionDevice';

async function startFeed() {
  const phone = createPositionDevice();
  return { phone, feed: await PositionFeed.start(phone.device) };
}

test('a fix is current for 10 s and then old', async () => {
  const { phone, feed } = await startFeed();
  phone.emitFix();
  await phone.clock.advance(10_000);
  expect(feed.currentFix).not.toBeNull();
  await phone.clock.advance(1000);
  expect(feed.currentFix).toBeNull();
  expect(feed.fixAgeMs).toBe(11_000);
});

test('a fix from before the clock was set back is old', async () => {
  const { phone, feed } = await startFeed();
  phone.emitFix({ timeMs: phone.clock.now() + 3_600_000 });
  await phone.clock.advance(11_000);
  expect(feed.currentFix).toBeNull();
});

test('a listener that throws does not keep the fix from the next', async () => {
  const phone = createPositionDevice();
  const feed = await PositionFeed.start({
    ...phone.device,
    crashReporter: { reportError: vi.fn() },
  });
  const nextListener = vi.fn();
  feed.watchFixes(() => {
    throw new Error('Listener failure');
  });
  feed.watchFixes(nextListener);
  phone.emitFix();
  expect(nextListener).toHaveBeenCalledOnce();
});

test('a fix at 0,0 is dropped', async () => {
  const { phone, feed } = await startFeed();
  phone.emitFix({ lat: 0, lon: 0 });
  expect(feed.lastFix).toBeNull();
});

test('from 0.5 kn the heading is the GPS course', async () => {
  const { phone, feed } = await startFeed();
  phone.emitHeading(10);
  phone.emitFix({ speedKn: 0.5, courseDeg: 90 });
  expect(feed.heading).toEqual({ trueDeg: 90, source: 'course' });
});

test('below 0.5 kn the heading is the compass reading plus variation', async () => {
  const { phone, feed } = await startFeed();
  phone.emitHeading(350);
  phone.emitFix({ speedKn: 0.4, courseDeg: 90 });
  expect(feed.heading).toEqual({ trueDeg: expect.closeTo(10.3, 0), source: 'compass' });
});

test('the GPS watch stops in the background', async () => {
  const { phone } = await startFeed();
  phone.setForeground(false);
  expect(phone.isWatchingFixes()).toBe(false);
});

test('the GPS watch runs in the background until the last hold is released', async () => {
  const { phone, feed } = await startFeed();
  const releaseFirst = feed.holdInBackground();
  const releaseSecond = feed.holdInBackground();
  phone.setForeground(false);
  releaseFirst();
  expect(phone.isWatchingFixes()).toBe(true);
  releaseSecond();
  expect(phone.isWatchingFixes()).toBe(false);
});

test('a failed GPS watch is restarted', async () => {
  const { phone, feed } = await startFeed();
  phone.failWatch();
  await phone.clock.advance(5000);
  phone.emitFix();
  expect(feed.currentFix).not.toBeNull();
});

test('a permission revoked in the system settings clears the fix', async () => {
  const { phone, feed } = await startFeed();
  phone.emitFix();
  phone.statuses.location = 'blocked';
  phone.setForeground(true);
  await phone.clock.advance(0);
  expect(feed.lastFix).toBeNull();
  expect(phone.isWatchingFixes()).toBe(false);
});

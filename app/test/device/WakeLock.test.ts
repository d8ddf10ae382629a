import { observable, runInAction } from 'mobx';
import { expect, test, vi } from 'vitest';
import { WakeLock } from '../../src/device/WakeLock';
import { createPositionDevice } from '../support/positionDevice';

function createWakeLock() {
  const setKeepAwake = vi.fn();
  const { device, setForeground } = createPositionDevice();
  const wakeLock = new WakeLock({ ...device, screen: { setKeepAwake } });
  return { setForeground, setKeepAwake, wakeLock };
}

test('the flag follows a holder’s condition', () => {
  const { setKeepAwake, wakeLock } = createWakeLock();
  const isNeeded = observable.box(false);
  wakeLock.holdWhile(() => isNeeded.get());
  runInAction(() => isNeeded.set(true));
  runInAction(() => isNeeded.set(false));
  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test('the flag stays set until the last holder unsubscribes', () => {
  const { setKeepAwake, wakeLock } = createWakeLock();
  const releaseFirst = wakeLock.holdWhile(() => true);
  const releaseSecond = wakeLock.holdWhile(() => true);
  releaseFirst();
  expect(setKeepAwake).toHaveBeenLastCalledWith(true);
  releaseSecond();
  expect(setKeepAwake).toHaveBeenLastCalledWith(false);
});

test('the flag is set again on a return to the foreground', () => {
  const { setForeground, setKeepAwake, wakeLock } = createWakeLock();
  wakeLock.holdWhile(() => true);
  setForeground(true);
  expect(setKeepAwake.mock.calls).toEqual([[true], [true]]);
});

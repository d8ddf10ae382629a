import { describe, expect, test } from 'vitest';
import {
  applyFix,
  applyTime,
  changeCircle,
  dismissAlarms,
  listSoundingAlarms,
  startWatch,
} from '../../src/alarm/watchState';
import { getDestination } from '../../src/geo/greatCircle';

const ANCHOR = { lat: -36.8, lon: 174.8 };
const DISMISS = 'dismiss';
const NO_FIX = null;

function createFix(distanceM, accuracyM = 5) {
  return { ...getDestination(ANCHOR, 0, distanceM), accuracyM };
}

function repeatStep(count, step) {
  return Array(count).fill(step);
}

/** Each step takes a second. A number is an accurate fix at that distance. */
function runWatch(steps, radiusM = 100) {
  return steps.reduce(
    (state, step, index) => {
      const nowMs = (index + 1) * 1000;
      if (step === DISMISS) return dismissAlarms(state);
      const fix = typeof step === 'number' ? createFix(step) : step;
      return applyTime(fix ? applyFix(state, fix, nowMs) : state, nowMs);
    },
    startWatch({ anchor: ANCHOR, radiusM }, 0),
  );
}

function getAlarms(steps, radiusM?) {
  return listSoundingAlarms(runWatch(steps, radiusM));
}

describe('the drift alarm', () => {
  test.each([
    ['two fixes outside', [150, 150]],
    ['two poor fixes whose whole error circle is outside', repeatStep(2, createFix(260, 150))],
    ['an uncertain fix between two outside', [150, createFix(120, 60), 150]],
    ['an inaccurate fix at the anchor between two outside', [150, createFix(0, 300), 150]],
    ['60 s of uncertain fixes beyond the radius', repeatStep(61, createFix(120, 60))],
    ['a return inside once it has started', [150, 150, 10, 10]],
  ])('sounds after %s', (_, steps) => {
    expect(getAlarms(steps)).toEqual(['drift']);
  });

  test.each([
    ['one fix outside', [150]],
    ['an inside fix between two outside', [150, createFix(90, 100), 150]],
    ['59 s of uncertain fixes beyond the radius', repeatStep(60, createFix(120, 60))],
    ['fixes at exactly half the radius in accuracy', repeatStep(2, createFix(120, 50))],
    ['fixes at 0,0', repeatStep(5, { lat: 0, lon: 0, accuracyM: 5 })],
    [
      'a run beyond the radius that one fix interrupts',
      [...repeatStep(40, createFix(120, 60)), 90, ...repeatStep(40, createFix(120, 60))],
    ],
  ])('is silent after %s', (_, steps) => {
    expect(getAlarms(steps)).toEqual([]);
  });

  test('sounds with a 20 m radius and 10 m accuracy', () => {
    expect(getAlarms(repeatStep(2, createFix(31, 10)), 20)).toEqual(['drift']);
  });

  test('sounds when a boat that returned before the dismissal leaves again', () => {
    expect(getAlarms([150, 150, 90, DISMISS, 110, 110])).toEqual(['drift']);
  });

  test('stops when the circle is changed', () => {
    const state = changeCircle(runWatch([150, 150]), { anchor: ANCHOR, radiusM: 200 });
    expect(listSoundingAlarms(state)).toEqual([]);
  });
});

describe('a drift alarm dismissed at 150 m', () => {
  test.each([
    ['staying there', repeatStep(120, 150), []],
    ['going less than half a radius further', [199, 199], []],
    ['a lone outlier towards the anchor', [190, 101, 190, 190], []],
    ['going half a radius further', [201, 201], ['drift']],
    ['returning and leaving again', [90, 110, 110], ['drift']],
    ['coming closer and then going half a radius out', [110, 110, 170, 170], ['drift']],
  ])('after %s', (_, steps, expected) => {
    expect(getAlarms([150, 150, DISMISS, ...steps])).toEqual(expected);
  });

  test('is not silenced for kilometers by an outlier at the moment of dismissal', () => {
    expect(getAlarms([150, 150, 5000, DISMISS, 150, 150, 210, 210])).toEqual(['drift']);
  });
});

describe('the GPS alarm', () => {
  const dropout = repeatStep(60, NO_FIX);

  test.each([
    ['59 s without a fix', repeatStep(59, NO_FIX), []],
    ['60 s without a fix', dropout, ['gps_lost']],
    [
      '60 s of fixes less accurate than the radius',
      repeatStep(60, createFix(0, 101)),
      ['gps_lost'],
    ],
    ['60 s of fixes at 0,0', repeatStep(60, { lat: 0, lon: 0, accuracyM: 5 }), ['gps_lost']],
    ['the next accurate fix', [...dropout, 10], []],
    ['the next outside fix', [...dropout, createFix(900, 500)], []],
    ['a dismissal', [...dropout, DISMISS, ...dropout], []],
    ['a second loss that follows a dismissal', [...dropout, DISMISS, 10, ...dropout], ['gps_lost']],
  ])('after %s', (_, steps, expected) => {
    expect(getAlarms(steps)).toEqual(expected);
  });

  test('does not widen the drift limit when it is dismissed', () => {
    expect(getAlarms([...dropout, DISMISS, 110, 110])).toEqual(['drift']);
  });
});

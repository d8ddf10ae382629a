import { expect, test } from 'vitest';
import { toServerTimeMs, versionEdits } from '../../src/sync/editTimes';
import { DAY_MS, HOUR_MS } from '../../src/time/durations';

const EDIT_MS = Date.UTC(2027, 0, 8);

test.each([
  ['is always a day ahead', DAY_MS, DAY_MS, DAY_MS],
  ['is corrected between the edit and the sync', -DAY_MS, -DAY_MS, 0],
  ['is set forward before the edit', 0, DAY_MS, DAY_MS],
  ['is set back before the edit', 0, -DAY_MS, -DAY_MS],
  ['was never measured before the edit', null, DAY_MS, DAY_MS],
])(
  'recovers the time of an edit when the clock %s',
  (_, skewBeforeMs, skewAtEditMs, skewAfterMs) => {
    const reading =
      skewBeforeMs === null ? null : { offsetMs: -skewBeforeMs, measuredAtMs: EDIT_MS - HOUR_MS };
    const current = { offsetMs: -skewAfterMs, measuredAtMs: EDIT_MS + HOUR_MS };

    expect(toServerTimeMs({ deviceTimeMs: EDIT_MS + skewAtEditMs, reading }, current)).toBe(
      EDIT_MS,
    );
  },
);

test('never dates an edit in the future', () => {
  const reading = { offsetMs: 0, measuredAtMs: EDIT_MS };
  expect(toServerTimeMs({ deviceTimeMs: EDIT_MS + DAY_MS, reading }, reading)).toBe(EDIT_MS);
});

test('versions an edit after the value that it replaced', () => {
  const state = {
    id: 'id',
    generation: 0,
    fields: { name: 'x' },
    fieldVersions: { name: { b: EDIT_MS } },
  };
  const edits = { name: { deviceTimeMs: EDIT_MS - DAY_MS, reading: null } };

  const versioned = versionEdits(state, edits, 'a', { offsetMs: 0, measuredAtMs: EDIT_MS });

  expect(versioned.fieldVersions).toEqual({ name: { a: EDIT_MS + 1, b: EDIT_MS } });
});

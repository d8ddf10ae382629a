import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CARD_LENGTH_MM, estimateLength } from '../../src/measure/estimateLength';

const frame = { width: 390, height: 520 };

function createSegment(x, startY, endY) {
  return [
    { x, y: startY },
    { x, y: endY },
  ] as const;
}

function estimateWith(overrides) {
  return estimateLength({
    frame,
    reference: createSegment(250, 210, 310),
    referenceMm: CARD_LENGTH_MM,
    fish: createSegment(190, 60, 460),
    ...overrides,
  });
}

/** A pinhole camera over a fish that fills 80 % of the frame, with a card 70 pt to its side. */
function photographFish({ lengthCm, tiltDeg, cardOffsetPercent, fingerErrors }) {
  const focalLengthPt = 390;
  const halfLengthMm = lengthCm * 5;
  const distanceMm = (halfLengthMm * focalLengthPt) / (0.4 * frame.height);
  const tiltRad = (tiltDeg * Math.PI) / 180;
  const cardMm = (halfLengthMm * cardOffsetPercent) / 100;
  const [start, end, nose, tail] = [
    cardMm - CARD_LENGTH_MM / 2,
    cardMm + CARD_LENGTH_MM / 2,
    -halfLengthMm,
    halfLengthMm,
  ].map(
    (mm, index) =>
      (focalLengthPt * mm * Math.cos(tiltRad)) / (distanceMm - mm * Math.sin(tiltRad)) +
      fingerErrors[index],
  );
  return estimateWith({
    reference: createSegment(70, start, end),
    fish: createSegment(0, nose, tail),
  });
}

test('scales the fish by the card', () => {
  expect(estimateWith({})).toMatchObject({ lengthCm: 34, isReferenceOffCenter: false });
});

test('scales the fish by a custom reference', () => {
  expect(estimateWith({ referenceMm: 200 })).toMatchObject({ lengthCm: 80 });
});

test.each([0, 24])('refuses a reference of %i pt', (lengthPt) => {
  expect(estimateWith({ reference: createSegment(0, 0, lengthPt) }).status).toBe(
    'reference_too_small',
  );
});

test.each([{ fish: createSegment(0, 9, 9) }, { referenceMm: 3000 }])(
  'refuses the implausible %j',
  (overrides) => {
    expect(estimateWith(overrides).status).toBe('implausible_length');
  },
);

test('a card at the tail under a 10° tilt errs by over 10 %, and is flagged', () => {
  const estimate = photographFish({
    lengthCm: 50,
    tiltDeg: 10,
    cardOffsetPercent: 80,
    fingerErrors: [0, 0, 0, 0],
  });

  expect(estimate.lengthCm).toBeLessThan(45);
  expect(estimate.isReferenceOffCenter).toBe(true);
});

test('the likely error covers the true length at least 19 times in 20', () => {
  const scenes = fc.sample(
    fc.noBias(
      fc.record({
        lengthCm: fc.integer({ min: 20, max: 120 }),
        tiltDeg: fc.integer({ min: -10, max: 10 }),
        cardOffsetPercent: fc.integer({ min: -80, max: 80 }),
        fingerErrors: fc.array(fc.integer({ min: -2, max: 2 }), { minLength: 4, maxLength: 4 }),
      }),
    ),
    2000,
  );

  const coveredScenes = scenes.filter((scene) => {
    const { lengthCm, errorCm } = photographFish(scene);
    return Math.abs(lengthCm - scene.lengthCm) <= errorCm;
  });

  expect(coveredScenes.length / scenes.length).toBeGreaterThan(0.95);
});

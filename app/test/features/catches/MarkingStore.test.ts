import { expect, test } from 'vitest';
import { MarkingStore } from '../../../src/features/catches/measure/MarkingStore';

function createMarking(tapYs: number[]) {
  const marking = new MarkingStore({ width: 1200, height: 1600 });
  marking.fitFrame({ width: 300, height: 900 });
  for (const y of tapYs) {
    marking.startDrag({ x: 150, y });
    marking.endDrag();
  }
  return marking;
}

test('a mark moves with the finger, without jumping to it', () => {
  const marking = createMarking([150, 250, 20, 320]);

  marking.startDrag({ x: 160, y: 340 });
  marking.moveDrag(0, 30);

  expect(marking.activeMark).toEqual({ x: 150, y: 350 });
  expect(marking.estimate.lengthCm).toBe(28);
});

test('a mark cannot leave the frame', () => {
  const marking = createMarking([]);

  marking.startDrag({ x: 10, y: 390 });
  marking.moveDrag(-50, 50);

  expect(marking.marks).toEqual([{ x: 0, y: 400 }]);
});

test('the fish cannot be marked against a reference that is too small', () => {
  const marking = createMarking([150, 170, 20, 320]);

  expect(marking.marks).toHaveLength(2);
  expect(marking.estimate.status).toBe('reference_too_small');
});

test('a change of layout keeps the length', () => {
  const marking = createMarking([150, 250]);

  marking.fitFrame({ width: 150, height: 900 });
  marking.startDrag({ x: 75, y: 0 });
  marking.startDrag({ x: 75, y: 200 });

  expect(marking.estimate.lengthCm).toBe(34);
});

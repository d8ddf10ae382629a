import { expect, it } from 'vitest';
import { listLabeledTurns } from '../../../src/features/conditions/timeline/labeledTurns';

const ZONE = 'Pacific/Auckland';

function createTurn(type, dayAndTime) {
  return { type, timeMs: Date.parse(`2027-12-${dayAndTime}+13:00`), heightM: 1 };
}

it('labels the daytime high of each day', () => {
  const turns = ['29T01:00', '29T13:25', '30T01:50', '30T14:15'].map((time) =>
    createTurn('high', time),
  );
  expect(listLabeledTurns(turns, ZONE)).toEqual([turns[1], turns[3]]);
});

it('does not label both an evening high and the next morning’s', () => {
  const turns = [createTurn('high', '29T17:40'), createTurn('high', '30T06:05')];
  expect(listLabeledTurns(turns, ZONE)).toEqual([turns[0]]);
});

it('labels a low that follows a labeled high', () => {
  const turns = [createTurn('high', '29T10:00'), createTurn('low', '29T16:10')];
  expect(listLabeledTurns(turns, ZONE)).toEqual(turns);
});

import { HOUR_MS } from '@fishing-chart/core/time/durations';
import { expect, test } from 'vitest';
import { buildThreadItems } from '../../../src/features/messages/thread/threadItems';

const MIDNIGHT_MS = Date.parse('2027-01-09T00:00+13:00');

function listLabels({ members = [], messages }) {
  const items = buildThreadItems({ crew: {}, members }, messages, {
    userId: 'user',
    hasOlderMessages: false,
  });
  return items.map((item) => item.notice ?? item.message.id).reverse();
}

test('each New Zealand day starts with its date', () => {
  const messages = [
    { id: 'third', status: 'sent', sentAtMs: MIDNIGHT_MS + HOUR_MS },
    { id: 'second', status: 'sent', sentAtMs: MIDNIGHT_MS },
    { id: 'first', status: 'sent', sentAtMs: MIDNIGHT_MS - 1 },
  ];
  expect(listLabels({ messages })).toEqual([
    'Fri 8 Jan 2027',
    'first',
    'Sat 9 Jan 2027',
    'second',
    'third',
  ]);
});

test('members who joined after the user are announced, before any unsent message', () => {
  const members = ['earlier', 'user', 'later'].map((id, index) => ({
    id,
    name: id,
    joinedAtMs: MIDNIGHT_MS + index,
  }));
  const messages = [{ id: 'unsent', status: 'pending', sentAtMs: 0 }];
  expect(listLabels({ members, messages })).toEqual(['Sat 9 Jan 2027', 'later joined', 'unsent']);
});

import { expect, test } from 'vitest';
import { mergeMessages } from './message-history';

function buildMessages(...sequences) {
  return sequences.map((sequence) => ({ sequence, readAt: null, acknowledgedAt: null }));
}

test('lists each message once, newest first', () => {
  expect(mergeMessages(buildMessages(2, 1, 3, 2))).toEqual(buildMessages(3, 2, 1));
});

test('ends at a gap in the sequence', () => {
  expect(mergeMessages(buildMessages(1, 2, 4, 5))).toEqual(buildMessages(5, 4));
});

test('a stale copy does not undo an acknowledgement', () => {
  const acknowledgedMessage = { sequence: 1, readAt: null, acknowledgedAt: '2027-01-01T00:00:00.000Z' };
  expect(mergeMessages([acknowledgedMessage, ...buildMessages(1)])).toEqual([acknowledgedMessage]);
});

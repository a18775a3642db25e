import { expect, test } from 'vitest';
import { MAX_RECORD_LENGTH, sizeProblem } from './record-size';

const ROOM = MAX_RECORD_LENGTH - '{"notes":""}'.length;

test('a record may be exactly at either limit', () => {
  expect(sizeProblem('site', { notes: 'x'.repeat(ROOM) })).toBeUndefined();
  expect(sizeProblem('site', { ids: Array(50_000).fill(0) })).toBeUndefined();
});

test.each([
  ['one character too many', { notes: 'x'.repeat(ROOM + 1) }, 'no site record longer'],
  ['a text that is too long only once escaped', { notes: '\u0000'.repeat(ROOM / 5) }, 'no site record longer'],
  ['a huge nested key', { notes: [{ ['x'.repeat(ROOM)]: null }] }, 'no site record longer'],
  ['one item too many', { ids: Array(50_001).fill('') }, 'more than 50000 items'],
  ['too many items in nested lists', { ids: Array(250).fill(Array(200).fill(null)) }, 'more than 50000 items'],
])('a record with %s is refused', (_, record, reason) => {
  expect(sizeProblem('site', record)).toContain(reason);
});

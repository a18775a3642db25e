import { randomBytes } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { orderedIds } from './ordered-ids';

test('ids sort in the order made, and differ between devices launched at the same moment', () => {
  const [ours, theirs] = [0, 1].map(() => Array.from({ length: 2000 }, orderedIds(1_800_000_000_000, randomBytes)));
  expect([...ours].sort()).toEqual(ours);
  expect(new Set([...ours, ...theirs].map((id) => id.slice(-20))).size).toBe(4000);
  expect(ours.filter((id) => !/^\w{12}-[\da-f]{20}$/.test(id))).toEqual([]);
});

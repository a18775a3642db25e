import { expect, test } from '@jest/globals';
import { cameFromReader } from './keystrokes';

const UID = 'E00401007E113CAD';
const keysEvery = (ms: number) => [...UID].map((_, index) => index * ms);

test('only a burst of single keys counts as a reader', () => {
  expect(cameFromReader(UID, keysEvery(10))).toBe(true);
  expect(cameFromReader(UID, keysEvery(120))).toBe(false);
  expect(cameFromReader(UID, [0])).toBe(false);
});

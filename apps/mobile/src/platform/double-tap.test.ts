import { expect, test } from '@jest/globals';
import { acceptTap } from './double-tap';

test('a tap is dropped only if it is both soon after the last one and on the same spot', () => {
  const tap = (timestamp, pageX, pageY) => acceptTap({ nativeEvent: { timestamp, pageX, pageY } });
  expect(tap(1000, 100, 300)).toBe(true);
  expect(tap(1150, 110, 290)).toBe(false);
  expect(tap(1200, 100, 348)).toBe(true);
  expect(tap(1600, 100, 348)).toBe(true);
  expect([acceptTap(undefined), acceptTap(undefined)]).toEqual([true, true]);
});

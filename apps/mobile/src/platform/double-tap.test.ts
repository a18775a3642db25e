import { expect, jest, test } from '@jest/globals';
import { acceptTap, noteSystemTap } from './double-tap';

const tap = (timestamp, pageX, pageY) => acceptTap({ nativeEvent: { timestamp, pageX, pageY } });

test('a tap is dropped only if it is both soon after the last one and on the same spot', () => {
  expect(tap(1000, 100, 300)).toBe(true);
  expect(tap(1150, 110, 290)).toBe(false);
  expect(tap(1200, 100, 348)).toBe(true);
  expect(tap(1600, 100, 348)).toBe(true);
  expect([acceptTap(undefined), acceptTap(undefined)]).toEqual([true, true]);
});

test('the second tap on a snackbar’s Undo does not reach what lay under it', () => {
  const now = jest.spyOn(performance, 'now').mockReturnValue(5000);
  noteSystemTap();
  now.mockReturnValue(5150);
  expect(tap(5150, 300, 600)).toBe(false);
  now.mockReturnValue(5400);
  expect(tap(5400, 300, 600)).toBe(true);
  now.mockRestore();
});

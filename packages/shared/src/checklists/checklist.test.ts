import { expect, it } from 'vitest';
import { CONCEPTS, GRADES } from '../types/vocabulary.types';
import { checklistFor } from './checklist';

const ids = (protection, grade, certNo) => checklistFor({ protection, certNo }, grade).map((check) => check.id);

it.each(CONCEPTS)('asks more of Ex %s at each grade, and some of it only of that kind', (concept) => {
  const [visual, close, detailed] = GRADES.map((grade) => ids([concept], grade));
  expect(close.slice(0, visual.length)).toEqual(visual);
  expect(detailed.slice(0, close.length)).toEqual(close);
  expect(visual.length < close.length && close.length < detailed.length).toBe(true);
  expect(detailed.some((id) => id.startsWith(`${concept}-`))).toBe(true);
});

it('asks a check once when several concepts share it', () => {
  const all = ids(CONCEPTS, 'detailed');
  expect(all).toEqual([...new Set(all)]);
});

it.each([
  ['IECEx ABC 12.0034X', true],
  ['ABC 03 ATEX 1234 x', true],
  ['ABC09ATEX0101X/3, IECEx ABC 09.0002', true],
  ['ABC 03 ATEX 1234', false],
  ['ABC 03 ATEX 1234 U', false],
  ['ABC 03 ATEX', false],
])('checks the special conditions of %s: %s', (certNo, expected) => {
  expect(ids(['d'], 'visual', certNo).includes('special-conditions')).toBe(expected);
});

it.each(CONCEPTS)(
  'takes at most 9 taps at Close and 16 at Detailed for Ex %s, even with an X certificate',
  (concept) => {
    // One for each core check, one for Pass the rest and one for Submit.
    const taps = (grade) =>
      checklistFor({ protection: [concept], certNo: '1234X' }, grade).filter(({ isCore }) => isCore).length + 2;
    expect(taps('close')).toBeLessThanOrEqual(9);
    expect(taps('detailed')).toBeLessThanOrEqual(16);
  },
);

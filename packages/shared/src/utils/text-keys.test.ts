import { expect, test } from 'vitest';
import { cleanName, compareNames, nameKey, searchKey } from './text-keys';

test('tags sort as people count', () => {
  const tags = [
    '2-PT',
    '10-PT',
    'JB',
    'JB-0',
    'JB-2',
    'JB-02',
    'jb-2A',
    'JB-003',
    'JB-10',
    'JB-10.9',
    'JB-10.10',
    'JC-1',
  ];
  expect(tags.toReversed().sort(compareNames)).toEqual(tags);
});

test('look-alike tags are one, and different tags stay apart', () => {
  expect(cleanName(' PT\u00A0 1\u200B01 ')).toBe('PT 101');
  expect(new Set(['PT 101', 'pt\u00A0101', 'PT  101', '\uFEFFPT 101'].map(nameKey)).size).toBe(1);
  expect(nameKey('20–PT–1003')).toBe(nameKey('20-pt-1003'));
  expect(new Set(['PT-1', 'PT-01', 'PT-001', 'PT 1', 'PT1', 'PT-011', '1.10', '1.1', '11.0'].map(nameKey)).size).toBe(
    9,
  );
});

test('a search ignores separators, case and accents', () => {
  expect(['20–PT–1003', 'Boîte n°2', 'Насос_7'].map(searchKey)).toEqual(['20pt1003', 'boiten2', 'насос7']);
});

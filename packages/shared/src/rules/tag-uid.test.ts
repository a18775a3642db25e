import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatUid, readUid } from './tag-uid';

const hex = (bytes: number[]) => Buffer.from(bytes).toString('hex');

test('one tag has one stored form, whichever device reads it', () => {
  const byte = fc.oneof(fc.constant(0xe0), fc.integer({ min: 0, max: 255 }));
  fc.assert(
    fc.property(fc.array(byte, { minLength: 7, maxLength: 7 }), (rest) => {
      const stored = hex([0xe0, ...rest]).toUpperCase();
      const leastSignificantFirst = hex([0xe0, ...rest].reverse());
      expect(readUid('ios', stored.toLowerCase())).toEqual([stored]);
      expect(readUid('android', leastSignificantFirst)).toEqual([stored]);
      expect(readUid('typed', formatUid(stored))[0]).toBe(stored);
      expect(readUid('typed', leastSignificantFirst)).toContain(stored);
    }),
    { seed: 15693 },
  );
});

test('typed input with E0 at both ends has two readings, unless they are the same', () => {
  expect(readUid('typed', 'e0-04-03-50-1b-32-49-e0\r\n')).toEqual(['E00403501B3249E0', 'E049321B500304E0']);
  expect(readUid('typed', 'E0040302020304E0')).toEqual(['E0040302020304E0']);
});

test.each([
  '0xE00401007E113CAD',
  '0xE0, 0x04, 0x01, 0x00, 0x7E, 0x11, 0x3C, 0xAD',
  '0xad 0x3c 0x11 0x7e 0x00 0x01 0x04 0xe0',
  'E0\u201304\u201301\u201300\u20137E\u201311\u20133C\u2013AD',
  'E004\u00a00100\u00a07E11\u00a03CAD\t',
])('"%s" is a spelling of one UID', (read) => {
  expect(readUid('typed', read)).toEqual(['E00401007E113CAD']);
});

test.each([
  ['typed', 'E0:4:1:0:7E:11:3C:AD'],
  ['typed', BigInt('0xE00401007E113CAD').toString()],
  ['typed', 'E004010x007E113CAD'],
  ['android', 'E00401007E113CAD'],
  ['ios', 'AD3C117E000104E0'],
  ['typed', 'E00401007E113CA'],
  ['typed', 'D3C117E000104E0'],
  ['typed', 'E00401007E113CAD00'],
  ['typed', 'E00401007E113CAG'],
  ['typed', ''],
] as const)('a read from %s of "%s" is refused, never padded or turned round', (source, read) => {
  expect(readUid(source, read)).toEqual([]);
});

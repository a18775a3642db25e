import CFB from 'cfb';
import { expect, test } from 'vitest';
import { readSpreadsheet } from './read-spreadsheet';

const words = (...values) => values.flatMap((value) => [value & 255, value >> 8]);
const record = (type, ...parts) => [...words(type, parts.flat().length), ...parts.flat()];
const format = (id, code) => record(0x41e, words(id, code.length), [0], [...Buffer.from(code)]);
const shortNumber = (value) => words((value << 2) | 2, 0);
const part = (...records) => [...record(0x809, words(0x600, 5)), ...records.flat(), ...record(0x0a)];

test('an .xls file’s numbers are read as they are shown, and its hidden sheets are not read', async () => {
  const sheet = part(
    record(0xbd, words(0, 0, 1), shortNumber(101), words(0), shortNumber(2), words(1), shortNumber(7), words(2)),
    record(0x203, words(0, 3, 2), [...new Uint8Array(Float64Array.of(1.1).buffer)]),
  );
  const head = (start) =>
    part(
      format(164, '"PT-"000'),
      ...[0, 164, 2].map((id) => record(0xe0, words(0, id))),
      record(0x85, words(start, 0), [1, 0, 3, 0], [...Buffer.from('Old')]),
      record(0x85, words(start + sheet.length, 0), [0, 0, 3, 0], [...Buffer.from('New')]),
    );
  const file = CFB.utils.cfb_new();
  CFB.utils.cfb_add(file, 'Workbook', Buffer.from([...head(head(0).length), ...sheet, ...sheet]));
  const bytes = Uint8Array.from(CFB.write(file));

  expect(await readSpreadsheet({ size: bytes.length, bytes: async () => bytes })).toEqual([
    { name: 'New', rows: [['PT-101', '2', 'PT-007', '1.10']] },
  ]);
});

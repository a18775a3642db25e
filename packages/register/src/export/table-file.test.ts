import { buffer } from 'node:stream/consumers';
import { readXlsx } from 'hucre/xlsx';
import { expect, test } from 'vitest';
import { tableFile } from './table-file';

test('a workbook holds real dates and numbers, and tags as text', async () => {
  const columns = ['Tag', 'Due', 'Score'].map((heading, at) => ({
    heading,
    isDate: at === 1,
    cellOf: (row) => row[at],
  }));
  const batches = [
    [['007', '2027-03-01', 4]],
    [
      ['=1+1\u0001', undefined, 0],
      ['2027-03-01', 'never', 1],
    ],
  ];
  const bytes = new Uint8Array(await buffer(tableFile({ columns, batches }, 'xlsx')));
  expect((await readXlsx(bytes)).sheets[0].rows).toEqual([
    ['Tag', 'Due', 'Score'],
    ['007', new Date('2027-03-01'), 4],
    ['=1+1\u0001', null, 0],
    ['2027-03-01', 'never', 1],
  ]);
});

test.each(['csv', 'xlsx'])(
  'a %s file fails, and does not just end, if a later batch cannot be read',
  async (format) => {
    async function* batches() {
      yield ['P-1'];
      throw new Error('unreadable');
    }
    const table = { columns: [{ heading: 'Tag', cellOf: String }], batches: batches() };
    await expect(buffer(tableFile(table, format))).rejects.toThrow('unreadable');
  },
);

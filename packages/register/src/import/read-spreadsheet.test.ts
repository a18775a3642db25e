import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { unzipSync, zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { openTestRegister } from '../testing';
import { previewFile } from '../testing/test-import';
import { readDate } from './read-dates';
import { readSpreadsheet } from './read-spreadsheet';

const fixture = (name) => readFileSync(new URL(`../../../../fixtures/registers/${name}`, import.meta.url));
const clean = fixture('clean.csv').toString();
const table = Papa.parse(clean.trim()).data;
const register = await openTestRegister();

async function read(file, choices?) {
  const { rows, problems, questions } = await previewFile(register, file, choices);
  const items = rows.map(({ place, changes: { areaId, marking, eplInferred, group, tempClass, ...fields } }) => ({
    ...place,
    ...fields,
  }));
  return { items, problems, questions };
}

function workbookRows() {
  return table.map((cells) =>
    cells.map((cell) => (/^\d{4}-/.test(cell) ? new Date(cell) : /^(0|[1-9]\d?)$/.test(cell) ? Number(cell) : cell)),
  );
}

test('the template’s columns are read', async () => {
  const { items, problems, questions } = await read(clean);
  expect([items.length, problems, questions]).toEqual([12, [], []]);
  expect(items[3]).toEqual({
    site: 'North Terminal',
    area: 'Tank Farm',
    zone: 1,
    environment: 'moderate',
    tagNo: 'M-1020',
    description: 'Pump motor 7,5 kW',
    protection: ['d', 'e'],
    epl: 'Gb',
    likelihood: 4,
    consequence: 4,
    enteredDetailedAt: '2026-02-13',
    status: 'active',
  });
});

test.each([
  ['as a spreadsheet saved it', () => fixture('as-saved.csv')],
  ['as UTF-16 with tabs', () => Buffer.from(`\uFEFF${Papa.unparse(table, { delimiter: '\t' })}`, 'utf16le')],
  ['under a title and a sep line', () => `sep=;\nRegister, north\n\n${Papa.unparse(table, { delimiter: ';' })}`],
  ['with month-first dates', () => clean.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$2/$3/$1')],
  ['above a total', () => `${clean}Total,,,,,,,,28,39,,`],
  ['with the headings repeated', () => clean.replace('North Terminal,Flour', `${table[0]}\n\nNorth Terminal,Flour`)],
  [
    'as a workbook behind a hidden sheet, with merged cells and a padded number',
    () => {
      const rows = workbookRows().map((cells, row) => (row > 1 ? cells.with(0, null) : cells));
      return writeXlsx({
        sheets: [
          { name: 'Old', hidden: true, rows: table.slice(0, 3) },
          { name: 'Cover', rows: [['Ex register']] },
          {
            name: 'Register',
            rows,
            merges: [{ startRow: 1, endRow: 12, startCol: 0, endCol: 0 }],
            cells: new Map([['12,4', { value: 7, style: { numFmt: '000' } }]]),
          },
        ],
      });
    },
  ],
])('it reads the same %s', async (_, save) => {
  expect(await read(await save())).toEqual(await read(clean));
});

test('it asks which sheet when several hold a register', async () => {
  const file = await writeXlsx({
    sheets: [
      { name: 'Gas', rows: table.slice(0, 10) },
      { name: 'Dust', rows: table.toSpliced(1, 9) },
    ],
  });
  expect((await read(file)).questions).toMatchObject([{ id: 'sheet', isAnswered: false }]);
  expect((await read(file, { answers: { sheet: 'Dust' } })).items.map(({ zone }) => zone)).toEqual([21, 21, 21]);
});

test('a group and class after the zone are the area’s, and later ones the item’s', async () => {
  const { reading } = await previewFile(
    register,
    'Zone,Gas Group,T Class,Tag No.,Ex Type,Gas Group,T Class,Likelihood (1-5),Notes\n',
  );
  expect(reading.layout.columns).toEqual([
    'zone',
    'areaGroup',
    'areaTempClass',
    'tagNo',
    'protection',
    'group',
    'tempClass',
    'likelihood',
    undefined,
  ]);
});

test.each([
  ['2 March 2024', '2024-03-02'],
  ['Saturday, March 2nd, 2024', '2024-03-02'],
  ['02-Mar-24', '2024-03-02'],
  ['2. März 2024', '2024-03-02'],
  ['2024/3/2 14:30', '2024-03-02'],
  ['2024-03-02T23:30:00+10:00', '2024-03-02'],
  ['20240302', '2024-03-02'],
  ['45353', '2024-03-02'],
  ['2025-02-31', undefined],
  ['March 2024', undefined],
  ['2024', undefined],
  ['3 Smarch 2024', undefined],
])('the date %s is %s', (text, day) => {
  expect(readDate(text)).toEqual({ 'day-first': day, 'month-first': day });
});

test('files that cannot be trusted are refused with the cause', async () => {
  const workbook = await writeXlsx({ sheets: [{ name: 'Register', rows: table }] });
  const bomb = Buffer.from(zipSync({ ...unzipSync(workbook), padding: randomBytes(300_000) }));
  bomb.writeUInt32LE(25e7, bomb.lastIndexOf('PK\x01\x02') + 24);

  await expect(read(bomb)).rejects.toThrow('unpacks to over 200 MB');
  await expect(read(workbook.subarray(0, 900))).rejects.toThrow('could not be read');
  await expect(read(Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0))).rejects.toThrow('old .xls');
  await expect(read(Uint8Array.of(1, 0, 2, 3, 0, 0, 9))).rejects.toThrow(/not a CSV|could not be read/);
  await expect(read(' \n')).rejects.toThrow('empty');
  await expect(read(clean.replace('east"', 'east'))).rejects.toThrow('Row 3 has a quotation mark');
  await expect(read('a,b\n'.repeat(200_001))).rejects.toThrow('over 200000 rows');
  await expect(readSpreadsheet({ size: 6e7, bytes: () => expect.unreachable() })).rejects.toThrow('over 50 MB');
});

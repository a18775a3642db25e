import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { isCustomFieldId } from '@hei/shared';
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
  const items = rows.map(
    ({ place, changes: { areaId, marking, eplInferred, group, tempClass, surfaceTemp, ...fields } }) => ({
      ...place,
      ...Object.fromEntries(Object.entries(fields).filter(([name]) => !isCustomFieldId(name))),
    }),
  );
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
    createdOn: '2027-01-06',
    status: 'active',
  });
});

test.each([
  ['as a spreadsheet saved it', () => fixture('as-saved.csv')],
  ['as an Excel 97 workbook', () => fixture('clean.xls')],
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

const cellsOf = async (bytes, encoding?) =>
  (await readSpreadsheet({ size: bytes.length, bytes: async () => bytes }, encoding))[0].rows;

test('a cell may start with a quoted word', async () => {
  const file = 'Tag,Description,Notes\nP1,"A" side pump,"x, ""B"" y"\n"P2" old,"two\nlines","6"" pipe"';
  expect((await cellsOf(strToU8(file))).slice(1)).toEqual([
    ['P1', '"A" side pump', 'x, "B" y'],
    ['"P2" old', 'two\nlines', '6" pipe'],
  ]);
});

test('a chosen encoding is used', async () => {
  const bytes = Buffer.from('Site;Tag\nP\xB3ock;A', 'latin1');
  expect((await cellsOf(bytes, 'windows-1250'))[1]).toEqual(['Płock', 'A']);
});

test('a workbook’s numbers are read as they are shown, unless that loses something', async () => {
  const shown = [
    [101, '"PT-"0', 'PT-101'],
    [7, '"TE-"000', 'TE-007'],
    ['101', '"PT-"@', 'PT-101'],
    [1.1, '0.00', '1.10'],
    [2.6, '0', '2.6'],
    [1, '0E+00', '1'],
    [12345, '#,##0', '12345'],
    [0, '0;-0;"-"', '0'],
  ];
  const cells = new Map(shown.map(([value, numFmt], column) => [`0,${column}`, { value, style: { numFmt } }]));
  const file = await writeXlsx({ sheets: [{ name: 'A', rows: [shown.map(([value]) => value)], cells }] });
  expect(await cellsOf(file)).toEqual([shown.map(([, , text]) => text)]);
});

test('a formula with no saved value is not taken for a blank', async () => {
  const cells = new Map([['1,10', { value: null, formula: 'TODAY()' }]]);
  const rows = [table[0], table[1].with(10, null)];
  const { problems } = await read(await writeXlsx({ sheets: [{ name: 'A', rows, cells }] }));
  expect(problems).toMatchObject([{ row: 2, message: expect.stringContaining('saved without its result') }]);
});

test('an OpenDocument sheet gives its print headings, grouped rows, shown numbers and dates', async () => {
  const cell = (text, type = 'office:value-type="string"') =>
    `<table:table-cell ${type}><text:p>${text}</text:p></table:table-cell>`;
  const padding = '<table:table-cell table:style-name="ce1" table:number-columns-repeated="1020"/>';
  const content = `<office:document-content><office:body><office:spreadsheet><table:table table:name="A">
    <table:table-header-rows><table:table-row>${cell('Tag')}${cell('Installed')}</table:table-row></table:table-header-rows>
    <table:table-row-group><table:table-row>${cell('PT-007', 'office:value-type="float" office:value="7"')}
    ${cell('02/03/24', 'office:value-type="date" office:date-value="2024-03-02"')}${padding}</table:table-row></table:table-row-group>
    <table:table-row table:number-rows-repeated="1048000">${padding}</table:table-row>
    </table:table></office:spreadsheet></office:body></office:document-content>`;
  const mimetype = strToU8('application/vnd.oasis.opendocument.spreadsheet');
  expect(await cellsOf(zipSync({ mimetype, 'content.xml': strToU8(content) }))).toEqual([
    ['Tag', 'Installed'],
    ['PT-007', '2024-03-02'],
  ]);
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
    'custom',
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
  await expect(read(Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0))).rejects.toThrow('has a password, is damaged');
  await expect(read(Uint8Array.of(1, 0, 2, 3, 0, 0, 9))).rejects.toThrow(/not a CSV|could not be read/);
  await expect(read(' \n')).rejects.toThrow('empty');
  await expect(read(clean.replace('east"', 'east'))).rejects.toThrow('Row 3 has a quotation mark');
  await expect(read('a,b\n'.repeat(200_001))).rejects.toThrow('over 200000 rows');
  await expect(readSpreadsheet({ size: 6e7, bytes: () => expect.unreachable() })).rejects.toThrow('over 50 MB');
});

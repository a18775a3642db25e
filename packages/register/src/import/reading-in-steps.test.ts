import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import { readXlsx, writeXlsx } from 'hucre/xlsx';
import Papa from 'papaparse';
import { expect, test, vi } from 'vitest';
import { readSpreadsheet } from './read-spreadsheet';

// Test files share their modules, so a reader that an earlier file loaded would miss the spy.
vi.hoisted(() => vi.resetModules());
vi.mock('hucre/xlsx', { spy: true });

const fileOf = (bytes) => ({ size: bytes.length, bytes: async () => bytes });
const atOnce = (bytes) => readSpreadsheet(fileOf(bytes));
const inSteps = (bytes) => readSpreadsheet(fileOf(bytes), undefined, async () => undefined);

const rows = Array.from({ length: 1500 }, (_, index) =>
  index % 97 === 5
    ? []
    : [
        `Bay ${index % 7}`,
        index,
        `Überdruck 💥 <c r="A1" s="2" t="s"> ${index}`,
        new Date(Date.UTC(2020, 0, index)),
        index % 2 === 0,
      ],
);
const cells = new Map(
  rows.map((_, index) => [`${index},1`, { value: index, style: { numFmt: index % 3 ? '"PT-"0000' : '00000' } }]),
);
const workbook = await writeXlsx({
  sheets: [
    { name: 'Old', hidden: true, rows: [['Left out']] },
    { name: 'Register & more', rows, cells, merges: [{ startRow: 10, endRow: 900, startCol: 0, endCol: 0 }] },
    { name: 'Empty', rows: [] },
    { name: 'Notes', rows: [[], [null, 'Bay 3']] },
  ],
});

function rewritten(change) {
  const parts = Object.entries(unzipSync(workbook));
  return zipSync(Object.fromEntries(parts.map(([name, bytes]) => [name, strToU8(change(strFromU8(bytes)))])));
}

/** With each part's size after it, as programs that stream their output write it. */
function streamed() {
  const pieces = [];
  const zip = new Zip((_error, piece) => pieces.push(piece));
  for (const [name, bytes] of Object.entries(unzipSync(workbook))) {
    const part = new ZipDeflate(name);
    zip.add(part);
    part.push(bytes, true);
  }
  zip.end();
  return new Uint8Array(Buffer.concat(pieces));
}

test.each([
  ['formats, dates, merges and a hidden sheet', () => workbook],
  ['prefixed elements', () => rewritten((xml) => xml.replace(/<(\/?)(?=\w+[\s/>])/g, '<$1x:'))],
  ['no row or cell numbers', () => rewritten((xml) => xml.replace(/(<(?:row|c)) r="\w+"/g, '$1'))],
  ['sizes after their parts', streamed],
])('a workbook with %s reads the same in small steps', async (_, make) => {
  const bytes = make();
  const whole = await atOnce(bytes);
  expect(whole[0].rows.flat()).toContain('PT-1499');
  vi.mocked(readXlsx).mockClear();
  expect(await inSteps(bytes)).toEqual(whole);
  const steps = vi.mocked(readXlsx).mock.calls.map(([piece]) => piece.length);
  expect(steps.length).toBeGreaterThan(5);
  expect(Math.max(...steps)).toBeLessThan(80_000);
});

test('a CSV reads the same in small steps, wherever its quotes and line breaks fall', async () => {
  const text = rows.map(
    (_, index) => `P-${index};"A" side;"One ""cell""${'\r\nof many lines;'.repeat(index % 20)}";5" pipe`,
  );
  const bytes = strToU8(['Tag number;Description;Notes;Area', ...text].join('\r\n'));
  const whole = await atOnce(bytes);
  const parse = vi.spyOn(Papa, 'parse');
  expect(await inSteps(bytes)).toEqual(whole);
  expect(whole[0].rows).toHaveLength(1501);
  expect(Math.max(...parse.mock.calls.map(([block]) => block.length))).toBeLessThan(bytes.length / 2);
});

test('formats that cannot be read in steps are read when small, and refused at once when large', async () => {
  const old = new Uint8Array(readFileSync(new URL('../../../../fixtures/registers/clean.xls', import.meta.url)));
  expect(await inSteps(old)).toEqual(await atOnce(old));
  const padding = new Uint8Array(2_200_000);
  for (const large of [Buffer.concat([old, padding]), zipSync({ 'content.xml': padding })]) {
    await expect(inSteps(large)).rejects.toThrow('Save it as .xlsx or CSV');
  }
});

test('a chosen file that has since gone is named as that', async () => {
  const gone = { size: 10, bytes: () => Promise.reject(new Error('NotFoundError')) };
  await expect(readSpreadsheet(gone)).rejects.toThrow('can no longer be read');
});

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readOds } from 'hucre/ods';
import { rangeRef, readXls, readXlsx, type Cell, type CellValue, type Sheet as Worksheet } from 'hucre/xlsx';
import { format } from 'numfmt';
import type { Sheet } from './import.types';
import { LIMITS, MAX_COLUMNS, megabytes, refuseOver } from './limits';
import { UNSAVED_FORMULA } from './cell-reading';
import type { Pause } from './pause.types';
import { withXlsFormats } from './xls-formats';
import { xlsxSheetsInSteps, type SheetTest } from './xlsx-in-steps';

/** Deflate cannot expand data more than this many times. */
const GREATEST_EXPANSION = 1032;
const READ_OPTIONS = {
  readStyles: true,
  // Borders are often drawn to the sheet's last row. One row past the limit shows whether data goes on.
  range: rangeRef(0, 0, LIMITS.rows, MAX_COLUMNS - 1),
};
/** Formats that add nothing to what a number says: General, scientific, and thousands separators. */
const PLAIN_FORMAT = /^general$|^@$|[0#]e[+-]0|#,#/i;
const ODS_CONTENT = 'content.xml';
/**
 * What hucre's ODS reader is better without. It skips rows inside a group or a print heading, it fills styled empty
 * cells out to the sheet's edge, and it gives a number as it is shown only when the cell has no type.
 */
const ODS_CLUTTER =
  /<\/?table:table-(?:header-rows|row-group|rows)\b[^<>]*>| table:style-name="[^"]*"| (?:office|calcext):value-type="float"/g;
const ODS_HIDDEN_STYLE = /<style:style style:name="([^"]*)"[^<]*<style:table-properties[^<]* table:display="false"/g;

/** The size of each part. The reader unpacks no more than each declares; one that declares nothing counts at its worst. */
function checkedParts(bytes: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      const partSize = originalSize || size * GREATEST_EXPANSION;
      sizes.set(name, partSize);
      unpacked += partSize;
      return false;
    },
  });
  refuseOver('unpackedMegabytes', megabytes(unpacked));
  return sizes;
}

function cellText(value: CellValue): string {
  if (typeof value === 'string') return value.includes('\r') ? value.replace(/\r\n?/g, '\n') : value;
  // A workbook's dates have no time zone, and the reader gives them as UTC.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? String(value);
  return String(value ?? '');
}

/** What a person sees, where that says more than the value: 7 in the format `"PT-"000` is the tag PT-007. */
function shownText({ value, formula, style }: Cell): string | undefined {
  if (value === null) return formula === undefined ? undefined : UNSAVED_FORMULA;
  if (!style?.numFmt || value instanceof Date || PLAIN_FORMAT.test(style.numFmt)) return undefined;
  const shown = format(style.numFmt, value, { throws: false, invalid: '' }).trim();
  if (typeof value !== 'number') return shown.includes(String(value)) && value !== '' ? shown : undefined;
  const isRounded = !Number.isNaN(Number(shown)) && Number(shown) !== value;
  return isRounded || !/\d/.test(shown) ? undefined : shown;
}

/** Goes through the items, and pauses after every few hundred. */
async function forEach<Item>(
  items: Iterable<Item>,
  pause: Pause | undefined,
  visit: (item: Item) => void,
): Promise<void> {
  let done = 0;
  for (const item of items) {
    visit(item);
    if (pause && ++done % 500 === 0) await pause();
  }
}

async function toSheet(
  { name, rows: values, cells = new Map<string, Cell>(), merges = [] }: Worksheet,
  width: number,
  pause?: Pause,
): Promise<Sheet> {
  const rows: string[][] = [];
  // The readers of .xls and .ods files leave out empty rows and the empty cells that end a row.
  await forEach(values, pause, (row = []) =>
    rows.push(row.map(cellText).concat(Array<string>(width - row.length).fill(''))),
  );
  await forEach(cells, pause, ([position, cell]) => {
    const shown = shownText(cell);
    if (shown === undefined) return;
    const [row = 0, column = 0] = position.split(',').map(Number);
    rows[row]?.splice(column, 1, shown);
  });
  // A cell merged down a column, such as an area's name, holds for each of its rows.
  let filled = 0;
  for (const { startRow, endRow, startCol } of merges) {
    const text = rows[startRow]?.[startCol];
    const below = rows.slice(startRow + 1, endRow + 1);
    refuseOver('cells', (filled += below.length));
    if (text) for (const row of below) row[startCol] = text;
  }
  return { name, rows };
}

async function collectSheets(worksheets: AsyncIterable<Worksheet> | Worksheet[], pause?: Pause): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  let cells = 0;
  for await (const sheet of worksheets) {
    const { rows } = sheet;
    rows.length = rows.findLastIndex((row = []) => row.some((value) => value !== null)) + 1;
    refuseOver('rows', rows.length);
    const width = rows.reduce((widest, row) => Math.max(widest, row.length), 0);
    refuseOver('cells', (cells += rows.length * width));
    refuseOver('sheets', sheets.push(await toSheet(sheet, width, pause)));
  }
  return sheets;
}

/** Tells the sheets that show cells from hidden ones, and from those of a chart or a macro, which hucre refuses. */
function visibleWorksheets(bytes: Uint8Array): SheetTest {
  const parts = unzipSync(bytes, { filter: ({ name }) => /(^|\/)workbook\.xml(\.rels)?$/.test(name) });
  const xml = Object.values(parts)
    .map((part) => strFromU8(part))
    .join('');
  const idsOf = (tag: RegExp): (string | undefined)[] =>
    (xml.match(tag) ?? []).map((found) => /[\s:]id=["']([^"']*)/i.exec(found)?.[1]);
  const sheetIds = idsOf(/<(\w+:)?sheet\s[^<]*/g);
  const withoutCells = idsOf(/<(\w+:)?Relationship\s[^<]*\/(chart|dialog|xl\w*Macro)sheet["'][^<]*/g);
  return ({ index, hidden, veryHidden }) => !hidden && !veryHidden && !withoutCells.includes(sheetIds[index]);
}

/** One sheet at a time: a tiny sheet can span millions of empty cells, so each is counted before the next is read. */
async function* xlsxSheets(bytes: Uint8Array, isWanted: SheetTest): AsyncGenerator<Worksheet> {
  for (let wanted = 0, visibleCount = 1; wanted < visibleCount; wanted++) {
    visibleCount = 0;
    const { sheets } = await readXlsx(bytes, {
      ...READ_OPTIONS,
      sheets: (sheet) => isWanted(sheet) && visibleCount++ === wanted,
    });
    refuseOver('sheets', visibleCount);
    yield* sheets;
  }
}

async function odsSheets(bytes: Uint8Array): Promise<Worksheet[]> {
  const parts = unzipSync(bytes, { filter: ({ name }) => name === ODS_CONTENT || name === 'mimetype' });
  const content = strFromU8(parts[ODS_CONTENT] as Uint8Array);
  const { sheets } = await readOds(
    zipSync({ ...parts, [ODS_CONTENT]: strToU8(content.replace(ODS_CLUTTER, '')) }, { level: 0 }),
  );
  const hiddenStyles = [...content.matchAll(ODS_HIDDEN_STYLE)].map(([, name]) => ` table:style-name="${name}"`);
  const starts = content.match(/<table:table\s[^<]*/g) ?? [];
  return sheets.filter((_, index) => !hiddenStyles.some((style) => starts[index]?.includes(style)));
}

/** An .xlsx or .ods file. */
export async function readZippedWorkbook(bytes: Uint8Array, pause?: Pause): Promise<Sheet[]> {
  const sizes = checkedParts(bytes);
  const odsSize = sizes.get(ODS_CONTENT);
  if (odsSize === undefined) {
    const sheets = visibleWorksheets(bytes);
    return collectSheets(
      pause ? xlsxSheetsInSteps(bytes, sizes, { ...READ_OPTIONS, sheets }, pause) : xlsxSheets(bytes, sheets),
      pause,
    );
  }
  if (pause) refuseOver('unpausedMegabytes', megabytes(odsSize));
  return collectSheets(await odsSheets(bytes), pause);
}

/** An .xls file of Excel 97 to 2003. */
export async function readOldWorkbook(bytes: Uint8Array, pause?: Pause): Promise<Sheet[]> {
  if (pause) refuseOver('unpausedMegabytes', megabytes(bytes.length));
  return collectSheets(withXlsFormats(bytes, (await readXls(bytes)).sheets), pause);
}

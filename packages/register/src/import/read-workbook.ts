import { unzipSync } from 'fflate';
import { rangeRef, readXlsx, type Cell, type CellValue, type Sheet as Worksheet } from 'hucre/xlsx';
import type { Sheet } from './import.types';
import { LIMITS, MAX_COLUMNS, megabytes, refuseOver } from './limits';

/** Deflate cannot expand data more than this many times. */
const GREATEST_EXPANSION = 1032;

/** The reader unpacks no more than each part declares. A part that declares nothing is counted at its worst. */
function refuseZipBomb(bytes: Uint8Array): void {
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      unpacked += originalSize || size * GREATEST_EXPANSION;
      return false;
    },
  });
  refuseOver('unpackedMegabytes', megabytes(unpacked));
}

function cellText(value: CellValue): string {
  // A workbook's dates have no time zone, and the reader gives them as UTC.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? String(value);
  return String(value ?? '').replace(/\r\n?/g, '\n');
}

function toSheet({ name, rows: values, cells = new Map<string, Cell>(), merges = [] }: Worksheet): Sheet {
  const rows = values.map((row) => row.map(cellText));
  // The number 7 in the format "000" is what a person knows as tag 007.
  for (const [position, { value, style }] of cells) {
    const format = style?.numFmt ?? '';
    if (!Number.isInteger(value) || !/^0{2,40}$/.test(format)) continue;
    const [row = 0, column = 0] = position.split(',').map(Number);
    rows[row]?.splice(column, 1, String(value).padStart(format.length, '0'));
  }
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

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  refuseZipBomb(bytes);
  const sheets: Sheet[] = [];
  let cells = 0;
  // One sheet at a time: a tiny sheet can span millions of empty cells, so each is counted before the next is read.
  for (let visibleCount = 1; sheets.length < visibleCount;) {
    visibleCount = 0;
    const workbook = await readXlsx(bytes, {
      readStyles: true,
      // Borders are often drawn to the sheet's last row. One row past the limit shows whether data goes on.
      range: rangeRef(0, 0, LIMITS.rows, MAX_COLUMNS - 1),
      sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden && visibleCount++ === sheets.length,
    });
    const [sheet] = workbook.sheets;
    if (!sheet) break;
    refuseOver('sheets', visibleCount);
    sheet.rows.length = sheet.rows.findLastIndex((row) => row.some((value) => value !== null)) + 1;
    refuseOver('rows', sheet.rows.length);
    refuseOver('cells', (cells += sheet.rows.length * (sheet.rows[0]?.length ?? 0)));
    sheets.push(toSheet(sheet));
  }
  return sheets;
}

import { writeXlsx, writeXlsxStream, XlsxStreamWriter, type CellValue, type StreamWriterOptions } from 'hucre/xlsx';
import type { CsvCell } from './csv';

const DAY = /^\d{4}-\d\d-\d\d$/;
const NARROWEST_COLUMN = 12;
const LONGEST_SHEET_NAME = 31;

interface SheetColumn {
  heading: string;
  isDate?: boolean;
  /** In characters. */
  width?: number;
}

function layoutOf(name: string, columns: readonly SheetColumn[]): StreamWriterOptions {
  return {
    name: name.length > LONGEST_SHEET_NAME ? name.slice(0, name.lastIndexOf(' ', LONGEST_SHEET_NAME)) : name,
    freezePane: { rows: 1 },
    columns: columns.map(({ heading, width = 0 }) => ({
      header: heading,
      width: Math.max(NARROWEST_COLUMN, width, heading.length + 2),
    })),
  };
}

/** Text is stored as text, so a tag such as 007 keeps its zeros and nothing runs as a formula. */
function valuesOf(columns: readonly SheetColumn[], cells: CsvCell[]): CellValue[] {
  return cells.map((cell, index) => {
    if (cell === undefined || cell === '') return null;
    return columns[index]?.isDate && DAY.test(String(cell)) ? new Date(cell) : cell;
  });
}

export async function* xlsxFile<Item>(
  columns: readonly SheetColumn[],
  batches: AsyncIterable<Item[]> | Iterable<Item[]>,
  cellsOf: (item: Item) => CsvCell[],
): AsyncGenerator<Uint8Array> {
  const layout = layoutOf('Sheet1', columns);
  async function* rows(): AsyncGenerator<CellValue[]> {
    for await (const batch of batches) for (const item of batch) yield valuesOf(columns, cellsOf(item));
  }
  // A phone has to compress the whole file at once. A browser streams it, or the page would freeze for seconds.
  if (!('CompressionStream' in globalThis)) {
    const writer = new XlsxStreamWriter(layout);
    for await (const row of rows()) writer.addRow(row);
    yield writer.finish();
    return;
  }
  // With inline strings, a large register would unpack to more than an import accepts.
  const pieces = writeXlsxStream(rows(), { ...layout, inlineStrings: false }).getReader();
  for (let piece = await pieces.read(); !piece.done; piece = await pieces.read()) yield piece.value;
}

export function xlsxWorkbook(
  sheets: { name: string; columns: SheetColumn[]; rows: CsvCell[][] }[],
): Promise<Uint8Array> {
  return writeXlsx({
    sheets: sheets.map(({ name, columns, rows }) => ({
      ...layoutOf(name, columns),
      rows: [columns.map(({ heading }) => heading), ...rows.map((cells) => valuesOf(columns, cells))],
    })),
  });
}

import { XlsxStreamWriter, type CellValue } from 'hucre/xlsx';
import type { CsvCell } from './csv';

const DAY = /^\d{4}-\d\d-\d\d$/;
const NARROWEST_COLUMN = 12;

/** Text is stored as text, so a tag such as 007 keeps its zeros and nothing runs as a formula. */
export async function xlsxFile<Item>(
  columns: readonly { heading: string; isDate?: boolean }[],
  batches: AsyncIterable<Item[]> | Iterable<Item[]>,
  cellsOf: (item: Item) => CsvCell[],
): Promise<Uint8Array> {
  const writer = new XlsxStreamWriter({
    name: 'Sheet1',
    freezePane: { rows: 1 },
    columns: columns.map(({ heading }) => ({ header: heading, width: Math.max(NARROWEST_COLUMN, heading.length + 2) })),
  });
  const toValue = (cell: CsvCell, index: number): CellValue => {
    if (cell === undefined || cell === '') return null;
    return columns[index]?.isDate && DAY.test(String(cell)) ? new Date(cell) : cell;
  };
  for await (const batch of batches) for (const item of batch) writer.addRow(cellsOf(item).map(toValue));
  return writer.finish();
}

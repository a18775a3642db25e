import { csvFile, type CsvCell } from './csv';

export interface ExportColumn<Item> {
  heading: string;
  cellOf(item: Item): CsvCell;
  /** Its cells are days, which a workbook holds as real dates. */
  isDate?: boolean;
}

export interface ExportTable<Item> {
  columns: readonly ExportColumn<Item>[];
  batches: AsyncIterable<Item[]> | Iterable<Item[]>;
}

export const TABLE_MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
export type TableFormat = keyof typeof TABLE_MIME_TYPES;

/** A table as the pieces of a file, in which no text can run as a formula. */
export async function* tableFile<Item>(
  table: ExportTable<Item>,
  format: TableFormat,
): AsyncGenerator<string | Uint8Array> {
  const { columns, batches } = table;
  const cellsOf = (item: Item): CsvCell[] => columns.map((column) => column.cellOf(item));
  if (format === 'csv') {
    yield* csvFile(
      columns.map(({ heading }) => heading),
      batches,
      cellsOf,
    );
  } else {
    // The writer is large, so it loads on first use.
    yield* (await import('./xlsx')).xlsxFile(columns, batches, cellsOf);
  }
}

import { csvFile, type CsvCell } from '../export/csv';

export type ReportColumn<Item> = [heading: string, cellOf: (item: Item) => CsvCell];

export function reportCsv<Item>(columns: ReportColumn<Item>[], batches: AsyncIterable<Item[]>): AsyncIterable<string> {
  return csvFile(
    columns.map(([heading]) => heading),
    batches,
    (item) => columns.map(([, cellOf]) => cellOf(item)),
  );
}

import { cleanName, refuse, searchKey, t } from '@hei/shared';
import { unguard } from '../export/csv';
import { HEADER_SEARCH_ROWS } from '../import/find-layout';
import type { Sheet } from '../import/import.types';

/** The export's own heading for each column that is read back, and what maintenance systems call it. */
const HEADINGS = {
  id: [t('faults.field.id')],
  tagNo: [t('faults.field.tagNo')],
  workOrder: [t('faults.field.workOrder'), 'Work order number', 'Work order no', 'WO', 'WO number', 'WO no', 'WONUM'],
  repairedOn: [
    t('faults.field.repairedOn'),
    'Repair date',
    'Date repaired',
    'Completed on',
    'Completion date',
    'Actual finish',
  ],
  note: [t('faults.field.rectification'), 'Repair note', 'Work done'],
};
type Column = keyof typeof HEADINGS;

/** A row's cells as text. `row` is its number in the spreadsheet. */
export type WorkOrderCells = Record<Column, string> & { row: number };

/** What people type in a cell that they mean to leave empty. */
const PLACEHOLDERS = ['', 'na', 'tba', 'tbc', 'tbd', 'none', 'null'];

const isIdHeading = (cell: string): boolean => searchKey(cell) === searchKey(t('faults.field.id'));

function cellText(cell = ''): string {
  return PLACEHOLDERS.includes(searchKey(cell)) ? '' : unguard(cell).trim();
}

/** The rows of the sheet that holds exported faults. */
export function readWorkOrders(sheets: readonly Sheet[]): WorkOrderCells[] {
  const [table, another] = sheets
    .map((sheet) => ({
      ...sheet,
      at: sheet.rows.slice(0, HEADER_SEARCH_ROWS).findIndex((row) => row.some(isIdHeading)),
    }))
    .filter(({ at }) => at >= 0);
  if (!table) refuse('no-fault-id', t('workOrders.noIdColumn', { heading: t('faults.field.id') }));
  if (another) refuse('two-sheets', t('workOrders.twoSheets', { first: table.name, second: another.name }));

  const [headings = [], ...body] = table.rows.slice(table.at);
  const keys = headings.map(searchKey);
  const placeOf = (column: Column): number => {
    const wanted = HEADINGS[column].map(searchKey);
    const named = keys.flatMap((key, index) => (wanted.includes(key) ? index : []));
    const [first, second] = named.filter((index) => body.some((cells) => cellText(cells[index])));
    if (first !== undefined && second !== undefined) {
      refuse(
        'two-columns',
        t('workOrders.twoColumns', { first: headings[first] ?? '', second: headings[second] ?? '' }),
      );
    }
    return first ?? named[0] ?? -1;
  };
  const [id, tagNo, workOrder, repairedOn, note] = [
    placeOf('id'),
    placeOf('tagNo'),
    placeOf('workOrder'),
    placeOf('repairedOn'),
    placeOf('note'),
  ];
  if (workOrder < 0 && repairedOn < 0) refuse('nothing-to-read', t('workOrders.noWorkColumns'));

  return body
    .map((cells, index) => ({
      row: table.at + index + 2,
      id: cleanName(cellText(cells[id])),
      tagNo: cellText(cells[tagNo]),
      workOrder: cleanName(cellText(cells[workOrder])),
      repairedOn: cleanName(cellText(cells[repairedOn])),
      note: cellText(cells[note]),
    }))
    .filter((cells) => (cells.id || cells.workOrder || cells.repairedOn) && !isIdHeading(cells.id));
}

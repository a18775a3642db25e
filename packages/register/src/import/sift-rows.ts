import { t } from '@hei/shared';
import { tidyCode } from './cell-reading';
import { isExport } from './find-layout';
import type { ColumnUse, Layout, RowProblem } from './import.types';
import { inSteps } from './steps';

const ROWS_SIFTED_AT_ONCE = 5000;
const QUOTED_LENGTH = 60;
const TOTAL =
  /^\s*((sub.?|grand |sous.)?totaa?l[st]?|summe|gesamt)( (items|equipment|tags|count|number|no)\b\D*)?[\s:=]*\d*\s*$/i;
const DITTO = /^\s*(ditto|dito|idem|-do-|(same )?as above|["”〃]|''|-"-)\s*$/i;
/** What stands under a heading to say how its column is filled in: a unit, a date's pattern, a range or a choice. */
const UNIT =
  /^([([].*[)\]]|(deg\.? ?|°)[CF]|[km]?[WVA]|mm2?|m|bar|Hz|kg|%|months?|years?|yrs|days|text|date|number|no\.?|code|units?|[dmyjta]{1,4}([-./ ][dmyjta]{1,4}){1,2}|\d ?(-|–|to|\.+) ?\d|\w+(\/\w+)+|[-–]?)$/i;
/** What a register often writes only on the first row of each area. */
const PLACE_COLUMNS: readonly ColumnUse[] = [
  'site',
  'area',
  'zone',
  'environment',
  'areaGroup',
  'areaTempClass',
  'areaMaxSurfaceTemp',
];

export interface BodyRow {
  row: number;
  cells: string[];
}

export function quoted(cell: string): string {
  const text = cell.replace(/\p{Cc}+/gu, ' ').trim();
  return `“${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”`;
}

function kindOfRow(cells: string[], headerCells: string[], { columns }: Layout): 'item' | 'remark' | 'nothing' {
  const tagColumn = columns.indexOf('tagNo');
  // Ruled lines say nothing, and neither do the headings repeated on each page.
  const says = (index: number): boolean => cells[index] !== headerCells[index] && /[^\s=_*`-]/.test(cells[index] ?? '');
  const saysAny = (test: (use: ColumnUse, cell: string) => boolean): boolean =>
    cells.some((cell, index) => test(columns[index], cell) && says(index));
  const isField = (use: ColumnUse): boolean => use !== undefined && use !== 'custom';

  // Under the tags, a total may have their count.
  const hasTag = says(tagColumn) && Number.isNaN(Number(cells[tagColumn]));
  if (TOTAL.test((hasTag ? cells[tagColumn] : cells.find(Boolean)) ?? '')) {
    // A total has sums beside it, where an item tagged TOTAL 1 has words.
    const describes = (use: ColumnUse, cell: string): boolean =>
      isField(use) &&
      use !== 'site' &&
      use !== 'area' &&
      !TOTAL.test(cell) &&
      (/[^\d\s.,-]/.test(cell) || (use === 'zone' && /\d/.test(cells[tagColumn] ?? '')));
    return saysAny(describes) ? 'item' : 'remark';
  }
  if (says(tagColumn) || saysAny((use) => tagColumn < 0 || isField(use))) return 'item';
  return saysAny(() => true) ? 'remark' : 'nothing';
}

function isRowOfUnits(cells: string[], { columns }: Layout): boolean {
  return !/\d/.test(cells[columns.indexOf('tagNo')] ?? '') && cells.every((cell) => UNIT.test(tidyCode(cell)));
}

/** The rows that hold an item, with ditto marks written out, and a note of each other row that says anything. */
export async function siftRows(layout: Layout): Promise<{ body: BodyRow[]; notes: RowProblem[] }> {
  const { sheet, headerRow } = layout;
  const headerCells = sheet.rows[headerRow - 1] ?? [];
  const body: BodyRow[] = [];
  const notes: RowProblem[] = [];
  const isVerbatim = isExport(layout);
  let row = headerRow;
  for await (const step of inSteps(sheet.rows.slice(headerRow), undefined, ROWS_SIFTED_AT_ONCE)) {
    for (const cells of step) {
      row += 1;
      const kind = kindOfRow(cells, headerCells, layout);
      if (kind === 'item' && !(body.length === 0 && isRowOfUnits(cells, layout))) {
        const above = body.at(-1)?.cells ?? [];
        body.push({
          row,
          cells:
            isVerbatim || !cells.some((cell) => DITTO.test(cell))
              ? cells
              : cells.map((cell, index) => (DITTO.test(cell) ? (above[index] ?? '') : cell)),
        });
      } else if (kind !== 'nothing') {
        const message = t('importing.note.noItem', { text: quoted(cells.filter(Boolean).join(', ')) });
        notes.push({ row, tagNo: '', code: 'no-item', message });
      }
    }
  }
  return { body, notes };
}

/**
 * Counts the rows whose place could be taken from the row above, and takes it if `isWanted`. A row that names another
 * site or area takes nothing that belongs to the one before.
 */
export function fillPlacesDown(body: BodyRow[], { columns }: Layout, isWanted: boolean): number {
  const indexes = PLACE_COLUMNS.map((field) => [...columns.keys()].filter((index) => columns[index] === field));
  const hasBlank = (index: number): boolean => body.some(({ cells }) => !cells[index]?.trim());
  if (!indexes.flat().some(hasBlank)) return 0;
  let above: string[] = [];
  let count = 0;
  for (const row of body) {
    let { cells } = row;
    let lacksPlace = false;
    for (const [level, ofField] of indexes.entries()) {
      const isBlank = ofField.every((index) => !cells[index]?.trim());
      if (!isBlank && ofField.some((index) => cells[index]?.trim() !== above[index]?.trim())) break;
      if (!isBlank || !ofField.some((index) => above[index]?.trim())) continue;
      cells = [...cells];
      for (const index of ofField) cells[index] = above[index] ?? '';
      lacksPlace ||= level <= PLACE_COLUMNS.indexOf('environment');
    }
    if (lacksPlace) count += 1;
    if (isWanted) row.cells = cells;
    above = cells;
  }
  return count;
}

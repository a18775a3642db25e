import { t } from '@hei/shared';
import { matchColumns } from './columns';
import { matchHeading } from './headings';
import { columnName, IMPORT_FIELDS, WORKED_OUT_COLUMNS } from './import-fields';
import type { ColumnMapping, ImportChoices, Layout, Question, Sheet } from './import.types';
import { MAX_COLUMNS } from './limits';
import { isPlaceholder, tidyCode } from './cell-reading';

export const HEADER_SEARCH_ROWS = 50;
/** A sheet with this many known columns may be the register. */
const COLUMNS_OF_A_REGISTER = 3;
const SAMPLES_OF_A_COLUMN = 60;

const filledCount = (cells: readonly unknown[]): number => cells.filter(Boolean).length;

/** Values from all down each column, since a register is often sorted by area or by kind. */
function sampleColumns(rows: readonly string[][], width: number): string[][] {
  const stride = Math.ceil(rows.length / SAMPLES_OF_A_COLUMN);
  return Array.from({ length: width }, (_, column) => {
    const samples: string[] = [];
    for (let row = 0; row < rows.length; row++) {
      const cell = rows[row]?.[column];
      if (!cell?.trim() || isPlaceholder(cell)) continue;
      samples.push(tidyCode(cell));
      row += stride - 1;
    }
    return samples;
  });
}

function layoutAt(sheet: Sheet, headerRow: number, usesValues = false): Layout {
  const cells = sheet.rows[headerRow - 1]?.slice(0, MAX_COLUMNS) ?? [];
  const before = sheet.rows[headerRow - 2] ?? [];
  // Above a row of data lie the headings themselves, and a lone cell is a title.
  const above = filledCount(before) > 1 && filledCount(cells.map(matchHeading)) > 1 ? before : [];
  const headers = cells.map((cell, column) => (cell.trim() || (above[column] ?? '')).replace(/\s+/g, ' ').trim());
  const samples = usesValues ? sampleColumns(sheet.rows.slice(headerRow), cells.length) : [];
  return { sheet, headerRow, headers, columns: matchColumns(cells, above, samples) };
}

export function isExport({ headers }: Layout): boolean {
  return headers.includes('lastEditedAt') || headers.includes('suitabilityReason');
}

/** Every column is kept, except those that this app added to a file that it wrote. */
function withCustomColumns(layout: Layout): ColumnMapping {
  const { headers, columns } = layout;
  const isOurs = isExport(layout);
  const added: string[] = [
    t('importing.refusedFile.row'),
    t('importing.refusedFile.cause'),
    ...(isOurs ? WORKED_OUT_COLUMNS : []),
  ];
  return headers.map((heading, index) => {
    if (added.includes(heading)) return undefined;
    // An export names its own columns exactly, and a custom field may have any name.
    const field = (isOurs ? IMPORT_FIELDS.find((name) => columnName(name) === heading) : undefined) ?? columns[index];
    return field && !(isOurs && heading !== columnName(field) && headers.includes(columnName(field)))
      ? field
      : 'custom';
  });
}

/** The first of those with the most known columns. Where none has two, the one with the most headings. */
function likeliest(layouts: Layout[]): Layout {
  const known = ({ columns }: Layout): number => Math.max(1, filledCount(columns));
  const lead = (a: Layout, b: Layout): number =>
    known(a) - known(b) || (known(a) === 1 ? filledCount(a.headers) - filledCount(b.headers) : 0);
  return layouts.reduce((best, layout) => (lead(layout, best) > 0 ? layout : best));
}

function findHeader(sheet: Sheet): Layout {
  return likeliest(sheet.rows.slice(0, HEADER_SEARCH_ROWS).map((_, index) => layoutAt(sheet, index + 1)));
}

export function knownColumnCount(rows: string[][]): number {
  return rows.length > 0 ? filledCount(findHeader({ name: '', rows }).columns) : 0;
}

/** Finds the register's sheet, its headings and their meaning, except where the person has chosen. */
export function findLayout(
  sheets: readonly Sheet[],
  choices: ImportChoices,
): { layout: Layout; questions: Question[] } {
  const layouts = sheets.map(findHeader);
  const chosen = layouts.find(({ sheet }) => sheet.name === choices.answers.sheet);
  const found = chosen ?? likeliest(layouts);
  const layout = layoutAt(found.sheet, choices.headerRow ?? found.headerRow, true);

  const candidates = layouts.filter(({ columns }) => filledCount(columns) >= COLUMNS_OF_A_REGISTER);
  const question: Question = {
    id: 'sheet',
    title: t('importing.topic.sheet'),
    message: t('importing.ask.sheet'),
    options: sheets.map(({ name }) => ({ value: name, label: name })),
    isAnswered: chosen !== undefined,
  };
  return {
    layout: { ...layout, columns: choices.columns ?? withCustomColumns(layout) },
    questions: sheets.length > 1 && candidates.length !== 1 ? [question] : [],
  };
}

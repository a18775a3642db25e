import { t } from '@hei/shared';
import { matchColumns } from './columns';
import type { ImportChoices, ImportField, Layout, Question, Sheet } from './import.types';
import { MAX_COLUMNS } from './limits';

export const HEADER_SEARCH_ROWS = 50;
/** A sheet with this many known columns may be the register. */
const COLUMNS_OF_A_REGISTER = 3;

/** What registers often keep under the same heading as one of our fields. */
const SOMETHING_ELSE: Partial<Record<ImportField, RegExp>> = {
  status: /^(pass|fail|ok|(non.?)?compliant|(un)?satisfactory|(over)?due|open|closed|complete)/i,
  protection: /^IP ?\d/i,
};

const filledCount = (cells: readonly unknown[]): number => cells.filter(Boolean).length;

function layoutAt(sheet: Sheet, headerRow: number): Layout {
  const cells = sheet.rows[headerRow - 1]?.slice(0, MAX_COLUMNS) ?? [];
  const before = sheet.rows[headerRow - 2] ?? [];
  // Above a row of data lie the headings themselves, and a lone cell is a title.
  const above = filledCount(before) > 1 && filledCount(matchColumns(cells)) > 1 ? before : [];
  const headers = cells.map((cell, column) => (cell.trim() || (above[column] ?? '')).replace(/\s+/g, ' ').trim());
  return { sheet, headerRow, headers, columns: matchColumns(cells, above) };
}

/** Leaves out a column whose first value shows that it holds something else. */
function fittingColumns({ sheet, headerRow, columns }: Layout): Layout['columns'] {
  const firstRows = sheet.rows.slice(headerRow, headerRow + HEADER_SEARCH_ROWS);
  return columns.map((field, column) => {
    const first = firstRows.find((cells) => cells[column]?.trim())?.[column] ?? '';
    return field && SOMETHING_ELSE[field]?.test(first.trim()) ? undefined : field;
  });
}

/** The first of those with the most known columns, and then with the most headings. */
function likeliest(layouts: Layout[]): Layout {
  const lead = (a: Layout, b: Layout): number =>
    filledCount(a.columns) - filledCount(b.columns) ||
    (filledCount(a.columns) === 0 ? filledCount(a.headers) - filledCount(b.headers) : 0);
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
  const layout = choices.headerRow ? layoutAt(found.sheet, choices.headerRow) : found;

  const candidates = layouts.filter(({ columns }) => filledCount(columns) >= COLUMNS_OF_A_REGISTER);
  const question: Question = {
    id: 'sheet',
    title: t('importing.topic.sheet'),
    message: t('importing.ask.sheet'),
    options: sheets.map(({ name }) => ({ value: name, label: name })),
    isAnswered: chosen !== undefined,
  };
  return {
    layout: { ...layout, columns: choices.columns ?? fittingColumns(layout) },
    questions: sheets.length > 1 && candidates.length !== 1 ? [question] : [],
  };
}

import { t, type Problem } from '@hei/shared';
import { findLayout } from './find-layout';
import type { ImportChoices, ImportField, Layout, OnProgress, Reading, RowValues, Sheet } from './import.types';
import { dateOrderQuestion } from './questions';
import { readCell, tidyCode, type CellReading } from './read-cells';
import { surveyDates, type DateOrder } from './read-dates';
import { inSteps } from './steps';

const DATE_FIELDS: readonly unknown[] = ['lastDetailedAt', 'lastInspectionAt', 'installedAt'];
const QUOTED_LENGTH = 60;
const TOTAL = /^\s*(sub|grand )?totals?\b/i;

interface Column {
  field: ImportField;
  index: number;
  heading: string;
  /** A column holds few distinct texts, so each is read once. */
  readings: Map<string, CellReading>;
}

function mappedColumns({ columns, headers }: Layout): Column[] {
  return columns.flatMap((field, index) =>
    field ? { field, index, heading: headers[index] || t(`importing.field.${field}`), readings: new Map() } : [],
  );
}

/** Empty rows, ruled lines, totals and the headings repeated on each page hold no item. */
function holdsItem(cells: string[], headerCells: string[], { columns }: Layout): boolean {
  const tagColumn = columns.indexOf('tagNo');
  const says = (index: number): boolean => cells[index] !== headerCells[index] && /[^\s=_*`-]/.test(cells[index] ?? '');
  if (says(tagColumn)) return true;
  if (TOTAL.test(cells.find(Boolean) ?? '')) return false;
  return cells.some((_, index) => (tagColumn < 0 || columns[index]) && says(index));
}

function readValues(cells: string[], columns: Column[], order?: DateOrder): { values: RowValues; problems: Problem[] } {
  const values: Record<string, unknown> = {};
  const problems: Problem[] = [];
  for (const { field, index, heading, readings } of columns) {
    const cell = cells[index] ?? '';
    const reading = readings.get(cell) ?? readCell(field, cell, order);
    readings.set(cell, reading);
    if (reading.value !== undefined) values[field] = reading.value;
    if (!reading.cause) continue;
    const text = cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell.trim();
    problems.push({ code: 'invalid', field, message: `${heading} “${text}”: ${reading.cause}` });
  }
  return { values, problems };
}

export async function readRows(
  sheets: readonly Sheet[],
  choices: ImportChoices,
  onProgress?: OnProgress,
): Promise<Reading> {
  const { layout, questions } = findLayout(sheets, choices);
  const { sheet, headerRow } = layout;
  const columns = mappedColumns(layout);
  const headerCells = sheet.rows[headerRow - 1] ?? [];
  const body = sheet.rows
    .map((cells, index) => ({ cells, row: index + 1 }))
    .filter(({ cells, row }) => row > headerRow && holdsItem(cells, headerCells, layout));

  const dateColumns = columns.filter(({ field }) => DATE_FIELDS.includes(field));
  const dateCells = new Set(dateColumns.flatMap(({ index }) => body.map(({ cells }) => cells[index] ?? '')));
  const { order: shownOrder, ambiguous } = surveyDates([...dateCells].map(tidyCode));
  if (ambiguous && !shownOrder) questions.push(dateOrderQuestion(ambiguous, choices.answers));
  const order = shownOrder ?? (choices.answers.dateOrder as DateOrder | undefined);

  const reading: Reading = { layout, answers: choices.answers, questions, rows: [], problems: [] };
  for await (const step of inSteps(body, onProgress)) {
    for (const { cells, row } of step) {
      const { values, problems } = readValues(cells, columns, order);
      // An unquoted separator pushes the rest of the row under the wrong headings.
      const isShifted = cells.slice(headerCells.length).some((cell) => cell.trim());
      const causes = isShifted ? [{ code: 'extra-cells', message: t('importing.extraCells') }] : problems;
      if (causes.length === 0) reading.rows.push({ row, values });
      for (const cause of causes) reading.problems.push({ row, tagNo: values.tagNo ?? '', ...cause });
    }
  }
  return reading;
}

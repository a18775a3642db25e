import { groupBy, t, type Problem } from '@hei/shared';
import { findLayout } from './find-layout';
import type { ImportChoices, ImportField, Layout, OnProgress, Reading, RowValues, Sheet } from './import.types';
import { dateOrderQuestion } from './questions';
import { isPlaceholder, readCell, tidyCode, type CellReading } from './read-cells';
import { surveyDates, type DateOrder } from './read-dates';
import { inSteps } from './steps';

const DATE_FIELDS: readonly unknown[] = ['lastDetailedAt', 'lastInspectionAt', 'installedAt'];
const ROWS_SIFTED_AT_ONCE = 10_000;
const QUOTED_LENGTH = 60;
const TOTAL = /^\s*(sub.?|grand )?totals?( (items|equipment|tags|count|number|no)\b\D*)?[\s:=]*\d*\s*$/i;
/** A cell such as "Zone 1 IIB T3" gives these too, where they have no column of their own. */
const IN_THE_ZONE_CELL = ['areaGroup', 'areaTempClass'] as const;

interface Column {
  field: ImportField;
  indexes: number[];
  /** Missing where the cell belongs to another field, which reports what is wrong with it. */
  heading?: string;
  /** A column holds few distinct texts, so each is read once. */
  readings: Map<string, CellReading>;
}

function mappedColumns({ columns, headers }: Layout): Column[] {
  const indexesOf = groupBy([...columns.keys()], (index) => columns[index]);
  const mapped = [...indexesOf].flatMap(([field, indexes]): Column[] => {
    if (!field) return [];
    const heading = indexes.map((index) => headers[index]).join(' / ') || t(`importing.field.${field}`);
    return [{ field, indexes, heading, readings: new Map() }];
  });
  const indexes = indexesOf.get('zone');
  const implied = IN_THE_ZONE_CELL.filter((field) => !indexesOf.has(field));
  return indexes ? [...mapped, ...implied.map((field) => ({ field, indexes, readings: new Map() }))] : mapped;
}

function cellAt(indexes: number[], cells: string[]): string {
  if (indexes.length === 1) return cells[indexes[0] as number] ?? '';
  const parts = indexes.map((index) => cells[index] ?? '');
  return parts.filter((part) => !isPlaceholder(part)).join(' ');
}

/** Empty rows, ruled lines, totals and the headings repeated on each page hold no item. */
function holdsItem(cells: string[], headerCells: string[], { columns }: Layout): boolean {
  const tagColumn = columns.indexOf('tagNo');
  const says = (index: number): boolean => cells[index] !== headerCells[index] && /[^\s=_*`-]/.test(cells[index] ?? '');
  if (says(tagColumn)) return !TOTAL.test(cells[tagColumn] ?? '');
  if (TOTAL.test(cells.find(Boolean) ?? '')) return false;
  return cells.some((_, index) => (tagColumn < 0 || columns[index]) && says(index));
}

function readValues(cells: string[], columns: Column[], order?: DateOrder): { values: RowValues; problems: Problem[] } {
  const values: Record<string, unknown> = {};
  const problems: Problem[] = [];
  for (const { field, indexes, heading, readings } of columns) {
    const cell = cellAt(indexes, cells);
    const reading = readings.get(cell) ?? readCell(field, cell, order);
    readings.set(cell, reading);
    if (reading.value !== undefined) values[field] = reading.value;
    if (!reading.cause || !heading) continue;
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
  const dateColumns = columns.filter(({ field }) => DATE_FIELDS.includes(field));
  const body: { cells: string[]; row: number }[] = [];
  const dateCells = new Set<string>();
  let lastRow = headerRow;
  for await (const step of inSteps(sheet.rows.slice(headerRow), undefined, ROWS_SIFTED_AT_ONCE)) {
    for (const cells of step) {
      lastRow += 1;
      if (!holdsItem(cells, headerCells, layout)) continue;
      body.push({ cells, row: lastRow });
      for (const { indexes } of dateColumns) dateCells.add(cellAt(indexes, cells));
    }
  }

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

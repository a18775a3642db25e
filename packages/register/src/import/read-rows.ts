import { GRADES, readMarking, t, type CustomField, type CustomFieldId, type CustomFieldInput } from '@hei/shared';
import { isErrorCell, tidyCode, type CellReading } from './cell-reading';
import { CustomColumns, kindOfColumn, readCustomCell } from './custom-columns';
import { fieldColumns, type FieldColumn } from './field-columns';
import { GRADE_FIELDS, INSPECTION_DATE_FIELDS } from './import-fields';
import type {
  ImportChoices,
  ImportField,
  Layout,
  OnProgress,
  Reading,
  ReadRow,
  Result,
  RowProblem,
  RowValues,
} from './import.types';
import { dateOrderQuestion, yesOrNoQuestion } from './questions';
import { isDateField, NEXT_CELL } from './read-cells';
import { surveyDates, type DateOrder } from './read-dates';
import { fillPlacesDown, quoted, siftRows, type BodyRow } from './sift-rows';
import { inSteps, pauseIfMany } from './steps';
import { addBlocks, partOfInspection } from './yearly-columns';

/**
 * A row is refused when one of these cannot be read, since without it the item would be misplaced or look safer than
 * the file says. Any other cell that cannot be read is kept as it is written, and the row loads.
 */
const ESSENTIAL = new Set<ImportField>([
  ...(['site', 'area', 'zone', 'environment', 'tagNo', 'rfidUid', 'marking', 'likelihood', 'consequence'] as const),
  ...(['status', 'movable', 'lastInspectionGrade', 'result', 'defects'] as const),
  ...INSPECTION_DATE_FIELDS,
  ...GRADES.map((grade) => GRADE_FIELDS[grade].result),
]);

const hasInspection = (values: RowValues): boolean => INSPECTION_DATE_FIELDS.some((field) => values[field]);
const hasDefect = (values: RowValues): boolean =>
  values.defects !== undefined ||
  values.result === 'fail' ||
  GRADES.some((grade) => values[GRADE_FIELDS[grade].result] === 'fail');

const mayBeFailure = (result: Result = 'fail'): boolean => result === 'fail';
/** An open defect is recorded as a fault, and a closed one in the notes of its inspection. */
const isRecorded = (values: RowValues): boolean => values.defectStatus !== 'closed' || hasInspection(values);

/** Cells that only describe something else on the row. Without that, they are kept as they are written. */
const HAS_A_USE: Partial<Record<ImportField, (values: RowValues) => unknown>> = {
  lastInspectionGrade: ({ lastInspectionAt }) => lastInspectionAt,
  nextGrade: ({ nextDueAt }) => nextDueAt,
  inspector: hasInspection,
  result: (values) => mayBeFailure(values.result) || hasInspection(values),
  defects: isRecorded,
  severity: (values) => hasDefect(values) && values.defectStatus !== 'closed',
  defectStatus: (values) => hasDefect(values) && isRecorded(values),
  protection: ({ marking, protection = '' }) =>
    !marking || protection.startsWith('Ex ') || !readMarking(protection).otherPlate,
};
for (const { day, result, inspector } of Object.values(GRADE_FIELDS)) {
  HAS_A_USE[inspector] = (values) => values[day];
  HAS_A_USE[result] = (values) => values[day] ?? mayBeFailure(values[result]);
}

interface KeptColumn extends CustomFieldInput {
  id: CustomFieldId;
  index: number;
  /** Only dates are slow enough to be worth remembering. */
  readings: Map<string, CellReading<string>>;
}

async function keptColumns(
  { columns, headers }: Layout,
  body: BodyRow[],
  custom: CustomColumns,
): Promise<KeptColumn[]> {
  const kept: KeptColumn[] = [];
  for (const [index, use] of columns.entries()) {
    const cells = use === 'custom' ? body.map((row) => row.cells[index] ?? '') : [];
    if (!cells.some((cell) => cell.trim())) continue;
    const heading = headers[index] || t('importScreen.unnamedColumn', { number: index + 1 });
    kept.push({ ...custom.add(heading, () => kindOfColumn(cells)), index, readings: new Map() });
    await pauseIfMany(body.length);
  }
  return kept;
}

class RowReader {
  order: DateOrder | undefined;
  readonly fields: FieldColumn[];
  private readonly asWrittenIds = new Map<FieldColumn, CustomFieldId>();
  private readonly width: number;
  private readonly blocks: number[] | undefined;
  /** Every row starts as a copy of this. Rows that share one shape are much quicker to fill in and to read. */
  private readonly blankRow: RowValues;
  private readonly uses: (((values: RowValues) => unknown) | undefined)[];

  constructor(
    layout: Layout,
    { answers }: ImportChoices,
    readonly kept: KeptColumn[],
    private readonly custom: CustomColumns,
    private readonly notes: RowProblem[],
  ) {
    this.fields = fieldColumns(layout, answers);
    const blocks = [...new Set(this.fields.flatMap(({ block }) => block ?? []))];
    this.blocks = blocks.length > 0 ? blocks : undefined;
    this.blankRow = { ...Object.fromEntries(this.fields.map(({ field }) => [field, undefined])) };
    this.uses = this.fields.map(({ field }) => HAS_A_USE[field]);
    this.width = layout.sheet.rows[layout.headerRow - 1]?.length ?? 0;
  }

  read({ row, cells }: BodyRow): ReadRow {
    const read: ReadRow = { row, values: { ...this.blankRow }, custom: {}, problems: [] };
    const blocks = this.blocks && new Map(this.blocks.map((block): [unknown, RowValues] => [block, {}]));
    const readings = this.fields.map((column) => {
      const reading = column.read(column.cellOf(cells), this.order);
      const values: Record<string, unknown> = blocks?.get(column.block) ?? read.values;
      if (reading.value !== undefined) values[column.field] ??= reading.value;
      return reading;
    });
    const latest = blocks && addBlocks(read, [...blocks.values()]);
    this.fields.forEach(({ block, field }, index) => {
      const values = blocks?.get(block) ?? (latest && partOfInspection(field) === field ? latest : read.values);
      this.accountFor(index, readings[index] as CellReading, cells, read, values);
    });
    for (const { id, name, kind, index, readings: known } of this.kept) {
      const cell = cells[index];
      if (!cell) continue;
      const reading = known.get(cell) ?? readCustomCell(kind, cell, this.order);
      if (kind === 'date') known.set(cell, reading);
      if (reading.value) read.custom[id] = reading.value;
      if (reading.note) this.note(read, `${name} ${quoted(cell)}: ${reading.note}`);
    }
    // An unquoted separator pushes the rest of the row under the wrong headings.
    if (cells.slice(this.width).some((cell) => cell.trim()))
      read.problems = [{ code: 'extra-cells', message: t('importing.extraCells') }];
    return read;
  }

  /** A cell that did not become a value, or that says more than its value, refuses the row or is kept as it is written. */
  private accountFor(index: number, reading: CellReading, cells: string[], read: ReadRow, values: RowValues): void {
    const column = this.fields[index] as FieldColumn;
    const { field, heading } = column;
    if (!heading) return;
    const { value, cause, note, saysMore, isOwnWord } = reading;
    const hasUse = this.uses[index];
    const isIdle = hasUse && (value !== undefined || isOwnWord) && !hasUse(values);
    if (!cause && !note && !saysMore && !isIdle && !(isOwnWord && value === undefined)) return;

    const cell = column.cellOf(cells);
    const about = `${heading} ${quoted(cell)}:`;
    // A mistyped next due date would let the item fall due later than the file says. A word there sets no date.
    const isEssential = ESSENTIAL.has(field) || (field === 'nextDueAt' && /\d/.test(cell));
    if (cause && isEssential && !isIdle) {
      read.problems.push({ code: 'invalid', field, message: `${about} ${cause}` });
    } else if (note || isErrorCell(cell.trim())) {
      this.note(read, `${about} ${note ?? cause}`);
    } else {
      read.custom[this.asWrittenId(column)] = readCustomCell('text', cell.replaceAll(NEXT_CELL, '; ')).value;
      if (cause) this.note(read, `${about} ${cause} ${t('importing.note.keptAsWritten')}`);
    }
  }

  private asWrittenId(column: FieldColumn): CustomFieldId {
    let id = this.asWrittenIds.get(column);
    if (!id) {
      id = this.custom.add(t('importing.asWritten', { heading: column.heading ?? '' }), () => ({ kind: 'text' })).id;
      this.asWrittenIds.set(column, id);
    }
    return id;
  }

  private note({ row, values }: ReadRow, message: string): void {
    this.notes.push({ row, tagNo: values.tagNo ?? '', code: 'cell', message });
  }
}

function dateCells({ fields, kept }: RowReader, body: BodyRow[]): string[] {
  const indexes = [
    ...fields.flatMap((column) => (isDateField(column.field) ? column.indexes : [])),
    ...kept.flatMap(({ kind, index }) => (kind === 'date' ? index : [])),
  ];
  const distinct = new Set<string>();
  for (const { cells } of body) for (const index of indexes) distinct.add(cells[index] ?? '');
  return [...distinct].map(tidyCode);
}

export async function readRows(
  layout: Layout,
  choices: ImportChoices,
  customFields: readonly CustomField[],
  onProgress?: OnProgress,
): Promise<Reading> {
  const { answers } = choices;
  const { body, notes } = await siftRows(layout);
  const fillable = fillPlacesDown(body, layout, answers.fillDown === 'yes');
  const custom = new CustomColumns(customFields);
  const reader = new RowReader(layout, choices, await keptColumns(layout, body, custom), custom, notes);

  const { order, ambiguous } = surveyDates(dateCells(reader, body));
  reader.order = (answers.dateOrder as DateOrder | undefined) ?? order;

  const rows: ReadRow[] = [];
  for await (const step of inSteps(body, onProgress)) for (const row of step) rows.push(reader.read(row));
  const questions = [
    ...(ambiguous && !order ? [dateOrderQuestion(ambiguous, answers)] : []),
    ...(fillable > 0 ? [yesOrNoQuestion('fillDown', fillable, answers)] : []),
    ...reader.fields.flatMap((column) => column.questions()),
  ];
  return { layout, choices, questions, rows, notes, customFields: custom.fields };
}

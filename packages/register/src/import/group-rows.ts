import { enteredDateProblems, formatDay, nameKey, searchKey, t, type Day, type Problem } from '@hei/shared';
import { isPlaceholder } from './cell-reading';
import { saysLast } from './history-headings';
import { importFieldLabel, INSPECTION_DATE_FIELDS } from './import-fields';
import type { Layout, ReadRow, RowProblem, RowValues } from './import.types';

/** Two rows that differ in any of these are of two items. */
const IDENTITY = ['area', 'zone', 'description', 'marking', 'manufacturer', 'model', 'serial'] as const;
const OF_AN_INSPECTION = ['lastInspectionAt', 'lastInspectionGrade', 'defects'] as const;

/** The rows of one item: one in a register, and one for each inspection or defect in a contractor's sheet. */
export interface ItemRows {
  key: string;
  rows: [ReadRow, ...ReadRow[]];
}

export const itemKey = (siteKey: string, tagNo: string): string => `${siteKey}\0${nameKey(tagNo)}`;

function listsInspections({ columns, headers }: Layout): boolean {
  const [dated, ...others] = columns.filter((use) => INSPECTION_DATE_FIELDS.some((field) => field === use));
  return dated === 'lastInspectionAt' && others.length === 0 && !saysLast(headers[columns.indexOf(dated)] ?? '');
}

function isSameItem(a: RowValues, b: RowValues): boolean {
  return IDENTITY.every(
    (field) =>
      a[field] === undefined || b[field] === undefined || searchKey(String(a[field])) === searchKey(String(b[field])),
  );
}

function dateProblems(values: RowValues, today: Day): Problem[] {
  const problems: Problem[] = [];
  for (const field of [...INSPECTION_DATE_FIELDS, 'installedAt'] as const) {
    const day = values[field];
    if (!day || day <= today) continue;
    const entered = field === 'installedAt' ? { installedAt: day } : { enteredDetailedAt: day };
    for (const { code, message } of enteredDateProblems(entered, today, false))
      problems.push({ code, field, message: `${importFieldLabel(field)} “${formatDay(day)}”: ${message}` });
  }
  return problems;
}

export function ofRow({ row, values }: ReadRow, problem: Problem): RowProblem {
  return { row, tagNo: values.tagNo ?? '', ...problem };
}

/** Gathers the file's rows by item, and refuses those that are wrong whatever the register holds. */
export class RowGrouper {
  readonly items = new Map<string, ItemRows>();
  readonly problems: RowProblem[] = [];
  /** A refused row keeps its tag. Otherwise it would overwrite the later row's item once it was corrected. */
  private readonly firstRows = new Map<string, ReadRow>();
  private readonly inspections = new Set<string>();
  private readonly mayRepeat: boolean;

  constructor(
    layout: Layout,
    private readonly today: Day,
  ) {
    this.mayRepeat = listsInspections(layout);
  }

  add(read: ReadRow, siteKey: string): void {
    const { values } = read;
    const key = itemKey(siteKey, values.tagNo ?? `\0${read.row}`);
    const problems = [...read.problems, ...dateProblems(values, this.today), ...this.tagProblems(key, read)];
    for (const block of read.blocks ?? []) problems.push(...dateProblems(block.values, this.today));
    const item = this.items.get(key);
    if (problems.length > 0) this.problems.push(...problems.map((problem) => ofRow(read, problem)));
    else if (item) item.rows.push(read);
    else this.items.set(key, { key, rows: [read] });
  }

  private tagProblems(key: string, read: ReadRow): Problem[] {
    const { tagNo = '' } = read.values;
    if (isPlaceholder(tagNo))
      return [{ code: 'missing', field: 'tagNo', message: t('importing.placeholderTag', { tagNo }) }];
    const first = this.firstRows.get(key);
    if (!first) this.firstRows.set(key, read);
    const isAnotherInspection = this.mayRepeat && this.isNewInspection(key, read.values);
    if (!first || (isAnotherInspection && isSameItem(first.values, read.values))) return [];
    return [
      {
        code: 'duplicate-tag',
        field: 'tagNo',
        message: `${t('importing.duplicate')} ${t('importing.duplicateTag', { row: first.row })}`,
      },
    ];
  }

  private isNewInspection(key: string, values: RowValues): boolean {
    const { size } = this.inspections;
    return this.inspections.add(JSON.stringify([key, ...OF_AN_INSPECTION.map((field) => values[field])])).size > size;
  }
}

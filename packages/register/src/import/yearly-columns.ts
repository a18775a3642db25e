// Some registers add a block of columns for each campaign: "2024 inspection", "2024 result", "2025 inspection" and so on.
// Each block is read as if it were another row of the same item.

import { compareText, GRADES, type Day } from '@hei/shared';
import { saysLast, yearIn } from './history-headings';
import { GRADE_FIELDS, INSPECTION_DATE_FIELDS, isInspectionDate } from './import-fields';
import type { ColumnUse, ImportField, Layout, ReadRow, RowValues } from './import.types';

/** With one column for the whole row, each of these is about the row's latest inspection. */
const PARTS = ['lastInspectionGrade', 'result', 'inspector', 'defects', 'severity', 'defectStatus'] as const;
type Part = (typeof PARTS)[number];

/** What a column says of an inspection, whatever the grade. */
export function partOfInspection(use: ColumnUse): Part | undefined {
  const isGraded = (part: Part): boolean =>
    (part === 'result' || part === 'inspector') && GRADES.some((grade) => GRADE_FIELDS[grade][part] === use);
  return PARTS.find((part) => part === use || isGraded(part));
}

export interface PlacedColumn {
  use: ColumnUse;
  /** The position of its block's date. Missing for a column of the row itself. */
  block?: number;
}

/** The date that a column is about: that of the same year, or at the same place in a run of columns, or the one before. */
function dateColumnOf(column: number, dates: number[], { columns, headers }: Layout): number | undefined {
  const part = partOfInspection(columns[column]);
  const year = yearIn(headers[column]);
  const repeats = [...columns.keys()].filter((other) => headers[other] === headers[column]);
  if (!part || (part === columns[column] && !year && repeats.length === 1)) return undefined;
  const grade = Object.values(GRADE_FIELDS).find((fields) =>
    Object.values<ColumnUse>(fields).includes(columns[column]),
  );
  const fitting = dates.filter(
    (date) => (!grade || columns[date] === grade.day) && (!year || yearIn(headers[date]) === year),
  );
  if (fitting.length === repeats.length) return fitting[repeats.indexOf(column)];
  return fitting.findLast((date) => date < column);
}

/** Blocks are looked for only where one kind of date has several columns. Those headed "last" are the row's own. */
export function placeColumns(layout: Layout): PlacedColumn[] {
  const { columns, headers } = layout;
  const dates = [...columns.keys()].filter((column) => isInspectionDate(columns[column] as ImportField));
  if (new Set(dates.map((date) => columns[date])).size === dates.length) return columns.map((use) => ({ use }));

  return columns.map((use, column) => {
    const block = dates.includes(column) ? column : dateColumnOf(column, dates, layout);
    if (block === undefined || saysLast(headers[block] ?? '')) return { use };
    const part = partOfInspection(use);
    const grade = Object.values(GRADE_FIELDS).find(({ day }) => day === columns[block]);
    return { use: part === 'result' || part === 'inspector' ? (grade?.[part] ?? part) : use, block };
  });
}

const dayOf = (values: RowValues): Day =>
  INSPECTION_DATE_FIELDS.map((field) => values[field] ?? '').reduce((a, b) => (a > b ? a : b));

/** A block's own value stands, unless the row adds a defect or a failure. */
function moveParts(from: RowValues, to: RowValues): void {
  if (from.defects && to.defects) {
    to.defects = [...to.defects, ...from.defects];
    if (to.defectStatus !== from.defectStatus) to.defectStatus = 'open';
    if (to.severity !== from.severity) to.severity = from.severity = undefined;
  }
  if (from.result === 'fail') to.result = 'fail';
  for (const part of PARTS) {
    Object.assign(to, { [part]: to[part] ?? from[part] });
    from[part] = undefined;
  }
}

/** Gives the row its blocks, oldest first. Returns the values that the row's own result and defects have ended up in. */
export function addBlocks(read: ReadRow, blocks: RowValues[]): RowValues {
  const { row, values: own } = read;
  blocks.sort((a, b) => compareText(dayOf(a), dayOf(b)));
  const isSuperseded = (values: RowValues): boolean =>
    INSPECTION_DATE_FIELDS.some(
      (field) => values[field] && [own, ...blocks].some((other) => (other[field] ?? '') > dayOf(values)),
    );
  read.blocks = blocks.map((values) => ({ row, values, custom: {}, problems: [], isSuperseded: isSuperseded(values) }));

  const latest = blocks.at(-1) ?? own;
  if (own.lastInspectionAt || dayOf(latest) <= dayOf(own)) return own;
  moveParts(own, latest);
  return latest;
}

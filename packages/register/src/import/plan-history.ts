import {
  compareText,
  formatDay,
  GRADES,
  searchKey,
  t,
  type Day,
  type Grade,
  type JudgedInspection,
  type Severity,
} from '@hei/shared';
import type { Holder } from './find-holders';
import { GRADE_FIELDS } from './import-fields';
import type { ReadRow, Result, RowValues } from './import.types';

export interface PlannedFault {
  description: string;
  /** Missing only while a question is open. */
  severity: Severity | undefined;
  day: Day;
}

interface Visit {
  day: Day;
  grade: Grade;
  result?: Result;
  inspector?: string;
  /** The file says that this is the last of its grade. */
  isLastOfGrade?: boolean;
  /** The file says that this is the last of any grade, and not what led up to it. */
  isLone?: boolean;
}

export interface PlannedVisit extends Visit {
  notes?: string;
  faults: PlannedFault[];
}

/** What an item's rows add to its history. */
export interface PlannedHistory {
  /** Oldest first. */
  visits: PlannedVisit[];
  /** Those that belong to no new inspection. */
  faults: PlannedFault[];
  /** Imported or typed inspections that are later than the one that the file calls the last of their grade. */
  corrections: { inspection: JudgedInspection; day: Day }[];
}

export interface HistoryContext {
  today: Day;
  isExport: boolean;
  /** Gives the severity of a defect for which the file has none. */
  severityFor(values: RowValues): Severity | undefined;
  notesFor(row: ReadRow): string | undefined;
  note(message: string): void;
}

const byDay = (a: Visit, b: Visit): number =>
  compareText(a.day, b.day) || GRADES.indexOf(a.grade) - GRADES.indexOf(b.grade);

function visitsOf({ values, isSuperseded }: ReadRow, isExport: boolean): Visit[] {
  const visits: Visit[] = [];
  for (const grade of GRADES) {
    const fields = GRADE_FIELDS[grade];
    const day = values[fields.day];
    if (day)
      visits.push({
        day,
        grade,
        result: values[fields.result],
        inspector: values[fields.inspector],
        isLastOfGrade: !isSuperseded,
      });
  }
  const { lastInspectionAt: day, lastInspectionGrade: grade } = values;
  if (day && grade) {
    const isLone = isExport || visits.every((visit) => visit.grade === 'detailed');
    const ofGrade = visits.find((visit) => visit.grade === grade);
    if (ofGrade?.day === day) ofGrade.isLone = isLone;
    // An export gives the day twice, so an earlier one under the grade's own heading is a correction of both.
    else if (!isExport || !ofGrade || ofGrade.day > day) visits.push({ day, grade, isLone });
  }
  const latest = visits.sort(byDay).at(-1);
  // A row that was not inspected this time may still give the true day of each grade's last inspection.
  const isOfAnotherVisit = values.result === 'not-done' && latest?.isLastOfGrade;
  if (latest && latest.result !== 'fail' && !isOfAnotherVisit) latest.result = values.result ?? latest.result;
  if (latest) latest.inspector ??= values.inspector;
  return visits;
}

/** Works out which of the rows' inspections and defects the item does not have yet. */
class HistoryPlanner {
  readonly history: PlannedHistory = { visits: [], faults: [], corrections: [] };

  constructor(
    private readonly holder: Holder | undefined,
    private readonly context: HistoryContext,
  ) {}

  add(row: ReadRow): void {
    const { values } = row;
    const { defects = [] } = values;
    const listed = visitsOf(row, this.context.isExport);
    const visits = listed.filter(({ result }) => result !== 'not-done');
    for (const { day, result } of listed)
      if (result === 'not-done') this.context.note(t('importing.note.notDone', { day: formatDay(day) }));
    const undated = defects.filter(({ day }) => !day).map(({ description }) => description);
    const isClosed = values.defectStatus === 'closed';
    const unnamed = (result: Result | undefined): string[] =>
      result === 'fail' ? [t('importing.unnamedFailure')] : [];

    for (const visit of visits) {
      const hasDefects = visit === visits.at(-1) && defects.length > 0;
      const known = this.holder?.inspections.find(
        ({ performedOn, grade }) => performedOn === visit.day && grade === visit.grade,
      );
      const found = hasDefects ? undated : known?.result === 'fail' ? [] : unnamed(visit.result);
      const faults = isClosed || known?.voided ? [] : this.newFaults(found, visit.day, values);
      if (known?.voided) this.context.note(t('importing.note.voided', { grade: t(`terms.grade.${visit.grade}`) }));
      if (known && isClosed && found.some((text) => !known.notes?.includes(text)))
        this.context.note(t('importing.note.closedDefect', { text: found.join('; ') }));
      if (known || this.wasCorrected(visit)) this.history.faults.push(...faults);
      else this.addVisit(visit, faults, found, row);
    }
    if (visits.length === 0) {
      const found = defects.length > 0 ? undated : unnamed(values.result);
      if (!isClosed) this.history.faults.push(...this.newFaults(found, undefined, values));
      else if (found.length > 0) this.context.note(t('importing.note.closedDefect', { text: found.join('; ') }));
    }
    for (const { description, severity, day } of defects) {
      if (day) this.history.faults.push(...this.newFaults([description], day, { severity }));
    }
  }

  /** A file that corrects Last Detailed may still give the wrong day as its last inspection. */
  private wasCorrected({ day, grade, isLastOfGrade }: Visit): boolean {
    if (grade !== 'detailed' || isLastOfGrade) return false;
    const changes = this.holder?.revisions.flatMap((revision) => (revision.source ? revision.changes : [])) ?? [];
    return changes.some(({ field, from }) => field === 'enteredDetailedAt' && from === day);
  }

  private addVisit(visit: Visit, faults: PlannedFault[], found: string[], row: ReadRow): void {
    const { visits, corrections } = this.history;
    // A defect that raises no fault, since it is closed or already open, stays in the inspection's notes.
    const unraised = found.filter((text) => !faults.some(({ description }) => description === text));
    let planned = visits.find((other) => byDay(other, visit) === 0);
    if (!planned) visits.push((planned = { ...visit, faults: [] }));
    planned.faults.push(...faults);
    planned.notes = [planned.notes, ...unraised, this.context.notesFor(row)].filter(Boolean).join('\n') || undefined;
    if (found.length > 0) planned.result = 'fail';

    for (const inspection of visit.isLastOfGrade ? (this.holder?.inspections ?? []) : []) {
      const { past, voided, grade, performedOn } = inspection;
      const isFromAFile = past?.source === 'import' || past?.arrival;
      if (isFromAFile && !voided && grade === visit.grade && performedOn > visit.day)
        corrections.push({ inspection, day: visit.day });
    }
  }

  /** Without a day, a defect is found today, and is not new if the item ever had it. */
  private newFaults(descriptions: string[], day: Day | undefined, values: RowValues): PlannedFault[] {
    return descriptions.flatMap((description) => {
      const isSame = (other: string): boolean => searchKey(other) === searchKey(description);
      // Two failures with no description need not be of one defect.
      const isNamed = description !== t('importing.unnamedFailure');
      const isWorseThan = (...known: (Severity | undefined)[]): boolean =>
        values.severity === 'high' && !known.includes('high');
      const isHeld = this.holder?.faults.some(({ title, raisedOn, isOpen, ending, severity, raisedSeverity }) => {
        if (!isSame(title) || (isOpen && isWorseThan(severity, raisedSeverity))) return false;
        return !day || raisedOn === day || (isNamed && (isOpen || day <= (ending?.on ?? raisedOn)));
      });
      const isPlanned = faultsOf(this.history).some(
        (other) => (isNamed || other.day === day) && isSame(other.description) && !isWorseThan(other.severity),
      );
      if (isHeld || isPlanned) return [];
      return {
        description,
        day: day ?? this.context.today,
        severity: values.severity ?? this.context.severityFor(values),
      };
    });
  }
}

/** `rows` are in the order of their inspections. */
export function planHistory(
  rows: readonly ReadRow[],
  holder: Holder | undefined,
  context: HistoryContext,
): PlannedHistory {
  const planner = new HistoryPlanner(holder, context);
  for (const row of rows) planner.add(row);
  const visits = planner.history.visits.sort(byDay);
  if (rows.length === 1) return planner.history;
  // In a list of inspections, only the first has nothing known before it. Elsewhere a Detailed alone tells too little.
  const isList = rows.filter(({ values }) => values.lastInspectionAt).length > 1;
  const firstKnown = visits.findIndex(({ grade }) => isList || grade !== 'detailed');
  if (firstKnown >= 0) for (const visit of visits.slice(firstKnown + 1)) visit.isLone = false;
  return planner.history;
}

export function faultsOf({ visits, faults }: PlannedHistory): PlannedFault[] {
  return [...visits.flatMap((visit) => visit.faults), ...faults];
}

import { byId, counts, daySchema, parseOrRefuse, t, type Day, type Equipment, type Inspection } from '@hei/shared';
import { z } from 'zod';
import { inOrderOf, readInBatches, readPage, type Selection } from '../export/read-in-batches';
import { selectCount } from '../database/sql';
import type { OnProgress } from '../import/import.types';
import type { Page } from '../queries/paging';
import type { Reader, Register } from '../register';
import { findJudgedInspections } from '../schedule/load-histories';
import { findRecords } from '../store/read-records';
import { placesOf, type ReportedPlace } from './place-of-inspection';
import { reportCsv, type ReportColumn } from './report-csv';

/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

export const periodSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: t('reports.periodBackwards') });

export interface ReportedInspection extends ReportedPlace {
  inspection: Inspection;
  /** Can be a tombstone. */
  equipment: Equipment | undefined;
}

const SORT_VALUES = new Map([
  ['date', 'performedOn'],
  ['tagNo', '(SELECT tagKey FROM schedule WHERE schedule.id = equipmentId)'],
  ['grade', `instr('detailed close visual', doc->>'grade')`],
  ['result', `doc->>'result'`],
  ['inspector', `lower(doc->>'inspector')`],
]);

export function selectPeriod(period: Period, sort = '-date'): Selection {
  const value = SORT_VALUES.get(sort.replace(/^-/, '')) ?? 'performedOn';
  const direction = sort.startsWith('-') ? 'DESC' : 'ASC';
  const { from, to } = parseOrRefuse(periodSchema, period);
  return {
    from: { sql: 'inspection WHERE performedOn BETWEEN ? AND ?', params: [from, to] },
    order: `${value} ${direction}, rowid ${direction}`,
  };
}

export async function loadInspections({ db }: Reader, ids: string[]): Promise<ReportedInspection[]> {
  const inspections = inOrderOf(ids, await findRecords(db, 'inspection', 'id', ids), ({ id }) => id);
  const itemIds = [...new Set(inspections.map(({ equipmentId }) => equipmentId))];
  const items = byId(await findRecords(db, 'equipment', 'id', itemIds));
  const judged = byId(await findJudgedInspections(db, [...items.keys()]));
  const places = await placesOf(db, inspections);
  return inspections.map((stored) => ({
    inspection: judged.get(stored.id) ?? stored,
    equipment: items.get(stored.equipmentId),
    ...places.get(stored.id),
  }));
}

/** Voided inspections are included. With no `sort`, the latest day is first. */
export function listInspectionReport(
  register: Register,
  period: Period,
  offset = 0,
  sort?: string,
): Promise<Page<ReportedInspection>> {
  return readPage(register, () => selectPeriod(period, sort), loadInspections, offset);
}

export function countInspectionReport(register: Register, period: Period): Promise<number> {
  return register.read(({ db }) => {
    const { sql, params } = selectPeriod(period).from;
    return selectCount(db, sql, params);
  });
}

const [YES, NO] = [t('reports.yes'), t('reports.no')];
const yesOrNo = (value: unknown): string => (value ? YES : NO);

export const INSPECTION_COLUMNS: ReportColumn<ReportedInspection>[] = [
  [t('reports.column.date'), ({ inspection }) => inspection.performedOn],
  [t('reports.column.site'), ({ siteName }) => siteName],
  [t('reports.column.area'), ({ area }) => area?.name],
  [t('reports.column.zone'), ({ area }) => area?.zone],
  [t('reports.column.tagNo'), ({ equipment }) => equipment?.tagNo],
  [t('reports.column.description'), ({ equipment }) => equipment?.description],
  [t('reports.column.grade'), ({ inspection }) => t(`terms.grade.${inspection.grade}`)],
  [t('reports.column.gradeDue'), ({ inspection }) => t(`terms.grade.${inspection.dueGrade}`)],
  [t('reports.column.result'), ({ inspection }) => t(`terms.answer.${inspection.result}`)],
  [
    t('reports.column.failedChecks'),
    ({ inspection }) => inspection.answers.filter((answer) => answer === 'fail').length,
  ],
  [t('reports.column.inspector'), ({ inspection }) => inspection.inspector],
  [t('reports.column.sampled'), ({ inspection }) => yesOrNo(inspection.cycleId)],
  [t('reports.column.counts'), ({ inspection }) => yesOrNo(counts(inspection))],
  [t('reports.column.voided'), ({ inspection }) => yesOrNo(inspection.voided)],
  [t('reports.column.voidReason'), ({ inspection }) => inspection.voided?.reason],
  [t('reports.column.notes'), ({ inspection }) => inspection.notes],
  [t('reports.column.instant'), ({ inspection }) => inspection.performedAt],
];

export function inspectionReportCsv(
  register: Register,
  period: Period,
  onProgress?: OnProgress,
): AsyncIterable<string> {
  return reportCsv(
    INSPECTION_COLUMNS,
    readInBatches(register, () => selectPeriod(period), loadInspections, onProgress),
  );
}

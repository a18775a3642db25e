import { daysBetween, groupBy, t, type Day } from '@hei/shared';
import { selectCount } from '../database/sql';
import { withCurrentDueDates } from '../export/current-due-dates';
import { readInBatches, readPage, type Selection } from '../export/read-in-batches';
import { loadOpenFaults } from '../faults/load-faults';
import type { OnProgress } from '../import/import.types';
import { dueCondition, where } from '../queries/equipment-filter';
import type { EquipmentSummary } from '../queries/equipment-list';
import { sortOrder } from '../queries/equipment-sort';
import type { Page } from '../queries/paging';
import type { Reader, Register } from '../register';
import { reportCsv, type ReportColumn } from './report-csv';
import { summariseIds } from '../queries/summarise-ids';

export interface OverdueItem extends EquipmentSummary {
  /** Zero for an item that is listed only for its high fault. */
  daysOverdue: number;
  /** Oldest first. */
  highFaults: { description: string; daysOpen: number }[];
}

/** An open high fault holds an item at today, so it may never become overdue. The report lists it all the same. */
function selectOverdue({ today }: Reader): Selection {
  return {
    from: { sql: 'schedule WHERE dueOn IS NOT NULL AND (hasHighFault = 1 OR dueOn < ?)', params: [today] },
    order: 'hasHighFault DESC, dueOn, tagKey',
  };
}

const daysSince = (day: Day, today: Day): number => Math.max(0, daysBetween(day, today));

async function loadOverdue(reader: Reader, ids: string[]): Promise<OverdueItem[]> {
  const { db, today } = reader;
  const summaries = await summariseIds(reader, ids);
  const faulty = summaries.filter(({ hasHighFault }) => hasHighFault).map(({ equipment }) => equipment.id);
  const faults = (await loadOpenFaults(db, faulty)).filter(({ severity }) => severity === 'high');
  const faultsByItem = groupBy(faults, ({ equipmentId }) => equipmentId);
  return summaries.map((summary) => ({
    ...summary,
    daysOverdue: daysSince(summary.due?.nextDueAt ?? today, today),
    highFaults: (faultsByItem.get(summary.equipment.id) ?? []).map(({ title, raisedOn }) => ({
      description: title,
      daysOpen: daysSince(raisedOn, today),
    })),
  }));
}

/** With no `sort`, open high faults come first, and then the longest overdue. */
export function listOverdueReport(register: Register, offset = 0, sort?: string): Promise<Page<OverdueItem>> {
  function select(reader: Reader): Selection {
    const { from, order } = selectOverdue(reader);
    const { sql, params } = sort ? sortOrder(sort, reader.today) : where(order);
    return { from: where(from.sql, ...from.params, ...params), order: sql };
  }
  return readPage(register, select, loadOverdue, offset);
}

export function countOverdueReport(register: Register): Promise<{ overdue: number; withHighFault: number }> {
  return register.read(async ({ db, today }) => {
    const { sql, params } = dueCondition('overdue', today);
    return {
      overdue: await selectCount(db, `schedule WHERE ${sql}`, params),
      withHighFault: await selectCount(db, 'schedule WHERE hasHighFault = 1 AND dueOn IS NOT NULL'),
    };
  });
}

const COLUMNS: ReportColumn<OverdueItem>[] = [
  [t('reports.column.site'), ({ siteName }) => siteName],
  [t('reports.column.area'), ({ area }) => area?.name],
  [t('reports.column.zone'), ({ area }) => area?.zone],
  [t('reports.column.tagNo'), ({ equipment }) => equipment.tagNo],
  [t('reports.column.description'), ({ equipment }) => equipment.description],
  [t('reports.column.band'), ({ band }) => t(`terms.band.${band}`)],
  [t('reports.column.lot'), ({ lotName }) => lotName],
  [t('reports.column.due'), ({ due }) => due?.nextDueAt],
  [t('reports.column.gradeDue'), ({ due }) => due && t(`terms.grade.${due.nextGrade}`)],
  [t('reports.column.daysOverdue'), ({ daysOverdue }) => daysOverdue],
  [t('reports.column.highFaults'), ({ highFaults }) => highFaults.length],
  [t('reports.column.oldestFault'), ({ highFaults }) => highFaults[0]?.daysOpen],
  [
    t('reports.column.faultDetails'),
    ({ highFaults }) =>
      highFaults.map(({ description, daysOpen }) => t('reports.faultAge', { description, count: daysOpen })).join('\n'),
  ],
  [t('documents.label.deferredUntil'), ({ deferral }) => deferral?.until],
  [t('documents.label.deferral'), ({ deferral }) => deferral?.reason],
  [t('documents.label.precautions'), ({ deferral }) => deferral?.precautions],
];

export function overdueReportCsv(register: Register, onProgress?: OnProgress): AsyncIterable<string> {
  return reportCsv(
    COLUMNS,
    withCurrentDueDates(register, readInBatches(register, selectOverdue, loadOverdue, onProgress)),
  );
}

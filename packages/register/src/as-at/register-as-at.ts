import {
  compareText,
  daySchema,
  daysBetween,
  GRADES,
  localDay,
  parseOrRefuse,
  Refusal,
  searchKey,
  t,
  type Day,
  type Due,
  type Severity,
  type Zone,
} from '@hei/shared';
import { docOfColumns, listedIn, selectDocs } from '../database/sql';
import type { ExportTable } from '../export/table-file';
import type { OnProgress } from '../import/import.types';
import { inSteps } from '../import/steps';
import { getEquipmentDetail, type EquipmentDetail } from '../queries/equipment-detail';
import { summarise, type EquipmentSummary } from '../queries/equipment-list';
import type { Reader, Register } from '../register';
import { SCHEDULE_COLUMNS, type ScheduleRow } from '../schedule/schedule-rows';
import { planBatches } from './gather-records';
import { countAmong, sumCounts, type PastCounts } from './past-counts';
import { replay } from './replay';
import { endOf } from './rewind';

/** An item that was in service, under the names of that day. It is small, since a whole register is held at once. */
export interface PastItem extends Pick<EquipmentSummary, 'siteName' | 'lotName' | 'band' | 'suitability' | 'deferral'> {
  id: string;
  tagNo: string;
  tagKey: string;
  description: string;
  areaName: string | undefined;
  areaKey: string;
  zone: Zone | undefined;
  due: Due;
  daysOverdue: number;
  worstFault: Severity | undefined;
  searchText: string;
}

export interface RegisterAsAt {
  day: Day;
  counts: PastCounts;
  /** Open high faults first, and then by due date. */
  items: PastItem[];
}

export interface AsAtOptions {
  /** Only what was at this site on the day. */
  siteId?: string;
  onProgress?: OnProgress;
  signal?: AbortSignal;
}

async function readItems(reader: Reader, ids: readonly string[], siteId?: string): Promise<PastItem[]> {
  const rows = await selectDocs<ScheduleRow>(
    reader.db,
    `SELECT ${docOfColumns(SCHEDULE_COLUMNS)} FROM ${listedIn('schedule', 'id')} WHERE siteId IS ifnull(?, siteId)`,
    [JSON.stringify(ids), siteId ?? null],
  );
  return (await summarise(reader, rows)).flatMap((summary, index) => {
    const { tagKey, areaKey } = rows[index] as ScheduleRow;
    const { equipment, area, due, siteName, lotName, band, suitability, worstFault, deferral } = summary;
    if (!due) return [];
    const { id, tagNo, description } = equipment;
    return {
      id,
      tagNo,
      tagKey,
      areaKey: areaKey ?? '',
      description,
      siteName,
      areaName: area?.name,
      zone: area?.zone,
      lotName,
      band,
      suitability,
      due,
      daysOverdue: due.status === 'overdue' ? daysBetween(due.nextDueAt, reader.today) : 0,
      worstFault,
      deferral,
      searchText: [tagNo, description, area?.name, lotName].map((text) => searchKey(text ?? '')).join(' '),
    };
  });
}

function requirePast(register: Register, day: Day): void {
  if (parseOrRefuse(daySchema, day) <= localDay(register.now())) return;
  throw new Refusal([{ code: 'invalid', field: 'day', message: t('asAt.future') }]);
}

const byUrgency = (a: PastItem, b: PastItem): number =>
  Number(b.worstFault === 'high') - Number(a.worstFault === 'high') ||
  compareText(a.due.nextDueAt, b.due.nextDueAt) ||
  compareText(a.tagKey, b.tagKey);

/** The register at the end of a day, from what had been recorded by then. Other work goes on between its steps. */
export async function getRegisterAsAt(register: Register, day: Day, options: AsAtOptions = {}): Promise<RegisterAsAt> {
  const { siteId, onProgress, signal } = options;
  requirePast(register, day);
  const batches = await planBatches(register, endOf(day));
  const counts: PastCounts[] = [];
  const items: PastItem[][] = [];
  for (const ids of batches) {
    if (signal?.aborted) throw new Refusal([{ code: 'cancelled', message: t('asAt.cancelled') }]);
    await replay(register, ids, [day], (past) =>
      past.read(async (reader) => {
        counts.push(await countAmong(reader, ids, siteId));
        // Sorted runs make the last sort short.
        items.push((await readItems(reader, ids, siteId)).sort(byUrgency));
      }),
    );
    onProgress?.(items.length / batches.length);
  }
  return { day, counts: sumCounts(counts), items: items.flat().sort(byUrgency) };
}

/** What the item's screen said at the end of a day. */
export async function getEquipmentAsAt(register: Register, id: string, day: Day): Promise<EquipmentDetail> {
  requirePast(register, day);
  const [detail] = await replay(register, [id], [day], (past) => getEquipmentDetail(past, id));
  return detail as EquipmentDetail;
}

export const PAST_LISTS = ['overdue', 'due-soon', 'faulty', 'unsuitable'] as const;
export type PastList = (typeof PAST_LISTS)[number];

function isOn(list: PastList, { due, worstFault, suitability }: PastItem): boolean {
  return list === 'faulty' ? worstFault !== undefined : list === due.status || list === suitability;
}

export function filterPastItems(items: readonly PastItem[], list?: PastList, search = ''): PastItem[] {
  const keys = search.split(/\s+/).map(searchKey);
  return items.filter((item) => (!list || isOn(list, item)) && keys.every((key) => item.searchText.includes(key)));
}

const ORDERS: Record<string, typeof byUrgency> = {
  tagNo: (a, b) => compareText(a.tagKey, b.tagKey),
  area: (a, b) => compareText(a.areaKey, b.areaKey),
  due: (a, b) => compareText(a.due.nextDueAt, b.due.nextDueAt),
  grade: (a, b) => GRADES.indexOf(a.due.nextGrade) - GRADES.indexOf(b.due.nextGrade),
};

/** `sort` is a column's name, after a minus sign if descending. Any other leaves the order as it is. */
export function sortPastItems(items: readonly PastItem[], sort = ''): readonly PastItem[] {
  const [, order] = Object.entries(ORDERS).find(([name]) => name === sort.replace(/^-/, '')) ?? [];
  if (!order) return items;
  return [...items].sort(sort.startsWith('-') ? (a, b) => order(b, a) : order);
}

export function pastItemsTable(day: Day, items: readonly PastItem[], onProgress?: OnProgress): ExportTable<PastItem> {
  return {
    batches: inSteps(items, onProgress),
    columns: [
      { heading: t('asAt.title'), cellOf: () => day, isDate: true },
      { heading: t('reports.column.site'), cellOf: (item) => item.siteName },
      { heading: t('reports.column.area'), cellOf: (item) => item.areaName },
      { heading: t('reports.column.zone'), cellOf: (item) => item.zone },
      { heading: t('reports.column.tagNo'), cellOf: (item) => item.tagNo },
      { heading: t('reports.column.description'), cellOf: (item) => item.description },
      { heading: t('reports.column.band'), cellOf: ({ band }) => t(`terms.band.${band}`) },
      { heading: t('reports.column.lot'), cellOf: (item) => item.lotName },
      { heading: t('reports.column.due'), cellOf: ({ due }) => due.nextDueAt, isDate: true },
      { heading: t('reports.column.gradeDue'), cellOf: ({ due }) => t(`terms.grade.${due.nextGrade}`) },
      { heading: t('reports.column.daysOverdue'), cellOf: (item) => item.daysOverdue },
      { heading: t('deferrals.until'), cellOf: ({ deferral }) => deferral?.until, isDate: true },
      { heading: t('asAt.worstFault'), cellOf: ({ worstFault }) => worstFault && t(`terms.severity.${worstFault}`) },
      { heading: t('asAt.suitability'), cellOf: ({ suitability }) => t(`equipmentList.suitability.${suitability}`) },
    ],
  };
}

import { byId, type Area, type Band, type Due, type Equipment } from '@hei/shared';
import { selectCount, selectIds } from '../database/sql';
import type { Reader, Register } from '../register';
import { dueOfRow, type ScheduleRow } from '../schedule/schedule-rows';
import { findRecords } from '../store/read-records';
import { filteredSchedule, type EquipmentFilter } from './equipment-filter';
import { PAGE_SIZE, pageOf, type Page } from './paging';

export interface EquipmentSummary {
  equipment: Equipment;
  area: Area | undefined;
  siteName: string | undefined;
  lotName: string | undefined;
  band: Band;
  intervalMonths: number;
  hasHighFault: boolean;
  /** Removed equipment has none. */
  due: Due | undefined;
}

export async function summarise({ db, today }: Reader, rows: readonly ScheduleRow[]): Promise<EquipmentSummary[]> {
  const column = (name: 'id' | 'areaId' | 'siteId' | 'lotId'): string[] => rows.flatMap((row) => row[name] ?? []);
  const items = byId(await findRecords(db, 'equipment', 'id', column('id')));
  const areas = byId(await findRecords(db, 'area', 'id', column('areaId')));
  const sites = byId(await findRecords(db, 'site', 'id', column('siteId')));
  const lots = byId((await findRecords(db, 'lot', 'id', column('lotId'))).filter((lot) => !lot.deleted));
  return rows.map((row) => ({
    equipment: items.get(row.id) as Equipment,
    area: areas.get(row.areaId),
    siteName: sites.get(row.siteId ?? '')?.name,
    lotName: lots.get(row.lotId ?? '')?.name,
    band: row.band,
    intervalMonths: row.intervalMonths,
    hasHighFault: row.hasHighFault === 1,
    due: dueOfRow(row, today),
  }));
}

async function readPage(reader: Reader, filter: EquipmentFilter, offset: number): Promise<Page<EquipmentSummary>> {
  const { sql, params } = filteredSchedule(filter, reader.today);
  const order = filter.due ? 'hasHighFault DESC, dueOn, tagKey, rowid' : 'tagKey, rowid';
  const rows = await reader.db.query<ScheduleRow>(
    `SELECT * FROM schedule
     WHERE rowid IN (SELECT rowid FROM ${sql} ORDER BY ${order} LIMIT ? OFFSET ?) ORDER BY ${order}`,
    [...params, PAGE_SIZE + 1, offset],
  );
  return pageOf(await summarise(reader, rows), offset);
}

function readCount({ db, today }: Reader, filter: EquipmentFilter): Promise<number> {
  const { sql, params } = filteredSchedule(filter, today);
  return selectCount(db, sql, params);
}

/** By tag number. Filtered by due status, it lists open high faults first and then goes by due date. */
export function listEquipment(
  register: Register,
  filter: EquipmentFilter,
  offset = 0,
): Promise<Page<EquipmentSummary>> {
  return register.read((reader) => readPage(reader, filter, offset));
}

export function countEquipment(register: Register, filter: EquipmentFilter): Promise<number> {
  return register.read((reader) => readCount(reader, filter));
}

/** The first page also has the total. Where that page is the only one, the register is not searched a second time. */
export function browseEquipment(
  register: Register,
  filter: EquipmentFilter,
  offset: number,
): Promise<Page<EquipmentSummary>> {
  return register.read(async (reader) => {
    const page = await readPage(reader, filter, offset);
    if (offset > 0) return page;
    return { ...page, total: page.nextOffset === null ? page.items.length : await readCount(reader, filter) };
  });
}

/** For choosing in bulk. */
export function listEquipmentIds(register: Register, filter: EquipmentFilter): Promise<string[]> {
  return register.read(({ db, today }) => {
    const { sql, params } = filteredSchedule(filter, today);
    return selectIds(db, `SELECT id FROM ${sql}`, params);
  });
}

import {
  byId,
  searchKey,
  type Area,
  type Band,
  type Day,
  type Deferral,
  type Due,
  type Equipment,
  type Severity,
} from '@hei/shared';
import { readTogether } from '../database/read-together';
import { selectCount, selectValue } from '../database/sql';
import { currentDeferrals } from '../planning/deferrals';
import type { Reader, Register } from '../register';
import { dueOfRow, type ScheduleRow } from '../schedule/schedule-rows';
import { holdsAll } from '../schedule/search-index';
import { findRecords } from '../store/read-records';
import { matching, where, type Condition, type EquipmentFilter, type Matching } from './equipment-filter';
import { fieldOrder, sortOrder } from './equipment-sort';
import { PAGE_SIZE, pageOf, type Page } from './paging';

export interface EquipmentSummary {
  equipment: Equipment;
  area: Area | undefined;
  siteName: string | undefined;
  lotName: string | undefined;
  band: Band;
  intervalMonths: number;
  hasHighFault: boolean;
  /** Of those that are open. */
  worstFault: Severity | undefined;
  suitability: NonNullable<EquipmentFilter['suitability']>;
  lastCountedOn: Day | undefined;
  isNotYetInstalled: boolean;
  /** Removed equipment has none. */
  due: Due | undefined;
  /** The one that applies today. */
  deferral: Deferral | undefined;
}

export async function summarise({ db, today }: Reader, rows: readonly ScheduleRow[]): Promise<EquipmentSummary[]> {
  const column = (name: 'id' | 'areaId' | 'siteId' | 'lotId'): string[] => rows.flatMap((row) => row[name] ?? []);
  const { items, areas, sites, lots, deferrals } = await readTogether(db, (together) => ({
    items: findRecords(together, 'equipment', 'id', column('id')).then(byId),
    areas: findRecords(together, 'area', 'id', column('areaId')).then(byId),
    sites: findRecords(together, 'site', 'id', column('siteId')).then(byId),
    lots: findRecords(together, 'lot', 'id', column('lotId')).then((all) => byId(all.filter((lot) => !lot.deleted))),
    deferrals: currentDeferrals({ db: together, today }, column('id')),
  }));
  return rows.map((row) => ({
    equipment: items.get(row.id) as Equipment,
    area: areas.get(row.areaId),
    siteName: sites.get(row.siteId ?? '')?.name,
    lotName: lots.get(row.lotId ?? '')?.name,
    band: row.band,
    intervalMonths: row.intervalMonths,
    hasHighFault: row.hasHighFault === 1,
    worstFault: row.worstFault ?? undefined,
    suitability: row.needsAssessment && row.suitability !== 'unsuitable' ? 'needs-assessment' : row.suitability,
    lastCountedOn: row.lastCountedOn ?? undefined,
    isNotYetInstalled: row.installsOn !== null && row.installsOn > today,
    due: dueOfRow(row, today),
    deferral: deferrals.get(row.id),
  }));
}

/** Reading the table from end to end is quicker than visiting each of its rows from an index. */
const WHOLE_TABLE = 'NOT INDEXED';

function orderOf({ sort, due }: EquipmentFilter, today: Day): Condition {
  return due && !sort ? where('hasHighFault DESC, dueOn, tagKey, schedule.rowid') : sortOrder(sort ?? 'tagNo', today);
}

/** What follows FROM to put the matches' rowids in order. */
function sortedMatches(filter: EquipmentFilter, matches: Matching, today: Day): Condition {
  const { sort } = filter;
  const { sql, params, index, isCovered, isSearchOnly, search } = matches;
  const byField = sort && isSearchOnly && search.keys.length === 0 && fieldOrder(sort);
  if (byField) return where(`field_values ORDER BY ${byField.sql}`, ...byField.params);

  const order = orderOf(filter, today);
  const isIndexOrder = isCovered && (!sort || sort.endsWith('tagNo'));
  const table = `schedule ${index ?? (isIndexOrder ? '' : WHOLE_TABLE)}`;
  return where(`${table} WHERE ${sql} ORDER BY ${order.sql}`, ...params, ...order.params);
}

async function readPage(
  reader: Reader,
  filter: EquipmentFilter,
  matches: Matching,
  offset: number,
): Promise<Page<EquipmentSummary>> {
  const end = offset + PAGE_SIZE + 1;
  const select = async ({ sql, params }: Condition): Promise<number[]> =>
    (await reader.db.query<{ found: number }>(`SELECT rowid AS found FROM ${sql} LIMIT ?`, [...params, end])).map(
      ({ found }) => found,
    );

  const sorted = await select(sortedMatches(filter, matches, reader.today));
  const tag = filter.sort ? '' : searchKey(filter.search ?? '');
  const isTag = 'schedule.rowid IN (SELECT item FROM search_index WHERE tag = ?)';
  const exact = tag
    ? await select(where(`schedule NOT INDEXED WHERE ${isTag} AND ${matches.sql}`, tag, ...matches.params))
    : [];
  const rowids = [...new Set([...exact, ...sorted])].slice(offset, end);
  const rows = await reader.db.query<ScheduleRow>(
    'SELECT schedule.* FROM json_each(?) CROSS JOIN schedule ON schedule.rowid = value ORDER BY key',
    [JSON.stringify(rowids)],
  );
  return pageOf(await summarise(reader, rows), offset);
}

function readCount({ db }: Reader, { sql, params, search, isSearchOnly, index, isCovered }: Matching): Promise<number> {
  const isSearching = search.keys.length > 0;
  // With no WHERE at all, SQLite counts pages and not rows.
  if (isSearchOnly && !isSearching) return selectCount(db, 'schedule');
  if (isSearchOnly && !search.rowids) {
    const holds = holdsAll(search.keys);
    return selectCount(db, `search_index WHERE ${holds.sql}`, holds.params);
  }
  return selectCount(db, `schedule ${index ?? (isCovered && !isSearching ? '' : WHOLE_TABLE)} WHERE ${sql}`, params);
}

/**
 * With no `sort`, it goes by tag number, after any tag that is exactly the search. Filtered by due status, it lists open
 * high faults first and then goes by due date.
 */
export function listEquipment(
  register: Register,
  filter: EquipmentFilter,
  offset = 0,
): Promise<Page<EquipmentSummary>> {
  return register.read(async (reader) => readPage(reader, filter, await matching(reader, filter), offset));
}

/** Every row of the list, removed equipment included. */
export function countEquipment(register: Register, filter: EquipmentFilter): Promise<number> {
  return register.read(async (reader) => readCount(reader, await matching(reader, filter)));
}

/** Removed equipment is listed, but counted apart, so that the first figure agrees with every other screen's. */
export interface ListCounts {
  equipment: number;
  removed: number;
}

async function readListCounts(reader: Reader, matches: Matching): Promise<ListCounts> {
  const [all, removed] = await Promise.all([
    readCount(reader, matches),
    selectCount(
      reader.db,
      `schedule INDEXED BY schedule_removed WHERE dueOn IS NULL AND ${matches.sql}`,
      matches.params,
    ),
  ]);
  return { equipment: all - removed, removed };
}

export function countListed(register: Register, filter: EquipmentFilter): Promise<ListCounts> {
  return register.read(async (reader) => readListCounts(reader, await matching(reader, filter)));
}

/** The first page comes with the counts, so that a search is made once, and the screen drawn once. */
export function listCountedEquipment(
  register: Register,
  filter: EquipmentFilter,
  offset = 0,
): Promise<Page<EquipmentSummary> & { counts?: ListCounts }> {
  return register.read(async (reader) => {
    const matches = await matching(reader, filter);
    const counts = offset === 0 ? await readListCounts(reader, matches) : undefined;
    return { ...(await readPage(reader, filter, matches, offset)), counts };
  });
}

/** For choosing or exporting every match, in the list's order. */
export function listEquipmentIds(register: Register, filter: EquipmentFilter): Promise<string[]> {
  return register.read(async (reader) => {
    const { sql, params, index = WHOLE_TABLE } = await matching(reader, filter);
    const order = orderOf(filter, reader.today);
    const ids = await selectValue<string>(
      reader.db,
      `SELECT json_group_array(id ORDER BY ${order.sql}) FROM schedule ${index} WHERE ${sql}`,
      [...order.params, ...params],
    );
    return JSON.parse(ids ?? '[]') as string[];
  });
}

import { affectedBy, type Affected, type Cycle, type Equipment, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, selectIds } from '../database/sql';
import { itemsDisputedIn } from './dispute-cache';

interface Touched extends Record<Affected['scope'], Set<string>> {
  /** The items among the records, which need not be read again. */
  written: Map<string, Equipment>;
  cycles: Cycle[];
}

export function touchedBy(records: readonly TypedRecord[]): Touched {
  const touched: Touched = {
    item: new Set(),
    'sampled-item': new Set(),
    area: new Set(),
    lot: new Set(),
    site: new Set(),
    written: new Map(),
    cycles: [],
  };
  for (const { entity, payload } of records) {
    for (const { scope, id } of affectedBy(entity, payload)) touched[scope].add(id);
    if (entity === 'equipment') touched.written.set(payload.id, payload);
    if (entity === 'cycle') touched.cycles.push(payload);
  }
  return touched;
}

async function idsWhere(db: Database, select: string, values: Iterable<string>): Promise<string[]> {
  const list = [...values];
  return list.length === 0 ? [] : selectIds(db, `${select} IN ${JSON_LIST}`, [JSON.stringify(list)]);
}

/** The items whose schedules depend on these places and lots. */
export async function itemsIn(
  db: Database,
  { area = [], site = [], lot = [] }: Partial<Record<'area' | 'site' | 'lot', Iterable<string>>>,
): Promise<Set<string>> {
  const ofSite = 'SELECT schedule.id FROM area CROSS JOIN schedule ON areaId = area.id WHERE area.siteId';
  return new Set([
    ...(await itemsDisputedIn(db, [...area, ...lot])),
    ...(await idsWhere(db, 'SELECT id FROM schedule WHERE areaId', area)),
    ...(await idsWhere(db, ofSite, site)),
    ...(await idsWhere(db, 'SELECT id FROM schedule WHERE lotId', lot)),
    ...(await idsWhere(db, 'SELECT equipmentId AS id FROM cycle_member WHERE lotId', lot)),
  ]);
}

export async function affectedItems(db: Database, touched: Touched): Promise<string[]> {
  const named = [...touched.written.keys(), ...touched.item, ...touched['sampled-item']];
  return [...new Set([...named, ...(await itemsIn(db, touched))])];
}

/** The lots that the schedule has these items in. */
export function cachedLotsOf(db: Database, itemIds: Iterable<string>): Promise<string[]> {
  // The plus sign keeps SQLite from scanning the index of every lot's members.
  return idsWhere(db, 'SELECT lotId AS id FROM schedule WHERE +lotId NOTNULL AND schedule.id', itemIds);
}

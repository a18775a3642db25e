import { affectedBy, chunks, type Affected, type Equipment, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, replaceRows, selectIds } from '../database/sql';
import { refreshFaults } from '../faults/fault-cache';
import type { Reader } from '../register';
import { findRecords } from '../store/read-records';
import { loadFacts, openConflicts } from './load-facts';
import { LOTS_AT_ONCE, outdateRounds, type RoundsByLot } from './load-rounds';
import { refreshLots } from './refresh-lots';
import { scheduleRowOf } from './schedule-rows';
import { noEffects, type ScheduleEffects } from './schedule-effects';
import { indexForSearch } from './search-index';
import { dropSchedules, writeSchedules } from './write-schedules';

/** Bounds the facts held in memory at once. */
const ITEMS_AT_ONCE = 5000;

interface Touched extends Record<Affected['scope'], Set<string>> {
  /** The items among the records, which need not be read again. */
  written: Map<string, Equipment>;
  memberships: [equipmentId: string, lotId: string][];
}

function touchedBy(records: readonly TypedRecord[]): Touched {
  const touched: Touched = {
    item: new Set(),
    'sampled-item': new Set(),
    area: new Set(),
    lot: new Set(),
    site: new Set(),
    written: new Map(),
    memberships: [],
  };
  for (const { entity, payload } of records) {
    for (const { scope, id } of affectedBy(entity, payload)) touched[scope].add(id);
    if (entity === 'equipment') touched.written.set(payload.id, payload);
    if (entity === 'cycle') for (const id of payload.memberIds) touched.memberships.push([id, payload.lotId]);
  }
  return touched;
}

async function idsWhere(db: Database, select: string, values: Iterable<string>): Promise<string[]> {
  const list = [...values];
  return list.length === 0 ? [] : selectIds(db, `${select} IN ${JSON_LIST}`, [JSON.stringify(list)]);
}

async function affectedItems(db: Database, touched: Touched, rounds: RoundsByLot): Promise<Set<string>> {
  const sampling = await idsWhere(
    db,
    'SELECT lotId AS id FROM cycle_member WHERE equipmentId',
    touched['sampled-item'],
  );
  const lots = [...touched.lot];
  for (const ids of chunks([...new Set([...lots, ...sampling])], LOTS_AT_ONCE))
    lots.push(...(await refreshLots(db, ids, rounds)));
  // A losing version may place an item in an area other than the one that the cache has for it.
  const disputed = touched.area.size > 0 ? (await openConflicts(db)).map((conflict) => conflict.entityId) : [];
  return new Set([
    ...touched.written.keys(),
    ...touched.item,
    ...touched['sampled-item'],
    ...disputed,
    ...(await idsWhere(db, 'SELECT id FROM schedule WHERE areaId', touched.area)),
    ...(await idsWhere(
      db,
      'SELECT schedule.id FROM area CROSS JOIN schedule ON areaId = area.id WHERE area.siteId',
      touched.site,
    )),
    ...(await idsWhere(db, 'SELECT id FROM schedule WHERE lotId', lots)),
    ...(await idsWhere(db, 'SELECT equipmentId AS id FROM cycle_member WHERE lotId', lots)),
  ]);
}

/** Brings every cached row that depends on these records up to date. */
export async function refreshCaches(reader: Reader, records: readonly TypedRecord[]): Promise<ScheduleEffects> {
  const { db } = reader;
  const touched = touchedBy(records);
  await refreshFaults(db, records);
  outdateRounds(db, touched['sampled-item'], touched.lot);
  await replaceRows(db, 'cycle_member', ['equipmentId', 'lotId'], touched.memberships);

  const rounds: RoundsByLot = new Map();
  const effects = noEffects();
  for (const ids of chunks([...(await affectedItems(db, touched, rounds))], ITEMS_AT_ONCE)) {
    const unread = ids.filter((id) => !touched.written.has(id));
    const items = [
      ...ids.flatMap((id) => touched.written.get(id) ?? []),
      ...(await findRecords(db, 'equipment', 'id', unread)),
    ];

    const deleted = items.filter((item) => item.deleted);
    await dropSchedules(reader, deleted, effects);

    const live = items.filter((item) => !item.deleted);
    const facts = await loadFacts(db, live, rounds);
    await writeSchedules(reader, facts.map(scheduleRowOf), effects);
    await indexForSearch(db, facts, records);
  }
  return effects;
}

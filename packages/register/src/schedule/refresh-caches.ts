import { chunks, type Equipment, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, replaceRows, selectIds } from '../database/sql';
import type { Reader } from '../register';
import { findRecords } from '../store/read-records';
import { loadFacts, openConflicts } from './load-facts';
import { LOTS_AT_ONCE, outdateRounds, type RoundsByLot } from './load-rounds';
import { refreshLots } from './refresh-lots';
import { scheduleRowOf } from './schedule-rows';
import { writeSchedules, type LostCover } from './write-schedules';

/** Bounds the facts held in memory at once. */
const ITEMS_AT_ONCE = 5000;

interface Touched {
  written: Map<string, Equipment>;
  items: Set<string>;
  inspected: Set<string>;
  areas: Set<string>;
  lots: Set<string>;
  memberships: [equipmentId: string, lotId: string][];
}

function touchedBy(records: readonly TypedRecord[]): Touched {
  const touched: Touched = {
    written: new Map(),
    items: new Set(),
    inspected: new Set(),
    areas: new Set(),
    lots: new Set(),
    memberships: [],
  };
  for (const { entity, payload } of records) {
    if (entity === 'equipment') touched.written.set(payload.id, payload);
    else if (entity === 'area') touched.areas.add(payload.id);
    else if (entity === 'lot') touched.lots.add(payload.id);
    else if (entity === 'inspection') touched.inspected.add(payload.equipmentId);
    else if (entity === 'fault') touched.items.add(payload.equipmentId);
    else if (entity === 'conflict' && payload.entity === 'equipment') touched.items.add(payload.entityId);
    else if (entity === 'conflict' && payload.entity === 'area') touched.areas.add(payload.entityId);
    else if (entity === 'cycle') {
      touched.lots.add(payload.lotId);
      for (const id of payload.memberIds) touched.memberships.push([id, payload.lotId]);
    }
  }
  return touched;
}

async function idsWhere(db: Database, select: string, values: Iterable<string>): Promise<string[]> {
  const list = [...values];
  return list.length === 0 ? [] : selectIds(db, `${select} IN ${JSON_LIST}`, [JSON.stringify(list)]);
}

async function affectedItems(db: Database, touched: Touched, rounds: RoundsByLot): Promise<Set<string>> {
  const sampling = await idsWhere(db, 'SELECT lotId AS id FROM cycle_member WHERE equipmentId', touched.inspected);
  const lots = [...touched.lots];
  for (const ids of chunks([...new Set([...lots, ...sampling])], LOTS_AT_ONCE))
    lots.push(...(await refreshLots(db, ids, rounds)));
  // A losing version may place an item in an area other than the one that the cache has for it.
  const disputed = touched.areas.size > 0 ? (await openConflicts(db)).map((conflict) => conflict.entityId) : [];
  return new Set([
    ...touched.written.keys(),
    ...touched.items,
    ...touched.inspected,
    ...disputed,
    ...(await idsWhere(db, 'SELECT id FROM schedule WHERE areaId', touched.areas)),
    ...(await idsWhere(db, 'SELECT id FROM schedule WHERE lotId', lots)),
    ...(await idsWhere(db, 'SELECT equipmentId AS id FROM cycle_member WHERE lotId', lots)),
  ]);
}

/** Brings every cached row that depends on these records up to date. */
export async function refreshCaches(reader: Reader, records: readonly TypedRecord[]): Promise<LostCover> {
  const { db } = reader;
  const touched = touchedBy(records);
  outdateRounds(db, touched.inspected, touched.lots);
  await replaceRows(db, 'cycle_member', ['equipmentId', 'lotId'], touched.memberships);

  const rounds: RoundsByLot = new Map();
  const lost: LostCover = { items: 0, nowOverdue: 0 };
  for (const ids of chunks([...(await affectedItems(db, touched, rounds))], ITEMS_AT_ONCE)) {
    const unread = ids.filter((id) => !touched.written.has(id));
    const items = [
      ...ids.flatMap((id) => touched.written.get(id) ?? []),
      ...(await findRecords(db, 'equipment', 'id', unread)),
    ];

    const deletedIds = items.filter((item) => item.deleted).map((item) => item.id);
    if (deletedIds.length > 0)
      await db.query(`DELETE FROM schedule WHERE id IN ${JSON_LIST}`, [JSON.stringify(deletedIds)]);

    const live = items.filter((item) => !item.deleted);
    await writeSchedules(reader, (await loadFacts(db, live, rounds)).map(scheduleRowOf), lost);
  }
  return lost;
}

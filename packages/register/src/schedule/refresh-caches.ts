import { affectedBy, chunks, type Affected, type Cycle, type Equipment, type TypedRecord } from '@hei/shared';
import { refreshReviews } from '../audit/review-cache';
import type { Database } from '../database/database.types';
import { JSON_LIST, selectIds } from '../database/sql';
import { noteOrderOf } from '../device-time';
import { refreshFaults, refreshSetAside } from '../faults/fault-cache';
import { notePacks, refreshPlannedWork } from '../planning/planning-cache';
import type { Reader } from '../register';
import { findRecords } from '../store/read-records';
import { itemsDisputedIn, noteRivalPlaces, refreshDeletedItems, refreshDeletedLots } from './dispute-cache';
import { loadFacts, type ItemFacts } from './load-facts';
import { refreshMissedVisits } from './missed-visit-cache';
import { ownerOf } from './new-items';
import { refreshLots } from './refresh-lots';
import { refreshRounds } from './refresh-rounds';
import { scheduleRowOf } from './schedule-rows';
import { noEffects, type ScheduleEffects } from './schedule-effects';
import { indexForSearch, withNewText } from './search-index';
import { addSchedules, dropSchedules, writeSchedules } from './write-schedules';

/** Bounds the facts held in memory at once. */
const ITEMS_AT_ONCE = 5000;

interface Touched extends Record<Affected['scope'], Set<string>> {
  /** The items among the records, which need not be read again. */
  written: Map<string, Equipment>;
  cycles: Cycle[];
}

function touchedBy(records: readonly TypedRecord[]): Touched {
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

async function affectedItems(db: Database, touched: Touched): Promise<Set<string>> {
  return new Set([
    ...touched.written.keys(),
    ...touched.item,
    ...touched['sampled-item'],
    ...(await itemsDisputedIn(db, [...touched.area, ...touched.lot])),
    ...(await idsWhere(db, 'SELECT id FROM schedule WHERE areaId', touched.area)),
    ...(await idsWhere(
      db,
      'SELECT schedule.id FROM area CROSS JOIN schedule ON areaId = area.id WHERE area.siteId',
      touched.site,
    )),
    ...(await idsWhere(db, 'SELECT id FROM schedule WHERE lotId', touched.lot)),
    ...(await idsWhere(db, 'SELECT equipmentId AS id FROM cycle_member WHERE lotId', touched.lot)),
  ]);
}

/** Brings every cached row that depends on these records up to date. */
export async function refreshCaches(
  reader: Reader,
  all: readonly TypedRecord[],
  newItems: readonly ItemFacts[] = [],
): Promise<ScheduleEffects> {
  const { db } = reader;
  await addSchedules(db, newItems.map(scheduleRowOf));
  await indexForSearch(db, newItems);
  const newIds = new Set<string | undefined>(newItems.map(({ equipment }) => equipment.id));
  const records = all.filter((record) => !newIds.has(ownerOf(record)));
  const touched = touchedBy(records);
  await refreshFaults(db, records);
  await noteOrderOf(db, all);
  await noteRivalPlaces(db, records);
  await notePacks(db, records);
  await refreshReviews(db, all);
  const rounds = await refreshRounds(db, touched.cycles, [...touched['sampled-item'], ...touched.written.keys()]);
  for (const id of rounds.decided) touched.lot.add(id);
  for (const id of rounds.itemIds) touched.item.add(id);

  // The plus sign keeps SQLite from scanning the index of every lot's members.
  const lotsLeft = await idsWhere(
    db,
    'SELECT lotId AS id FROM schedule WHERE +lotId NOTNULL AND schedule.id',
    touched.written.keys(),
  );
  const lotIds = new Set([...touched.lot, ...rounds.replayed, ...lotsLeft]);
  for (const { equipment } of newItems) if (equipment.lotId) lotIds.add(equipment.lotId);
  const effects = noEffects();

  async function refreshItems(ids: string[]): Promise<void> {
    const unread = ids.filter((id) => !touched.written.has(id));
    const items = [
      ...ids.flatMap((id) => touched.written.get(id) ?? []),
      ...(await findRecords(db, 'equipment', 'id', unread)),
    ];

    for (const { lotId } of items) if (lotId) lotIds.add(lotId);

    const deleted = await refreshDeletedItems(db, items);
    await refreshSetAside(db, items);
    await dropSchedules(reader, [...deleted], effects);

    const live = items.filter((item) => !deleted.has(item));
    const facts = await loadFacts(db, live);
    await writeSchedules(reader, facts.map(scheduleRowOf), effects);
    await indexForSearch(db, withNewText(facts, records));
    await refreshPlannedWork(db, facts, deleted);
  }

  const itemIds = [...(await affectedItems(db, touched))].filter((id) => !newIds.has(id) || touched.item.has(id));
  for (const ids of chunks(itemIds, ITEMS_AT_ONCE)) await refreshItems(ids);
  for (const ids of chunks(await refreshDeletedLots(db, lotIds), ITEMS_AT_ONCE)) await refreshItems(ids);
  await refreshMissedVisits(db, itemIds, records);
  await refreshLots(db, lotIds);
  return effects;
}

import { chunks, groupBy, type Entity, type TypedRecord } from '@hei/shared';
import { refreshReviews } from '../audit/review-cache';
import type { Database } from '../database/database.types';
import { listedIn, selectIds } from '../database/sql';
import { noteOrderOf } from '../device-time';
import { refreshFaults } from '../faults/fault-cache';
import { notePacks } from '../planning/planning-cache';
import type { Reader } from '../register';
import type { Edit } from '../store/edits';
import { faultsMovedSince } from '../store/moved-records';
import { addToBacklog, hasBacklog } from './backlog';
import { noteRivalPlaces } from './dispute-cache';
import { keepFieldValues } from './field-values';
import type { ItemFacts } from './load-facts';
import { ownerOf } from './new-items';
import { ItemRefresh, refreshLabels } from './refresh-items';
import { refreshRounds } from './refresh-rounds';
import type { ScheduleEffects } from './schedule-effects';
import { scheduleRowOf } from './schedule-rows';
import { indexForSearch } from './search-index';
import { sparedBy, type Spares } from './spared-caches';
import { affectedItems, cachedLotsOf, touchedBy } from './touched';
import { forgetVerdicts } from './verdict-cache';
import { addSchedules } from './write-schedules';

/** What a long job leaves to the backlog, which it must then clear. Only one that holds the register may put off items. */
export type PutOff = 'history' | 'history-and-new-items';

const NEW_ITEMS_AT_ONCE = 500;

const HISTORY = new Set<Entity>(['inspection', 'installation', 'cycle', 'fault', 'faultEvent', 'workPack', 'deferral']);

async function idsHeldIn(db: Database, table: string, ids: Iterable<string>): Promise<Set<string>> {
  const list = [...ids];
  return new Set(
    list.length > 0 ? await selectIds(db, `SELECT id FROM ${listedIn(table, 'id')}`, [JSON.stringify(list)]) : [],
  );
}

/** Gives the test of whether a record's effects are left to the backlog. */
async function findPutOff(
  db: Database,
  records: readonly TypedRecord[],
  putOff?: PutOff,
): Promise<(record: TypedRecord) => boolean> {
  if (!putOff) return () => false;
  const items = putOff === 'history' ? [] : records.filter(({ entity }) => entity === 'equipment');
  const scheduled = await idsHeldIn(
    db,
    'schedule',
    items.map(({ payload }) => payload.id),
  );
  const newItems = new Set(items.filter(({ payload }) => !scheduled.has(payload.id)));
  return (record) => HISTORY.has(record.entity) || newItems.has(record);
}

async function leaveToBacklog(db: Database, records: readonly TypedRecord[] = []): Promise<void> {
  const touched = touchedBy(records);
  // An item that has yet to arrive will be worked out when it does.
  const held = await idsHeldIn(db, 'equipment', touched['sampled-item']);
  const visits = await forgetVerdicts(db, [...held, ...touched.written.keys()], []);
  // Those go on to their schedules in any case.
  for (const id of visits) touched.item.delete(id);
  await addToBacklog(db, { members: touched.lot, visits, schedules: touched.item });
}

/** The `scheduled` items have just been given their rows, from the places and lots as they now are. */
async function refreshSchedules(
  reader: Reader,
  records: readonly TypedRecord[],
  scheduled: readonly ItemFacts[],
  spares: Spares,
): Promise<ScheduleEffects> {
  const { db } = reader;
  const touched = touchedBy(records);
  const unjudged = await forgetVerdicts(db, touched['sampled-item'], [...touched.written.values()]);
  const areMembersCurrent = touched.cycles.length === 0 || !(await hasBacklog(db));
  const rounds = await refreshRounds(db, touched.cycles, unjudged, areMembersCurrent);
  for (const id of rounds.decided) touched.lot.add(id);
  const lotsLeft = await cachedLotsOf(db, touched.written.keys());
  const lotsJoined = scheduled.flatMap(({ equipment }) => equipment.lotId ?? []);

  const outdated = new Set(await affectedItems(db, touched));
  for (const { equipment } of scheduled) outdated.delete(equipment.id);
  for (const id of rounds.itemIds) outdated.add(id);
  const items = new ItemRefresh(
    reader,
    records.filter((record) => !spares('search', record)),
    touched.written,
  );
  await items.refresh([...outdated]);
  await items.finishLots([...touched.lot, ...rounds.replayed, ...lotsLeft, ...lotsJoined]);
  return items.effects;
}

/** Brings every cached row that depends on these records up to date. `newItems` are those of `findNewItems`. */
export async function refreshCaches(
  reader: Reader,
  records: readonly TypedRecord[],
  newItems: readonly ItemFacts[] = [],
  putOff?: PutOff,
  edits: readonly Edit[] = [],
): Promise<ScheduleEffects> {
  const { db } = reader;
  const newIds = new Set(newItems.map(({ equipment }) => equipment.id));
  // In a long job, each of these is worked out while SQLite stores what came before it.
  for (const some of chunks(newItems, NEW_ITEMS_AT_ONCE)) await addSchedules(db, some.map(scheduleRowOf));
  await keepFieldValues(db, newItems);
  await indexForSearch(db, newItems);
  await noteOrderOf(db, records);
  const others = records
    .filter((record) => !newIds.has(ownerOf(record) ?? ''))
    .concat(await faultsMovedSince(db, records));

  const spares = sparedBy(edits);
  const laterDeadlines = await refreshFaults(
    db,
    others.filter((record) => !spares('faults', record)),
  );
  await noteRivalPlaces(db, records);
  await notePacks(db, records);
  await refreshReviews(db, records);

  const isPutOff = await findPutOff(db, others, putOff);
  const parts = groupBy(others, (record) =>
    isPutOff(record) ? 'later' : spares('schedules', record) ? 'labels' : 'now',
  );
  await leaveToBacklog(db, parts.get('later'));
  const effects = await refreshSchedules(reader, parts.get('now') ?? [], newItems, spares);
  await refreshLabels(db, [...touchedBy(parts.get('labels') ?? []).written.values()]);
  return { ...effects, relaxations: effects.relaxations.concat(laterDeadlines) };
}

/** During a long sync, updates the rows that these records are about to alter, so that what then differs is their doing. */
export async function catchUpBefore(reader: Reader, records: readonly TypedRecord[]): Promise<void> {
  if (!(await hasBacklog(reader.db))) return;
  await new ItemRefresh(reader).refresh(await affectedItems(reader.db, touchedBy(records)));
}

/** Splits the register into batches that can be replayed apart, and reads all that a batch has ever depended on. */
import { chunks, groupBy, type Entity, type Instant, type RecordOf, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectDocs, selectIds, selectValue } from '../database/sql';
import type { Register } from '../register';
import { findCycleMembers } from '../schedule/load-rounds';
import { findRecords } from '../store/read-records';
import { typesFoundBy } from '../sync/move-histories';

// Each read is short, since a tap may be waiting behind it.
const ITEMS_IN_A_BATCH = 400;
const ITEMS_LISTED_AT_ONCE = 2000;
const IDS_READ_AT_ONCE = 200;

/** The items entered before `end`, deleted ones too. Those sampled together stay together, so a lot is replayed once. */
export async function planBatches(register: Register, end: Instant): Promise<string[][]> {
  const lastRow = await register.read(({ db }) => selectValue<number | null>(db, 'SELECT max(rowid) FROM equipment'));
  const items: [id: string, group: string][] = [];
  for (let row = 0; row < (lastRow ?? 0); row += ITEMS_LISTED_AT_ONCE) {
    const sql = `SELECT json_array(id, ifnull((SELECT max(lotId) FROM cycle_member WHERE equipmentId = id), id)) AS doc
      FROM equipment WHERE rowid > ? AND rowid <= ? AND (doc->>'createdAt' < ? OR doc->>'receivedAt' < ?)`;
    const params = [row, row + ITEMS_LISTED_AT_ONCE, end, end];
    items.push(...(await register.read(({ db }) => selectDocs<[string, string]>(db, sql, params))));
  }
  const batches: string[][] = [];
  for (const group of groupBy(items, ([, key]) => key).values()) {
    const ids = group.map(([id]) => id);
    const last = batches.at(-1);
    if (last && last.length + ids.length <= ITEMS_IN_A_BATCH) last.push(...ids);
    else batches.push(ids);
  }
  return batches;
}

/** The lot's past and present members that some deletion of the lot did not know about. */
async function membersUnknownToDeletion(db: Database, lotId: string): Promise<string[]> {
  const known = (await findRecords(db, 'revision', 'entityId', [lotId]))
    .flatMap(({ changes }) => changes.filter(({ field, to }) => field === 'knownWork' && to))
    .map(({ to }) => new Set(to as string[]));
  const sql = 'SELECT id FROM schedule WHERE lotId = ? UNION ALL SELECT equipmentId FROM former_member WHERE lotId = ?';
  return (await selectIds(db, sql, [lotId, lotId])).filter((id) => !known.every((ids) => ids.has(id)));
}

/** The records that these items' schedules and faults rest on, now or on any past day, with their edits. */
export async function gatherRecords(register: Register, itemIds: readonly string[]): Promise<TypedRecord[]> {
  const records: TypedRecord[] = [];
  async function gather<E extends Entity>(
    entity: E,
    column: 'id' | (keyof RecordOf<E> & string),
    values: Iterable<string>,
  ): Promise<RecordOf<E>[]> {
    const found: RecordOf<E>[] = [];
    for (const some of chunks([...new Set(values)], IDS_READ_AT_ONCE)) {
      for (const payload of await register.read(({ db }) => findRecords(db, entity, column, some))) {
        found.push(payload);
        records.push({ entity, payload } as TypedRecord);
      }
    }
    return found;
  }

  const held = new Set<string>();
  const places = { areaId: new Set<string>(), lotId: new Set<string>(), siteId: new Set<string>() };
  /** Edits are read after their records, so one that is saved in between is undone harmlessly. */
  async function gatherWithPast<E extends Entity>(entity: E, ids: Iterable<string>): Promise<RecordOf<E>[]> {
    const unread = [...new Set(ids)].filter((id) => !held.has(id));
    for (const id of unread) held.add(id);
    const found = await gather(entity, 'id', unread);
    const changes = (await gather('revision', 'entityId', unread)).flatMap((edit) => edit.changes);
    const versions: Record<string, unknown>[] = [
      ...found,
      ...changes.flatMap(({ field, from, to }) => [{ [field]: from }, { [field]: to }]),
      ...(await gather('conflict', 'entityId', unread)).map(({ loser }) => loser),
    ];
    for (const [field, named] of Object.entries(places)) {
      for (const { [field]: id } of versions) if (typeof id === 'string') named.add(id);
    }
    return found;
  }

  /** A merge moves the history of one item to another, so each needs the other. */
  async function gatherItems(ids: readonly string[]): Promise<string[]> {
    const items = await gatherWithPast('equipment', ids);
    const merged = items.flatMap(({ mergedFrom = [], mergedInto }) => mergedFrom.concat(mergedInto ?? []));
    return items.map(({ id }) => id).concat(merged.length > 0 ? await gatherItems(merged) : []);
  }

  const ownIds = await gatherItems(itemIds);
  const sampledIn = (await register.read(({ db }) => findCycleMembers(db, 'equipmentId', ownIds))).map(
    (one) => one.lotId,
  );
  const lots = await gatherWithPast('lot', [...places.lotId, ...sampledIn]);
  // Another device's cycle or new member puts a lot's deletion in dispute, which reaches all of its members.
  const onceDeleted = lots.filter(({ deleted, knownWork }) => deleted || knownWork).map(({ id }) => id);
  const joined: string[] = [];
  for (const id of onceDeleted) joined.push(...(await register.read(({ db }) => membersUnknownToDeletion(db, id))));
  const cycles = await gather('cycle', 'lotId', [...sampledIn, ...onceDeleted]);
  const fellows = cycles.flatMap(({ memberIds, outOfServiceIds = [] }) => [...memberIds, ...outOfServiceIds]);
  const allIds = [...ownIds, ...(await gatherItems([...fellows, ...joined]))];
  await gatherWithPast('area', places.areaId);
  await gatherWithPast('site', places.siteId);

  for (const entity of typesFoundBy('equipmentId')) await gather(entity as 'inspection', 'equipmentId', allIds);
  await gather(
    'checklist',
    'id',
    records.flatMap(({ entity, payload }) => (entity === 'inspection' && payload.checklistId) || []),
  );
  await gather(
    'revision',
    'entityId',
    records.flatMap(({ payload: { id, lineage } }) => (lineage && !held.has(id) ? id : [])),
  );
  return records;
}

import {
  disputedFields,
  type Conflict,
  type Entity,
  type Envelope,
  type Equipment,
  type Lot,
  type TypedRecord,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, listedIn, replaceRows, selectDocs, selectIds } from '../database/sql';
import { findCrossingWork } from '../sync/crossed-deletions';
import { openConflictsOver } from './disputes';

export const RIVAL_PLACE_SQL = `
  -- An area or a lot that a losing edit put an item in. A row outlives its conflict, and then only costs a refresh.
  CREATE TABLE rival_place (placeId TEXT, equipmentId TEXT, PRIMARY KEY (placeId, equipmentId)) WITHOUT ROWID;`;

export const DISPUTED_DELETION_SQL = `
  -- The deletion of this item, or of a lot that held it, is in dispute, so the schedule also reads it as not done.
  CREATE TABLE disputed_deletion (
    equipmentId TEXT, entity TEXT, entityId TEXT, PRIMARY KEY (equipmentId, entity, entityId)
  ) WITHOUT ROWID;
  CREATE INDEX disputed_deletion_by_record ON disputed_deletion (entity, entityId);`;

const COLUMNS = ['equipmentId', 'entity', 'entityId'];

export async function noteRivalPlaces(db: Database, records: readonly TypedRecord[]): Promise<void> {
  const rows: unknown[][] = [];
  for (const { entity, payload } of records) {
    if (entity !== 'conflict' || payload.entity !== 'equipment') continue;
    const { loser, entityId, fields } = payload;
    for (const field of ['areaId', 'lotId']) {
      if (loser[field] && (!fields || fields.includes(field))) rows.push([loser[field], entityId]);
    }
  }
  await replaceRows(db, 'rival_place', ['placeId', 'equipmentId'], rows);
}

/** The items that are not in these areas and lots, and yet may be read as if they were. */
export async function itemsDisputedIn(db: Database, placeIds: Iterable<string>): Promise<string[]> {
  const list = JSON.stringify([...new Set(placeIds)]);
  if (list === '[]') return [];
  const sql = `SELECT equipmentId AS id FROM ${listedIn('rival_place', 'placeId')}
    UNION ALL SELECT equipmentId FROM ${listedIn('disputed_deletion', 'entityId')} WHERE entity = 'lot'`;
  return selectIds(db, sql, [list, list]);
}

/** Those whose deletion met an edit or other work. Each comes with the items that were put in it meanwhile. */
async function disputedAmong(db: Database, entity: Entity, records: Envelope[]): Promise<Map<string, string[]>> {
  const conflicts = await openConflictsOver(db, entity, records);
  const crossing = await findCrossingWork(db, entity, records);
  const disputed = new Map<string, string[]>();
  for (const record of records) {
    const isOverDeletion = (conflict: Conflict): boolean =>
      conflict.loser.deleted !== record.deleted && disputedFields(conflict, record).includes('deleted');
    const work = crossing.get(record.id);
    if (!work && !conflicts.get(record.id)?.some(isOverDeletion)) continue;
    disputed.set(record.id, work?.filter((one) => one.entity === 'equipment').map(({ id }) => id) ?? []);
  }
  return disputed;
}

async function forgetDisputes(db: Database, entity: Entity, ids: string[]): Promise<void> {
  await db.query(`DELETE FROM disputed_deletion WHERE entity = ? AND entityId IN ${JSON_LIST}`, [
    entity,
    JSON.stringify(ids),
  ]);
}

/** Gives the deleted items that leave the schedule. One whose deletion is in dispute stays on it. */
export async function refreshDeletedItems(db: Database, items: readonly Equipment[]): Promise<Set<Equipment>> {
  const tombstones = items.filter(({ deleted }) => deleted);
  // An item that was never edited was never deleted.
  const editedIds = items.filter(({ lineage, deleted }) => lineage ?? deleted).map(({ id }) => id);
  if (editedIds.length > 0) await forgetDisputes(db, 'equipment', editedIds);
  const disputed = await disputedAmong(db, 'equipment', tombstones);
  await replaceRows(
    db,
    'disputed_deletion',
    COLUMNS,
    [...disputed.keys()].map((id) => [id, 'equipment', id]),
  );
  return new Set(tombstones.filter(({ id }) => !disputed.has(id)));
}

/**
 * Looks again at any deletions of these lots. It reads their members' schedule rows, so it goes after those. Gives the
 * items whose schedule it has outdated.
 */
export async function refreshDeletedLots(db: Database, lotIds: ReadonlySet<string>): Promise<string[]> {
  if (lotIds.size === 0) return [];
  const sql = `SELECT doc FROM ${listedIn('lot', 'id')}
    WHERE doc->>'deleted' OR doc->'knownWork' NOTNULL OR id IN (SELECT entityId FROM disputed_deletion WHERE entity = 'lot')`;
  const lots = await selectDocs<Lot>(db, sql, [JSON.stringify([...lotIds])]);
  const disputed = await disputedAmong(db, 'lot', lots);
  const outdated: string[][] = [];
  for (const { id, knownWork = [] } of lots) {
    const joined = disputed.get(id);
    const after = new Set(joined && [...knownWork, ...joined]);
    const before = await selectIds(
      db,
      `SELECT equipmentId AS id FROM disputed_deletion WHERE entity = 'lot' AND entityId = ?`,
      [id],
    );
    if (before.length === after.size && before.every((one) => after.has(one))) continue;
    await forgetDisputes(db, 'lot', [id]);
    await replaceRows(
      db,
      'disputed_deletion',
      COLUMNS,
      [...after].map((itemId) => [itemId, 'lot', id]),
    );
    outdated.push(before, [...after]);
  }
  return [...new Set(outdated.flat())];
}

import { packResult, standingDeferral, type ScheduleFacts, type PackTerms, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, listedIn, replaceRows, selectDocs } from '../database/sql';
import { byItem } from '../schedule/load-histories';
import { findRecords } from '../store/read-records';

export const PACK_STATE_SQL = `
  -- Each work pack that is not deleted, without its long list of items.
  CREATE TABLE pack_state (id TEXT PRIMARY KEY, head TEXT NOT NULL);`;

export const PACK_ITEM_SQL = `
  -- The result is that of the inspection which did the work, and is empty until then.
  CREATE TABLE pack_item (
    equipmentId TEXT, packId TEXT, result TEXT NOT NULL, PRIMARY KEY (equipmentId, packId)
  ) WITHOUT ROWID;
  CREATE INDEX pack_item_by_pack ON pack_item (packId, result);`;

export const DEFERRED_ITEM_SQL = `
  -- Each item's standing deferral. The row outlasts its last day, so that nothing needs refreshing at midnight.
  CREATE TABLE deferred_item (
    equipmentId TEXT PRIMARY KEY, deferralId TEXT NOT NULL UNIQUE, until TEXT NOT NULL
  ) WITHOUT ROWID;`;

const PACK_ITEM_COLUMNS = ['equipmentId', 'packId', 'result'];

type FactsById = Map<string, ScheduleFacts>;

/** Lists the items of any work packs among the records. `refreshPlannedWork` then fills in their results. */
export async function notePacks(db: Database, records: readonly TypedRecord[]): Promise<void> {
  for (const { entity, payload } of records) {
    if (entity !== 'workPack') continue;
    const { equipmentIds, ...head } = payload;
    await db.query('DELETE FROM pack_item WHERE packId = ?', [head.id]);
    await db.query('DELETE FROM pack_state WHERE id = ?', [head.id]);
    if (head.deleted) continue;
    await replaceRows(db, 'pack_state', ['id', 'head'], [[head.id, JSON.stringify(head, Object.keys(head).sort())]]);
    const rows = equipmentIds.map((id) => [id, head.id, '']);
    await replaceRows(db, 'pack_item', PACK_ITEM_COLUMNS, rows);
  }
}

async function refreshPackItems(db: Database, facts: FactsById): Promise<void> {
  const rows = await selectDocs<[equipmentId: string, packId: string, result: string]>(
    db,
    `SELECT json_array(equipmentId, packId, result) AS doc FROM ${listedIn('pack_item', 'equipmentId')}`,
    [JSON.stringify([...facts.keys()])],
  );
  if (rows.length === 0) return;
  const packs = new Map(
    await selectDocs<[string, PackTerms]>(
      db,
      `SELECT json_array(id, json(head)) AS doc FROM ${listedIn('pack_state', 'id')}`,
      [JSON.stringify([...new Set(rows.map(([, packId]) => packId))])],
    ),
  );
  const changed = rows.flatMap(([id, packId, before]) => {
    const result = packResult(packs.get(packId) as PackTerms, facts.get(id) as ScheduleFacts) ?? '';
    return result === before ? [] : [[id, packId, result]];
  });
  await replaceRows(db, 'pack_item', PACK_ITEM_COLUMNS, changed);
}

async function refreshDeferrals(db: Database, facts: FactsById): Promise<void> {
  const deferrals = byItem(await findRecords(db, 'deferral', 'equipmentId', facts.keys()));
  // An item with no deferral may have had one that was rejected and discarded.
  await db.query(`DELETE FROM deferred_item WHERE equipmentId IN ${JSON_LIST}`, [JSON.stringify([...facts.keys()])]);
  const rows = [...deferrals].flatMap(([id, own]) => {
    const standing = standingDeferral(own, facts.get(id) as ScheduleFacts);
    return standing ? [[id, standing.id, standing.until]] : [];
  });
  await replaceRows(db, 'deferred_item', ['equipmentId', 'deferralId', 'until'], rows);
}

/** Works out what has become of these items' work packs and deferrals. A deleted item keeps neither outcome. */
export async function refreshPlannedWork(
  db: Database,
  live: readonly ScheduleFacts[],
  deleted: Iterable<{ id: string }>,
): Promise<void> {
  const gone = JSON.stringify([...deleted].map(({ id }) => id));
  if (gone !== '[]') {
    await db.query(`UPDATE pack_item SET result = '' WHERE equipmentId IN ${JSON_LIST}`, [gone]);
    await db.query(`DELETE FROM deferred_item WHERE equipmentId IN ${JSON_LIST}`, [gone]);
  }
  const facts = new Map(live.map((item) => [item.equipment.id, item]));
  await refreshPackItems(db, facts);
  await refreshDeferrals(db, facts);
}

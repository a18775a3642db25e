import { groupBy, type Equipment, type Revision, type TrackedFault } from '@hei/shared';
import { findDeletedEquipment } from '../commands/deleted-equipment';
import type { Database } from '../database/database.types';
import { JSON_LIST, selectDocs, selectIds } from '../database/sql';
import { loadFaults } from '../faults/load-faults';
import { loadFacts, type ItemFacts } from '../schedule/load-facts';
import { findRecords } from '../store/read-records';
import { itemKey, type ItemRows } from './group-rows';
import type { PlacePlanner } from './plan-places';

interface UidHolder {
  id: string;
  tagNo: string;
  rfidUid: string;
}

export interface Holder extends ItemFacts {
  revisions: Revision[];
  faults: TrackedFault[];
}

/** The equipment that already has these rows' tags and UIDs. A sync can leave two with the same. */
export interface Holders {
  /** Where no item has the tag now: a deleted one that had it, or one that was since given another tag or site. */
  byTag: Map<string, Holder[]>;
  byUid: Map<string, UidHolder[]>;
}

const keyOf = ({ areaId, tagNo }: Pick<Equipment, 'areaId' | 'tagNo'>, places: PlacePlanner): string =>
  itemKey(places.siteKeyOfArea(areaId), tagNo);

/** Items under the sites and tags that they once had, unless the file has a row for them as they are now. */
export async function findFormerHolders(
  db: Database,
  places: PlacePlanner,
  inTheFile: ReadonlyMap<string, unknown>,
): Promise<Map<string, Equipment>> {
  const revisions = await selectDocs<Revision>(
    db,
    `SELECT doc FROM revision WHERE instr(doc, '"field":"tagNo"') OR instr(doc, '"field":"areaId"')
     ORDER BY doc->>'updatedAt' DESC`,
  );
  const byItem = groupBy(revisions, ({ entityId }) => entityId);
  const former = new Map<string, Equipment>();
  for (const item of await findRecords(db, 'equipment', 'id', byItem.keys())) {
    if (item.deleted || inTheFile.has(keyOf(item, places))) continue;
    const then = { areaId: item.areaId, tagNo: item.tagNo };
    for (const { changes } of byItem.get(item.id) ?? []) {
      for (const { field, from } of changes) if (field === 'areaId' || field === 'tagNo') then[field] = String(from);
      former.set(keyOf(then, places), item);
    }
  }
  return former;
}

async function findItems(
  db: Database,
  items: readonly ItemRows[],
  places: PlacePlanner,
  former: Map<string, Equipment>,
): Promise<[key: string, Equipment][]> {
  const parts = items.map(({ key }) => key.split('\0'));
  const ids = await selectIds(db, `SELECT id FROM schedule WHERE tagKey IN ${JSON_LIST} AND +siteId IN ${JSON_LIST}`, [
    JSON.stringify(parts.map(([, tagKey]) => tagKey)),
    JSON.stringify(places.siteIdsOf(new Set(parts.map(([siteKey]) => siteKey)))),
  ]);
  const live = groupBy(await findRecords(db, 'equipment', 'id', ids), (item) => keyOf(item, places));
  const findDeleted = await findDeletedEquipment(
    db,
    items.flatMap(({ key, rows }) => (!live.has(key) && rows[0].values.tagNo) || []),
  );
  return items.flatMap(({ key, rows: [{ values }] }) => {
    const found = live.get(key) ?? findDeleted(values.site ?? '', values.tagNo ?? '') ?? former.get(key) ?? [];
    return [found].flat().map((item): [string, Equipment] => [key, item]);
  });
}

export async function findHolders(
  db: Database,
  items: readonly ItemRows[],
  places: PlacePlanner,
  former: Map<string, Equipment>,
): Promise<Holders> {
  const found = places.sites.size > 0 ? await findItems(db, items, places, former) : [];
  const ids = found.map(([, { id }]) => id);
  const facts =
    ids.length > 0
      ? await loadFacts(
          db,
          found.map(([, item]) => item),
        )
      : [];
  const revisions = groupBy(await findRecords(db, 'revision', 'entityId', ids), ({ entityId }) => entityId);
  const faults = groupBy(await loadFaults(db, 'equipmentId', ids), ({ equipmentId }) => equipmentId);
  const byTag = new Map<string, Holder[]>();
  for (const [index, [key, { id }]] of found.entries()) {
    const holder = { ...(facts[index] as ItemFacts), revisions: revisions.get(id) ?? [], faults: faults.get(id) ?? [] };
    byTag.set(key, [...(byTag.get(key) ?? []), holder]);
  }
  const tagged = await selectDocs<UidHolder>(
    db,
    `SELECT json_object('id', id, 'tagNo', tagNo, 'rfidUid', rfidUid) AS doc FROM schedule WHERE rfidUid IN ${JSON_LIST}`,
    [JSON.stringify(items.flatMap(({ rows }) => rows.flatMap(({ values }) => values.rfidUid ?? [])))],
  );
  return { byTag, byUid: groupBy(tagged, ({ rfidUid }) => rfidUid) };
}

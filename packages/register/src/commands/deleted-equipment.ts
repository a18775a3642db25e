import { byId, compareText, nameKey, type Equipment, type EquipmentInput } from '@hei/shared';
import type { Database } from '../database/database.types';
import { listedIn, selectIds } from '../database/sql';
import { edited, type Edit } from '../store/edits';
import { findRecords } from '../store/read-records';

export type DeletedEquipmentFinder = (siteName: string, tagNo: string) => Equipment | undefined;

/**
 * Finds the deleted item, if any, that had one of these tags on a site. Of several, it finds the last to be deleted.
 * Sites are matched by name, so that deleting a site and adding it again sheds no history either.
 */
export async function findDeletedEquipment(db: Database, tagNos: readonly string[]): Promise<DeletedEquipmentFinder> {
  const ids = await selectIds(db, `SELECT equipmentId AS id FROM ${listedIn('deleted_tag', 'tagKey')}`, [
    JSON.stringify([...new Set(tagNos.map(nameKey))]),
  ]);
  const items = (await findRecords(db, 'equipment', 'id', ids)).filter((item) => item.deleted);
  const areas = byId(
    await findRecords(
      db,
      'area',
      'id',
      items.map((item) => item.areaId),
    ),
  );
  const sites = byId(
    await findRecords(
      db,
      'site',
      'id',
      [...areas.values()].map((area) => area.siteId),
    ),
  );

  const keyOf = (siteName: string, tagNo: string): string => JSON.stringify([nameKey(siteName), nameKey(tagNo)]);
  const found = new Map<string, Equipment>();
  for (const item of items.sort((a, b) => compareText(a.updatedAt, b.updatedAt))) {
    const site = sites.get(areas.get(item.areaId)?.siteId ?? '');
    if (site) found.set(keyOf(site.name, item.tagNo), item);
  }
  return (siteName, tagNo) => (found.size > 0 ? found.get(keyOf(siteName, tagNo)) : undefined);
}

/** Brings a deleted item back. It leaves its lot and its RFID tag unless given them again: both may have moved on. */
export function broughtBack(item: Equipment, changes: Partial<EquipmentInput>): Edit {
  return edited('equipment', item, {
    lotId: undefined,
    rfidUid: undefined,
    status: 'active',
    ...changes,
    deleted: false,
  });
}

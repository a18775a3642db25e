import { nameKey, refuse, t, type Area } from '@hei/shared';
import { broughtBack } from '../commands/deleted-equipment';
import { checkEquipmentChange } from '../commands/equipment';
import { selectCount } from '../database/sql';
import type { Register, Transaction } from '../register';
import { commit, type CommitOptions } from '../store/commit';
import { edited } from '../store/edits';
import { findRecords, liveRecords, requireRecord } from '../store/read-records';

const likenessOf = ({ name, zone, environment }: Area): string => JSON.stringify([nameKey(name), zone, environment]);

/** Brings back a deleted area and its site, unless they have been added again. Gives the id of the area to use. */
async function reviveArea(tx: Transaction, areaId: string): Promise<string> {
  const area = await requireRecord(tx.db, 'area', areaId);
  if (!area.deleted) return area.id;
  const own = await requireRecord(tx.db, 'site', area.siteId);
  const sites = own.deleted ? await liveRecords(tx.db, 'site') : [];
  const site = sites.find(({ name }) => nameKey(name) === nameKey(own.name)) ?? own;
  const areas = await findRecords(tx.db, 'area', 'siteId', [site.id]);
  const successor = areas.find((other) => !other.deleted && likenessOf(other) === likenessOf(area));
  if (successor) return successor.id;
  await commit(tx, [
    [edited('area', area, { deleted: false, siteId: site.id }), edited('site', site, { deleted: false })],
  ]);
  return area.id;
}

/** Undoes an item's deletion. It keeps its RFID tag unless another item has it by now. */
export function bringBackEquipment(register: Register, id: string, options?: CommitOptions): Promise<void> {
  return register.write(async (tx) => {
    const item = await requireRecord(tx.db, 'equipment', id);
    if (!item.deleted) refuse('not-deleted', t('activity.notDeleted'));
    if (item.mergedInto) refuse('merged', t('activity.wasMerged'));
    const areaId = await reviveArea(tx, item.areaId);
    const { status, rfidUid } = item;
    const isTaken = await selectCount(tx.db, 'schedule WHERE rfidUid = ? AND id != ?', [rfidUid ?? null, id]);
    await checkEquipmentChange(tx, id, { ...item, areaId }, { areaId });
    await commit(tx, [[broughtBack(item, { areaId, status, rfidUid: isTaken ? undefined : rfidUid })]], options);
  });
}

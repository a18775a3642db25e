import { NAMEPLATE_FIELDS, type EquipmentInput } from '@hei/shared';
import type { Register } from '../register';
import { commit, type CommitOptions } from '../store/commit';
import { requireLive } from '../store/read-records';
import { planEquipmentUpdate } from './equipment';
import { planInstallation } from './installations';

/**
 * Puts another unit in an item's place. The item keeps its tag number, RFID tag, place and risk, and is due a Detailed
 * today. `nameplate` is the whole of the new one: what it leaves out is cleared, so no old rating passes for the new unit's.
 */
export function replaceUnit(
  register: Register,
  id: string,
  nameplate: Partial<EquipmentInput>,
  { note, ...options }: CommitOptions & { note?: string } = {},
): Promise<void> {
  return register.write(async (tx) => {
    const before = await requireLive(tx.db, 'equipment', id);
    const plate = Object.fromEntries(NAMEPLATE_FIELDS.map((name) => [name, nameplate[name]]));
    const patch = { ...plate, protection: nameplate.protection ?? [], verdict: undefined };
    const edits = [
      ...(await planEquipmentUpdate(tx, id, patch)),
      ...(await planInstallation(tx, before, 'replacement', note)),
    ];
    await commit(tx, [edits], { ...options, endCover: true });
  });
}

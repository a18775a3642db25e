import {
  enteredDateProblems,
  equipmentInputSchema,
  isDetailedLocked,
  parseOrRefuse,
  refuseIfAny,
  t,
  type EquipmentInput,
  type Problem,
} from '@hei/shared';
import type { Register, Transaction } from '../register';
import { nameKey, type ScheduleRow } from '../schedule/schedule-rows';
import { commit, type CommitOptions } from '../store/commit';
import { created, deleted, edited, type Edit } from '../store/edits';
import { findRecord, findRecords, requireLive, requireRecord } from '../store/read-records';
import { planLotMove } from './lot-membership';
import { patched } from './patch';

async function takenProblems(
  tx: Transaction,
  id: string,
  next: EquipmentInput,
  changed: Partial<EquipmentInput>,
): Promise<Problem[]> {
  const problems: Problem[] = [];
  if ('tagNo' in changed || 'areaId' in changed) {
    const area = await findRecord(tx.db, 'area', next.areaId);
    const [holder] = await tx.db.query<ScheduleRow>(
      'SELECT * FROM schedule WHERE tagKey = ? AND siteId = ? AND id != ?',
      [nameKey(next.tagNo), area?.siteId ?? null, id],
    );
    if (holder) {
      const message = t('refusals.tagTaken', { tagNo: holder.tagNo });
      problems.push({ code: 'tag-taken', field: 'tagNo', relatedId: holder.id, message });
    }
  }
  if (changed.rfidUid) {
    const [holder] = await tx.db.query<ScheduleRow>('SELECT * FROM schedule WHERE rfidUid = ? AND id != ?', [
      changed.rfidUid,
      id,
    ]);
    if (holder) {
      const message = t('refusals.uidTaken', { tagNo: holder.tagNo });
      problems.push({ code: 'uid-taken', field: 'rfidUid', relatedId: holder.id, message });
    }
  }
  return problems;
}

/** Checks only what changed, so that a duplicate left by a sync blocks no other correction. */
async function checkChange(
  tx: Transaction,
  id: string,
  next: EquipmentInput,
  changed: Partial<EquipmentInput>,
): Promise<void> {
  if (changed.areaId) await requireLive(tx.db, 'area', changed.areaId, 'areaId');
  const inspections = await findRecords(tx.db, 'inspection', 'equipmentId', [id]);
  refuseIfAny([
    ...(await takenProblems(tx, id, next, changed)),
    ...enteredDateProblems(changed, tx.today, isDetailedLocked(inspections)),
  ]);
}

export function createEquipment(register: Register, input: EquipmentInput): Promise<string> {
  return register.write(async (tx) => {
    const id = tx.newId();
    const fields = parseOrRefuse(equipmentInputSchema, input);
    await checkChange(tx, id, fields, fields);
    const lotEdits = await planLotMove(tx, fields, undefined);
    await commit(tx, [[created('equipment', id, { ...fields, createdOn: tx.today }), ...lotEdits]]);
    return id;
  });
}

/** The checked edits for a patch, for a command that changes several items as one action. */
export async function planEquipmentUpdate(
  tx: Transaction,
  id: string,
  patch: Partial<EquipmentInput>,
): Promise<Edit[]> {
  const equipment = await requireLive(tx.db, 'equipment', id);
  const { next, changed } = patched(equipmentInputSchema, equipment, patch);
  await checkChange(tx, id, next, changed);
  return [edited('equipment', equipment, changed), ...(await planLotMove(tx, next, equipment.lotId))];
}

export function updateEquipment(
  register: Register,
  id: string,
  patch: Partial<EquipmentInput>,
  options?: CommitOptions,
): Promise<void> {
  return register.write(async (tx) => commit(tx, [await planEquipmentUpdate(tx, id, patch)], options));
}

/** Its inspections are kept, and its open faults stay listed. */
export function deleteEquipment(register: Register, id: string): Promise<void> {
  return register.write(async (tx) =>
    commit(tx, [[deleted('equipment', await requireRecord(tx.db, 'equipment', id))]]),
  );
}

import {
  ambientProblems,
  enteredDateProblems,
  EQUIPMENT_FIELD,
  equipmentInputSchema,
  followZone,
  isCustomFieldId,
  isDetailedLocked,
  nameKey,
  parseOrRefuse,
  refuseIfAny,
  t,
  withCustomValues,
  withMergeGroups,
  type EquipmentInput,
  type Problem,
} from '@hei/shared';
import type { Register, Transaction } from '../register';
import { loadItemFacts } from '../schedule/load-facts';
import { findJudgedInspections } from '../schedule/load-histories';
import type { ScheduleRow } from '../schedule/schedule-rows';
import { commit, type CommitOptions } from '../store/commit';
import { created, deleted, edited, type Edit } from '../store/edits';
import { findRecord, requireLive, requireRecord } from '../store/read-records';
import { broughtBack, findDeletedEquipment } from './deleted-equipment';
import { planLotMove } from './lot-membership';
import { lastDetailedCorrection } from './past-inspections';
import { patched } from './patch';
import { withUnitChanges } from './unit-changes';

/** Built-in fields and custom values, and nothing else that the caller's object may hold. */
const equipmentValuesSchema = withCustomValues(equipmentInputSchema).transform(
  (input) =>
    Object.fromEntries(
      Object.entries(input).filter(([name]) => name in EQUIPMENT_FIELD || isCustomFieldId(name)),
    ) as EquipmentInput,
);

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
export async function checkEquipmentChange(
  tx: Transaction,
  id: string,
  next: EquipmentInput,
  changed: Partial<EquipmentInput>,
): Promise<void> {
  if (changed.areaId) await requireLive(tx.db, 'area', changed.areaId, 'areaId');
  const inspections = await findJudgedInspections(tx.db, [id]);
  refuseIfAny([
    ...(await takenProblems(tx, id, next, changed)),
    ...ambientProblems(next),
    ...enteredDateProblems(changed, tx.today, isDetailedLocked(inspections)),
  ]);
}

/** The edits that add an item, the item's own first. With the tag of a deleted one on its site, they bring that back. */
async function planNewEquipment(tx: Transaction, input: EquipmentInput): Promise<[Edit, ...Edit[]]> {
  const fields = parseOrRefuse(equipmentValuesSchema, input);
  const area = await requireLive(tx.db, 'area', fields.areaId, 'areaId');
  const site = await findRecord(tx.db, 'site', area.siteId);
  const former = site && (await findDeletedEquipment(tx.db, [fields.tagNo]))(site.name, fields.tagNo);
  const id = former?.id ?? tx.newId();
  const given = Object.fromEntries(
    Object.entries(fields).filter(([, value]) => String(value ?? '') !== ''),
  ) as Partial<EquipmentInput>;
  await checkEquipmentChange(tx, id, fields, given);
  const lotEdits = await planLotMove(tx, { ...fields, id }, undefined);
  if (!former) return [created('equipment', id, { ...fields, createdOn: tx.today }), ...lotEdits];

  // A blank keeps what the item had, but a new rating must not be mixed with the old one.
  return [broughtBack(former, withMergeGroups(given, fields)), ...lotEdits];
}

export function createEquipment(register: Register, input: EquipmentInput, options?: CommitOptions): Promise<string> {
  return register.write(async (tx) => {
    const edits = await planNewEquipment(tx, input);
    await commit(tx, await withUnitChanges(tx, [edits], options), options);
    return edits[0].id;
  });
}

/** The checked edits for a patch, for a command that changes several items as one action. */
export async function planEquipmentUpdate(
  tx: Transaction,
  id: string,
  patch: Partial<EquipmentInput>,
  reason?: string,
): Promise<Edit[]> {
  const equipment = await requireLive(tx.db, 'equipment', id);
  const area = patch.areaId === equipment.areaId ? undefined : await findRecord(tx.db, 'area', patch.areaId);
  const reread = area && followZone({ ...equipment, ...patch }, area.zone);
  const { next, changed } = patched(equipmentValuesSchema, equipment, { ...patch, ...reread });
  await checkEquipmentChange(tx, id, next, changed);
  const { enteredDetailedAt, ...others } = changed;
  // The date being corrected may be a past inspection's, so it can differ though the item's own field does not.
  const redating =
    'enteredDetailedAt' in patch
      ? lastDetailedCorrection(tx, await loadItemFacts(tx.db, equipment), next.enteredDetailedAt, reason)
      : undefined;
  return [
    edited('equipment', equipment, { ...redating?.fields, ...others }),
    ...(redating?.edits ?? []),
    ...(await planLotMove(tx, { ...next, id }, equipment.lotId)),
  ];
}

export function updateEquipment(
  register: Register,
  id: string,
  patch: Partial<EquipmentInput>,
  options?: CommitOptions,
): Promise<void> {
  return register.write(async (tx) => {
    const edits = await planEquipmentUpdate(tx, id, patch, options?.reason);
    await commit(tx, await withUnitChanges(tx, [edits], options), options);
  });
}

/** Its inspections are kept, and its open faults stay listed. */
export function deleteEquipment(register: Register, id: string, options?: CommitOptions): Promise<void> {
  return register.write(async (tx) =>
    commit(tx, [[deleted('equipment', await requireRecord(tx.db, 'equipment', id))]], options),
  );
}

/** What an inspector may change in the register from the field. Each leaves the judging to an engineer. */
import { ASSESSED_FIELDS, equipmentInputSchema, UNASSESSED_RISK, type EquipmentInput } from '@hei/shared';
import type { Register } from '../register';
import type { CommitOptions } from '../store/commit';
import { createEquipment, updateEquipment } from './equipment';

export const foundEquipmentSchema = equipmentInputSchema.omit({ likelihood: true, consequence: true, status: true });

/** It gets the highest risk until it is assessed, and is due a Detailed at once. */
export function addFoundEquipment(
  register: Register,
  found: Omit<EquipmentInput, 'likelihood' | 'consequence' | 'status'>,
  options?: CommitOptions,
): Promise<string> {
  return createEquipment(
    register,
    { ...found, ...UNASSESSED_RISK, status: 'active', toAssess: 'added-in-field' },
    options,
  );
}

/** A change to the rating or the certificate puts the item under Needs assessment. */
export function correctNameplate(
  register: Register,
  id: string,
  changed: Partial<EquipmentInput>,
  options?: CommitOptions,
): Promise<void> {
  const isRerated = ASSESSED_FIELDS.some((name) => name in changed);
  return updateEquipment(register, id, isRerated ? { ...changed, toAssess: 'nameplate-corrected' } : changed, options);
}

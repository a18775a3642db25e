import { CLOSING_FIELDS, type Fault, type Inspection, type Installation } from '../records';
import type { RecordAction } from './actions';
import type { ChangeOf } from './record-change.types';

export function inspectionActions({ before, after }: ChangeOf<Inspection>): RecordAction[] {
  if (before || after.voided) return ['void-inspection'];
  return [!after.past && after.inspector === after.createdBy ? 'inspect' : 'enter-past-inspection'];
}

export function installationActions({ after, replacedIds }: ChangeOf<Installation>): RecordAction[] {
  if (after.kind === 'reinstallation') return ['edit-equipment'];
  return [replacedIds.has(after.equipmentId) ? 'replace-unit' : 'replace-without-nameplate'];
}

/** Format 1 closed a fault by editing it. Nothing else of a fault is ever edited. */
export function faultActions({ before, fields }: ChangeOf<Fault>): RecordAction[] {
  if (!before) return ['raise-fault'];
  return [fields.every((field) => CLOSING_FIELDS.includes(field as keyof Fault)) ? 'repair-fault' : 'withdraw-fault'];
}

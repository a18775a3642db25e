import type { FaultEvent, FaultEventKind } from '../records';
import type { RecordAction } from './actions';
import type { ChangeOf } from './record-change.types';

/** Each kind can only do what its name says, so the backend need not work out the fault's state to judge it. */
const ACTION_OF_KIND: Record<FaultEventKind, RecordAction> = {
  commented: 'raise-fault',
  confirmed: 'raise-fault',
  upgraded: 'raise-fault',
  reopened: 'raise-fault',
  'made-safe': 'repair-fault',
  'safeguard-lifted': 'repair-fault',
  repaired: 'repair-fault',
  closed: 'repair-fault',
  'recheck-passed': 'recheck-fault',
  'recheck-failed': 'recheck-fault',
  replaced: 'replace-unit',
  assigned: 'assign-fault',
  'work-order': 'assign-fault',
  downgraded: 'lower-severity',
  extended: 'extend-deadline',
  withdrawn: 'withdraw-fault',
  kept: 'remove-equipment',
  'set-aside': 'remove-equipment',
  retired: 'remove-equipment',
};

export function faultEventActions({ after, replacedIds }: ChangeOf<FaultEvent>): RecordAction[] {
  if (after.kind === 'replaced' && !replacedIds.has(after.equipmentId)) return ['replace-without-nameplate'];
  return [ACTION_OF_KIND[after.kind]];
}

import type { Fault, Inspection } from '../records';
import type { RecordAction } from './actions';
import type { ChangeOf } from './record-change.types';

export function inspectionActions({ before, after }: ChangeOf<Inspection>): RecordAction[] {
  if (before || after.voided) return ['void-inspection'];
  return [after.inspector === after.createdBy ? 'inspect' : 'enter-past-inspection'];
}

const CLOSING_FIELDS = ['status', 'closedAt', 'closedOn', 'closedBy', 'rectification'];

export function faultActions({ before, fields }: ChangeOf<Fault>): RecordAction[] {
  if (!before) return ['raise-fault'];
  return fields.map((field) => {
    if (CLOSING_FIELDS.includes(field)) return 'repair-fault';
    if (field === 'severity') return 'lower-severity';
    return field === 'raisedOn' ? 'extend-deadline' : 'withdraw-fault';
  });
}

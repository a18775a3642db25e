import type { Equipment } from '../records';
import type { RecordAction } from './actions';
import type { ChangeOf } from './record-change.types';

/** The risk of equipment that an inspector finds in the field, until an engineer assesses it. */
export const UNASSESSED_RISK = { likelihood: 5, consequence: 5 } as const;

/** A field that is not listed is an engineer's, so a new one is never open to inspectors by oversight. */
const FIELDS_BY_ACTION: Partial<Record<RecordAction, (keyof Equipment)[]>> = {
  'link-tag': ['rfidUid'],
  'correct-nameplate': [
    'description',
    'manufacturer',
    'model',
    'serial',
    'protection',
    'epl',
    'eplInferred',
    'group',
    'tempClass',
    'marking',
    'certNo',
  ],
  'set-risk': ['likelihood', 'consequence'],
  'manage-lots': ['lotId'],
  'remove-equipment': ['status'],
  'enter-past-inspection': ['enteredDetailedAt', 'importedInspection'],
};

const ACTION_BY_FIELD = new Map<string, RecordAction>(
  Object.entries(FIELDS_BY_ACTION).flatMap(([action, fields]) =>
    fields.map((field) => [field, action as RecordAction]),
  ),
);

const actionOfField = (field: string): RecordAction => ACTION_BY_FIELD.get(field) ?? 'edit-equipment';

function addingActions({ after, fields }: ChangeOf<Equipment>): RecordAction[] {
  const { areaId, tagNo, createdOn } = after;
  const asFound: Partial<Equipment> = { ...UNASSESSED_RISK, status: 'active', areaId, tagNo, createdOn };
  const others = (fields as (keyof Equipment)[]).filter((field) => after[field] !== asFound[field]);
  return ['add-found-equipment', ...others.map(actionOfField)];
}

export function equipmentActions(change: ChangeOf<Equipment>): RecordAction[] {
  return change.before ? change.fields.map(actionOfField) : addingActions(change);
}

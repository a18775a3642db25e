import { ASSESSED_FIELDS, isCustomFieldId, NAMEPLATE_FIELDS, type Equipment } from '../records';
import type { RecordAction } from './actions';
import type { ChangeOf } from './record-change.types';

/** The risk of equipment that an inspector finds in the field, until an engineer assesses it. */
export const UNASSESSED_RISK = { likelihood: 5, consequence: 5 } as const;

/** A field that is not listed is an engineer's, so a new one is never open to inspectors by oversight. */
const FIELDS_BY_ACTION: Partial<Record<RecordAction, (keyof Equipment)[]>> = {
  'link-tag': ['rfidUid'],
  'attach-file': ['photo'],
  'correct-nameplate': [...NAMEPLATE_FIELDS, 'description', 'location', 'circuit', 'toAssess'],
  'give-verdict': ['verdict'],
  'set-risk': ['likelihood', 'consequence'],
  'manage-lots': ['lotId'],
  'remove-equipment': ['status'],
  'enter-past-inspection': ['enteredDetailedAt', 'importedInspection'],
  import: ['importedDueOn'],
};

const ACTION_BY_FIELD = new Map<string, RecordAction>(
  Object.entries(FIELDS_BY_ACTION).flatMap(([action, fields]) =>
    fields.map((field) => [field, action as RecordAction]),
  ),
);

/** Whoever finds an item gives these. Afterwards they are an engineer's. */
const GIVEN_WHEN_FOUND: string[] = ['areaId', 'tagNo', 'createdOn', 'type', 'movable'] satisfies (keyof Equipment)[];

function actionOfEquipmentField(field: string): RecordAction {
  return ACTION_BY_FIELD.get(field) ?? 'edit-equipment';
}

function addingActions({ after, fields }: ChangeOf<Equipment>): RecordAction[] {
  const asFound: Partial<Equipment> = { ...UNASSESSED_RISK, status: 'active', lotId: undefined };
  const isAsFound = (field: keyof Equipment): boolean =>
    field in asFound ? after[field] === asFound[field] : GIVEN_WHEN_FOUND.includes(field) || isCustomFieldId(field);
  const others = ([...fields, ...Object.keys(asFound)] as (keyof Equipment)[]).filter((field) => !isAsFound(field));
  return [...others.map(actionOfEquipmentField), after.toAssess ? 'add-found-equipment' : 'edit-equipment'];
}

/** The new unit has its own nameplate, and no verdict on the old one applies to it. */
function replacingActions({ after, fields }: ChangeOf<Equipment>): RecordAction[] {
  const ofTheUnit: string[] = after.verdict ? NAMEPLATE_FIELDS : [...NAMEPLATE_FIELDS, 'verdict'];
  return ['replace-unit', ...editingActions({ after, fields: fields.filter((field) => !ofTheUnit.includes(field)) })];
}

function editingActions({ after, fields }: Pick<ChangeOf<Equipment>, 'after' | 'fields'>): RecordAction[] {
  const actions = fields.map(actionOfEquipmentField);
  // To change a rating without leaving the item for assessment is to vouch for it.
  const vouches = !after.toAssess && fields.some((field) => field === 'toAssess' || ASSESSED_FIELDS.includes(field));
  return vouches ? [...actions, 'give-verdict'] : actions;
}

export function equipmentActions(change: ChangeOf<Equipment>): RecordAction[] {
  const { before, after, replacedIds } = change;
  if (replacedIds.has(after.id)) return replacingActions(change);
  // Adding an item with the tag of a deleted one brings that one back.
  return !before || (before.deleted && !after.deleted) ? addingActions(change) : editingActions(change);
}

import { NAMEPLATE_FIELDS, type Entity, type Envelope, type Installation, type RecordOf } from '../records';
import { differences } from '../sync/versions';
import { can, hasRole, type RecordAction, type Role } from './actions';
import { equipmentActions } from './equipment-actions';
import { faultEventActions } from './fault-event-actions';
import { faultActions, inspectionActions, installationActions } from './field-work-actions';
import type { ActionsOf, RecordChange } from './record-change.types';

/** For a type that one action covers. */
const always = (action: RecordAction) => (): RecordAction[] => [action];

/** What a change to each type of record needs, besides `delete`. A type that is left out fails to compile. */
const RECORD_ACTIONS: { [E in Entity]: ActionsOf<RecordOf<E>> } = {
  site: always('edit-places'),
  area: always('edit-places'),
  equipment: equipmentActions,
  customField: always('customise-register'),
  siteCheck: always('customise-register'),
  lot: always('manage-lots'),
  cycle: always('manage-lots'),
  workPack: always('plan-work'),
  deferral: always('defer-inspection'),
  checklist: always('inspect'),
  inspection: inspectionActions,
  fault: faultActions,
  faultEvent: faultEventActions,
  installation: installationActions,
  missedVisit: always('inspect'),
  qualification: always('record-competence'),
  review: ({ after }) => [after.outcome === 'answered' ? 'inspect' : 'review-inspection'],
  certificate: always('edit-certificates'),
  // Only merging duplicates moves one.
  attachment: ({ before }) => [before ? 'settle-conflict' : 'attach-file'],
  // The edit that a revision describes is judged in its place.
  revision: () => [],
  conflict: always('settle-conflict'),
};

/** No edit in the app changes who made a record, or when. No type opens them to inspectors. */
const ORIGIN_FIELDS = ['createdAt', 'createdBy'] as const;

/** Whether it confirms a deletion that was in dispute, or names a duplicate as merged. */
function addsSettlingNote(before: Partial<Envelope>, after: Envelope): boolean {
  const notesOf = ({ knownWork = [], mergedFrom = [], mergedInto }: Partial<Envelope>): string[] => [
    ...(before.deleted ? knownWork : []),
    ...mergedFrom,
    ...(mergedInto ? [mergedInto] : []),
  ];
  const noted = new Set(notesOf(before));
  return notesOf(after).some((id) => !noted.has(id));
}

function actionsOfChange({ entity, before, after }: RecordChange, replacedIds: Set<string>): RecordAction[] {
  const fields = Object.keys(differences(before ?? {}, after)).filter((field) => field !== 'deleted');
  if (before) fields.push(...ORIGIN_FIELDS.filter((field) => before[field] !== after[field]));
  const actionsOf = RECORD_ACTIONS[entity] as unknown as ActionsOf<Envelope>;
  const own = before && fields.length === 0 ? [] : actionsOf({ before, after, fields, replacedIds });
  if ((before && fields.includes('equipmentId')) || addsSettlingNote(before ?? {}, after)) own.push('settle-conflict');
  const isFoundAgain = !after.deleted && own.includes('add-found-equipment');
  return after.deleted === (before?.deleted ?? false) || isFoundAgain ? own : ['delete', ...own];
}

function replacedItems(changes: readonly RecordChange[]): Set<string> {
  const recorded = new Set<string>();
  const withNewPlate: string[] = [];
  for (const { entity, before, after } of changes) {
    const { kind, equipmentId } = after as Installation;
    if (entity === 'installation' && !before && kind === 'replacement') recorded.add(equipmentId);
    const changed = entity === 'equipment' && before ? differences(before, after) : {};
    if (NAMEPLATE_FIELDS.some((field) => field in changed)) withNewPlate.push(after.id);
  }
  return new Set(withNewPlate.filter((id) => recorded.has(id)));
}

/** The actions that one entry amounts to, given each of its records before and after. */
function actionsOf(changes: readonly RecordChange[]): RecordAction[] {
  const replacedIds = replacedItems(changes);
  return [...new Set(changes.flatMap((change) => actionsOfChange(change, replacedIds)))];
}

/** The first of an entry's actions that the role may not take. */
export function refusedAction(role: Role, changes: readonly RecordChange[]): RecordAction | undefined {
  if (hasRole(role, 'Engineer')) return undefined;
  return actionsOf(changes).find((action) => !can(role, action));
}

import {
  authorAndSender,
  compareText,
  enteredInspectionSource,
  formatDay,
  isDeletion,
  t,
  valuesOfEdit,
  type Conflict,
  type Instant,
  type Revision,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import type { Register } from '../register';
import { findRecords } from '../store/read-records';
import { findLosses } from '../sync/conflicts';
import { fieldLabel, fieldText } from '../sync/record-labels';

interface ChangeInWords {
  label: string;
  from: string;
  to: string;
  /** Set if it lost to another edit: the status of that conflict. */
  lost?: Conflict['status'];
}

export interface EditSummary {
  id: string;
  at: Instant;
  by: string;
  reason?: string;
  source?: Revision['source'];
  changes: ChangeInWords[];
}

/** The record's own edits and those of the duplicates that were merged into it, with the settling of their conflicts. */
async function findHistory(db: Database, recordId: string): Promise<{ revisions: Revision[]; conflicts: Conflict[] }> {
  const own = await findRecords(db, 'revision', 'entityId', [recordId]);
  const mergedIds = own.flatMap((edit) => (valuesOfEdit(edit, 'to').mergedFrom as string[] | undefined) ?? []);
  const conflicts = await findRecords(db, 'conflict', 'entityId', [recordId, ...mergedIds]);
  const otherIds = [...mergedIds.filter((id) => id !== recordId), ...conflicts.map(({ id }) => id)];
  const revisions = [...own, ...(await findRecords(db, 'revision', 'entityId', otherIds))];
  return { revisions: revisions.sort((a, b) => compareText(b.updatedAt, a.updatedAt)), conflicts };
}

async function describeSettling(db: Database, { fields = [] }: Conflict, edit: Revision): Promise<ChangeInWords> {
  const status = valuesOfEdit(edit, 'to').status as Conflict['status'];
  const [first] = fields;
  const label = first
    ? t('conflicts.over', { field: await fieldLabel(db, first) })
    : t('records.conflict.kind', { count: 1 });
  return { label, from: t('conflicts.status.open'), to: t(`conflicts.status.${status}`) };
}

/** A deletion's own notes are left out, and so is the deletion of a duplicate, which would read as the record's own. */
function shownChanges(edit: Revision, recordId: string): Revision['changes'] {
  if (!isDeletion(edit)) return edit.changes;
  return edit.entityId === recordId ? edit.changes.filter(({ field }) => field !== 'knownWork') : [];
}

/** Correcting a date that is kept on the item clears it, and enters a past inspection in its place. */
async function correctedTo(
  db: Database,
  { entityId, createdAt }: Revision,
  field: string,
): Promise<string | undefined> {
  const wrongId = `${entityId}:${field}`;
  if (!enteredInspectionSource(wrongId)) return undefined;
  const inspections = await findRecords(db, 'inspection', 'equipmentId', [entityId]);
  const right = inspections.find((made) => made.past?.corrects === wrongId && made.createdAt === createdAt);
  return (
    right && t('schedule.correctedTo', { day: formatDay(right.performedOn), grade: t(`terms.grade.${right.grade}`) })
  );
}

/** A record's edits in plain words, newest first. */
export function listEdits(register: Register, recordId: string): Promise<EditSummary[]> {
  return register.read(async ({ db }) => {
    const { revisions, conflicts } = await findHistory(db, recordId);
    const lossOf = await findLosses(db, conflicts, revisions);
    const edits: EditSummary[] = [];
    for (const revision of revisions) {
      const { id, entity, entityId, createdAt, createdBy, sentBy, reason, source } = revision;
      const settled = conflicts.find((conflict) => conflict.id === entityId);
      const changes = settled ? [await describeSettling(db, settled, revision)] : [];
      for (const { field, from, to } of settled ? [] : shownChanges(revision, recordId)) {
        changes.push({
          label: await fieldLabel(db, field, createdAt),
          from: await fieldText(db, entity, field, from, createdAt),
          to: (await correctedTo(db, revision, field)) ?? (await fieldText(db, entity, field, to, createdAt)),
          lost: lossOf(revision, field),
        });
      }
      if (changes.length > 0)
        edits.push({ id, at: createdAt, by: authorAndSender(createdBy, sentBy), reason, source, changes });
    }
    return edits;
  });
}

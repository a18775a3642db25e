import type { Instant } from '@hei/shared';
import type { Register } from '../register';
import { fieldLabel, fieldText } from '../sync/record-labels';
import { listRevisions } from './equipment-detail';

export interface EditSummary {
  id: string;
  at: Instant;
  by: string;
  changes: { label: string; from: string; to: string }[];
}

/** A record's edits in plain words, newest first. */
export async function listEdits(register: Register, recordId: string): Promise<EditSummary[]> {
  const revisions = await listRevisions(register, recordId);
  return register.read(async ({ db }) => {
    const edits: EditSummary[] = [];
    for (const { id, entity, createdAt, createdBy, changes } of revisions) {
      const edit: EditSummary = { id, at: createdAt, by: createdBy, changes: [] };
      for (const { field, from, to } of changes) {
        edit.changes.push({
          label: fieldLabel(field),
          from: await fieldText(db, entity, field, from),
          to: await fieldText(db, entity, field, to),
        });
      }
      edits.push(edit);
    }
    return edits;
  });
}

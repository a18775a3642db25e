import type { Instant, Revision } from '@hei/shared';
import type { Register } from '../register';
import { fieldLabel, fieldText } from '../sync/record-labels';
import { listRevisions } from './equipment-detail';

export interface EditSummary {
  id: string;
  at: Instant;
  by: string;
  reason?: string;
  source?: Revision['source'];
  changes: { label: string; from: string; to: string }[];
}

/** A record's edits in plain words, newest first. */
export async function listEdits(register: Register, recordId: string): Promise<EditSummary[]> {
  const revisions = await listRevisions(register, recordId);
  return register.read(async ({ db }) => {
    const edits: EditSummary[] = [];
    for (const { id, entity, createdAt, createdBy, changes, reason, source } of revisions) {
      const edit: EditSummary = { id, at: createdAt, by: createdBy, reason, source, changes: [] };
      for (const { field, from, to } of changes) {
        edit.changes.push({
          label: await fieldLabel(db, field, createdAt),
          from: await fieldText(db, entity, field, from, createdAt),
          to: await fieldText(db, entity, field, to, createdAt),
        });
      }
      edits.push(edit);
    }
    return edits;
  });
}

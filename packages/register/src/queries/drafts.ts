import type { Draft } from '../commands/drafts';
import type { Register } from '../register';

export type DraftSummary = Pick<Draft, 'equipmentId' | 'grade' | 'startedOn'> & { tagNo: string };

/** This device's unfinished inspections, oldest first. Those of removed and deleted equipment are included. */
export function listDrafts(register: Register): Promise<DraftSummary[]> {
  return register.read(({ db }) =>
    db.query<DraftSummary>(
      `SELECT equipmentId, draft.doc->>'grade' AS grade, draft.doc->>'startedOn' AS startedOn,
              equipment.doc->>'tagNo' AS tagNo
       FROM draft CROSS JOIN equipment ON equipment.id = equipmentId ORDER BY startedOn, tagNo`,
    ),
  );
}

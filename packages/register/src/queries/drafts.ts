import type { Severity } from '@hei/shared';
import type { Draft } from '../commands/drafts';
import { currentOwner } from '../commands/person';
import type { Register } from '../register';

export type DraftSummary = Pick<Draft, 'equipmentId' | 'grade' | 'startedOn'> & {
  tagNo: string;
  worstFault: Severity | null;
};

/** The signed-in person's unfinished inspections, oldest first. Those of removed and deleted equipment are included. */
export function listDrafts(register: Register): Promise<DraftSummary[]> {
  return register.read(async ({ db }) =>
    db.query<DraftSummary>(
      `SELECT equipmentId, draft.doc->>'grade' AS grade, draft.doc->>'startedOn' AS startedOn,
              equipment.doc->>'tagNo' AS tagNo, (SELECT worstFault FROM schedule WHERE id = equipmentId) AS worstFault
       FROM draft CROSS JOIN equipment ON equipment.id = equipmentId WHERE owner = ? ORDER BY startedOn, tagNo`,
      [await currentOwner(db)],
    ),
  );
}

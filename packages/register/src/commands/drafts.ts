import type { InspectionInput } from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectDocs } from '../database/sql';
import type { Register } from '../register';

/** Keeps an unfinished form, one for each item. A save that lands after the submission is ignored. */
export function saveDraft(register: Register, draft: InspectionInput): Promise<void> {
  return register.write(async ({ db }) => {
    await db.query(
      'INSERT OR REPLACE INTO draft (equipmentId, doc) SELECT ?, ? WHERE NOT EXISTS (SELECT 1 FROM inspection WHERE id = ?)',
      [draft.equipmentId, JSON.stringify(draft), draft.id],
    );
  }, 'draft');
}

export async function findDraft(db: Database, equipmentId: string): Promise<InspectionInput | undefined> {
  return (await selectDocs<InspectionInput>(db, 'SELECT doc FROM draft WHERE equipmentId = ?', [equipmentId]))[0];
}

export async function removeDraft(db: Database, equipmentId: string): Promise<void> {
  await db.query('DELETE FROM draft WHERE equipmentId = ?', [equipmentId]);
}

export function discardDraft(register: Register, equipmentId: string): Promise<void> {
  return register.write(({ db }) => removeDraft(db, equipmentId));
}

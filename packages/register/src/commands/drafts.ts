import { holdsWork, type Day, type InspectionInput } from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectCount, selectDocs } from '../database/sql';
import type { Register } from '../register';
import { currentOwner } from './person';

export type Draft = InspectionInput & { startedOn: Day };

/** The form was begun by someone else, and stayed open through a change of account. */
export async function isOthersDraft(db: Database, { id, equipmentId }: InspectionInput): Promise<boolean> {
  const sql = "draft WHERE equipmentId = ? AND owner != ? AND doc->>'id' = ?";
  return (await selectCount(db, sql, [equipmentId, await currentOwner(db), id])) > 0;
}

/**
 * Keeps an unfinished form, one for each item and account. A form with nothing in it leaves no draft, and a save that
 * lands after the submission is ignored.
 */
export function saveDraft(register: Register, form: InspectionInput): Promise<void> {
  return register.write(async ({ db, today }) => {
    if (await isOthersDraft(db, form)) return;
    if (!holdsWork(form)) return removeDraft(db, form.equipmentId);
    const draft: Draft = { ...form, startedOn: today };
    await db.query(
      `INSERT INTO draft (equipmentId, owner, doc) SELECT ?, ?, ? WHERE NOT EXISTS (SELECT 1 FROM inspection WHERE id = ?)
       ON CONFLICT DO UPDATE SET doc = json_set(excluded.doc, '$.startedOn', doc->>'startedOn')`,
      [form.equipmentId, await currentOwner(db), JSON.stringify(draft), form.id],
    );
  }, 'draft');
}

const OWN_DRAFT = 'draft WHERE equipmentId = ? AND owner = ?';

export async function findDraft(db: Database, equipmentId: string): Promise<Draft | undefined> {
  return (await selectDocs<Draft>(db, `SELECT doc FROM ${OWN_DRAFT}`, [equipmentId, await currentOwner(db)]))[0];
}

export async function removeDraft(db: Database, equipmentId: string): Promise<void> {
  await db.query(`DELETE FROM ${OWN_DRAFT}`, [equipmentId, await currentOwner(db)]);
}

export function discardDraft(register: Register, equipmentId: string): Promise<void> {
  return register.write(({ db }) => removeDraft(db, equipmentId));
}

import type { Day, InspectionInput } from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectDocs } from '../database/sql';
import type { Register } from '../register';

export type Draft = InspectionInput & { startedOn: Day };

/** Keeps an unfinished form, one for each item. A save that lands after the submission is ignored. */
export function saveDraft(register: Register, form: InspectionInput): Promise<void> {
  return register.write(async ({ db, today }) => {
    await db.query(
      `INSERT INTO draft (equipmentId, doc) SELECT ?, ? WHERE NOT EXISTS (SELECT 1 FROM inspection WHERE id = ?)
       ON CONFLICT DO UPDATE SET doc = json_set(excluded.doc, '$.startedOn', doc->>'startedOn')`,
      [form.equipmentId, JSON.stringify({ ...form, startedOn: today } satisfies Draft), form.id],
    );
  }, 'draft');
}

export async function findDraft(db: Database, equipmentId: string): Promise<Draft | undefined> {
  return (await selectDocs<Draft>(db, 'SELECT doc FROM draft WHERE equipmentId = ?', [equipmentId]))[0];
}

export async function removeDraft(db: Database, equipmentId: string): Promise<void> {
  await db.query('DELETE FROM draft WHERE equipmentId = ?', [equipmentId]);
}

export function discardDraft(register: Register, equipmentId: string): Promise<void> {
  return register.write(({ db }) => removeDraft(db, equipmentId));
}

import { hasRole, Refusal, refusedAction, whyNot } from '@hei/shared';
import type { Action, Envelope, Person, Role } from '@hei/shared';
import type { Database } from '../database/database.types';
import { PERSON_SETTING, readSetting } from '../database/settings';
import type { Edit } from './edits';

export const notAllowed = (role: Role, action: Action): Refusal =>
  new Refusal([{ code: 'not-allowed', message: whyNot(role, action) }]);

/** Refuses what the backend would reject. Each list of edits is one entry. */
export async function requireRoleFor(db: Database, entries: readonly (readonly Edit[])[]): Promise<void> {
  const person = await readSetting<Person>(db, PERSON_SETTING);
  if (!person || hasRole(person.role, 'Engineer')) return;
  const { name, role } = person;
  for (const edits of entries) {
    const changes = edits.map(({ entity, id, previous, fields }) => ({
      entity,
      before: previous,
      after: { id, createdBy: name, deleted: false, ...previous, ...fields } as Envelope,
    }));
    const action = refusedAction(role, changes);
    if (action) throw notAllowed(role, action);
  }
}

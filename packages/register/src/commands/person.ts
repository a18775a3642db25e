import {
  can,
  Refusal,
  refusedAction,
  whyNot,
  hasRole,
  type Action,
  type Envelope,
  type Person,
  type Role,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { AUTHOR_SETTING, readSetting, writeSetting } from '../database/settings';
import type { Register } from '../register';
import type { Edit } from '../store/edits';
import { retryRejected } from '../sync/retry-rejected';

const PERSON_SETTING = 'person';

/** Who is signed in. Only Synchronised mode has anyone, and the other modes allow everything. */
export function readPerson(db: Database): Promise<Person | undefined> {
  return readSetting<Person>(db, PERSON_SETTING);
}

/** Whose drafts and walk-round are shown. */
export async function currentOwner(db: Database): Promise<string> {
  return (await readPerson(db))?.id ?? '';
}

/** Every later change on this device bears this person's name, and is held to their role. */
export function setPerson(register: Register, person: Person): Promise<void> {
  return register.write(async ({ db }) => {
    await writeSetting(db, AUTHOR_SETTING, person.name);
    await writeSetting(db, PERSON_SETTING, person);
    // Format 1 named no owner. Its drafts go to the account that the device was upgraded with.
    await db.query("UPDATE draft SET owner = ? WHERE owner = ''", [person.id]);
    await retryRejected(db);
  });
}

export function getPerson(register: Register): Promise<Person | undefined> {
  return register.read(({ db }) => readPerson(db));
}

/** Takes the role from a backend's reply, unless that was meant for whoever was signed in before. */
export async function followRole(db: Database, { id, role }: Person): Promise<void> {
  const person = await readPerson(db);
  if (person?.id !== id || person.role === role) return;
  await writeSetting(db, PERSON_SETTING, { ...person, role });
  if (hasRole(role, person.role)) await retryRejected(db);
}

const notAllowed = (role: Role, action: Action): Refusal =>
  new Refusal([{ code: 'not-allowed', message: whyNot(role, action) }]);

/** For an action that its edits do not show, such as an import. */
export async function requireAction(db: Database, action: Action): Promise<void> {
  const person = await readPerson(db);
  if (person && !can(person.role, action)) throw notAllowed(person.role, action);
}

/** Refuses what the backend would reject. Each list of edits is one entry. */
export async function requireRoleFor(db: Database, entries: readonly (readonly Edit[])[]): Promise<void> {
  const person = await readPerson(db);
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

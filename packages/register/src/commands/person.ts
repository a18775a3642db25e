import { can, hasRole, type Action, type Person } from '@hei/shared';
import type { Database } from '../database/database.types';
import { AUTHOR_SETTING, PERSON_SETTING, readSetting, writeSetting } from '../database/settings';
import type { Register } from '../register';
import { notAllowed } from '../store/require-role';
import { retryRejected } from '../sync/retry-rejected';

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

/** For an action that its edits do not show, such as an import. */
export async function requireAction(db: Database, action: Action): Promise<void> {
  const person = await readPerson(db);
  if (person && !can(person.role, action)) throw notAllowed(person.role, action);
}

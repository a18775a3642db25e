import type { Database } from '../db/database';
import { listPeople, setRevoked, type PersonRow } from '../db/people';

export type PeopleCommand = { action: 'list' } | { action: 'revoke' | 'restore'; accountId: string };

const accountIdOf = ({ id }: PersonRow): string => id.slice(id.indexOf(':') + 1);

function describe(person: PersonRow): string {
  const state = person.revoked ? 'revoked' : 'allowed';
  return [accountIdOf(person), state, person.signed_in_at.toISOString(), person.name].join('  ');
}

/** Carries out an administrator's command, and gives the text to show them. */
export async function runPeopleCommand(database: Database, command: PeopleCommand): Promise<string> {
  if (!database.exists()) throw new Error("There is no database here. Set the server's DATA_DIR or DATABASE_URL.");
  const db = await database.connect();
  const people = await listPeople(db);
  if (command.action === 'list') return people.map(describe).join('\n') || 'Nobody has signed in yet.';

  const person = people.find((known) => accountIdOf(known) === command.accountId.toLowerCase());
  if (!person)
    throw new Error(`Nobody with account id ${command.accountId} has signed in. "people" lists those who have.`);
  await setRevoked(db, person.id, command.action === 'revoke');
  return command.action === 'revoke'
    ? `${person.name} is signed out on every device, and cannot sign in again.`
    : `${person.name} may sign in again.`;
}

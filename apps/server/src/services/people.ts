import { groupBy, t, type AccessChange, type ListedDevice, type ListedPerson, type Person } from '@hei/shared';
import type { Database } from '../db/database';
import { listPeople, setRevoked, type PersonRow } from '../db/people';
import { listSessions, type SessionRow } from '../db/sessions';
import type { ServerContext } from './context';
import { ServiceError } from './errors';
import { roleOf } from './roles';

export type PeopleCommand = { action: 'list' } | { action: 'revoke' | 'restore'; accountId: string };

const accountIdOf = ({ id }: PersonRow): string => id.slice(id.indexOf(':') + 1);

function describe(person: PersonRow): string {
  const state = person.revoked ? 'revoked' : 'allowed';
  return [accountIdOf(person), state, person.signed_in_at.toISOString(), person.name].join('  ');
}

/** Carries out an administrator's command, and gives the text to show them. */
export async function runPeopleCommand(database: Database, command: PeopleCommand): Promise<string> {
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

/** An Admin cannot revoke themselves, so the app always leaves someone who can restore the others. */
export async function changeAccessAs(
  { database }: ServerContext,
  admin: Person,
  { accountId, change }: AccessChange,
): Promise<void> {
  const db = await database.connect();
  const person = (await listPeople(db)).find((known) => accountIdOf(known) === accountId);
  if (!person) throw new ServiceError(404, 'unknown-person', t('access.unknownPerson'));
  if (person.id === admin.id) throw new ServiceError(409, 'own-access', t('access.ownAccess'));
  await setRevoked(db, person.id, change === 'revoke');
}

function lastSyncOf(sessions: SessionRow[]): string | undefined {
  return sessions
    .flatMap(({ synced_at }) => synced_at?.toISOString() ?? [])
    .sort()
    .at(-1);
}

/** A device has a session for each time that the person signed in on it. */
function devicesOf(sessions: SessionRow[]): ListedDevice[] {
  const unnamed = 'unnamed';
  return [...groupBy(sessions, ({ device_id }) => device_id ?? unnamed)].map(([id, own]) => ({
    id,
    name: own[0]?.device_name ?? undefined,
    signedIn: own.some(({ expires_at }) => expires_at > new Date()),
    lastSyncAt: lastSyncOf(own),
  }));
}

export async function describePeople({ config, database }: ServerContext): Promise<ListedPerson[]> {
  const db = await database.connect();
  const sessions = groupBy(await listSessions(db), (session) => session.person_id);
  return (await listPeople(db)).map((person) => {
    const own = sessions.get(person.id) ?? [];
    return {
      id: person.id,
      accountId: accountIdOf(person),
      name: person.name,
      role: roleOf(config, person.id, person.app_role),
      revoked: person.revoked,
      signedInAt: person.signed_in_at.toISOString(),
      lastSyncAt: lastSyncOf(own),
      devices: devicesOf(own),
    };
  });
}

// A device sends work that its present user did not make: after a change of shift, from a backup, and when the backend
// was restored. Each entry therefore names who was signed in when it was queued, and the backend holds it to that
// person's role as well as the sender's. What it rejects stays here until it is retried or approved.

import { makersOf, recordsOf, type ChangeEntry } from '@hei/shared';
import { readPerson } from '../commands/person';
import type { Database } from '../database/database.types';
import { JSON_LIST, selectDocs } from '../database/sql';
import type { Register } from '../register';

type Makers = Pick<ChangeEntry, 'madeBy' | 'includes'>;

const baseVersionsOf = (entry: ChangeEntry): string[] =>
  recordsOf(entry).flatMap(({ baseVersion }) => baseVersion ?? []);

export async function withMakers(db: Database, entries: readonly ChangeEntry[]): Promise<readonly ChangeEntry[]> {
  const person = await readPerson(db);
  if (!person) return entries;
  const unsent = new Map(
    await selectDocs<[version: string, makers: Makers]>(
      db,
      `SELECT json_array(version, json_object('madeBy', entry->'madeBy', 'includes', entry->'includes')) AS doc
       FROM change_log WHERE version IN ${JSON_LIST}`,
      [JSON.stringify(entries.flatMap(baseVersionsOf))],
    ),
  );
  const othersIn = (version: string): [string, string][] => {
    const { madeBy, includes } = unsent.get(version) ?? {};
    return Object.entries({ ...includes, [version]: madeBy ?? person.id }).filter(([, id]) => id !== person.id);
  };
  return entries.map((entry) => {
    const included = [...new Set(baseVersionsOf(entry))].flatMap(othersIn);
    return { ...entry, madeBy: person.id, includes: included.length > 0 ? Object.fromEntries(included) : undefined };
  });
}

export async function isOthersWork(db: Database, entry: ChangeEntry): Promise<boolean> {
  const person = await readPerson(db);
  if (!person) return false;
  return entry.payload.updatedBy !== person.name || makersOf(entry).some((maker) => maker !== person.id);
}

/** The signed-in person answers for one rejected change, or for all. Its records keep their authors' names. */
export function approveChanges(register: Register, id?: string): Promise<void> {
  return register.write(async ({ db }) => {
    await db.query(
      `UPDATE change_log SET reason = NULL, entry = json_patch(entry, ?)
       WHERE reason IS NOT NULL AND seq = coalesce(?, seq)`,
      [JSON.stringify({ madeBy: (await readPerson(db))?.id, includes: null }), id === undefined ? null : Number(id)],
    );
  });
}

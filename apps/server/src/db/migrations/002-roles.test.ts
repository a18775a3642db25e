import { readFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test } from 'vitest';
import { roles } from './002-roles';

test('a Member of format 1 becomes an Engineer, and stays signed in for 7 days at most', async () => {
  const db = new PGlite();
  onTestFinished(() => db.close());
  await db.exec(readFileSync(new URL('../../../../../fixtures/formats/1/server.sql', import.meta.url), 'utf8'));
  // The database's clock stands still inside one transaction.
  await db.exec(`SET search_path = public; BEGIN; UPDATE sessions SET expires_at = now() + interval '480 hours'`);
  for (const statement of roles.statements) await db.exec(statement);

  const { rows } = await db.query(
    `SELECT app_role, (now() - sessions.signed_in_at)::text AS age, (expires_at - now())::text AS remaining
     FROM people JOIN sessions ON person_id = people.id ORDER BY people.id`,
  );
  expect(rows).toEqual(
    ['Admin', 'Engineer', 'Engineer'].map((app_role) => ({ app_role, age: '10 days', remaining: '7 days' })),
  );
});

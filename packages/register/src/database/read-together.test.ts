import { expect, test, vi } from 'vitest';
import { openNodeDatabase } from '../testing/node-database';
import { readTogether } from './read-together';
import { selectDocs } from './sql';

const above = (db, least) => selectDocs(db, `SELECT value AS doc FROM json_each('[1,2,3]') WHERE value > ?`, [least]);

test('each lookup gets its own result from one statement', async () => {
  const database = openNodeDatabase();
  const query = vi.spyOn(database, 'query');
  const found = await readTogether(database, (db) => ({ some: above(db, 1), none: above(db, 3), one: above(db, 2) }));
  expect(found).toEqual({ some: [2, 3], none: [], one: [3] });
  expect(query).toHaveBeenCalledOnce();
});

test.each([
  ['gives rows', (db) => db.query('SELECT 1 UNION SELECT 2')],
  ['comes after a wait', (db) => above(db, 1).then(() => above(db, 2))],
])('a lookup that %s fails rather than lose them', async (_, read) => {
  await expect(readTogether(openNodeDatabase(), (db) => ({ read: read(db) }))).rejects.toThrow('cannot be read');
});

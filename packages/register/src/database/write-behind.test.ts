import { expect, test } from 'vitest';
import { withWriteBehind } from './write-behind';

test.each([true, false])(
  'an insert that fails after the job has moved on stops it (more statements: %s)',
  async (hasMore) => {
    const run = [];
    let failInsert;
    const db = {
      query: (sql) => {
        run.push(sql);
        return new Promise((_, reject) => (failInsert = reject));
      },
    };
    const job = withWriteBehind(db, async (behind) => {
      await behind.query('INSERT', ['x'.repeat(100_000)]);
      failInsert(new Error('disk full'));
      if (hasMore) await behind.query('UPDATE');
    });
    await expect(job).rejects.toThrow('disk full');
    expect(run).toEqual(['INSERT']);
  },
);

test('a part of a job that outlives a failed part writes nothing more', async () => {
  const run = [];
  let behind;
  const job = withWriteBehind({ query: async (sql) => run.push(sql) }, async (db) => {
    behind = db;
    await db.query('UPDATE');
    throw new Error('bad record');
  });
  await expect(job).rejects.toThrow('bad record');
  await expect(behind.query('DELETE')).rejects.toThrow('ended');
  expect(run).toEqual(['UPDATE']);
});

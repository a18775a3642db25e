import { readFileSync } from 'node:fs';
import { addingEntry } from '@hei/register/testing';
import { createSyncApi } from '@hei/shared';
import { expect, onTestFinished, test } from 'vitest';
import { runSql, signIn, skipPostgres, startIdentityProvider, startPostgres, startTestServer } from '../../testing';

test.skipIf(skipPostgres)('packing keeps every entry of format 1, and every later one, as it was sent', async () => {
  const [provider, postgres] = await Promise.all([startIdentityProvider(), startPostgres()]);
  onTestFinished(() => Promise.all([provider.close(), postgres.close()]));
  const DATABASE_URL = await postgres.createDatabase();
  const run = (statement) => runSql(DATABASE_URL, statement);
  const trail = () => run('SELECT * FROM entries ORDER BY changed_at');
  await run(readFileSync(new URL('../../../../../fixtures/formats/1/server.sql', import.meta.url), 'utf8'));
  const [old, [{ token }]] = [await trail(), await run('SELECT token FROM commits')];

  const server = await startTestServer({ ...provider.env, DATABASE_URL });
  onTestFinished(server.close);
  expect(await trail()).toEqual(old);

  const backend = createSyncApi(await signIn(server.url));
  const push = (entries) => backend.push({ token }, JSON.stringify(entries));
  const underOldId = { ...addingEntry('site', { name: 'Again' }), id: old[0].id };
  expect((await push([underOldId])).results).toMatchObject([{ status: 'duplicate' }]);

  const sent = Array.from({ length: 2000 }, (_, index) => addingEntry('site', { name: `"${index}\\\u0000\ud800é` }));
  for (const part of [sent.slice(0, 60), sent.slice(60, 120), sent.slice(120, -1), sent.slice(-1)]) await push(part);
  expect((await trail()).slice(old.length).map(({ doc }) => JSON.parse(doc))).toEqual(sent);
  const [{ share }] = await run(
    `SELECT (SELECT sum(pg_column_size(entries)) FROM packed_entries)::float / sum(octet_length(doc)) AS share FROM entries`,
  );
  expect(share).toBeLessThan(0.35);
  expect(await run('SELECT id FROM recent_entries')).toEqual([{ id: sent.at(-1).id }]);
});

import { provisionBackend, signOut } from '@hei/shared';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  runSql,
  signIn,
  skipPostgres,
  spawnServer,
  startIdentityProvider,
  startPostgres,
  startTestServer,
} from './testing';

describe.skipIf(skipPostgres)('on PostgreSQL (apt-get install postgresql)', () => {
  let provider, postgres;
  beforeAll(async () => {
    [provider, postgres] = await Promise.all([startIdentityProvider(), startPostgres()]);
  });
  afterAll(() => Promise.all([provider?.close(), postgres?.close()]));

  async function serve(DATABASE_URL) {
    const server = await startTestServer({ ...provider.env, DATABASE_URL });
    onTestFinished(server.close);
    return server;
  }
  const tablesOf = (url) => runSql(url, "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1");

  test('instances that start and provision at once share one schema and one signing secret', async () => {
    const url = (await postgres.createDatabase()).replace('postgres@', 'postgres:hidden-password@');
    const servers = await Promise.all([serve(url), serve(url), serve(url)]);
    const clients = await Promise.all(servers.map((server) => signIn(server.url)));
    await expect(clients[0].request({ url: '/sync/pull' })).rejects.toMatchObject({ code: 'not-provisioned' });

    const replies = await Promise.all(clients.map(provisionBackend));
    expect(replies.filter(({ steps }) => steps[1].message.includes('were created'))).toHaveLength(1);
    expect(JSON.stringify(replies)).not.toMatch(/hidden-password|127\.0\.0\.1/);

    const headers = { authorization: `Bearer ${(await clients[0].tokens.read()).accessToken}` };
    const statusElsewhere = async () => (await servers[1].app.inject({ url: '/sync/pull', headers })).statusCode;
    expect(await statusElsewhere()).toBe(200);
    await signOut(clients[0]);
    expect(await statusElsewhere()).toBe(401);
  });

  test('a failed provisioning names its step, leaves nothing behind, and can be retried', async () => {
    const url = await postgres.createDatabase();
    const client = await signIn((await serve(url)).url);
    await runSql(url, 'CREATE TABLE photos (someone_elses text)');
    const before = await tablesOf(url);
    await expect(provisionBackend(client)).rejects.toMatchObject({
      details: { step: 'schema' },
      message: expect.stringContaining('"photos" already exists'),
    });
    expect(await tablesOf(url)).toEqual(before);

    await runSql(url, 'DROP TABLE photos');
    expect((await provisionBackend(client)).steps).toHaveLength(3);
  });

  test.each([
    ['a newer database', "CREATE TABLE migrations AS SELECT '999-future' AS name", /newer release.*999-future/],
    ['a failed migration', 'CREATE TABLE sessions (someone_elses text)', /001-access failed/],
  ])('%s stops the start, and is left untouched', async (_name, statement, message) => {
    const url = await postgres.createDatabase();
    await runSql(url, statement);
    await expect(serve(url)).rejects.toThrow(message);
    expect(await tablesOf(url)).toHaveLength(1);
  });

  test('a database that is down signs nobody out, and is used again when it is back', async () => {
    const server = await serve(await postgres.createDatabase());
    const client = await signIn(server.url);
    await postgres.stop();
    await expect(provisionBackend(client)).rejects.toMatchObject({
      kind: 'refused',
      code: 'database-down',
      details: { step: 'sign-in' },
    });
    expect((await server.app.inject('/health')).statusCode).toBe(503);

    await postgres.start();
    expect((await provisionBackend(client)).steps).toHaveLength(3);
    expect((await server.app.inject('/health')).statusCode).toBe(200);
  });

  test('limits an idle transaction with no start-up parameter, which PgBouncer would refuse', async () => {
    const db = await (await serve(await postgres.createDatabase())).context.database.connect();
    const limit = sql`SELECT setting, source FROM pg_settings WHERE name = 'idle_in_transaction_session_timeout'`;
    expect((await db.transaction().execute((tx) => limit.execute(tx))).rows).toMatchObject([{ setting: '30000' }]);
    expect((await limit.execute(db)).rows).toEqual([{ setting: '0', source: 'default' }]);
  });

  test('told to stop, the server finishes the request under way', async () => {
    const DATABASE_URL = await postgres.createDatabase();
    const server = await spawnServer({ ...provider.env, DATABASE_URL });
    const count = async (where) => (await runSql(DATABASE_URL, `SELECT 1 FROM pg_stat_activity WHERE ${where}`)).length;
    const until = (check) => vi.waitUntil(check, { timeout: 30_000 });

    const holding = runSql(DATABASE_URL, 'BEGIN; LOCK nonces; SELECT pg_sleep(60)').catch(() => undefined);
    await until(() => count("wait_event = 'PgSleep'"));
    const response = fetch(`${server.url}/auth/config`);
    await until(() => count("wait_event_type = 'Lock'"));
    const exitCode = server.stop();
    await until(() => fetch(`${server.url}/health`).then(({ ok }) => !ok, Boolean));

    await runSql(DATABASE_URL, "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE wait_event = 'PgSleep'");
    await holding;
    expect((await response).status).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

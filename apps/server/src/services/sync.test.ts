import { countUnsent, createSite } from '@hei/register';
import { addingEntry, addPlant, allRecords, openTestDevice, syncInTurn } from '@hei/register/testing';
import { createApiClient, createSyncApi, provisionBackend, type ApiClient } from '@hei/shared';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { runSql, signIn, skipPostgres, spawnServer, startIdentityProvider, startPostgres } from '../testing';
import type { IdentityProvider, Postgres, ServerProcess } from '../testing';

describe.skipIf(skipPostgres)('two server processes on one PostgreSQL', () => {
  let provider: IdentityProvider;
  let postgres: Postgres;
  let DATABASE_URL: string;
  let servers: ServerProcess[] = [];
  let client: ApiClient;

  const spawn = (PORT = '0') => spawnServer({ ...provider.env, DATABASE_URL, PORT, REQUESTS_PER_MINUTE: '1000000' });
  const through = (index: number) =>
    createSyncApi(createApiClient({ baseUrl: servers[index % 2]!.url, tokens: client.tokens }));

  beforeAll(async () => {
    [provider, postgres] = await Promise.all([startIdentityProvider(), startPostgres()]);
    DATABASE_URL = await postgres.createDatabase();
    servers = await Promise.all([spawn(), spawn()]);
    client = await signIn(servers[0]!.url);
    await provisionBackend(client);
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([postgres.close(), provider.close()]);
  });

  it('let a polling reader miss no row in 2,000 pushes by eight writers', { timeout: 240_000 }, async () => {
    const written = new Set<string>();
    const writers = Array.from({ length: 8 }, async (_, writer) => {
      const backend = through(writer);
      for (let push = 0; push < 250; push++) {
        const entry = addingEntry('site', { name: `Writer ${writer}, push ${push}` });
        await backend.push({}, JSON.stringify([entry]));
        written.add(entry.entityId);
      }
    });
    let writing = true;
    const allWritten = Promise.all(writers).finally(() => (writing = false));

    const readers = [through(0), through(1)];
    const read: string[] = [];
    let polls = 0;
    for (let since: string | undefined, again = true; again; polls++) {
      const wasWriting = writing;
      const page = await readers[polls % 2]!.pull({ since });
      read.push(...page.records.map(({ payload }) => payload.id));
      [since, again] = [page.cursor, wasWriting || page.more];
    }
    await allWritten;
    expect(written.size).toBe(2000);
    expect(polls).toBeGreaterThan(50);
    expect(read.filter((id) => written.has(id)).sort()).toEqual([...written].sort());
  });

  it('lose nothing when one is killed in the middle of a push', async () => {
    const [a, b] = [
      await openTestDevice(through(0), 'Day shift', Date.now),
      await openTestDevice(through(1), 'Night shift', Date.now),
    ];
    await addPlant(a, 20);
    // The push writes its records, and then waits in this trigger.
    const blocker = new pg.Client({ connectionString: DATABASE_URL });
    await blocker.connect();
    await blocker.query(`
      CREATE FUNCTION hold() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
      CREATE TRIGGER hold AFTER INSERT ON commits EXECUTE FUNCTION hold();
      SELECT pg_advisory_lock(1)`);
    const attempt = a.syncNow();
    const waiting = () => runSql(DATABASE_URL, `SELECT FROM pg_locks WHERE NOT granted`);
    await expect.poll(waiting, { timeout: 30_000 }).toHaveLength(1);
    await servers[0]!.stop('SIGKILL');
    await blocker.end();

    expect((await attempt).problem?.kind).toBe('unreachable');
    expect((await countUnsent(a)).pending).toBe(22);
    await syncInTurn(b);
    expect((await allRecords(b)).some(({ entity }) => entity === 'equipment')).toBe(false);

    servers[0] = await spawn(new URL(servers[0]!.url).port);
    await syncInTurn(a, b);
    const arrived = await allRecords(b);
    expect(arrived.filter(({ entity }) => entity === 'equipment')).toHaveLength(20);
    expect(arrived).toEqual(await allRecords(a));
  });

  it('lose nothing while the database is down, and sign nobody out', async () => {
    const device = await openTestDevice(through(0), 'Day shift', Date.now);
    const id = await createSite(device, { name: 'Made in the outage' });
    await postgres.stop();
    expect((await device.syncNow()).problem).toMatchObject({
      kind: 'failed',
      message: expect.stringMatching(/database/),
    });
    expect((await countUnsent(device)).pending).toBe(1);

    await postgres.start();
    const other = await openTestDevice(through(1), 'Night shift', Date.now);
    await syncInTurn(device, other);
    expect((await allRecords(other)).filter(({ payload }) => payload.id === id)).toHaveLength(1);
  });
});

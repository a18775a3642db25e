import fs from 'node:fs';
import { hostname, tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase } from './database';
import { openDurableEngine } from './durable-engine';
import { MAX_LOG_BYTES, USES_BETWEEN_UPKEEP } from './embedded-pool';
import { lockFolder } from './folder-lock';

describe('the embedded database', () => {
  const DATA_DIR = fs.mkdtempSync(join(tmpdir(), 'hei-data-'));
  const database = createDatabase({ DATA_DIR });
  const run = async (statement) => (await sql.raw(statement).execute(await database.connect())).rows[0];
  beforeAll(async () => {
    // As a power cut leaves it: the process id is now that of another program.
    fs.writeFileSync(join(DATA_DIR, 'server.lock'), `${process.ppid}@${hostname()}@an-earlier-boot`);
    await database.connect();
  }, 120_000);
  afterAll(() => database.close().then(() => fs.rmSync(DATA_DIR, { recursive: true })));

  test('gives the planner statistics of a table that has grown', async () => {
    await run('CREATE TABLE grown AS SELECT generate_series(1, 20000) AS id');
    for (let use = 0; use < USES_BETWEEN_UPKEEP; use++) await run('SELECT');
    expect(await run("SELECT n_distinct FROM pg_stats WHERE tablename = 'grown'")).toEqual({ n_distinct: -1 });
  });

  test('keeps its write-ahead log short', async () => {
    const logBytes = async () =>
      (await run('SELECT (pg_current_wal_lsn() - redo_lsn)::int AS bytes FROM pg_control_checkpoint()')).bytes;
    while ((await logBytes()) <= MAX_LOG_BYTES) await run('SELECT txid_current(), pg_switch_wal()');
    for (let use = 0; use < USES_BETWEEN_UPKEEP; use++) await run('SELECT');
    expect(await logBytes()).toBeLessThan(MAX_LOG_BYTES / 10);
  });

  test('has a commit on the disk before it answers, and waits for no disk to read', async () => {
    // Opened again in this thread, where its calls can be seen.
    await database.close();
    const engine = await openDurableEngine(join(DATA_DIR, 'database'), expect.unreachable);
    onTestFinished(() => engine.close());
    await engine.query("INSERT INTO nonces VALUES ('first', now())");
    const [{ name }] = (await engine.query('SELECT pg_walfile_name(pg_current_wal_lsn()) AS name')).rows;
    const { fsyncSync } = fs;
    const flushed = [];
    const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
      flushed.push(fs.fstatSync(descriptor).ino);
      fsyncSync(descriptor);
    });
    await engine.query('SELECT FROM nonces');
    expect(flushed).toEqual([]);
    await engine.query("INSERT INTO nonces VALUES ('one', now())");
    expect(flushed).toEqual([fs.statSync(join(DATA_DIR, 'database/pg_wal', name)).ino]);
    spy.mockRestore();
  });
});

test('the empty lock that a full disk leaves blocks no later start', () => {
  const folder = fs.mkdtempSync(join(tmpdir(), 'hei-data-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  fs.writeFileSync(join(folder, 'server.lock'), '');
  lockFolder(folder);
  expect(() => lockFolder(folder)).toThrow('Another server');
});

import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const VERSIONS = '/usr/lib/postgresql';
const BIN = (existsSync(VERSIONS) ? readdirSync(VERSIONS) : [])
  .map((version) => join(VERSIONS, version, 'bin'))
  .findLast((folder) => existsSync(join(folder, 'initdb')));

/** Set when PostgreSQL is not installed: how to get it. */
export const postgresMissing = BIN ? undefined : 'apt-get install postgresql';

/** For `describe.skipIf`. With CI=true nothing is skipped, so `startPostgres` fails the suite. */
export const skipPostgres = postgresMissing !== undefined && process.env.CI !== 'true';

export interface Postgres {
  /** Makes an empty database, or a copy of one that nobody is connected to, and gives its connection string. */
  createDatabase(copyOfUrl?: string): Promise<string>;
  /** Stops at once, as in a power cut. */
  stop(): Promise<void>;
  start(): Promise<void>;
  close(): Promise<void>;
}

export async function runSql(connectionString: string, statement: string): Promise<Record<string, unknown>[]> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL on loopback. Only a benchmark needs it to wait for the disk. */
export async function startPostgres({ fsync = false } = {}): Promise<Postgres> {
  if (!BIN) throw new Error(`PostgreSQL is not installed. To run this suite: ${postgresMissing}`);
  const folder = mkdtempSync(join(tmpdir(), 'hei-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));
  const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = async (program: string, ...args: string[]): Promise<void> => {
    await promisify(execFile)(join(BIN, program), ['-D', 'data', ...args], { cwd: folder, ...owner });
  };

  await run('initdb', '--no-sync', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--locale=C');
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k '' -c fsync=${fsync}`;
  const start = (): Promise<void> => run('pg_ctl', 'start', '--wait', '--log=log', '-o', options);
  const stop = (): Promise<void> => run('pg_ctl', 'stop', '--wait', '--mode=immediate');
  await start();

  const urlOf = (name: string): string => `postgres://postgres@127.0.0.1:${port}/${name}`;
  let made = 0;
  return {
    async createDatabase(copyOfUrl) {
      const name = `register_${++made}`;
      const template = copyOfUrl ? new URL(copyOfUrl).pathname.slice(1) : 'template1';
      await runSql(urlOf('postgres'), `CREATE DATABASE ${name} TEMPLATE ${template}`);
      return urlOf(name);
    },
    start,
    stop,
    async close() {
      if (existsSync(join(folder, 'data/postmaster.pid'))) await stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

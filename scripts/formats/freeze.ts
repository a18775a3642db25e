import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { createSyncer, setAuthor } from '@hei/register';
import { backupOf, openNodeDatabase, openTestRegister } from '@hei/register/testing';
import { createSyncApi, provisionBackend } from '@hei/shared';
import {
  ACCOUNTS,
  signIn,
  startIdentityProvider,
  startPostgres,
  startTestServer,
  type AccountName,
} from '../../apps/server/src/testing';
import { devicePhotos, FILES, FORMATS, holdingOf, TIME_ZONE, type Contents } from './folder';
import { actOutHistory, type Device } from './history';

async function openDevice(serverUrl: string, account: AccountName, file?: string): Promise<Device> {
  const register = await openTestRegister({ database: openNodeDatabase(file), keepsChangeLog: true, clock: Date.now });
  await setAuthor(register, ACCOUNTS[account].name);
  const backend = createSyncApi(await signIn(serverUrl, account));
  return { register, syncer: createSyncer({ register, backend, photos: devicePhotos() }) };
}

/** Plain statements, with none of psql's own commands or session settings, so that the embedded engine loads it too. */
function dump(databaseUrl: string): string {
  const flags = ['--inserts', '--no-owner', '--no-privileges', '--exclude-table-data=signing_secret'];
  const lines = execFileSync('pg_dump', [...flags, databaseUrl], { encoding: 'utf8' }).split('\n');
  return `${lines.filter((line) => !/^(--|\\|SET |SELECT pg_catalog\.set_config|$)/.test(line)).join('\n')}\n`;
}

async function freeze(folder: string, scratch: string, serverUrl: string, databaseUrl: string): Promise<void> {
  await provisionBackend(await signIn(serverUrl));
  const deviceFile = join(scratch, 'device.sqlite');
  const [kept, other] = [await openDevice(serverUrl, 'member', deviceFile), await openDevice(serverUrl, 'nightMember')];
  await actOutHistory(kept, other);

  const contents: Contents = {
    frozenAt: new Date().toISOString(),
    device: await holdingOf(kept.register),
    server: await holdingOf(other.register),
  };
  const backup = await backupOf({ register: kept.register, photos: devicePhotos() });
  await kept.register.close();

  mkdirSync(folder);
  writeFileSync(join(folder, FILES.device), gzipSync(readFileSync(deviceFile)));
  writeFileSync(join(folder, FILES.server), dump(databaseUrl));
  writeFileSync(join(folder, FILES.backup), backup.bytes);
  writeFileSync(join(folder, FILES.contents), `${JSON.stringify(contents)}\n`);
}

const [name] = process.argv.slice(2);
if (!name || existsSync(resolve(FORMATS, name))) {
  console.error('Usage: npm run freeze-formats -- NAME, for a folder that fixtures/formats does not hold yet.');
  process.exit(2);
}

process.env.TZ = TIME_ZONE;
const scratch = mkdtempSync(join(tmpdir(), 'hei-freeze-'));
const [provider, postgres] = await Promise.all([startIdentityProvider(), startPostgres()]);
try {
  const DATABASE_URL = await postgres.createDatabase();
  const server = await startTestServer({ ...provider.env, DATABASE_URL });
  await freeze(resolve(FORMATS, name), scratch, server.url, DATABASE_URL).finally(server.close);
  console.log(`Wrote ${resolve(FORMATS, name)}`);
} finally {
  await Promise.all([provider.close(), postgres.close()]);
  rmSync(scratch, { recursive: true });
}

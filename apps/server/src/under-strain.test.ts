import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { addingEntry, editingEntry } from '@hei/register/testing';
import { createSyncApi, MAX_PUSH_BYTES, provisionBackend, revisionId, sha256Hex } from '@hei/shared';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { restoreBackup, saveBackup } from './backups';
import { readConfig } from './config';
import { MAIN_ARGUMENTS, signIn, spawnServer, startIdentityProvider } from './testing';

const scratch = mkdtempSync(join(tmpdir(), 'hei-strain-'));
const DATA_DIR = join(scratch, 'data');
/** Only a hang reaches this, however slow the machine. */
const PATIENT = { timeout: 300_000 };
/** Far less than the server is said to need. Its workers follow it, so a runaway merge meets the limit sooner. */
const SMALL_HEAP = '--max-old-space-size=160';
let provider, server, backend;

async function start() {
  const PORT = server ? new URL(server.url).port : '0';
  server = await spawnServer({ ...provider.env, DATA_DIR, PORT }, [SMALL_HEAP, ...MAIN_ARGUMENTS]);
}

beforeAll(async () => {
  provider = await startIdentityProvider();
  await start();
  const client = await signIn(server.url);
  await provisionBackend(client);
  backend = createSyncApi(client);
}, PATIENT.timeout);
afterAll(async () => {
  await Promise.all([server.stop('SIGKILL'), provider.close()]);
  rmSync(scratch, { recursive: true });
});

const push = async (...entries) =>
  (await backend.push({}, JSON.stringify(entries), PATIENT)).results.map(({ status, reason }) => reason ?? status);
const addSite = (name) => push(addingEntry('site', { name }));
const siteNames = async () => (await backend.pull({}, PATIENT)).records.map(({ payload }) => payload.name);
const health = async () => (await fetch(`${server.url}/health`)).status;

/** /health must answer within a second. Where the machine is slow, it gets a quarter of the time that the work takes. */
async function withHealthAnswering(work) {
  const startedAt = performance.now();
  let [isOver, slowest] = [false, 0];
  void Promise.allSettled([work]).then(() => (isOver = true));
  while (!isOver) {
    const askedAt = performance.now();
    expect(await health()).toBe(200);
    slowest = Math.max(slowest, performance.now() - askedAt);
    await setTimeout(100);
  }
  expect(slowest).toBeLessThan(Math.max(1000, (performance.now() - startedAt) / 4));
  return work;
}

// A limit on the size of the process's files makes its writes fail as a full disk does, and needs no privilege.
const limitFiles = (bytes) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
const fullDiskTest = test.skipIf(spawnSync('prlimit').error);

test('lives through 64 MiB of empty objects', PATIENT, async () => {
  const entries = `[${'{},'.repeat(MAX_PUSH_BYTES / 3 - 10)}{}]`;
  await expect(backend.push({}, entries, PATIENT)).rejects.toMatchObject({
    status: 413,
    message: expect.stringContaining('values'),
  });
  expect(await health()).toBe(200);
});

test('answers throughout a small push whose merge would take gigabytes, and takes the next', PATIENT, async () => {
  // Each of these fields loses to a rival edit, and each conflict holds a copy of them all.
  const fields = Array.from({ length: 4000 }, (_, index) => `f${index}`);
  const site = addingEntry('site', { name: 'Wide' });
  const [first, rival] = [1, 2].map((to) => {
    const edit = editingEntry(site, Object.fromEntries(fields.map((field) => [field, to])));
    const about = { id: revisionId(edit.id, 'site', site.entityId), version: edit.id, entityId: site.entityId };
    const changes = fields.map((field) => ({ field, to }));
    return { ...edit, carried: [addingEntry('revision', { ...about, entity: 'site', changes })] };
  });
  expect(await push(site, first)).toEqual(['applied', 'applied']);
  await expect(withHealthAnswering(push(rival))).rejects.toMatchObject({
    status: 413,
    message: expect.stringContaining('memory or time'),
  });
  expect([await health(), await addSite('Next')]).toEqual([200, ['applied']]);
});

fullDiskTest('says so when writes fail, loses nothing, and recovers', PATIENT, async () => {
  await addSite('Confirmed');
  limitFiles(0);
  await expect(addSite('Refused')).rejects.toMatchObject({ status: 503, code: 'disk-full' });
  expect(await health()).toBe(503);

  limitFiles('unlimited');
  await vi.waitUntil(async () => (await health()) === 200, PATIENT);
  await addSite('Afterwards');
  const names = await siteNames();
  expect(['Confirmed', 'Refused', 'Afterwards'].map((name) => names.includes(name))).toEqual([true, false, true]);
});

test('is backed up while it serves, and restored from that', PATIENT, async () => {
  const config = readConfig({ DATA_DIR });
  const [file, cutShort] = [join(scratch, 'register.tgz'), join(scratch, 'cut.tgz')];
  const photo = new Uint8Array([0xff, 0xd8, 0, 0x5c, 0x0a]);
  await addSite('Before');
  await backend.putPhoto({}, sha256Hex(photo), photo, PATIENT);
  await saveBackup(config, file);
  expect(statSync(file).mode & 0o077).toBe(0);
  await expect(saveBackup(config, file)).rejects.toThrow('exists already');
  await addSite('Since');
  const { registerId, token } = await backend.pull({}, PATIENT);

  await expect(restoreBackup(config, file)).rejects.toThrow('Another server is using');
  expect(await server.stop()).toBe(0);
  writeFileSync(cutShort, readFileSync(file).subarray(0, -5000));
  await expect(restoreBackup(config, cutShort)).rejects.toThrow('nothing was changed');
  expect(readdirSync(DATA_DIR)).toEqual(['database']);

  await restoreBackup(config, file);
  expect(readdirSync(DATA_DIR)).toEqual(['database', expect.stringContaining('database.until-')]);
  await start();
  const names = await siteNames();
  expect([names.includes('Before'), names.includes('Since')]).toEqual([true, false]);
  expect(await backend.getPhoto(sha256Hex(photo), PATIENT)).toEqual(photo);
  await expect(backend.pull({ registerId, token }, PATIENT)).rejects.toMatchObject({ code: 'restored' });
});

fullDiskTest('ends cleanly on SIGTERM while writes fail', PATIENT, async () => {
  limitFiles(0);
  await expect(addSite('Refused')).rejects.toMatchObject({ code: 'disk-full' });
  expect(await server.stop()).toBe(0);
  expect(readdirSync(DATA_DIR)).not.toContain('server.lock');
});

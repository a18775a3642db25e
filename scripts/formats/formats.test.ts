import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import {
  countUnsent,
  createSyncer,
  getEquipmentDetail,
  keepCurrent,
  listActivity,
  listConflicts,
  submitInspection,
} from '@hei/register';
import {
  createMemoryPhotoStore,
  openNodeDatabase,
  openTestDevice,
  openTestRegister,
  restoreInto,
  syncInTurn,
} from '@hei/register/testing';
import { createSyncApi, ENTITIES } from '@hei/shared';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { migrate } from '../../apps/server/src/db/migrate';
import {
  runSql,
  signIn,
  skipPostgres,
  startIdentityProvider,
  startPostgres,
  startTestServer,
} from '../../apps/server/src/testing';
import { devicePhotos, FILES, FORMATS, holdingOf, SENT_PHOTO, TIME_ZONE, UNSENT_PHOTO } from './folder';

const SERVER_SCHEMA = `
  SELECT concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default, collation_name)
  FROM information_schema.columns WHERE table_schema = 'public'
  UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' ORDER BY 1`;

/** How many record types each format has. New ones join the end of `ENTITIES`. */
const RECORD_TYPE_COUNTS = { 1: 10, 2: 21 };

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'hei-formats-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function inEmbedded(DATA_DIR, statements) {
  const engine = await PGlite.create(join(DATA_DIR, 'database'));
  return (await engine.exec(statements).finally(() => engine.close())).map(({ rows }) => rows);
}

let postgres;
afterAll(() => postgres?.close());

/** Each loads a dump, and gives the settings of a server that uses it. */
const ENGINES = {
  async embedded(dump) {
    const DATA_DIR = scratchFolder();
    await inEmbedded(DATA_DIR, dump);
    return { DATA_DIR };
  },
  async postgres(dump) {
    postgres ??= await startPostgres();
    const DATABASE_URL = await postgres.createDatabase();
    await runSql(DATABASE_URL, dump);
    return { DATABASE_URL };
  },
};

const formats = readdirSync(FORMATS, { withFileTypes: true }).flatMap((entry) =>
  entry.isDirectory() ? entry.name : [],
);

describe.each(formats)('format %s', (format) => {
  const read = (file) => readFileSync(join(FORMATS, format, file));
  const { frozenAt, device, server } = JSON.parse(String(read(FILES.contents)));
  const idOf = (tagNo) => device.records.find(({ payload }) => payload.tagNo === tagNo).payload.id;

  beforeAll(() => {
    vi.stubEnv('TZ', TIME_ZONE);
    vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(frozenAt), shouldAdvanceTime: true });
  });
  afterAll(() => void vi.useRealTimers().unstubAllEnvs());

  async function openFrozenDevice() {
    const file = join(scratchFolder(), 'device.sqlite');
    writeFileSync(file, gunzipSync(read(FILES.device)));
    const register = await openTestRegister({
      database: openNodeDatabase(file),
      keepsChangeLog: true,
      clock: Date.now,
    });
    onTestFinished(register.close);
    return register;
  }

  test('the device database opens with its records, schedules and unsent work', async () => {
    const register = await openFrozenDevice();
    expect(await holdingOf(register)).toMatchObject(device);
    expect(new Set(device.records.map(({ entity }) => entity))).toEqual(
      new Set(ENTITIES.slice(0, RECORD_TYPE_COUNTS[format])),
    );
    expect(await countUnsent(register)).toEqual({ pending: 2, photos: 1, drafts: 1, rejected: 0 });
    expect((await listConflicts(register)).items).toMatchObject([{ fields: [{ field: 'description' }] }]);
  });

  test('Activity names each fault by its defect, as the list of faults does', async () => {
    const register = await openFrozenDevice();
    const { items } = await listActivity(register, { kind: 'fault' });
    expect(items.map(({ what }) => what)).toContain('Raised as high · Not suitable for its zone');
  });

  test('the device database migrates to the schema of a new one', async () => {
    const schemaOf = (register) =>
      register.read(({ db }) => db.query('SELECT name, sql FROM sqlite_schema ORDER BY 1'));
    expect(await schemaOf(await openFrozenDevice())).toEqual(await schemaOf(await openTestRegister()));
  });

  test.skipIf(skipPostgres)('the server database migrates to the schema of a new one', async () => {
    const schemas = [];
    for (const dump of [String(read(FILES.server)), '']) {
      const env = await ENGINES.postgres(dump);
      const backend = await startTestServer(env);
      await migrate(await backend.context.database.connect(), { provision: true }).finally(backend.close);
      schemas.push(await runSql(env.DATABASE_URL, SERVER_SCHEMA));
    }
    expect(schemas[0]).toEqual(schemas[1]);
  });

  test('the backup restores the same records, schedules and photos', async () => {
    const [register, photos] = [await openTestRegister({ clock: Date.now }), createMemoryPhotoStore()];
    await restoreInto({ register, photos }, read(FILES.backup));
    expect(await holdingOf(register)).toMatchObject(device);
    for (const { hash, bytes } of [SENT_PHOTO, UNSENT_PHOTO])
      expect([...(await photos.read(hash))]).toEqual([...bytes]);
  });

  test.for(Object.keys(ENGINES))('sync carries on with the server database (%s)', async (engine, { skip }) => {
    skip(engine === 'postgres' && skipPostgres);
    const provider = await startIdentityProvider();
    onTestFinished(provider.close);
    const backend = await startTestServer({ ...provider.env, ...(await ENGINES[engine](String(read(FILES.server)))) });
    onTestFinished(backend.close);
    const api = createSyncApi(await signIn(backend.url, 'member'));

    const newcomer = await openTestDevice(api, 'Night shift inspector');
    await syncInTurn(newcomer);
    // It now takes its day from the real clock of the server's database, and an overdue item's grade depends on the day.
    const onFrozenDay = (work) => newcomer.read((reader) => work({ ...reader, today: frozenAt.slice(0, 10) }));
    expect(await holdingOf({ ...newcomer, read: onFrozenDay })).toMatchObject(server);

    const register = await openFrozenDevice();
    // The draft has N/A for a core check, as format 1 allowed.
    const { draft } = await getEquipmentDetail(register, idOf('E03'));
    await expect(submitInspection(register, draft)).rejects.toThrow('core check');
    draft.answers['suits-zone'].answer = 'pass';
    await submitInspection(register, draft);
    await keepCurrent(register, (await listConflicts(register)).items[0].id);
    const pull = vi.fn(api.pull);
    await syncInTurn(createSyncer({ register, backend: { ...api, pull }, photos: devicePhotos() }), newcomer);

    // From its own place in the backend's history, not from the start as after a restore.
    expect(pull.mock.calls.map(([{ since }]) => since?.slice(0, 10))).toEqual([frozenAt.slice(0, 10)]);
    expect(await countUnsent(register)).toEqual({ pending: 0, photos: 0, drafts: 0, rejected: 0 });
    expect(await holdingOf(newcomer)).toEqual(await holdingOf(register));
    expect((await listConflicts(newcomer)).items).toEqual([]);
    expect((await getEquipmentDetail(newcomer, idOf('E00'))).equipment.serial).toBe('SN-2041');
    expect((await getEquipmentDetail(register, idOf('E03'))).equipment.likelihood).toBe(5);
    for (const { hash, bytes } of [SENT_PHOTO, UNSENT_PHOTO]) expect(await api.getPhoto(hash)).toEqual(bytes);
  });
});

test('a server that meets a newer embedded database says so, and leaves it untouched', async () => {
  const dump = readFileSync(join(FORMATS, '1', FILES.server), 'utf8');
  const tables = [...dump.matchAll(/^CREATE TABLE (\S+)/gm)].map(([, table]) => `SELECT * FROM ${table}`);
  const everything = ["SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace", ...tables].join(';');
  const DATA_DIR = scratchFolder();
  const before = await inEmbedded(DATA_DIR, `${dump} INSERT INTO migrations VALUES ('999-future'); ${everything}`);

  await expect(startTestServer({ DATA_DIR })).rejects.toThrow(/newer release.*999-future.*left untouched/);
  expect(await inEmbedded(DATA_DIR, everything)).toEqual(before.slice(-tables.length - 1));
}, 120_000);

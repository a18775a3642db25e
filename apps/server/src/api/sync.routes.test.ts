import { createHash } from 'node:crypto';
import fs from 'node:fs';
import {
  addingEntry,
  addLot,
  allRecords,
  equipmentInput,
  listedDue,
  openTestDevice,
  syncInTurn,
} from '@hei/register/testing';
import { createSyncApi, MAX_LOT_MEMBERS, MAX_PAGE_BYTES, MAX_PHOTO_BYTES, MAX_PUSH_BYTES } from '@hei/shared';
import {
  MAX_BODY_VALUES,
  MAX_RECORD_LENGTH,
  MAX_PUSH_ENTRIES,
  provisionBackend,
  sha256Hex,
  type SyncBackend,
} from '@hei/shared';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { ACCOUNTS, signIn, startIdentityProvider, startTestServer, type TestServer } from '../testing';

let server: TestServer;
let backend: SyncBackend;
let authorization: string;
let closeProvider: () => Promise<void>;

beforeAll(async () => {
  const provider = await startIdentityProvider();
  closeProvider = provider.close;
  server = await startTestServer(provider.env);
  // Creating the embedded database can outlast a request's time-out.
  await server.context.database.connect();
  const client = await signIn(server.url);
  await provisionBackend(client);
  backend = createSyncApi(client);
  authorization = `Bearer ${(await client.tokens.read())!.accessToken}`;
});
afterAll(async () => {
  await server.close();
  await closeProvider();
});

const good = addingEntry('site', { name: 'Terminal' });
const body = (...entries: unknown[]) => JSON.stringify({ entries: [good, ...entries] });
const malformed = { ...good, carried: Array(50_000).fill(0) };
const mapOf = (length, valueOf) =>
  Object.fromEntries(Array.from({ length }, (_, index) => [`e${index}`, valueOf(index)]));
const PUSH = 'POST /sync/push';
const PHOTO = `/photos/${'0'.repeat(64)}`;

function send(route: string, payload?: string, headers: object = {}) {
  const [method, url] = route.split(' ') as ['GET', string];
  const type = payload === undefined ? {} : { 'content-type': method === 'PUT' ? 'image/jpeg' : 'application/json' };
  return server.app.inject({ method, url, payload, headers: { authorization, ...type, ...headers } });
}

it.each([
  ['cut-off JSON', PUSH, () => body().slice(0, -2), 400, 'malformed'],
  ['no entries', PUSH, () => '{}', 400, 'invalid'],
  ['an entry that is no object', PUSH, () => body(null), 400, 'invalid'],
  ['an unknown entity', PUSH, () => body({ ...good, entity: 'setting' }), 400, 'invalid'],
  ['an id with a line feed', PUSH, () => body({ ...good, id: 'a\nb' }), 400, 'invalid'],
  ['a prototype key', PUSH, () => body().replace('"name"', '"__proto__":{},"name"'), 400, 'malformed'],
  ['too many entries', PUSH, () => body(...Array(MAX_PUSH_ENTRIES).fill(good)), 400, 'invalid'],
  ['a million malformed records', PUSH, () => body(...Array(20).fill(malformed)), 400, 'invalid'],
  ['millions of values', PUSH, () => body({ ...good, extra: Array(MAX_BODY_VALUES).fill(0) }), 413, 'too-large'],
  ['endless included entries', PUSH, () => body({ ...good, includes: mapOf(100_001, () => 'p') }), 400, 'invalid'],
  ['endless makers', PUSH, () => body({ ...good, includes: mapOf(1001, (index) => `p${index}`) }), 413, 'too-large'],
  ['deep nesting', PUSH, () => body().replace('"Terminal"', '['.repeat(1e5) + ']'.repeat(1e5)), 400, 'too-deep'],
  ['an oversized push', PUSH, () => body().padEnd(MAX_PUSH_BYTES + 1), 413, 'too-large'],
  ['a cursor that is no time', 'GET /sync/pull?since=yesterday', () => undefined, 400, 'invalid'],
  ['an oversized page', 'GET /sync/pull?limit=1000000', () => undefined, 400, 'invalid'],
  ['a token with a NUL', 'GET /sync/pull?token=%00', () => undefined, 400, 'invalid'],
  ['a photo name that is no hash', 'GET /photos/..%2Fsecret', () => undefined, 400, 'invalid'],
  ['a photo with no body', `PUT ${PHOTO}`, () => undefined, 400, 'photo-damaged'],
  ['an oversized photo', `PUT ${PHOTO}`, () => 'x'.repeat(MAX_PHOTO_BYTES + 1), 413, 'too-large'],
])('refuses %s, and changes nothing', async (_, route, payload, status, code) => {
  const before = await backend.pull({});
  const response = await send(route, payload());
  expect([response.statusCode, response.json().code]).toEqual([status, code]);
  expect((await backend.pull({})).token).toBe(before.token);
});

it.each([PUSH, 'GET /sync/pull', `PUT ${PHOTO}`, `GET ${PHOTO}`])(
  'closes %s to strangers and old apps',
  async (route) => {
    const payload = route.startsWith('GET') ? undefined : body();
    for (const token of ['', `${authorization.slice(0, -4)}AAAA`]) {
      expect((await send(route, payload, { authorization: token })).statusCode).toBe(401);
    }
    expect((await send(route, payload, { 'x-protocol-version': '0' })).json().code).toBe('app-too-old');
  },
);

it('serves any stored file as a picture, so that none runs as a page', async () => {
  const page = '<html></html>';
  const url = `/photos/${createHash('sha256').update(page).digest('hex')}`;
  await send(`PUT ${url}`, page);
  const { headers } = await send(`GET ${url}`);
  expect(headers).toMatchObject({ 'content-type': 'image/jpeg', 'x-content-type-options': 'nosniff' });
});

it('rejects a record with an endless list unread', async () => {
  const { results } = await backend.push({}, JSON.stringify([addingEntry('cycle', { memberIds: Array(1e6).fill(0) })]));
  expect(results).toMatchObject([{ status: 'rejected', reason: expect.stringContaining('more than 50000 items') }]);
});

it('rejects a record that is too large for every device to download', async () => {
  const huge = addingEntry('site', { name: 'Huge', notes: 'x'.repeat(MAX_RECORD_LENGTH) });
  const { results } = await backend.push({}, JSON.stringify([huge]));
  expect(results).toMatchObject([{ status: 'rejected', reason: expect.stringContaining('no site record longer') }]);
});

it('keeps each accepted entry as it was sent, with the person who sent it', async () => {
  const entry = { ...good, fromTheFuture: true };
  await backend.push({}, JSON.stringify([entry, addingEntry('site', { name: '' })]));
  const { rows } = await sql`SELECT person_id, doc::json FROM entries`.execute(await server.context.database.connect());
  expect(rows).toEqual([{ person_id: expect.stringContaining(ACCOUNTS.admin.oid), doc: entry }]);
});

it('carries a lot of the largest size, which is one entry, from one device to another', async () => {
  const items = Array.from({ length: MAX_LOT_MEMBERS }, (_, index) =>
    addingEntry('equipment', { ...equipmentInput('area', `E${index}`), createdOn: '2020-01-01' }),
  );
  const area = addingEntry('area', { id: 'area', siteId: good.entityId, name: 'Yard', zone: 1, environment: 'benign' });
  await backend.push({}, JSON.stringify([good, { ...area, entityId: 'area' }, ...items]));
  const [a, b] = [
    await openTestDevice(backend, 'Day shift', Date.now),
    await openTestDevice(backend, 'Night shift', Date.now),
  ];
  await syncInTurn(a);
  await addLot(a, { siteId: good.entityId, areaId: 'area', items: items.map(({ entityId }) => entityId) });
  await syncInTurn(a, b);
  const arrived = await allRecords(b);
  expect(arrived.filter(({ entity, payload }) => entity === 'equipment' && payload.lotId)).toHaveLength(
    MAX_LOT_MEMBERS,
  );
});

it('ends a page early when its records are large', async () => {
  const large = [1, 2, 3, 4, 5].map(() =>
    addingEntry('site', { name: 'Large', notes: 'x'.repeat(MAX_PAGE_BYTES * 0.22) }),
  );
  const { cursorBefore } = await backend.push({}, JSON.stringify(large));
  const page = await backend.pull({ since: cursorBefore });
  expect([page.records.length, page.more]).toEqual([4, true]);
});

it('takes entries of only entity, entityId, op, payload and createdAt, and a device can use what they wrote', async () => {
  const { cursorBefore: since } = await backend.push({}, '[]');
  const short = (entity, entityId, payload, day = 2, op = 'upsert') => ({
    entity,
    entityId,
    op,
    payload,
    createdAt: `2020-01-0${day}T10:00:00+01:00`,
  });
  const push = async (...entries) =>
    (await send(PUSH, JSON.stringify({ entries }))).json().results.map(({ status, reason }) => reason ?? status);
  const motor = {
    areaId: 'bay',
    tagNo: 'M-1',
    protection: ['d'],
    epl: 'Gb',
    likelihood: 3,
    consequence: 4,
    rfidUid: null,
    lastDetailedAt: '2019-05-01',
  };
  const entries = [
    short('Site', 'quay', { name: 'Quay' }),
    short('area', 'bay', { siteId: 'quay', name: 'Bay', zone: 1, environment: 'moderate' }),
    short('equipment', 'motor', motor),
    short('lot', 'lamps', { siteId: 'quay', name: 'Lamps', samplePercent: 20, intervalMonths: 12 }),
  ];
  expect(await push(...entries)).toEqual(Array(4).fill('applied'));
  expect(await push(...entries)).toEqual(Array(4).fill('duplicate'));
  for (const [entry, cause] of [
    [short('equipment', 'motor', { ...motor, lastDetailedAt: '2999-01-01' }, 3), /motor.*future/],
    [short('equipment', 'motor', { lastDetailedAt: '2019-12-01' }, 3), /motor.*later only in the app/],
    [short('lot', 'lamps', { samplePercent: 10 }, 3), /lamps.*lowered only in the app/],
  ]) {
    const refused = await send(PUSH, JSON.stringify({ entries: [entry] }));
    expect([refused.statusCode, refused.json().message]).toEqual([400, expect.stringMatching(cause)]);
  }
  const misdated = {
    ...short('equipment', 'fan', { ...motor, lastDetailedAt: null }),
    createdAt: '2999-01-01T00:00:00Z',
  };
  expect(await push(short('equipment', 'motor', { description: 'Pump motor' }, 3), misdated)).toEqual([
    'applied',
    'applied',
  ]);
  expect(
    await push(
      short('site', 'quay', { name: 'Newer' }, 4),
      short('site', 'quay', { name: 'Older', updatedAt: '2020-01-03T00:00:00Z' }, 5),
      short('lot', 'lamps', undefined, 3, 'delete'),
      short('equipment', 'bad', { ...motor, likelihood: 6 }),
    ),
  ).toEqual(['applied', 'superseded', 'applied', expect.stringContaining('likelihood')]);

  const { records } = (await send(`GET /sync/pull?since=${since}`)).json();
  const stored = Object.fromEntries(records.map(({ payload }) => [payload.id, payload]));
  expect(stored.quay).toMatchObject({
    name: 'Newer',
    updatedAt: '2020-01-04T09:00:00.000Z',
    updatedBy: ACCOUNTS.admin.name,
  });
  expect(Date.parse(stored.fan.createdOn)).toBeLessThan(Date.parse('2999'));
  expect(stored.lamps).toMatchObject({ name: 'Lamps', deleted: true });
  const device = await openTestDevice(
    { ...backend, pull: (query) => backend.pull({ ...query, since }) },
    'Day shift',
    Date.now,
  );
  await syncInTurn(device);
  expect(await listedDue(device, 'motor')).toMatchObject({ nextDueAt: '2021-05-01' });
});

it('refuses to store on a disk with 14 MB free, still gives what it has, and recovers by itself', async () => {
  const bytes = Buffer.from('JPEG');
  const entries = JSON.stringify([addingEntry('site', { name: 'Late' })]);
  const disk = vi.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 14, bsize: 1e6 });
  onTestFinished(() => disk.mockRestore());
  await expect(backend.push({}, entries)).rejects.toMatchObject({ status: 503, code: 'disk-full' });
  await expect(backend.putPhoto({}, sha256Hex(bytes), bytes)).rejects.toMatchObject({ code: 'disk-full' });
  expect((await send('GET /health')).json().code).toBe('disk-full');
  expect((await backend.pull({ limit: 1 })).records).toHaveLength(1);

  disk.mockRestore();
  expect((await send('GET /health')).statusCode).toBe(200);
  expect((await backend.push({}, entries)).results).toMatchObject([{ status: 'applied' }]);
});

it('is healthy while its one connection is busy', async () => {
  const db = await server.context.database.connect();
  expect((await db.connection().execute(() => send('GET /health'))).statusCode).toBe(200);
});

it('says that a read-only database is the cause, and is not healthy meanwhile', async () => {
  const db = await server.context.database.connect();
  await sql`SET default_transaction_read_only = on`.execute(db);
  const replies = [await send(PUSH, body()), await send('GET /health'), await send('POST /provision', '')];
  await sql`RESET default_transaction_read_only`.execute(db);
  expect(replies.map((reply) => [reply.statusCode, reply.json().message])).toEqual(
    Array(3).fill([503, expect.stringContaining('read-only')]),
  );
  expect(replies[2].json().step).toBe('connection');
});

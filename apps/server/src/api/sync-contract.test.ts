import { addingEntry, createMemoryBackend, editingEntry } from '@hei/register/testing';
import {
  createSyncApi,
  provisionBackend,
  revisionId,
  sha256Hex,
  type ChangeEntry,
  type SyncBackend,
} from '@hei/shared';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { signIn, skipPostgres, startIdentityProvider, startPostgres, startTestServer } from '../testing';

const at = (minute: number) => ({ updatedAt: `2020-01-01T00:0${minute}:00.000Z` });
const site = (name = 'Terminal', carried: ChangeEntry[] = []) => addingEntry('site', { name }, carried);
const DAY = {
  performedAt: at(0).updatedAt,
  performedOn: '2020-01-01',
  raisedAt: at(0).updatedAt,
  raisedOn: '2020-01-01',
};
const INSPECTION = {
  ...{ equipmentId: 'item', grade: 'close', dueGrade: 'close', inspector: 'Inspector', result: 'fail' },
  ...{ fromScan: false, checklistId: 'wording', answers: ['fail'], remarks: [], ...DAY },
};
const FAULT = { equipmentId: 'item', inspectionId: 'any', description: '', severity: 'high', status: 'open', ...DAY };

for (const engine of ['the stand-in', 'PGlite', 'PostgreSQL']) {
  describe.skipIf(engine === 'PostgreSQL' && skipPostgres)(`the sync contract, on ${engine}`, () => {
    const closers: (() => Promise<void>)[] = [];
    let backend: SyncBackend;
    let since: string;

    beforeAll(async () => {
      if (engine === 'the stand-in') {
        const standIn = (backend = createMemoryBackend(Date.now));
        return void (await standIn.provision());
      }
      const provider = await startIdentityProvider();
      const postgres = engine === 'PostgreSQL' ? await startPostgres() : undefined;
      closers.push(provider.close, async () => postgres?.close());
      const server = await startTestServer({ ...provider.env, DATABASE_URL: (await postgres?.createDatabase()) ?? '' });
      closers.unshift(server.close);
      // Creating the embedded database can outlast a request's time-out.
      await server.context.database.connect();
      await provisionBackend(await signIn(server.url, 'admin'));
      backend = createSyncApi(await signIn(server.url, 'member'));
    });
    afterAll(async () => {
      for (const close of closers) await close();
    });
    beforeEach(async () => void ({ cursor: since } = await push()));

    const push = (...entries: ChangeEntry[]) => backend.push({}, JSON.stringify(entries));
    const statuses = async (...entries: ChangeEntry[]) => (await push(...entries)).results.map(({ status }) => status);
    const pulled = async (entity = 'site') =>
      (await backend.pull({ since })).records
        .filter((record) => record.entity === entity)
        .map(({ payload }) => payload);

    it('applies an entry once, however it is repeated', async () => {
      const added = site();
      const renamed = editingEntry(added, { name: 'Mill' });
      expect(await statuses(added, renamed, added)).toEqual(['applied', 'applied', 'duplicate']);
      const again = await push(added, renamed);
      expect(again.results).toEqual([added, renamed].map(({ id }) => ({ id, status: 'duplicate' })));
      expect(again.cursor).toBe(again.cursorBefore);
      expect(await pulled()).toEqual([renamed.payload]);
    });

    it('pulls by change time, so an old edit that is pushed late arrives, as does a tombstone', async () => {
      const added = site();
      expect(await push(added)).toMatchObject({ cursorBefore: since, records: [] });
      ({ cursor: since } = await backend.pull({ since }));
      expect(await pulled()).toEqual([]);
      const deleted = editingEntry(added, { deleted: true, ...at(1) });
      await push(deleted);
      expect(await pulled()).toEqual([deleted.payload]);
    });

    it('pages between entries, and never within one', async () => {
      await push(site('A'), site('B', [site('C'), site('D')]), site('E'), site('F'), site('G'));
      const pages = [];
      for (let more = true; more;) {
        const page = await backend.pull({ since, limit: 2, count: true });
        pages.push([page.records.length, page.remaining]);
        ({ more, cursor: since } = page);
      }
      expect(pages).toEqual([
        [4, 3],
        [2, 1],
        [1, 0],
      ]);
    });

    it.each(['first', 'last'])('lets the later stamp win when it arrives %s, and keeps the loser', async (order) => {
      const added = site();
      const [earlier, later] = [1, 2].map((minute) => editingEntry(added, { name: `At ${minute}`, ...at(minute) }));
      await push(added, order === 'first' ? later! : earlier!);
      const reply = await push(order === 'first' ? earlier! : later!);
      expect(reply.results[0]!.status).toBe(order === 'first' ? 'superseded' : 'applied');
      expect(reply.records.map(({ entity }) => entity).sort()).toEqual(['conflict', 'site']);
      expect(await pulled()).toEqual([later!.payload]);
      expect(await pulled('conflict')).toMatchObject([
        { entityId: added.entityId, status: 'open', loser: earlier!.payload },
      ]);
    });

    it.each(['this release', 'the first release'])('merges by field with the revisions of %s', async (release) => {
      function revising(base: ChangeEntry, fields: object, minute: number) {
        const entry = editingEntry(base, { ...fields, ...at(minute) });
        const { id: version, entity, entityId } = entry;
        const changes = Object.entries(fields).map(([field, to]) => ({ field, from: base.payload[field], to }));
        const id = release === 'this release' ? revisionId(version, entity, entityId) : `random-${version}`;
        return {
          ...entry,
          carried: [addingEntry('revision', { id, version, entity, entityId, changes, ...at(minute) })],
        };
      }
      const added = addingEntry('area', { siteId: 'any', name: 'Jetty', zone: 1, environment: 'benign' });
      await push(added, revising(added, { name: 'Later', zone: 0 }, 2));
      const earlier = revising(added, { name: 'Earlier', environment: 'harsh' }, 1);
      expect(await statuses(earlier, revising(earlier, { tempClass: 'T4' }, 3))).toEqual(['superseded', 'applied']);
      expect(await pulled('area')).toMatchObject([{ name: 'Later', zone: 0, environment: 'harsh', tempClass: 'T4' }]);
      expect(await pulled('conflict')).toMatchObject([
        { status: 'open', fields: ['name'], loser: { name: 'Earlier' } },
      ]);
    });

    it('breaks a tie the same way in either order, and sees no conflict between equal edits', async () => {
      for (const versions of [
        ['a', 'b'],
        ['b', 'a'],
      ]) {
        const added = site();
        await push(added, ...versions.map((version) => editingEntry(added, { name: 'Mill', version })));
      }
      expect(await pulled()).toMatchObject([{ version: 'b' }, { version: 'b' }]);
      expect(await pulled('conflict')).toEqual([]);
    });

    it('clamps a future stamp, tells its sender, and lets an edit of it win with an earlier one', async () => {
      const added = addingEntry('site', { name: 'Terminal', updatedAt: '2999-01-01T00:00:00.000Z' });
      const { records, serverTime } = await push(added);
      expect(records).toEqual([{ entity: 'site', payload: { ...added.payload, updatedAt: serverTime } }]);
      const renamed = editingEntry(added, { name: 'Mill', ...at(1) });
      expect(await statuses(renamed)).toEqual(['applied']);
      expect([await pulled(), await pulled('conflict')]).toEqual([[renamed.payload], []]);
    });

    it('tells older and newer copies of a record from concurrent edits', async () => {
      const first = site();
      const second = editingEntry(first, { name: 'Second' });
      const third = editingEntry(second, { name: 'Third' });
      const copies = [first, third, second, third].map((entry, index) => ({
        ...entry,
        id: `copy-${index}`,
        baseVersion: null,
      }));
      expect(await statuses(...copies)).toEqual(['applied', 'applied', 'superseded', 'duplicate']);
      expect([await pulled(), await pulled('conflict')]).toEqual([[third.payload], []]);
    });

    it('rejects a bad entry whole, with its reason, and applies the others', async () => {
      const [good, misnamed] = [site(), { ...site(), entityId: 'another' }];
      const { results } = await push(site('Fine', [site('')]), good, misnamed);
      expect(results).toMatchObject([
        { status: 'rejected', reason: expect.stringContaining('“name” of the site') },
        { status: 'applied' },
        { status: 'rejected' },
      ]);
      expect(await pulled()).toEqual([good.payload]);
    });

    it('lets an inspection only be voided, and never undoes a void or reopens a fault', async () => {
      const fault = addingEntry('fault', { ...FAULT, severity: 'medium' });
      const made = addingEntry('inspection', INSPECTION, [fault]);
      const voided = editingEntry(made, { voided: { at: at(1).updatedAt, by: 'Engineer', reason: 'Wrong item' } });
      const closed = editingEntry(fault, { status: 'closed' });
      const forged = editingEntry(made, { result: 'pass' });
      expect(await statuses(made, forged, voided, closed)).toEqual(['applied', 'rejected', 'applied', 'applied']);
      const undoing = [editingEntry(voided, { voided: undefined, ...at(9) }), { ...made, id: 'resent' }];
      expect(await statuses(...undoing)).toEqual(['superseded', 'superseded']);
      expect([await pulled('inspection'), await pulled('fault')]).toEqual([[voided.payload], [closed.payload]]);
    });

    it('gives back any text, and fields that it does not know, exactly as they were sent', async () => {
      const added = addingEntry('site', { name: ` \0 \ud83d \n \\ " '); -- 😀 `, fromTheFuture: { list: [1, null] } });
      await push(added);
      expect(await pulled()).toEqual([added.payload]);
    });

    it('refuses the checkpoint of another register, and a token that it never gave, and stores nothing', async () => {
      const { registerId, token } = await push();
      const bytes = new Uint8Array([9]);
      const checkpoints = {
        'different-register': { registerId: 'other', token },
        restored: { registerId, token: 'lost' },
      };
      for (const [code, checkpoint] of Object.entries(checkpoints)) {
        await expect(backend.push(checkpoint, JSON.stringify([site()]))).rejects.toMatchObject({ status: 409, code });
        await expect(backend.pull(checkpoint)).rejects.toMatchObject({ status: 409, code });
        await expect(backend.putPhoto(checkpoint, sha256Hex(bytes), bytes)).rejects.toMatchObject({
          status: 409,
          code,
        });
      }
      await expect(backend.getPhoto(sha256Hex(bytes))).rejects.toMatchObject({ status: 404, code: 'photo-not-sent' });
      expect(await backend.pull({ since, registerId, token })).toMatchObject({ records: [], token });
    });

    it('stores a photo once, under its hash only, and counts that as a commit', async () => {
      const bytes = new Uint8Array([7, 255, 216, 0, 1]).subarray(1);
      const hash = sha256Hex(bytes);
      await expect(backend.putPhoto({}, hash, bytes.subarray(1))).rejects.toMatchObject({ code: 'photo-damaged' });
      const before = await push();
      const { token } = await backend.putPhoto({}, hash, bytes);
      expect(token).not.toBe(before.token);
      expect(await backend.putPhoto({ token }, hash, bytes)).toMatchObject({ token });
      expect(await backend.getPhoto(hash)).toEqual(bytes);
    });
  });
}

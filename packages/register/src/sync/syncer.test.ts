import { ApiError, checklistFor, REQUEST_TIMEOUT_MS, sha256Hex, type SyncBackend } from '@hei/shared';
import { describe, expect, it, vi } from 'vitest';
import * as app from '..';
import { storeRecords } from '../store/store-records';
import { addingEntry, addLot, addPlant, AGREED, allRecords, createMemoryBackend, inspect } from '../testing';
import { openTestDevice, syncInTurn, type TestDevice } from '../testing';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const YEAR = 365 * 86_400_000;
const NOTHING_UNSENT = { pending: 0, rejected: 0, photos: 0, drafts: 0 };
const equipmentOf = async (device: TestDevice, id: string) => (await app.getEquipmentDetail(device, id)).equipment;

async function twoDevices(count = 2) {
  const backend = createMemoryBackend();
  const [a, b] = [await openTestDevice(backend, 'Day shift'), await openTestDevice(backend, 'Night shift')];
  const plant = await addPlant(a, count);
  await syncInTurn(a, b);
  return { backend, a, b, plant, item: plant.items[0]! };
}

async function inspectWithPhoto(device: TestDevice, equipmentId: string, bytes: Uint8Array, photo = sha256Hex(bytes)) {
  await device.photos.write(photo, bytes);
  const checks = checklistFor(await equipmentOf(device, equipmentId), 'visual');
  const answers = Object.fromEntries(checks.map(({ id }) => [id, { answer: 'pass' as const, photo }]));
  await app.submitInspection(device, { id: device.newId(), equipmentId, grade: 'visual', answers, fromScan: false });
  return photo;
}

describe('a device', () => {
  it('Acceptance check 10: shows on B what A edited offline, without A downloading it again', async () => {
    const { backend, a, b, item } = await twoDevices();
    backend.failure = 'time-out';
    await app.updateEquipment(a, item, { description: 'Moved to the jetty' });
    expect((await a.syncNow()).problem?.kind).toBe('unreachable');

    backend.failure = undefined;
    const pull = vi.spyOn(backend, 'pull');
    await syncInTurn(a);
    expect(pull.mock.calls.filter(([{ limit }]) => limit !== 0)).toEqual([]);
    await syncInTurn(b);
    expect((await equipmentOf(b, item)).description).toBe('Moved to the jetty');
    expect(await allRecords(b)).toEqual(await allRecords(a));
  });

  it.each([
    ['time-out', 'unreachable'],
    ['401', 'signed-out'],
  ] as const)('Acceptance check 12: keeps an inspection as one pending change (%s)', async (failure, kind) => {
    const { backend, a, item } = await twoDevices();
    backend.failure = failure;
    await inspect(a, item, 'close', 'high');
    expect((await a.syncNow()).problem?.kind).toBe(kind);
    expect(await app.countUnsent(a)).toEqual({ ...NOTHING_UNSENT, pending: 1 });
    expect((await app.listWaitingChanges(a)).items).toMatchObject([
      { label: 'Inspection of E00 added', author: 'Day shift' },
    ]);
    backend.failure = undefined;
    expect((await a.syncNow()).problem).toBeUndefined();
    expect(await app.countUnsent(a)).toEqual(NOTHING_UNSENT);
  });

  it('keeps an edit made while a page is on its way, and then finds the conflict', async () => {
    const { backend, a, b, item } = await twoDevices();
    await app.updateEquipment(a, item, { description: 'From A' });
    await syncInTurn(a);
    const { pull } = backend;
    vi.spyOn(backend, 'pull').mockImplementationOnce(async (query) => {
      await app.updateEquipment(b, item, { description: 'From B' });
      return pull(query);
    });
    await syncInTurn(b);
    expect((await equipmentOf(b, item)).description).toBe('From B');
    await syncInTurn(b, a);
    expect((await app.countToSettle(a)).conflicts).toBe(1);
    expect(await allRecords(b)).toEqual(await allRecords(a));
  });

  it('takes back the stamp that the backend clamped, reports its clock, and corrects later stamps', async () => {
    const backend = createMemoryBackend(() => NOW);
    const ahead = await openTestDevice(backend, 'Day shift', () => NOW + YEAR);
    const { items } = await addPlant(ahead, 1);
    expect((await ahead.syncNow()).clockErrorMs! / YEAR).toBeCloseTo(1, 3);
    expect(Date.parse((await equipmentOf(ahead, items[0]!)).updatedAt)).toBeLessThanOrEqual(NOW);
    await app.updateEquipment(ahead, items[0]!, { likelihood: 1 }, AGREED);
    expect(Date.parse((await equipmentOf(ahead, items[0]!)).updatedAt)).toBeLessThan(NOW + 1000);
  });

  it('never pushes to a different register behind the same address', async () => {
    const { backend, a, item } = await twoDevices();
    const other = createMemoryBackend();
    Object.assign(backend, other);
    await app.deleteEquipment(a, item, AGREED);
    expect((await a.syncNow()).problem?.kind).toBe('different-register');
    expect((await other.pull({})).records).toEqual([]);
    expect((await app.countUnsent(a)).pending).toBe(1);
  });

  it('sends a backup with its own stamps, and a second time changes nothing', async () => {
    const source = await openTestDevice(createMemoryBackend(), 'Day shift');
    const { items } = await addPlant(source, 2);
    await app.updateEquipment(source, items[0]!, { likelihood: 1 }, AGREED);
    const backup = await allRecords(source);
    const backend = createMemoryBackend();
    const restore = async () => {
      const device = await openTestDevice(backend, 'Night shift');
      await device.write((tx) => storeRecords(tx, backup).then(() => app.queueStoredRecords(tx, backup)));
      await syncInTurn(device);
      return device;
    };
    const first = await restore();
    expect(await allRecords(first)).toEqual(backup);
    await app.updateEquipment(first, items[0]!, { likelihood: 5 });
    await syncInTurn(first);
    const expected = await allRecords(first);
    expect(await allRecords(await restore())).toEqual(expected);
  });
});

describe('photos', () => {
  it('download on first view, and heal a restore that lost nothing else', async () => {
    const { backend, a, b, item } = await twoDevices();
    const bytes = new Uint8Array([255, 216, 1]);
    const hash = await inspectWithPhoto(a, item, bytes);
    let restore = () => {};
    const { putPhoto } = backend;
    vi.spyOn(backend, 'putPhoto').mockImplementationOnce(
      (...sent) => ((restore = backend.backUp()), putPhoto(...sent)),
    );
    expect((await app.countUnsent(a)).photos).toBe(1);
    await syncInTurn(a);
    restore();
    await expect(b.fetchPhoto(hash)).rejects.toThrow('has not reached the backend');

    await syncInTurn(a, b);
    expect(await b.photos.has(hash)).toBe(false);
    await b.fetchPhoto(hash);
    expect(await b.photos.read(hash)).toEqual(bytes);
  });

  it('are sent again when a restore loses one that went ahead of its inspection', async () => {
    const { backend, a, b, item } = await twoDevices();
    const restore = backend.backUp();
    const { pull } = backend;
    let hash = '';
    vi.spyOn(backend, 'pull').mockImplementationOnce(async (query) => {
      hash = await inspectWithPhoto(a, item, new Uint8Array([4]));
      return pull(query);
    });
    await syncInTurn(a);
    expect(await app.countUnsent(a)).toEqual({ ...NOTHING_UNSENT, pending: 1 });
    restore();
    await syncInTurn(a);
    await b.fetchPhoto(hash);
    expect(await b.photos.has(hash)).toBe(true);
  });

  it('are checked by hash both ways, and a damaged one blocks no other', async () => {
    const { backend, a, b, item } = await twoDevices();
    await inspectWithPhoto(a, item, new Uint8Array([1]), 'f'.repeat(64));
    const sound = await inspectWithPhoto(a, item, new Uint8Array([2]));
    await syncInTurn(a);
    const [damaged] = (await app.listRejectedChanges(a)).items;
    expect(damaged).toMatchObject({ label: 'Inspection of E00: photo', reason: expect.stringContaining('damaged') });
    await app.retryChange(a, damaged!.id);
    expect(await app.countUnsent(a)).toEqual({ ...NOTHING_UNSENT, photos: 1 });
    await syncInTurn(a);
    await app.discardChange(a, damaged!.id);
    expect(await app.countUnsent(a)).toEqual(NOTHING_UNSENT);

    vi.spyOn(backend, 'getPhoto').mockResolvedValueOnce(new Uint8Array([3]));
    await expect(b.fetchPhoto(sound)).rejects.toThrow('damaged');
    expect(await b.photos.has(sound)).toBe(false);
    await b.fetchPhoto(sound);
  });
});

describe('on a slow link', () => {
  /** Time passes only while bytes travel. */
  function slowLink(bytesPerSecond: number) {
    let now = NOW;
    const fast = createMemoryBackend(() => now);
    const timeouts: number[] = [];
    const travel = (json: string, timeout = REQUEST_TIMEOUT_MS) => {
      const needed = (json.length / link.bytesPerSecond) * 1000;
      timeouts.push(timeout);
      now += Math.round(Math.min(needed, timeout));
      if (needed > timeout) throw new ApiError('unreachable', { code: 'timeout', message: 'Timed out.' });
    };
    const backend: SyncBackend = {
      ...fast,
      push: async (checkpoint, json, options) => (travel(json, options?.timeout), fast.push(checkpoint, json)),
      async pull(query, options) {
        const page = await fast.pull(query);
        travel(JSON.stringify(page), options?.timeout);
        return page;
      },
    };
    const link = { bytesPerSecond, fast, timeouts, open: (name: string) => openTestDevice(backend, name, () => now) };
    return link;
  }

  async function attemptsToSync(device: TestDevice) {
    let attempts = 1;
    while ((await device.syncNow()).problem && attempts < 30) attempts++;
    return attempts;
  }

  it('sends less at a time, and waits longer only for what cannot be divided', async () => {
    const link = slowLink(2000);
    const [a, b] = [await link.open('Day shift'), await link.open('Night shift')];
    const plant = await addPlant(a, 150);
    expect(await attemptsToSync(a)).toBeLessThan(5);
    expect(new Set(link.timeouts)).toEqual(new Set([REQUEST_TIMEOUT_MS]));

    await addLot(a, plant);
    expect(await attemptsToSync(a)).toBeLessThan(8);
    expect(await attemptsToSync(b)).toBeLessThan(15);
    expect(await allRecords(b)).toEqual(await allRecords(a));
  });

  it('keeps to the ordinary time-out while the link is dead', async () => {
    const link = slowLink(0);
    const device = await link.open('Day shift');
    await app.createSite(device, { name: 'Terminal' });
    expect(await attemptsToSync(device)).toBe(30);
    expect(new Set(link.timeouts)).toEqual(new Set([REQUEST_TIMEOUT_MS]));
  });

  it('shows progress, says that it is catching up, and resumes from its last page', async () => {
    const backend = createMemoryBackend();
    const entries = Array.from({ length: 1200 }, (_, index) => addingEntry('site', { name: `Site ${index}` }));
    await backend.push({}, JSON.stringify(entries));
    const device = await openTestDevice(backend, 'Day shift');
    const { pull } = backend;
    let progress;
    vi.spyOn(backend, 'pull')
      .mockImplementationOnce(pull)
      .mockImplementationOnce(async () => {
        await allRecords(device);
        progress = device.getStatus().progress;
        throw new ApiError('refused', { status: 503, code: 'database-down', message: 'Down.' });
      });
    expect(await device.syncNow()).toMatchObject({ catchingUp: true, lastSyncAt: undefined });
    expect(progress).toEqual({ done: 0, total: 1200 });
    expect(await allRecords(device)).toHaveLength(500);
    expect(await device.syncNow()).toMatchObject({ catchingUp: false, lastSyncAt: expect.any(String) });
    expect(await allRecords(device)).toHaveLength(1200);
  });
});

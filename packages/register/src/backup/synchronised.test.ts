import { describe, expect, it, vi } from 'vitest';
import { countToSettle, countUnsent, getEquipmentDetail, updateArea, updateEquipment } from '..';
import { createSyncer } from '../sync/syncer';
import { AGREED, allRecords, createMemoryBackend, type MemoryBackend } from '../testing';
import { backupOf, busyDevice, cachesOf, emptyDevice, restoreInto } from '../testing/test-backup';

let time = new Date('2027-01-06T13:00:00').getTime();
const clock = () => (time += 1);
const NOTHING = { pending: 0, rejected: 0, photos: 0, drafts: 0 };

async function join(backend: MemoryBackend) {
  const device = await emptyDevice({ keepsChangeLog: true, clock });
  const { syncNow, fetchPhoto } = createSyncer({ ...device, backend });
  const sync = async () => expect((await syncNow()).problem).toBeUndefined();
  const equipment = async (id: string) => (await getEquipmentDetail(device.register, id)).equipment;
  await sync();
  return { ...device, sync, fetchPhoto, equipment };
}

/** A Single Device register, moved to a backend by way of its backup. */
async function moved() {
  const source = await busyDevice({ clock });
  const { bytes } = await backupOf(source);
  const backend = createMemoryBackend(clock);
  const first = await join(backend);
  await restoreInto(first, bytes);
  await first.sync();
  return { source, bytes, backend, first, item: source.items[0]! };
}

describe('restoring in Synchronised mode', () => {
  it('gives a second device the same records, photos and due dates', async () => {
    const { source, backend, first } = await moved();
    expect(await countUnsent(first.register)).toEqual(NOTHING);
    const second = await join(backend);
    for (const hash of source.files.keys()) await second.fetchPhoto(hash);

    expect(await allRecords(second.register)).toEqual(await allRecords(source.register));
    expect(await cachesOf(second.register)).toEqual(await cachesOf(source.register));
    expect(second.files).toEqual(source.files);
  });

  it('duplicates nothing the second time', async () => {
    const { source, bytes, first } = await moved();
    const records = await allRecords(source.register);
    expect(await restoreInto(first, bytes)).toMatchObject({ restored: 0, disputed: 0, known: records.length });
    expect(await countUnsent(first.register)).toEqual(NOTHING);
    expect(await allRecords(first.register)).toEqual(records);
  });

  it('keeps the photos that the device already had when it is cancelled', async () => {
    const { source, bytes, first } = await moved();
    await expect(restoreInto(first, bytes, { signal: AbortSignal.abort() })).rejects.toThrow('Cancelled');
    expect(first.files).toEqual(source.files);
  });

  it('never replaces a newer record, even from a device that has not pulled it', async () => {
    const source = await busyDevice({ clock });
    const { bytes } = await backupOf(source);
    const backend = createMemoryBackend(clock);
    const [first, behind] = [await join(backend), await join(backend)];
    const item = source.items[0]!;
    await restoreInto(first, bytes);
    await updateEquipment(first.register, item, { description: 'Newer' });

    for (const device of [first, behind]) {
      await restoreInto(device, bytes);
      await device.sync();
      expect(await device.equipment(item)).toMatchObject({ description: 'Newer' });
      expect(await countToSettle(device.register)).toEqual({ rejected: 0, conflicts: 0, duplicates: 0 });
    }
    expect(await allRecords(behind.register)).toEqual(await allRecords(first.register));
  });

  it('takes a later version from a later backup, with no conflict', async () => {
    const { source, backend, first, item } = await moved();
    await updateEquipment(source.register, item, { description: 'Later' });
    await restoreInto(first, (await backupOf(source)).bytes);
    await first.sync();
    const second = await join(backend);
    expect(await second.equipment(item)).toMatchObject({ description: 'Later' });
    expect(await countToSettle(second.register)).toMatchObject({ conflicts: 0 });
  });

  it.each(['backup', 'backend'])('keeps one conflict when both were edited, the %s last', async (last) => {
    const { source, first, item } = await moved();
    for (const side of last === 'backup' ? ['backend', 'backup'] : ['backup', 'backend']) {
      time += 60_000;
      await updateEquipment((side === 'backup' ? source : first).register, item, { description: side });
    }
    const { bytes } = await backupOf(source);
    expect(await restoreInto(first, bytes)).toMatchObject({ disputed: 1 });
    await first.sync();
    await restoreInto(first, bytes);
    await first.sync();
    expect(await first.equipment(item)).toMatchObject({ description: last });
    expect(await countToSettle(first.register)).toMatchObject({ conflicts: 1, rejected: 0 });
  });

  it('merges edits of different fields, as a sync does', async () => {
    const { source, first, item } = await moved();
    const { areaId } = await first.equipment(item);
    await updateEquipment(source.register, item, { description: 'From the backup' });
    await updateEquipment(source.register, item, { model: 'M2' });
    await updateArea(source.register, areaId, { name: 'Renamed' });
    await updateEquipment(first.register, item, { circuit: 'DB-4' });
    await updateArea(first.register, areaId, { environment: 'harsh' }, AGREED);
    await first.sync();
    await restoreInto(first, (await backupOf(source)).bytes);
    await first.sync();
    expect(await getEquipmentDetail(first.register, item)).toMatchObject({
      equipment: { description: 'From the backup', model: 'M2', circuit: 'DB-4' },
      area: { name: 'Renamed', environment: 'harsh' },
    });
    expect(await countToSettle(first.register)).toMatchObject({ conflicts: 0, rejected: 0 });
  });

  it('uploads photos that a lost device had not sent with its inspections, also at the second try', async () => {
    const backend = createMemoryBackend(clock);
    const lost = await busyDevice({ keepsChangeLog: true, clock });
    const putPhoto = () => Promise.reject(new Error('Out of signal'));
    await createSyncer({ ...lost, backend: { ...backend, putPhoto } }).syncNow();
    const replacement = await join(backend);
    const { bytes: backup } = await backupOf(lost);
    const controller = new AbortController();
    const onProgress = () => replacement.files.size > 0 && controller.abort();
    await expect(restoreInto(replacement, backup, { onProgress, signal: controller.signal })).rejects.toThrow(
      'Cancelled',
    );
    expect(replacement.files.size).toBe(0);

    await restoreInto(replacement, backup);
    await replacement.sync();
    for (const [hash, bytes] of lost.files) expect(await backend.getPhoto(hash, {})).toEqual(bytes);
  });
});

describe('backing up in Synchronised mode', () => {
  it('downloads the photos that the device lacks, and counts them when it cannot', async () => {
    const { backend } = await moved();
    const second = await join(backend);
    const fetchPhoto = vi.fn(second.fetchPhoto);
    backend.failure = 'time-out';
    expect((await backupOf(second, { fetchPhoto })).saved).toMatchObject({ photos: 0, missingPhotos: 2 });
    expect(fetchPhoto).toHaveBeenCalledOnce();

    backend.failure = undefined;
    expect((await backupOf(second, { fetchPhoto })).saved).toMatchObject({ photos: 2, missingPhotos: 0 });
  });

  it('can be cancelled while a download hangs', async () => {
    const second = await join((await moved()).backend);
    const controller = new AbortController();
    const fetchPhoto = () => new Promise<void>(() => controller.abort());
    await expect(backupOf(second, { fetchPhoto, signal: controller.signal })).rejects.toThrow('Cancelled');
  });
});

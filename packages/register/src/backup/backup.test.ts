import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  checkBackup,
  createSite,
  generateSample,
  getRestoreObstacle,
  loadSamplePlant,
  restoreBackup,
  undoUnfinishedRestore,
  updateEquipment,
} from '..';
import { writeSetting } from '../database/settings';
import {
  addLot,
  addPlant,
  allRecords,
  createMemoryPhotoStore,
  inspect,
  openNodeDatabase,
  openTestRegister,
} from '../testing';
import { backupOf, busyDevice, cachesOf, emptyDevice, fileOf, restoreInto } from '../testing/test-backup';

describe('a backup', () => {
  it.each([1, 7, 1_000_000])('restores every record, photo and due date, read %i bytes at a time', async (size) => {
    const source = await busyDevice();
    const { bytes, saved } = await backupOf(source);
    expect(saved).toEqual({
      name: 'ex-inspection-2027-01-06.exbackup',
      photos: 2,
      missingPhotos: 0,
      isConfirmed: false,
    });

    const checked = await checkBackup(fileOf(bytes, size));
    expect(checked.summary).toMatchObject({ savedBy: 'Inspector', photos: 2, counts: { equipment: 9, fault: 1 } });
    const target = await emptyDevice();
    await restoreBackup(target.register, checked, target);

    const records = await allRecords(target.register);
    expect(records).toEqual(await allRecords(source.register));
    expect(new Set(records.map(({ entity }) => entity)).size).toBe(10);
    expect(JSON.stringify(records)).toContain('"fromNewerRelease":{"kept":"Überdruck 💥\\u0000\\ud800"}');
    expect(await cachesOf(target.register)).toEqual(await cachesOf(source.register));
    expect(target.files).toEqual(source.files);
  });

  it('holds no setting', async () => {
    const source = await busyDevice();
    await source.register.write(({ db }) => writeSetting(db, 'token', 'device-secret'));
    expect(Buffer.from((await backupOf(source)).bytes).includes('device-secret')).toBe(false);
  });

  it('is of one moment, and lets an edit made meanwhile through afterwards', async () => {
    const source = await busyDevice();
    const before = await allRecords(source.register);
    let edit: Promise<unknown> | undefined;
    const onProgress = () => (edit ??= updateEquipment(source.register, source.items[0]!, { description: 'Late' }));
    const { bytes } = await backupOf(source, { onProgress });
    await edit;

    const target = await emptyDevice();
    await restoreInto(target, bytes);
    expect(await allRecords(target.register)).toEqual(before);
    expect(await allRecords(source.register)).not.toEqual(before);
  });

  it('frees the register when it is cancelled or the disk fills', async () => {
    const source = await busyDevice();
    await expect(backupOf(source, { signal: AbortSignal.abort() })).rejects.toThrow('Cancelled');
    const save = async ({ chunks }) => {
      for await (const chunk of chunks) if (Buffer.from(chunk).includes('Tank farm')) throw new Error('Disk full');
    };
    await expect(backupOf(source, { save })).rejects.toThrow('Disk full');
    await expect(createSite(source.register, { name: 'Still working' })).resolves.toBeDefined();
  });

  it('streams a large register in small frames, with progress', async () => {
    const source = await emptyDevice();
    await addPlant(source.register, 600, { description: 'é'.repeat(4000) });
    const fractions: number[] = [];
    const { bytes, largestChunk } = await backupOf(source, { onProgress: ({ fraction }) => fractions.push(fraction) });
    expect(largestChunk).toBeLessThan(bytes.length / 4);
    expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);

    const target = await emptyDevice();
    expect(await restoreInto(target, bytes)).toMatchObject({ restored: 602 });
    expect(await cachesOf(target.register)).toEqual(await cachesOf(source.register));
  });

  it('restores many lots without reading all of their inspections at once', async () => {
    const source = await emptyDevice();
    const plant = await addPlant(source.register, 210);
    for (const item of plant.items) {
      await generateSample(source.register, await addLot(source.register, { ...plant, items: [item] }));
      await inspect(source.register, item, 'close');
    }
    const database = openNodeDatabase();
    const query = vi.spyOn(database, 'query');
    const target = await emptyDevice({ database });
    await restoreInto(target, (await backupOf(source)).bytes);

    expect(await cachesOf(target.register)).toEqual(await cachesOf(source.register));
    const replays = query.mock.calls.filter(([sql]) => sql.includes('JOIN cycle ON lotId'));
    expect(Math.max(...replays.map(([, [lotIds]]) => JSON.parse(lotIds).length))).toBe(20);
  });

  it('never takes sample data, and never restores into it', async () => {
    const sample = await emptyDevice();
    await loadSamplePlant(sample.register);
    await expect(backupOf(sample)).rejects.toThrow('only sample data');
    await expect(restoreInto(sample, (await backupOf(await busyDevice())).bytes)).rejects.toThrow('only sample data');
    expect(sample.files.size).toBe(0);
  });
});

describe('restoring in Single Device mode', () => {
  it('needs an empty register, so a second restore duplicates nothing', async () => {
    const { bytes } = await backupOf(await busyDevice());
    const used = await emptyDevice();
    await createSite(used.register, { name: 'Own site' });
    await expect(restoreInto(used, bytes)).rejects.toThrow('never held records');
    expect([(await allRecords(used.register)).length, used.files.size]).toEqual([1, 0]);

    const target = await emptyDevice();
    expect(await getRestoreObstacle(target.register)).toBeNull();
    await restoreInto(target, bytes);
    expect(await getRestoreObstacle(target.register)).toContain('never held records');
    await expect(restoreInto(target, bytes)).rejects.toThrow('never held records');
  });

  it('leaves no record or photo if it is killed at any frame', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'hei-restore-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    mkdirSync(`${folder}/live`);
    const target = await emptyDevice({ database: openNodeDatabase(`${folder}/live/db`) });
    // A cache this small makes SQLite write the open transaction to disk, as a large restore does.
    await target.register.read(({ db }) => db.exec('PRAGMA cache_size = 1'));
    const kills = [];
    const onProgress = () => {
      kills.push({ path: `${folder}/${kills.length}`, files: new Map(target.files) });
      cpSync(`${folder}/live`, kills.at(-1).path, { recursive: true });
    };
    await restoreInto(target, (await backupOf(await busyDevice())).bytes, { onProgress });

    // One for each frame, and then for each step of working out the due dates.
    expect(kills).toHaveLength(14 + 6);
    for (const { path, files } of kills) {
      const relaunched = await openTestRegister({ database: openNodeDatabase(`${path}/db`) });
      await undoUnfinishedRestore(relaunched, createMemoryPhotoStore(files));
      expect([await allRecords(relaunched), files.size]).toEqual([[], 0]);
      await relaunched.close();
    }
    await undoUnfinishedRestore(target.register, target.photos);
    expect(target.files.size).toBe(2);
  });

  it('keeps no record if a photo cannot be stored, and works at the next try', async () => {
    const source = await busyDevice();
    const { bytes } = await backupOf(source);
    const target = await emptyDevice();
    const photos = { ...target.photos, write: () => Promise.reject(new Error('Disk full')) };
    await expect(restoreInto(target, bytes, { photos })).rejects.toThrow('Disk full');
    expect(await allRecords(target.register)).toEqual([]);

    await restoreInto(target, bytes);
    expect(target.files).toEqual(source.files);
  });

  it('counts a photo that was lost or damaged on the old device, and stores no wrong bytes', async () => {
    const source = await busyDevice();
    const [lost, damaged] = [...source.files.keys()];
    source.files.delete(lost!);
    source.files.set(damaged!, Uint8Array.of(1));
    const target = await emptyDevice();
    expect(await restoreInto(target, (await backupOf(source)).bytes)).toMatchObject({ missingPhotos: 2 });
    expect(target.files.size).toBe(0);
  });
});

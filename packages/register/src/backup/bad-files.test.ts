import { setTimeout } from 'node:timers/promises';
import { MAX_MERGED_RECORD_LENGTH, type Refusal } from '@hei/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { checkBackup, createSite, restoreBackup } from '..';
import { storeRecords } from '../store/store-records';
import { addingEntry, allRecords } from '../testing';
import { backupOf, busyDevice, emptyDevice, fileOf } from '../testing/test-backup';
import { checkRecords, type RecordsFrame } from './check-records';
import { jsonFrame } from './frame-contents';
import { readFrames, writeFrames, type Frame } from './frames';

async function causeOf(bytes: Uint8Array | string) {
  return checkBackup(fileOf(Buffer.from(bytes))).then(
    () => 'accepted',
    (error: Refusal) => error.problems[0]!.code,
  );
}

describe('a bad backup file', () => {
  let small: Buffer;
  let full: Buffer;

  /** With sound checksums, as another program or release might write it. */
  async function rewritten(change: (frames: Frame[]) => Frame[]) {
    const frames: Frame[] = [];
    for await (const frame of readFrames(fileOf(full))) frames.push(frame);
    const parts: Uint8Array[] = [];
    const changed = (async function* () {
      yield* change(frames);
    })();
    for await (const part of writeFrames(changed)) parts.push(part);
    return Buffer.concat(parts);
  }

  beforeAll(async () => {
    const device = await emptyDevice();
    await createSite(device.register, { name: 'Terminal' });
    small = Buffer.from((await backupOf(device)).bytes);
    full = Buffer.from((await backupOf(await busyDevice())).bytes);
  });

  it('is called cut short wherever it is cut', async () => {
    expect(await causeOf(small)).toBe('accepted');
    for (let length = 0; length < small.length; length++) {
      expect(await causeOf(small.subarray(0, length))).toBe('truncated');
    }
  });

  it('is refused whichever bit is flipped', async () => {
    for (let bit = 0; bit < small.length * 8; bit++) {
      const bytes = Buffer.from(small);
      bytes[bit >> 3]! ^= 1 << (bit & 7);
      expect(await causeOf(bytes)).toMatch(/^(damaged|foreign|newer|truncated)$/);
    }
  });

  it('is called damaged if a photo changes, a frame is dropped, a length is absurd or more follows', async () => {
    const text = full.toString('latin1');
    const edits = [
      text.replace('JPEG of the gland', 'JPEG of the glanD'),
      text.replace(/^site \d+ \d+\n.*\n/m, ''),
      text.replace(/^site \d+/m, 'site 99999999999'),
      // A photo may be this long, and records may not.
      text.replace(/^site \d+/m, `site ${63 * 1024 * 1024}`),
      text + text,
    ];
    for (const edit of edits) expect(await causeOf(Buffer.from(edit, 'latin1'))).toBe('damaged');
  });

  it('is called foreign or newer when it is', async () => {
    expect(await causeOf('Tag,Zone\nP-1,1\n')).toBe('foreign');
    expect(await causeOf(new Uint8Array(100_000))).toBe('foreign');
    expect(await causeOf('EX-INSPECTION-BACKUP 3\nanything at all')).toBe('newer');
    expect(await causeOf(await rewritten((frames) => [jsonFrame('permit', '[]'), ...frames]))).toBe('newer');
  });

  it('has its records checked even when its checksums hold', async () => {
    const edit = (from: string, to: string) => (frames: Frame[]) =>
      frames.map(({ label, body }) => ({ label, body: Buffer.from(Buffer.from(body).toString().replace(from, to)) }));
    const badRisk = await rewritten(edit('"likelihood":3', '"likelihood":9'));
    await expect(checkBackup(fileOf(badRisk))).rejects.toThrow('equipment, field likelihood');
    expect(await causeOf(await rewritten(edit('[{', '[{{')))).toBe('damaged');
    expect(await causeOf(await rewritten((frames) => frames.slice(1)))).toBe('damaged');
  });

  it('is refused when a slow worker finds the bad record after the file has been read', async () => {
    const slow = (frame: RecordsFrame) => setTimeout(5, frame).then(checkRecords);
    const check = (bytes: Buffer) => checkBackup(fileOf(bytes), {}, [slow, slow, slow]);
    expect((await check(full)).summary).toEqual((await checkBackup(fileOf(full))).summary);
    const bad = await rewritten((frames) => [...frames.slice(0, -1), jsonFrame('site', '[{}]'), ...frames.slice(-1)]);
    await expect(check(bad)).rejects.toThrow('site, field id');
  });

  it('has a frame of millions of objects, or a record with an endless list, refused unread', async () => {
    const withSites = (json: string) => rewritten((frames) => [jsonFrame('site', json), ...frames]);
    expect(await causeOf(await withSites(`[${'{},'.repeat(2e6)}{}]`))).toBe('damaged');
    const endless = await withSites(JSON.stringify([{ knownWork: Array(1e6).fill(0) }]));
    await expect(checkBackup(fileOf(endless))).rejects.toThrow('site, field knownWork');
  });

  it('is not what comes of the longest record that a backend hands out, at the end of a full frame', async () => {
    const [device, target] = [await emptyDevice(), await emptyDevice()];
    const sites = ['a'.repeat(1_040_000), '気'.repeat(MAX_MERGED_RECORD_LENGTH - 400)].map((fromNewerRelease) =>
      addingEntry('site', { name: 'Terminal', fromNewerRelease }),
    );
    await device.register.write((tx) => storeRecords(tx, sites));
    await restoreBackup(target.register, await checkBackup(fileOf((await backupOf(device)).bytes)), target);
    expect(await allRecords(target.register)).toEqual(await allRecords(device.register));
  });

  it('changes nothing if it is swapped after its check', async () => {
    const checked = await checkBackup(fileOf(full));
    const swapped = fileOf(await rewritten((frames) => frames.filter(({ label }) => label !== 'equipment')));
    const target = await emptyDevice();
    await expect(restoreBackup(target.register, { ...checked, file: swapped }, target)).rejects.toThrow('changed');
    expect([await allRecords(target.register), target.files.size]).toEqual([[], 0]);
  });
});

import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { countUnsent } from '@hei/register';
import { allRecords } from '@hei/register/testing';
import { keyOf, type Conflict, type Envelope, type TypedRecord, type WrittenRecord } from '@hei/shared';
import type { Device } from './device';
import type { Ending } from './topic.types';
import { TOPICS } from './topics';
import type { World } from './world.types';

async function stateOf({ register, disk }: Device): Promise<object> {
  return {
    records: await allRecords(register),
    schedule: await disk.query('SELECT * FROM schedule ORDER BY id'),
    lots: await disk.query('SELECT * FROM lot_state ORDER BY id'),
  };
}

/** The newcomer has pulled everything from the start, so it stands for the server. */
async function checkAgreement(devices: Device[], newcomer: Device): Promise<void> {
  const expected = await stateOf(newcomer);
  for (const device of devices) {
    const { problem, catchingUp } = device.syncer.getStatus();
    const unsent = await countUnsent(device.register);
    assert.deepEqual(
      { problem, catchingUp, ...unsent },
      { problem: undefined, catchingUp: false, pending: 0, rejected: 0, photos: 0, drafts: 0 },
      `${device.name} did not finish its sync: ${JSON.stringify({ problem, catchingUp, ...unsent })}`,
    );
    assert.ok(isDeepStrictEqual(await stateOf(device), expected), `${device.name} differs from a new device.`);
  }
}

/** The server may pull a stamp back, and changes nothing else. */
const isVersion = (a: Envelope, b: Envelope): boolean =>
  isDeepStrictEqual({ ...a, updatedAt: 0 }, { ...b, updatedAt: 0 });

function contentOf({ version, lineage, updatedAt, updatedBy, ...content }: Envelope): object {
  return content;
}

function descends(version: WrittenRecord, from: WrittenRecord, versions: WrittenRecord[]): boolean {
  const base = versions.find(({ payload }) => payload.version === version.baseVersion);
  return base !== undefined && (base === from || descends(base, from, versions));
}

/** Every line of edits ends in the version that stands, in a conflict, or in a version just like a rival's. */
function checkEdits(key: string, versions: WrittenRecord[], final: Envelope, conflicts: Conflict[]): void {
  const rivalsOf = (one: WrittenRecord): WrittenRecord[] =>
    versions.filter((other) => other !== one && !descends(other, one, versions) && !descends(one, other, versions));

  for (const written of versions) {
    const { payload } = written;
    const conflict = conflicts.find(({ loser }) => isVersion(loser as Envelope, payload));
    const rivals = rivalsOf(written);
    assert.ok(!conflict || rivals.length > 0, `${key}: ${payload.version} is a conflict, though it had no rival.`);
    if (versions.some(({ baseVersion }) => baseVersion === payload.version)) {
      assert.notEqual(final.version, payload.version, `${key} went back to a version that had been edited.`);
      continue;
    }
    const hasTwin = rivals.some((rival) => isDeepStrictEqual(contentOf(rival.payload), contentOf(payload)));
    const isKept = isVersion(final, payload) || (conflict && !conflict.deleted) || hasTwin;
    assert.ok(isKept, `${key}: the edit ${payload.version} by ${payload.updatedBy} was overwritten with no conflict.`);
  }
}

function checkNothingLost({ ledger }: World, records: TypedRecord[]): void {
  const conflicts = records.flatMap(({ entity, payload }) => (entity === 'conflict' ? [payload] : []));
  const held = new Map(records.map((record) => [keyOf(record), record.payload]));
  for (const [key, versions] of ledger.versions) {
    const final = held.get(key);
    assert.ok(final, `${key} was lost.`);
    if (key.startsWith('checklist/') || key.startsWith('conflict/')) continue;
    const stands = versions.some(({ payload }) => isVersion(payload, final));
    assert.ok(stands, `${key} is not as anyone wrote it.`);
    checkEdits(key, versions, final, conflicts);
  }
  for (const record of records) {
    const key = keyOf(record);
    const byPerson = ledger.versions.has(key);
    if (record.entity !== 'conflict') assert.ok(byPerson, `${key} was made by nobody.`);
    else if (byPerson) assert.notEqual(record.payload.status, 'open', `${key} was settled, and is open again.`);
    else assert.ok(record.payload.status === 'open' || record.payload.deleted, `${key} was settled by nobody.`);
  }
}

export async function checkOutcome(world: World): Promise<void> {
  const { devices, ledger } = world;
  const newcomer = devices.at(-1) as Device;
  assert.deepEqual(ledger.violations, [], ledger.violations[0]);
  await checkAgreement(devices, newcomer);

  const records = await allRecords(newcomer.register);
  checkNothingLost(world, records);
  for (const [hash, bytes] of ledger.photos) {
    await assert.doesNotReject(newcomer.syncer.fetchPhoto(hash), `Photo ${hash} was lost.`);
    assert.deepEqual(await newcomer.photos.read(hash), bytes);
  }
  const all = ((entity) =>
    records.flatMap((record) => (record.entity === entity ? [record.payload] : []))) as Ending['all'];
  for (const topic of TOPICS) await topic.check?.({ world, device: newcomer, all });
}

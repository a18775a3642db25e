import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { countUnsent } from '@hei/register';
import { allRecords } from '@hei/register/testing';
import { photosOf } from '@hei/shared';
import { checkNothingLost } from './check-edits';
import type { Device } from './device';
import type { Ending } from './topic.types';
import { TOPICS } from './topics';
import type { World } from './world.types';

async function stateOf({ register, disk }: Device): Promise<Record<string, unknown[]>> {
  return {
    records: await allRecords(register),
    schedule: await disk.query('SELECT * FROM schedule ORDER BY id'),
    disputedDeletions: await disk.query('SELECT * FROM disputed_deletion ORDER BY 1, 2, 3'),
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
    for (const [part, rows] of Object.entries(await stateOf(device))) {
      const wanted = expected[part] ?? [];
      const at = [...rows, undefined].findIndex((row, index) => !isDeepStrictEqual(row, wanted[index]));
      assert.ok(at < 0, `${device.name} and a new device differ in ${part}: ${JSON.stringify([rows[at], wanted[at]])}`);
    }
  }
}

export async function checkOutcome(world: World): Promise<void> {
  const { devices, ledger } = world;
  const newcomer = devices.at(-1) as Device;
  assert.deepEqual(ledger.violations, [], ledger.violations[0]);
  await checkAgreement(devices, newcomer);

  const records = await allRecords(newcomer.register);
  checkNothingLost(world, records);
  for (const hash of new Set([...ledger.versions.values()].flat().flatMap(photosOf))) {
    await assert.doesNotReject(newcomer.syncer.fetchPhoto(hash), `Photo ${hash} was lost.`);
    assert.deepEqual(await newcomer.photos.read(hash), ledger.photos.get(hash));
  }
  const all = ((entity) =>
    records.flatMap((record) => (record.entity === entity ? [record.payload] : []))) as Ending['all'];
  for (const topic of TOPICS) await topic.check?.({ world, device: newcomer, all });
}

import { expect, test } from 'vitest';
import { updateEquipment } from '../commands/equipment';
import { createSite } from '../commands/places';
import { backupOf, busyDevice, emptyDevice, fileOf, restoreInto } from '../testing/test-backup';
import { checkBackup } from './check-backup';
import { getBackupStatus } from './last-backup';
import { restoreBackup } from './restore-backup';

/** A folder that gives back `alter` of what was written to it. */
const folder = (alter) => ({
  async save({ chunks, verify }) {
    const parts = [];
    for await (const chunk of chunks) parts.push(chunk);
    await verify(fileOf(alter(Buffer.concat(parts))));
    return 'kept';
  },
});

test('the last backup is remembered, with the records and edits made since', async () => {
  const device = await busyDevice();
  const { register, items } = device;
  expect((await getBackupStatus(register)).changesSince).toBeGreaterThan(items.length);
  await backupOf(
    device,
    folder((bytes) => bytes),
  );
  expect(await getBackupStatus(register)).toMatchObject({ last: { isConfirmed: true }, changesSince: 0 });
  await createSite(register, { name: 'Jetty' });
  await updateEquipment(register, items[0], { description: 'Pump' });
  expect(await getBackupStatus(register)).toMatchObject({ changesSince: 2 });

  const other = await emptyDevice();
  await restoreInto(other, (await backupOf(device)).bytes);
  const { last } = await getBackupStatus(register);
  expect(last.isConfirmed).toBe(false);
  expect(await getBackupStatus(other.register)).toMatchObject({ last: { savedAt: last.savedAt }, changesSince: 0 });
});

test.each([
  ['is cut short', folder((bytes) => bytes.subarray(0, -1)), 'did not read back'],
  ['is altered', folder((bytes) => bytes.fill(0, 500, 510)), 'did not read back'],
  ['is cancelled', { save: async () => 'cancelled' }, 'Cancelled'],
])('a backup that %s does not count as saved', async (_, options, message) => {
  const device = await busyDevice();
  await expect(backupOf(device, options)).rejects.toThrow(message);
  expect((await getBackupStatus(device.register)).last).toBeUndefined();
});

test('a chosen file that has since gone is named as that', async () => {
  const file = fileOf((await backupOf(await busyDevice())).bytes);
  const checked = await checkBackup(file);
  file.chunks = async function* () {
    yield Promise.reject(new Error('NotFoundError'));
  };
  const { register, photos } = await emptyDevice();
  await expect(restoreBackup(register, checked, { photos })).rejects.toThrow('can no longer be read');
});

import { expect, test } from 'vitest';
import { updateEquipment } from '../commands/equipment';
import { countUnsent, listRejectedChanges, retryChange } from '../index';
import { addLoosePhoto } from '../photos/loose-photos';
import { syncInTurn, twoDevices } from '../testing';
import { backupOf, busyDevice, emptyDevice } from '../testing/test-backup';

const JPEG = new Uint8Array([1, 2, 3]);

test('SQLite asks an Apple device for a full flush', async () => {
  const { register } = await emptyDevice();
  expect(await register.read(({ db }) => db.query('PRAGMA fullfsync'))).toEqual([{ fullfsync: 1 }]);
});

test.each([0, 20])('a photo left as %i zeros is counted as missing from a backup', async (length) => {
  const device = await busyDevice();
  device.files.set([...device.files.keys()][0], new Uint8Array(length));
  expect((await backupOf(device)).saved).toMatchObject({ photos: 1, missingPhotos: 1 });
});

test('a spoiled photo is listed and not sent, and is replaced from wherever a sound copy is', async () => {
  const { a, b, item } = await twoDevices();
  const photo = await addLoosePhoto(a, a.photos, JPEG);
  await updateEquipment(a, item, { photo });
  await a.photos.write(photo, new Uint8Array());
  await syncInTurn(a, b);
  expect((await listRejectedChanges(a)).items).toMatchObject([{ reason: expect.stringContaining('power cut') }]);
  expect(await countUnsent(a)).toMatchObject({ pending: 0 });

  await addLoosePhoto(a, a.photos, JPEG);
  await retryChange(a, photo);
  await syncInTurn(a);
  await b.photos.write(photo, new Uint8Array(3));
  await b.fetchPhoto(photo);
  expect(await b.photos.read(photo)).toEqual(JPEG);
});

import { checklistFor } from '@hei/shared';
import { expect, it } from 'vitest';
import { discardDraft, saveDraft } from '../commands/drafts';
import { submitInspection } from '../commands/inspections';
import { requireRecord } from '../store/read-records';
import { addPlant, backupOf, createMemoryPhotoStore, openTestRegister, restoreInto } from '../testing';
import { addLoosePhoto, removeAbandonedPhotos } from './loose-photos';

it('removes the photos that were replaced or discarded, and none that a draft or an inspection names', async () => {
  const [register, files] = [await openTestRegister(), new Map()];
  const photos = createMemoryPhotoStore(files);
  const { items } = await addPlant(register, 3);
  const take = (byte) => addLoosePhoto(register, photos, Uint8Array.of(byte));
  async function form(equipmentId, photo) {
    const equipment = await register.read(({ db }) => requireRecord(db, 'equipment', equipmentId));
    const answers = checklistFor(equipment, 'visual').map(({ id }) => [id, { answer: 'pass', photo }]);
    return {
      id: `of-${equipmentId}`,
      equipmentId,
      grade: 'visual',
      fromScan: false,
      answers: Object.fromEntries(answers),
    };
  }

  const [submitted, drafted, discarded] = [await take(1), await take(2), await take(3)];
  await take(4);
  await submitInspection(register, await form(items[0], submitted));
  await take(1);
  await saveDraft(register, await form(items[1], drafted));
  await saveDraft(register, await form(items[2], discarded));
  await discardDraft(register, items[2]);
  await removeAbandonedPhotos(register, photos);
  expect([...files.keys()]).toEqual([submitted, drafted]);

  await discardDraft(register, items[1]);
  await removeAbandonedPhotos(register, photos);
  expect([...files.keys()]).toEqual([submitted]);

  const other = { register: await openTestRegister(), photos: createMemoryPhotoStore() };
  await addLoosePhoto(other.register, other.photos, Uint8Array.of(1));
  await restoreInto(other, (await backupOf({ register, photos })).bytes);
  await removeAbandonedPhotos(other.register, other.photos);
  expect(await other.photos.has(submitted)).toBe(true);
});

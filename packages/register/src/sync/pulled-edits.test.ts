import { expect, test } from 'vitest';
import { updateEquipment } from '..';
import { addPlant, createMemoryBackend, openTestDevice, syncInTurn } from '../testing';
import { cacheContents } from '../testing/cache-contents';

test('pulled edits leave the caches as on the device that made them, whichever edit of an item came last', async () => {
  const backend = createMemoryBackend();
  const [a, b] = [await openTestDevice(backend, 'Day shift'), await openTestDevice(backend, 'Night shift')];
  const { items } = await addPlant(a, 3);
  await syncInTurn(a, b);
  const before = await cacheContents(b);

  await updateEquipment(a, items[0], { likelihood: 5, consequence: 5 });
  await updateEquipment(a, items[1], { tagNo: 'P-99' });
  for (const id of items) await updateEquipment(a, id, { description: 'Moved to the jetty' });
  await syncInTurn(a, b);

  const after = await cacheContents(b);
  expect(after.schedule.filter((row) => !before.schedule.includes(row))).toHaveLength(2);
  expect(after).toEqual(await cacheContents(a));
});

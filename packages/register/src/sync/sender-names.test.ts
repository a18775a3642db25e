import { expect, test, vi } from 'vitest';
import { ItemRefresh } from '../schedule/refresh-items';
import { addPlant, allRecords, createMemoryBackend, inspect, openTestDevice, syncInTurn } from '../testing';
import { cacheContents } from '../testing/cache-contents';

test('work that someone else sends takes their name, and no due date is worked out again', async () => {
  let now = Date.parse('2027-01-06T12:00:00');
  const clock = () => (now += 100);
  const backend = createMemoryBackend(clock).as({ id: 'tenant:relief', name: 'Relief', role: 'Engineer' });
  const [a, b] = [
    await openTestDevice(backend, 'Day shift', clock),
    await openTestDevice(backend, 'Night shift', clock),
  ];
  const { items } = await addPlant(a, 3);
  await inspect(a, items[0], 'close', 'high');

  const refresh = vi.spyOn(ItemRefresh.prototype, 'refresh');
  await syncInTurn(a);
  expect(refresh.mock.calls.flat(2)).toEqual([]);
  refresh.mockRestore();

  await syncInTurn(b);
  expect(new Set((await allRecords(a)).map(({ payload }) => payload.sentBy))).toEqual(new Set(['Relief']));
  expect(await allRecords(a)).toEqual(await allRecords(b));
  expect(await cacheContents(a)).toEqual(await cacheContents(b));
});

import { text } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { listPackWarnings, overdueReportCsv, registerTable, updateEquipment } from '..';
import { BacklogPass } from '../schedule/backlog';
import { addPlant, createMemoryBackend, inspect, openTestDevice, syncInTurn } from '../testing';
import { cacheContents } from '../testing/cache-contents';

test('a device that holds every page, but has not worked out their due dates, does not pass as up to date', async () => {
  const backend = createMemoryBackend();
  const a = await openTestDevice(backend, 'Day shift');
  const b = await openTestDevice(
    { ...backend, pull: (query, options) => backend.pull({ ...query, limit: 2 }, options) },
    'Night shift',
  );
  const { items } = await addPlant(a, 3);
  await inspect(a, items[0], 'close', 'high');
  await syncInTurn(a);
  vi.spyOn(BacklogPass.prototype, 'step').mockImplementationOnce(async ({ db }) => {
    // As happens every few seconds in a long sync.
    await db.exec('COMMIT');
    throw new Error('disk full');
  });
  await expect(syncInTurn(b)).rejects.toThrow('disk full');
  expect(b.getStatus().catchingUp).toBe(true);
  expect(await listPackWarnings(b)).toEqual(['This device has not yet received the whole register.']);
  for (const file of [overdueReportCsv(b), (await registerTable(b)).batches])
    await expect(text(file)).rejects.toThrow('still working out its due dates');

  await updateEquipment(b, items[1], { description: 'Moved to the jetty' });
  await syncInTurn(b, a);
  expect(await cacheContents(b)).toEqual(await cacheContents(a));
  expect(await listPackWarnings(b)).toEqual([]);
});

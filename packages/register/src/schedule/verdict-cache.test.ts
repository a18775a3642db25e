import { expect, test } from 'vitest';
import { getEquipmentDetail, updateEquipment } from '..';
import { AGREED, inspect, listedDue, syncInTurn, twoDevices } from '../testing';
import { cacheContents } from '../testing/cache-contents';

test('cached verdicts are not used where a conflict is over a date that they rest on', async () => {
  const { a, b, item } = await twoDevices();
  for (let count = 0; count < 3; count++) await inspect(a, item, 'close');
  await syncInTurn(a, b);
  await updateEquipment(a, item, { enteredDetailedAt: '2020-01-06' }, AGREED);
  await updateEquipment(b, item, { enteredDetailedAt: '2025-06-01' }, AGREED);
  expect((await cacheContents(b)).item_verdicts).toHaveLength(1);
  await syncInTurn(b, a, b);

  const { equipment, due } = await getEquipmentDetail(b, item);
  expect([equipment.enteredDetailedAt, due.status]).toEqual(['2025-06-01', 'overdue']);
  expect(due).toMatchObject(await listedDue(b, item));
});

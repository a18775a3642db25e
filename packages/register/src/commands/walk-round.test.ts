import { beforeEach, expect, it } from 'vitest';
import * as api from '..';
import { addPlant, AGREED, inspect, openTestRegister } from '../testing';

let register, plant, items;
const round = () => api.getWalkRound(register);
const next = async () => (await round()).next?.tagNo;

beforeEach(async () => {
  register = await openTestRegister();
  plant = await addPlant(register, 6);
  ({ items } = plant);
});

it('steps through what is due, goes on from a scanned item, and sums up', async () => {
  await inspect(register, items[5], 'close');
  await api.startWalkRound(register, 'Tank farm', await api.listDueIds(register, { areaId: plant.areaId }));
  expect(await round()).toMatchObject({ total: 5, next: { tagNo: 'E00' } });

  register.setToday('2027-01-07');
  await api.passOverStop(register, items[0], 'skipped');
  await inspect(register, items[2], 'close', 'high');
  expect(await next()).toBe('E03');
  await api.passOverStop(register, items[2], 'skipped');
  await inspect(register, items[5], 'close');
  expect(await next()).toBe('E03');
  await inspect(register, items[3], 'visual');
  await api.passOverStop(register, items[4], 'missed');
  await api.replaceUnit(register, items[1], { protection: ['d'], epl: 'Gb' }, AGREED);
  expect(await next()).toBe('E01');
  await api.updateEquipment(register, items[1], { status: 'removed' }, AGREED);

  expect(await next()).toBeUndefined();
  expect((await round()).counts).toEqual({ skipped: 1, fail: 1, pass: 1, 'not-counted': 1, missed: 1, 'not-due': 1 });
  expect((await api.listWalkStops(register, 'fail')).items).toMatchObject([{ tagNo: 'E02', worstFault: 'high' }]);
  await api.revisitSkippedStops(register);
  expect(await next()).toBe('E00');
});

it('walks any list in its order, takes a voided item back, and is one person’s', async () => {
  await api.startWalkRound(register, 'Pack', [items[3], items[1], items[3]]);
  const id = await inspect(register, items[3], 'close');
  expect(await next()).toBe('E01');
  await api.voidInspection(register, id, 'Wrong item');
  await expect(api.startWalkRound(register, 'Empty', [])).rejects.toThrow('Nothing here');
  expect(await round()).toMatchObject({ name: 'Pack', waiting: 2, next: { tagNo: 'E03' } });

  await api.setPerson(register, { id: 'night', name: 'Night shift', role: 'Inspector' });
  expect(await round()).toBeNull();
});

it('lists an item that could not be inspected once, until an inspection counts or the unit goes', async () => {
  const listed = async () =>
    (await api.listMissedItems(register, null)).items.map(
      ({ equipment, visit }) => `${equipment.tagNo} ${visit.reason}`,
    );
  await inspect(register, items[4], 'close');
  for (const equipmentId of items.slice(0, 5)) await api.recordNoAccess(register, { equipmentId, reason: 'no-access' });
  await api.recordNoAccess(register, { equipmentId: items[0], reason: 'cannot-isolate' });
  await inspect(register, items[0], 'visual');
  await inspect(register, items[1], 'close');
  await api.replaceUnit(register, items[2], { protection: ['d'], epl: 'Gb' }, AGREED);
  await api.updateEquipment(register, items[3], { status: 'removed' }, AGREED);
  expect(await listed()).toEqual(['E00 cannot-isolate', 'E04 no-access']);
  expect(await api.countMissedItems(register)).toBe(2);
});

import { describe, expect, it } from 'vitest';
import { generateSample } from '../commands/cycles';
import { createEquipment, updateEquipment } from '../commands/equipment';
import { recordNoAccess } from '../commands/no-access';
import { voidInspection } from '../commands/voids';
import { listEquipment, listEquipmentIds } from '../queries/equipment-list';
import { getInspectionForm } from '../queries/inspection-form';
import { listDueIds } from '../queries/walk-round';
import { rebuildCaches } from '../schedule/rebuild-caches';
import { planHistoryMove } from '../sync/move-histories';
import { commit } from '../store/commit';
import { AGREED } from '../testing/agreed';
import { backupOf, emptyDevice, restoreInto } from '../testing/test-backup';
import { syncInTurn } from '../testing/test-device';
import { addLot, addPlant } from '../testing/test-plant';
import { equipmentInput, inspect } from '../testing/test-register';
import { twoDevices } from '../testing/two-devices';
import { deferInspections, endDeferral, getDeferrals } from './deferrals';
import { setPerson } from '../commands/person';
import { getWorkPack, listInspectorNames, listMyWork, listWorkPacks } from './pack-progress';
import { createWorkPack, deleteWorkPack, previewWorkPack, updateWorkPack } from './work-packs';

const PACK = { name: 'January', finishBy: '2027-01-31', inspector: 'night  SHIFT' };
const DEFERRAL = { reason: 'Cannot isolate', precautions: 'Weekly gas tests', until: '2027-03-31' };
const OVERDUE = { enteredDetailedAt: '2024-06-01' };

async function plantOf(count, fields) {
  const device = await emptyDevice();
  return { ...device, ...(await addPlant(device.register, count, fields)) };
}
const dues = async (register) => (await listEquipment(register, {})).items.map(({ due }) => due);
const deferred = (register) => listEquipmentIds(register, { deferred: true });

describe('a work pack', () => {
  it('moves no date, and takes its progress from the inspections that count', async () => {
    const { register, items } = await plantOf(6);
    await inspect(register, items[0], 'close');
    const before = await dues(register);
    const packId = await createWorkPack(register, PACK, items);
    expect(await dues(register)).toEqual(before);

    const passed = await inspect(register, items[1], 'close');
    await inspect(register, items[2], 'close', 'low');
    await inspect(register, items[3], 'visual');
    await recordNoAccess(register, { equipmentId: items[4], reason: 'no-access' });
    await updateEquipment(register, items[5], { status: 'removed' }, AGREED);
    const progress = { waiting: 3, done: 2, failed: 1, missed: 1, outOfService: 1, status: 'open' };
    expect(await getWorkPack(register, packId)).toMatchObject(progress);
    expect(await listDueIds(register, { packId, packPart: 'waiting' })).toEqual([items[0], items[3], items[4]]);
    expect(await previewWorkPack(register, items)).toMatchObject({ alreadyPacked: 3, unsampled: 0 });

    await voidInspection(register, passed, 'Wrong item');
    register.setToday('2027-02-01');
    expect(await getWorkPack(register, packId)).toMatchObject({ waiting: 4, done: 1, status: 'late' });
  });

  it('for a shutdown counts only a Detailed made from its first day, and asks for one', async () => {
    const { register, items } = await plantOf(1);
    const id = await createWorkPack(register, { ...PACK, grade: 'detailed', countsFrom: '2027-01-20' }, items);
    await inspect(register, items[0], 'detailed');
    expect((await getInspectionForm(register, items[0])).pack).toBeUndefined();
    register.setToday('2027-01-20');
    await inspect(register, items[0], 'close');
    expect((await getInspectionForm(register, items[0])).pack).toEqual({ name: 'January', grade: 'detailed' });
    await inspect(register, items[0], 'detailed');
    expect((await listWorkPacks(register, 'open')).items).toEqual([]);
    expect((await listWorkPacks(register, 'done')).items).toMatchObject([{ id, status: 'done' }]);
  });

  it('stops waiting for the members that a clean sample covers', async () => {
    const plant = await plantOf(5);
    const { register, items } = plant;
    const lotId = await addLot(register, plant);
    expect((await previewWorkPack(register, items)).unsampled).toBe(5);
    const id = await createWorkPack(register, PACK, items);
    for (const pick of await generateSample(register, lotId)) await inspect(register, pick, 'close');
    expect(await getWorkPack(register, id)).toMatchObject({ done: 1, covered: 4, status: 'done' });
    expect(await getWorkPack(register, await createWorkPack(register, PACK, items))).toMatchObject({ waiting: 5 });
  });

  it('asks for no sample where every due member needs inspecting anyway', async () => {
    const plant = await plantOf(5, { enteredDetailedAt: undefined });
    await addLot(plant.register, plant);
    expect((await previewWorkPack(plant.register, plant.items)).unsampled).toBe(0);
  });

  it('refuses a past date, no inspector and no items', async () => {
    const { register, items } = await plantOf(1);
    await expect(createWorkPack(register, { ...PACK, finishBy: '2027-01-05' }, items)).rejects.toThrow('later day');
    await expect(createWorkPack(register, { ...PACK, inspector: ' ' }, items)).rejects.toMatchObject({
      problems: [{ field: 'inspector' }],
    });
    await expect(createWorkPack(register, PACK, ['unknown'])).rejects.toThrow('in service');
  });

  it.each(['équipe  NUIT', 'Equipe Nuit', 'Nuit, Equipe'])(
    'for “%s” reaches whoever signs in as “Nuit, Équipe”',
    async (inspector) => {
      const { register, items } = await plantOf(1);
      const id = await createWorkPack(register, { ...PACK, inspector }, items);
      await setPerson(register, { id: 'night', name: 'Nuit, Équipe', role: 'inspector' });
      expect(await listMyWork(register)).toMatchObject([{ id }]);
      await setPerson(register, { id: 'day', name: 'Jour, Équipe', role: 'inspector' });
      expect(await listMyWork(register)).toEqual([]);
    },
  );

  it('reaches its inspector’s phone, and its progress comes back', async () => {
    const { a, b, plant, item } = await twoDevices();
    const id = await createWorkPack(a, PACK, plant.items);
    await syncInTurn(a, b);
    expect([await listMyWork(a), await listMyWork(b)]).toMatchObject([[], [{ id, waiting: 2 }]]);
    await inspect(b, item, 'close');
    await updateWorkPack(a, id, { inspector: 'Day shift' });
    await syncInTurn(a, b, a);
    expect([await listMyWork(a), await listMyWork(b)]).toMatchObject([[{ id, done: 1 }], []]);
    expect(await listInspectorNames(a)).toEqual(['Day shift', 'Night shift']);
    await deleteWorkPack(a, id);
    await syncInTurn(a, b);
    expect(await getWorkPack(b, id)).toBeNull();
  });
});

describe('a deferral', () => {
  it('leaves the item overdue, and shows until its last day, a counting inspection or its ending', async () => {
    const { register, items } = await plantOf(3, OVERDUE);
    const before = await dues(register);
    await deferInspections(register, items, DEFERRAL);
    expect(await dues(register)).toEqual(before);
    expect((await listEquipment(register, { due: 'overdue' })).items).toMatchObject(
      items.map(() => ({ deferral: DEFERRAL })),
    );

    await inspect(register, items[0], 'visual');
    const made = await inspect(register, items[1], 'close');
    await endDeferral(register, (await getDeferrals(register, items[2])).current.id);
    expect(await deferred(register)).toEqual([items[0]]);
    await voidInspection(register, made, 'Wrong item');
    register.setToday('2027-03-31');
    expect(await deferred(register)).toEqual([items[0], items[1]]);
    register.setToday('2027-04-01');
    expect(await listEquipmentIds(register, { deferred: false })).toEqual(items);
    expect(await getDeferrals(register, items[0])).toMatchObject({ current: undefined, earlier: [DEFERRAL] });
  });

  it('refuses missing precautions, a date that is past or far off, and an item that is not due by then', async () => {
    const { register, items } = await plantOf(1, { enteredDetailedAt: '2026-01-01' });
    const defer = (fields) => deferInspections(register, items, { ...DEFERRAL, ...fields });
    await expect(defer({ precautions: '' })).rejects.toMatchObject({ problems: [{ field: 'precautions' }] });
    await expect(defer({ until: '2027-01-05' })).rejects.toThrow('later day');
    await expect(defer({ until: '2072-01-05' })).rejects.toThrow('within 36 months');
    await expect(defer({})).rejects.toThrow('E00 is not due until 1 Jan 2028');
  });
});

it('keeps packs and deferrals through a backup and a rebuild of the caches', async () => {
  const device = await plantOf(2, OVERDUE);
  const { register, items } = device;
  const id = await createWorkPack(register, PACK, items);
  await deferInspections(register, items, DEFERRAL);
  await inspect(register, items[0], 'close');
  const other = await emptyDevice();
  await restoreInto(other, (await backupOf(device)).bytes);
  await register.write(rebuildCaches);
  for (const one of [register, other.register]) {
    expect(await getWorkPack(one, id)).toMatchObject({ done: 1, waiting: 1 });
    expect(await deferred(one)).toEqual([items[1]]);
  }
});

it('moves a duplicate’s pack and deferral to the item that is kept, on every device', async () => {
  const { a, b, plant, item } = await twoDevices(1, OVERDUE);
  const spare = await createEquipment(a, equipmentInput(plant.areaId, 'Spare', OVERDUE));
  const packId = await createWorkPack(a, PACK, [spare]);
  await deferInspections(a, [spare], DEFERRAL);
  await syncInTurn(a, b);
  expect(await deferred(b)).toEqual([spare]);
  await a.write(async (tx) => commit(tx, [await planHistoryMove(tx, new Map([[spare, item]]))]));
  await syncInTurn(a, b);
  expect([await deferred(b), await listEquipmentIds(b, { packId })]).toEqual([[item], [item]]);
});

import { expect, it } from 'vitest';
import * as app from '..';
import { addLot, AGREED, allRecords, equipmentInput, inspect, listedDue, syncInTurn, twoDevices } from '../testing';

const listed = async (device) => (await app.listDuplicates(device)).items.map(({ kind, value }) => `${kind} ${value}`);

it('lists duplicates made offline until one of the items is corrected', async () => {
  const { a, b, plant } = await twoDevices();
  const rfidUid = 'E004015000000001';
  const elsewhere = await app.createSite(a, { name: 'Mill' });
  const areaId = await app.createArea(a, { siteId: elsewhere, name: 'Silo', zone: 1, environment: 'benign' });
  await app.createEquipment(a, equipmentInput(areaId, 'P-1'));
  await app.createEquipment(a, equipmentInput(plant.areaId, 'P-1', { rfidUid }));
  const second = await app.createEquipment(b, equipmentInput(plant.areaId, 'p-1', { rfidUid }));
  await syncInTurn(a, b);
  expect(await listed(b)).toEqual([`rfidUid ${rfidUid}`, 'tagNo P-1']);
  await app.updateEquipment(b, second, { tagNo: 'P-2' });
  expect(await listed(b)).toEqual([`rfidUid ${rfidUid}`]);
  expect((await app.countToSettle(b)).duplicates).toBe(1);
});

it('merges a site that two devices added, with its areas, items and histories', async () => {
  const { a, b, plant } = await twoDevices(0);
  async function addMill(device, serial) {
    const siteId = await app.createSite(device, { name: 'Mill' });
    const areaId = await app.createArea(device, { siteId, name: 'Silo', zone: 1, environment: 'benign' });
    const item = await app.createEquipment(device, equipmentInput(areaId, 'M-1'));
    await app.createEquipment(device, equipmentInput(areaId, 'M-2', { serial }));
    const defects = [{ description: 'Cracked glass', severity: 'low' }];
    await app.enterPastInspection(device, item, { day: '2026-03-01', grade: 'detailed', defects });
    return { siteId, item };
  }
  const [kept, spare] = [await addMill(a, 'S1'), await addMill(b, 'S2')];
  await app.createArea(b, { siteId: spare.siteId, name: 'Dryer', zone: 2, environment: 'benign' });
  await inspect(b, spare.item, 'close', 'high');
  await syncInTurn(a, b, a);
  expect(await listed(a)).toEqual(['site Mill']);

  await app.mergeDuplicates(a, 'site', kept.siteId, [kept.siteId, spare.siteId]);
  await syncInTurn(a, b);
  expect(await allRecords(b)).toEqual(await allRecords(a));
  expect(await app.countToSettle(a)).toEqual({ rejected: 0, conflicts: 0, duplicates: 1 });
  expect(await listed(b)).toEqual(['tagNo M-2']);
  expect((await app.listAreaChoices(b)).map(({ name, siteId }) => [name, siteId])).toEqual([
    ['Dryer', kept.siteId],
    ['Silo', kept.siteId],
    ['Tank farm', plant.siteId],
  ]);
  const { inspections, openFaults } = await app.getEquipmentDetail(b, kept.item);
  expect(inspections.map(({ performedOn }) => performedOn)).toEqual(['2027-01-06', '2026-03-01']);
  expect(openFaults.map(({ severity }) => severity)).toEqual(['high', 'low']);
  expect((await app.getHomeCounts(b)).openFaults).toBe(2);
  const { lapses } = await app.auditCompetence(b, { from: '2027-01-06', to: '2027-01-06', siteId: kept.siteId });
  expect(lapses).toMatchObject([{ tagNo: 'M-1', inspector: 'Night shift' }]);
});

async function twins() {
  const { a, b, plant } = await twoDevices(4);
  const add = (device, fields) =>
    app.createEquipment(device, equipmentInput(plant.areaId, 'A-1', { enteredDetailedAt: '2025-01-06', ...fields }));
  const [kept, spare] = [await add(a, { likelihood: 1 }), await add(b, { likelihood: 3 })];
  await app.updateEquipment(b, spare, { model: 'M1' });
  await syncInTurn(a, b, a);
  return { a, b, plant, kept, spare, merge: () => app.mergeDuplicates(a, 'equipment', kept, [kept, spare]) };
}

it('fills in blanks, keeps the edit history, and holds a value that disagrees as a conflict', async () => {
  const { a, kept, spare, merge } = await twins();
  const stricter = await listedDue(a, spare);
  await merge();
  expect((await app.getEquipmentDetail(a, kept)).equipment).toMatchObject({ model: 'M1', likelihood: 1 });
  expect((await app.listConflicts(a)).items).toMatchObject([
    { entityId: kept, fields: [{ current: '1', other: '3' }] },
  ]);
  expect([await listedDue(a, kept), await listedDue(a, spare)]).toEqual([stricter, undefined]);
  expect((await app.listEdits(a, kept)).at(-1)).toMatchObject({ by: 'Night shift', changes: [{ to: 'M1' }] });
});

it('keeps the recall of a sample that the spare failed', async () => {
  const { a, b, plant, spare, merge } = await twins();
  const lotId = await addLot(a, { ...plant, items: [spare, ...plant.items] });
  expect(await app.generateSample(a, lotId)).toEqual([spare]);
  await inspect(a, spare, 'close', 'low');
  await merge();
  await syncInTurn(a, b);
  expect((await app.getEquipmentDetail(b, plant.items[0])).schedule.reason.kind).toBe('recall');
  expect((await app.getLotDetail(b, lotId)).samplePercent).toBe(100);
});

it('lets work done on the spare meanwhile follow it into the merged item', async () => {
  const { a, b, kept, spare, merge } = await twins();
  await merge();
  await inspect(b, spare, 'close', 'high');
  await syncInTurn(a, b, a);
  const [crossed] = (await app.listConflicts(a)).items;
  await expect(app.restoreOther(a, crossed.id, AGREED)).rejects.toThrow('was merged');
  await app.keepCurrent(a, crossed.id, AGREED);
  expect((await app.getEquipmentDetail(a, kept)).openFaults).toHaveLength(1);
  expect(await app.countToSettle(a)).toMatchObject({ conflicts: 1, duplicates: 0 });
});

it('keeps a failed sample when two devices merge different members of its cycle', async () => {
  const { a, b, plant } = await twoDevices(7);
  const [pick, member, other, , , keptPick, keptMember] = plant.items;
  const lotId = await addLot(a, { ...plant, items: plant.items.slice(0, 5) });
  expect(await app.generateSample(a, lotId)).toEqual([pick]);
  await inspect(a, pick, 'close', 'low');
  await syncInTurn(a, b);
  await app.mergeDuplicates(a, 'equipment', keptPick, [pick], AGREED);
  await app.mergeDuplicates(b, 'equipment', keptMember, [member], AGREED);
  await syncInTurn(a, b, a);
  expect(await allRecords(b)).toEqual(await allRecords(a));
  for (const id of [other, keptMember])
    expect((await app.getEquipmentDetail(a, id)).schedule.reason.kind).toBe('recall');
  expect((await app.countToSettle(a)).conflicts).toBe(0);
});

it('makes the kept item due when its moved fault was raised to high on a device that had not seen the merge', async () => {
  const { a, b, plant } = await twoDevices(0);
  const kept = await app.createEquipment(a, equipmentInput(plant.areaId, 'Twin'));
  const spare = await app.createEquipment(b, equipmentInput(plant.areaId, 'Twin'));
  await inspect(b, spare, 'detailed', 'medium');
  await syncInTurn(a, b, a);
  const [fault] = (await app.getEquipmentDetail(b, spare)).openFaults;
  await app.mergeDuplicates(a, 'equipment', kept, [kept, spare], AGREED);
  await app.actOnFault(b, fault.id, { does: 'regrade', severity: 'high', note: 'Worse than it looked' });
  await syncInTurn(a, b, a);
  for (const device of [a, b]) {
    const { items } = await app.listEquipment(device, {});
    expect(items.find(({ equipment }) => equipment.id === kept)).toMatchObject({
      hasHighFault: true,
      due: { nextDueAt: '2027-01-06' },
    });
  }
});

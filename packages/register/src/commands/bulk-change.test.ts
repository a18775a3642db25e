import { expect, test } from 'vitest';
import {
  createArea,
  createCustomField,
  createEquipment,
  createSite,
  generateSample,
  listEdits,
  listEquipment,
} from '..';
import { addLot, addPlant, allRecords, equipmentInput, inspect, listedDue, openTestRegister } from '../testing';
import { changeInBulk } from './bulk-change';
import { previewBulkChange } from './bulk-preview';

const refusal = (code) => ({ problems: [expect.objectContaining({ code })] });

async function plant() {
  const register = await openTestRegister();
  return { register, ...(await addPlant(register, 5)) };
}

test('a preview changes nothing, and gives the dates that the change then sets', async () => {
  const { register, items } = await plant();
  const records = await allRecords(register);
  const change = { kind: 'risk', likelihood: 1, consequence: 1 };
  const { changed, moves, questions } = await previewBulkChange(register, items.slice(1), change);
  expect(await allRecords(register)).toEqual(records);
  expect(changed).toBe(4);
  expect(moves.later[0]).toEqual({ tagNo: 'E01', from: '2027-01-06', to: '2028-01-06' });
  expect(questions).toMatchObject([{ code: 'needs-reason' }]);

  await expect(changeInBulk(register, items.slice(1), change)).rejects.toMatchObject(refusal('needs-reason'));
  expect(await changeInBulk(register, items.slice(1), change, { reason: 'HAZOP 12' })).toBe(4);
  expect((await listedDue(register, items[0])).nextDueAt).toBe('2027-01-06');
  expect((await listedDue(register, items[1])).nextDueAt).toBe('2028-01-06');
  expect(await listEdits(register, items[4])).toMatchObject([{ reason: 'HAZOP 12' }]);

  const raised = await previewBulkChange(register, items, { kind: 'risk', likelihood: 5, consequence: 5 });
  expect(raised).toMatchObject({ nowOverdue: 5, questions: [] });
  const removed = await previewBulkChange(register, items, { kind: 'status', status: 'removed' });
  expect(removed.moves.unscheduled).toHaveLength(5);
});

test('a move asks whether it is a correction, and cannot give a site one tag twice', async () => {
  const { register, items } = await plant();
  const siteId = await createSite(register, { name: 'Refinery' });
  const areaId = await createArea(register, { siteId, name: 'Sump', zone: 0, environment: 'moderate' });
  await createEquipment(register, equipmentInput(areaId, 'e04'));
  await inspect(register, items[0], 'close');
  const change = { kind: 'area', areaId };

  await expect(changeInBulk(register, items, change)).rejects.toThrow('twice: E04');
  await expect(previewBulkChange(register, [items[0]], change)).rejects.toMatchObject(refusal('is-correction'));
  const preview = await previewBulkChange(register, [items[0]], change, { unitChange: 'real' });
  expect(preview).toMatchObject({ nowUnsuitable: 1, moves: { earlier: [{ to: '2027-01-06' }] } });
});

test('joining and leaving a lot follow the lot’s rules', async () => {
  const { register, items, ...place } = await plant();
  const lotId = await addLot(register, { ...place, items: items.slice(0, 2) });
  const members = async () => (await listEquipment(register, { lotId })).items.map(({ equipment }) => equipment.tagNo);
  await changeInBulk(register, [items[4]], { kind: 'risk', likelihood: 5, consequence: 5 });

  await expect(changeInBulk(register, items, { kind: 'lot', lotId })).rejects.toThrow('E04');
  expect(await changeInBulk(register, items.slice(0, 4), { kind: 'lot', lotId })).toBe(2);
  await changeInBulk(register, [items[0]], { kind: 'lot' });
  expect(await members()).toEqual(['E01', 'E02', 'E03']);
  await generateSample(register, lotId);
  await expect(changeInBulk(register, items, { kind: 'lot' })).rejects.toMatchObject(refusal('cycle-open'));
});

test('a custom value is checked against its field, and a blank clears it', async () => {
  const { register, items } = await plant();
  const fieldId = await createCustomField(register, { name: 'Height', kind: 'number' });
  const set = (ids, value) => changeInBulk(register, ids, { kind: 'custom', fieldId, value });
  await expect(set(items, 'tall')).rejects.toMatchObject({ problems: [{ field: 'value' }] });
  expect(await set(items.slice(2), '2.5')).toBe(3);
  expect((await listEquipment(register, { [fieldId]: 'is:2.5' })).items).toHaveLength(3);
  expect(await set(items, ' ')).toBe(3);
});

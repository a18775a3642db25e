import { expect, test } from 'vitest';
import * as api from '..';
import { addPlant, createMemoryBackend, openTestDevice, openTestRegister, syncInTurn } from '../testing';

const add = (register, name) => api.createCustomField(register, { name, kind: 'text' });

test('two offline devices that add the same field get one, and each value merges by itself', async () => {
  let now = Date.parse('2027-01-06T12:00:00Z');
  const clock = () => (now += 1000);
  const backend = createMemoryBackend(clock);
  const a = await openTestDevice(backend, 'Day shift', clock);
  const b = await openTestDevice(backend, 'Night shift', clock);
  const [item] = (await addPlant(a, 1)).items;
  await syncInTurn(a, b);

  const loop = await add(a, 'Loop sheet');
  await add(b, 'Loop sheet');
  const owner = await add(b, 'Owner');
  await api.updateEquipment(a, item, { [loop]: 'LS-1' });
  await api.updateEquipment(b, item, { [owner]: 'Utilities' });
  await syncInTurn(a, b, a);

  for (const device of [a, b]) {
    expect(await api.getEquipmentDetail(device, item)).toMatchObject({
      customFields: [{ name: 'Loop sheet' }, { name: 'Owner' }],
      equipment: { [loop]: 'LS-1', [owner]: 'Utilities' },
    });
    expect((await api.listConflicts(device)).items).toEqual([]);
  }
});

test('renaming and deleting a field lose no value', async () => {
  const register = await openTestRegister();
  const [item] = (await addPlant(register, 1)).items;
  const id = await add(register, 'Loop');
  await api.updateEquipment(register, item, { [id]: 'LS-1' });
  register.setToday('2027-01-07');
  await api.updateCustomField(register, id, { name: 'Drawing' });
  expect(await add(register, 'Loop')).not.toBe(id);
  expect((await api.listEdits(register, item))[0].changes).toMatchObject([{ label: 'Loop', to: 'LS-1' }]);

  await api.deleteCustomField(register, id);
  await api.updateEquipment(register, item, { description: 'Pump' });
  expect(await add(register, 'drawing')).toBe(id);
  expect((await api.getEquipmentDetail(register, item)).equipment[id]).toBe('LS-1');
});

test('a taken name, a choice of nothing and an endless value are refused', async () => {
  const register = await openTestRegister();
  const [item] = (await addPlant(register, 1)).items;
  const id = await add(register, 'Loop');
  await expect(add(register, 'LOOP')).rejects.toThrow('already in use');
  await expect(add(register, 'Serial number')).rejects.toThrow('already in use');
  await expect(api.updateCustomField(register, id, { kind: 'choice' })).rejects.toThrow('at least one option');
  await expect(api.updateEquipment(register, item, { [id]: 'x'.repeat(4001) })).rejects.toThrow('4000 characters');
});

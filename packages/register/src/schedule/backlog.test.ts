import { expect, test } from 'vitest';
import { listEquipment, updateEquipment } from '..';
import { storeRecords } from '../store/store-records';
import { addPlant, allRecords, inspect, openTestRegister } from '../testing';

const dueDates = async (register) => (await listEquipment(register, {})).items.map(({ due }) => due.nextDueAt);

async function inspectedPlant() {
  const source = await openTestRegister();
  const { items } = await addPlant(source, 3);
  await inspect(source, items[0], 'detailed');
  const records = await allRecords(source);
  const part = (isInspection) => records.filter(({ entity }) => (entity === 'inspection') === isInspection);
  const device = await openTestRegister({ keepsChangeLog: true });
  return { source, device, id: items[0], inspections: part(true), others: part(false) };
}

test('an edit during a long sync needs no reason for a date that a pulled inspection moved', async () => {
  const { source, device, id, inspections, others } = await inspectedPlant();
  await device.write((tx) => storeRecords(tx, others));
  await device.write((tx) => storeRecords(tx, inspections, 'history'));
  expect(await dueDates(device)).not.toEqual(await dueDates(source));

  await updateEquipment(device, id, { description: 'Renamed' });
  expect(await dueDates(device)).toEqual(await dueDates(source));
});

test('an item that arrives among new ones counts the inspection that came before it', async () => {
  const { source, device, inspections, others } = await inspectedPlant();
  await device.write((tx) => storeRecords(tx, inspections));
  await device.write((tx) => storeRecords(tx, others));
  expect(await dueDates(device)).toEqual(await dueDates(source));
});

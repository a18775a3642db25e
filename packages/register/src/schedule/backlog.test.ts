import { expect, test } from 'vitest';
import { generateSample, listEquipment, updateEquipment } from '..';
import { storeRecords } from '../store/store-records';
import { addLot, addPlant, allRecords, inspect, openTestRegister } from '../testing';
import { cacheContents } from '../testing/cache-contents';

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

test('a cycle that is stored during a long sync takes its place after those that were put off', async () => {
  const source = await openTestRegister();
  const lotId = await addLot(source, await addPlant(source, 3));
  for (const year of [2027, 2029, 2031]) {
    source.setToday(`${year}-01-06`);
    for (const pick of await generateSample(source, lotId)) await inspect(source, pick, 'detailed');
  }
  const records = await allRecords(source);
  const ofRound = (round) => records.filter(({ payload }) => payload.round === round);

  const device = await openTestRegister();
  await device.write((tx) => storeRecords(tx, [undefined, 2].flatMap(ofRound)));
  await device.write((tx) => storeRecords(tx, ofRound(1), 'history'));
  await device.write((tx) => storeRecords(tx, ofRound(3)));
  const { cycle_member, lot_round } = await cacheContents(source);
  expect(lot_round).toHaveLength(3);
  expect(await cacheContents(device)).toMatchObject({ cycle_member, lot_round });
});

test('an item that arrives among new ones counts the inspection that came before it', async () => {
  const { source, device, inspections, others } = await inspectedPlant();
  await device.write((tx) => storeRecords(tx, inspections));
  await device.write((tx) => storeRecords(tx, others));
  expect(await dueDates(device)).toEqual(await dueDates(source));
});

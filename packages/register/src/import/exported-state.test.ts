import { verdictBasis } from '@hei/shared';
import { expect, test } from 'vitest';
import * as app from '..';
import { addLot, addPlant, AGREED, inspect, listedDue, openTestRegister } from '../testing';
import { importFile, textOf } from '../testing/test-import';

const exportOf = async (register) => textOf(app.tableFile(await app.registerTable(register), 'csv'));
const itemsOf = async (register) => (await app.listEquipment(register, { sort: 'tag' })).items;

test('a lot comes back at 100%, and its interval outlasts the next inspection', async () => {
  const [register, empty] = [await openTestRegister(), await openTestRegister()];
  const lotId = await addLot(register, await addPlant(register, 3));
  await app.updateLot(register, lotId, { intervalMonths: 12 }, AGREED);
  const file = await exportOf(register);

  expect((await importFile(empty, file)).added.lots).toBe(1);
  const [{ equipment }] = await itemsOf(empty);
  await inspect(empty, equipment.id, 'detailed');
  expect((await listedDue(empty, equipment.id)).nextDueAt).toBe('2028-01-06');
  expect(await app.generateSample(empty, equipment.lotId)).toHaveLength(3);

  const withAnother = await importFile(empty, file.replace('E02', 'E03'));
  expect([withAnother.added.lots, withAnother.notes]).toMatchObject([0, [{ tagNo: 'E03' }]]);
  expect((await itemsOf(empty)).map(({ lotName }) => lotName)).toEqual(['Lot', 'Lot', 'Lot', undefined]);
});

test('an item that an engineer turned down, or has yet to assess, does not come back suitable', async () => {
  let register = await openTestRegister();
  const { items } = await addPlant(register, 3, { group: 'IIC', tempClass: 'T6' });
  const { equipment, area } = await app.getEquipmentDetail(register, items[0]);
  await app.recordVerdict(register, items[0], {
    status: 'unsuitable',
    reference: 'Recall notice',
    basis: verdictBasis(equipment, area),
  });
  await app.updateEquipment(register, items[1], { toAssess: 'nameplate-corrected' });

  for (const empty of [await openTestRegister(), await openTestRegister()]) {
    await importFile(empty, await exportOf(register));
    expect((await itemsOf(empty)).map(({ suitability }) => suitability)).toEqual([
      'needs-assessment',
      'needs-assessment',
      'suitable',
    ]);
    register = empty;
  }
});

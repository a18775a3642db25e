import Papa from 'papaparse';
import { expect, test } from 'vitest';
import {
  countInspectionReport,
  countOverdueReport,
  createArea,
  createSite,
  generateSample,
  inspectionReportCsv,
  listInspectionReport,
  listOverdueReport,
  overdueReportCsv,
  updateArea,
  updateEquipment,
  updateSite,
  voidInspection,
} from '..';
import { addLot, addPlant, AGREED, inspect, openTestRegister } from '../testing';
import { textOf } from '../testing/test-import';

const rowsOf = async (csv) => Papa.parse(await textOf(csv), { header: true, skipEmptyLines: true }).data;

test('the overdue report pages, and puts open high faults first with their age', async () => {
  const register = await openTestRegister();
  const { items } = await addPlant(register, 60);
  await inspect(register, items[59], 'close', 'high');
  await inspect(register, items[58], 'close', 'low');
  await updateEquipment(register, items[57], { status: 'removed' }, AGREED);
  register.setToday('2027-01-16');

  expect(await countOverdueReport(register)).toEqual({ overdue: 57, withHighFault: 1 });
  const first = await listOverdueReport(register);
  const listed = [...first.items, ...(await listOverdueReport(register, first.nextOffset)).items];
  const rows = await rowsOf(overdueReportCsv(register));
  expect(rows.map((row) => row['Tag number'])).toEqual(listed.map(({ equipment }) => equipment.tagNo));
  expect(rows).toHaveLength(58);
  expect((await listOverdueReport(register, 50, 'due')).items.at(-1).equipment.tagNo).toBe('E59');
  expect(rows[0]).toMatchObject({ 'Tag number': 'E59', 'Days overdue': '0', 'Days the oldest is open': '10' });
  expect(rows[1]).toMatchObject({
    'Tag number': 'E00',
    Due: '2027-01-06',
    'Days overdue': '10',
    'Open high faults': '0',
  });
});

test('a period includes both its ends, and marks sampled and voided inspections', async () => {
  const register = await openTestRegister();
  const plant = await addPlant(register, 5);
  const [pick] = await generateSample(register, await addLot(register, plant));
  await inspect(register, pick, 'close');
  register.setToday('2027-01-08');
  await voidInspection(register, await inspect(register, plant.items[4], 'close', 'low'), '=wrong item');
  register.setToday('2027-01-09');
  await inspect(register, plant.items[3], 'close');

  const period = { from: '2027-01-06', to: '2027-01-08' };
  expect(await countInspectionReport(register, period)).toBe(2);
  expect(await rowsOf(inspectionReportCsv(register, period))).toMatchObject([
    { 'Tag number': 'E04', Result: 'Fail', Sampled: 'No', Voided: 'Yes', 'Reason for voiding': "'=wrong item" },
    { 'Tag number': 'E00', Result: 'Pass', Sampled: 'Yes', Voided: 'No', Site: 'Terminal' },
  ]);
  await expect(listInspectionReport(register, { from: period.to, to: period.from })).rejects.toThrow(
    'cannot end before',
  );
});

test('an inspection stays under the site and zone where it was made, even one stored in format 1', async () => {
  const register = await openTestRegister();
  const { items, siteId, areaId } = await addPlant(register, 2);
  await inspect(register, items[1], 'close');
  register.setToday('2027-01-07');
  await updateArea(register, areaId, { zone: 2 }, AGREED);
  await updateSite(register, siteId, { name: 'Depot' });
  register.setToday('2027-01-08');
  await inspect(register, items[0], 'close');
  register.setToday('2027-01-09');
  const sump = {
    siteId: await createSite(register, { name: 'Refinery' }),
    name: 'Sump',
    zone: 1,
    environment: 'harsh',
  };
  await updateEquipment(register, items[1], { areaId: await createArea(register, sump) }, AGREED);

  async function places() {
    const { items } = await listInspectionReport(register, { from: '2027-01-06', to: '2027-01-09' }, 0, '-tagNo');
    return items.map(({ equipment, siteName, area }) => `${equipment.tagNo} ${siteName} ${area.name} ${area.zone}`);
  }
  const expected = ['E01 Terminal Tank farm 1', 'E00 Depot Tank farm 2'];
  expect(await places()).toEqual(expected);
  await register.write(({ db }) => db.query(`UPDATE inspection SET doc = json_remove(doc, '$.place')`));
  expect(await places()).toEqual(expected);
});

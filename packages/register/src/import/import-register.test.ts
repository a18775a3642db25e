import { beforeEach, expect, test } from 'vitest';
import {
  countEquipment,
  generateSample,
  getEquipmentDetail,
  listEquipment,
  refusedRowsCsv,
  runImport,
  updateEquipment,
} from '..';
import { addLot, addPlant, allRecords, inspect, openNodeDatabase, openTestRegister } from '../testing';
import { importFile, previewFile, textOf } from '../testing/test-import';

const BASE = {
  site: 'Terminal',
  area: 'Tank farm',
  zone: '1',
  environment: 'moderate',
  protection: 'd',
  likelihood: '3',
  consequence: '4',
};

/** Each row is laid over a good one. A field set to undefined has no column. */
function csv(...rows) {
  const full = rows.map((row, index) => ({ ...BASE, tagNo: `T${index}`, ...row }));
  const fields = [...new Set(full.flatMap((row) => Object.keys(row).filter((field) => row[field] !== undefined)))];
  return [fields, ...full.map((row) => fields.map((field) => row[field] ?? ''))].join('\n');
}

let register;
beforeEach(async () => {
  register = await openTestRegister();
});
const find = async (search) => (await listEquipment(register, { search })).items[0];

test('each row that cannot load is named with its cause, and the rest load', async () => {
  const plan = await importFile(
    register,
    `Title\n\n${csv(
      { rfidUid: 'E00401007E113CAD' },
      { zone: 'Non-hazardous' },
      { tagNo: 't0' },
      { lastDetailedAt: '2027-01-07' },
      { likelihood: '' },
      { rfidUid: 'ad:3c:11:7e:00:01:04:e0' },
      { zone: 'Zone 1/2' },
      { protection: 'i' },
      { tagNo: 'X'.repeat(41), consequence: '#REF!' },
      { lastDetailedAt: ',one cell too many' },
      { zone: 'Zone 2', lastDetailedAt: 'n/a' },
    )}`,
  );
  expect(plan.problems.map(({ row, code, field }) => [row, code, field])).toEqual([
    [5, 'invalid', 'zone'],
    [6, 'duplicate-tag', 'tagNo'],
    [7, 'implausible-date', 'lastDetailedAt'],
    [8, 'missing', 'likelihood'],
    [9, 'duplicate-uid', 'rfidUid'],
    [10, 'invalid', 'zone'],
    [12, 'invalid', 'consequence'],
    [12, 'invalid', 'tagNo'],
    [13, 'extra-cells', undefined],
  ]);
  expect(plan.problems[0].message).toContain('non-hazardous');
  expect(plan.counts).toEqual({ create: 3, update: 0, unchanged: 0, refused: 8 });
  expect(plan.places).toMatchObject({ newSites: 1, newAreas: 2 });
  expect(await countEquipment(register, {})).toBe(3);

  const refused = await textOf(refusedRowsCsv(plan));
  const again = await previewFile(register, refused.replace(',Non-hazardous,', ',2,'));
  expect(again.rows[0]).toMatchObject({ action: 'create', changes: { tagNo: 'T1' } });
});

test('it asks, and loads nothing until it is answered', async () => {
  const file = csv({ likelihood: undefined, lastDetailedAt: '02/03/2024', rfidUid: 'E049321B500304E0' });
  const plan = await previewFile(register, file);
  expect(plan.questions.map(({ id }) => id)).toEqual(['dateOrder', 'uidOrder', 'likelihood']);
  await expect(runImport(register, plan)).rejects.toThrow('Which date is 02/03/2024?');

  await importFile(register, file, { answers: { dateOrder: 'month-first', likelihood: '5', uidOrder: 'reversed' } });
  expect((await find('T0')).equipment).toMatchObject({
    likelihood: 5,
    enteredDetailedAt: '2024-02-03',
    rfidUid: 'E00403501B3249E0',
  });
});

test('dates that contradict each other settle nothing', async () => {
  const file = csv(
    { lastDetailedAt: '21/01/2025' },
    { lastDetailedAt: '01/21/2025' },
    { lastDetailedAt: '01/02/2025' },
  );
  expect((await previewFile(register, file)).questions).toMatchObject([{ id: 'dateOrder' }]);
  expect((await previewFile(register, file, { answers: { dateOrder: 'day-first' } })).problems).toMatchObject([
    { row: 3 },
  ]);
});

test('a corrected mapping is used', async () => {
  const file = csv({ likelihood: undefined, Chance: '2' });
  const { columns } = (await previewFile(register, file)).reading.layout;
  await importFile(register, file, { columns: columns.with(-1, 'likelihood') });
  expect((await find('T0')).equipment.likelihood).toBe(2);
});

test('a marking is read for the row’s zone, and the area takes its most demanding classification', async () => {
  const marking = 'Ex db IIC T6 Gb / Ex tb IIIC T80°C';
  await importFile(
    register,
    csv({ protection: '', marking, areaGroup: 'IIC' }, { protection: '', marking, zone: '21' }, { areaGroup: 'IIA' }),
  );
  expect(await find('T0')).toMatchObject({
    equipment: { epl: 'Gb', group: 'IIC', marking },
    area: { gasGroup: 'IIC' },
  });
  expect((await find('T1')).equipment).toMatchObject({ epl: 'Db', eplInferred: true, group: 'IIIC' });
});

test('a last inspection sets the schedule, and a later one does not lose the Detailed', async () => {
  await importFile(register, csv({ lastInspectionAt: '2024-05-01', lastInspectionGrade: 'Detailed' }));
  await importFile(register, csv({ lastInspectionAt: '2026-05-01', lastInspectionGrade: 'Close' }));
  expect(await find('T0')).toMatchObject({
    equipment: { enteredDetailedAt: '2024-05-01' },
    due: { nextDueAt: '2028-05-01', nextGrade: 'visual' },
  });
});

test('importing again updates only what the file gives', async () => {
  await addPlant(register, 3, { serial: 'S1', description: 'Lamp' });
  const plan = await importFile(
    register,
    'Site,Tag,Serial No,Zone\nterminal,E00,S2,\nTerminal,E01,,2\nTerminal,E02,S1,1',
  );
  expect(plan.counts).toMatchObject({ create: 0, update: 2, unchanged: 1 });
  expect(await find('E00')).toMatchObject({ equipment: { serial: 'S2', description: 'Lamp' }, area: { zone: 1 } });
  expect(await find('E01')).toMatchObject({ equipment: { serial: 'S1' }, area: { name: 'Tank farm', zone: 2 } });
});

test('a value for a missing column goes to new items only', async () => {
  await addPlant(register, 1);
  await importFile(
    register,
    csv({ tagNo: 'E00', site: undefined, likelihood: undefined }, { site: undefined, likelihood: undefined }),
    {
      answers: { site: 'Terminal', likelihood: '1' },
    },
  );
  expect([(await find('E00')).equipment.likelihood, (await find('T1')).equipment.likelihood]).toEqual([3, 1]);
});

test('a Detailed made in the app is not added twice, and a linked UID is respected', async () => {
  const { items } = await addPlant(register, 3);
  await inspect(register, items[0], 'detailed');
  await inspect(register, items[1], 'detailed');
  await updateEquipment(register, items[0], { rfidUid: 'E00403501B3249E0' });
  const plan = await previewFile(
    register,
    'site,tag,last detailed,uid\nTerminal,E00,2026-01-01,\nTerminal,E01,2025-01-06,\nTerminal,E02,,E049321B500304E0',
  );
  expect(plan.problems).toMatchObject([{ row: 4, code: 'uid-taken', relatedId: items[0] }]);
  expect(plan.counts.unchanged).toBe(1);
});

test('ending sample cover needs agreement', async () => {
  const plant = await addPlant(register, 5);
  const [pick] = await generateSample(register, await addLot(register, plant));
  await inspect(register, pick, 'close');
  const plan = await previewFile(register, 'site,tag,zone\nTerminal,E03,2\nTerminal,E04,2');
  const before = await allRecords(register);
  await expect(runImport(register, plan, { unitChange: 'correction' })).rejects.toThrow(
    'ends the sample cover of 2 items',
  );
  expect(await allRecords(register)).toEqual(before);
  await runImport(register, plan, { endCover: true, unitChange: 'correction' });
  expect((await getEquipmentDetail(register, plant.items[4])).due.nextDueAt).toBe('2027-01-06');
});

test('a preview that the register has outgrown is refused', async () => {
  const plan = await previewFile(register, csv({ tagNo: 'E00' }));
  await addPlant(register, 1);
  await expect(runImport(register, plan)).rejects.toThrow('changed after the preview');
});

test('a write that fails late leaves nothing behind, and a good one shows progress', async () => {
  const database = openNodeDatabase();
  register = await openTestRegister({ database });
  const plan = await previewFile(register, csv(...Array.from({ length: 2500 }, () => ({}))));
  await database.exec(
    `CREATE TRIGGER full BEFORE INSERT ON schedule WHEN new.tagNo = 'T2400' BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
  );
  await expect(runImport(register, plan)).rejects.toThrow('disk full');
  expect(await allRecords(register)).toEqual([]);

  await database.exec('DROP TRIGGER full');
  const progress = [];
  await runImport(register, plan, { onProgress: (done) => progress.push(done) });
  expect(await countEquipment(register, {})).toBe(2500);
  expect(progress).toEqual(progress.toSorted());
  expect([progress.length, progress.at(-1)]).toEqual([7, 1]);
});

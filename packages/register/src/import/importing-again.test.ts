import { beforeEach, expect, test } from 'vitest';
import {
  countEquipment,
  createArea,
  createSite,
  deleteEquipment,
  describeRow,
  getEquipmentDetail,
  listEquipment,
  openQuestions,
  refusedRowsCsv,
  registerTable,
  rehearseImport,
  runImport,
  tableFile,
  updateArea,
  updateEquipment,
  updateSite,
} from '..';
import { AGREED, allRecords, createMemoryBackend, openTestDevice, openTestRegister, syncInTurn } from '../testing';
import { importFile, previewFile, textOf } from '../testing/test-import';

const BASE = {
  Site: 'Jetty',
  Area: 'Berth',
  Zone: '2',
  Environment: 'moderate',
  Tag: 'A',
  Marking: 'Ex db IIC T6 Gb',
  Likelihood: '2',
  Consequence: '3',
};

function csv(...rows) {
  const full = rows.map((row) => ({ ...BASE, ...row }));
  return [Object.keys(full[0]), ...full.map(Object.values)].join('\n');
}

let register;
beforeEach(async () => {
  register = await openTestRegister();
});
const find = async (search = 'A') =>
  getEquipmentDetail(register, (await listEquipment(register, { search })).items[0].equipment.id);
const edit = async (patch) => updateEquipment(register, (await find()).equipment.id, patch, AGREED);
const exported = async () => textOf(tableFile(await registerTable(register), 'csv'));

async function expectNoChange(file, answers = {}) {
  const before = await allRecords(register);
  const plan = await importFile(register, file, { answers });
  expect(await allRecords(register)).toEqual(before);
  return plan;
}

const LAST_DETAILED = [
  ['alone', { 'Last Inspection': '2026-05-01', Grade: 'Detailed' }],
  ['with its inspector', { 'Last Inspection': '2026-05-01', Grade: 'Detailed', Inspector: 'X' }],
];

test.each(LAST_DETAILED)('a Detailed imported %s is corrected by a file, if the person says so', async (_, cells) => {
  await importFile(register, csv(cells));
  const file = csv({ ...cells, 'Last Detailed': '2022-05-01' });
  expect(openQuestions(await previewFile(register, file))).toMatchObject([{ field: 'correctDates' }]);
  await importFile(register, file, { answers: { correctDates: 'yes' } });
  expect((await find()).due.nextDueAt).toBe('2025-05-01');
  await expectNoChange(file);
});

test.each(LAST_DETAILED)('a Detailed imported %s is corrected in an export', async (_, cells) => {
  await importFile(register, csv(cells));
  await importFile(register, (await exported()).replace('2026-05-01', '2022-05-01'), {
    answers: { correctDates: 'yes' },
  });
  expect((await find()).due.nextDueAt).toBe('2025-05-01');
});

test.each(LAST_DETAILED)('a Detailed imported %s and corrected in the form stays corrected', async (_, cells) => {
  await importFile(register, csv(cells));
  await edit({ enteredDetailedAt: '2022-05-01' });
  await expectNoChange(csv(cells));
  expect((await find()).due.nextDueAt).toBe('2025-05-01');
});

test('an older inspection joins the history, and replaces no newer one', async () => {
  await importFile(register, csv({ 'Last Detailed': '2026-05-01' }));
  await importFile(register, csv({ 'Last Inspection': '2024-05-01', Grade: 'Close' }));
  await importFile(register, csv({ 'Last Detailed': '2021-05-01' }), { answers: { correctDates: 'no' } });
  const { due, inspections } = await find();
  expect([due.nextDueAt, inspections.length]).toEqual(['2029-05-01', 3]);
});

test('a contractor’s sheet gives an inspection for each visit and a fault for each defect, once', async () => {
  await importFile(register, csv({}));
  const sheet = `Site,Tag,Date,Grade,Result,Defect,Severity,Defect Status,Report
Jetty,A,2026-02-01,Close,Fail,Gland loose,Low,Open,R2
Jetty,A,2026-02-01,Close,Fail,Label faded,Medium,,R2
Jetty,A,2023-02-01,Detailed,Fail,Bolt missing,High,Closed,R1
Jetty,AA,2026-02-01,Close,Pass,,,,R2`;
  expect((await importFile(register, sheet)).problems).toMatchObject([{ row: 5, code: 'unknown-tag' }]);
  const { due, inspections, openFaults } = await find();
  expect(due).toMatchObject({ nextDueAt: '2029-02-01', nextGrade: 'visual' });
  expect(inspections.map(({ result, notes }) => [result, notes])).toEqual([
    ['fail', undefined],
    ['fail', 'Bolt missing\nReport: R1'],
  ]);
  expect(openFaults.map(({ title, raisedOn }) => `${title} ${raisedOn}`)).toEqual([
    'Label faded 2026-02-01',
    'Gland loose 2026-02-01',
  ]);
  await expectNoChange(sheet);
});

test('a marking changed in an export beats the more capable columns beside it', async () => {
  await importFile(register, csv({ Zone: '1' }));
  await edit({ marking: 'Ex db IIC T6 Gb X' });
  const plan = await importFile(register, (await exported()).replace('Ex db IIC T6 Gb X', 'Ex ec IIA T3 Gc'));
  expect(await find()).toMatchObject({
    equipment: { epl: 'Gc', group: 'IIA', tempClass: 'T3' },
    suitability: { status: 'unsuitable' },
  });
  expect(plan.notes.map(({ message }) => message)).toContain(
    'EPL: the marking gives Gc and a column gives Gb. The stricter reading holds: Gc.',
  );
});

test.each([
  ['a good row', {}],
  ['a row with a mistake', { Likelihood: '9' }],
])('a duplicate tag on %s is refused again from the saved file, until it is changed', async (_, cells) => {
  let plan = await importFile(register, csv({ Serial: 'S1' }, { ...cells, Serial: 'S2' }));
  const saved = async () => (await textOf(refusedRowsCsv(plan))).replace(',9,', ',2,');
  for (let round = 0; round < 2; round++) {
    plan = await expectNoChange(await saved());
    expect(plan.problems).toMatchObject([{ code: 'duplicate-tag' }]);
  }
  expect((await importFile(register, (await saved()).replace(',A,', ',B,'))).counts.create).toBe(1);
});

test('the same file undoes no edit made in the app, unless the person says so', async () => {
  await importFile(register, csv({}));
  await edit({ likelihood: 4 });
  await updateArea(register, (await find()).area.id, { zone: 1 }, AGREED);
  expect((await expectNoChange(csv({}))).notes).toHaveLength(2);
  await importFile(register, csv({}), { answers: { undoEdits: 'yes' } });
  expect(await find()).toMatchObject({ equipment: { likelihood: 2 }, area: { zone: 2 } });
});

test('a stricter value that the item never had is taken over an edit, and a laxer one is not', async () => {
  await importFile(register, csv({}));
  await edit({ likelihood: 4, consequence: 5 });
  await importFile(register, csv({ Likelihood: '5', Consequence: '4' }));
  expect((await find()).equipment).toMatchObject({ likelihood: 5, consequence: 5 });
});

test.each([
  ['its site is renamed', ({ area }) => updateSite(register, area.siteId, { name: 'Pier' })],
  ['its area is renamed', ({ area }) => updateArea(register, area.id, { name: 'Quay' })],
  ['it is given another tag', () => edit({ tagNo: 'A1' })],
  [
    'it is moved to another site',
    async () => {
      const siteId = await createSite(register, { name: 'Pier' });
      await edit({ areaId: await createArea(register, { siteId, name: 'Quay', zone: 2, environment: 'moderate' }) });
    },
  ],
])('an item is still found after %s', async (_, change) => {
  await importFile(register, csv({}));
  await change(await find());
  await expectNoChange(csv({}));
});

test('a deleted tag comes back with its history and its high fault', async () => {
  await importFile(register, csv({ 'Last Detailed': '2026-05-01', Defects: 'Cracked', Priority: 'High' }));
  const { id } = (await find()).equipment;
  await deleteEquipment(register, id, AGREED);
  await importFile(register, csv({}));
  expect(await find()).toMatchObject({ equipment: { id }, due: { nextDueAt: '2027-01-06', nextGrade: 'close' } });
});

test('relaxing needs a reason, even beside a new inspection', async () => {
  await importFile(register, csv({ Likelihood: '5', 'Last Detailed': '2024-05-01' }));
  const plan = await previewFile(register, csv({ 'Last Detailed': '2026-05-01' }));
  expect(describeRow(plan.rows[0], plan.reading)).toEqual(['Likelihood: 5 → 2', 'Detailed 1 May 2026']);
  await expect(runImport(register, plan)).rejects.toMatchObject({ problems: [{ code: 'needs-reason' }] });
  await runImport(register, plan, { reason: 'Reassessed' });
  const revisions = (await allRecords(register)).filter(({ entity }) => entity === 'revision');
  expect(revisions).toMatchObject([{ payload: { reason: 'Reassessed', source: 'import' } }]);
});

test('a new serial that is no correction replaces the unit', async () => {
  await importFile(register, csv({ Serial: 'S1', 'Last Detailed': '2026-05-01' }));
  const plan = await previewFile(register, csv({ Serial: 'S2', 'Last Detailed': '2026-05-01' }));
  await expect(runImport(register, plan)).rejects.toMatchObject({ problems: [{ code: 'is-correction' }] });
  await runImport(register, plan, { unitChange: 'real' });
  expect((await find()).due).toMatchObject({ nextDueAt: '2027-01-06', nextGrade: 'detailed' });
});

test('an installation date far ahead is refused', async () => {
  expect((await previewFile(register, csv({ Installed: '2072-01-01' }))).problems).toMatchObject([
    { code: 'implausible-date' },
  ]);
});

test('a mistyped next due date refuses its row', async () => {
  expect((await previewFile(register, csv({ 'Next Due': '31/02/2027' }))).problems).toMatchObject([
    { field: 'nextDueAt' },
  ]);
});

test('an imported history, and its correction, reach another device', async () => {
  const backend = createMemoryBackend(register.clock);
  const [desk, phone] = [
    await openTestDevice(backend, 'Desk', register.clock),
    await openTestDevice(backend, 'Phone', register.clock),
  ];
  await importFile(
    desk,
    csv({ 'Last Detailed': '2026-05-01', Defects: 'Cracked', Priority: 'Low', Loop: 'L1', 'Next Due': '2028-01-01' }),
  );
  await importFile(desk, csv({ 'Last Detailed': '2022-05-01' }), { answers: { correctDates: 'yes' } });
  await syncInTurn(desk, phone);
  register = phone;
  expect(await find('L1')).toMatchObject({ due: { nextDueAt: '2025-05-01' }, openFaults: [{ title: 'Cracked' }] });
});

test('a rehearsal gives the counts before and after, also of items that the file lacks, and saves nothing', async () => {
  await importFile(register, csv({ Marking: 'Ex db IIB T6 Gb', 'Area Group': 'IIB' }));
  const plan = await previewFile(
    register,
    csv({ Tag: 'B', 'Area Group': 'IIC', 'Last Detailed': '2020-05-01', Defects: 'Cracked', Priority: 'Low' }),
  );
  expect(await rehearseImport(register, plan)).toEqual({
    before: { overdue: 0, unsuitable: 0, openFaults: 0 },
    after: { overdue: 1, unsuitable: 1, openFaults: 1 },
  });
  expect(await countEquipment(register, {})).toBe(1);
  await runImport(register, plan);
  expect(await countEquipment(register, {})).toBe(2);
});

import { formatDay } from '@hei/shared';
import { readXlsx } from 'hucre/xlsx';
import { expect, test } from 'vitest';
import {
  addQualification,
  countInspectionReport,
  deferInspections,
  describeAuditPack,
  documentOf,
  getHomeCounts,
  getRegisterAsAt,
  listFaultIds,
  listOverdueReport,
  listPackWarnings,
  listSites,
  loadSamplePlant,
  makePdf,
  makeWorkbook,
  recordNoAccess,
  updateEquipment,
  usualPackPeriod,
  type Describe,
  type Register,
} from '../..';
import { addPlant, inspect, openTestRegister, syncInTurn, twoDevices } from '../../testing';
import { nodePdfSources, readPdf } from '../../testing/test-documents';
import type { PackScope } from './scope';

const PERIOD = usualPackPeriod('2027-01-06');
const pack =
  (scope?: Partial<PackScope>): Describe =>
  (register, job) =>
    describeAuditPack(register, { ...PERIOD, ...scope }, job);
const print = async (register: Register, scope?: Partial<PackScope>) =>
  readPdf((await makePdf(register, pack(scope), nodePdfSources())).bytes);

async function sheetsOf(register: Register, scope?: Partial<PackScope>) {
  const { sheets } = await readXlsx((await makeWorkbook(register, pack(scope))).bytes);
  return Object.fromEntries(sheets.map(({ name, rows }) => [name, rows.slice(1)]));
}

const sample = await openTestRegister();
await loadSamplePlant(sample);

test('the summary is one page with Home’s figures, and its contents lead to each section', async () => {
  const home = await getHomeCounts(sample);
  const pages = await print(sample);
  expect(pages[0]).toContain(
    `Items in service ${home.equipment} Overdue ${home.overdue} Unsuitable ${home.unsuitable} ` +
      `Need assessment ${home.needsAssessment} Inspections in the period ${await countInspectionReport(sample, PERIOD)} ` +
      `Open faults ${home.openFaults} Open high faults ${home.highFaults} Late faults ${home.lateFaults}`,
  );
  expect(pages[0]).toContain(`Due in 30 days ${home.dueSoon}`);
  expect(pages[0]).toContain('sample data');
  const contents = [...pages[0]!.split('Contents')[1]!.matchAll(/(\d\. \D+) (\d+)/g)];
  expect(contents).toHaveLength(8);
  for (const [, title, page] of contents) expect(pages[Number(page) - 1]).toContain(title);
  expect(pages[1]).toMatch(/^1. Method and limits/);

  const overdue = (await listOverdueReport(sample)).items.filter(({ daysOverdue }) => daysOverdue > 0);
  expect(overdue.length).toBeGreaterThan(0);
  for (const { equipment, area, due } of overdue)
    expect(pages.join(' ')).toContain(
      `${equipment.tagNo} ${equipment.description} ${area!.name} ${area!.zone} ${formatDay(due!.nextDueAt)}`,
    );
});

test('each site’s workbook lists what its screens count, and the sites add up to the whole', async () => {
  let inspections = 0;
  for (const { id: siteId, areas, overdue, equipment } of await listSites(sample)) {
    const sheets = await sheetsOf(sample, { siteId });
    expect(sheets.Summary).toContainEqual(['Items in service', equipment]);
    expect(sheets['2. Areas']).toHaveLength(areas);
    expect(sheets['3. Overdue items']).toHaveLength(overdue);
    expect(sheets['4. Open and late faults']).toHaveLength((await listFaultIds(sample, { siteId })).length);
    inspections += Number(sheets.Summary!.find(([label]) => label === 'Inspections in the period')![1]);
  }
  expect(inspections).toBe(await countInspectionReport(sample, PERIOD));
});

test('an overdue item stays listed with why it was not done, and a formula stays text', async () => {
  const register = await openTestRegister();
  const { siteId, items } = await addPlant(register, 2, { description: '=1+1' });
  register.setToday('2027-01-16');
  await deferInspections(register, [items[0]!], {
    reason: 'Unit is running',
    precautions: 'Gas tests',
    until: '2027-02-01',
  });
  await recordNoAccess(register, { equipmentId: items[1]!, reason: 'no-access', note: 'Scaffold' });
  expect((await print(register, { to: '2027-01-16' })).join(' ')).toMatch(
    /Suitability unknown .*not recorded\. 2 E00, E01 /,
  );
  const common = ['=1+1', 'Tank farm', 1, new Date('2027-01-06'), 'Close', 10];
  expect((await sheetsOf(register, { siteId, to: '2027-01-16' }))['3. Overdue items']).toEqual([
    ['Terminal', 'E00', ...common, 'Deferred until 1 Feb 2027: Unit is running'],
    ['Terminal', 'E01', ...common, 'No access on 16 Jan 2027 · Inspector · Scaffold'],
  ]);
});

test('a period that has ended also gives what was overdue on its last day', async () => {
  const register = await openTestRegister();
  const { items } = await addPlant(register, 3);
  register.setToday('2027-06-01');
  for (const id of items) await inspect(register, id, 'close');
  const { counts } = await getRegisterAsAt(register, '2027-03-31');
  const pages = await print(register, { to: '2027-03-31' });
  expect(pages[0]).toContain('Items in service 3 Overdue 0');
  const then = pages.slice(1).join(' ').split('The register on 31 Mar 2027')[1];
  expect(then).toContain(`Overdue ${counts.overdue}`);
  expect(then).toContain('E02 Tank farm 1 6 Jan 2027 Close 84');
});

test('it says if the device has unsent work, an open conflict or an old last sync', async () => {
  const { a, b, item } = await twoDevices();
  expect(await listPackWarnings(a)).toEqual([]);
  await updateEquipment(a, item, { description: 'Pump' });
  await updateEquipment(b, item, { description: 'Fan' });
  expect((await print(a))[0]).toContain('1 change or photo on this device has not been sent.');
  await syncInTurn(a, b, a);
  expect(await listPackWarnings({ ...a, clock: () => Date.parse('2027-01-08T12:00:00') })).toEqual([
    '1 conflict is open.',
    'This device last synchronised on 6 Jan 2027, 12:00.',
  ]);
});

test('a long table keeps every row and heads each page once, with progress that Cancel stops', async () => {
  const register = await openTestRegister();
  await addPlant(register, 160, { group: 'IIC', tempClass: 'T6' });
  register.setToday('2027-01-07');
  const describe = pack({ to: '2027-01-07' });
  const progress: number[] = [];
  const { bytes } = await makePdf(register, describe, nodePdfSources(), { onProgress: (done) => progress.push(done) });
  const row = /E\d+ Tank farm 1 6 Jan 2027 Close 1 /g;
  const pages = (await readPdf(bytes)).filter((page) => page.match(row));
  expect(new Set(pages.join(' ').match(row)).size).toBe(160);
  for (const page of pages) expect(page.match(/Days overdue/g)).toHaveLength(1);
  expect(progress).toEqual([...progress].sort((first, second) => first - second));

  const controller = new AbortController();
  let reached = 0;
  function onProgress(done: number) {
    reached = done;
    if (done > 0.5) controller.abort();
  }
  await expect(
    makePdf(register, describe, nodePdfSources(), { signal: controller.signal, onProgress }),
  ).rejects.toThrow('Cancelled');
  expect(reached).toBeLessThan(1);
});

test('it lists an inspection made on a lapsed qualification, and who lowered a risk and why', async () => {
  const register = await openTestRegister();
  const { items } = await addPlant(register, 2);
  await addQualification(register, {
    person: 'Inspector',
    qualification: 'Ex course',
    number: 'Q-7',
    highestGrade: 'detailed',
    validFrom: '2022-01-01',
    expiresOn: '2026-12-31',
  });
  const id = await inspect(register, items[0]!, 'close');
  await updateEquipment(register, items[1]!, { likelihood: 1 }, { reason: 'Now sheltered' });
  const text = (await print(register)).join(' ');
  expect(text).toContain('Competence not shown 1 Relaxing decisions 1');
  expect(text).toContain('Inspector Ex course · Q-7 · up to Detailed, until 31 Dec 2026 1 1');
  expect(text).toContain('6 Jan 2027 E00 Close Inspector Lapsed');
  expect(text).toMatch(/Risk lowered .*E01 Likelihood.* Inspector Now sheltered/);
  const record = await makePdf(register, documentOf('inspection', id), nodePdfSources());
  expect((await readPdf(record.bytes))[0]).toMatch(/Competence on the day Lapsed .* Review Waiting/);
});

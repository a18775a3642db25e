import { formatDay, formChecks, t } from '@hei/shared';
import { expect, test } from 'vitest';
import {
  answersTable,
  createWorkPack,
  documentOf,
  generateSample,
  getEquipmentDetail,
  getFault,
  getInspectionDetail,
  getInspectionForm,
  getLotDetail,
  listFaultIds,
  makePdf,
  setPaperSize,
  submitInspection,
  updateEquipment,
  updateSite,
  voidInspection,
  type DocumentKind,
  type Register,
} from '..';
import { addLot, addPlant, inspect, openTestRegister, passingForm } from '../testing';
import { nodePdfSources, readPdf } from '../testing/test-documents';
import { column, table } from './blocks';

/** The headers of a 4 × 3 JPEG, and then a mark to find it by. */
const jpeg = (mark: string) =>
  Buffer.concat([
    Buffer.from('ffd8ffe000104a46494600010100000100010000ffc00011080003000403', 'hex'),
    Buffer.from(mark),
  ]);
const [PHOTO, LOGO, ABSENT, DAMAGED] = [...'abcd'].map((digit) => digit.repeat(64)) as [string, string, string, string];
const sources = nodePdfSources(
  new Map([
    [PHOTO, jpeg('the photo')],
    [LOGO, jpeg('the logo')],
    [DAMAGED, Buffer.from('no picture')],
  ]),
);

async function print(register: Register, kind: DocumentKind, id: string) {
  const { name, bytes } = await makePdf(register, documentOf(kind, id), sources);
  const pages = await readPdf(bytes);
  return { name, pages, text: pages.join(' '), raw: Buffer.from(bytes).toString('latin1') };
}

async function plantOf(count: number) {
  const register = await openTestRegister();
  const plant = await addPlant(register, count);
  return { register, plant, item: plant.items[0]! };
}

async function failedInspection() {
  const { register, plant, item } = await plantOf(1);
  const form = await passingForm(register, item, 'detailed');
  const measured = formChecks((await getInspectionForm(register, item)).inspected, 'detailed').asked.find(
    ({ unit }) => unit,
  )!;
  form.answers[measured.id] = { answer: 'fail', reading: '0,25', note: 'Wet gland', photos: [PHOTO, ABSENT, DAMAGED] };
  await submitInspection(register, {
    ...form,
    notes: 'Seen from the scaffold',
    otherDefects: [{ description: 'Bracket cracked', severity: 'high' }],
  });
  return { register, plant, item, id: form.id, measured };
}

test('an inspection record holds every check, reading, remark and photo, on numbered and signed pages', async () => {
  const { register, plant, id, measured } = await failedInspection();
  await updateSite(register, plant.siteId, { logo: LOGO });
  const { answers } = await getInspectionDetail(register, id);
  const { pages, text, raw } = await print(register, 'inspection', id);

  for (const [index, check] of answers.entries())
    expect(text).toContain(`${index + 1} ${check.text} ${t(`terms.answer.${check.answer!}`)}`);
  expect(text).toContain(`Checks asked ${answers.length} Passed ${answers.length - 1} Failed 1`);
  expect(text).toContain(`Fail 0,25 ${measured.unit} Wet gland`);
  expect(text).toContain('Bracket cracked High');
  expect(text).toContain('Seen from the scaffold');
  expect(text.match(/Photo not available/g)).toHaveLength(2);
  expect(raw.match(/the photo|the logo/g)).toEqual(['the photo', 'the logo']);
  expect(pages.length).toBeGreaterThan(1);
  for (const [index, page] of pages.entries())
    expect(page).toContain(
      `Terminal Inspection record E00 Made by Inspector on 6 Jan 2027, 12:00 Page ${index + 1} of ${pages.length}`,
    );
});

test('a voided inspection, and one below the grade due, say so first', async () => {
  const { register, item } = await plantOf(1);
  const id = await inspect(register, item, 'visual');
  expect((await print(register, 'inspection', id)).text).toContain('E00 This does not count');
  await voidInspection(register, id, 'Wrong item');
  expect((await print(register, 'inspection', id)).text).toMatch(
    /^Voided .* E00 Voided: it counts for nothing .*Wrong item/,
  );
});

test('users’ text stays text, and a character that the font lacks is spelt out', async () => {
  const { register, item } = await plantOf(1);
  const description = 'Überdruck Łódź Насос ΔP ) Tj \\ <b> {{name}}';
  await updateEquipment(register, item, { tagNo: '../P/1', description });
  const plain = await print(register, 'dossier', item);
  expect(plain.name).toBe('dossier-P-1-2027-01-06.pdf');
  expect(plain.text).toContain(description);
  expect(plain.text).not.toContain('printed as codes');

  await updateEquipment(register, item, { description: 'Cafe\u0301 水\t🔥\u0007 end' });
  const { text } = await print(register, 'dossier', item);
  expect(text).toContain('Café [U+6C34] [U+1F525][U+0007] end');
  expect(text).toContain('printed as codes');
});

test('a row that is taller than a page keeps every line, under its group’s name and headings', async () => {
  const words = Array.from({ length: 200 }, (_, index) => `line${index}`);
  const columns = [column('Site', 1, () => 'Jetty', { isGroup: true }), column('Remark', 1, () => words.join('\n'))];
  const sections = [{ blocks: [table(columns, [0])] }];
  const document = { kindName: 'Test', title: 'Tall', site: undefined, fileName: 'tall', sections };
  const pages = await readPdf((await makePdf(await openTestRegister(), async () => document, sources)).bytes);
  expect(pages.join(' ').match(/line\d+/g)).toEqual(words);
  expect(pages).toHaveLength(4);
  for (const page of pages) expect(page).toContain('Jetty Remark line');
});

test('the paper is A4 until Letter is chosen', async () => {
  const { register, item } = await plantOf(1);
  expect((await print(register, 'dossier', item)).raw).toMatch(/MediaBox \[0 0 595\.\d* 841\./);
  await setPaperSize(register, 'letter');
  expect((await print(register, 'dossier', item)).raw).toMatch(/MediaBox \[0 0 612\.? 792/);
});

test('a dossier and a fault notice give the dates that their screens give', async () => {
  const { register, item } = await failedInspection();
  register.setToday('2027-02-01');
  const { due, openFaults } = await getEquipmentDetail(register, item);
  const dossier = await print(register, 'dossier', item);
  expect(dossier.text).toContain(`${formatDay(due!.nextDueAt)} ${due!.explanation}`);
  expect(dossier.text).not.toContain('In date');
  for (const { title } of openFaults) expect(dossier.text).toContain(title);

  const { fault, daysLate } = await getFault(register, (await listFaultIds(register, { search: 'Bracket' }))[0]!);
  const { text } = await print(register, 'fault', fault.id);
  expect(text).toContain(`Bracket cracked ${t('faults.late', { count: daysLate })}`);
  expect(text).toContain(`Fix by ${formatDay(fault.fixBy)}`);
});

test('sampling evidence names the picks, and calls a member covered only once the cycle is clean', async () => {
  const { register, plant } = await plantOf(10);
  const lotId = await addLot(register, plant);
  const [first, second] = await generateSample(register, lotId);
  await inspect(register, first!, 'close');
  const open = await print(register, 'lot', lotId);
  expect(open.text).toContain('6 Jan 2027 Open 20% 10 2 0');
  expect(open.text).toContain('E00 6 Jan 2027 Close Pass 6 Jan 2027 E01 Not inspected');

  await inspect(register, second!, 'close');
  await updateEquipment(register, plant.items[9]!, { epl: 'Gc' }, { endCover: true, unitChange: 'correction' });
  const { members, picks, saved } = (await getLotDetail(register, lotId)).cycles[0]!;
  const { text } = await print(register, 'lot', lotId);
  expect(text).toContain(`Clean 20% ${members} ${picks} ${saved}`);
  expect(text).toContain('moved the due date 7 E02, E03, E04, E05, E06, E07, E08 ');
  expect(text).toContain('No due date was put back 1 E09');
});

test('a work pack has a blank checklist for each item that is left', async () => {
  const { register, plant, item } = await plantOf(2);
  const id = await createWorkPack(
    register,
    { name: 'Shutdown', finishBy: '2027-02-01', inspector: 'Day shift', grade: 'detailed' },
    plant.items,
  );
  await inspect(register, plant.items[1]!, 'detailed');
  const { pages, text } = await print(register, 'work-pack', id);
  expect(pages[0]).toContain('Still to inspect 1 of 2');
  expect(pages[1]).toContain('1. E00: Detailed inspection');
  expect(text).not.toContain('E01');
  for (const check of formChecks((await getInspectionForm(register, item)).inspected, 'detailed').asked)
    expect(text).toContain(check.text);
});

test('inspections export with a row for each check and each other defect', async () => {
  const { register, id, measured } = await failedInspection();
  const { columns, batches } = answersTable(register, { from: '2027-01-06', to: '2027-01-06' });
  const rows = [];
  for await (const batch of batches)
    for (const row of batch) rows.push(Object.fromEntries(columns.map((each) => [each.heading, each.cellOf(row)])));
  const { answers } = await getInspectionDetail(register, id);
  expect(rows.map((row) => row.Check)).toEqual([...answers.map(({ text }) => text), 'Other defect']);
  expect(rows.filter((row) => row.Answer === 'Fail')).toMatchObject([
    {
      'Tag number': 'E00',
      'Check ID': measured.id,
      Reading: '0,25',
      Unit: measured.unit,
      Remarks: 'Wet gland',
      Photos: 3,
    },
    { Remarks: 'Bracket cracked' },
  ]);
});

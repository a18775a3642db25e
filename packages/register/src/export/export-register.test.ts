import { buffer } from 'node:stream/consumers';
import { CONCEPTS, EPLS } from '@hei/shared';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import {
  createCustomField,
  createEquipment,
  generateSample,
  importTemplateCsv,
  listEquipment,
  loadSamplePlant,
  registerTable,
  tableFile,
  updateEquipment,
  updateLot,
} from '..';
import { addLot, addPlant, equipmentInput, inspect, openTestRegister } from '../testing';
import { importFile, previewFile, textOf } from '../testing/test-import';

const exportOf = async (register) => textOf(tableFile(await registerTable(register), 'csv'));
const parse = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

async function expectRoundTrip(register, answers = {}) {
  const text = await exportOf(register);
  const back = await previewFile(register, text);
  expect([back.problems, back.questions, back.places.edits]).toEqual([[], [], []]);
  expect(back.rows.filter(({ action }) => action !== 'unchanged')).toEqual([]);

  const empty = await openTestRegister();
  await importFile(empty, text, { answers });
  const imported = parse(await exportOf(empty));
  const ownColumns = ({
    lot,
    intervalMonths,
    nextDueAt,
    nextGrade,
    dueStatus,
    deferredUntil,
    lastEditedAt,
    ...columns
  }) => columns;
  expect(imported.map(ownColumns)).toEqual(parse(text).map(ownColumns));
  const later = parse(text).filter(({ nextDueAt }, index) => imported[index].nextDueAt > nextDueAt);
  expect(later).toEqual([]);
  return text;
}

test('the sample plant exports with its schedule and suitability, and imports back unchanged', async () => {
  const register = await openTestRegister();
  await loadSamplePlant(register);
  const text = await expectRoundTrip(register);
  const [template] = Papa.parse(await textOf(importTemplateCsv())).data;
  expect(Papa.parse(text).data[0]).toEqual(expect.arrayContaining(template));
  expect(text[0]).toBe('\uFEFF');
  const rows = parse(text);
  expect(rows.find(({ tagNo }) => tagNo === 'LF-3104')).toMatchObject({ suitability: 'unsuitable' });
  expect(rows.filter(({ dueStatus }) => dueStatus === 'overdue')).toHaveLength(4);
  expect(rows.filter(({ deferredUntil }) => deferredUntil)).toMatchObject([{ dueStatus: 'overdue' }]);
});

test('any text imports back unchanged, and no cell can run as a formula', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@\'";,\t\n aé0'), maxLength: 8 }).map((value) => value.trim());
  const items = fc.sample(
    fc.record({
      description: text,
      serial: text.map((value) => value || undefined),
      protection: fc.subarray([...CONCEPTS], { minLength: 1 }),
      epl: fc.constantFrom(...EPLS),
    }),
    { seed: 7, numRuns: 300 },
  );
  const register = await openTestRegister();
  const { areaId } = await addPlant(register, 0);
  const tags = ['007', '-X1', '=1+1', "'=A1", '1e5'];
  for (const [index, fields] of items.entries())
    await createEquipment(register, equipmentInput(areaId, tags[index] ?? `T${index}`, fields));

  const exported = await expectRoundTrip(register);
  for (const delimiter of [',', ';']) {
    const cells = Papa.parse(exported, { delimiter }).data.flat();
    expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  }
});

test.each(['csv', 'xlsx'])(
  'a high fault, a recall, a lot’s interval and the day of entry survive as %s',
  async (format) => {
    const register = await openTestRegister();
    const plant = await addPlant(register, 6, { enteredDetailedAt: '2026-01-06', location: 'North wall' });
    const lotId = await addLot(register, { ...plant, items: plant.items.slice(0, 5) });
    await updateLot(register, lotId, { intervalMonths: 12 });
    const [pick] = await generateSample(register, lotId);
    await inspect(register, pick, 'detailed', 'low');
    await inspect(register, plant.items[5], 'detailed', 'high');
    const neverInspected = await createEquipment(register, equipmentInput(plant.areaId, '007'));
    await updateEquipment(register, neverInspected, {
      [await createCustomField(register, { name: 'Last Close', kind: 'date' })]: '2026-12-01',
    });
    register.setToday('2027-03-01');

    const table = tableFile(await registerTable(register), format);
    const empty = await openTestRegister();
    empty.setToday('2027-03-01');
    await importFile(empty, format === 'csv' ? await textOf(table) : new Uint8Array(await buffer(table)));
    const listOf = async (held) =>
      (await listEquipment(held, { sort: 'tag' })).items.map(({ equipment, due, worstFault }) => [
        equipment.tagNo,
        equipment.location,
        due,
        worstFault,
      ]);
    expect(await listOf(empty)).toEqual(await listOf(register));
    expect(parse(await exportOf(empty))[0]).toMatchObject({
      tagNo: '007',
      lastCloseAt: '',
      'Last Close': '2026-12-01',
    });
  },
);

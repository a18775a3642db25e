import { expect, test } from 'vitest';
import { runImport } from '..';
import { openTestRegister } from '../testing';
import { previewFile } from '../testing/test-import';
import { matchColumns } from './columns';
import { readCell } from './read-cells';

const answers = { site: 'Jetty', area: 'Berth', environment: 'harsh', likelihood: '2', consequence: '3' };

async function preview(file, register?) {
  const plan = await previewFile(register ?? (await openTestRegister()), file, { answers });
  expect(plan.problems).toEqual([]);
  return plan;
}
const itemsOf = async (file) => (await preview(file)).rows.map(({ changes }) => changes);
const areasOf = async (file) => (await preview(file)).places.edits.slice(1).map(({ fields }) => fields);

test.each([
  ['Tag|Gas Group (Area)|EPL (Required)|Gas Group (Equipment)|EPL', 'tagNo areaGroup - group epl'],
  ['Zone|Equipment Group|Equipment T Class', 'zone group tempClass'],
  ['Zone|EPL|Group|T Class|Tag|EPL|Group|T Class', 'zone - areaGroup areaTempClass tagNo epl group tempClass'],
  ['Zone|Environment|Gas Group|Tag|Gas Group', 'zone environment areaGroup tagNo group'],
  ['Tag|Zone|EPL|Protection|Gas Group', 'tagNo zone epl protection group'],
  ['Tag|Date of Installation', 'tagNo installedAt'],
  ['Last Inspected|Next Inspection|Grade', 'lastInspectionAt nextDueAt nextGrade'],
  ['Last Inspection (Visual)|Last Inspection (Detailed)', 'lastVisualAt lastDetailedAt'],
  ['Likelihood (1-3)|Consequence (1 to 5)', '- consequence'],
  ['Equip Tag No:|Zone / Div|Protection Grp|Gas Grp', 'tagNo zone protection group'],
  ['Required||Installed|\nEPL|T Class|EPL|T Class', '- areaTempClass epl tempClass'],
  [
    'Next Inspection||Last Inspection|\nDate|Grade|Date|Grade',
    'nextDueAt nextGrade lastInspectionAt lastInspectionGrade',
  ],
  ['Area Classification|Equipment|\nZone|Gas Group|T Class', 'zone group tempClass'],
  ['Equipment|||Risk\nTag|Zone|Gas Group|Likelihood', 'tagNo zone areaGroup likelihood'],
])('the headings %j are %s', (text, fields) => {
  const [headings, above] = text
    .split('\n')
    .map((line) => line.split('|'))
    .reverse();
  expect(matchColumns(headings, above).map((field) => field ?? '-')).toEqual(fields.split(' '));
});

test.each([
  ['zone', 'Zone 2 Gr. IIA, T3', 2],
  ['zone', '1/IIB/T4', 1],
  ['zone', 'Class I, Zone 1', 1],
  ['zone', 'Zone 22 (dust) IIIB T135°C', 22],
  ['zone', 'Zone 1 (gas) / Zone 21 (dust)', undefined],
  ['zone', '1,2', undefined],
  ['zone', 'Class I Div 2', undefined],
  ['likelihood', '4 - Likely', 4],
  ['likelihood', 'Likely (4)', 4],
  ['likelihood', '2 to 3', undefined],
  ['likelihood', '2,5', undefined],
  ['tagNo', '1.23457E+11', undefined],
  ['areaGroup', 'IIA/B', { gasGroup: 'IIB' }],
  ['areaGroup', 'IIB + H2', { gasGroup: 'IIC' }],
  ['areaTempClass', 'T3/4', 'T4'],
])('the %s cell %s is %j', (field, text, expected) => {
  const { value, cause } = readCell(field, text);
  expect([value, cause !== undefined]).toEqual([expected, expected === undefined]);
});

test('a group and class in the zone’s cell are the area’s', async () => {
  expect(await areasOf('Tag;Area Classification;Marking\nA;Zone 1 IIBT3;Ex d\nB;Zone 2;Ex d')).toMatchObject([
    { zone: 1, gasGroup: 'IIB', tempClass: 'T3' },
    { zone: 2 },
  ]);
});

test('ratings for gas and dust are read for the row’s zone, from one cell or two columns', async () => {
  const expected = [
    { epl: 'Gb', group: 'IIC' },
    { epl: 'Dc', group: 'IIIB' },
  ];
  expect(await itemsOf('Zone;Tag;Protection;EPL;Group\n1;A;d t;Gb/Dc;IIC IIIB\n22;B;d t;Gb/Dc;IIC IIIB')).toMatchObject(
    expected,
  );
  expect(
    await itemsOf(
      'Gas Zone;Dust Zone;Tag;Gas Marking;Dust Marking\n1;n/a;A;Ex db IIC T4 Gb;-\n;22;B;Ex db IIC T4 Gb;Ex tc IIIB Dc',
    ),
  ).toMatchObject(expected);
});

test('a category column gives an inferred EPL, which holds if it is the less capable, however often it is imported', async () => {
  const register = await openTestRegister();
  const file = 'Zone;Tag;ATEX Category;Marking\n2;A;3G;Ex ia\n2;B;Cat 2;Ex ia\n2;C;3;Ex ia IIC T4 Ga\n22;D;3;Ex tb';
  const plan = await preview(file, register);
  expect(plan.rows.map(({ changes }) => [changes.epl, changes.eplInferred])).toEqual([
    ['Gc', true],
    ['Gb', true],
    ['Gc', true],
    ['Dc', true],
  ]);
  await runImport(register, plan);
  expect((await preview(file, register)).counts.unchanged).toBe(4);
});

test('a new marking takes away the group that only the old one gave', async () => {
  const register = await openTestRegister();
  await runImport(register, await preview('Zone;Tag;Marking\n1;A;Ex d IIC T6', register));
  await runImport(register, await preview('Zone;Tag;Marking\n1;A;Ex e T3', register));
  const { current } = (await preview('Zone;Tag\n1;A', register)).rows[0];
  expect([current.protection, current.group, current.tempClass]).toEqual([['e'], undefined, 'T3']);
});

test('a column of results or IP codes is not taken for the status or the concepts', async () => {
  expect(await itemsOf('Zone;Tag;Marking;Protection;Status\n1;A;Ex d;IP66;Pass')).toMatchObject([
    { protection: ['d'], status: 'active' },
  ]);
});

test('a total under the tags is passed over, and a site called Total is not', async () => {
  expect(await itemsOf('Tag;Zone;Marking\nA;1;Ex d\nTotal items: 1;;')).toHaveLength(1);
  const plan = await previewFile(await openTestRegister(), 'Site;Tag;Zone\nTotal Jetty;;1', { answers });
  expect(plan.problems).toMatchObject([{ row: 2, field: 'tagNo' }]);
});

test('an area is the same whatever spaces its name has', async () => {
  const file = 'Area;Zone;Tag;Marking\nPump House;1;A;Ex d\nPump\u00A0House;1;B;Ex d\nPump  House;1;C;Ex d';
  expect(await areasOf(file)).toHaveLength(1);
});

test.each([
  ['under a long title block', `${'Prepared for audit, north jetty, rev A\n'.repeat(12)}Tag;Zone;Marking\nA;1;Ex d`],
  ['with commas in every cell', 'Tag (site, unit);Zone (0, 1, 2);Marking\nA;1;Ex d, IIB, T4, Gb'],
  ['with one item under titles', 'Register\nJetty\nRev A\nIssued\nTag\tZone\tMarking\nA\t1\tEx d'],
])('the separator is found %s', async (_, file) => {
  expect(await itemsOf(file)).toMatchObject([{ tagNo: 'A', protection: ['d'] }]);
});

import { expect, test } from 'vitest';
import { describeRow, openQuestions } from '..';
import { openTestRegister } from '../testing';
import { importFile, previewFile } from '../testing/test-import';
import { faultsOf } from './plan-history';
import { readCell } from './read-cells';

const GIVEN = { site: 'Jetty', area: 'Berth', environment: 'harsh', likelihood: '2', consequence: '3' };
const empty = await openTestRegister();
const preview = (file, answers = {}) => previewFile(empty, file, { answers: { ...GIVEN, ...answers } });
const withItems = (headings, ...rows) =>
  [`Tag;Zone;Marking;${headings}`, ...rows.map((cells, at) => `M-${at};1;Ex d;${cells}`)].join('\n');
const customCells = ({ reading, rows }) =>
  Object.fromEntries([...reading.customFields].map(([id, { name }]) => [name, rows[0].changes[id]]));

test.each([
  ['Report No;Client Tag\nR-1;M-1\nR-2;M-1\nR-3;M-2', 'custom tagNo'],
  ['Tag;Inspected;Glands OK;Overall;Class\nA;2026-01-01;Y;Fail;T4', 'tagNo lastInspectionAt custom result tempClass'],
  ['Plant No.;Zone\nP-1;1\nP-2;1\nP-3;1', 'tagNo zone'],
  ['Asset;Client Tag\nPlatform A;M-1\nPlatform A;M-2', 'site tagNo'],
  ['Plant No.;Tag\n10;A\n10;B\n10;C', 'site tagNo'],
  ['Tag;Complies;Non-Compliance Details;Risk Ranking\nA;No;Crack;High', 'tagNo result defects severity'],
  ['Tag;Cat;Zone;Observations / Defects;Rectified Y/N\nA;2;1;Crack;N', 'tagNo custom zone defects defectStatus'],
  ['Tag;Zone;Fault level (kA);Earth fault relay;Tag fitted\nA;1;25;Yes;Yes', 'tagNo zone custom custom custom'],
  ['TAG_NO;LAST_DET_DT;OPEN_FAULT_CNT;FAULT_DESC\nA;2022-03-14;1;Crack', 'tagNo lastDetailedAt custom defects'],
  [
    'Tag;Fecha última inspección;Grado;Resultado\nA;2025-03-14;Cercana;No apto',
    'tagNo lastInspectionAt lastInspectionGrade result',
  ],
])('the columns of %j are recognised', async (file, uses) => {
  expect((await preview(file)).reading.layout.columns.join(' ')).toBe(uses);
});

test.each(['Satisfactory? (Y/N)', 'Complies', 'Conforme (Oui/Non)'])('no under “%s” is a failure', async (heading) => {
  const { rows } = await preview(withItems(`Last Close;${heading}`, '2026-01-01;Yes', '2026-01-01;No'));
  expect(rows.map(({ history }) => history.visits[0].result)).toEqual(['pass', 'fail']);
});

test('yes under “Pass/Fail” is asked about', async () => {
  const { problems } = await preview(withItems('Last Close;Pass/Fail', '2026-01-01;Yes'));
  expect(problems).toMatchObject([{ field: 'result' }]);
});

test.each(['Not inspected', 'No access - scaffold'])('a visit with the result “%s” is no inspection', async (text) => {
  const { rows, notes } = await preview(withItems('Inspected;Grade;Result', `2026-03-14;Detailed;${text}`));
  expect([rows[0].history.visits, rows[0].changes.enteredDetailedAt]).toEqual([[], undefined]);
  expect(notes).toMatchObject([{ message: expect.stringContaining('not inspected on 14 Mar 2026') }]);
});

test('a date that is not set is blank', async () => {
  const plan = await preview(
    withItems(
      'Visual 2024;Visual 2025;Visual 2026;Last Close;Next Due',
      '2024-03-14;2025-03-15;;1900-01-01;31/12/9999',
    ),
  );
  expect(plan.rows[0].history.visits).toMatchObject([{ day: '2024-03-14' }, { day: '2025-03-15' }]);
  expect(customCells(plan)).toEqual({});
  expect(plan.rows[0].changes.importedDueOn).toBeUndefined();
});

test('a month with a short year is its first day', async () => {
  expect((await preview(withItems('Re-test Due', '2027-05-22', 'Feb-25'))).rows[1].changes.importedDueOn).toBe(
    '2025-02-01',
  );
  expect((await preview(withItems('Re-test Due', 'Feb-25'))).rows[0].changes.importedDueOn).toBe('2025-02-01');
});

test.each([
  ['nextDueAt', 'Q3 2027', '2027-07-01'],
  ['result', 'mit erheblichen Mängeln', 'fail'],
  ['result', 'Pass w/ comments', 'pass'],
])('as a %s, “%s” is %s', (field, cell, value) => {
  expect(readCell(field, cell).value).toBe(value);
});

test('a row of units under the headings is passed over, with a note', async () => {
  const plan = await preview('Tag;Zone;Marking;Power;Last Detailed\n;(0/1/2);;kW;dd/mm/yyyy\nA;1;Ex d;7;2026-01-01');
  expect(plan).toMatchObject({ counts: { create: 1, refused: 0 }, notes: [{ row: 2, code: 'no-item' }] });
});

test('“Out of service” takes nothing off the schedule until the person says so', async () => {
  const file = withItems('Status', 'OK - monitor', 'Out of service');
  const asked = await preview(file);
  expect([asked.problems, openQuestions(asked)]).toMatchObject([[], [{ field: 'statusWords' }]]);
  for (const status of ['active', 'removed']) {
    const plan = await preview(file, { 'status=out of service': status });
    expect([openQuestions(plan), plan.rows.map(({ changes }) => changes.status)]).toEqual([[], ['active', status]]);
    expect(describeRow(plan.rows[1], plan.reading).includes('Removed, so it is never due')).toBe(status === 'removed');
  }
});

test('a closed defect raises no fault, and its cells are kept', async () => {
  const plan = await preview(withItems('Defect;Priority;Rectified', 'Crack;High;Y', 'Rust;Low;N'));
  expect(plan.rows.flatMap(({ history }) => faultsOf(history))).toMatchObject([{ description: 'Rust' }]);
  expect(Object.values(customCells(plan))).toEqual(['Crack', 'High', 'Y']);
});

test('an item whose area came from “Location” is not moved by the “Plant Area” beside it', async () => {
  const register = await openTestRegister();
  const file = withItems('Plant Area;Location', 'Tank Farm;Bund 1');
  await importFile(register, withItems('Location', 'Bund 1'), { answers: GIVEN });
  const again = await previewFile(register, file, { answers: GIVEN });
  expect([again.rows[0].place.area, again.places.edits]).toEqual(['Bund 1', []]);
  expect((await preview(file)).rows[0].place.area).toBe('Tank Farm');
});

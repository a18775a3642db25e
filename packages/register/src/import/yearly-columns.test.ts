import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { listEquipment } from '..';
import { openTestRegister } from '../testing';
import { importFile, previewFile } from '../testing/test-import';
import { faultsOf } from './plan-history';
import { readSpreadsheet } from './read-spreadsheet';

const answers = {
  site: 'Jetty',
  area: 'Berth',
  environment: 'benign',
  likelihood: '3',
  consequence: '3',
  severity: 'low',
};
const fileOf = (headings, cells) => `Tag;Zone;Marking;${headings}\nM-1;1;Ex d;${cells}`;
const historyOf = ({ history }) => [
  ...history.visits.map(({ day, grade, result }) => [day, grade, result].join(' ').trim()),
  ...faultsOf(history).map(({ day, description }) => `${day} ${description}`),
];
const UNNAMED = 'Failed inspection, defect not stated';

test.each([
  [
    '2024 inspection;2024 grade;2024 result;2025 inspection;2025 grade;2025 result',
    '2024-03-14;Detailed;Pass;2025-03-15;Visual;Fail',
    ['2024-03-14 detailed pass', '2025-03-15 visual fail', `2025-03-15 ${UNNAMED}`],
    '2026-03-14',
  ],
  [
    'Initial Detailed;Close 2024;Result;Close 2025;Result;Close 2026;Result',
    '2023-03-13;2024-03-14;Pass;2025-03-15;Fail;2026-03-16;No access',
    ['2023-03-13 detailed', '2024-03-14 close pass', '2025-03-15 close fail', `2025-03-15 ${UNNAMED}`],
    '2027-03-15',
  ],
  [
    'Last Detailed;Inspection 2024;Inspection 2025;Inspection 2026;Result 2024;Result 2025;Grade;Defects',
    '2023-03-13;2024-03-14;2025-03-15;;Pass;Fail;Close;Gland loose',
    ['2023-03-13 detailed', '2024-03-14 visual pass', '2025-03-15 close fail', '2025-03-15 Gland loose'],
    '2027-03-15',
  ],
  [
    'Initial Detailed;Last Detailed;Last Inspection;Grade;Result',
    '2018-03-12;2024-03-14;2026-03-16;Visual;Pass',
    ['2018-03-12 detailed', '2024-03-14 detailed', '2026-03-16 visual pass'],
    '2028-03-16',
  ],
])('under %j each date is an inspection, with its own result', async (headings, cells, history, dueOn) => {
  const register = await openTestRegister();
  const choices = { answers: { ...answers, lastInspectionGrade: 'visual' } };
  const plan = await importFile(register, fileOf(headings, cells), choices);
  expect([plan.rows.flatMap(historyOf), plan.added.customFields]).toEqual([history, 0]);
  expect((await listEquipment(register, {})).items[0].due.nextDueAt).toBe(dueOn);
  expect((await previewFile(register, fileOf(headings, cells), choices)).counts.unchanged).toBe(1);
});

test('an earlier year that is filled in later corrects no other, and a future one refuses its row', async () => {
  const register = await openTestRegister();
  const headings = 'Close 2024;Close 2025';
  await importFile(register, fileOf(headings, ';2025-03-15'), { answers });
  const questionsOf = async (cells) =>
    (await previewFile(register, fileOf(headings, cells), { answers })).questions.map(({ id }) => id);
  expect(await questionsOf('2024-03-14;2025-03-15')).not.toContain('correctDates');
  expect(await questionsOf(';2025-02-15')).toContain('correctDates');
  const { problems } = await previewFile(register, fileOf(headings, '2042-03-14;'), { answers });
  expect(problems).toMatchObject([{ row: 2, field: 'lastCloseAt' }]);
});

test('of a result for each year and one date, the latest year’s is taken', async () => {
  const file = fileOf('Last Close;Result 2024;Result 2025', '2025-03-15;Pass;Fail');
  const { rows } = await previewFile(await openTestRegister(), file, { answers });
  expect(rows[0].history.visits).toMatchObject([{ result: 'fail' }]);
});

test.each(['xlsx', 'ods'])('a block for each year is read from an %s workbook with other sheets', async (kind) => {
  const bytes = readFileSync(new URL(`../../../../fixtures/registers/by-year.${kind}`, import.meta.url));
  const file = { size: bytes.length, bytes: async () => bytes };
  const sheets = await readSpreadsheet(file);
  expect(sheets.map(({ name }) => name)).toEqual(['Ex Register']);
  expect(await readSpreadsheet(file, undefined, async () => {})).toEqual(sheets);

  const { rows, problems } = await previewFile(await openTestRegister(), bytes);
  expect(problems).toEqual([]);
  expect(rows.map((row) => [row.changes.tagNo, ...historyOf(row)])).toEqual([
    ['PT-001', '2024-03-04 detailed pass', '2025-03-06 close fail', `2025-03-06 ${UNNAMED}`],
    ['JB-007', '2024-03-04 detailed fail', '2025-03-06 visual pass', `2024-03-04 ${UNNAMED}`],
    ['M-3', '2024-03-05 detailed pass'],
  ]);
});

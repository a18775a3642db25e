import { parseCsv, writeCsv } from 'hucre/csv';
import { chooseRegister, downloadText, expect, startSingleDevice, test } from './support';
import { messyRegister } from './support/messy-register';

const TODAY = '2027-01-06';

/** Where an export gives back each column that has a built-in field, and in what words. The rest keep their headings. */
const EXPORTED_AS = {
  Plant: 'site',
  'Process Area': 'area',
  Location: 'locationDetail',
  'Haz. Zone': 'zone',
  'Gas Group (Area)': 'areaGroup',
  'T Class (Area)': 'areaTempClass',
  Exposure: 'environment',
  'Equip Tag No.': 'tagNo',
  Service: 'description',
  Make: 'manufacturer',
  Model: 'model',
  'S/N': 'serial',
  'Plate data': 'marking',
  'Cert No': 'certNo',
  IP: 'ipRating',
  'Fed From': 'circuit',
  PoF: 'likelihood',
  CoF: 'consequence',
  Status: 'status',
  'Date Installed': 'installedAt',
  'Last Detailed Insp.': 'lastDetailedAt',
  'Last Close Insp.': 'lastCloseAt',
  'Last Visual Insp.': 'lastVisualAt',
  'Sat/Unsat': 'result',
  'Inspected By': 'inspector',
};
const WORDS = {
  'Zone 1': '1',
  'Zone 2': '2',
  Moderate: 'moderate',
  OK: 'active',
  'In service': 'active',
  'Out of service': 'removed',
  Sat: 'pass',
  Unsat: 'fail',
  P1: 'high',
  P2: 'medium',
  P3: 'low',
};
const TYPES = { 'Junction box': 'junction-box', Motor: 'motor', Luminaire: 'luminaire' };

function expectedExport({ cells, dueOn }) {
  const { 'Open Defects': defect, Priority, 'Next Due': nextDue, 'Equipment Type': type, ...plain } = cells;
  return {
    ...Object.fromEntries(
      Object.entries(plain).map(([heading, text]) => [EXPORTED_AS[heading] ?? heading, WORDS[text] ?? text]),
    ),
    ...(TYPES[type] ? { type: TYPES[type] } : { 'Equipment Type (as written)': type }),
    defects: defect && `[${WORDS[Priority]}, ${cells['Last Visual Insp.']}] ${defect}`,
    nextDueAt: dueOn ?? '',
  };
}

async function downloadRows(page, testId) {
  const [headings, ...rows] = parseCsv(await downloadText(page, testId), { delimiter: ',', typeInference: false });
  return rows.map((cells) => Object.fromEntries(headings.map((heading, index) => [heading, cells[index] ?? ''])));
}

test('a messy register of 5,000 rows gives the right due list, and every cell is stored or listed', async ({
  page,
}) => {
  test.slow();
  const { rows, items } = messyRegister({ items: 5000, seed: 12, today: TODAY });
  const good = items.filter(({ mistake }) => !mistake);
  const overdue = good.filter(({ dueOn }) => dueOn < TODAY).length;
  await page.clock.setFixedTime(`${TODAY}T12:00:00`);
  await page.setViewportSize({ width: 1280, height: 900 });
  await startSingleDevice(page, 'Site engineer');
  await page.getByTestId('nav-import').click();
  await chooseRegister(page, 'register.csv', writeCsv(rows, { delimiter: ';' }));
  await page.getByTestId('question-status=out of service-removed').click();

  const effect = (name) => page.getByTestId(`import-effect-${name}-value`);
  await expect(effect('overdue')).toHaveText(`0 → ${overdue}`, { timeout: 60_000 });
  await expect(effect('unsuitable')).toHaveText(`0 → ${good.filter((item) => item.isUnsuitable && item.dueOn).length}`);
  await expect(effect('openFaults')).toHaveText(`0 → ${good.filter(({ cells }) => cells.Priority).length}`);
  await expect(page.getByTestId('import-columns-summary')).toContainText('40 of 40 columns are imported.');
  await page.getByTestId('import-load').click();
  await expect(page.getByTestId('import-done')).toBeVisible({ timeout: 60_000 });

  await expect(page.getByTestId('import-notes')).toContainText(/1 row has a note.*Total items: 5000/);
  const refused = await downloadRows(page, 'import-save-refused');
  expect(refused.map((cells) => [Number(cells['Source row']), cells['Why it was refused']])).toEqual(
    items
      .filter(({ mistake }) => mistake)
      .map(({ row, cells, mistake }) => [row, expect.stringContaining(cells[mistake].slice(-4))]),
  );
  await page.getByTestId('import-home').click();
  await expect(page.getByTestId('count-overdue-value')).toHaveText(String(overdue));

  await page.getByTestId('nav-reports').click();
  await page.getByTestId('report-register').click();
  const exported = new Map((await downloadRows(page, 'report-export')).map((cells) => [cells.tagNo, cells]));
  expect(exported.size).toBe(good.length);
  const wrong = good.map(expectedExport).flatMap((expected) => {
    const stored = exported.get(expected.tagNo);
    return Object.entries(expected).flatMap(([heading, text]) =>
      stored?.[heading] === text ? [] : { tagNo: expected.tagNo, heading, text, stored: stored?.[heading] },
    );
  });
  expect(wrong.slice(0, 10)).toEqual([]);
});

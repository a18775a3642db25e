import {
  chooseRegister,
  downloadText,
  expect,
  expectAccessible,
  importRegister,
  startEvaluation,
  test,
} from './support';
import { writeXlsx } from 'hucre/xlsx';

const UNTIDY = `Ex register
Location;Zone;Tag No.;Ex Marking;Chance;Consequence;Last Detailed
Jetty;Zone 1;JB-1;Ex e IIC T6;2;2;02/03/2024
Jetty;Zone 2;LF-2;Ex nR IIC T4 Gc;2;3;
Office;Safe area;LF-3;Ex e;1;1;`;

test('an untidy file is questioned and corrected, and its refused rows are saved', async ({ page }) => {
  await startEvaluation(page);
  await page.goto('/import');
  expect(await downloadText(page, 'import-template')).toContain('site,area,zone,environment,tagNo');
  await chooseRegister(page, 'empty.csv', '');
  await expect(page.getByTestId('problems')).toContainText('The file is empty.');

  await chooseRegister(page, 'untidy.csv', UNTIDY);
  const load = page.getByTestId('import-load');
  await expect(load).toHaveText('Answer 4 questions first');
  await expect(load).toBeDisabled();
  await expect(page.getByTestId('import-refused')).toContainText(/Row 5 · LF-3.*non-hazardous/);
  await page.getByTestId('import-columns').click();

  await page.getByTestId('question-likelihood-column').click();
  await page.getByRole('radio', { name: 'Chance' }).click();
  await expect(page.getByTestId('import-column-4')).toContainText('Likelihood');
  await page.getByRole('radio', { name: '2 Mar 2024 (day first)' }).click();
  await page.getByTestId('question-site').fill('South Jetty');
  await page.getByTestId('question-site-use').click();
  await page.getByTestId('question-environment-harsh').click();
  await expect(load).toHaveText('Import the 2 items that are ready');
  await expect(page.getByTestId('import-places')).toHaveText('1 new site · 2 new areas');
  await expect(page.getByTestId('import-rows')).toContainText(
    'Ex e · IIC · T6 · Gb (inferred) · risk 2 × 2 · Detailed 2 Mar 2024',
  );

  await load.click();
  await expect(page.getByTestId('import-done')).toContainText('2 items imported');
  expect(await downloadText(page, 'import-save-refused')).toMatch(/\r\n5,.*non-hazardous.*,Office,Safe area,LF-3,/);

  const rows = [
    ['Site', 'Tag', 'Likelihood'],
    ['South Jetty', 'JB-1', 5],
  ];
  await chooseRegister(page, 'update.xlsx', await writeXlsx({ sheets: [{ name: 'Register', rows }] }));
  await expect(page.getByTestId('import-rows')).toContainText('Likelihood: 2 → 5');
});

test('reports list and export, and the exported register imports back unchanged', async ({ page }) => {
  await startEvaluation(page);
  await page.goto('/reports');
  await expect(page.getByTestId('report-count-overdue-value')).toHaveText('4');
  await expect(page.getByTestId('report-row').first()).toContainText(/M-3101.*High fault, open \d+ days/);
  await expectAccessible(page);
  expect((await downloadText(page, 'report-export')).trim().split('\r\n')).toHaveLength(6);

  await page.getByTestId('report-inspections').click();
  await page.getByTestId('report-from').fill('2999-01-01');
  await expect(page.getByTestId('report-to-error')).toHaveText('The period cannot end before it starts.');
  await page.getByTestId('report-from').fill('2000-01-01');
  await expect(page.getByTestId('report-row').first()).toBeVisible();
  await expectAccessible(page);
  const inspections = (await downloadText(page, 'report-export')).trim().split('\r\n');
  await expect(page.getByTestId('report-count')).toHaveText(`${inspections.length - 1} inspections`);

  await page.goto('/import');
  await importRegister(page, 'as-saved.csv');
  await page.goto('/reports');
  await page.getByTestId('report-register').click();
  const exported = await downloadText(page, 'report-export');
  expect(exported).toMatch(/^\uFEFFsite,.*Bürkert/s);
  await page.getByRole('button', { name: 'Import a register' }).click();
  await chooseRegister(page, 'register.csv', exported);
  await expect(page.getByTestId('import-unchanged-value')).toHaveText(String(exported.trim().split('\r\n').length - 1));
  await expect(page.getByTestId('import-load')).toHaveText('Nothing to import');
});

test('a marking fills the form, and an unsuitable item is saved with a warning', async ({ page }) => {
  await startEvaluation(page);
  await page.getByTestId('nav-equipment').click();
  await page.getByTestId('add-equipment').click();
  await page.getByTestId('field-tag-no').fill('AA-1');
  await page.getByTestId('field-area-id').click();
  await page.getByRole('radio', { name: /Tank Farm/ }).click();
  await page.getByTestId('field-marking').pressSequentially('Ex nA [ia Ga] IIC T4');
  await expect(page.getByTestId('field-protection-n')).toBeChecked();
  await expect(page.getByTestId('field-protection-i')).not.toBeChecked();
  await expect(page.getByTestId('field-epl-Gc')).toBeChecked();
  await expect(page.getByText('The EPL is inferred')).toBeVisible();
  await expect(page.getByTestId('form-suitability')).toContainText('Unsuitable');
  await page.getByTestId('field-likelihood-2').click();
  await page.getByTestId('field-consequence-2').click();
  await page.getByTestId('save').click();

  await expect(page.getByTestId('suitability')).toContainText('Zone 1 needs at least EPL Gb, and this is Gc.');
  await expectAccessible(page);
  await page.goto('/equipment');
  await expect(page.getByTestId('equipment-row-AA-1').getByTestId('suitability-badge')).toHaveText('Unsuitable');
});

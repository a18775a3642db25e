import { groupBy, t } from '@hei/shared';
import { csvFile, unguard } from '../export/csv';
import { IMPORT_FIELDS } from './headings';
import type { ImportPlan } from './plan-import';
import { inSteps } from './steps';

export function importTemplateCsv(): AsyncIterable<string> {
  return csvFile(IMPORT_FIELDS, [], () => []);
}

/** The refused rows under the file's own headings, so that they can be corrected and imported. */
export function refusedRowsCsv({ problems, reading }: ImportPlan): AsyncIterable<string> {
  const { sheet, headers } = reading.layout;
  return csvFile(
    [t('importing.refusedFile.row'), t('importing.refusedFile.cause'), ...headers],
    inSteps([...groupBy(problems, ({ row }) => row)]),
    ([row, causes]) => [
      row,
      causes.map(({ message }) => message).join(' '),
      ...(sheet.rows[row - 1] ?? []).map(unguard),
    ],
  );
}

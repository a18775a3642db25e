import { groupBy, t } from '@hei/shared';
import { csvFile, unguard } from '../export/csv';
import { columnName, TEMPLATE_FIELDS } from './import-fields';
import type { ImportPlan } from './plan-import';
import { inSteps } from './steps';

export function importTemplateCsv(): AsyncIterable<string> {
  return csvFile(TEMPLATE_FIELDS.map(columnName), [], () => []);
}

/** The refused rows under the file's own headings, so that they can be corrected and imported. */
export function refusedRowsCsv({ problems, reading }: ImportPlan): AsyncIterable<string> {
  const { sheet, headers } = reading.layout;
  const added: string[] = [t('importing.refusedFile.row'), t('importing.refusedFile.cause')];
  // The file may itself be one of refused rows.
  const own = (cells: string[] = []): string[] => cells.filter((_, index) => !added.includes(headers[index] ?? ''));
  return csvFile([...added, ...own(headers)], inSteps([...groupBy(problems, ({ row }) => row)]), ([row, causes]) => [
    row,
    causes.map(({ message }) => message).join(' '),
    ...own(sheet.rows[row - 1]).map(unguard),
  ]);
}

export function importNotesCsv({ notes }: ImportPlan): AsyncIterable<string> {
  const headings = [t('importing.refusedFile.row'), t('fields.label.tagNo'), t('importing.refusedFile.note')];
  return csvFile(headings, inSteps(notes), ({ row, tagNo, message }) => [row, tagNo, message]);
}

import { answerAside, byId, photosIn, t } from '@hei/shared';
import { readInBatches } from '../export/read-in-batches';
import type { ExportColumn, ExportTable } from '../export/table-file';
import type { OnProgress } from '../import/import.types';
import { answersOf, type AnsweredCheck } from '../queries/inspections';
import type { Reader, Register } from '../register';
import { findRecords } from '../store/read-records';
import {
  INSPECTION_COLUMNS,
  loadInspections,
  selectPeriod,
  type Period,
  type ReportedInspection,
} from './inspection-report';

interface ReportedAnswer extends ReportedInspection {
  check: Partial<AnsweredCheck>;
}

async function loadAnswers(reader: Reader, ids: string[]): Promise<ReportedAnswer[]> {
  const reported = await loadInspections(reader, ids);
  const checklistIds = reported.flatMap(({ inspection }) => inspection.checklistId ?? []);
  const checklists = byId(await findRecords(reader.db, 'checklist', 'id', checklistIds));
  return reported.flatMap((row) => {
    const { checklistId = '', otherDefects = [] } = row.inspection;
    const checks: ReportedAnswer['check'][] = [
      ...answersOf(row.inspection, checklists.get(checklistId)),
      ...otherDefects.map(({ description, photos }) => ({
        text: t('documents.inspection.otherDefect'),
        answer: 'fail' as const,
        note: description,
        photos,
      })),
    ];
    return (checks.length > 0 ? checks : [{}]).map((check) => ({ ...row, check }));
  });
}

const COLUMNS: ExportColumn<ReportedAnswer>[] = [
  ...INSPECTION_COLUMNS.map(([heading, cellOf]) => ({ heading, cellOf, isDate: heading === t('reports.column.date') })),
  { heading: t('documents.label.inspectionId'), cellOf: ({ inspection }) => inspection.id },
  { heading: t('documents.label.checkId'), cellOf: ({ check }) => check.checkId },
  { heading: t('documents.label.check'), cellOf: ({ check }) => check.text },
  { heading: t('documents.label.answer'), cellOf: ({ check }) => check.answer && t(`terms.answer.${check.answer}`) },
  { heading: t('documents.label.reading'), cellOf: ({ check }) => check.reading?.value },
  { heading: t('documents.label.unit'), cellOf: ({ check }) => check.reading?.unit },
  { heading: t('documents.label.remarks'), cellOf: ({ check }) => check.note },
  { heading: t('documents.label.howAnswered'), cellOf: ({ check }) => answerAside({ checkId: '', ...check }) },
  { heading: t('documents.photos'), cellOf: ({ check }) => photosIn(check).length },
];

/** A row for each check and each other defect. An inspection with no answers, as one from paper, still has a row. */
export function answersTable(register: Register, period: Period, onProgress?: OnProgress): ExportTable<ReportedAnswer> {
  return { columns: COLUMNS, batches: readInBatches(register, () => selectPeriod(period), loadAnswers, onProgress) };
}

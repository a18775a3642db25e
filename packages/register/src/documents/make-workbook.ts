import { t } from '@hei/shared';
import type { CsvCell } from '../export/csv';
import { TABLE_MIME_TYPES } from '../export/table-file';
import type { Register } from '../register';
import type { Block, DocumentJob } from './document.types';
import { partOf, pause } from './job';
import { madeByLine, safeFileName, type Describe, type MadeFile } from './make-pdf';

function summaryRows(block: Block): CsvCell[][] {
  if (block.kind === 'notice') return [[block.title, block.text]];
  return block.kind === 'figures' ? block.figures.map(({ label, value }) => [label, value]) : [];
}

/** A sheet for each of a document's tables, after one with the warnings and figures that it opens with. */
export async function makeWorkbook(register: Register, describe: Describe, job: DocumentJob = {}): Promise<MadeFile> {
  const { kindName, title, subtitle, fileName, sections } = await describe(register, partOf(job, 0, 0.8));
  const summary = {
    name: t('auditPack.section.summary'),
    columns: [kindName, title].map((heading) => ({ heading, width: 40 })),
    rows: [[subtitle], [await madeByLine(register)], ...(sections[0]?.blocks.flatMap(summaryRows) ?? [])],
  };
  const tables = sections.flatMap((section) =>
    section.blocks
      .filter((block) => block.kind === 'table')
      .map((table) => ({
        name: table.title ?? section.title ?? kindName,
        columns: table.columns,
        rows: table.rows.map(({ cells }) => cells),
      })),
  );
  const bytes = await (await import('../export/xlsx')).xlsxWorkbook([summary, ...tables]);
  await pause(job, 1);
  return { name: `${safeFileName(fileName)}.xlsx`, mimeType: TABLE_MIME_TYPES.xlsx, bytes };
}

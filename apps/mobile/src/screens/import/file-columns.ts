import type { ColumnUse, ImportChoices, Layout } from '@hei/register';
import { t } from '@hei/shared';

const ROWS_SEARCHED_FOR_AN_EXAMPLE = 20;
const EXCERPT_LENGTH = 40;

interface FileColumn {
  index: number;
  heading: string;
  example: string | undefined;
}

export function excerpt(text: string): string {
  return text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text;
}

/** The columns that a person would recognise: those with a heading or something in their first rows. */
export function fileColumns({ sheet, headerRow, headers }: Layout): FileColumn[] {
  const firstRows = sheet.rows.slice(headerRow, headerRow + ROWS_SEARCHED_FOR_AN_EXAMPLE);
  return headers.flatMap((heading, index) => {
    const example = firstRows.find((cells) => cells[index]?.trim())?.[index];
    if (!heading && !example) return [];
    return { index, example, heading: excerpt(heading) || t('importScreen.unnamedColumn', { number: index + 1 }) };
  });
}

/** A field has one column, so any other that held it becomes a custom field. */
export function withColumn(choices: ImportChoices, layout: Layout, index: number, field: ColumnUse): ImportChoices {
  const columns = (choices.columns ?? layout.columns).map((held, at) =>
    at === index ? field : held && held === field ? 'custom' : held,
  );
  return { ...choices, columns };
}

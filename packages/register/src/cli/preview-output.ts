import { readFile, stat } from 'node:fs/promises';
import { Refusal, type Problem } from '@hei/shared';
import { openQuestions, previewImport, type ImportPlan } from '..';
import { readSpreadsheet } from '../import/read-spreadsheet';
import { openTestRegister } from '../testing';

interface PreviewOutput {
  rows: object[];
  problems: Problem[];
  isRead: boolean;
}

/**
 * The template's first columns are always there, as null when blank. What a marking says beyond concepts and EPL is
 * printed on request, so that a register prints the same whether it gives those two or the marking.
 */
function printableRows({ rows, reading }: ImportPlan, withNameplate: boolean): object[] {
  const cells = new Map(reading.rows.map(({ row, values }) => [row, values]));
  return rows.map(({ row, place, changes }) => {
    const { areaId, enteredDetailedAt, marking, eplInferred, group, tempClass, ...item } = changes;
    const { tagNo, description, protection, epl, likelihood, consequence, rfidUid } = item;
    const main = { ...place, tagNo, description, protection, epl, likelihood, consequence };
    const always = Object.entries({ ...main, lastDetailedAt: enteredDetailedAt, rfidUid });
    const given = cells.get(row) ?? {};
    return {
      ...Object.fromEntries(always.map(([field, value]) => [field, value ?? null])),
      ...Object.fromEntries(Object.entries(item).filter(([, value]) => value !== undefined)),
      ...given.areaGroup,
      areaTempClass: given.areaTempClass,
      group: withNameplate || given.group ? group : undefined,
      tempClass: withNameplate || given.tempClass ? tempClass : undefined,
      ...(withNameplate && { marking, eplInferred }),
    };
  });
}

/** How a file reads against an empty register. */
export async function previewOutput(path: string, withNameplate: boolean): Promise<PreviewOutput> {
  try {
    const sheets = await readSpreadsheet({ size: (await stat(path)).size, bytes: () => readFile(path) });
    const plan = await previewImport(await openTestRegister({ clock: Date.now }), sheets, { answers: {} });
    const problems = [...openQuestions(plan), ...plan.problems];
    return { rows: printableRows(plan, withNameplate), problems, isRead: true };
  } catch (error) {
    const problems =
      error instanceof Refusal ? error.problems : [{ code: 'unreadable', message: (error as Error).message }];
    return { rows: [], problems, isRead: false };
  }
}

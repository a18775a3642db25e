import { deepStrictEqual } from 'node:assert';
import { openQuestions, runImport, type Register } from '../..';
import { AGREED } from '../../testing';
import { previewFile } from '../../testing/test-import';
import type { Step } from './case.types';

/** The runner calls every edit a correction. */
const GIVEN = { correctDates: 'yes' };

export async function importStep(register: Register, step: Extract<Step, { do: 'import' }>): Promise<void> {
  const file = step.csv.join('\n');
  if (step.asks) {
    const asks = openQuestions(await previewFile(register, file, { answers: GIVEN })).map(({ field }) => field);
    deepStrictEqual({ asks }, { asks: step.asks });
  }
  const answers = Object.entries(step.answers ?? {}).map(([id, answer]) => [id, String(answer)]);
  const plan = await previewFile(register, file, { answers: { ...GIVEN, ...Object.fromEntries(answers) } });
  const refusedRows = [...new Set(plan.problems.map(({ row }) => row))];
  if (step.refusedRows) deepStrictEqual({ refusedRows }, { refusedRows: step.refusedRows });
  await runImport(register, plan, AGREED);
}

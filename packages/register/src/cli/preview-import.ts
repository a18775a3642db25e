import { readFile, stat } from 'node:fs/promises';
import { Refusal } from '@hei/shared';
import { openQuestions, previewImport, readSpreadsheet, type PlannedRow } from '..';
import { openTestRegister } from '../testing';
import { userPath } from './user-path';

/** The template's columns are always there, as null when blank. */
function printable({ place, changes }: PlannedRow): object {
  const { areaId, enteredDetailedAt, tagNo, description, protection, epl, likelihood, consequence, rfidUid, ...rest } =
    changes;
  const main = {
    ...place,
    tagNo,
    description,
    protection,
    epl,
    likelihood,
    consequence,
    lastDetailedAt: enteredDetailedAt,
    rfidUid,
  };
  return { ...Object.fromEntries(Object.entries(main).map(([field, value]) => [field, value ?? null])), ...rest };
}

async function preview(path: string): Promise<object> {
  const sheets = await readSpreadsheet({ size: (await stat(path)).size, bytes: () => readFile(path) });
  const plan = await previewImport(await openTestRegister({ clock: Date.now }), sheets, { answers: {} });
  return { rows: plan.rows.map(printable), problems: [...openQuestions(plan), ...plan.problems] };
}

const file = process.argv[2];
if (!file) {
  console.error('Usage: npm run -s preview-import -- FILE');
  process.exit(2);
}
const result = await preview(userPath(file)).catch((error: Error) => {
  process.exitCode = 1;
  return {
    rows: [],
    problems: error instanceof Refusal ? error.problems : [{ code: 'unreadable', message: error.message }],
  };
});
console.log(JSON.stringify(result, null, 2));

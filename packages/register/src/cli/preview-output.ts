import { readFile, stat } from 'node:fs/promises';
import { EQUIPMENT_FIELDS, Refusal, type Problem } from '@hei/shared';
import { openQuestions, previewImport, type ImportPlan } from '..';
import { faultsOf } from '../import/plan-history';
import { readSpreadsheet } from '../import/read-spreadsheet';
import { openTestRegister } from '../testing';

interface PreviewOutput {
  rows: object[];
  problems: Problem[];
  notes?: Problem[];
  isRead: boolean;
}

interface Extras {
  nameplate?: boolean;
  /** Custom fields and the preview's notes. */
  all?: boolean;
}

/**
 * The template's first columns are always there, as null when blank. What a marking says beyond concepts and EPL is
 * printed on request, so that a register prints the same whether it gives those two or the marking.
 */
function printableRows({ rows, reading }: ImportPlan, { all, nameplate }: Extras): object[] {
  const cells = new Map(reading.rows.map(({ row, values }) => [row, values]));
  return rows.map(({ row, place, changes, history }) => {
    const { areaId, enteredDetailedAt, ...item } = changes;
    const { tagNo, description, protection, epl, likelihood, consequence, rfidUid } = item;
    const given = cells.get(row) ?? {};
    const lastDetailedAt = enteredDetailedAt ?? history.visits.findLast(({ grade }) => grade === 'detailed')?.day;
    const always = { ...place, tagNo, description, protection, epl, likelihood, consequence, lastDetailedAt, rfidUid };
    const others = EQUIPMENT_FIELDS.filter(
      ({ name, mergeGroup }) =>
        name in item && !(name in always) && (nameplate || !mergeGroup || (name in given && name !== 'marking')),
    );
    const { lastInspectionAt: day, lastInspectionGrade: grade } = given;
    const inspections = history.visits.map(({ isLone, isLastOfGrade, faults, ...visit }) => visit);
    const faults = faultsOf(history);
    const custom = [...reading.customFields].map(([id, { name }]) => [name, changes[id]]);
    return {
      ...Object.fromEntries(Object.entries(always).map(([field, value]) => [field, value ?? null])),
      ...Object.fromEntries(others.map(({ name }) => [name, changes[name]])),
      ...given.areaGroup,
      areaTempClass: given.areaTempClass,
      areaMaxSurfaceTemp: given.areaMaxSurfaceTemp,
      importedInspection: day && grade && { day, grade },
      ...(inspections.length > 0 && { inspections }),
      ...(faults.length > 0 && { faults }),
      ...(all && { custom: Object.fromEntries(custom) }),
    };
  });
}

/** How a file reads against an empty register. */
export async function previewOutput(path: string, extras: Extras = {}): Promise<PreviewOutput> {
  try {
    const sheets = await readSpreadsheet({ size: (await stat(path)).size, bytes: () => readFile(path) });
    const plan = await previewImport(await openTestRegister({ clock: Date.now }), sheets, { answers: {} });
    const problems = [...openQuestions(plan), ...plan.problems];
    return { rows: printableRows(plan, extras), problems, notes: extras.all ? plan.notes : undefined, isRead: true };
  } catch (error) {
    const problems =
      error instanceof Refusal ? error.problems : [{ code: 'unreadable', message: (error as Error).message }];
    return { rows: [], problems, isRead: false };
  }
}

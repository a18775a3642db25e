import { Refusal, refuseIfAny, t, type Problem } from '@hei/shared';
import { allCustomFields } from '../commands/custom-fields';
import { requireAction } from '../commands/person';
import { selectCount } from '../database/sql';
import { countFaults } from '../faults/fault-cache';
import { dueCondition } from '../queries/equipment-filter';
import type { Reader, Register, Transaction } from '../register';
import type { CommitOptions } from '../store/commit';
import { rehearse } from '../store/rehearse';
import { findLayout } from './find-layout';
import type { ImportChoices, OnProgress, Sheet } from './import.types';
import { loadPlan } from './load-plan';
import { basisOf, planImport, type ImportPlan } from './plan-import';
import { readRows } from './read-rows';
import { recallLayout, rememberLayout } from './remembered-layouts';
import { between, pauseIfMany } from './steps';

/** Planning again is about this much of the work of loading. */
const PLANNING_SHARE = 0.2;

/** Changes nothing. */
export async function previewImport(
  register: Register,
  sheets: readonly Sheet[],
  given: ImportChoices,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  // The file has just been taken in, which is a long step in itself.
  await pauseIfMany(sheets.reduce((sum, { rows }) => sum + rows.length, 0));
  const { layout, questions } = findLayout(sheets, given);
  const remembered = await register.read(({ db }) => recallLayout(db, layout));
  if (remembered?.columns && !given.columns) {
    layout.columns = remembered.columns.map((use) => use ?? undefined);
    layout.isRemembered = true;
  }
  const choices = { ...given, answers: { ...remembered?.meanings, ...given.answers } };
  const customFields = await register.read(({ db }) => allCustomFields(db));
  const reading = await readRows(layout, choices, customFields, between(0, 0.5, onProgress));
  reading.questions.unshift(...questions);
  return register.read((reader) => planImport(reader, register.newId, reading, between(0.5, 1, onProgress)));
}

/** Those that must be answered before anything is loaded. */
export function openQuestions({ questions }: ImportPlan): Problem[] {
  return questions
    .filter(({ isAnswered, isOptional }) => !isAnswered && !isOptional)
    .map(({ id, message }) => ({ code: 'question', field: id, message }));
}

export function hasChanges({ counts, places }: ImportPlan): boolean {
  return counts.create + counts.update + places.changedAreas > 0;
}

type LoadOptions = CommitOptions & { onProgress?: OnProgress };

async function load(tx: Transaction, preview: ImportPlan, { onProgress, ...options }: LoadOptions): Promise<void> {
  await requireAction(tx.db, 'import');
  // A sync may have changed the register since the preview.
  const isCurrent = preview.basis === (await basisOf(tx));
  const planningShare = isCurrent ? 0 : PLANNING_SHARE;
  const plan = isCurrent
    ? preview
    : await planImport(tx, tx.newId, preview.reading, between(0, planningShare, onProgress));
  const summaryOf = ({ counts, added }: ImportPlan): string => JSON.stringify([counts, added]);
  if (summaryOf(plan) !== summaryOf(preview))
    throw new Refusal([{ code: 'stale-preview', message: t('importing.stalePreview') }]);
  refuseIfAny(openQuestions(plan));
  await loadPlan(tx, plan, options, between(planningShare, 1, onProgress));
}

/** Loads every row that the preview showed as loading, in one transaction, or none of them. */
export function runImport(register: Register, preview: ImportPlan, options: LoadOptions = {}): Promise<void> {
  return register.writeLong(async (tx) => {
    await load(tx, preview, options);
    await rememberLayout(tx.db, preview.reading);
  });
}

type Counts = Record<'overdue' | 'unsuitable' | 'openFaults', number>;
export type ImportEffect = Record<'before' | 'after', Counts>;

async function countsOf(reader: Reader): Promise<Counts> {
  const { sql, params } = dueCondition('overdue', reader.today);
  return {
    overdue: await selectCount(reader.db, `schedule WHERE ${sql}`, params),
    unsuitable: await selectCount(reader.db, `schedule WHERE suitability = 'unsuitable' AND dueOn IS NOT NULL`),
    openFaults: (await countFaults(reader)).openFaults,
  };
}

/**
 * What the import does to the register's counts, taking changed units as corrections. It loads the rows and undoes
 * that, so that lots and areas are allowed for too. Throwing from `onProgress` stops it.
 */
export function rehearseImport(
  register: Register,
  preview: ImportPlan,
  onProgress?: OnProgress,
): Promise<ImportEffect> {
  const answers: CommitOptions = {
    endCover: true,
    reason: t('importScreen.title'),
    unitChange: 'correction',
    openFaults: 'keep',
  };
  return rehearse(register, async (tx) => {
    const before = await countsOf(tx);
    const wasCurrent = preview.basis === (await basisOf(tx));
    try {
      await load(tx, preview, { ...answers, onProgress });
      return { before, after: await countsOf(tx) };
    } finally {
      // SQLite counts undone writes too, but they do not outdate the preview.
      if (wasCurrent) preview.basis = await basisOf(tx);
    }
  });
}

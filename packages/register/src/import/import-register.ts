import { Refusal, refuseIfAny, t, type Problem } from '@hei/shared';
import type { Register, Transaction } from '../register';
import { commit, type CommitOptions } from '../store/commit';
import { created, edited, type Edit, type Fields } from '../store/edits';
import type { ImportChoices, OnProgress, Sheet } from './import.types';
import { basisOf, planImport, type ImportPlan } from './plan-import';
import { readRows } from './read-rows';
import type { PlannedRow } from './row-planner';
import { between, inSteps } from './steps';

/** Planning again is about this much of the work of loading. */
const PLANNING_SHARE = 0.2;

/** Changes nothing. */
export async function previewImport(
  register: Register,
  sheets: readonly Sheet[],
  choices: ImportChoices,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const reading = await readRows(sheets, choices, between(0, 0.5, onProgress));
  return register.read((reader) => planImport(reader, register.newId, reading, between(0.5, 1, onProgress)));
}

export function openQuestions({ questions }: ImportPlan): Problem[] {
  return questions
    .filter(({ isAnswered }) => !isAnswered)
    .map(({ id, message }) => ({ code: 'question', field: id, message }));
}

function actionFor(tx: Transaction, { current, changes }: PlannedRow): Edit[] {
  if (current) return [edited('equipment', current, changes)];
  return [created('equipment', tx.newId(), { ...changes, createdOn: tx.today } as Fields<'equipment'>)];
}

/** Loads every row that the preview showed as loading, in one transaction, or none of them. */
export function runImport(
  register: Register,
  preview: ImportPlan,
  options: CommitOptions & { onProgress?: OnProgress } = {},
): Promise<void> {
  return register.write(async (tx) => {
    // A sync may have changed the register since the preview.
    const isCurrent = preview.basis === (await basisOf(tx));
    const planningShare = isCurrent ? 0 : PLANNING_SHARE;
    const plan = isCurrent
      ? preview
      : await planImport(tx, tx.newId, preview.reading, between(0, planningShare, options.onProgress));
    if (JSON.stringify(plan.counts) !== JSON.stringify(preview.counts)) {
      throw new Refusal([{ code: 'stale-preview', message: t('importing.stalePreview') }]);
    }
    refuseIfAny(openQuestions(plan));

    const changed = plan.rows.filter(({ action }) => action !== 'unchanged');
    // Only members of lots can lose cover. They are saved together, so that the warning counts them all.
    const members = changed.filter(({ current }) => current?.lotId);
    const others = changed.filter(({ current }) => !current?.lotId);
    await commit(
      tx,
      [...plan.places.edits.map((edit) => [edit]), ...members.map((row) => actionFor(tx, row))],
      options,
    );
    for await (const step of inSteps(others, between(planningShare, 1, options.onProgress))) {
      await commit(
        tx,
        step.map((row) => actionFor(tx, row)),
        options,
      );
    }
  });
}

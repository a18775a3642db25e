import { groupBy, t, type Equipment, type FaultEventKind, type Problem } from '@hei/shared';
import type { Transaction } from '../register';
import type { Edit } from '../store/edits';
import { faultEvents } from './fault-edits';
import { loadOpenFaults } from './load-faults';

export type FaultOutcome = 'keep' | 'set-aside' | 'close';

const EVENT_OF_OUTCOME: Record<FaultOutcome, FaultEventKind> = {
  keep: 'kept',
  'set-aside': 'set-aside',
  close: 'retired',
};

function leavesService({ entity, previous, fields }: Edit): boolean {
  if (entity !== 'equipment' || !previous || previous.deleted) return false;
  const { status, deleted } = fields as Partial<Equipment>;
  return deleted === true || (status === 'removed' && (previous as Equipment).status !== 'removed');
}

/** What one `commit` has to ask about faults, whichever command removes or deletes an item. */
export class FaultQuestions {
  private leftBehind = 0;

  constructor(
    private readonly tx: Transaction,
    private readonly answers: { openFaults?: FaultOutcome; reason?: string },
  ) {}

  /** Adds the chosen outcome for each open fault to the action that removes or deletes its item. */
  async withOutcomes(actions: readonly Edit[][]): Promise<readonly Edit[][]> {
    const { tx, answers } = this;
    const all = actions.flat();
    const leaving = all.filter(leavesService).map(({ id }) => id);
    if (leaving.length === 0) return actions;
    // A fault that the action itself edits is being moved to another item.
    const moved = new Set(all.filter(({ entity }) => entity === 'fault').map(({ id }) => id));
    const faults = (await loadOpenFaults(tx.db, leaving)).filter(({ id }) => !moved.has(id));
    this.leftBehind += faults.length;

    const byItem = groupBy(faults, ({ equipmentId }) => equipmentId);
    const step = { kind: EVENT_OF_OUTCOME[answers.openFaults ?? 'keep'], note: answers.reason?.trim() };
    const eventsFor = ({ id }: Edit): Edit[] =>
      (byItem.get(id) ?? []).flatMap((fault) => faultEvents(tx, fault, [step]));
    return actions.map((edits) => [...edits, ...edits.filter(leavesService).flatMap(eventsFor)]);
  }

  /** The commit's other questions, with these. One reason is asked for everything. */
  addTo(questions: Problem[]): Problem[] {
    const { leftBehind: count, answers } = this;
    if (count > 0 && !answers.openFaults)
      return [{ code: 'open-faults', message: t('faults.outcome.message', { count }) }];
    if (answers.reason) return questions;

    const effects = questions.filter(({ code }) => code === 'needs-reason').map(({ message }) => message);
    if (count > 0 && answers.openFaults === 'close') effects.push(t('faults.outcome.closes', { count }));
    const others = questions.filter(({ code }) => code !== 'needs-reason');
    return effects.length > 0 ? [...others, { code: 'needs-reason', message: effects.join('\n') }] : others;
  }
}

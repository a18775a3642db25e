import {
  fixDaysOf,
  groupBy,
  SEVERITIES,
  severityRank,
  t,
  withLosingValues,
  type Conflict,
  type Equipment,
  type FaultEventKind,
  type Problem,
  type Site,
} from '@hei/shared';
import { JSON_LIST, selectCount } from '../database/sql';
import type { Transaction } from '../register';
import type { Edit } from '../store/edits';
import { requireRecord } from '../store/read-records';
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

/** How many open faults a change of a site gives longer to be fixed. */
function countGivenLonger({ db }: Transaction, from: Site, to: Site): Promise<number> {
  const [before, after] = [fixDaysOf(from), fixDaysOf(to)];
  const longer = SEVERITIES.filter((severity) => after[severity] > before[severity]).map(severityRank);
  return selectCount(db, `fault_state WHERE isOpen = 1 AND +siteId = ? AND severity IN ${JSON_LIST}`, [
    to.id,
    JSON.stringify(longer),
  ]);
}

/** Keeping a site's periods ends any shorter ones that applied during the conflict. */
async function countGivenLongerBySettling(tx: Transaction, settled: Conflict): Promise<number> {
  if (settled.status !== 'kept') return 0;
  const site = await requireRecord(tx.db, 'site', settled.entityId);
  return countGivenLonger(tx, withLosingValues(site, settled), site);
}

/** What one `commit` has to ask about faults, whichever command removes an item or lengthens a site's periods. */
export class FaultQuestions {
  private leftBehind = 0;
  private givenLonger = 0;

  constructor(
    private readonly tx: Transaction,
    private readonly answers: { openFaults?: FaultOutcome; reason?: string },
  ) {}

  /** Adds the chosen outcome for each open fault to the action that removes or deletes its item. */
  async withOutcomes(actions: readonly Edit[][]): Promise<readonly Edit[][]> {
    const { tx, answers } = this;
    const all = actions.flat();
    for (const { entity, previous, fields } of all) {
      if (entity === 'site' && previous) {
        this.givenLonger += await countGivenLonger(tx, previous as Site, { ...(previous as Site), ...fields });
      } else if (entity === 'conflict' && (previous as Conflict | undefined)?.entity === 'site') {
        this.givenLonger += await countGivenLongerBySettling(tx, { ...(previous as Conflict), ...fields });
      }
    }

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
    const { leftBehind: count, givenLonger, answers } = this;
    if (count > 0 && !answers.openFaults)
      return [{ code: 'open-faults', message: t('faults.outcome.message', { count }) }];
    if (answers.reason) return questions;

    const effects = questions.filter(({ code }) => code === 'needs-reason').map(({ message }) => message);
    if (count > 0 && answers.openFaults === 'close') effects.push(t('faults.outcome.closes', { count }));
    if (givenLonger > 0) effects.push(t('faults.periods.longer', { count: givenLonger }));
    const others = questions.filter(({ code }) => code !== 'needs-reason');
    return effects.length > 0 ? [...others, { code: 'needs-reason', message: effects.join('\n') }] : others;
  }
}

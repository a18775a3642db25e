/** What `commit` has to ask about faults, whichever command removes an item or lengthens a site's periods. */
import {
  fixDaysOf,
  groupBy,
  SEVERITIES,
  severityRank,
  type Equipment,
  type FaultEventKind,
  type Site,
} from '@hei/shared';
import { JSON_LIST, selectCount } from '../database/sql';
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

/** Adds the chosen outcome for each open fault to the action that removes or deletes its item, and counts those faults. */
export async function withFaultOutcomes(
  tx: Transaction,
  actions: readonly Edit[][],
  { openFaults: outcome = 'keep', reason }: { openFaults?: FaultOutcome; reason?: string },
): Promise<{ actions: readonly Edit[][]; faults: number }> {
  const leaving = actions.flatMap((edits) => edits.filter(leavesService).map(({ id }) => id));
  const faults = leaving.length > 0 ? await loadOpenFaults(tx.db, leaving) : [];
  if (faults.length === 0) return { actions, faults: 0 };

  const byItem = groupBy(faults, ({ equipmentId }) => equipmentId);
  const step = { kind: EVENT_OF_OUTCOME[outcome], note: reason?.trim() };
  const eventsFor = ({ id }: Edit): Edit[] => (byItem.get(id) ?? []).flatMap((fault) => faultEvents(tx, fault, [step]));
  return {
    actions: actions.map((edits) => [...edits, ...edits.filter(leavesService).flatMap(eventsFor)]),
    faults: faults.length,
  };
}

/** How many open faults are given longer by the edits of sites among these actions. */
export async function countGivenLonger({ db }: Transaction, actions: readonly Edit[][]): Promise<number> {
  let count = 0;
  for (const { entity, id, previous, fields } of actions.flat()) {
    if (entity !== 'site' || !previous) continue;
    const [before, after] = [fixDaysOf(previous as Site), fixDaysOf({ ...(previous as Site), ...fields })];
    const longer = SEVERITIES.filter((severity) => after[severity] > before[severity]).map(severityRank);
    count += await selectCount(db, `fault_state WHERE isOpen = 1 AND +siteId = ? AND severity IN ${JSON_LIST}`, [
      id,
      JSON.stringify(longer),
    ]);
  }
  return count;
}

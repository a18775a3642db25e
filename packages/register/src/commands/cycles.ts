import {
  currentPercent,
  eligibilityProblems,
  nextRoundNumber,
  nothingDueProblems,
  openRound,
  pickSample,
  Refusal,
  type Cycle,
  type Round,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectIds } from '../database/sql';
import type { Register, Transaction } from '../register';
import { loadLotHistory, roundsOf } from '../schedule/load-rounds';
import { activeMembers, memberRows } from '../schedule/lot-members';
import { commit, type CommitOptions } from '../store/commit';
import { created, edited, type Edit } from '../store/edits';
import { findRecords, requireLive } from '../store/read-records';

function openCycles(db: Database, rounds: readonly Round[]): Promise<Cycle[]> {
  const ids = openRound(rounds)?.cycles.flatMap(({ id, cancelled }) => (cancelled ? [] : id));
  return findRecords(db, 'cycle', 'id', ids ?? []);
}

/** Opens a cycle and gives the ids of its picks. While one is open, gives the same picks again. */
export async function openCycle(tx: Transaction, lotId: string): Promise<string[]> {
  const lot = await requireLive(tx.db, 'lot', lotId);
  const history = await loadLotHistory(tx.db, lot);
  const open = await openCycles(tx.db, history.rounds);
  if (open.length > 0) return [...new Set(open.flatMap((cycle) => cycle.pickIds))];

  const rows = await memberRows(tx, lotId);
  const members = activeMembers(tx, rows);
  const problems = [...eligibilityProblems(lot.siteId, members), ...nothingDueProblems(members)];
  const [profile] = members;
  if (problems.length > 0 || !profile) throw new Refusal(problems);

  const percent = currentPercent(lot, history);
  const pickIds = pickSample(members, percent).map((member) => member.id);
  const deletedIds = await selectIds(
    tx.db,
    `SELECT id FROM deleted_tag CROSS JOIN equipment ON id = equipmentId WHERE doc->>'deleted' AND doc->>'lotId' = ?`,
    [lotId],
  );
  const outOfServiceIds = [...rows.filter(({ dueOn }) => dueOn === null).map(({ id }) => id), ...deletedIds];
  const cycle = created('cycle', tx.newId(), {
    lotId,
    round: nextRoundNumber(history.rounds),
    openedAt: new Date(tx.now).toISOString(),
    orderAt: tx.orderAt,
    openedOn: tx.today,
    percent,
    memberIds: members.map((member) => member.id),
    pickIds,
    outOfServiceIds,
    zone: profile.zone,
    environment: profile.environment,
    protection: [...profile.protection],
  });
  await commit(tx, [[cycle]]);
  return pickIds;
}

export function generateSample(register: Register, lotId: string): Promise<string[]> {
  return register.write((tx) => openCycle(tx, lotId));
}

export async function planCancel(tx: Transaction, lotId: string): Promise<Edit[]> {
  const cycles = await openCycles(tx.db, await roundsOf(tx.db, lotId));
  return cycles.map((cycle) => edited('cycle', cycle, { cancelledAt: tx.orderAt, cancelledOn: tx.today }));
}

/** A cancelled cycle covers nobody. A failure in it still stands. */
export function cancelCycle(register: Register, lotId: string, options?: CommitOptions): Promise<void> {
  return register.write(async (tx) => commit(tx, [await planCancel(tx, lotId)], options));
}

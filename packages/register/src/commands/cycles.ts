import {
  currentPercent,
  eligibilityProblems,
  instantAfter,
  nextRoundNumber,
  nothingDueProblems,
  openRound,
  pickSample,
  Refusal,
} from '@hei/shared';
import { JSON_LIST, selectValue } from '../database/sql';
import type { Register } from '../register';
import { roundsOf } from '../schedule/load-rounds';
import { activeMembers, memberRows } from '../schedule/lot-members';
import { commit, type CommitOptions } from '../store/commit';
import { created, edited } from '../store/edits';
import { findRecords, requireLive } from '../store/read-records';

/** Opens a cycle and gives the ids of its picks. While one is open, gives the same picks again. */
export function generateSample(register: Register, lotId: string): Promise<string[]> {
  return register.write(async (tx) => {
    const lot = await requireLive(tx.db, 'lot', lotId);
    const rounds = await roundsOf(tx.db, lotId);
    const open = openRound(rounds);
    if (open) return [...open.picks];

    const members = activeMembers(tx, await memberRows(tx, lotId));
    const problems = [...eligibilityProblems(lot.siteId, members), ...nothingDueProblems(members)];
    const [profile] = members;
    if (problems.length > 0 || !profile) throw new Refusal(problems);

    const percent = currentPercent(lot, rounds);
    const pickIds = pickSample(members, percent).map((member) => member.id);
    const lastInspectedAt = await selectValue<string | null>(
      tx.db,
      `SELECT max(doc->>'performedAt') FROM inspection WHERE equipmentId IN ${JSON_LIST}`,
      [JSON.stringify(pickIds)],
    );
    const earlier = [...rounds.map((round) => round.lastEventAt), ...(lastInspectedAt ? [lastInspectedAt] : [])];
    const cycle = created('cycle', tx.newId(), {
      lotId,
      round: nextRoundNumber(rounds),
      openedAt: instantAfter(tx.now, earlier),
      openedOn: tx.today,
      percent,
      memberIds: members.map((member) => member.id),
      pickIds,
      zone: profile.zone,
      environment: profile.environment,
      protection: [...profile.protection],
    });
    await commit(tx, [[cycle]]);
    return pickIds;
  });
}

/** A cancelled cycle covers nobody. A failure in it still stands. */
export function cancelCycle(register: Register, lotId: string, options?: CommitOptions): Promise<void> {
  return register.write(async (tx) => {
    const open = openRound(await roundsOf(tx.db, lotId));
    if (!open) return;
    const cancelledAt = instantAfter(tx.now, [open.lastEventAt]);
    const cycleIds = open.cycles.map((cycle) => cycle.id);
    const cycles = await findRecords(tx.db, 'cycle', 'id', cycleIds);
    await commit(tx, [cycles.map((cycle) => edited('cycle', cycle, { cancelledAt }))], options);
  });
}

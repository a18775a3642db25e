import {
  currentPercent,
  eligibilityProblems,
  failureIds,
  FULL_PERCENT,
  isNewLot,
  lotInputSchema,
  loweringOf,
  percentProblems,
  problemsOf,
  refuseIfAny,
  type Lot,
  type LotInput,
  type Lowering,
  type PercentFacts,
  type Problem,
} from '@hei/shared';
import type { Reader, Register, Transaction } from '../register';
import { roundsOf } from '../schedule/load-rounds';
import { activeMembers, memberRows, scheduleRows } from '../schedule/lot-members';
import { commit, type CommitOptions } from '../store/commit';
import { created, deleted, edited, type Edit, type Fields } from '../store/edits';
import { findRecords, requireLive } from '../store/read-records';
import { checkMembershipChange, INHERITED_HOLD } from './lot-membership';

export type LotPatch = Partial<Omit<LotInput, 'siteId'>>;

export interface LotReview {
  /** Everything that would block the save. */
  problems: Problem[];
  lowering: Lowering;
  activeMembers: number;
  /** How many of the members would be taken from other lots. */
  takenFromOtherLots: number;
}

interface LotPlan extends LotReview {
  fields: Fields<'lot'>;
  joining: string[];
  leaving: string[];
}

const UNSAMPLED: PercentFacts = { chosenPercent: FULL_PERCENT, settledFailureIds: [], inheritedHold: false };

async function planLot(reader: Reader, lot: Lot | undefined, patch: Partial<LotInput>): Promise<LotPlan> {
  const rounds = lot ? await roundsOf(reader.db, lot.id) : [];
  const before = lot ? await memberRows(reader, lot.id) : [];
  const rows = patch.memberIds ? await scheduleRows(reader, patch.memberIds) : before;
  const members = activeMembers(reader, rows);
  const staying = new Set(rows.map((row) => row.id));
  const joining = rows.filter((row) => !lot || row.lotId !== lot.id);
  const leaving = before.filter((row) => !staying.has(row.id));
  const sourceLotIds = joining.flatMap((row) => row.lotId ?? []);

  const { chosenPercent, settledFailureIds, inheritedHold } = lot ?? UNSAMPLED;
  let percentFacts: PercentFacts = { chosenPercent, settledFailureIds, inheritedHold };
  const input = { ...lot, samplePercent: FULL_PERCENT, memberIds: [], ...patch } as LotInput;
  const parsed = lotInputSchema.safeParse(input);
  const problems = parsed.success ? [] : problemsOf(parsed.error);

  if (joining.length > 0 || leaving.length > 0) {
    const change = await checkMembershipChange(reader, lot?.id, sourceLotIds);
    problems.push(...change.problems, ...eligibilityProblems(input.siteId, members));
    if (change.fromHeldLot && isNewLot(rounds)) percentFacts = { ...percentFacts, ...INHERITED_HOLD };
  }

  const current = currentPercent(percentFacts, rounds);
  const wanted = patch.samplePercent ?? current;
  const lowering = loweringOf(
    percentFacts,
    rounds,
    members.some((member) => member.hasHighFault),
  );
  problems.push(...percentProblems(wanted, current, lowering));
  if (wanted > current) percentFacts.chosenPercent = wanted;
  if (wanted < current)
    percentFacts = { chosenPercent: wanted, settledFailureIds: failureIds(rounds), inheritedHold: false };

  const { siteId, name, intervalMonths } = parsed.data ?? input;
  return {
    problems,
    lowering,
    activeMembers: members.length,
    takenFromOtherLots: sourceLotIds.length,
    fields: { siteId, name, intervalMonths, ...percentFacts },
    joining: joining.map((row) => row.id),
    leaving: leaving.map((row) => row.id),
  };
}

async function moveMembers(tx: Transaction, ids: string[], lotId: string | undefined): Promise<Edit[]> {
  return (await findRecords(tx.db, 'equipment', 'id', ids)).map((item) => edited('equipment', item, { lotId }));
}

/** What saving would run into, for the editor to show as the person works. Leave out the id for a new lot. */
export function reviewLot(register: Register, id: string | undefined, patch: Partial<LotInput>): Promise<LotReview> {
  return register.read(async (reader) => {
    const lot = id ? await requireLive(reader.db, 'lot', id) : undefined;
    const { fields, joining, leaving, ...review } = await planLot(reader, lot, patch);
    return review;
  });
}

export function createLot(register: Register, input: LotInput, options?: CommitOptions): Promise<string> {
  return register.write(async (tx) => {
    const id = tx.newId();
    const plan = await planLot(tx, undefined, input);
    refuseIfAny(plan.problems);
    await requireLive(tx.db, 'site', input.siteId, 'siteId');
    await commit(tx, [[created('lot', id, plan.fields), ...(await moveMembers(tx, plan.joining, id))]], options);
    return id;
  });
}

export function updateLot(register: Register, id: string, patch: LotPatch, options?: CommitOptions): Promise<void> {
  return register.write(async (tx) => {
    const lot = await requireLive(tx.db, 'lot', id);
    const plan = await planLot(tx, lot, { ...patch, siteId: lot.siteId });
    refuseIfAny(plan.problems);
    const moves = [...(await moveMembers(tx, plan.joining, id)), ...(await moveMembers(tx, plan.leaving, undefined))];
    await commit(tx, [[edited('lot', lot, plan.fields), ...moves]], options);
  });
}

/** Its members go back to their own schedules. A recall stands. */
export function deleteLot(register: Register, id: string, options?: CommitOptions): Promise<void> {
  return register.write(async (tx) => {
    const lot = await requireLive(tx.db, 'lot', id);
    refuseIfAny((await checkMembershipChange(tx, id, [])).problems);
    const memberIds = (await memberRows(tx, id)).map((row) => row.id);
    await commit(tx, [[deleted('lot', lot), ...(await moveMembers(tx, memberIds, undefined))]], options);
  });
}

import {
  currentPercent,
  eligibilityProblems,
  failureIds,
  FULL_PERCENT,
  lotInputSchema,
  loweringOf,
  nameKey,
  percentProblems,
  problemsOf,
  Refusal,
  refuse,
  refuseIfAny,
  t,
  type Lot,
  type LotInput,
  type Lowering,
  type PercentFields,
  type Problem,
} from '@hei/shared';
import type { OnProgress } from '../import/import.types';
import type { Reader, Register, Transaction } from '../register';
import { loadLotHistory } from '../schedule/load-rounds';
import { activeMembers, memberRows, scheduleRows } from '../schedule/lot-members';
import { commit, type CommitOptions } from '../store/commit';
import { created, deleted, edited, type Edit, type Fields } from '../store/edits';
import { findRecords, requireLive } from '../store/read-records';
import { checkMembershipChange } from './lot-membership';

export interface LotPatch extends Partial<LotInput> {
  /** The members that the editor opened with. Only the person's changes to that list are then saved. */
  shownMemberIds?: string[];
}

export interface LotReview {
  /** Everything that would block the save. */
  problems: Problem[];
  /** Why these members could not be sampled. It blocks the save only if they were changed. */
  eligibility: Problem[];
  /** What the save does that cannot simply be undone. It asks before it goes ahead. */
  warnings: string[];
  /** The percentage that the lot will have. */
  samplePercent: number;
  /** A joining member brings a hold at 100%. */
  inheritsHold: boolean;
  lowering: Lowering;
  activeMembers: number;
  /** How many of the members would be taken from other lots. */
  takenFromOtherLots: number;
}

interface LotPlan extends LotReview {
  fields: Fields<'lot'>;
  joining: string[];
  leaving: string[];
  /** The members that are not overdue before the save. */
  inDate: string[];
}

const UNSAMPLED: PercentFields = { chosenPercent: FULL_PERCENT, settledFailureIds: [], inheritedHold: false };

async function nameProblems({ db }: Reader, lot: Lot | undefined, { siteId, name }: LotInput): Promise<Problem[]> {
  // A duplicate left by a sync blocks no other edit.
  if (lot && nameKey(lot.name) === nameKey(name)) return [];
  const others = await findRecords(db, 'lot', 'siteId', [siteId]);
  const holder = others.find((other) => !other.deleted && nameKey(other.name) === nameKey(name));
  if (!holder) return [];
  return [
    {
      code: 'name-taken',
      field: 'name',
      relatedId: holder.id,
      message: t('refusals.nameTaken', { name: holder.name }),
    },
  ];
}

function wantedMemberIds(present: string[], chosen: string[], shown = present): string[] {
  const [isChosen, wasShown] = [new Set(chosen), new Set(shown)];
  const staying = present.filter((id) => isChosen.has(id) || !wasShown.has(id));
  return [...new Set([...staying, ...chosen.filter((id) => !wasShown.has(id))])];
}

async function planLot(reader: Reader, lot: Lot | undefined, patch: LotPatch): Promise<LotPlan> {
  const history = lot ? await loadLotHistory(reader.db, lot) : { rounds: [], brought: [] };
  const before = lot ? await memberRows(reader, lot.id) : [];
  const presentIds = before.map(({ id }) => id);
  const memberIds = patch.memberIds && wantedMemberIds(presentIds, patch.memberIds, patch.shownMemberIds);
  const rows = memberIds ? await scheduleRows(reader, memberIds) : before;
  const members = activeMembers(reader, rows);
  const staying = new Set(rows.map((row) => row.id));
  const joining = rows.filter((row) => !lot || row.lotId !== lot.id);
  const leaving = before.filter((row) => !staying.has(row.id));
  const fromOtherLots = joining.filter((row) => row.lotKey !== null);

  const { chosenPercent, settledFailureIds, inheritedHold, heldAfterRound } = lot ?? UNSAMPLED;
  let percent: PercentFields = { chosenPercent, settledFailureIds, inheritedHold, heldAfterRound };
  const input = { ...lot, samplePercent: FULL_PERCENT, memberIds: [], ...patch } as LotInput;
  const parsed = lotInputSchema.safeParse(input);
  const problems = parsed.success ? await nameProblems(reader, lot, parsed.data) : problemsOf(parsed.error);
  const eligibility = eligibilityProblems(input.siteId, members);
  const warnings: string[] = [];
  let inheritsHold = false;

  if (joining.length > 0 || leaving.length > 0) {
    const change = await checkMembershipChange(reader, lot, joining);
    problems.push(...change.problems, ...eligibility);
    percent = { ...percent, ...change.hold };
    inheritsHold = change.hold !== undefined;
    if (inheritsHold) warnings.push(t('lotRules.warnings.inherits-hold'));
  }

  const current = currentPercent(percent, history);
  const wanted = patch.samplePercent ?? current;
  const hasHighFault = members.some((member) => member.hasHighFault);
  const lowering = loweringOf(percent, history, hasHighFault);
  problems.push(...percentProblems(wanted, current, lowering));
  if (wanted > current) {
    percent.chosenPercent = wanted;
    if (!loweringOf(percent, history, hasHighFault).allowed)
      warnings.push(t('lotRules.warnings.raises-percent', { percent: wanted }));
  }
  if (wanted < current) {
    const settled = [...new Set([...settledFailureIds, ...failureIds(history)])];
    percent = { ...percent, chosenPercent: wanted, settledFailureIds: settled, inheritedHold: false };
  }

  const { siteId, name, intervalMonths } = parsed.data ?? input;
  return {
    problems,
    eligibility,
    warnings,
    inheritsHold,
    samplePercent: wanted < current && !lowering.allowed ? current : wanted,
    inDate: members.filter(({ due }) => due.status !== 'overdue').map(({ id }) => id),
    lowering,
    activeMembers: members.length,
    takenFromOtherLots: fromOtherLots.length,
    fields: { siteId, name, intervalMonths, ...percent },
    joining: joining.map((row) => row.id),
    leaving: leaving.map((row) => row.id),
  };
}

async function moveMembers(tx: Transaction, ids: string[], lotId: string | undefined): Promise<Edit[]> {
  return (await findRecords(tx.db, 'equipment', 'id', ids)).map((item) => edited('equipment', item, { lotId }));
}

async function saveLot(tx: Transaction, edit: Edit, plan: LotPlan, options?: CommitOptions): Promise<void> {
  const moves = [
    ...(await moveMembers(tx, plan.joining, edit.id)),
    ...(await moveMembers(tx, plan.leaving, undefined)),
  ];
  await commit(tx, [[edit, ...moves]], options);
  if (options?.tightenLot) return;

  // The saved schedules show the effect, and a refusal undoes them.
  const isShorter = plan.fields.intervalMonths < ((edit.previous as Lot | undefined)?.intervalMonths ?? Infinity);
  const members = isShorter ? activeMembers(tx, await scheduleRows(tx, plan.inDate)) : [];
  const count = members.filter(({ due }) => due.status === 'overdue').length;
  const warnings = count > 0 ? [...plan.warnings, t('lotRules.warnings.makes-overdue', { count })] : plan.warnings;
  if (warnings.length > 0) throw new Refusal([{ code: 'tightens-lot', message: warnings.join('\n\n') }]);
}

/** What saving would run into, for the editor to show as the person works. Leave out the id for a new lot. */
export function reviewLot(register: Register, id: string | undefined, patch: LotPatch): Promise<LotReview> {
  return register.read(async (reader) => {
    const lot = id ? await requireLive(reader.db, 'lot', id) : undefined;
    const { fields, joining, leaving, inDate, ...review } = await planLot(reader, lot, patch);
    return review;
  });
}

async function saveNewLot(tx: Transaction, plan: LotPlan, options?: CommitOptions): Promise<string> {
  const id = tx.newId();
  refuseIfAny(plan.problems);
  await requireLive(tx.db, 'site', plan.fields.siteId, 'siteId');
  await saveLot(tx, created('lot', id, plan.fields), plan, options);
  return id;
}

export function createLot(register: Register, input: LotInput, options?: CommitOptions): Promise<string> {
  return register.write(async (tx) => saveNewLot(tx, await planLot(tx, undefined, input), options));
}

/** Makes all of these suggested lots, or none. */
export function acceptLots(
  register: Register,
  lots: readonly LotInput[],
  options?: CommitOptions,
  onProgress?: OnProgress,
): Promise<void> {
  return register.write(async (tx) => {
    for (const [index, lot] of lots.entries()) {
      const plan = await planLot(tx, undefined, lot);
      if (plan.takenFromOtherLots > 0 || plan.inheritsHold) {
        refuse('suggestion-outdated', t('lots.suggest.outdated', { name: lot.name }));
      }
      await saveNewLot(tx, plan, options);
      onProgress?.((index + 1) / lots.length);
    }
  });
}

export function updateLot(register: Register, id: string, patch: LotPatch, options?: CommitOptions): Promise<void> {
  return register.write(async (tx) => {
    const lot = await requireLive(tx.db, 'lot', id);
    const plan = await planLot(tx, lot, { ...patch, siteId: lot.siteId });
    refuseIfAny(plan.problems);
    await saveLot(tx, edited('lot', lot, plan.fields), plan, options);
  });
}

/** Gives a lot values that it had before. A lower percentage has to be earned, as in the editor. */
export async function planLotRestore(tx: Transaction, lot: Lot, values: Partial<Fields<'lot'>>): Promise<Edit> {
  const { rivals, ...history } = await loadLotHistory(tx.db, lot);
  const restored = { ...lot, ...values };
  const samplePercent = currentPercent(restored, history);
  const lowers = samplePercent < currentPercent(lot, history);
  const { name, intervalMonths } = restored;
  const plan = await planLot(tx, lot, { name, intervalMonths, ...(lowers && { samplePercent }) });
  refuseIfAny(plan.problems);
  return edited('lot', lot, values);
}

export async function planLotDeletion(tx: Transaction, lot: Lot): Promise<Edit[]> {
  const memberIds = (await memberRows(tx, lot.id)).map((row) => row.id);
  return [deleted('lot', lot), ...(await moveMembers(tx, memberIds, undefined))];
}

/** Its members go back to their own schedules. A recall stands, and a hold at 100% follows them into their next lot. */
export function deleteLot(register: Register, id: string, options?: CommitOptions): Promise<void> {
  return register.write(async (tx) => {
    const lot = await requireLive(tx.db, 'lot', id);
    refuseIfAny((await checkMembershipChange(tx, lot, [])).problems);
    await commit(tx, [await planLotDeletion(tx, lot)], options);
  });
}

import {
  assessRisk,
  eligibilityProblems,
  FULL_PERCENT,
  isHeldAtFull,
  lotBarOf,
  nextRoundNumber,
  openRound,
  refuseIfAny,
  t,
  type EquipmentInput,
  type Lot,
  type LotHistory,
  type LotMember,
  type PercentFields,
  type Problem,
} from '@hei/shared';
import { leftWhileHeld } from '../lots/left-while-held';
import type { Reader } from '../register';
import { failuresBrought, loadLotHistories } from '../schedule/load-rounds';
import { activeMembers, memberRows } from '../schedule/lot-members';
import { edited, type Edit } from '../store/edits';
import { findRecords, requireLive, requireRecord } from '../store/read-records';

interface MembershipChange {
  problems: Problem[];
  /** The fields that hold the lot at 100%, if a failure holds any of the joining items or the lot that it leaves. */
  hold: Partial<PercentFields> | undefined;
}

/** Checks a change to the members of `lot`, which is missing if it is new, and of the lots that the items leave. */
export async function checkMembershipChange(
  { db }: Reader,
  lot: Lot | undefined,
  joining: readonly { id: string; lotId?: string | null }[],
): Promise<MembershipChange> {
  const sourceIds = joining.flatMap(({ lotId }) => lotId ?? []);
  const sources = (await findRecords(db, 'lot', 'id', sourceIds)).filter(({ deleted }) => !deleted);
  const lots = lot ? [lot, ...sources] : sources;
  const histories = await loadLotHistories(db, lots);
  const historyOf = (one: Lot): LotHistory => histories[lots.indexOf(one)] as LotHistory;
  const itemIds = joining.map(({ id }) => id);
  const isHeld =
    sources.some((source) => isHeldAtFull(source, historyOf(source))) ||
    (await failuresBrought(db, itemIds, lot)).length > 0 ||
    (await leftWhileHeld(db, itemIds, lot?.id)).length > 0;
  const heldAfterRound = lot ? nextRoundNumber(historyOf(lot).rounds) - 1 : 0;
  return {
    problems: lots
      .filter((one) => openRound(historyOf(one).rounds))
      .map(({ id, name }) => ({
        code: 'cycle-open',
        field: 'memberIds',
        relatedId: id,
        message: t('lotRules.cycle-open', { lot: name }),
      })),
    hold: isHeld ? { inheritedHold: true, chosenPercent: FULL_PERCENT, heldAfterRound } : undefined,
  };
}

/** Applies the lot editor's rules to one item that changes its own lot. Gives any edit that its new lot needs. */
export async function planLotMove(
  reader: Reader,
  item: EquipmentInput & { id: string },
  previousLotId: string | undefined,
): Promise<Edit[]> {
  if (item.lotId === previousLotId) return [];
  const lot = item.lotId ? await requireLive(reader.db, 'lot', item.lotId, 'lotId') : undefined;
  const { problems, hold } = await checkMembershipChange(reader, lot, [{ id: item.id, lotId: previousLotId }]);
  const edits: Edit[] = [];
  if (lot) {
    const area = await requireRecord(reader.db, 'area', item.areaId);
    const joining: LotMember = {
      ...area,
      tagNo: item.tagNo,
      protection: item.protection,
      band: assessRisk(item, area).band,
      lotBar: lotBarOf(item),
    };
    problems.push(
      ...eligibilityProblems(lot.siteId, [...activeMembers(reader, await memberRows(reader, lot.id)), joining]),
    );
    if (hold) edits.push(edited('lot', lot, hold));
  }
  refuseIfAny(problems.map((problem) => ({ ...problem, field: 'lotId' })));
  return edits;
}

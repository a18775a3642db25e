import {
  assessRisk,
  eligibilityProblems,
  FULL_PERCENT,
  isHeldAtFull,
  isNewLot,
  openRound,
  refuseIfAny,
  t,
  type EquipmentInput,
  type LotMember,
  type Problem,
} from '@hei/shared';
import type { Reader } from '../register';
import { loadRounds, roundsOf } from '../schedule/load-rounds';
import { activeMembers, memberRows } from '../schedule/lot-members';
import { edited, type Edit } from '../store/edits';
import { findRecords, requireLive, requireRecord } from '../store/read-records';

export const INHERITED_HOLD = { inheritedHold: true, chosenPercent: FULL_PERCENT };

interface MembershipChange {
  problems: Problem[];
  /** A failure holds one of the source lots at 100%. */
  fromHeldLot: boolean;
}

/** Checks a change to the members of `lotId`, and of the lots that its new members come from. */
export async function checkMembershipChange(
  { db }: Reader,
  lotId: string | undefined,
  sourceLotIds: readonly string[],
): Promise<MembershipChange> {
  const lotIds = lotId ? [lotId, ...sourceLotIds] : sourceLotIds;
  const lots = (await findRecords(db, 'lot', 'id', lotIds)).filter((lot) => !lot.deleted);
  const rounds = await loadRounds(db, lotIds);
  return {
    problems: lots
      .filter((lot) => openRound(rounds.get(lot.id) ?? []))
      .map((lot) => ({
        code: 'cycle-open',
        field: 'memberIds',
        relatedId: lot.id,
        message: t('lotRules.cycle-open', { lot: lot.name }),
      })),
    fromHeldLot: lots.some((lot) => lot.id !== lotId && isHeldAtFull(lot, rounds.get(lot.id) ?? [])),
  };
}

/** Applies the lot editor's rules to one item that changes its own lot. Gives any edit that its new lot needs. */
export async function planLotMove(
  reader: Reader,
  item: EquipmentInput,
  previousLotId: string | undefined,
): Promise<Edit[]> {
  if (item.lotId === previousLotId) return [];
  const { problems, fromHeldLot } = await checkMembershipChange(
    reader,
    item.lotId,
    previousLotId ? [previousLotId] : [],
  );
  const edits: Edit[] = [];
  if (item.lotId) {
    const lot = await requireLive(reader.db, 'lot', item.lotId, 'lotId');
    const area = await requireRecord(reader.db, 'area', item.areaId);
    const joining: LotMember = {
      ...area,
      tagNo: item.tagNo,
      protection: item.protection,
      band: assessRisk(item, area).band,
    };
    problems.push(
      ...eligibilityProblems(lot.siteId, [...activeMembers(reader, await memberRows(reader, lot.id)), joining]),
    );
    if (fromHeldLot && isNewLot(await roundsOf(reader.db, lot.id))) edits.push(edited('lot', lot, INHERITED_HOLD));
  }
  refuseIfAny(problems.map((problem) => ({ ...problem, field: 'lotId' })));
  return edits;
}

import {
  currentPercent,
  eligibilityProblems,
  failedSampleBefore,
  isHeldAtFull,
  isLongUnseen,
  loweringOf,
  needsDetailedRegardless,
  nothingDueProblems,
  openRound,
  sampleSize,
  type Lot,
  type Lowering,
  type Problem,
} from '@hei/shared';
import { readTogether } from '../database/read-together';
import type { Register } from '../register';
import { loadLotHistory } from '../schedule/load-rounds';
import { activeMembers, memberGroups, memberRows } from '../schedule/lot-members';
import { findRecord, requireRecord } from '../store/read-records';
import {
  loadCyclePicks,
  savedByRound,
  strandedPicks,
  summariseCycles,
  type CycleSummary,
  type OpenCycle,
} from './lot-cycles';

export interface LotDetail {
  lot: Lot;
  siteName: string | undefined;
  samplePercent: number;
  /** A failure holds it at 100%. */
  isHeld: boolean;
  /** Its last cycle, cancelled ones apart, was a sample that failed. */
  followsFailedSample: boolean;
  lowering: Lowering;
  /** Removed equipment included, in no promised order. */
  memberIds: string[];
  activeMembers: number;
  nextSampleSize: number;
  /** Why it is not fit to be sampled. */
  eligibility: Problem[];
  /** Set when no member is due, and says when the next is. */
  nothingDue: Problem | undefined;
  /** Newest first, so an open one leads. */
  cycles: CycleSummary[];
  openCycle: OpenCycle | undefined;
  needDetailedIds: string[];
  longUnseenIds: string[];
}

const idsIn = (groups: { ids: string[] }[]): string[] => groups.flatMap(({ ids }) => ids);

export function getLotDetail(register: Register, id: string): Promise<LotDetail> {
  return register.read(async (reader) => {
    const { db, today } = reader;
    // The long reads go first, to run while the screen draws its frame.
    const { groups, saved } = await readTogether(db, (together) => ({
      groups: memberGroups(together, id),
      saved: savedByRound(together, id),
    }));
    const lot = await requireRecord(db, 'lot', id);
    const history = await loadLotHistory(db, lot);
    const active = activeMembers(reader, groups);
    const size = idsIn(active).length;
    const samplePercent = currentPercent(lot, history);
    const cycles = summariseCycles(history.rounds, saved);
    const open = openRound(history.rounds)?.cycles.find(({ cancelled }) => !cancelled);
    let openCycle: OpenCycle | undefined;
    if (open && cycles[0]) {
      const picks = await loadCyclePicks(db, history.rounds, open.id);
      const members = new Map(active.flatMap((group) => group.ids.map((memberId) => [memberId, group] as const)));
      openCycle = { ...cycles[0], ...picks, strandedIds: await strandedPicks(db, lot, open, picks, members) };
    }
    const hasHighFault = active.some((group) => group.hasHighFault);
    // Only the wording of a problem needs each member's tag.
    const isEligible =
      eligibilityProblems(
        lot.siteId,
        active.map((group) => ({ ...group, tagNo: '' })),
      ).length === 0;
    return {
      lot,
      siteName: (await findRecord(db, 'site', lot.siteId))?.name,
      samplePercent,
      isHeld: isHeldAtFull(lot, history),
      followsFailedSample: failedSampleBefore(history.rounds) !== undefined,
      lowering: loweringOf(lot, history, hasHighFault),
      memberIds: idsIn(groups),
      activeMembers: size,
      nextSampleSize: sampleSize(size, samplePercent),
      eligibility: isEligible
        ? []
        : eligibilityProblems(lot.siteId, activeMembers(reader, await memberRows(reader, id))),
      nothingDue: nothingDueProblems(active)[0],
      cycles,
      openCycle,
      needDetailedIds: idsIn(active.filter((group) => needsDetailedRegardless(group, today))),
      longUnseenIds: idsIn(active.filter((group) => isLongUnseen(group, today))),
    };
  });
}

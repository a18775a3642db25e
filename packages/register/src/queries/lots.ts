import {
  currentPercent,
  eligibilityProblems,
  isHeldAtFull,
  isLongUnseen,
  loweringOf,
  memberCount,
  needsDetailedRegardless,
  nothingDueProblems,
  openRound,
  sampleSize,
  type Day,
  type Lot,
  type Lowering,
  type Problem,
  type Round,
  type RoundStatus,
} from '@hei/shared';
import type { Register } from '../register';
import { roundsOf } from '../schedule/load-rounds';
import { activeMembers, memberRows } from '../schedule/lot-members';
import { findRecord, requireRecord } from '../store/read-records';

export interface CycleSummary {
  status: RoundStatus;
  openedOn: Day;
  percent: number;
  members: number;
  pickIds: string[];
  doneIds: string[];
  /** The items whose inspection failed. */
  failedIds: string[];
  /** The inspections that a clean cycle saved, or that an open one will if it ends clean. */
  saved: number;
}

export interface LotDetail {
  lot: Lot;
  siteName: string | undefined;
  samplePercent: number;
  /** A failure holds it at 100%. */
  isHeld: boolean;
  lowering: Lowering;
  /** Removed equipment included. */
  memberIds: string[];
  activeMembers: number;
  nextSampleSize: number;
  /** Why it is not fit to be sampled. */
  eligibility: Problem[];
  /** Set when no member is due, and says when the next is. */
  nothingDue: Problem | undefined;
  /** Newest first, so an open one leads. */
  cycles: CycleSummary[];
  /** Unfinished picks of the open cycle that were removed or deleted, so that it can only be cancelled. */
  strandedPicks: number;
  needDetailedIds: string[];
  longUnseenIds: string[];
}

function summariseRound(round: Round): CycleSummary {
  const members = memberCount(round);
  const saves = round.status === 'clean' || round.status === 'open';
  return {
    status: round.status,
    openedOn: round.openedOn,
    percent: round.percent,
    members,
    pickIds: [...round.picks],
    doneIds: [...round.done.keys()],
    failedIds: round.failures.map(({ inspection }) => inspection.equipmentId),
    saved: saves ? members - round.picks.size : 0,
  };
}

export function getLotDetail(register: Register, id: string): Promise<LotDetail> {
  return register.read(async (reader) => {
    const { db, today } = reader;
    const lot = await requireRecord(db, 'lot', id);
    const rounds = await roundsOf(db, id);
    const rows = await memberRows(reader, id);
    const members = activeMembers(reader, rows);
    const activeIds = new Set(members.map((member) => member.id));
    const samplePercent = currentPercent(lot, rounds);
    const open = openRound(rounds);
    const hasHighFault = members.some((member) => member.hasHighFault);
    return {
      lot,
      siteName: (await findRecord(db, 'site', lot.siteId))?.name,
      samplePercent,
      isHeld: isHeldAtFull(lot, rounds),
      lowering: loweringOf(lot, rounds, hasHighFault),
      memberIds: rows.map((row) => row.id),
      activeMembers: members.length,
      nextSampleSize: sampleSize(members.length, samplePercent),
      eligibility: eligibilityProblems(lot.siteId, members),
      nothingDue: nothingDueProblems(members)[0],
      cycles: [...rounds.filter((round) => round !== open), ...(open ? [open] : [])].map(summariseRound).reverse(),
      strandedPicks: [...(open?.picks ?? [])].filter((pick) => !activeIds.has(pick) && !open?.done.has(pick)).length,
      needDetailedIds: members.filter((member) => needsDetailedRegardless(member, today)).map((member) => member.id),
      longUnseenIds: members.filter((member) => isLongUnseen(member, today)).map((member) => member.id),
    };
  });
}

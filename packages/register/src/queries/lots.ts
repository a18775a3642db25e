import {
  byId,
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
import type { Register } from '../register';
import { loadLotHistory } from '../schedule/load-rounds';
import { activeMembers, memberRows } from '../schedule/lot-members';
import { findRecord, requireRecord } from '../store/read-records';
import { loadCyclePicks, strandedPicks, summariseCycles, type CycleSummary, type OpenCycle } from './lot-cycles';

export interface LotDetail {
  lot: Lot;
  siteName: string | undefined;
  samplePercent: number;
  /** A failure holds it at 100%. */
  isHeld: boolean;
  /** Its last cycle, cancelled ones apart, was a sample that failed. */
  followsFailedSample: boolean;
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
  openCycle: OpenCycle | undefined;
  needDetailedIds: string[];
  longUnseenIds: string[];
}

export function getLotDetail(register: Register, id: string): Promise<LotDetail> {
  return register.read(async (reader) => {
    const { db, today } = reader;
    const lot = await requireRecord(db, 'lot', id);
    const history = await loadLotHistory(db, lot);
    const rows = await memberRows(reader, id);
    const members = activeMembers(reader, rows);
    const samplePercent = currentPercent(lot, history);
    const cycles = await summariseCycles(db, id, history.rounds);
    const open = openRound(history.rounds)?.cycles.find(({ cancelled }) => !cancelled);
    let openCycle: OpenCycle | undefined;
    if (open && cycles[0]) {
      const picks = await loadCyclePicks(db, history.rounds, open.id);
      openCycle = { ...cycles[0], ...picks, strandedIds: await strandedPicks(db, lot, open, picks, byId(members)) };
    }
    const hasHighFault = members.some((member) => member.hasHighFault);
    return {
      lot,
      siteName: (await findRecord(db, 'site', lot.siteId))?.name,
      samplePercent,
      isHeld: isHeldAtFull(lot, history),
      followsFailedSample: failedSampleBefore(history.rounds) !== undefined,
      lowering: loweringOf(lot, history, hasHighFault),
      memberIds: rows.map((row) => row.id),
      activeMembers: members.length,
      nextSampleSize: sampleSize(members.length, samplePercent),
      eligibility: eligibilityProblems(lot.siteId, members),
      nothingDue: nothingDueProblems(members)[0],
      cycles,
      openCycle,
      needDetailedIds: members.filter((member) => needsDetailedRegardless(member, today)).map((member) => member.id),
      longUnseenIds: members.filter((member) => isLongUnseen(member, today)).map((member) => member.id),
    };
  });
}

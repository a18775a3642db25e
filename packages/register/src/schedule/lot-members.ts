import { compareText, type Concept, type LotMember, type SampleCandidate, type Schedule } from '@hei/shared';
import { docOfColumns, JSON_LIST, selectDocs } from '../database/sql';
import type { Reader } from '../register';
import { dueOfRow, type ScheduleRow } from './schedule-rows';

export type ActiveMember = LotMember &
  SampleCandidate &
  Pick<Schedule, 'detailedBy' | 'intervalMonths' | 'lastSeenOn' | 'hasHighFault'>;

/** What the lot rules read. Each further column slows the opening of a large lot. */
const MEMBER_COLUMNS = [
  ...([
    'id',
    'siteId',
    'lotId',
    'lotKey',
    'tagNo',
    'tagKey',
    'zone',
    'environment',
    'protection',
    'band',
    'lotBar',
  ] as const),
  ...([
    'intervalMonths',
    'dueOn',
    'detailedBy',
    'routineGrade',
    'hasHighFault',
    'lastCountedOn',
    'lastSeenOn',
  ] as const),
];
type MemberRow = Pick<ScheduleRow, (typeof MEMBER_COLUMNS)[number]>;

export async function memberRows({ db }: Reader, lotId: string): Promise<MemberRow[]> {
  const sql = `SELECT ${docOfColumns(MEMBER_COLUMNS)} FROM schedule WHERE lotId = ?`;
  return (await selectDocs<MemberRow>(db, sql, [lotId])).sort((a, b) => compareText(a.tagKey, b.tagKey));
}

export function scheduleRows({ db }: Reader, ids: readonly string[]): Promise<ScheduleRow[]> {
  return db.query(`SELECT * FROM schedule WHERE id IN ${JSON_LIST} ORDER BY tagKey`, [JSON.stringify(ids)]);
}

/** Removed equipment stays listed in its lot, but no lot rule looks at it. */
export function activeMembers({ today }: Reader, rows: readonly MemberRow[]): ActiveMember[] {
  return rows.flatMap((row) => {
    const due = dueOfRow(row, today);
    if (!due) return [];
    return {
      due,
      ...row,
      siteId: row.siteId ?? undefined,
      protection: [...row.protection] as Concept[],
      lastCountedOn: row.lastCountedOn ?? undefined,
      hasHighFault: row.hasHighFault === 1,
    };
  });
}

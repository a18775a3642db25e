import { compareText, type Concept, type LotMember, type SampleCandidate, type Schedule } from '@hei/shared';
import type { Database } from '../database/database.types';
import { keyedJson } from '../database/keyed-json';
import { docOfColumns, JSON_LIST, selectDocs } from '../database/sql';
import type { Reader } from '../register';
import { dueOfRow, type ScheduleRow } from './schedule-rows';

/** The columns that the lot rules read, without those that only identify a member. */
const STANDING_COLUMNS = [
  'siteId',
  'zone',
  'environment',
  'protection',
  'band',
  'lotBar',
  'intervalMonths',
  'dueOn',
  'detailedBy',
  'routineGrade',
  'hasHighFault',
  'lastCountedOn',
  'lastSeenOn',
] as const;
const MEMBER_COLUMNS = ['id', 'lotId', 'lotKey', 'tagNo', 'tagKey', ...STANDING_COLUMNS] as const;
type StandingRow = Pick<ScheduleRow, (typeof STANDING_COLUMNS)[number]>;
type MemberRow = Pick<ScheduleRow, (typeof MEMBER_COLUMNS)[number]>;

export type MemberStanding = Omit<LotMember, 'tagNo'> &
  Pick<SampleCandidate, 'due' | 'lastCountedOn'> &
  Pick<Schedule, 'detailedBy' | 'intervalMonths' | 'lastSeenOn' | 'hasHighFault'>;

/** One row for all the members that stand alike, of which a large lot has few. */
export async function memberGroups(db: Database, lotId: string): Promise<(StandingRow & { ids: string[] })[]> {
  const sql = `SELECT ${keyedJson('json_group_array(id)', 'cells')} FROM (
    SELECT id, json_array(${STANDING_COLUMNS.join(', ')}) AS cells FROM schedule WHERE lotId = ? LIMIT -1
  ) GROUP BY cells`;
  return (await selectDocs<[ids: string[], cells: unknown[]]>(db, sql, [lotId])).map(([ids, cells]) => ({
    ids,
    ...(Object.fromEntries(STANDING_COLUMNS.map((name, index) => [name, cells[index]])) as StandingRow),
  }));
}

export async function memberRows({ db }: Reader, lotId: string): Promise<MemberRow[]> {
  const sql = `SELECT ${docOfColumns(MEMBER_COLUMNS)} FROM schedule WHERE lotId = ?`;
  return (await selectDocs<MemberRow>(db, sql, [lotId])).sort((a, b) => compareText(a.tagKey, b.tagKey));
}

export function scheduleRows({ db }: Reader, ids: readonly string[]): Promise<ScheduleRow[]> {
  return db.query(`SELECT * FROM schedule WHERE id IN ${JSON_LIST} ORDER BY tagKey`, [JSON.stringify(ids)]);
}

/** Removed equipment stays listed in its lot, but no lot rule looks at it. */
export function activeMembers<Row extends StandingRow>(
  { today }: Reader,
  rows: readonly Row[],
): (MemberStanding & Omit<Row, keyof MemberStanding>)[] {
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

import { compareText, type Concept, type LotMember, type SampleCandidate, type Schedule } from '@hei/shared';
import { docOfColumns, JSON_LIST, selectDocs } from '../database/sql';
import type { Reader } from '../register';
import { dueOfRow, SCHEDULE_COLUMNS, type ScheduleRow } from './schedule-rows';

export type ActiveMember = LotMember &
  SampleCandidate &
  Pick<Schedule, 'detailedBy' | 'intervalMonths' | 'lastSeenOn' | 'hasHighFault'>;

export async function memberRows({ db }: Reader, lotId: string): Promise<ScheduleRow[]> {
  const sql = `SELECT ${docOfColumns(SCHEDULE_COLUMNS)} FROM schedule WHERE lotId = ?`;
  return (await selectDocs<ScheduleRow>(db, sql, [lotId])).sort((a, b) => compareText(a.tagKey, b.tagKey));
}

export function scheduleRows({ db }: Reader, ids: readonly string[]): Promise<ScheduleRow[]> {
  return db.query(`SELECT * FROM schedule WHERE id IN ${JSON_LIST} ORDER BY tagKey`, [JSON.stringify(ids)]);
}

/** Removed equipment stays listed in its lot, but no lot rule looks at it. */
export function activeMembers({ today }: Reader, rows: readonly ScheduleRow[]): ActiveMember[] {
  return rows.flatMap((row) => {
    const due = dueOfRow(row, today);
    if (!due) return [];
    return {
      ...row,
      due,
      siteId: row.siteId ?? undefined,
      protection: [...row.protection] as Concept[],
      lastCountedOn: row.lastCountedOn ?? undefined,
      hasHighFault: row.hasHighFault === 1,
    };
  });
}

import { severityRank } from '@hei/shared';
import { listedIn } from '../database/sql';
import { dueCondition, where, type Condition } from '../queries/equipment-filter';
import type { Reader } from '../register';

const NO_COUNTS = {
  equipment: 0,
  overdue: 0,
  dueSoon: 0,
  unsuitable: 0,
  needsAssessment: 0,
  notYetInstalled: 0,
  openFaults: 0,
  highFaults: 0,
  lateFaults: 0,
};

/** Home's counts, on a past day. */
export type PastCounts = typeof NO_COUNTS;

export function sumCounts(parts: readonly Partial<PastCounts>[]): PastCounts {
  const total = { ...NO_COUNTS };
  for (const name of Object.keys(total) as (keyof PastCounts)[]) {
    for (const part of parts) total[name] += part[name] ?? 0;
  }
  return total;
}

/** The counts of these items alone, so that batches add up. */
export async function countAmong({ db, today }: Reader, ids: readonly string[], siteId?: string): Promise<PastCounts> {
  function count(from: string, tests: Partial<Record<keyof PastCounts, Condition>>): Promise<Partial<PastCounts>[]> {
    const columns = Object.entries(tests).map(([name, { sql }]) => `count(*) FILTER (WHERE ${sql}) AS ${name}`);
    return db.query(`SELECT ${columns.join()} FROM ${from} WHERE siteId IS ifnull(?, siteId)`, [
      ...Object.values(tests).flatMap(({ params }) => params),
      JSON.stringify(ids),
      siteId ?? null,
    ]);
  }
  const items = await count(listedIn('schedule', 'id'), {
    equipment: where('dueOn IS NOT NULL'),
    overdue: dueCondition('overdue', today),
    dueSoon: dueCondition('due-soon', today),
    unsuitable: where(`suitability = 'unsuitable' AND dueOn IS NOT NULL`),
    needsAssessment: where('needsAssessment AND dueOn IS NOT NULL'),
    notYetInstalled: dueCondition('not-installed', today),
  });
  const faults = await count(listedIn('fault_state', 'equipmentId'), {
    openFaults: where('isOpen'),
    highFaults: where('isOpen AND severity = ?', severityRank('high')),
    lateFaults: where('isOpen AND fixBy < ?', today),
  });
  return sumCounts([...items, ...faults]);
}

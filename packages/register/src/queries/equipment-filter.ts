import { dueSoonHorizon, type Concept, type Day, type DueStatus, type Zone } from '@hei/shared';
import type { SqlValue } from '../database/database.types';
import { JSON_LIST } from '../database/sql';

export interface EquipmentFilter {
  siteId?: string;
  areaId?: string;
  zone?: Zone;
  concept?: Concept;
  /** A lot's id, or `none` for equipment in no lot. */
  lotId?: string;
  due?: DueStatus | 'removed';
  /** Any part of the tag number, in either case. */
  search?: string;
  /** Whether an RFID tag is linked. */
  tagged?: boolean;
  ids?: readonly string[];
}

export interface Condition {
  sql: string;
  params: SqlValue[];
}

const where = (sql: string, ...params: SqlValue[]): Condition => ({ sql, params });

/** `dueAsOf` as ranges of the due index: an open high fault makes any later date today. */
export function dueCondition(due: DueStatus | 'removed', today: Day): Condition {
  const horizon = dueSoonHorizon(today);
  switch (due) {
    case 'overdue':
      return where('hasHighFault IN (1, 0) AND dueOn < ?', today);
    case 'due-soon':
      return where(
        '(hasHighFault = 1 AND dueOn >= ? OR hasHighFault = 0 AND dueOn BETWEEN ? AND ?)',
        today,
        today,
        horizon,
      );
    case 'later':
      return where('hasHighFault = 0 AND dueOn > ?', horizon);
    case 'removed':
      return where('hasHighFault IN (1, 0) AND dueOn IS NULL');
  }
}

export function filterCondition(filter: EquipmentFilter, today: Day): Condition {
  const { siteId, areaId, zone, concept, lotId, due, tagged, ids } = filter;
  const search = filter.search?.trim().toLowerCase();
  const conditions = [
    // An area settles the site, which the area's index does not hold.
    siteId && !areaId && where('siteId = ?', siteId),
    areaId && where('areaId = ?', areaId),
    zone !== undefined && where('zone = ?', zone),
    concept && where('instr(protection, ?)', concept),
    lotId && (lotId === 'none' ? where('lotId IS NULL') : where('lotId = ?', lotId)),
    due && dueCondition(due, today),
    search && where('instr(lower(tagNo), ?)', search),
    tagged !== undefined && where(tagged ? 'rfidUid IS NOT NULL' : 'rfidUid IS NULL'),
    ids && where(`id IN ${JSON_LIST}`, JSON.stringify(ids)),
  ].filter((condition) => typeof condition === 'object');
  return where(conditions.map(({ sql }) => sql).join(' AND ') || 'true', ...conditions.flatMap(({ params }) => params));
}

/** What follows FROM. Left to itself, SQLite would walk every item with a due status to find those of one area or lot. */
export function filteredSchedule(filter: EquipmentFilter, today: Day): Condition {
  const { sql, params } = filterCondition(filter, today);
  // With no WHERE at all, SQLite counts pages and not rows.
  if (sql === 'true') return where('schedule');
  const isInLot = filter.lotId && filter.lotId !== 'none';
  const index = isInLot ? 'INDEXED BY schedule_by_lot' : filter.areaId ? 'INDEXED BY schedule_by_area' : '';
  return where(`schedule ${index} WHERE ${sql}`, ...params);
}

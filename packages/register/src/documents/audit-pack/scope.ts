import { where, type Condition } from '../../queries/equipment-filter';
import type { Period } from '../../reports/inspection-report';

export interface PackScope extends Period {
  /** Left out, the pack is of every site. */
  siteId?: string;
}

/** For a table with a `siteId`. */
export function atSite({ siteId }: PackScope, table: string, { sql, params }: Condition): Condition {
  return where(`${table} WHERE ${sql} AND siteId IS ifnull(?, siteId)`, ...params, siteId ?? null);
}

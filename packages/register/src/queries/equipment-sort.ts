import type { Day } from '@hei/shared';
import { fieldColumn, nextGrade, ofItem, where, type Condition } from './equipment-filter';

const rank = (column: string, values: string[]): string =>
  `CASE ${column} ${values.map((value, index) => `WHEN '${value}' THEN ${index}`).join(' ')} END`;

/** What to compare for a column, or nothing where the order is that of the tags. */
function sortValue(column: string, today: Day): Condition | undefined {
  switch (column) {
    case 'tagNo':
      return undefined;
    case 'area':
    case 'lot':
      return where(`${column}Key`);
    case 'zone':
    case 'protection':
    case 'type':
    case 'rfidUid':
    case 'intervalMonths':
    case 'lastCountedOn':
      return where(column);
    case 'band':
      return where(rank('band', ['high', 'medium', 'low']));
    case 'faults':
      return where(rank('worstFault', ['high', 'medium', 'low']));
    case 'suitability':
      return where(rank('suitability', ['unsuitable', 'unknown', 'suitable']));
    case 'due':
      return where('iif(hasHighFault, min(dueOn, ?), dueOn)', today);
    case 'grade': {
      const { sql, params } = nextGrade(today);
      return where(rank(sql, ['detailed', 'close', 'visual']), ...params);
    }
  }
  const field = fieldColumn(column);
  return field && ofItem(field);
}

const columnOf = (sort: string): string => sort.replace(/^-/, '');
const directionOf = (sort: string): string => (sort.startsWith('-') ? 'DESC' : 'ASC');

/** Blanks come last either way. */
function byValue({ sql, params }: Condition, sort: string, rowid: string): Condition {
  return where(`${sql} COLLATE NOCASE ${directionOf(sort)} NULLS LAST, tagKey, ${rowid}`, ...params);
}

/** What follows ORDER BY for a column's name, after a minus sign if descending. */
export function sortOrder(sort: string, today: Day): Condition {
  const value = sortValue(columnOf(sort), today);
  const direction = directionOf(sort);
  return value ? byValue(value, sort, 'schedule.rowid') : where(`tagKey ${direction}, schedule.rowid ${direction}`);
}

/** The same order for the rows of `field_values`, if the column is one of its own. */
export function fieldOrder(sort: string): Condition | undefined {
  const field = fieldColumn(columnOf(sort));
  return field && byValue(field, sort, 'item');
}

import { EQUIPMENT_FIELDS, isCustomFieldId, type Day } from '@hei/shared';
import { fieldValue, nextGrade, where, type Condition } from './equipment-filter';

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
  if (EQUIPMENT_FIELDS.some(({ name }) => name === column)) return fieldValue(column, `nullif(value, '')`);
  // Custom values are all text, and those that are numbers must compare as numbers.
  return isCustomFieldId(column)
    ? fieldValue(column, `iif(CAST(value AS REAL) = value, CAST(value AS REAL), nullif(value, ''))`)
    : undefined;
}

/** What follows ORDER BY for a column's name, after a minus sign if descending. Blanks come last either way. */
export function sortOrder(sort: string, today: Day): Condition {
  const direction = sort.startsWith('-') ? 'DESC' : 'ASC';
  const value = sortValue(sort.replace(/^-/, ''), today);
  return value
    ? where(`${value.sql} COLLATE NOCASE ${direction} NULLS LAST, tagKey, schedule.rowid`, ...value.params)
    : where(`tagKey ${direction}, schedule.rowid ${direction}`);
}

// Sorting by a field has to read it of every item. Records are too long for that, so the fields are also kept as columns.

import { EQUIPMENT_FIELDS, isCustomFieldId, nameKey, type Equipment } from '@hei/shared';
import type { Database } from '../database/database.types';
import { replaceRows } from '../database/sql';

/** The schedule has the tag and the type. */
export const FIELD_COLUMNS = EQUIPMENT_FIELDS.flatMap(({ name, kind }) =>
  kind === 'special' || name === 'tagNo' || name === 'type' ? [] : name,
);

const quoted = (name: string): string => `"${name}"`;

export const FIELD_VALUES_SQL = `
  CREATE TABLE field_values (
    item INTEGER PRIMARY KEY, -- its rowid in the schedule
    tagKey TEXT NOT NULL,
    custom BLOB, -- JSONB, by field id
    ${FIELD_COLUMNS.map(quoted).join(', ')}
  );
  CREATE TRIGGER leave_field_values AFTER DELETE ON schedule BEGIN DELETE FROM field_values WHERE item = old.rowid; END;`;

const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Custom values are all stored as text, and those that are numbers must compare as numbers. */
function customValuesOf(item: Equipment): Record<string, string | number> | undefined {
  let values: Record<string, string | number> | undefined;
  for (const name in item) {
    const value = isCustomFieldId(name) && item[name];
    if (value) (values ??= {})[name] = NUMBER.test(value) ? Number(value) : value;
  }
  return values;
}

/** The items must have their rows in `schedule`. */
export async function keepFieldValues(db: Database, placed: readonly { equipment: Equipment }[]): Promise<void> {
  const items = placed.map(({ equipment }) => equipment);
  const used = FIELD_COLUMNS.filter((name) => items.some((item) => item[name] !== undefined));
  const rows = items.map((item) => [
    item.id,
    nameKey(item.tagNo),
    customValuesOf(item),
    ...used.map((name) => (item[name] === '' ? null : item[name])),
  ]);
  await replaceRows(db, 'field_values', ['item', 'tagKey', 'custom', ...used.map(quoted)], rows, {
    item: (id) => `(SELECT rowid FROM schedule WHERE id = ${id})`,
    custom: (json) => `jsonb(${json})`,
  });
}

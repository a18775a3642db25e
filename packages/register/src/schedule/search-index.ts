/**
 * A browser's SQLite has no full-text index, and reading every item's text takes too long on a large register. So each
 * item also has a signature, with one bit set for each pair of adjacent characters in its text. A search compares the
 * signatures, which are plain integers, and reads only the texts that have all of its pairs.
 */
import {
  EQUIPMENT_FIELDS,
  isCustomFieldId,
  remembered,
  searchKey,
  type Entity,
  type Equipment,
  type PlacedItem,
  type TypedRecord,
} from '@hei/shared';
import type { Database, SqlValue } from '../database/database.types';
import { replaceRows } from '../database/sql';

const WORDS = Array.from({ length: 16 }, (_, index) => `bits${index}`);

/** `text` is the search key of each field, with spaces between, so that no match runs from one field into the next. */
export const SEARCH_INDEX_SQL = `
  CREATE TABLE search_index (
    item INTEGER PRIMARY KEY, -- its rowid in the schedule
    ${WORDS.map((word) => `${word} INTEGER NOT NULL`).join(', ')},
    tag TEXT NOT NULL,
    text TEXT NOT NULL
  );
  CREATE INDEX search_index_by_tag ON search_index (tag);
  CREATE TRIGGER leave_search_index AFTER DELETE ON schedule BEGIN DELETE FROM search_index WHERE item = old.rowid; END;`;

function signatureOf(text: string): number[] {
  const words = WORDS.map(() => 0);
  for (let index = 1; index < text.length; index++) {
    // A multiplicative hash of the pair, cut to one of the 16 × 32 bits.
    const bit = Math.imul(text.charCodeAt(index - 1) * 131 + text.charCodeAt(index), 0x9e3779b1) >>> 23;
    (words[bit >> 5] as number) |= 1 << (bit & 31);
  }
  return words;
}

/** The condition on a row of `search_index` that its text holds each of these search keys. */
export function holdsAll(keys: readonly string[]): { sql: string; params: SqlValue[] } {
  const signatures = keys.map(signatureOf);
  const masks = WORDS.map((_, index) => signatures.reduce((mask, words) => mask | (words[index] ?? 0), 0));
  const tests = WORDS.flatMap((word, index) => (masks[index] ? `NOT ~${word} & ?` : []));
  return {
    sql: [...tests, ...keys.map(() => 'text GLOB ?')].join(' AND '),
    params: [...masks.filter(Boolean), ...keys.map((key) => `*${key}*`)],
  };
}

/** Every item has a status and two scores, so they would find nearly everything. Filters cover them. */
const SEARCHED_FIELDS = new Map<string, (typeof EQUIPMENT_FIELDS)[number]>(
  EQUIPMENT_FIELDS.filter(
    ({ name, kind, section }) => name === 'rfidUid' || (kind !== 'special' && section !== 'risk' && name !== 'status'),
  ).map((field) => [field.name, field]),
);

const SEARCHED_RECORDS = new Set<Entity>(['equipment', 'area', 'lot']);

function searchedValues({ equipment, area, lot }: PlacedItem): string[] {
  const values: string[] = [];
  for (const name in equipment) {
    const value = equipment[name as keyof typeof equipment];
    const field = SEARCHED_FIELDS.get(name);
    if (value === undefined || !(field || isCustomFieldId(name))) continue;
    values.push(field?.options?.find((option) => option.value === value)?.label ?? String(value));
  }
  return [...values, ...equipment.protection.map((concept) => `Ex ${concept}`), area?.name ?? '', lot?.name ?? ''];
}

/** Gives the test of whether an item's own record, area or lot is among these. */
export function changesSearchText(written: readonly TypedRecord[]): (item: Equipment) => boolean {
  const ids = new Set(written.flatMap(({ entity, payload }) => (SEARCHED_RECORDS.has(entity) ? payload.id : [])));
  return ({ id, areaId, lotId = '' }) => ids.has(id) || ids.has(areaId) || ids.has(lotId);
}

/** The items must have their rows in `schedule`. */
export async function indexForSearch(db: Database, items: readonly PlacedItem[]): Promise<void> {
  // Most values, such as makers and markings, recur from item to item.
  const keyOf = remembered(searchKey);
  const rows = items.map((item): unknown[] => {
    const text = searchedValues(item).map(keyOf).join(' ');
    return [...signatureOf(text), keyOf(item.equipment.tagNo), text, item.equipment.id];
  });
  await replaceRows(db, 'search_index', [...WORDS, 'tag', 'text', 'item'], rows, {
    item: (id) => `(SELECT rowid FROM schedule WHERE id = ${id})`,
  });
}

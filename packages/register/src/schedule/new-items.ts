// An import or a first sync brings items by the thousand of which the device holds nothing yet. Their schedules follow
// from the records in hand, so nothing has to be read back, and they can be worked out while SQLite stores the records.

import { affectedBy, byId, ENTITIES, recordType, type Equipment, type Inspection, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectIds } from '../database/sql';
import { factsOf, loadPlacing, NO_HISTORY, type ItemFacts } from './load-facts';
import { byItem } from './load-histories';

/** For fewer, asking whether they are new would cost as much as it saves. */
const FEWEST_ITEMS = 2;

/** Cycles and work packs list their items, and so are found through their caches. */
const TABLES_ABOUT_ITEMS = [
  ...ENTITIES.filter((entity) => recordType(entity).foundBy.includes('equipmentId')),
  'cycle_member',
  'pack_item',
];

/** Most of these tables are empty at such a time, which SQLite finds out once and not for each item. */
const holdsItem = (table: string): string =>
  `EXISTS (SELECT 1 FROM ${table}) AND EXISTS (SELECT 1 FROM ${table} WHERE equipmentId = listed.value)`;

const SELECT_HELD = `SELECT listed.value AS id FROM json_each(?) AS listed
  WHERE EXISTS (SELECT 1 FROM equipment WHERE equipment.id = listed.value)
  OR ${TABLES_ABOUT_ITEMS.map(holdsItem).join(' OR ')}`;

/** The item whose own record or inspection this is. */
export function ownerOf({ entity, payload }: TypedRecord): string | undefined {
  return entity === 'equipment' ? payload.id : entity === 'inspection' ? payload.equipmentId : undefined;
}

interface NewItems {
  facts(): ItemFacts[];
  /** The records are only new items in no lot and their past inspections, which no cache reads back. */
  areSelfContained: boolean;
}

/**
 * Finds the items that are new to the device and come with nothing but inspections, and gives the way to work out their
 * facts. Call it when all of the records are stored but for those that have an `ownerOf`.
 */
export async function findNewItems(db: Database, records: readonly TypedRecord[]): Promise<NewItems> {
  const items = new Map<string, Equipment>();
  const inspections: Inspection[] = [];
  const others: TypedRecord[] = [];
  for (const record of records) {
    if (record.entity === 'equipment') items.set(record.payload.id, record.payload);
    else if (record.entity === 'inspection') inspections.push(record.payload);
    else others.push(record);
  }
  for (const { id, deleted } of items.values()) if (deleted) items.delete(id);
  for (const { entity, payload } of others) for (const { id } of affectedBy(entity, payload)) items.delete(id);
  if (items.size < FEWEST_ITEMS) return { facts: () => [], areSelfContained: false };

  for (const id of await selectIds(db, SELECT_HELD, [JSON.stringify([...items.keys()])])) items.delete(id);
  const place = await loadPlacing(db, [...items.values()], factsOf);
  return {
    facts() {
      const recorded = byItem([...byId(inspections).values()]);
      return [...items.values()].map((item) => place(item, { ...NO_HISTORY, recorded: recorded.get(item.id) ?? [] }));
    },
    areSelfContained:
      records.every((record) => items.has(ownerOf(record) ?? '')) &&
      inspections.every(({ past }) => past) &&
      [...items.values()].every(({ lotId }) => !lotId),
  };
}

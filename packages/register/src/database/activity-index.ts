// The activity log has no table: each record tells of its own making, and each revision of an edit. One index on each
// record table puts them in time order, and holds the words that a search reads, so a search parses no record.

import { ENTITIES, type Entity } from '@hei/shared';

/** A checklist's wording is stored by the app, and is nobody's action. */
export const LOGGED_TYPES = ENTITIES.filter((entity) => entity !== 'checklist');

export const CREATED_AT = `doc->>'createdAt'`;

/** Searched besides the author. An item is found through the search index instead. */
const SEARCHED_FIELDS: Partial<Record<Entity, string[]>> = {
  equipment: [],
  inspection: ['inspector', 'notes'],
  fault: ['defect', 'note'],
  revision: ['reason'],
  review: ['comment'],
};
const USUAL_FIELDS = ['name', 'person', 'number', 'text', 'reason', 'note'];

const CHANGED_VALUES = ['{"field":', '"from":', '"to":'].reduce(
  (text, syntax) => `replace(${text}, '${syntax}', '')`,
  `substr(doc->>'changes', 1, 1000)`,
);

export function searchedWords(entity: Entity): string {
  const parts = ['createdBy', ...(SEARCHED_FIELDS[entity] ?? USUAL_FIELDS)].map(
    (name) => `ifnull(doc->>'${name}', '')`,
  );
  return [...parts, ...(entity === 'revision' ? [CHANGED_VALUES] : [])].join(` || ' ' || `);
}

export const ACTIVITY_INDEXES = LOGGED_TYPES.map((entity) => {
  const name = `${entity}_activity`;
  return { name, sql: `CREATE INDEX ${name} ON ${entity} (${CREATED_AT}, ${searchedWords(entity)})` };
});

import {
  keyOf,
  localDay,
  recordKey,
  recordType,
  searchKey,
  t,
  type Day,
  type Entity,
  type RecordRef,
} from '@hei/shared';
import { CREATED_AT, LOGGED_TYPES, searchedWords } from '../database/activity-index';
import type { Database } from '../database/database.types';
import { JSON_LIST, selectDocs, selectIds } from '../database/sql';
import { inOrderOf } from '../export/read-in-batches';
import type { ExportTable } from '../export/table-file';
import type { OnProgress } from '../import/import.types';
import { inSteps } from '../import/steps';
import { anyCase, where, type Condition } from '../queries/equipment-filter';
import { PAGE_SIZE, pageOf, type Page } from '../queries/paging';
import type { Register } from '../register';
import { instantsAround } from './days-as-instants';
import { logLinesOf, type LogLine } from './log-lines';
import { findReferred } from './subjects';

export const ACTIVITY_KINDS = ['deleted', ...LOGGED_TYPES] as const;

export interface ActivityFilter {
  /** Part of a tag number, a person's name, a changed value, a reason or a note. */
  search?: string;
  /** New records of one type, edits (`revision`), or the deletions of items that are still deleted. */
  kind?: (typeof ACTIVITY_KINDS)[number];
  from?: Day;
  to?: Day;
}

/** Up to this many items are quicker to look up. With more, a walk back through time soon fills a page. */
const FEW_ITEMS = 2000;

const STILL_DELETED =
  'deleted_tag WHERE NOT EXISTS (SELECT 1 FROM schedule WHERE schedule.id = deleted_tag.equipmentId)';

/** The items whose tag holds a text. If those in the register are many, `ids` holds only the deleted ones. */
interface Tagged {
  key: string;
  ids: string[];
  areMany: boolean;
}

async function findTagged(db: Database, search: string): Promise<Tagged> {
  const key = searchKey(search);
  if (!key) return { key, ids: [], areMany: false };
  const live = await selectIds(
    db,
    `SELECT id FROM search_index CROSS JOIN schedule ON schedule.rowid = item WHERE instr(tag, ?) LIMIT ${FEW_ITEMS + 1}`,
    [key],
  );
  const deleted = await selectDocs<[string, string]>(
    db,
    `SELECT json_array(id, doc->>'tagNo') AS doc FROM deleted_tag CROSS JOIN equipment ON id = equipmentId`,
  );
  const areMany = live.length > FEW_ITEMS;
  const ids = deleted.flatMap(([id, tagNo]) => (searchKey(tagNo).includes(key) ? id : []));
  return { key, ids: areMany ? ids : [...ids, ...live], areMany };
}

function itemColumn(entity: Entity): string | undefined {
  if (entity === 'equipment') return 'id';
  return recordType(entity).foundBy.find((field) => field === 'equipmentId' || field === 'entityId');
}

function isAboutTagged(entity: Entity, { key, ids, areMany }: Tagged): Condition[] {
  const isReview = entity === 'review';
  const column = isReview ? 'equipmentId' : itemColumn(entity);
  if (!column) return [];
  const table = isReview ? 'inspection CROSS JOIN review ON inspectionId = inspection.id' : entity;
  const item = isReview
    ? '(SELECT equipmentId FROM inspection WHERE inspection.id = review.inspectionId)'
    : `${entity}.${column}`;
  const isListed = `+rowid IN (SELECT ${entity}.rowid FROM ${table} WHERE ${column} IN ${JSON_LIST})`;
  const hasTag = `EXISTS (SELECT 1 FROM schedule CROSS JOIN search_index ON item = schedule.rowid
    WHERE schedule.id = ${item} AND instr(tag, ?))`;
  return [...(ids.length > 0 ? [where(isListed, JSON.stringify(ids))] : []), ...(areMany ? [where(hasTag, key)] : [])];
}

/** LIKE ignores case only in ASCII, so it lets any other letter pass, and leaves those to the slower GLOB. */
function holdsText(entity: Entity, text: string): Condition {
  const words = `(${searchedWords(entity)})`;
  const escaped = text.replace(/[%_!]/g, '!$&');
  const pattern = escaped.replace(/[^ -~]/gu, '_');
  const like = where(`${words} LIKE ? ESCAPE '!'`, `%${pattern}%`);
  return pattern === escaped ? like : joined([like, where(`${words} GLOB ?`, `*${anyCase(text)}*`)], ' AND ');
}

function joined(conditions: Condition[], between: string): Condition {
  return { sql: conditions.map(({ sql }) => sql).join(between), params: conditions.flatMap(({ params }) => params) };
}

/** Newest first. SQLite merges the tables' indexes, and stops at the limit. */
async function findEntries(db: Database, filter: ActivityFilter, limit = -1, offset = 0): Promise<RecordRef[]> {
  const { kind } = filter;
  const search = filter.search?.trim() ?? '';
  const tagged = await findTagged(db, search);
  const types: readonly Entity[] = kind ? [kind === 'deleted' ? 'revision' : kind] : LOGGED_TYPES;
  const selects = types.map((entity) => {
    const tests = [where(`${CREATED_AT} >= ? AND ${CREATED_AT} < ?`, ...instantsAround(filter))];
    if (kind === 'deleted') {
      const deletions = `SELECT rowid FROM revision WHERE entityId IN (SELECT equipmentId FROM ${STILL_DELETED})
        AND EXISTS (SELECT 1 FROM json_each(doc, '$.changes') WHERE value->>'field' = 'deleted' AND value->>'to')`;
      tests.push(where(`rowid IN (${deletions})`));
    }
    if (search) {
      const { sql, params } = joined([holdsText(entity, search), ...isAboutTagged(entity, tagged)], ' OR ');
      tests.push({ sql: `(${sql})`, params });
    }
    const { sql, params } = joined(tests, ' AND ');
    return { sql: `SELECT '${entity}' AS entity, id, ${CREATED_AT} AS at FROM ${entity} WHERE ${sql}`, params };
  });
  const { sql, params } = joined(selects, ' UNION ALL ');
  return db.query<RecordRef>(`${sql} ORDER BY at DESC LIMIT ? OFFSET ?`, [...params, limit, offset]);
}

async function loadLines(db: Database, entries: RecordRef[]): Promise<LogLine[]> {
  const records = await findReferred(db, entries);
  const keys = entries.map(({ entity, id }) => recordKey(entity, id));
  return logLinesOf(db, inOrderOf(keys, records, keyOf));
}

export function listActivity(register: Register, filter: ActivityFilter, offset = 0): Promise<Page<LogLine>> {
  return register.read(async ({ db }) =>
    pageOf(await loadLines(db, await findEntries(db, filter, PAGE_SIZE + 1, offset)), offset),
  );
}

export function activityTable(
  register: Register,
  filter: ActivityFilter,
  onProgress?: OnProgress,
): ExportTable<LogLine> {
  async function* batches(): AsyncGenerator<LogLine[]> {
    const entries = await register.read(({ db }) => findEntries(db, filter));
    for await (const step of inSteps(entries, onProgress)) yield register.read(({ db }) => loadLines(db, step));
  }
  return {
    columns: [
      { heading: t('reports.column.date'), cellOf: ({ at }) => localDay(at), isDate: true },
      { heading: t('activity.column.instant'), cellOf: ({ at }) => at },
      { heading: t('activity.column.who'), cellOf: ({ by }) => by },
      { heading: t('reports.column.site'), cellOf: ({ siteName }) => siteName },
      { heading: t('activity.column.record'), cellOf: ({ title }) => title },
      { heading: t('activity.column.what'), cellOf: ({ what }) => what },
      { heading: t('activity.column.why'), cellOf: ({ why }) => why },
    ],
    batches: batches(),
  };
}

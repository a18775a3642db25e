import {
  addDays,
  dueSoonHorizon,
  detailedHorizon,
  isCustomFieldId,
  readCustomFilter,
  type Band,
  type Concept,
  type CustomFilter,
  type CustomValues,
  type Day,
  type DueStatus,
  type Equipment,
  type Grade,
  type Severity,
  type Suitability,
  type Zone,
} from '@hei/shared';
import type { SqlValue } from '../database/database.types';
import { JSON_LIST } from '../database/sql';
import type { Reader } from '../register';
import { FIELD_COLUMNS } from '../schedule/field-values';
import { holdsAll } from '../schedule/search-index';
import { findMatches, type Search } from './equipment-search';

/** Ranges of days overdue. */
export const OVERDUE_AGES = ['1-30', '31-90', '91-365', '366-'] as const;
export type OverdueAge = (typeof OVERDUE_AGES)[number];

const PACK_RESULTS = { waiting: [''], done: ['pass', 'fail'], failed: ['fail'] };

/** A custom field is filtered under its id, by what `writeCustomFilter` gives. */
export interface EquipmentFilter extends CustomValues {
  siteId?: string;
  areaId?: string;
  zone?: Zone;
  concept?: Concept;
  /** A lot's id, or `none` for equipment in no lot. */
  lotId?: string;
  due?: DueStatus | 'not-installed' | 'removed';
  overdueBy?: OverdueAge;
  band?: Band;
  /** Of the next inspection. */
  grade?: Grade;
  type?: Equipment['type'];
  /** Leaves out removed equipment. */
  suitability?: Suitability['status'] | 'needs-assessment';
  /** A severity is that of the worst open fault. */
  faults?: 'open' | Severity | 'none';
  /** Whether an RFID tag is linked. */
  tagged?: boolean;
  /** Whether a deferral applies today. */
  deferred?: boolean;
  /** A work pack's items, or with `packPart`, some of them. */
  packId?: string;
  packPart?: keyof typeof PACK_RESULTS;
  /** Any part of any field, whatever its case and separators. */
  search?: string;
  ids?: readonly string[];
  /** A column's name, after a minus sign if descending. */
  sort?: string;
}

export interface Condition {
  sql: string;
  params: SqlValue[];
}

export const where = (sql: string, ...params: SqlValue[]): Condition => ({ sql, params });

/** `dueAsOf` as ranges of the due index: an open high fault makes any later date today. */
export function dueCondition(due: NonNullable<EquipmentFilter['due']>, today: Day): Condition {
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
    case 'not-installed':
      return where('installsOn > ?', today);
    case 'removed':
      return where('hasHighFault IN (1, 0) AND dueOn IS NULL');
  }
}

export function overdueCondition(age: OverdueAge, today: Day): Condition {
  const [latest = '', earliest = ''] = age.split('-').map((days) => days && addDays(today, -Number(days)));
  return where('hasHighFault IN (1, 0) AND dueOn BETWEEN ? AND ?', earliest, latest);
}

/** The grade that `dueAsOf` gives, as an expression. It is null for removed equipment. */
export function nextGrade(today: Day): Condition {
  return where(
    `CASE WHEN dueOn IS NULL THEN NULL WHEN detailedBy <= ? THEN 'detailed' WHEN hasHighFault THEN routineGrade ELSE gradeOnTime END`,
    detailedHorizon(today),
  );
}

const pathOf = (name: string): string => `$.${JSON.stringify(name)}`;

/** An expression of `value`, which is this field of the row's item. It reads the record, so it is slower than a column. */
function fieldValue(name: string, expression: string, ...params: SqlValue[]): Condition {
  const field = `SELECT doc->>? AS value FROM equipment WHERE equipment.id = schedule.id LIMIT 1`;
  return where(`(SELECT ${expression} FROM (${field}))`, ...params, pathOf(name));
}

/** A plain or custom field, in a row of `field_values`. */
export function fieldColumn(name: string): Condition | undefined {
  if (isCustomFieldId(name)) return where('custom->>?', pathOf(name));
  return FIELD_COLUMNS.some((column) => column === name) ? where(`"${name}"`) : undefined;
}

/** An expression of `field_values`, for the item of a schedule row. */
export function ofItem({ sql, params }: Condition): Condition {
  return where(`(SELECT ${sql} FROM field_values WHERE item = schedule.rowid)`, ...params);
}

/** A GLOB pattern that ignores case in any alphabet, which SQLite's LIKE does only for ASCII. */
export function anyCase(text: string): string {
  return text.replace(/[\p{L}*?[]/gu, (character) => `[${character.toLowerCase()}${character.toUpperCase()}]`);
}

function customCondition([id, filter]: [string, CustomFilter]): Condition {
  if (filter.test !== 'in') {
    return filter.test === 'is'
      ? fieldValue(id, `ifnull(value, '') = ?`, filter.text)
      : fieldValue(id, 'value GLOB ?', `*${anyCase(filter.text.trim())}*`);
  }
  const { from, to } = filter;
  const path = pathOf(id);
  if (/\d-/.test(`${from} ${to}`))
    return ofItem(where(`custom->>? BETWEEN ? AND ? AND custom->>? GLOB '????-??-??'`, path, from, to || '9', path));
  const bound = (text: string, open: number): number => {
    const number = parseFloat(text.replace(',', '.'));
    return Number.isFinite(number) ? number : open;
  };
  const range = [bound(from, Number.MIN_SAFE_INTEGER), bound(to, Number.MAX_SAFE_INTEGER)];
  return ofItem(where('custom->>? BETWEEN CAST(? AS REAL) AND CAST(? AS REAL)', path, ...range.map(String)));
}

function customFilters(filter: EquipmentFilter): [string, CustomFilter][] {
  return Object.keys(filter).flatMap((id) => {
    const asked = isCustomFieldId(id) && readCustomFilter(filter[id]);
    return asked ? [[id, asked]] : [];
  });
}

function searchCondition({ keys, rowids }: Search): Condition | undefined {
  if (rowids) return where(`schedule.rowid IN ${JSON_LIST}`, JSON.stringify(rowids));
  if (keys.length === 0) return undefined;
  const { sql, params } = holdsAll(keys);
  return where(`EXISTS (SELECT 1 FROM search_index WHERE item = schedule.rowid AND ${sql})`, ...params);
}

function faultCondition(faults: NonNullable<EquipmentFilter['faults']>): Condition {
  return faults === 'open'
    ? where('worstFault IS NOT NULL')
    : where('worstFault IS ?', faults === 'none' ? null : faults);
}

/** The lists that have an index of their own. SQLite uses one only if its test is spelt out. */
const SUITABILITY_LISTS = new Map<EquipmentFilter['suitability'], { index: string; test: string }>([
  ['needs-assessment', { index: 'INDEXED BY schedule_to_assess', test: 'needsAssessment' }],
  ['unsuitable', { index: 'INDEXED BY schedule_unsuitable', test: `suitability = 'unsuitable'` }],
]);

function suitabilityCondition(suitability: NonNullable<EquipmentFilter['suitability']>): Condition {
  const list = SUITABILITY_LISTS.get(suitability);
  return list
    ? where(`${list.test} AND dueOn IS NOT NULL`)
    : where('suitability = ? AND dueOn IS NOT NULL', suitability);
}

function deferralCondition(deferred: boolean, today: Day): Condition {
  const test = 'dueOn IS NOT NULL AND schedule.id IN (SELECT equipmentId FROM deferred_item WHERE until >= ?)';
  return where(deferred ? test : `NOT (${test})`, today);
}

function packCondition(packId: string, part: EquipmentFilter['packPart']): Condition {
  const items = 'SELECT equipmentId FROM pack_item WHERE packId = ?';
  if (!part) return where(`schedule.id IN (${items})`, packId);
  const inService = part === 'waiting' ? ' AND dueOn IS NOT NULL' : '';
  return where(
    `schedule.id IN (${items} AND result IN ${JSON_LIST})${inService}`,
    packId,
    JSON.stringify(PACK_RESULTS[part]),
  );
}

const present = (conditions: (Condition | false | '' | undefined)[]): Condition[] =>
  conditions.filter((condition) => typeof condition === 'object');

/** The rows of `schedule` that a filter matches. */
export interface Matching extends Condition {
  search: Search;
  isSearchOnly: boolean;
  /** The index to name, where SQLite would choose a worse one. */
  index: string | undefined;
  /** The tag and due indexes hold every column that is tested. */
  isCovered: boolean;
}

export async function matching({ db, today }: Reader, filter: EquipmentFilter): Promise<Matching> {
  const { siteId, areaId, zone, concept, lotId, due, band, grade, type, suitability, faults, tagged, ids } = filter;
  const { deferred, packId, packPart } = filter;
  const custom = customFilters(filter);
  // The search index rules out most items before their custom values need reading.
  const wanted = custom.flatMap(([, asked]) => (asked.test === 'in' ? [] : asked.text));
  const search = await findMatches(db, filter.search ?? '', wanted);
  const gradeDue = nextGrade(today);

  const covered = present([
    // An area settles the site, which the area's index does not hold.
    siteId && !areaId && where('siteId = ?', siteId),
    areaId && where('areaId = ?', areaId),
    zone !== undefined && where('zone = ?', zone),
    concept && where('instr(protection, ?)', concept),
    lotId && (lotId === 'none' ? where('lotId IS NULL') : where('lotId = ?', lotId)),
    due && due !== 'not-installed' && dueCondition(due, today),
    filter.overdueBy && overdueCondition(filter.overdueBy, today),
    tagged !== undefined && where(tagged ? '+rfidUid IS NOT NULL' : 'rfidUid IS NULL'),
    ids && where(`id IN ${JSON_LIST}`, JSON.stringify(ids)),
  ]);
  const uncovered = present([
    due === 'not-installed' && dueCondition(due, today),
    deferred !== undefined && deferralCondition(deferred, today),
    packId && packCondition(packId, packPart),
    band && where('band = ?', band),
    type && where('type = ?', type),
    suitability && suitabilityCondition(suitability),
    faults && faultCondition(faults),
    grade && where(`${gradeDue.sql} = ?`, ...gradeDue.params, grade),
  ]);
  const all = present([...covered, ...uncovered, searchCondition(search), ...custom.map(customCondition)]);
  const narrowest = ids || packId || deferred ? 'id' : lotId && lotId !== 'none' ? 'lot' : areaId && 'area';
  return {
    sql: all.map(({ sql }) => sql).join(' AND ') || 'true',
    params: all.flatMap(({ params }) => params),
    search,
    isSearchOnly: covered.length + uncovered.length + custom.length === 0,
    index: narrowest
      ? `INDEXED BY schedule_by_${narrowest}`
      : search.rowids
        ? 'NOT INDEXED'
        : SUITABILITY_LISTS.get(suitability)?.index,
    isCovered: uncovered.length === 0,
  };
}

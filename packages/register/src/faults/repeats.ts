/** Which checks keep failing: on one item, and across a manufacturer, a model or an area. */
import { byId, groupBy, type Area, type Day, type FaultFilter } from '@hei/shared';
import type { Database } from '../database/database.types';
import { docOfColumns, selectDocs } from '../database/sql';
import type { Register } from '../register';
import { findRecords } from '../store/read-records';
import { COUNTED, keyOf } from './fault-cache';

export const MOST_REPEATS = 50;

export type RateGrouping = 'manufacturer' | 'model' | 'area';

interface Failures {
  title: string;
  faults: number;
  /** Gives the list of those faults. */
  filter: FaultFilter;
}

export interface RepeatedFault extends Failures {
  tagNo: string;
  lastOn: Day;
}

export interface FailureRate extends Failures {
  /** The manufacturer or model, or the area's site. */
  name: string;
  area?: Area;
  /** How many of the group's `items` have failed the check. */
  failedItems: number;
  items: number;
}

type Group = Pick<FailureRate, 'name' | 'area' | 'items' | 'filter'>;

const FAILED_CHECKS = `fault_state INDEXED BY fault_state_by_check WHERE checkId IS NOT NULL AND ${COUNTED}
  GROUP BY checkId, equipmentId`;
const BEHIND: FaultFilter = { show: 'all', counted: true };
const GROUP_KEYS: Record<RateGrouping, string> = {
  manufacturer: 'makerKey',
  model: `ifnull(makerKey, '') || char(10) || modelKey`,
  area: 'areaId',
};

async function titlesOf(db: Database, rows: readonly { checkId: string }[]): Promise<Map<string, string>> {
  return new Map(
    await selectDocs<[string, string]>(
      db,
      'SELECT json_array(value, (SELECT title FROM fault_state WHERE checkId = value)) AS doc FROM json_each(?)',
      [JSON.stringify(rows.map(({ checkId }) => checkId))],
    ),
  );
}

/** The items on which one check has failed more than once, most often first. */
export function listRepeatedFaults(register: Register): Promise<RepeatedFault[]> {
  return register.read(async ({ db }) => {
    const rows = await db.query<{ checkId: string; equipmentId: string; tagNo: string; faults: number; lastOn: Day }>(
      `SELECT *, (SELECT tagNo FROM schedule WHERE id = equipmentId) AS tagNo FROM (
         SELECT checkId, equipmentId, count(*) AS faults, max(raisedOn) AS lastOn FROM ${FAILED_CHECKS}
         HAVING faults > 1 ORDER BY faults DESC, lastOn DESC LIMIT ${MOST_REPEATS})`,
    );
    const titles = await titlesOf(db, rows);
    return rows.map(({ checkId, equipmentId, ...row }) => ({
      ...row,
      title: titles.get(checkId) ?? checkId,
      filter: { ...BEHIND, checkId, equipmentId },
    }));
  });
}

/** Spellings that differ only in case or spacing are one group, under the commonest of them. */
async function makeGroups(db: Database, withModel: boolean): Promise<Map<string | undefined, Group>> {
  const spellings = await selectDocs<[manufacturer: string | null, model: string | null, items: number]>(
    db,
    `SELECT json_array(doc->>'manufacturer', doc->>'model', count(*)) AS doc FROM equipment INDEXED BY equipment_by_make
     WHERE NOT equipment.doc->>'deleted' GROUP BY equipment.doc->>'manufacturer', equipment.doc->>'model'`,
  );
  const alike = groupBy(
    spellings.sort((a, b) => b[2] - a[2]),
    ([manufacturer, model]) =>
      withModel ? `${keyOf(manufacturer) ?? ''}\n${keyOf(model) ?? ''}` : keyOf(manufacturer),
  );
  return new Map(
    [...alike].map(([key, group]) => {
      const filter = { manufacturer: group[0][0] ?? undefined, model: (withModel && group[0][1]) || undefined };
      const items = group.reduce((sum, [, , count]) => sum + count, 0);
      return [key, { name: Object.values(filter).join(' ').trim(), items, filter }];
    }),
  );
}

async function areaGroups(db: Database, areaIds: string[]): Promise<Map<string | undefined, Group>> {
  const areas = await findRecords(db, 'area', 'id', areaIds);
  const siteIds = areas.map(({ siteId }) => siteId);
  const sites = byId(await findRecords(db, 'site', 'id', siteIds));
  const sizes = new Map(
    await selectDocs<[string, number]>(db, 'SELECT json_array(areaId, count(*)) AS doc FROM schedule GROUP BY areaId'),
  );
  return new Map(
    areas.map((area) => {
      const { id: areaId, siteId } = area;
      return [
        areaId,
        { name: sites.get(siteId)?.name ?? '', area, items: sizes.get(areaId) ?? 0, filter: { siteId, areaId } },
      ];
    }),
  );
}

/** Ranked by the rate times the number of items that failed, so that one of one does not outrank forty of a hundred. */
export function listFailureRates(register: Register, grouping: RateGrouping): Promise<FailureRate[]> {
  return register.read(async ({ db }) => {
    const failures = await selectDocs<{ groupKey: string; checkId: string; faults: number; failedItems: number }>(
      db,
      `SELECT ${docOfColumns(['groupKey', 'checkId', 'faults', 'failedItems'])} FROM (
         SELECT groupKey, checkId, sum(times) AS faults, count(*) AS failedItems
         FROM (SELECT ${GROUP_KEYS[grouping]} AS groupKey, checkId, count(*) AS times FROM ${FAILED_CHECKS})
         WHERE groupKey IS NOT NULL GROUP BY checkId, groupKey)`,
    );
    const keys = failures.map(({ groupKey }) => groupKey);
    const groups = await (grouping === 'area' ? areaGroups(db, keys) : makeGroups(db, grouping === 'model'));
    const ranked = failures
      .flatMap((failure) => {
        const group = groups.get(failure.groupKey);
        return group?.items ? { failure, group, weight: failure.failedItems ** 2 / group.items } : [];
      })
      .sort((a, b) => b.weight - a.weight || b.failure.faults - a.failure.faults)
      .slice(0, MOST_REPEATS);
    const titles = await titlesOf(
      db,
      ranked.map(({ failure }) => failure),
    );
    return ranked.map(({ failure: { checkId, faults, failedItems }, group }) => ({
      ...group,
      title: titles.get(checkId) ?? checkId,
      faults,
      failedItems,
      filter: { ...BEHIND, ...group.filter, checkId },
    }));
  });
}

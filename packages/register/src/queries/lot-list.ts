import { compareText, nameKey, type Day } from '@hei/shared';
import { JSON_LIST, selectDocs } from '../database/sql';
import type { Reader, Register } from '../register';
import { PAGE_SIZE, pageOf, type Page } from './paging';

export interface LotSummary {
  id: string;
  name: string;
  siteId: string;
  siteName: string | null;
  intervalMonths: number;
  samplePercent: number;
  members: number;
  /** Its members are no longer alike, or one may not be sampled. `getLotDetail` says why. */
  isIneligible: boolean;
  /** When its first member falls due. */
  nextDueAt: Day | null;
  /** Null unless a cycle is open. */
  openPicks: number | null;
  openPicksDone: number | null;
}

/** Takes a JSON array of ids. The limit has each site read from its lot's JSON once, and not for every member. */
export const LISTED_LOTS = `(SELECT id, siteId FROM lot WHERE id IN ${JSON_LIST} ORDER BY id LIMIT -1) AS lot`;

/** `eligibilityProblems` as an aggregate over `LISTED_LOTS` joined to the `schedule` rows of their members in service. */
export const IS_INELIGIBLE = `count(DISTINCT zone || environment || protection) > 1 OR
  count(*) FILTER (WHERE dueOn NOTNULL AND (band = 'high' OR lotBar NOTNULL OR schedule.siteId IS NOT lot.siteId))`;

const NEXT_DUE = 'min(iif(hasHighFault, min(dueOn, today), dueOn))';
const MEMBERS = 'schedule.lotId = lot.id AND dueOn NOTNULL';
const LOTS = '(SELECT ? AS today), lot JOIN lot_state USING (id) LEFT JOIN site ON site.id = lot.siteId';

/** Each is compared by its `nameKey`, which puts numbers and days in order too. */
const SORT_VALUES = {
  lot: `lot.doc->>'name'`,
  site: `ifnull(site.doc->>'name', '')`,
  members: `(SELECT count(*) FROM schedule WHERE ${MEMBERS})`,
  sample: 'samplePercent',
  interval: `lot.doc->>'intervalMonths'`,
  status: `(SELECT ifnull(${NEXT_DUE}, '9999') FROM schedule WHERE ${MEMBERS})`,
};
export type LotColumn = keyof typeof SORT_VALUES;

async function idsInOrder({ db, today }: Reader, sort: string): Promise<string[]> {
  const direction = sort.startsWith('-') ? -1 : 1;
  const sql = new Map(Object.entries(SORT_VALUES)).get(sort.replace(/^-/, '')) ?? SORT_VALUES.lot;
  const lots = await selectDocs<[id: string, name: string, value: string | number]>(
    db,
    `SELECT json_array(lot.id, lot.doc->>'name', ${sql}) AS doc FROM ${LOTS} WHERE NOT lot.doc->>'deleted'`,
    [today],
  );
  return lots
    .map(([id, name, value]) => ({ id, name: nameKey(name), value: nameKey(String(value)) }))
    .sort((a, b) => direction * compareText(a.value, b.value) || compareText(a.name, b.name) || compareText(a.id, b.id))
    .map(({ id }) => id);
}

/** `sort` is a column, after a minus sign if descending. Unless it needs them, only the page's members are read. */
export function listLots(register: Register, sort = 'lot', offset = 0): Promise<Page<LotSummary>> {
  return register.read(async (reader) => {
    const ids = (await idsInOrder(reader, sort)).slice(offset, offset + PAGE_SIZE + 1);
    const lots = await reader.db.query<LotSummary>(
      `SELECT lot.doc->>'name' AS name, lot.siteId, site.doc->>'name' AS siteName,
              lot.doc->>'intervalMonths' AS intervalMonths, samplePercent, openPicks, openPicksDone, counted.*
       FROM (
         SELECT lot.id, ${IS_INELIGIBLE} AS isIneligible, count(dueOn) AS members, ${NEXT_DUE} AS nextDueAt
         FROM (SELECT ? AS today), ${LISTED_LOTS} LEFT JOIN schedule ON ${MEMBERS} GROUP BY lot.id
       ) counted CROSS JOIN lot USING (id) CROSS JOIN lot_state USING (id) LEFT JOIN site ON site.id = lot.siteId`,
      [reader.today, JSON.stringify(ids)],
    );
    for (const lot of lots) lot.isIneligible = Boolean(lot.isIneligible);
    lots.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
    return pageOf(lots, offset);
  });
}

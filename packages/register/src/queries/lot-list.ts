import { compareText, type Day } from '@hei/shared';
import { JSON_LIST, selectDocs } from '../database/sql';
import type { Register } from '../register';
import { byName } from './overview';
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

type Named = Pick<LotSummary, 'id' | 'name'>;

/** Two lots can share a name, and must still fall on the same page each time. */
const inOrder = (a: Named, b: Named): number => byName(a, b) || compareText(a.id, b.id);

/** By name. Only the lots on the page have their members counted. */
export function listLots(register: Register, siteId?: string, offset = 0): Promise<Page<LotSummary>> {
  return register.read(async ({ db, today }) => {
    const names = await selectDocs<Named>(
      db,
      `SELECT json_object('id', id, 'name', doc->>'name') AS doc FROM lot
       WHERE NOT lot.doc->>'deleted' AND siteId = coalesce(?, siteId)`,
      [siteId ?? null],
    );
    const ids = names.sort(inOrder).map(({ id }) => id);
    const lots = await db.query<LotSummary>(
      `SELECT lot.id, lot.doc->>'name' AS name, lot.siteId, site.doc->>'name' AS siteName,
              lot.doc->>'intervalMonths' AS intervalMonths, samplePercent, openPicks, openPicksDone,
              count(DISTINCT zone || environment || protection) > 1 OR
                count(*) FILTER (WHERE dueOn NOTNULL AND (band = 'high' OR lotBar NOTNULL OR schedule.siteId IS NOT lot.siteId)) AS isIneligible,
              count(dueOn) AS members, min(iif(hasHighFault, min(dueOn, ?), dueOn)) AS nextDueAt
       FROM lot JOIN lot_state USING (id)
       LEFT JOIN site ON site.id = lot.siteId
       LEFT JOIN schedule ON schedule.lotId = lot.id AND dueOn NOTNULL
       WHERE lot.id IN ${JSON_LIST} GROUP BY lot.id`,
      [today, JSON.stringify(ids.slice(offset, offset + PAGE_SIZE + 1))],
    );
    for (const lot of lots) lot.isIneligible = Boolean(lot.isIneligible);
    return pageOf(lots.sort(inOrder), offset);
  });
}

import { groupBy } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, selectDocs } from '../database/sql';
import { loadFacts, type ItemFacts } from '../schedule/load-facts';
import { nameKey } from '../schedule/schedule-rows';
import { findRecords } from '../store/read-records';
import type { ReadRow } from './import.types';
import { placeKey, type PlacePlanner } from './plan-places';

interface UidHolder {
  id: string;
  tagNo: string;
  rfidUid: string;
}

/** The equipment in the register that already has these rows' tags and UIDs. A sync can leave two with the same. */
export interface Holders {
  byTag: Map<string, ItemFacts[]>;
  byUid: Map<string, UidHolder[]>;
}

export function itemKey(site: string | undefined, tagNo: string): string {
  return `${placeKey(site ?? '')}\0${nameKey(tagNo)}`;
}

export async function findHolders(db: Database, rows: readonly ReadRow[], places: PlacePlanner): Promise<Holders> {
  const tags = rows.map(({ values }) => nameKey(values.tagNo ?? ''));
  const siteKeys = new Set(rows.map(({ values }) => placeKey(values.site ?? '')));
  const siteIds = [...places.sites.values()].filter(({ name }) => siteKeys.has(placeKey(name))).map(({ id }) => id);
  const ids = await selectDocs<string>(
    db,
    `SELECT json_quote(id) AS doc FROM schedule WHERE tagKey IN ${JSON_LIST} AND +siteId IN ${JSON_LIST}`,
    [JSON.stringify(tags), JSON.stringify(siteIds)],
  );
  const facts = ids.length > 0 ? await loadFacts(db, await findRecords(db, 'equipment', 'id', ids)) : [];
  const tagged = await selectDocs<UidHolder>(
    db,
    `SELECT json_object('id', id, 'tagNo', tagNo, 'rfidUid', rfidUid) AS doc FROM schedule WHERE rfidUid IN ${JSON_LIST}`,
    [JSON.stringify(rows.flatMap(({ values }) => values.rfidUid ?? []))],
  );
  return {
    byTag: groupBy(facts, ({ area, equipment }) => itemKey(area && places.placeOf(area).site, equipment.tagNo)),
    byUid: groupBy(tagged, ({ rfidUid }) => rfidUid),
  };
}

import { groupBy, nameKey, type Area, type Instant, type Site } from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectCount } from '../database/sql';
import { summarise, type EquipmentSummary } from '../queries/equipment-list';
import { PAGE_SIZE, pageOf, type Page } from '../queries/paging';
import type { Register } from '../register';
import { scheduleRows } from '../schedule/lot-members';
import { findRecord, liveRecords } from '../store/read-records';

export interface DuplicatePlace {
  id: string;
  name: string;
  createdBy: string;
  createdAt: Instant;
  /** How many items it holds. */
  equipment: number;
}

/** Records that devices unaware of each other gave one name, one tag number on a site, or one UID. */
export type Duplicate =
  | { kind: 'tagNo' | 'rfidUid'; value: string; items: EquipmentSummary[] }
  | { kind: 'site' | 'area'; value: string; siteName?: string; places: DuplicatePlace[] };

// The inner query follows the index of tags, so that only repeated ones have to be sorted by site.
const DUPLICATE_ITEMS = `
  SELECT 'rfidUid' AS kind, rfidUid AS value, json_group_array(id) AS ids FROM schedule
  WHERE rfidUid IN (SELECT rfidUid FROM schedule WHERE rfidUid IS NOT NULL GROUP BY rfidUid HAVING count(*) > 1)
  GROUP BY rfidUid
  UNION ALL
  SELECT 'tagNo', min(tagNo), json_group_array(id) FROM schedule
  WHERE tagKey IN (SELECT tagKey FROM schedule GROUP BY tagKey HAVING count(*) > 1) AND siteId IS NOT NULL
  GROUP BY tagKey, siteId HAVING count(*) > 1`;

/** One location can span several zones, so areas of a site are the same only within a zone and environment. */
export function areaIdentity({ name, zone, environment }: Area): string {
  return [zone, environment, nameKey(name)].join('/');
}

type PlaceGroup = [Site, ...Site[]] | [Area, ...Area[]];

async function duplicatePlaces(db: Database): Promise<PlaceGroup[]> {
  const sites = groupBy(await liveRecords(db, 'site'), ({ name }) => nameKey(name));
  const areas = groupBy(await liveRecords(db, 'area'), (area) => `${area.siteId}/${areaIdentity(area)}`);
  return [...sites.values(), ...areas.values()].filter((alike) => alike.length > 1);
}

async function summarisePlaces(db: Database, group: PlaceGroup): Promise<Duplicate> {
  const [first] = group;
  const kind = 'siteId' in first ? 'area' : 'site';
  const places: DuplicatePlace[] = [];
  for (const { id, name, createdBy, createdAt } of group) {
    places.push({
      id,
      name,
      createdBy,
      createdAt,
      equipment: await selectCount(db, `schedule WHERE ${kind}Id = ?`, [id]),
    });
  }
  const site = 'siteId' in first ? await findRecord(db, 'site', first.siteId) : undefined;
  return { kind, value: first.name, siteName: site?.name, places };
}

export async function countDuplicates(db: Database): Promise<number> {
  return (await duplicatePlaces(db)).length + (await selectCount(db, `(${DUPLICATE_ITEMS})`));
}

/** Places come first, since merging them also merges the items that they both hold. */
export function listDuplicates(register: Register, offset = 0): Promise<Page<Duplicate>> {
  return register.read(async (reader) => {
    const places = await duplicatePlaces(reader.db);
    const duplicates: Duplicate[] = [];
    for (const group of places.slice(offset, offset + PAGE_SIZE + 1))
      duplicates.push(await summarisePlaces(reader.db, group));

    const groups = await reader.db.query<{ kind: 'tagNo' | 'rfidUid'; value: string; ids: string }>(
      `${DUPLICATE_ITEMS} ORDER BY kind, value, ids LIMIT ? OFFSET ?`,
      [PAGE_SIZE + 1 - duplicates.length, Math.max(offset - places.length, 0)],
    );
    for (const { ids, ...shared } of groups) {
      const rows = await scheduleRows(reader, JSON.parse(ids) as string[]);
      duplicates.push({ ...shared, items: await summarise(reader, rows) });
    }
    return pageOf(duplicates, offset);
  });
}

import type { Database } from '../database/database.types';
import { selectCount } from '../database/sql';
import { summarise, type EquipmentSummary } from '../queries/equipment-list';
import { PAGE_SIZE, pageOf, type Page } from '../queries/paging';
import type { Register } from '../register';
import { scheduleRows } from '../schedule/lot-members';

/** Items that were given one UID, or one tag number on a site, on devices unaware of each other. */
export interface Duplicate {
  kind: 'tagNo' | 'rfidUid';
  value: string;
  items: EquipmentSummary[];
}

// The inner query follows the index of tags, so that only repeated ones have to be sorted by site.
const DUPLICATES = `
  SELECT 'rfidUid' AS kind, rfidUid AS value, json_group_array(id) AS ids FROM schedule
  WHERE rfidUid IN (SELECT rfidUid FROM schedule WHERE rfidUid IS NOT NULL GROUP BY rfidUid HAVING count(*) > 1)
  GROUP BY rfidUid
  UNION ALL
  SELECT 'tagNo', min(tagNo), json_group_array(id) FROM schedule
  WHERE tagKey IN (SELECT tagKey FROM schedule GROUP BY tagKey HAVING count(*) > 1) AND siteId IS NOT NULL
  GROUP BY tagKey, siteId HAVING count(*) > 1`;

export function countDuplicates(db: Database): Promise<number> {
  return selectCount(db, `(${DUPLICATES})`);
}

export function listDuplicates(register: Register, offset = 0): Promise<Page<Duplicate>> {
  return register.read(async (reader) => {
    const groups = await reader.db.query<Omit<Duplicate, 'items'> & { ids: string }>(
      `${DUPLICATES} ORDER BY kind, value, ids LIMIT ? OFFSET ?`,
      [PAGE_SIZE + 1, offset],
    );
    const duplicates: Duplicate[] = [];
    for (const { ids, ...shared } of groups) {
      const rows = await scheduleRows(reader, JSON.parse(ids) as string[]);
      duplicates.push({ ...shared, items: await summarise(reader, rows) });
    }
    return pageOf(duplicates, offset);
  });
}

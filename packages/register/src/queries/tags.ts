import type { Database } from '../database/database.types';
import type { Register } from '../register';
import type { ScheduleRow } from '../schedule/schedule-rows';
import { summarise, type EquipmentSummary } from './equipment-list';
import { matching } from './equipment-filter';
import { PAGE_SIZE, pageOf, type Page } from './paging';

export interface KnownTag {
  uid: string;
  /** Equipment in service comes first. There are several only where a sync brought two links together. */
  holders: EquipmentSummary[];
}

/** Deleted equipment has no row here, so its tag is free. */
export function holderRows(db: Database, uid: string): Promise<ScheduleRow[]> {
  return db.query('SELECT * FROM schedule WHERE rfidUid = ? ORDER BY dueOn IS NULL, tagKey', [uid]);
}

/** The tag that a read stands for. Where its byte order is open and the register does not settle it, both tags. */
export function identifyTag(register: Register, readings: readonly string[]): Promise<KnownTag[]> {
  return register.read(async (reader) => {
    const tags: KnownTag[] = [];
    for (const uid of readings) tags.push({ uid, holders: await summarise(reader, await holderRows(reader.db, uid)) });
    const held = tags.filter(({ holders }) => holders.length > 0);
    return held.length > 0 ? held : tags;
  });
}

/** Equipment in service that a tag could go on: untagged items first, then by tag number. */
export function listTagCandidates(register: Register, search: string, offset = 0): Promise<Page<EquipmentSummary>> {
  return register.read(async (reader) => {
    const { sql, params } = await matching(reader, { search });
    const firstWhereUid = (state: string): string =>
      `SELECT * FROM (SELECT * FROM schedule INDEXED BY schedule_by_tag
       WHERE rfidUid IS ${state} AND ${sql} AND dueOn IS NOT NULL ORDER BY tagKey LIMIT ?)`;
    const firstParams = [...params, offset + PAGE_SIZE + 1];
    const rows = await reader.db.query<ScheduleRow>(
      `${firstWhereUid('NULL')} UNION ALL ${firstWhereUid('NOT NULL')} LIMIT ? OFFSET ?`,
      [...firstParams, ...firstParams, PAGE_SIZE + 1, offset],
    );
    return pageOf(await summarise(reader, rows), offset);
  });
}

import { byId, type Area } from '@hei/shared';
import { JSON_LIST, selectCount } from '../database/sql';
import type { Register } from '../register';
import type { ScheduleRow } from '../schedule/schedule-rows';
import { findRecords, requireRecord } from '../store/read-records';
import { summarise, type EquipmentSummary } from './equipment-list';
import { byName } from './overview';

export interface AreaToTag {
  id: string;
  name: string;
  siteName: string;
  untagged: number;
}

export interface TaggingRound {
  area: Area;
  /** The first item by tag number that has no tag and was not skipped. */
  next: EquipmentSummary | undefined;
  inService: number;
  /** Skipped items included. */
  untagged: number;
}

const IN_SERVICE = 'dueOn IS NOT NULL';
const UNTAGGED = `${IN_SERVICE} AND rfidUid IS NULL`;

/** The areas that still hold untagged equipment, by site and name. */
export function listAreasToTag(register: Register): Promise<AreaToTag[]> {
  return register.read(async ({ db }) => {
    const counts = byId(
      await db.query<{ id: string; untagged: number }>(
        `SELECT areaId AS id, count(*) AS untagged FROM schedule WHERE ${UNTAGGED} GROUP BY areaId`,
      ),
    );
    const areas = await findRecords(db, 'area', 'id', counts.keys());
    const sites = byId(
      await findRecords(
        db,
        'site',
        'id',
        areas.map((area) => area.siteId),
      ),
    );
    return areas
      .map(({ id, name, siteId }) => ({
        id,
        name,
        siteName: sites.get(siteId)?.name ?? '',
        untagged: counts.get(id)?.untagged ?? 0,
      }))
      .sort((a, b) => byName({ name: a.siteName }, { name: b.siteName }) || byName(a, b));
  });
}

export function getTaggingRound(
  register: Register,
  areaId: string,
  skippedIds: readonly string[],
): Promise<TaggingRound> {
  return register.read(async (reader) => {
    const { db } = reader;
    const rows = await db.query<ScheduleRow>(
      `SELECT * FROM schedule WHERE areaId = ? AND ${UNTAGGED} AND id NOT IN ${JSON_LIST} ORDER BY tagKey LIMIT 1`,
      [areaId, JSON.stringify(skippedIds)],
    );
    return {
      area: await requireRecord(db, 'area', areaId),
      next: (await summarise(reader, rows))[0],
      inService: await selectCount(db, `schedule WHERE areaId = ? AND ${IN_SERVICE}`, [areaId]),
      untagged: await selectCount(db, `schedule WHERE areaId = ? AND ${UNTAGGED}`, [areaId]),
    };
  });
}

import { byId, type Area } from '@hei/shared';
import { JSON_LIST, selectCount } from '../database/sql';
import type { Register } from '../register';
import type { ScheduleRow } from '../schedule/schedule-rows';
import { requireRecord } from '../store/read-records';
import { listAreaChoices } from './choices';
import { summarise, type EquipmentSummary } from './equipment-list';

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
export async function listAreasToTag(register: Register): Promise<AreaToTag[]> {
  const counts = byId(
    await register.read(({ db }) =>
      db.query<{ id: string; untagged: number }>(
        `SELECT areaId AS id, count(*) AS untagged FROM schedule WHERE ${UNTAGGED} GROUP BY areaId`,
      ),
    ),
  );
  return (await listAreaChoices(register))
    .map(({ id, name, siteName }) => ({ id, name, siteName, untagged: counts.get(id)?.untagged ?? 0 }))
    .filter(({ untagged }) => untagged > 0);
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

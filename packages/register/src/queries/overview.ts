import { byId, compareNames, groupBy, type Area, type Site } from '@hei/shared';
import { JSON_LIST, selectCount, selectDocs } from '../database/sql';
import { countFaults, type FaultCounts } from '../faults/fault-cache';
import type { Register } from '../register';
import { findRecords, requireRecord } from '../store/read-records';
import { dueCondition } from './equipment-filter';

export interface HomeCounts extends FaultCounts {
  /** Removed equipment is in no count. */
  equipment: number;
  overdue: number;
  dueSoon: number;
  unsuitable: number;
  needsAssessment: number;
  notYetInstalled: number;
}

export interface PlaceCounts {
  /** In service. */
  equipment: number;
  removed: number;
  overdue: number;
}

export type SiteSummary = Site & PlaceCounts & { areas: number };
export type AreaSummary = Area & PlaceCounts;

export function byName(a: { name: string }, b: { name: string }): number {
  return compareNames(a.name, b.name);
}

/** A place that another device deleted stays listed while equipment is still in it. */
function isListed(place: { deleted: boolean; equipment: number; removed: number }): boolean {
  return !place.deleted || place.equipment + place.removed > 0;
}

export function getHomeCounts(register: Register): Promise<HomeCounts> {
  return register.read(async ({ db, today }) => {
    const countDue = (due: 'overdue' | 'due-soon' | 'not-installed' | 'removed'): Promise<number> => {
      const { sql, params } = dueCondition(due, today);
      return selectCount(db, `schedule WHERE ${sql}`, params);
    };
    return {
      equipment: (await selectCount(db, 'schedule')) - (await countDue('removed')),
      overdue: await countDue('overdue'),
      dueSoon: await countDue('due-soon'),
      unsuitable: await selectCount(
        db,
        `schedule INDEXED BY schedule_unsuitable WHERE suitability = 'unsuitable' AND dueOn IS NOT NULL`,
      ),
      needsAssessment: await selectCount(
        db,
        'schedule INDEXED BY schedule_to_assess WHERE needsAssessment AND dueOn IS NOT NULL',
      ),
      notYetInstalled: await countDue('not-installed'),
      ...(await countFaults({ db, today })),
    };
  });
}

export function listSites(register: Register): Promise<SiteSummary[]> {
  return register.read(async ({ db, today }) => {
    const sites = await selectDocs<Site>(db, 'SELECT doc FROM site');
    const areas = await db.query<{ siteId: string; deleted: number; equipment: number; removed: number }>(
      `SELECT siteId, deleted, (SELECT count(*) FROM schedule WHERE areaId = area.id) - removed AS equipment, removed
       FROM (SELECT id, siteId, doc->>'deleted' AS deleted,
         (SELECT count(*) FROM schedule INDEXED BY schedule_removed WHERE areaId = area.id AND dueOn IS NULL) AS removed
         FROM area) AS area`,
    );
    const { sql, params } = dueCondition('overdue', today);
    const overdue = byId(
      await db.query<{ id: string; count: number }>(
        `SELECT siteId AS id, count(*) AS count FROM schedule WHERE ${sql} GROUP BY siteId`,
        params,
      ),
    );
    const areasBySite = groupBy(
      areas.filter((area) => isListed({ ...area, deleted: area.deleted === 1 })),
      (area) => area.siteId,
    );
    return sites
      .map((site) => {
        const own = areasBySite.get(site.id) ?? [];
        const total = (count: 'equipment' | 'removed'): number => own.reduce((sum, area) => sum + area[count], 0);
        return {
          ...site,
          areas: own.length,
          equipment: total('equipment'),
          removed: total('removed'),
          overdue: overdue.get(site.id)?.count ?? 0,
        };
      })
      .filter(isListed)
      .sort(byName);
  });
}

export function listAreas(register: Register, siteId: string): Promise<AreaSummary[]> {
  return register.read(async ({ db, today }) => {
    const areas = await findRecords(db, 'area', 'siteId', [siteId]);
    const counts = byId(
      await db.query<PlaceCounts & { id: string }>(
        `SELECT areaId AS id, count(dueOn) AS equipment, count(*) - count(dueOn) AS removed,
           count(*) FILTER (WHERE dueOn < ?) AS overdue
         FROM schedule WHERE areaId IN ${JSON_LIST} GROUP BY areaId`,
        [today, JSON.stringify(areas.map((area) => area.id))],
      ),
    );
    return areas
      .map((area) => ({ ...area, equipment: 0, removed: 0, overdue: 0, ...counts.get(area.id) }))
      .filter(isListed)
      .sort(byName);
  });
}

export function getSite(register: Register, id: string): Promise<Site> {
  return register.read(({ db }) => requireRecord(db, 'site', id));
}

export function getArea(register: Register, id: string): Promise<Area> {
  return register.read(({ db }) => requireRecord(db, 'area', id));
}

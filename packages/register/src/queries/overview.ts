import { byId, compareNames, groupBy, type Area, type Site } from '@hei/shared';
import { readTogether } from '../database/read-together';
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
  return register.read(async (reader) => {
    const { listed, removed, ...counts } = await readTogether(reader.db, (db) => {
      const countDue = (due: 'overdue' | 'due-soon' | 'not-installed' | 'removed'): Promise<number> => {
        const { sql, params } = dueCondition(due, reader.today);
        return selectCount(db, `schedule WHERE ${sql}`, params);
      };
      const countInService = (index: string, test: string): Promise<number> =>
        selectCount(db, `schedule INDEXED BY ${index} WHERE ${test} AND dueOn IS NOT NULL`);
      return {
        listed: selectCount(db, 'schedule'),
        removed: countDue('removed'),
        overdue: countDue('overdue'),
        dueSoon: countDue('due-soon'),
        unsuitable: countInService('schedule_unsuitable', `suitability = 'unsuitable'`),
        needsAssessment: countInService('schedule_to_assess', 'needsAssessment'),
        notYetInstalled: countDue('not-installed'),
      };
    });
    return { equipment: listed - removed, ...counts, ...(await countFaults(reader)) };
  });
}

const AREA_SIZES_SQL = `
  SELECT json_object('siteId', siteId, 'deleted', json(deleted), 'removed', removed,
    'equipment', (SELECT count(*) FROM schedule WHERE areaId = area.id) - removed) AS doc
  FROM (SELECT id, siteId, doc->'deleted' AS deleted,
    (SELECT count(*) FROM schedule INDEXED BY schedule_removed WHERE areaId = area.id AND dueOn IS NULL) AS removed
    FROM area) AS area`;

export function listSites(register: Register): Promise<SiteSummary[]> {
  return register.read(async (reader) => {
    const { sql, params } = dueCondition('overdue', reader.today);
    const { sites, areas, overdue } = await readTogether(reader.db, (db) => ({
      sites: selectDocs<Site>(db, 'SELECT doc FROM site'),
      areas: selectDocs<Pick<AreaSummary, 'siteId' | 'deleted' | 'equipment' | 'removed'>>(db, AREA_SIZES_SQL),
      overdue: selectDocs<{ id: string; count: number }>(
        db,
        `SELECT json_object('id', siteId, 'count', count(*)) AS doc FROM schedule WHERE ${sql} GROUP BY siteId`,
        params,
      ).then(byId),
    }));
    const areasBySite = groupBy(areas.filter(isListed), (area) => area.siteId);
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

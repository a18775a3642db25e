import { byId, groupBy, type Area, type Site } from '@hei/shared';
import { readTogether } from '../database/read-together';
import { selectCount, selectDocs } from '../database/sql';
import { OVERDUE_AGES, overdueCondition, type OverdueAge } from '../queries/equipment-filter';
import { byName } from '../queries/overview';
import type { Reader, Register } from '../register';

export interface PlaceCompliance {
  id: string;
  name: string;
  /** In service. */
  equipment: number;
  overdue: number;
}

export interface AreaCompliance extends PlaceCompliance, Pick<Area, 'siteId' | 'zone'> {
  openFaults: number;
  unsuitable: number;
  needsAssessment: number;
  suitabilityUnknown: number;
}

export interface Compliance {
  overdueByAge: { age: OverdueAge; count: number }[];
  /** Of those that are overdue. */
  deferred: number;
  /** Those with equipment in service. Each site's areas are in order of concern. */
  sites: (PlaceCompliance & { areas: AreaCompliance[] })[];
}

/** A whole percentage, rounded down, so that 100 means that nothing is overdue. An empty place has none. */
export function percentInDate({ equipment, overdue }: { equipment: number; overdue: number }): number | undefined {
  return equipment > 0 ? Math.floor((100 * (equipment - overdue)) / equipment) : undefined;
}

export const HEAT_LEVELS = ['clear', 'open', 'some-overdue', 'many-overdue'] as const;
export type HeatLevel = (typeof HEAT_LEVELS)[number];
const MANY_OVERDUE = 0.1;

/** An area is clear only if all is in date, known to be suitable, and has nothing open. */
export function heatLevelOf(area: AreaCompliance): HeatLevel {
  if (area.overdue > 0) return area.overdue / area.equipment > MANY_OVERDUE ? 'many-overdue' : 'some-overdue';
  return area.openFaults + area.unsuitable + area.needsAssessment + area.suitabilityUnknown > 0 ? 'open' : 'clear';
}

const byConcern = (a: AreaCompliance, b: AreaCompliance): number =>
  b.overdue / b.equipment - a.overdue / a.equipment ||
  HEAT_LEVELS.indexOf(heatLevelOf(b)) - HEAT_LEVELS.indexOf(heatLevelOf(a)) ||
  byName(a, b);

// One pass through one index, without visiting the table.
const AREAS_SQL = `SELECT (
  SELECT json_object('id', area.id, 'siteId', area.siteId, 'name', area.doc->>'name', 'zone', area.doc->>'zone',
    'equipment', count(*),
    'overdue', count(*) FILTER (WHERE dueOn < ?),
    'unsuitable', count(*) FILTER (WHERE suitability = 'unsuitable'),
    'suitabilityUnknown', count(*) FILTER (WHERE suitability = 'unknown'),
    'needsAssessment', count(*) FILTER (WHERE needsAssessment))
  FROM schedule INDEXED BY schedule_by_area WHERE areaId = area.id AND dueOn IS NOT NULL
) AS doc FROM area`;

const OPEN_FAULTS_SQL = `SELECT json_object('id', areaId, 'count', count(*)) AS doc
  FROM fault_state INDEXED BY fault_state_by_ending WHERE isOpen = 1 GROUP BY areaId`;
const DEFERRED = 'deferred_item CROSS JOIN schedule ON id = equipmentId WHERE until >= ? AND schedule.dueOn < ?';

function countByAge({ db, today }: Reader): Promise<Compliance['overdueByAge']> {
  return Promise.all(
    OVERDUE_AGES.map(async (age) => {
      const { sql, params } = overdueCondition(age, today);
      return { age, count: await selectCount(db, `schedule WHERE ${sql}`, params) };
    }),
  );
}

/** The dashboard's present figures, from the caches. */
export function getCompliance(register: Register): Promise<Compliance> {
  return register.read(async ({ db: database, today }) => {
    const { overdueByAge, deferred, faults, areaRows, allSites } = await readTogether(database, (db) => ({
      overdueByAge: countByAge({ db, today }),
      deferred: selectCount(db, DEFERRED, [today, today]),
      faults: selectDocs<{ id: string; count: number }>(db, OPEN_FAULTS_SQL).then(byId),
      areaRows: selectDocs<Omit<AreaCompliance, 'openFaults'>>(db, AREAS_SQL, [today]),
      allSites: selectDocs<Site>(db, 'SELECT doc FROM site'),
    }));
    const inUse = areaRows
      .map((area) => ({ ...area, openFaults: faults.get(area.id)?.count ?? 0 }))
      .filter(({ equipment }) => equipment > 0);
    const areasOfSite = groupBy(inUse.sort(byConcern), ({ siteId }) => siteId);
    const sites = allSites.sort(byName).flatMap(({ id, name }) => {
      const areas = areasOfSite.get(id);
      if (!areas) return [];
      const total = (count: 'equipment' | 'overdue'): number => areas.reduce((sum, area) => sum + area[count], 0);
      return { id, name, equipment: total('equipment'), overdue: total('overdue'), areas };
    });
    return { overdueByAge, deferred, sites };
  });
}

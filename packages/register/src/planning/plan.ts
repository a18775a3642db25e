import {
  addMonths,
  byId,
  compareText,
  GRADES,
  minutesFor,
  nameKey,
  refuseIfAny,
  shutdownProblems,
  t,
  ZONES,
  type Area,
  type Day,
  type Grade,
  type Shutdown,
  type Site,
} from '@hei/shared';
import { selectDocs, selectIds } from '../database/sql';
import { inSteps } from '../import/steps';
import type { Register } from '../register';
import { getForecast, type Forecast } from './forecast';

const MONTHS_AHEAD = 36;
const VISITS_AT_ONCE = 20_000;
const ZONE_NAMES = new Map(ZONES.map((zone) => [zone, t('terms.zone', { zone })]));
/** The period of the inspections that are overdue already. Any other is a month, such as `2027-03`. */
export const BACKLOG = 'backlog';

export interface PlanFilter {
  siteId?: string;
  areaId?: string;
  grade?: Grade;
  /** As if every lot were deleted today. */
  withoutLots?: boolean;
}

export interface Workload {
  inspections: number;
  minutes: number;
}

/** The work of one period, site or area. */
export interface PlanRow extends Workload {
  key: string;
  grades: Record<Grade, Workload>;
  /** A month that needs more hours than the crew has. */
  isOverCapacity?: boolean;
}

export interface PlaceRow extends PlanRow {
  name: string;
  /** Its inspections that are overdue. The other figures leave them out. */
  backlog: number;
}

export interface Plan {
  backlog: PlanRow;
  /** The present month first. */
  months: [PlanRow, ...PlanRow[]];
  /** Of all the months. */
  total: Workload;
  sites: PlaceRow[];
  areas: PlaceRow[];
  /** For a month. It is known once every site with work has set its own. */
  crewHours: number | undefined;
  sitesWithoutCrew: PlaceRow[];
  unsampledLots: number;
}

interface Scope {
  today: Day;
  areas: Map<string, Area>;
  sites: Map<string, Site>;
  holds(areaId: string): boolean;
}

function readScope(register: Register, { siteId, areaId }: PlanFilter): Promise<Scope> {
  return register.read(async ({ db, today }) => {
    const areas = byId(await selectDocs<Area>(db, 'SELECT doc FROM area'));
    const sites = byId(await selectDocs<Site>(db, 'SELECT doc FROM site'));
    return {
      today,
      areas,
      sites,
      holds: (id) => (areaId ? id === areaId : !siteId || areas.get(id)?.siteId === siteId),
    };
  });
}

const monthStart = (today: Day, ahead: number): Day => addMonths(`${today.slice(0, 7)}-01`, ahead);
const periodOf = ({ isBacklog, day }: Forecast['visits'][0]): string => (isBacklog ? BACKLOG : day.slice(0, 7));

function threeYears(register: Register, { withoutLots }: PlanFilter, today: Day): Promise<Forecast> {
  return getForecast(register, !withoutLots, today, monthStart(today, MONTHS_AHEAD));
}

/** By area, the inspections of each grade in turn, for the backlog and then for each month. */
type Tally = Map<string, Int32Array>;
const tallies = new WeakMap<Forecast, Promise<Tally>>();

const slotOf = (period: number, grade: Grade): number => period * GRADES.length + GRADES.indexOf(grade);

async function tally({ visits }: Forecast, periods: PlanRow[]): Promise<Tally> {
  const positions = new Map(periods.map(({ key }, index) => [key, index]));
  const areas: Tally = new Map();
  for await (const step of inSteps(visits, undefined, VISITS_AT_ONCE)) {
    for (const visit of step) {
      const slot = slotOf(positions.get(periodOf(visit)) as number, visit.grade);
      for (const { areaId } of visit.items) {
        let counts = areas.get(areaId);
        if (!counts) areas.set(areaId, (counts = new Int32Array(periods.length * GRADES.length)));
        counts[slot] = (counts[slot] ?? 0) + 1;
      }
    }
  }
  return areas;
}

function emptyRow(key: string): PlanRow {
  const none = (): Workload => ({ inspections: 0, minutes: 0 });
  return { key, ...none(), grades: { visual: none(), close: none(), detailed: none() } };
}

function placeRow(rows: Map<string, PlaceRow>, key: string, name: string | undefined): PlaceRow {
  const row = rows.get(key) ?? { ...emptyRow(key), name: name ?? t('plan.unknownPlace'), backlog: 0 };
  rows.set(key, row);
  return row;
}

function addWork(row: PlanRow, grade: Grade, inspections: number, minutesEach: number): void {
  const minutes = inspections * minutesEach;
  row.inspections += inspections;
  row.minutes += minutes;
  row.grades[grade].inspections += inspections;
  row.grades[grade].minutes += minutes;
}

function byName(rows: Map<string, PlaceRow>): PlaceRow[] {
  const keyed = [...rows.values()].map((row) => [nameKey(row.name), row] as const);
  return keyed.sort(([a], [b]) => compareText(a, b)).map(([, row]) => row);
}

/** The inspections and hours of the next three years. */
export async function getPlan(register: Register, filter: PlanFilter): Promise<Plan> {
  const scope = await readScope(register, filter);
  const forecast = await threeYears(register, filter, scope.today);

  const [backlog, total] = [emptyRow(BACKLOG), emptyRow('')];
  const months = Array.from({ length: MONTHS_AHEAD }, (_, ahead) =>
    emptyRow(monthStart(scope.today, ahead).slice(0, 7)),
  );
  const [sites, areas] = [new Map<string, PlaceRow>(), new Map<string, PlaceRow>()];
  const periods = [backlog, ...months];
  const counted = tallies.get(forecast) ?? tally(forecast, periods);
  tallies.set(forecast, counted);

  for (const [areaId, counts] of await counted) {
    if (!scope.holds(areaId)) continue;
    const area = scope.areas.get(areaId);
    const site = scope.sites.get(area?.siteId ?? '');
    const areaName = area && site && [site.name, area.name, ZONE_NAMES.get(area.zone)].join(' · ');
    const places = [placeRow(sites, area?.siteId ?? '', site?.name), placeRow(areas, areaId, areaName)];
    for (const grade of filter.grade ? [filter.grade] : GRADES) {
      const minutes = minutesFor(site, grade);
      const countIn = (period: number): number => counts[slotOf(period, grade)] ?? 0;
      periods.forEach((period, index) => addWork(period, grade, countIn(index), minutes));
      const ahead = months.reduce((sum, _, index) => sum + countIn(index + 1), 0);
      for (const row of [total, ...places]) addWork(row, grade, ahead, minutes);
      for (const place of places) place.backlog += countIn(0);
    }
  }

  const siteRows = byName(sites);
  const hoursOf = ({ key }: PlaceRow): number | undefined => scope.sites.get(key)?.crewHours;
  const sitesWithoutCrew = siteRows.filter((row) => scope.sites.has(row.key) && hoursOf(row) === undefined);
  const crewHours =
    sitesWithoutCrew.length > 0 ? undefined : siteRows.reduce((sum, row) => sum + (hoursOf(row) ?? 0), 0);
  for (const month of months) month.isOverCapacity = month.minutes > (crewHours ?? Infinity) * 60;
  return {
    backlog,
    months: months as Plan['months'],
    total,
    sites: siteRows,
    areas: byName(areas),
    crewHours,
    sitesWithoutCrew,
    unsampledLots: forecast.unsampled.filter(({ areaId }) => scope.holds(areaId)).length,
  };
}

function idsIn(visits: Forecast['visits'], scope: Scope): string[] {
  const ids = new Set<string>();
  for (const { items } of visits) for (const { id, areaId } of items) if (scope.holds(areaId)) ids.add(id);
  return [...ids];
}

/** The items behind a bar, or behind several. */
export async function listPlannedIds(register: Register, filter: PlanFilter, periods: string[]): Promise<string[]> {
  const scope = await readScope(register, filter);
  const { visits } = await threeYears(register, filter, scope.today);
  const wanted = visits.filter(
    (visit) => visit.grade === (filter.grade ?? visit.grade) && periods.includes(periodOf(visit)),
  );
  return idsIn(wanted, scope);
}

export interface ShutdownWork {
  /** Their Detailed is overdue, deferred, or falls due from the start of this shutdown to that of the next. */
  during: string[];
  /** The others whose Detailed falls due before it starts. */
  before: string[];
}

export async function getShutdownWork(register: Register, shutdown: Shutdown): Promise<ShutdownWork> {
  const scope = await readScope(register, {});
  refuseIfAny(shutdownProblems(shutdown, scope.today));
  const { visits } = await getForecast(register, true, scope.today, shutdown.next);
  const sql = 'SELECT equipmentId AS id FROM deferred_item WHERE until >= ?';
  const deferred = new Set(await register.read(({ db }) => selectIds(db, sql, [shutdown.from])));

  const detailed = visits.filter(({ grade }) => grade === 'detailed');
  const waiting = detailed.filter(({ day, isBacklog }) => isBacklog || day >= shutdown.from);
  const all = idsIn(detailed, scope);
  const during = new Set([...idsIn(waiting, scope), ...all.filter((id) => deferred.has(id))]);
  return { during: [...during], before: all.filter((id) => !during.has(id)) };
}

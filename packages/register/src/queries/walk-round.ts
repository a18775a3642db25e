import { dueSoonHorizon, type Day, type Severity } from '@hei/shared';
import { currentOwner } from '../commands/person';
import type { Database } from '../database/database.types';
import { selectIds, selectValue } from '../database/sql';
import type { Register } from '../register';
import { matching, type EquipmentFilter } from './equipment-filter';
import { PAGE_SIZE, pageOf, type Page } from './paging';

/** Weeks of work. It bounds what each step of a round has to read. */
export const MAX_WALK_STOPS = 1000;

export type StopOutcome = 'pass' | 'fail' | 'not-counted' | 'missed' | 'skipped';
/** `not-due` is an item that was inspected elsewhere, covered by a sample or removed after the round began. */
export type StopState = StopOutcome | 'waiting' | 'not-due';

export interface WalkStop {
  equipmentId: string;
  tagNo: string;
  description: string;
  state: StopState;
  inspectionId: string | null;
  /** The last day of its deferral, which may have passed. */
  deferredUntil: Day | null;
  worstFault: Severity | null;
}

export interface WalkRound {
  name: string;
  startedOn: Day;
  /** It holds only the first `MAX_WALK_STOPS` of the items that it was started from. */
  isCut: boolean;
  total: number;
  waiting: number;
  counts: Partial<Record<StopState, number>>;
  last: WalkStop | undefined;
  /** The first that waits after `last`, going round to the start. */
  next: WalkStop | undefined;
}

/** One owner's stops. A voided inspection puts its item back in the round. */
const STOPS = `(
  SELECT stop.equipmentId, position, dueBy, worstFault, inspection.id AS inspectionId,
    CASE WHEN inspection.id IS NOT NULL OR outcome = 'missed' THEN outcome
         WHEN dueOn IS NULL OR dueOn > dueBy AND NOT hasHighFault THEN 'not-due'
         WHEN outcome = 'skipped' THEN outcome
         ELSE 'waiting' END AS state
  FROM walk_stop stop LEFT JOIN schedule ON schedule.id = stop.equipmentId
    LEFT JOIN inspection ON inspection.id = stop.inspectionId AND inspection.doc->'voided' IS NULL
  WHERE stop.owner = ?)`;
const NAMED_STOPS = `SELECT equipmentId, state, inspectionId, worstFault,
    doc->>'tagNo' AS tagNo, doc->>'description' AS description,
    (SELECT until FROM deferred_item WHERE deferred_item.equipmentId = equipment.id) AS deferredUntil
  FROM ${STOPS} CROSS JOIN equipment ON equipment.id = equipmentId`;

/** The item of the first stop that waits after the last one dealt with, going round to the start. */
export async function findNextStop(db: Database): Promise<string | undefined> {
  const owner = await currentOwner(db);
  const firstFrom = (position: string): string =>
    `(SELECT equipmentId FROM ${STOPS} WHERE state = 'waiting' AND position >= ${position} ORDER BY position LIMIT 1)`;
  const last =
    '(SELECT position FROM walk_round JOIN walk_stop USING (owner) WHERE owner = ? AND equipmentId = lastId)';
  const sql = `SELECT coalesce(${firstFrom(last)}, ${firstFrom('-1')}) FROM walk_round WHERE owner = ?`;
  return (await selectValue<string | null>(db, sql, [owner, owner, owner, owner])) ?? undefined;
}

export function getNextStop(register: Register): Promise<string | undefined> {
  return register.read(({ db }) => findNextStop(db));
}

async function readWalkRound(db: Database): Promise<WalkRound | null> {
  const owner = await currentOwner(db);
  const [round] = await db.query<{ name: string; startedOn: Day; isCut: number; lastId: string }>(
    'SELECT name, startedOn, isCut, lastId FROM walk_round WHERE owner = ?',
    [owner],
  );
  if (!round) return null;
  const states = await db.query<{ state: StopState; count: number }>(
    `SELECT state, count(*) AS count FROM ${STOPS} GROUP BY state`,
    [owner],
  );
  const counts: WalkRound['counts'] = Object.fromEntries(states.map(({ state, count }) => [state, count]));
  const stopOf = async (id: string | null = null): Promise<WalkStop | undefined> =>
    (await db.query<WalkStop>(`${NAMED_STOPS} WHERE equipmentId = ?`, [owner, id]))[0];
  return {
    name: round.name,
    startedOn: round.startedOn,
    isCut: round.isCut === 1,
    total: states.reduce((sum, { count }) => sum + count, 0),
    waiting: counts.waiting ?? 0,
    counts,
    last: await stopOf(round.lastId),
    next: await stopOf(await findNextStop(db)),
  };
}

/** The signed-in person's round on this device. */
export function getWalkRound(register: Register): Promise<WalkRound | null> {
  return register.read(({ db }) => readWalkRound(db));
}

export function listWalkStops(register: Register, state: StopState | null, offset = 0): Promise<Page<WalkStop>> {
  return register.read(async ({ db }) => {
    const stops = await db.query<WalkStop>(
      `${NAMED_STOPS} WHERE state = coalesce(?, state) ORDER BY position, dueBy IS NULL LIMIT ? OFFSET ?`,
      [await currentOwner(db), state, PAGE_SIZE + 1, offset],
    );
    return pageOf(stops, offset);
  });
}

/**
 * What is overdue or due soon, area by area and then by tag number. Items named in `filter.ids`, such as a lot's picks,
 * count as due, and so do a work pack's. It stops once a round would be over its limit.
 */
export function listDueIds(register: Register, filter: EquipmentFilter): Promise<string[]> {
  return register.read(async ({ db, today }) => {
    const { sql, params, index = '' } = await matching({ db, today }, filter);
    return selectIds(
      db,
      `SELECT due.id FROM (
         SELECT * FROM (SELECT id, areaId, tagKey, dueOn, hasHighFault FROM schedule ${index} WHERE ${sql})
         WHERE (dueOn <= ? OR hasHighFault OR ?) AND dueOn IS NOT NULL ORDER BY areaId, tagKey LIMIT ?
       ) due LEFT JOIN area ON area.id = due.areaId LEFT JOIN site ON site.id = area.doc->>'siteId'
       ORDER BY site.doc->>'name', area.doc->>'name', due.areaId, tagKey`,
      [...params, dueSoonHorizon(today), Number((filter.ids ?? filter.packId) !== undefined), MAX_WALK_STOPS + 1],
    );
  });
}

// One device can delete a record while another inspects it, samples it or adds to it. They write different records, so
// the backend sees no collision. Instead a tombstone lists the work that its author knew of, and each device finds the
// rest by itself, in whatever order it arrived.

import { groupBy, type Conflict, type Entity, type Envelope, type Instant } from '@hei/shared';
import type { Database } from '../database/database.types';
import { listedIn, selectDocs } from '../database/sql';
import type { Edit } from '../store/edits';
import { findRecords } from '../store/read-records';

/** A record that belongs to one which can be deleted. */
export interface Dependant {
  ownerId: string;
  entity: Entity;
  id: string;
  /** Set for history, which outlives its owner. Any other dependant needs its owner for as long as it is there. */
  madeAt: Instant | null;
}

function select(entity: Entity, table: string, owner: string, madeAt = 'NULL'): string {
  return `SELECT json_object('ownerId', ${owner}, 'entity', '${entity}', 'id', id, 'madeAt', ${madeAt}) AS doc
    FROM ${listedIn(table, owner)}`;
}
const history = (entity: Entity, owner: string): string => select(entity, entity, owner, `doc->>'createdAt'`);
const scheduled = (owner: string): string => select('equipment', 'schedule', owner);
const live = (entity: Entity): string => `${select(entity, entity, 'siteId')} WHERE NOT ${entity}.doc->>'deleted'`;

const DEPENDANTS: Partial<Record<Entity, string[]>> = {
  equipment: [history('inspection', 'equipmentId'), history('fault', 'equipmentId')],
  lot: [history('cycle', 'lotId'), scheduled('lotId')],
  area: [scheduled('areaId')],
  site: [live('area'), live('lot')],
};

const ID_PREFIX = 'deletion/';

async function findDependants(db: Database, entity: Entity, ids: string[]): Promise<Map<string, Dependant[]>> {
  const found: Dependant[][] = [];
  for (const sql of (ids.length > 0 && DEPENDANTS[entity]) || []) {
    found.push(await selectDocs(db, sql, [JSON.stringify(ids)]));
  }
  return groupBy(found.flat(), ({ ownerId }) => ownerId);
}

/** Gives each deletion among the actions its `knownWork`. */
export async function withKnownWork(db: Database, actions: readonly Edit[][]): Promise<readonly Edit[][]> {
  const isDeletion = ({ entity, fields }: Edit): boolean => entity in DEPENDANTS && (fields as Envelope).deleted;
  const deletions = actions.flatMap((edits) => edits.filter(isDeletion));
  if (deletions.length === 0) return actions;

  const completed = new Map<Edit, Edit>();
  for (const [entity, edits] of groupBy(deletions, (edit) => edit.entity)) {
    const dependants = await findDependants(
      db,
      entity,
      edits.map(({ id }) => id),
    );
    for (const edit of edits) {
      // Confirming a deletion adds to its notes. A new deletion starts afresh.
      const { knownWork: earlier = [], mergedInto } = edit.previous?.deleted ? edit.previous : {};
      const knownWork = [...new Set([...earlier, ...(dependants.get(edit.id) ?? []).map(({ id }) => id)])];
      completed.set(edit, { ...edit, fields: { mergedInto, ...edit.fields, knownWork } });
    }
  }
  return actions.map((edits) => edits.map((edit) => completed.get(edit) ?? edit));
}

/** What each of the deleted ones among these records holds that whoever deleted it did not know of. */
export async function findCrossingWork(
  db: Database,
  entity: Entity,
  records: readonly Envelope[],
): Promise<Map<string, Dependant[]>> {
  const tombstones = records.filter(({ deleted }) => deleted);
  const dependants = await findDependants(
    db,
    entity,
    tombstones.map(({ id }) => id),
  );
  const crossing = new Map<string, Dependant[]>();
  for (const { id, knownWork, updatedAt } of tombstones) {
    const known = knownWork && new Set(knownWork);
    // A tombstone from the first release has no list, so only what was done after it is surely unknown.
    const work = dependants
      .get(id)
      ?.filter((one) => !one.madeAt || (known ? !known.has(one.id) : one.madeAt > updatedAt));
    if (work?.length) crossing.set(id, work);
  }
  return crossing;
}

/** In the shape of open conflicts, though no record holds them. */
async function asConflicts(db: Database, entity: Entity, records: readonly Envelope[]): Promise<Conflict[]> {
  const crossing = await findCrossingWork(db, entity, records);
  return records
    .filter(({ id }) => crossing.has(id))
    .map((tombstone) => {
      const { id: entityId, version, updatedAt, updatedBy } = tombstone;
      const stamps = { version, createdAt: updatedAt, createdBy: updatedBy, updatedAt, updatedBy, deleted: false };
      const about = { entity, entityId, loser: { ...tombstone, deleted: false }, fields: ['deleted'] };
      return { id: `${ID_PREFIX}${entity}/${entityId}`, ...stamps, ...about, status: 'open' };
    });
}

export function isCrossedDeletion({ id }: Pick<Conflict, 'id'>): boolean {
  return id.startsWith(ID_PREFIX);
}

/** Leaves out a deletion that also met an edit: its conflict stands for both. */
export async function listCrossedDeletions(db: Database, among?: [Entity, Envelope[]][]): Promise<Conflict[]> {
  const crossed: Conflict[][] = [];
  for (const [entity, records] of among ?? (await allSuspects(db)))
    crossed.push(await asConflicts(db, entity, records));
  const stored = await findRecords(
    db,
    'conflict',
    'entityId',
    crossed.flat().map(({ entityId }) => entityId),
  );
  const inConflict = new Set(
    stored
      .filter(
        ({ status, loser, fields = ['deleted'] }) => status === 'open' && !loser.deleted && fields.includes('deleted'),
      )
      .map(({ entityId }) => entityId),
  );
  return crossed.flat().filter(({ entityId }) => !inConflict.has(entityId));
}

/** Items come first, since a place cannot stay deleted while it holds one. */
async function allSuspects(db: Database): Promise<[Entity, Envelope[]][]> {
  const suspects: [Entity, Envelope[]][] = [
    [
      'equipment',
      await selectDocs(
        db,
        `SELECT doc FROM disputed_deletion CROSS JOIN equipment ON id = entityId WHERE entity = 'equipment'`,
      ),
    ],
  ];
  for (const entity of ['lot', 'area', 'site'] as const) {
    suspects.push([entity, await selectDocs(db, `SELECT doc FROM ${entity} WHERE doc->>'deleted'`)]);
  }
  return suspects;
}

import {
  agreeOn,
  compareText,
  disputedFields,
  editBehind,
  groupsOf,
  versionsOf,
  type Conflict,
  type Entity,
  type Envelope,
  type Instant,
  type Revision,
  type TypedRecord,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectCount } from '../database/sql';
import { PAGE_SIZE, pageOf, type Page } from '../queries/paging';
import type { Register } from '../register';
import { loadDisputes } from '../schedule/disputes';
import { findRecord, findRecords, requireRecord } from '../store/read-records';
import { findCrossingWork, isCrossedDeletion, listCrossedDeletions, type Dependant } from './crossed-deletions';
import { fieldLabel, fieldText, recordLabel } from './record-labels';

const WORK_NAMED = 5;

interface Author {
  by: string;
  at: Instant;
}

export interface ConflictSummary {
  id: string;
  entity: Entity;
  entityId: string;
  /** Such as "Equipment M-101". */
  label: string;
  /** The edit that stands now. */
  current: Author;
  /** The edit that lost. */
  other: Author;
  /** Those in dispute, ready to show. None is left if a later edit has made them alike. */
  fields: { field: string; label: string; current: string; other: string }[];
  /** Set if one side deleted the record. */
  deletedIn?: 'current' | 'other';
  /** For a deleted record: the first few things done to it that whoever deleted it did not know of. */
  work: string[];
  moreWork: number;
}

const authorOf = ({ updatedBy, updatedAt }: Envelope): Author => ({ by: updatedBy, at: updatedAt });

/** The edits that gave a version its values in these fields. */
function editsBehind(entity: Entity, fields: string[], record: Envelope, revisions: Revision[]): [Revision, string][] {
  const edits = versionsOf(record).flatMap((version) => revisions.filter((edit) => edit.version === version));
  return groupsOf(entity, fields).flatMap((group) => {
    const edit = editBehind(group, record, edits);
    return edit ? group.map((field): [Revision, string] => [edit, field]) : [];
  });
}

async function describeWork(
  db: Database,
  crossing: Dependant[],
): Promise<Pick<ConflictSummary, 'work' | 'moreWork'> & { last?: Author }> {
  const work: string[] = [];
  const authors: Author[] = [];
  for (const { entity: kind, id } of crossing.slice(0, WORK_NAMED)) {
    const payload = await requireRecord(db, kind, id);
    work.push(await recordLabel(db, { entity: kind, payload } as TypedRecord));
    authors.push(authorOf(payload));
  }
  return {
    work,
    moreWork: crossing.length - work.length,
    last: authors.sort((a, b) => compareText(a.at, b.at)).at(-1),
  };
}

async function summariseConflict(db: Database, conflict: Conflict): Promise<ConflictSummary> {
  const { id, entity, entityId, loser } = conflict;
  const other = loser as Envelope;
  // While a device catches up, a conflict can be ahead of its record.
  const current: Envelope = (await findRecord(db, entity, entityId)) ?? other;
  const differing = disputedFields(conflict, current).filter((field) => !agreeOn([field], current, loser));
  const fields: ConflictSummary['fields'] = [];
  for (const field of differing) {
    fields.push({
      field,
      label: await fieldLabel(db, field),
      current: await fieldText(db, entity, field, current[field as keyof Envelope]),
      other: await fieldText(db, entity, field, loser[field]),
    });
  }
  const [winning] = editsBehind(entity, differing, current, await findRecords(db, 'revision', 'entityId', [entityId]));
  const deletingSide = current.deleted ? 'current' : 'other';
  const deletedIn = differing.includes('deleted') ? deletingSide : undefined;
  const crossing = deletedIn && (await findCrossingWork(db, entity, [current])).get(entityId);
  const { last, ...work } = await describeWork(db, crossing ?? []);
  return {
    id,
    entity,
    entityId,
    label: await recordLabel(db, { entity, payload: current } as TypedRecord),
    current: authorOf(winning?.[0] ?? current),
    other: last && isCrossedDeletion(conflict) ? last : authorOf(other),
    fields,
    deletedIn,
    ...work,
  };
}

async function summariseAll(db: Database, conflicts: Conflict[]): Promise<ConflictSummary[]> {
  const summaries: ConflictSummary[] = [];
  for (const conflict of conflicts) summaries.push(await summariseConflict(db, conflict));
  return summaries;
}

export async function countOpenConflicts(db: Database): Promise<number> {
  return (await listCrossedDeletions(db)).length + (await selectCount(db, `conflict WHERE status = 'open'`));
}

/** Crossed deletions first, then the others as they arrived. */
async function openConflicts<Row>(
  db: Database,
  column: string,
  offset: number,
  limit: number,
): Promise<[Conflict[], Row[]]> {
  const all = await listCrossedDeletions(db);
  const crossed = all.slice(offset, offset + limit);
  const sql = `SELECT ${column} FROM conflict WHERE status = 'open' ORDER BY rowid LIMIT ? OFFSET ?`;
  return [crossed, await db.query<Row>(sql, [limit - crossed.length, Math.max(offset - all.length, 0)])];
}

export function listConflicts(register: Register, offset = 0): Promise<Page<ConflictSummary>> {
  return register.read(async ({ db }) => {
    const [crossed, rows] = await openConflicts<{ doc: string }>(db, 'doc', offset, PAGE_SIZE + 1);
    return pageOf(await summariseAll(db, [...crossed, ...rows.map(({ doc }) => JSON.parse(doc) as Conflict)]), offset);
  });
}

/** The ids of all open conflicts, so that they can be selected at once. */
export function listConflictIds(register: Register): Promise<string[]> {
  return register.read(async ({ db }) => {
    const lists = await openConflicts<{ id: string }>(db, 'id', 0, await countOpenConflicts(db));
    return lists.flat().map(({ id }) => id);
  });
}

/** Those open over an item, or over an area or a lot that its schedule reads. */
export function listItemConflicts(register: Register, equipmentId: string): Promise<ConflictSummary[]> {
  return register.read(async ({ db }) => {
    const item = await requireRecord(db, 'equipment', equipmentId);
    const { conflicts = [], lots = [] } = (await loadDisputes(db, [item])).get(equipmentId) ?? {};
    const area = await findRecords(db, 'area', 'id', [item.areaId]);
    const crossed = await listCrossedDeletions(db, [
      ['equipment', [item]],
      ['lot', lots],
      ['area', area],
    ]);
    return summariseAll(db, [...crossed, ...conflicts]);
  });
}

/** What became of a change that lost to another: its conflict's status. Gives nothing for a change that did not lose. */
export type LossFinder = (revision: Revision, field: string) => Conflict['status'] | undefined;

export async function findLosses(db: Database, conflicts: Conflict[], revisions: Revision[]): Promise<LossFinder> {
  const losses = new Map<string, Conflict['status']>();
  for (const conflict of conflicts) {
    const { entity, entityId, loser, status } = conflict;
    const own = revisions.filter((edit) => edit.entityId === entityId);
    const current = await requireRecord(db, entity, entityId);
    // A version that lost whole shares its earlier edits with the winner, and those did not lose.
    const shared = new Set(versionsOf(current).includes(loser.version as string) ? [] : versionsOf(current));
    for (const [edit, field] of editsBehind(entity, disputedFields(conflict, current), loser as Envelope, own)) {
      if (!shared.has(edit.version)) losses.set(`${edit.id}/${field}`, status);
    }
  }
  return ({ id }, field) => losses.get(`${id}/${field}`);
}

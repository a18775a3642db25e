import {
  changedFields,
  explanationSchema,
  instantAfter,
  lineageAfter,
  parseOrRefuse,
  photosOf,
  recordsOf,
  refuseIfAny,
  revisionId,
  t,
  type ChangeEntry,
  type Envelope,
  type Instant,
  type Problem,
  type Revision,
  type WrittenRecord,
} from '@hei/shared';
import { FaultQuestions, type FaultOutcome } from '../faults/fault-questions';
import { keepPhotos } from '../photos/loose-photos';
import type { Transaction } from '../register';
import { catchUpBefore } from '../schedule/refresh-caches';
import { noEffects, type ScheduleEffects } from '../schedule/schedule-effects';
import { appendToChangeLog } from '../sync/change-log';
import { withKnownWork } from '../sync/crossed-deletions';
import type { Edit } from './edits';
import { reasonNeeded, unexplained } from './relaxations';
import { requireNameFor } from './require-name';
import { requireRoleFor } from './require-role';
import { storeRecords } from './store-records';

type Actions = readonly Edit[][];

export interface CommitOptions {
  /** The person has been told how many items lose their sample cover, and agreed. */
  endCover?: boolean;
  /** Why a due date or a suitability is relaxed. The history of each edited record keeps it. */
  reason?: string;
  /** Whether a new serial, maker, concept or area corrects the record, or the unit was really replaced or moved. */
  unitChange?: 'correction' | 'real';
  /** The person has been told what saving a lot does to its percentage and its members' dates, and agreed. */
  tightenLot?: boolean;
  /** What becomes of the open faults of an item that is removed or deleted. */
  openFaults?: FaultOutcome;
  source?: Revision['source'];
}

/** One literal: `Object.assign` would make a kind of object that V8 turns into JSON ten times more slowly. */
function newRecord<Own extends object>(
  id: string,
  version: string,
  at: Instant,
  by: string,
  fields: Own,
): Envelope & Own {
  return { id, version, createdAt: at, createdBy: by, updatedAt: at, updatedBy: by, deleted: false, ...fields };
}

/** The record's next version and, for an edit, the revision that keeps its old and new values. */
function stamp(
  tx: Transaction,
  { entity, id, previous, fields }: Edit,
  version: string,
  now: Instant,
  note: Pick<Revision, 'reason' | 'source'>,
): WrittenRecord[] {
  if (!previous) {
    const payload = newRecord(id, version, now, tx.author, fields);
    return [{ entity, payload, baseVersion: null } as WrittenRecord];
  }
  const changes = Object.entries(changedFields(previous, { ...previous, ...fields })).map(([field, to]) => ({
    field,
    from: previous[field as keyof Envelope],
    to,
  }));
  if (changes.length === 0) return [];

  const updatedAt = instantAfter(tx.now, [previous.updatedAt]);
  const payload = { ...previous, ...fields, version, lineage: lineageAfter(previous), updatedAt, updatedBy: tx.author };
  const revision: Revision = newRecord(revisionId(version, entity, id), version, updatedAt, tx.author, {
    createdAt: now,
    orderAt: tx.orderAt,
    entity,
    entityId: id,
    changes,
    ...note,
  });
  return [
    { entity, payload, baseVersion: previous.version } as WrittenRecord,
    { entity: 'revision', payload: revision, baseVersion: null },
  ];
}

async function save(tx: Transaction, actions: Actions, { reason, source }: CommitOptions): Promise<ScheduleEffects> {
  const now = new Date(tx.now).toISOString();
  const note = { ...(reason && { reason: parseOrRefuse(explanationSchema, reason) }), ...(source && { source }) };
  const entries: ChangeEntry[] = [];
  for (const edits of await withKnownWork(tx.db, actions)) {
    const id = tx.newId();
    const [main, ...carried] = edits.flatMap((edit) => stamp(tx, edit, id, now, note));
    if (!main) continue;
    const op = main.payload.deleted ? 'delete' : 'upsert';
    entries.push({ id, entityId: main.payload.id, op, createdAt: now, carried, ...main });
  }

  const written = entries.flatMap(recordsOf);
  await requireNameFor(tx, written);
  await requireRoleFor(tx.db, actions);
  await keepPhotos(tx.db, written.flatMap(photosOf));
  if (tx.keepsChangeLog) await catchUpBefore(tx, written);
  const effects = await storeRecords(tx, written, undefined, actions.flat());
  if (tx.keepsChangeLog) await appendToChangeLog(tx.db, entries);
  return { ...effects, relaxations: unexplained(effects.relaxations, actions.flat()) };
}

/** A `commit` of a long job, step by step. What it has to ask, it asks once, about the whole. */
export async function commitInSteps(
  tx: Transaction,
  steps: Iterable<Actions> | AsyncIterable<Actions>,
  options: CommitOptions = {},
): Promise<void> {
  const total = noEffects();
  const faults = new FaultQuestions(tx, options);
  for await (const actions of steps) {
    const { lostCover, nowOverdue, relaxations } = await save(tx, await faults.withOutcomes(actions), options);
    total.lostCover += lostCover;
    total.nowOverdue += nowOverdue;
    for (const relaxation of relaxations) total.relaxations.push(relaxation);
  }
  const questions: Problem[] = [];
  if (total.lostCover > 0 && !options.endCover) {
    const message = `${t('refusals.endsCover', { count: total.lostCover })} ${t('refusals.becomeOverdue', { count: total.nowOverdue })}`;
    questions.push({ code: 'ends-cover', message });
  }
  if (total.relaxations.length > 0 && !options.reason) questions.push(reasonNeeded(total.relaxations, tx.today));
  refuseIfAny(faults.addTo(questions));
}

/**
 * Saves what a person did. Each action is a list of edits, its main record first, and becomes one ChangeLog entry.
 * An edit that changes nothing is dropped. No two edits in one call may be of the same record. Where the actions end
 * sample cover or relax something, it refuses with their effect, until `options` holds the person's answer.
 */
export function commit(tx: Transaction, actions: Actions, options?: CommitOptions): Promise<void> {
  return commitInSteps(tx, [actions], options);
}

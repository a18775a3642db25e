import {
  disputedFields,
  valuesIn,
  Refusal,
  t,
  type Conflict,
  type Entity,
  type Envelope,
  type Instant,
  type TypedRecord,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { PAGE_SIZE, pageOf, type Page } from '../queries/paging';
import type { Register, Transaction } from '../register';
import { commit, type CommitOptions } from '../store/commit';
import { edited, type Edit } from '../store/edits';
import { findRecord, requireRecord } from '../store/read-records';
import { fieldLabel, fieldText, recordLabel } from './record-labels';

export interface ConflictSummary {
  id: string;
  entity: Entity;
  entityId: string;
  /** Such as "Equipment M-101". */
  label: string;
  /** The version that stands now. */
  current: { by: string; at: Instant };
  /** The version that lost. */
  other: { by: string; at: Instant };
  /** Where the two differ, ready to show. None is left if a later edit has made them alike. */
  fields: { field: string; label: string; current: string; other: string }[];
}

async function summariseConflict(db: Database, conflict: Conflict): Promise<ConflictSummary> {
  const { id, entity, entityId, loser } = conflict;
  const other = loser as Envelope;
  // While a device catches up, a conflict can be ahead of its record.
  const current = (await findRecord(db, entity, entityId)) ?? other;
  const fields: ConflictSummary['fields'] = [];
  for (const [field, value] of Object.entries(valuesIn(other, disputedFields(conflict, current)))) {
    fields.push({
      field,
      label: await fieldLabel(db, field),
      current: await fieldText(db, entity, field, current[field as keyof Envelope]),
      other: await fieldText(db, entity, field, value),
    });
  }
  return {
    id,
    entity,
    entityId,
    label: await recordLabel(db, { entity, payload: current } as TypedRecord),
    current: { by: current.updatedBy, at: current.updatedAt },
    other: { by: other.updatedBy, at: other.updatedAt },
    fields,
  };
}

/** Those that nobody has reviewed, oldest first. */
export function listConflicts(register: Register, offset = 0): Promise<Page<ConflictSummary>> {
  return register.read(async ({ db }) => {
    const rows = await db.query<{ doc: string }>(
      `SELECT doc FROM conflict WHERE status = 'open' ORDER BY doc->>'createdAt', id LIMIT ? OFFSET ?`,
      [PAGE_SIZE + 1, offset],
    );
    const summaries: ConflictSummary[] = [];
    for (const { doc } of rows) summaries.push(await summariseConflict(db, JSON.parse(doc) as Conflict));
    return pageOf(summaries, offset);
  });
}

async function restoring({ db }: Transaction, conflict: Conflict): Promise<Edit> {
  const { entity, entityId, loser } = conflict;
  const current = await requireRecord(db, entity, entityId);
  return edited(entity, current, valuesIn(loser, disputedFields(conflict, current)));
}

function settle(register: Register, id: string, status: 'kept' | 'restored', options?: CommitOptions): Promise<void> {
  return register.write(async (tx) => {
    const conflict = await requireRecord(tx.db, 'conflict', id);
    if (conflict.status === status) return;
    if (conflict.status !== 'open') {
      throw new Refusal([{ code: 'already-settled', message: t('changes.alreadySettled') }]);
    }
    const edits = status === 'restored' ? [await restoring(tx, conflict)] : [];
    await commit(tx, [[edited('conflict', conflict, { status }), ...edits]], options);
  });
}

export function keepCurrent(register: Register, conflictId: string, options?: CommitOptions): Promise<void> {
  return settle(register, conflictId, 'kept', options);
}

/** Saves the version that lost as a new edit, so the one that it replaces stays in the history. */
export function restoreOther(register: Register, conflictId: string, options?: CommitOptions): Promise<void> {
  return settle(register, conflictId, 'restored', options);
}

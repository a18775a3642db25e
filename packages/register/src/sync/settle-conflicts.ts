import {
  agreeOn,
  byId,
  chunks,
  disputedFields,
  Refusal,
  t,
  valuesIn,
  type Conflict,
  type Envelope,
  type TypedRecord,
} from '@hei/shared';
import { requireAction } from '../commands/person';
import type { Register, Transaction } from '../register';
import { commitInSteps, type CommitOptions } from '../store/commit';
import { edited, type Edit } from '../store/edits';
import { findRecords, requireRecord } from '../store/read-records';
import { isCrossedDeletion, listCrossedDeletions } from './crossed-deletions';
import { planDeletion, planRestore, planReturn } from './plan-settlement';
import { recordLabel } from './record-labels';

export type Settlement = Exclude<Conflict['status'], 'open'>;

export interface Settled {
  settled: number;
  /** These stay open. */
  refused: { id: string; label: string; refusal: Refusal }[];
}

interface SettleOptions extends CommitOptions {
  /** Counts the conflicts dealt with. */
  onProgress?(done: number): void;
}

const CONFLICTS_AT_ONCE = 500;
/** The checks of these read other records, so each such change is stored before the next is checked. */
const SHARED_FIELDS = ['deleted', 'name', 'tagNo', 'rfidUid', 'areaId', 'lotId'];

/** The actions that settle one conflict. Each is stored before the next is planned, and only the first can be refused. */
async function* settling(tx: Transaction, conflict: Conflict, status: Settlement): AsyncGenerator<Edit[][]> {
  if (conflict.status === status) return;
  if (conflict.status !== 'open')
    throw new Refusal([{ code: 'already-settled', message: t('changes.alreadySettled') }]);
  const { entity, entityId, loser } = conflict;
  const current: Envelope = await requireRecord(tx.db, entity, entityId);
  const fields = disputedFields(conflict, current).filter((field) => !agreeOn([field], current, loser));
  const { deleted, ...chosen } = valuesIn(status === 'restored' ? loser : current, fields);
  const values = status === 'restored' ? chosen : {};
  const closing = isCrossedDeletion(conflict) ? [] : [edited('conflict', conflict, { status })];

  if (deleted) yield* planDeletion(tx, entity, current, closing);
  else if (deleted === false) yield [[...closing, ...(await planReturn(tx, entity, current, values))]];
  else yield [[...closing, ...(await planRestore(tx, entity, current, values))]];
}

/** Settles all one way, through the same checks as an edit. One that is refused holds up no other. */
export function settleConflicts(
  register: Register,
  ids: readonly string[],
  status: Settlement,
  { onProgress, ...options }: SettleOptions = {},
): Promise<Settled> {
  return register.write(async (tx) => {
    await requireAction(tx.db, 'settle-conflict');
    const crossed = ids.some((id) => isCrossedDeletion({ id })) ? await listCrossedDeletions(tx.db) : [];
    const outcome: Settled = { settled: 0, refused: [] };

    async function* orRefused(conflict: Conflict): AsyncGenerator<Edit[][]> {
      try {
        yield* settling(tx, conflict, status);
        outcome.settled += 1;
      } catch (refusal) {
        if (!(refusal instanceof Refusal)) throw refusal;
        const label = await recordLabel(tx.db, { entity: conflict.entity, payload: conflict.loser } as TypedRecord);
        outcome.refused.push({ id: conflict.id, label, refusal });
      }
    }

    async function* steps(): AsyncGenerator<Edit[][]> {
      let done = 0;
      for (const some of chunks([...new Set(ids)], CONFLICTS_AT_ONCE)) {
        const found = byId([...crossed, ...(await findRecords(tx.db, 'conflict', 'id', some))]);
        const together = new Map<string, Edit[][]>();
        const alone: Conflict[] = [];
        for (const conflict of some.flatMap((id) => found.get(id) ?? [])) {
          const { entityId, fields = SHARED_FIELDS } = conflict;
          if (together.has(entityId) || fields.some((field) => SHARED_FIELDS.includes(field))) alone.push(conflict);
          else for await (const actions of orRefused(conflict)) together.set(entityId, actions);
        }
        yield [...together.values()].flat();
        for (const conflict of alone) yield* orRefused(conflict);
        onProgress?.((done += some.length));
      }
    }

    await commitInSteps(tx, steps(), options);
    return outcome;
  });
}

async function settleOne(register: Register, id: string, status: Settlement, options?: CommitOptions): Promise<void> {
  const [refused] = (await settleConflicts(register, [id], status, options)).refused;
  if (refused) throw refused.refusal;
}

export function keepCurrent(register: Register, conflictId: string, options?: CommitOptions): Promise<void> {
  return settleOne(register, conflictId, 'kept', options);
}

/** Saves the values that lost as a new edit, so those that they replace stay in the history. */
export function restoreOther(register: Register, conflictId: string, options?: CommitOptions): Promise<void> {
  return settleOne(register, conflictId, 'restored', options);
}

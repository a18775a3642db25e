import { missedVisitSchema, parseOrRefuse, type MissedVisit } from '@hei/shared';
import type { Register, Transaction } from '../register';
import { commit } from '../store/commit';
import { created, type Edit } from '../store/edits';
import { requireRecord } from '../store/read-records';

export type NoAccessInput = Pick<MissedVisit, 'equipmentId' | 'reason' | 'note'>;

const inputSchema = missedVisitSchema.pick({ equipmentId: true, reason: true, note: true });

async function planNoAccess(tx: Transaction, input: NoAccessInput): Promise<Edit> {
  const { equipmentId, reason, note } = parseOrRefuse(inputSchema, input);
  await requireRecord(tx.db, 'equipment', equipmentId);
  const when = { on: tx.today, orderAt: tx.orderAt };
  return created('missedVisit', tx.newId(), { equipmentId, reason, note: note || undefined, ...when });
}

/** Records that an item could not be inspected. It stays due. */
export function recordNoAccess(register: Register, input: NoAccessInput): Promise<void> {
  return register.write(async (tx) => {
    await commit(tx, [[await planNoAccess(tx, input)]]);
  });
}

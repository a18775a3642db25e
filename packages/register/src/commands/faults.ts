import { explanationSchema, parseOrRefuse, Refusal, t } from '@hei/shared';
import type { Register } from '../register';
import { commit } from '../store/commit';
import { edited } from '../store/edits';
import { requireRecord } from '../store/read-records';

/** Closing a fault is not an inspection: it moves no date but the one that the fault was holding. */
export function closeFault(register: Register, id: string, note: string): Promise<void> {
  return register.write(async (tx) => {
    const rectification = parseOrRefuse(explanationSchema, note);
    const fault = await requireRecord(tx.db, 'fault', id);
    if (fault.status === 'closed') {
      if (fault.rectification === rectification) return;
      throw new Refusal([{ code: 'already-closed', message: t('refusals.alreadyClosed') }]);
    }
    const closing = {
      closedAt: new Date(tx.now).toISOString(),
      closedOn: tx.today,
      closedBy: tx.author,
      rectification,
    };
    await commit(tx, [[edited('fault', fault, { status: 'closed', ...closing })]]);
  });
}

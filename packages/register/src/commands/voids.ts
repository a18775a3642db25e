import {
  assessRisk,
  enteredInspectionSource,
  explanationSchema,
  parseOrRefuse,
  withLastDetailed,
  type Inspection,
} from '@hei/shared';
import { planFaultsOfVoid } from '../faults/fault-edits';
import type { Register, Transaction } from '../register';
import { loadItemFacts, type ItemFacts } from '../schedule/load-facts';
import { requireInspection } from '../schedule/load-histories';
import { commit, type CommitOptions } from '../store/commit';
import { edited, type Edit } from '../store/edits';
import { requireRecord } from '../store/read-records';

export interface VoidOptions extends CommitOptions {
  /** Otherwise its faults stay open, and its failure goes on failing its cycle. */
  withdrawFaults?: boolean;
}

type Voiding = Omit<NonNullable<Inspection['voided']>, 'at' | 'by'>;

/** Voids one of `facts.inspections`. A date kept on the item is cleared, which the item's own history records. */
export function voidEdit(tx: Transaction, facts: ItemFacts, id: string, voiding: Voiding): Edit {
  const { equipment, recorded, factors, surroundings, lot } = facts;
  const field = enteredInspectionSource(id)?.field;
  if (field === 'enteredDetailedAt') return edited('equipment', equipment, withLastDetailed(equipment, undefined));
  if (field) return edited('equipment', equipment, { [field]: undefined });

  const { intervalMonths } = assessRisk(factors, surroundings, lot?.intervalMonths);
  const voided = { at: new Date(tx.now).toISOString(), by: tx.author, intervalMonths, ...voiding };
  return edited('inspection', recorded.find((made) => made.id === id) as Inspection, { voided });
}

/** It stays in the history and no longer counts, and each later inspection of the item is judged again. */
export function voidInspection(register: Register, id: string, why: string, options: VoidOptions = {}): Promise<void> {
  return register.write(async (tx) => {
    const { withdrawFaults: withdraw = false, ...answers } = options;
    const reason = parseOrRefuse(explanationSchema, why);
    const inspection = await requireInspection(tx.db, id);
    if (inspection.voided) return;
    const facts = await loadItemFacts(tx.db, await requireRecord(tx.db, 'equipment', inspection.equipmentId));
    const isUnitReplaced = facts.installations
      .slice(inspection.installation)
      .some(({ kind }) => kind === 'replacement');
    const faultEdits = await planFaultsOfVoid(tx, inspection, { withdraw, reason, isUnitReplaced });
    await commit(tx, [[voidEdit(tx, facts, id, { reason, keptFaults: !withdraw }), ...faultEdits]], {
      ...answers,
      reason,
    });
  });
}

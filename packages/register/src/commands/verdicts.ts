import {
  assessSuitability,
  parseOrRefuse,
  Refusal,
  t,
  verdictBasis,
  verdictInputSchema,
  type VerdictInput,
} from '@hei/shared';
import type { Register } from '../register';
import { commit, type CommitOptions } from '../store/commit';
import { edited } from '../store/edits';
import { requireLive, requireRecord } from '../store/read-records';

/** An engineer's verdict on the nameplate and area as they saw them, which `input.basis` stands for. */
export function recordVerdict(
  register: Register,
  id: string,
  input: VerdictInput,
  options?: CommitOptions,
): Promise<void> {
  return register.write(async (tx) => {
    const { likelihood, consequence, ...given } = parseOrRefuse(verdictInputSchema, input);
    const equipment = await requireLive(tx.db, 'equipment', id);
    const area = await requireRecord(tx.db, 'area', equipment.areaId);
    if (given.basis !== verdictBasis(equipment, area))
      throw new Refusal([{ code: 'changed-meanwhile', message: t('suitability.verdict.changedMeanwhile') }]);

    const fields = {
      verdict: { ...given, by: tx.author, at: new Date(tx.now).toISOString() },
      toAssess: undefined,
      likelihood: likelihood ?? equipment.likelihood,
      consequence: consequence ?? equipment.consequence,
    };
    const { status, reasons } = assessSuitability({ ...equipment, ...fields }, area);
    if (status !== given.status) {
      const message = t('suitability.verdict.cannotOverrule', { reasons: reasons.join(' ') });
      throw new Refusal([{ code: 'unsuitable', field: 'status', message }]);
    }
    await commit(tx, [[edited('equipment', equipment, fields)]], options);
  });
}

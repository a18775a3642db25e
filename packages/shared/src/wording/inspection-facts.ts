import type { Remark } from '../checklists';
import { t } from '../i18n';
import { withCorrectedIds } from '../rules/corrections';
import { enteredInspectionSource } from '../rules/entered-dates';
import type { JudgedInspection } from '../rules/judging';

/** A date typed on the item says nothing of the result, and nor does a correction of one. */
export function isBareDate(id: string, all: readonly JudgedInspection[]): boolean {
  return withCorrectedIds(id, all).some(enteredInspectionSource);
}

/** How a check came by its answer, where that is worth saying. */
export function answerAside({
  withTheRest,
  notApplicable,
  severityReason,
}: Remark & { withTheRest?: boolean }): string | undefined {
  return withTheRest
    ? t('inspection.record.withTheRest')
    : (notApplicable ?? (severityReason && t('inspection.record.severityReason', { severityReason })));
}

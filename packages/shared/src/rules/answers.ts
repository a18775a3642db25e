import type { Check } from '../checklists/check.types';
import { t } from '../i18n';
import type { InspectionInput } from '../types/inputs.types';
import type { Problem } from '../utils/refusal';

export function answerProblems(checks: readonly Check[], answers: InspectionInput['answers']): Problem[] {
  const given = checks.map((check) => answers[check.id]?.answer);
  const count = given.filter((answer) => answer === undefined).length;
  if (count > 0) return [{ code: 'unanswered', field: 'answers', message: t('refusals.unanswered', { count }) }];

  // Lowering the grade hides checks. A defect that was already seen must not vanish with them.
  const asked = new Set(checks.map((check) => check.id));
  if (Object.entries(answers).some(([id, { answer }]) => answer === 'fail' && !asked.has(id))) {
    return [{ code: 'hidden-fail', field: 'grade', message: t('refusals.hiddenFail') }];
  }
  if (given.every((answer) => answer === 'na')) {
    return [{ code: 'all-na', field: 'answers', message: t('refusals.allNotApplicable') }];
  }
  return [];
}

import type { Check, InspectionInput, Problem } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, ProblemsCallout, ProgressBar } from '../../../components';

interface Props {
  checks: readonly Check[];
  answers: InspectionInput['answers'];
  problems: Problem[];
  isUnsaved: boolean;
  busy: boolean;
  onJump(checkId: string): void;
  onSubmit(): void;
}

export function FormFooter({ checks, answers, problems, isUnsaved, busy, onJump, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const given = checks.map((check) => answers[check.id]?.answer);
  const progress = {
    total: checks.length,
    done: given.filter(Boolean).length,
    failed: given.filter((answer) => answer === 'fail').length,
  };
  const nextIndex = given.indexOf(undefined);
  const next = checks[nextIndex];
  return (
    <>
      <ProblemsCallout problems={problems} />
      {isUnsaved && problems.length === 0 && (
        <Callout alert tone="warning" message={t('inspection.form.draftFailed')} />
      )}
      <ProgressBar
        label={t(progress.failed > 0 ? 'inspection.form.progressWithFails' : 'inspection.form.progress', progress)}
        done={progress.done}
        total={progress.total}
        testID="inspection-progress"
      />
      {next ? (
        <Button
          variant="outlined"
          label={t('inspection.form.next', { number: nextIndex + 1 })}
          testID="next-check"
          onPress={() => onJump(next.id)}
        />
      ) : (
        <Button
          icon="checkmark"
          label={t('inspection.form.submit')}
          busy={busy}
          testID="submit-inspection"
          onPress={onSubmit}
        />
      )}
    </>
  );
}

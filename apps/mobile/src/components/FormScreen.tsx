import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormStatus } from '../hooks/useForm';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { Button } from './Button';
import { ProblemsCallout } from './Callout';
import { RevealContext, useReveal } from './fields/reveal-error';
import { Screen, type ScreenProps } from './Screen';
import { Text } from './Text';

interface Props extends Omit<ScreenProps, 'footer'> {
  form: FormStatus;
  submitLabel?: string;
}

/** A screen with Save in its footer, which says why a save was stopped and asks before changes are lost. */
export function FormScreen({ form, submitLabel, ...screen }: Props): ReactElement {
  const { t } = useTranslation();
  useLeaveGuard(form.hasUnsavedChanges);
  const { scrollRef, reveal } = useReveal(form.failures);
  const atFields = form.problems.filter((problem) => !form.generalProblems.includes(problem));
  const fieldCount = new Set(atFields.map((problem) => problem.field)).size;
  return (
    <RevealContext value={reveal}>
      <Screen
        scrollRef={scrollRef}
        {...screen}
        footer={
          <>
            <ProblemsCallout problems={form.generalProblems} />
            {fieldCount > 0 && (
              <Text role="alert" variant="label" tone="fail" testID="form-summary">
                {t('common.fixFields', { count: fieldCount })}
              </Text>
            )}
            <Button label={submitLabel ?? t('common.save')} busy={form.pending} testID="save" onPress={form.submit} />
          </>
        }
      />
    </RevealContext>
  );
}

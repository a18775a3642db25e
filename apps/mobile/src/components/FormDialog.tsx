import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormStatus } from '../hooks/useForm';
import { useGuardedDismiss, useLeaveGuard } from '../hooks/useLeaveGuard';
import type { Tone } from '../theme';
import { Button } from './Button';
import { ProblemsCallout } from './Callout';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  form: FormStatus;
  submitLabel?: string;
  tone?: Tone;
  onDismiss(): void;
  children: ReactNode;
  submitTestID?: string;
}

/** A short form in a dialog, which asks before what was entered is lost. */
export function FormDialog({
  title,
  form,
  submitLabel,
  tone,
  onDismiss,
  children,
  submitTestID = 'save-note',
}: Props): ReactElement {
  const { t } = useTranslation();
  const cancel = useGuardedDismiss(form, onDismiss);
  useLeaveGuard(form.hasUnsavedChanges);

  return (
    <Dialog
      large
      title={title}
      onDismiss={cancel}
      actions={
        <>
          <Button variant="plain" label={t('common.cancel')} onPress={cancel} />
          <Button
            tone={tone}
            label={submitLabel ?? t('common.save')}
            busy={form.pending}
            testID={submitTestID}
            onPress={form.submit}
          />
        </>
      }
    >
      <ProblemsCallout problems={form.generalProblems} />
      {children}
    </Dialog>
  );
}

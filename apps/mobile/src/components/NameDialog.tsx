import { setAuthor } from '@hei/register';
import { personNameSchema } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useForm } from '../hooks/useForm';
import { useGuardedDismiss } from '../hooks/useLeaveGuard';
import { Button } from './Button';
import { ProblemsCallout } from './Callout';
import { Dialog } from './Dialog';
import { TextField } from './fields/TextField';

const schema = z.object({ inspector: personNameSchema });

interface Props {
  title: string;
  name: string;
  saveLabel: string;
  onSaved(): void;
  onDismiss(): void;
}

/** Sets the name that goes on this device's inspections and changes. */
export function NameDialog({ title, name, saveLabel, onSaved, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { inspector: name },
    schema,
    save: (register, { inspector }) => setAuthor(register, inspector),
    onSaved,
  });
  const cancel = useGuardedDismiss(form, onDismiss);
  return (
    <Dialog
      title={title}
      onDismiss={cancel}
      actions={
        <>
          <Button variant="plain" label={t('common.cancel')} onPress={cancel} />
          <Button label={saveLabel} busy={form.pending} testID="save-name" onPress={form.submit} />
        </>
      }
    >
      <TextField
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        label={t('inspection.yourName')}
        hint={t('inspection.nameHint')}
        onSubmitEditing={form.submit}
        {...form.field('inspector')}
      />
      <ProblemsCallout problems={form.generalProblems} />
    </Dialog>
  );
}

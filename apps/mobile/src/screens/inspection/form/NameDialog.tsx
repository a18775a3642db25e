import { setAuthor } from '@hei/register';
import { personNameSchema } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Dialog, ProblemsCallout, TextField } from '../../../components';
import { useForm } from '../../../hooks/useForm';

const schema = z.object({ inspector: personNameSchema });

interface Props {
  name: string;
  saveLabel: string;
  onSaved(): void;
  onDismiss(): void;
}

export function NameDialog({ name, saveLabel, onSaved, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { inspector: name },
    schema,
    save: (register, { inspector }) => setAuthor(register, inspector),
    onSaved,
  });
  return (
    <Dialog
      title={t('inspection.form.askName')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="plain" label={t('common.cancel')} onPress={onDismiss} />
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

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getAuthor, setAuthor } from '@hei/register';
import { personNameSchema } from '@hei/shared';
import { Button, Dialog, LinkRow, ProblemsCallout, TextField } from '../../components';
import { useForm } from '../../hooks/useForm';
import { useMode } from '../../hooks/useMode';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';

const schema = z.object({ name: personNameSchema });

/** In Synchronised mode the name is the signed-in person's, and cannot be changed here. */
export function NameRow(): ReactElement {
  const { t } = useTranslation();
  const isOwn = useMode().mode !== 'sync';
  const { data: name } = useRegisterQuery(getAuthor);
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <LinkRow
        icon="person-outline"
        title={t(isOwn ? 'settings.name' : 'settings.signedInAs')}
        subtitle={name === '' ? t('settings.noName') : name}
        testID="settings-name"
        onPress={isOwn ? () => setEditing(true) : undefined}
      />
      {isEditing && <NameDialog name={name ?? ''} onClose={() => setEditing(false)} />}
    </>
  );
}

function NameDialog({ name, onClose }: { name: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { name },
    schema,
    save: (register, input) => setAuthor(register, input.name),
    onSaved: onClose,
  });
  return (
    <Dialog
      title={t('settings.name')}
      onDismiss={onClose}
      actions={
        <>
          <Button variant="outlined" label={t('common.cancel')} onPress={onClose} />
          <Button label={t('common.save')} busy={form.pending} testID="save" onPress={form.submit} />
        </>
      }
    >
      <TextField
        autoFocus
        label={t('settings.nameLabel')}
        hint={t('settings.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('name')}
        onSubmitEditing={form.submit}
      />
      <ProblemsCallout problems={form.generalProblems} />
    </Dialog>
  );
}

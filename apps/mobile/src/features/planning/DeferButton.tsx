import { deferInspections } from '@hei/register';
import { deferralInputSchema, t, type Day, type DeferralInput } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { Button, DateField, Text, TextField } from '../../components';
import { FormDialog } from '../../components/FormDialog';
import { useSignedForm } from '../people/useSignedForm';

interface Props {
  ids: readonly string[];
  /** The deferral that this one follows, whose words it starts with. */
  previous?: DeferralInput;
  onDone?(): void;
}

function DeferDialog({ ids, previous, onDone, onClose }: Props & { onClose(): void }): ReactElement {
  const form = useSignedForm({
    initialValues: {
      reason: previous?.reason ?? '',
      precautions: previous?.precautions ?? '',
      until: undefined as Day | undefined,
    },
    schema: deferralInputSchema,
    save: (register, input) => deferInspections(register, ids, input),
    onSaved() {
      onClose();
      onDone?.();
    },
  });
  return (
    <FormDialog title={t('deferrals.title', { count: ids.length })} form={form} onDismiss={onClose}>
      <Text tone="secondary">{t('deferrals.effect')}</Text>
      <TextField multiline label={t('deferrals.reason')} {...form.field('reason')} />
      <TextField multiline label={t('deferrals.precautions')} {...form.field('precautions')} />
      <DateField label={t('deferrals.until')} {...form.field('until')} />
      {form.nameField}
    </FormDialog>
  );
}

export function DeferButton(props: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        needs="defer-inspection"
        icon="hourglass-outline"
        label={t(props.previous ? 'deferrals.again' : 'deferrals.action')}
        testID="defer"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeferDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

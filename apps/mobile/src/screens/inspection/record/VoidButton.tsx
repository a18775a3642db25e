import { voidInspection, type InspectionDetail } from '@hei/register';
import { explanationSchema, t } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button, ChoiceField, Text, TextField } from '../../../components';
import { FormDialog } from '../../../components/FormDialog';
import { useSignedForm } from '../../../features/people/useSignedForm';
import { showToast } from '../../../platform/toast';

const schema = z.object({ note: explanationSchema, withdrawFaults: z.boolean(t('validation.choose')) });
const FAULT_OPTIONS = [
  { value: true, label: t('inspection.void.withdraw') },
  { value: false, label: t('inspection.void.keepFaults') },
];

function VoidDialog({
  detail: { inspection, faults },
  onClose,
}: {
  detail: InspectionDetail;
  onClose(): void;
}): ReactElement {
  const count = faults.raised.length + faults.confirmed.length;
  const form = useSignedForm({
    initialValues: { note: '', withdrawFaults: count > 0 ? undefined : (true as boolean) },
    schema,
    save: (register, { note, withdrawFaults }, options) =>
      voidInspection(register, inspection.id, note, { ...options, withdrawFaults }),
    onSaved() {
      showToast(t('inspection.void.done'));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t('inspection.void.action')}
      submitLabel={t('inspection.void.confirm')}
      tone="fail"
      form={form}
      onDismiss={onClose}
    >
      <Text>{t('inspection.void.explanation')}</Text>
      {count > 0 && (
        <ChoiceField
          label={t('inspection.void.faults', { count })}
          hint={t('inspection.void.faultsHint')}
          options={FAULT_OPTIONS}
          minWidth={240}
          {...form.field('withdrawFaults')}
        />
      )}
      <TextField multiline label={t('inspection.void.reason')} {...form.field('note')} />
      {form.nameField}
    </FormDialog>
  );
}

export function VoidButton({ detail }: { detail: InspectionDetail }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {!detail.inspection.voided && (
        <Button
          needs="void-inspection"
          variant="plain"
          tone="fail"
          label={t('inspection.void.action')}
          testID="void"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <VoidDialog detail={detail} onClose={() => setIsOpen(false)} />}
    </>
  );
}

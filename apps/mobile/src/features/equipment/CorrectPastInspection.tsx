import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { correctPastInspection } from '@hei/register';
import { explanationSchema, pastInspectionInputSchema, type Day, type Inspection } from '@hei/shared';
import { Button, ChoiceField, DateField, Text, TextField } from '../../components';
import { FormDialog } from '../../components/FormDialog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { showToast } from '../../platform/toast';
import { GRADE_OPTIONS } from '../inspection/options';
import { useSignedForm } from '../people/useSignedForm';

const schema = pastInspectionInputSchema
  .pick({ day: true, grade: true, inspector: true })
  .extend({ why: explanationSchema });

function CorrectionDialog({ inspection, onClose }: { inspection: Inspection; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { id, performedOn, grade, inspector } = inspection;
  const form = useSignedForm({
    initialValues: { day: performedOn as Day | undefined, grade, inspector, why: '' },
    schema,
    save: (register, { why, ...patch }, options) => correctPastInspection(register, id, patch, why, options),
    onSaved(inspectionId) {
      showToast(t('equipment.correction.saved'));
      onClose();
      navigation.replace('Inspection', { inspectionId });
    },
  });

  return (
    <FormDialog title={t('equipment.correction.title')} form={form} onDismiss={onClose}>
      <Text tone="secondary">{t('equipment.correction.message')}</Text>
      <DateField label={t('equipment.correction.day')} max={today} {...form.field('day')} />
      <ChoiceField label={t('equipment.correction.grade')} options={GRADE_OPTIONS} {...form.field('grade')} />
      <TextField optional label={t('equipment.correction.inspector')} {...form.field('inspector')} />
      <TextField label={t('reasons.label')} hint={t('reasons.hint')} {...form.field('why')} />
      {form.nameField}
    </FormDialog>
  );
}

/** Offered only on a past inspection that still stands. */
export function CorrectPastInspection({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {inspection.past && !inspection.voided && (
        <Button
          variant="outlined"
          icon="create-outline"
          label={t('equipment.correction.open')}
          needs="enter-past-inspection"
          testID="correct-inspection"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <CorrectionDialog inspection={inspection} onClose={() => setIsOpen(false)} />}
    </>
  );
}

import { actOnFault } from '@hei/register';
import { t, whatHappened, whoAndWhen, type FaultAction, type TrackedFault } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button, Callout, Card, ChoiceField, ProblemsCallout, Text, TextField, type Option } from '../../components';
import { Allowed } from '../../features/people/Allowed';
import { useSignedForm } from '../../features/people/useSignedForm';
import { CameraAccess, PhotosField } from '../../features/photos/Photos';
import { usePhotoSource } from '../../features/photos/usePhotoSource';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { showToast } from '../../platform/toast';

type Recheck = 'pass' | 'fail' | 'later';

const ANSWERS: Option<Recheck>[] = [
  { value: 'pass', label: t('terms.answer.pass'), tone: 'pass' },
  { value: 'fail', label: t('terms.answer.fail'), tone: 'fail' },
];
const LATER: Option<Recheck> = { value: 'later', label: t('faults.repair.later') };

function RepairForm({ fault, onSaved }: { fault: TrackedFault; onSaved(): void }): ReactElement | null {
  const source = usePhotoSource();
  const form = useSignedForm({
    initialValues: { note: '', photos: [] as string[], recheck: undefined as Recheck | undefined },
    schema: z.custom<FaultAction & { recheck?: Recheck }>(),
    toInput: (values) => ({ ...values, does: values.recheck === 'later' ? 'repair' : 'close' }),
    async save(register, action) {
      await actOnFault(register, fault.id, action);
      return action.recheck ?? 'pass';
    },
    onSaved(recheck) {
      showToast(t(`faults.repair.saved.${recheck}`));
      onSaved();
    },
  });
  useLeaveGuard(form.hasUnsavedChanges);
  // What is being typed stays, even if a sync has just closed the fault.
  if (fault.ending && !form.hasUnsavedChanges) return null;

  const { repair } = fault;
  const { recheck } = form.values;
  const question = (repair || recheck || fault.severity === 'high') && (
    <ChoiceField
      label={`${t('faults.repair.recheck')}: ${fault.checkId ? fault.description : t('faults.repair.defectGone')}`}
      options={repair ? ANSWERS : [...ANSWERS, LATER]}
      {...form.field('recheck')}
    />
  );
  return (
    <Card title={t(repair ? 'faults.state.repaired' : 'faults.repair.title')} testID="repair-card">
      {repair && (
        <Callout title={whatHappened({ ...repair, kind: 'repaired' })} message={repair.note}>
          <Text variant="caption" tone="secondary">
            {whoAndWhen(repair)}
          </Text>
        </Callout>
      )}
      <Allowed to={repair ? 'recheck-fault' : 'repair-fault'}>
        <CameraAccess source={source} />
        {repair && question}
        <TextField
          multiline
          optional={repair && recheck !== 'fail'}
          label={t(repair ? 'faults.repair.note' : 'faults.field.rectification')}
          hint={repair ? undefined : t('faults.repair.hint')}
          {...form.field('note')}
        />
        <PhotosField capture={source.capture} {...form.field('photos')} />
        {!repair && question}
        {form.nameField}
        <ProblemsCallout problems={form.generalProblems} />
        <Button
          label={t(`faults.repair.submit.${recheck ?? 'pass'}`)}
          busy={form.pending}
          testID="save-note"
          onPress={form.submit}
        />
      </Allowed>
    </Card>
  );
}

/** The way to closure: the repair and its re-check, together or one after the other. */
export function RepairCard({ fault }: { fault: TrackedFault }): ReactElement {
  const [saves, setSaves] = useState(0);
  return <RepairForm key={saves} fault={fault} onSaved={() => setSaves(saves + 1)} />;
}

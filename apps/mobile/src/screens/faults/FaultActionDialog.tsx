import { actOnFault, actOnFaults, listFaultChoices } from '@hei/register';
import {
  faultActionSchema,
  nameKey,
  SAFEGUARDS,
  searchKey,
  t,
  type Day,
  type FaultAction,
  type TrackedFault,
} from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { Button, ChoiceField, DateField, ProgressBar, Row, Text, TextField } from '../../components';
import { SEVERITY_OPTIONS } from '../../features/inspection/options';
import { FormDialog } from '../../components/FormDialog';
import { useSignedForm } from '../../features/people/useSignedForm';
import { CameraAccess, PhotosField } from '../../features/photos/Photos';
import { usePhotoSource } from '../../features/photos/usePhotoSource';
import { useWhyNot } from '../../hooks/useCan';
import type { FieldBinding } from '../../hooks/useForm';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { showToast } from '../../platform/toast';

/** Repairing and closing have a card of their own. */
export type DialogAction = Exclude<FaultAction['does'], 'repair' | 'close'>;

const WITH_PHOTOS: DialogAction[] = ['comment', 'make-safe', 'reopen'];
const OWNERS_OFFERED = 4;
const SAFEGUARD_OPTIONS = SAFEGUARDS.map((value) => ({ value, label: t(`faults.safeguard.${value}`) }));

/** Offers the owners already in use, so that one crew is not spelt three ways. */
function OwnerField(binding: FieldBinding<string> & { onSubmitEditing(): void }): ReactElement {
  const { value, onChange } = binding;
  const offered = (useRegisterQuery(listFaultChoices).data?.owners ?? [])
    .filter((owner) => searchKey(owner).includes(searchKey(value)) && nameKey(owner) !== nameKey(value))
    .slice(0, OWNERS_OFFERED);
  return (
    <>
      <TextField autoFocus selectTextOnFocus autoCapitalize="words" label={t('faults.field.owner')} {...binding} />
      {offered.length > 0 && (
        <Row>
          {offered.map((owner) => (
            <Button key={owner} variant="outlined" tone="neutral" label={owner} onPress={() => onChange(owner)} />
          ))}
        </Row>
      )}
    </>
  );
}

interface Props {
  does: DialogAction;
  /** One fault, or the ids of many. */
  target: TrackedFault | string[];
  onClose(isSaved: boolean): void;
}

export function FaultActionDialog({ does, target, onClose }: Props): ReactElement {
  const source = usePhotoSource();
  const whyNotLower = useWhyNot('lower-severity');
  const [done, setDone] = useState(0);
  const fault = Array.isArray(target) ? undefined : target;
  const form = useSignedForm({
    initialValues: {
      does,
      owner: fault?.owner ?? '',
      workOrder: fault?.workOrder ?? '',
      safeguard: undefined as (typeof SAFEGUARDS)[number] | undefined,
      severity: fault?.severity,
      fixBy: undefined as Day | undefined,
      note: '',
      photos: [] as string[],
    },
    schema: faultActionSchema,
    async save(register, action) {
      if (Array.isArray(target)) return actOnFaults(register, target, action, setDone);
      await actOnFault(register, target.id, action);
      return 1;
    },
    onSaved(count) {
      showToast(t('faults.updated', { count }));
      onClose(true);
    },
  });

  const label = t(`faults.action.${does}.label`);
  return (
    <FormDialog
      title={Array.isArray(target) ? `${label}: ${t('faults.count', { count: target.length })}` : label}
      form={form}
      onDismiss={() => onClose(false)}
      submitTestID="fault-dialog-save"
    >
      <Text tone="secondary">{t(`faults.actionHint.${does}`)}</Text>
      {does === 'assign' && <OwnerField onSubmitEditing={form.submit} {...form.field('owner')} />}
      {does === 'work-order' && (
        <TextField
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('faults.field.workOrder')}
          onSubmitEditing={form.submit}
          {...form.field('workOrder')}
        />
      )}
      {does === 'make-safe' && (
        <ChoiceField label={t('faults.safeguard.label')} options={SAFEGUARD_OPTIONS} {...form.field('safeguard')} />
      )}
      {does === 'regrade' && (
        <ChoiceField
          label={t('faults.field.severity')}
          hint={whyNotLower}
          options={SEVERITY_OPTIONS}
          {...form.field('severity')}
        />
      )}
      {does === 'extend' && <DateField label={t('faults.newDeadline')} {...form.field('fixBy')} />}
      <TextField
        multiline
        optional={does === 'assign' || does === 'work-order'}
        label={t(`faults.action.${does}.note`)}
        {...form.field('note')}
        testID="field-reason"
      />
      {WITH_PHOTOS.includes(does) && (
        <>
          <CameraAccess source={source} />
          <PhotosField capture={source.capture} {...form.field('photos')} testID="dialog-photo" />
        </>
      )}
      {form.nameField}
      {form.pending && done > 0 && done < 1 && <ProgressBar label={t('faults.saving')} done={done} total={1} />}
    </FormDialog>
  );
}

import { getInspectionForm, raiseFault, type InspectionFormData } from '@hei/register';
import { defectOf, faultInputSchema, formChecks, t, type Severity } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import {
  Callout,
  Card,
  ChoiceField,
  dotted,
  DropdownField,
  FormScreen,
  QueryScreen,
  TextField,
} from '../../components';
import { SEVERITY_OPTIONS } from '../../features/inspection/options';
import { useSignedForm } from '../../features/people/useSignedForm';
import { CameraAccess, PhotosField } from '../../features/photos/Photos';
import { usePhotoSource } from '../../features/photos/usePhotoSource';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegister } from '../../hooks/useRegister';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { showToast } from '../../platform/toast';

/** No check has this id, so the command takes the typed defect. */
const OTHER = 'other';

const schema = faultInputSchema.extend({ checkId: z.string(t('validation.choose')) });

function RaiseFaultForm({ detail, inspected }: InspectionFormData): ReactElement {
  const { equipment, openFaults } = detail;
  const navigation = useAppNavigation();
  const source = usePhotoSource();
  const [id] = useState(useRegister().newId);
  const checks = formChecks(inspected, 'detailed').asked.filter(({ notApplicable }) => !notApplicable);
  const form = useSignedForm({
    initialValues: {
      checkId: undefined as string | undefined,
      defect: '',
      severity: undefined as Severity | undefined,
      note: '',
      photos: [] as string[],
    },
    schema,
    toInput: (values) => ({ ...values, id, equipmentId: equipment.id }),
    async save(register, input) {
      return raiseFault(register, input);
    },
    onSaved(faultId) {
      showToast(t(faultId === id ? 'faults.raise.saved' : 'faults.raise.confirmed'));
      navigation.replace('Fault', { faultId });
    },
  });
  const { checkId, severity } = form.values;
  const hasTwin = checkId !== undefined && openFaults.some((fault) => fault.checkId === checkId && fault.id !== id);

  return (
    <FormScreen
      form={form}
      title={t('faults.raise.title')}
      subtitle={dotted(equipment.tagNo, equipment.description)}
      submitLabel={t(hasTwin ? 'common.save' : 'faults.raise.title')}
      testID="raise-fault-screen"
    >
      <CameraAccess source={source} />
      <Card>
        <DropdownField
          label={t('faults.raise.check')}
          options={[
            { value: OTHER, label: t('faults.raise.other') },
            ...checks.map((check) => ({ value: check.id, label: defectOf(check) })),
          ]}
          {...form.field('checkId')}
          onChange={(chosen) =>
            form.setValues({ checkId: chosen, severity: checks.find((check) => check.id === chosen)?.severity })
          }
        />
        {hasTwin && <Callout message={t('faults.raise.twin')} testID="already-open" />}
        {checkId === OTHER && <TextField label={t('faults.raise.defect')} {...form.field('defect')} />}
        <ChoiceField
          label={t('faults.field.severity')}
          hint={severity === 'high' ? t('faults.raise.high') : undefined}
          options={SEVERITY_OPTIONS}
          {...form.field('severity')}
        />
        <TextField multiline optional label={t('faults.field.note')} {...form.field('note')} />
        <PhotosField capture={source.capture} {...form.field('photos')} />
        {form.nameField}
      </Card>
    </FormScreen>
  );
}

export function RaiseFaultScreen({ route }: RouteProps<'RaiseFault'>): ReactElement {
  return (
    <QueryScreen title={t('faults.raise.title')} query={useRegisterQuery(getInspectionForm, route.params.equipmentId)}>
      {(data) => <RaiseFaultForm {...data} />}
    </QueryScreen>
  );
}

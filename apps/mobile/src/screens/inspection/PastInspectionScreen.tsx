import { enterPastInspection, getEquipmentDetail } from '@hei/register';
import { pastInspectionInputSchema, type Day, type Equipment, type Grade, type OtherDefect } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Card, ChoiceField, DateField, FormScreen, QueryScreen, TextField } from '../../components';
import { GRADE_OPTIONS } from '../../features/inspection/options';
import { useSignedForm } from '../../features/people/useSignedForm';
import { CameraAccess } from '../../features/photos/Photos';
import { usePhotoSource } from '../../features/photos/usePhotoSource';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { OtherDefects } from './form/OtherDefects';

function PastInspectionForm({ equipment }: { equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const photos = usePhotoSource();
  const form = useSignedForm({
    initialValues: {
      day: undefined as Day | undefined,
      grade: undefined as Grade | undefined,
      inspector: '',
      notes: '',
      defects: [] as Partial<OtherDefect>[],
    },
    schema: pastInspectionInputSchema,
    save: (register, input, options) => enterPastInspection(register, equipment.id, input, options),
    onSaved: (inspectionId) => navigation.replace('Inspection', { inspectionId, submitted: true }),
  });
  const defects = form.field('defects');
  return (
    <FormScreen
      title={t('fieldWork.past.title')}
      subtitle={equipment.tagNo}
      submitLabel={t(defects.value.length > 0 ? 'fieldWork.past.saveFailed' : 'fieldWork.past.savePassed')}
      form={{ ...form, pending: form.pending || photos.pending }}
    >
      <Callout message={t('fieldWork.past.effect')} />
      <Card>
        <DateField label={t('fieldWork.past.day')} {...form.field('day')} />
        <ChoiceField label={t('inspection.form.grade')} options={GRADE_OPTIONS} {...form.field('grade')} />
        <TextField
          optional
          label={t('inspection.inspector')}
          hint={t('fieldWork.past.inspectorHint')}
          {...form.field('inspector')}
        />
        <TextField
          optional
          multiline
          label={t('inspection.notes')}
          hint={t('fieldWork.past.notesHint')}
          {...form.field('notes')}
        />
        {form.nameField}
      </Card>
      <CameraAccess source={photos} />
      <OtherDefects
        defects={defects.value}
        photos={photos}
        addLabel={t('fieldWork.past.addDefect')}
        errorAt={(path) => form.problems.find(({ field }) => field === `defects.${path}`)?.message}
        onChange={defects.onChange}
      />
    </FormScreen>
  );
}

export function PastInspectionScreen({ route }: RouteProps<'PastInspection'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('fieldWork.past.title')}
      query={useRegisterQuery(getEquipmentDetail, route.params.equipmentId)}
    >
      {({ equipment }) => <PastInspectionForm equipment={equipment} />}
    </QueryScreen>
  );
}

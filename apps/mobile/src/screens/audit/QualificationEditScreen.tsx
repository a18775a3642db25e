import { addQualification, deleteQualification, getQualification, updateQualification } from '@hei/register';
import { changedFields, qualificationInputSchema, t, type Qualification, type QualificationInput } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import {
  Card,
  ChoiceField,
  Columns,
  DateField,
  EditHistory,
  FormScreen,
  QueryScreen,
  TextField,
} from '../../components';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { Caption } from '../../components/Text';
import { GRADE_OPTIONS } from '../../features/inspection/options';
import { useSignedForm } from '../../features/people/useSignedForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';

const BLANK: Partial<QualificationInput> = Object.fromEntries(
  Object.keys(qualificationInputSchema.shape).map((name) => [name, undefined]),
);

function QualificationForm({ stored, person }: { stored?: Qualification; person?: string }): ReactElement {
  const navigation = useAppNavigation();
  const [initialValues] = useState<Partial<QualificationInput>>({ ...BLANK, person, ...stored });
  const form = useSignedForm({
    initialValues,
    schema: qualificationInputSchema,
    async save(register, input) {
      await (stored
        ? updateQualification(register, stored.id, changedFields(initialValues, input))
        : addQualification(register, input));
    },
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen title={t(stored ? 'competence.edit' : 'competence.add')} form={form}>
      <Card>
        <TextField
          autoCapitalize="words"
          label={t('changes.field.person')}
          hint={t('competence.hint.person')}
          {...form.field('person')}
        />
        <TextField
          optional
          autoCapitalize="words"
          label={t('changes.field.otherNames')}
          hint={t('competence.hint.otherNames')}
          {...form.field('otherNames')}
        />
        <TextField optional label={t('changes.field.employer')} {...form.field('employer')} />
      </Card>
      <Card>
        <TextField
          label={t('changes.field.qualification')}
          hint={t('competence.hint.qualification')}
          {...form.field('qualification')}
        />
        <TextField optional autoCapitalize="characters" label={t('changes.field.number')} {...form.field('number')} />
        <TextField
          optional
          multiline
          label={t('changes.field.scope')}
          hint={t('competence.hint.scope')}
          {...form.field('scope')}
        />
        <ChoiceField label={t('changes.field.highestGrade')} options={GRADE_OPTIONS} {...form.field('highestGrade')} />
        <Columns>
          <DateField label={t('changes.field.validFrom')} {...form.field('validFrom')} />
          <DateField label={t('changes.field.expiresOn')} {...form.field('expiresOn')} />
        </Columns>
        <Caption>{t('competence.hint.expiresOn')}</Caption>
        {form.nameField}
      </Card>
      {stored && (
        <>
          <EditHistory record={stored} />
          <DeleteRecordButton
            title={t('competence.deleteTitle')}
            message={t('competence.deleteMessage')}
            testID="delete-qualification"
            onDelete={(register) => deleteQualification(register, stored.id)}
          />
        </>
      )}
    </FormScreen>
  );
}

export function QualificationEditScreen({ route }: RouteProps<'QualificationEdit'>): ReactElement {
  const { qualificationId, person } = route.params ?? {};
  const query = useRegisterQuery(getQualification, qualificationId ?? SKIP);
  if (!qualificationId) return <QualificationForm person={person} />;
  return (
    <QueryScreen title={t('competence.edit')} query={query}>
      {(stored) => <QualificationForm stored={stored} />}
    </QueryScreen>
  );
}

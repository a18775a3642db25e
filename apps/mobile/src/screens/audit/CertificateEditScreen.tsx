import { addCertificate, getCertificate, updateCertificate } from '@hei/register';
import { certificateInputSchema, changedFields, t, type Certificate, type CertificateInput } from '@hei/shared';
import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Card, FormScreen, QueryScreen, TextField } from '../../components';
import { useSignedForm } from '../../features/people/useSignedForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';

function CertificateForm({ stored, number }: { stored?: Certificate; number: string }): ReactElement {
  const navigation = useAppNavigation();
  const { issuer, product, specialConditions } = stored ?? {};
  const [initialValues] = useState<CertificateInput>({ number, issuer, product, specialConditions });
  const form = useSignedForm({
    initialValues,
    schema: certificateInputSchema,
    async save(register, input) {
      if (!stored) return addCertificate(register, input);
      await updateCertificate(register, stored.id, changedFields(initialValues, input));
      return stored.id;
    },
    onSaved: (certificateId) =>
      stored ? navigation.goBack() : navigation.dispatch(StackActions.replace('Certificate', { certificateId })),
  });
  return (
    <FormScreen title={t(stored ? 'certificates.edit' : 'certificates.add')} form={form}>
      <Card>
        <TextField
          autoCapitalize="none"
          autoCorrect={false}
          label={t('changes.field.number')}
          hint={t('certificates.numberHint')}
          {...form.field('number')}
        />
        <TextField optional label={t('changes.field.issuer')} {...form.field('issuer')} />
        <TextField optional label={t('changes.field.product')} {...form.field('product')} />
        <TextField
          optional
          multiline
          label={t('fields.label.specialConditions')}
          hint={t('fields.hint.specialConditions')}
          {...form.field('specialConditions')}
        />
        {form.nameField}
      </Card>
    </FormScreen>
  );
}

export function CertificateEditScreen({ route }: RouteProps<'CertificateEdit'>): ReactElement {
  const { certificateId, number = '' } = route.params ?? {};
  const query = useRegisterQuery(getCertificate, certificateId ?? SKIP);
  if (!certificateId) return <CertificateForm number={number} />;
  return (
    <QueryScreen title={t('certificates.edit')} query={query}>
      {(stored) => <CertificateForm stored={stored} number={stored.number} />}
    </QueryScreen>
  );
}

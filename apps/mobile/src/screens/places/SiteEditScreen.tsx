import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createSite, getSite, updateSite } from '@hei/register';
import { changedFields, siteInputSchema, type Site, type SiteInput } from '@hei/shared';
import { Card, FormScreen, QueryScreen, TextField } from '../../components';
import { FixDaysCard, fixDaysInput, fixDaysValues } from '../../features/faults/FixDaysCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { showToast } from '../../platform/toast';

function SiteForm({ site }: { site?: Site }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [initialValues] = useState({ name: site?.name ?? '', ...fixDaysValues(site) });
  const toInput = (values: typeof initialValues): SiteInput => ({ name: values.name, ...fixDaysInput(values) });
  const form = useForm({
    initialValues,
    schema: siteInputSchema,
    toInput,
    async save(register, input, options) {
      if (!site) return createSite(register, input);
      await updateSite(register, site.id, changedFields(toInput(initialValues), input), options);
      return site.id;
    },
    onSaved(siteId) {
      showToast(t('places.siteSaved'));
      if (site) navigation.goBack();
      else navigation.replace('Site', { siteId });
    },
  });
  return (
    <FormScreen form={form} title={t(site ? 'places.editSite' : 'places.newSite')} testID="site-edit-screen">
      <Card>
        <TextField
          label={t('changes.field.name')}
          autoFocus={!site}
          onSubmitEditing={form.submit}
          {...form.field('name')}
        />
      </Card>
      <FixDaysCard field={form.field} />
    </FormScreen>
  );
}

export function SiteEditScreen({ route }: RouteProps<'SiteEdit'>): ReactElement {
  const { t } = useTranslation();
  const siteId = route.params?.siteId;
  const query = useRegisterQuery(getSite, siteId ?? SKIP);
  if (!siteId) return <SiteForm />;
  return (
    <QueryScreen title={t('places.editSite')} query={query}>
      {(site) => <SiteForm site={site} />}
    </QueryScreen>
  );
}

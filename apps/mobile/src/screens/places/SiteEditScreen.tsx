import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createSite, getSite, updateSite } from '@hei/register';
import { changedFields, siteInputSchema, type Site } from '@hei/shared';
import { Card, FormScreen, QueryScreen, TextField } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { showToast } from '../../platform/toast';

function SiteForm({ site }: { site?: Site }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [initialValues] = useState({ name: site?.name ?? '' });
  const form = useForm({
    initialValues,
    schema: siteInputSchema,
    async save(register, input) {
      if (!site) return createSite(register, input);
      await updateSite(register, site.id, changedFields(initialValues, input));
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

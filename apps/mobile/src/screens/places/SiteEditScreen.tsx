import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createSite, getSite, updateSite } from '@hei/register';
import { changedFields, siteInputSchema, type Site, type SiteInput } from '@hei/shared';
import { Card, FormScreen, QueryScreen, TextField } from '../../components';
import { FIX_DAYS_FIELDS, FixDaysCard } from '../../features/faults/FixDaysCard';
import { PLANNING_FIELDS, SitePlanningCard } from '../../features/planning/SitePlanningCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { showToast } from '../../platform/toast';
import { SiteLogo } from '../../features/documents/SiteLogo';

const NUMBER_FIELDS = [...FIX_DAYS_FIELDS, ...PLANNING_FIELDS];
type NumberField = (typeof NUMBER_FIELDS)[number];

function eachNumber<Value>(valueOf: (name: NumberField) => Value): Record<NumberField, Value> {
  return Object.fromEntries(NUMBER_FIELDS.map((name) => [name, valueOf(name)])) as Record<NumberField, Value>;
}

function SiteForm({ site }: { site?: Site }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [initialValues] = useState({ name: site?.name ?? '', ...eachNumber((name) => String(site?.[name] ?? '')) });
  const toInput = (values: typeof initialValues): SiteInput => ({
    name: values.name,
    ...eachNumber((name) => (values[name].trim() ? Number(values[name]) : undefined)),
  });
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
      <SitePlanningCard field={form.field} />
      {site && <SiteLogo site={site} />}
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

import { createSiteCheck, deleteSiteCheck, listSiteChecks, listSites, updateSiteCheck } from '@hei/register';
import {
  changedFields,
  EQUIPMENT_TYPES,
  siteCheckInputSchema,
  t,
  type SiteCheck,
  type SiteCheckInput,
} from '@hei/shared';
import { useState, type ReactElement } from 'react';
import {
  Card,
  ChoiceField,
  CONCEPT_OPTIONS,
  DropdownField,
  EmptyState,
  FormScreen,
  MultiChoiceField,
  QueryScreen,
  Screen,
  TextField,
} from '../../components';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { GRADE_OPTIONS, SEVERITY_OPTIONS } from '../../features/inspection/options';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';

const NEW_CHECK: SiteCheckInput = {
  siteId: undefined,
  text: '',
  defect: '',
  grade: 'visual',
  severity: 'medium',
  concepts: [],
  types: [],
  isCore: false,
  unit: undefined,
};
const TYPE_OPTIONS = EQUIPMENT_TYPES.map((value) => ({ value, label: t(`fields.type.${value}`) }));
const CORE_OPTIONS = [
  { value: false, label: t('inspection.siteChecks.ordinary') },
  { value: true, label: t('inspection.siteChecks.core') },
];

function SiteCheckForm({ check }: { check?: SiteCheck }): ReactElement {
  const navigation = useAppNavigation();
  const sites = useRegisterQuery(listSites).data ?? [];
  const [initialValues] = useState<SiteCheckInput>({ ...NEW_CHECK, ...(check && siteCheckInputSchema.parse(check)) });
  const form = useForm({
    initialValues,
    schema: siteCheckInputSchema,
    async save(register, input) {
      await (check
        ? updateSiteCheck(register, check.id, changedFields(initialValues, input))
        : createSiteCheck(register, input));
    },
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen title={t(check ? 'inspection.siteChecks.edit' : 'inspection.siteChecks.add')} form={form}>
      <Card>
        <TextField
          multiline
          label={t('inspection.siteChecks.text')}
          hint={t('inspection.siteChecks.textHint')}
          {...form.field('text')}
        />
        <TextField
          label={t('inspection.siteChecks.defect')}
          hint={t('inspection.siteChecks.defectHint')}
          {...form.field('defect')}
        />
        <ChoiceField
          label={t('inspection.siteChecks.severity')}
          options={SEVERITY_OPTIONS}
          {...form.field('severity')}
        />
        <ChoiceField
          label={t('inspection.siteChecks.importance')}
          hint={t('inspection.siteChecks.coreHint')}
          options={CORE_OPTIONS}
          {...form.field('isCore')}
        />
        <TextField
          optional
          autoCapitalize="none"
          label={t('inspection.siteChecks.unit')}
          hint={t('inspection.siteChecks.unitHint')}
          {...form.field('unit')}
        />
      </Card>
      <Card title={t('inspection.siteChecks.askedOf')}>
        <ChoiceField label={t('inspection.siteChecks.grade')} options={GRADE_OPTIONS} {...form.field('grade')} />
        <DropdownField
          optional
          label={t('inspection.siteChecks.site')}
          noneLabel={t('inspection.siteChecks.everySite')}
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          {...form.field('siteId')}
        />
        <MultiChoiceField
          label={t('inspection.siteChecks.concepts')}
          hint={t('inspection.siteChecks.conceptsHint')}
          options={CONCEPT_OPTIONS}
          minWidth={210}
          {...form.field('concepts')}
        />
        <MultiChoiceField
          label={t('inspection.siteChecks.types')}
          hint={t('inspection.siteChecks.typesHint')}
          options={TYPE_OPTIONS}
          minWidth={210}
          {...form.field('types')}
        />
      </Card>
      {check && (
        <DeleteRecordButton
          title={t('inspection.siteChecks.deleteTitle')}
          message={t('inspection.siteChecks.deleteMessage')}
          testID="delete-check"
          onDelete={(register) => deleteSiteCheck(register, check.id)}
        />
      )}
    </FormScreen>
  );
}

export function SiteCheckEditScreen({ route }: RouteProps<'SiteCheckEdit'>): ReactElement {
  const checkId = route.params?.checkId;
  const title = t('inspection.siteChecks.edit');
  return (
    <QueryScreen title={title} query={useRegisterQuery(listSiteChecks)}>
      {(checks) => {
        const check = checks.find(({ id }) => id === checkId);
        if (check || !checkId) return <SiteCheckForm check={check} />;
        return (
          <Screen title={title}>
            <EmptyState icon="trash-outline" title={t('refusals.gone')} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

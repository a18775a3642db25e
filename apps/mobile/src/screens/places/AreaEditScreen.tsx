import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createArea, getArea, getSite, updateArea } from '@hei/register';
import {
  areaInputSchema,
  atmosphereOf,
  changedFields,
  DUST_GROUPS,
  ENVIRONMENTS,
  GAS_GROUPS,
  TEMP_CLASSES,
  ZONES,
  type Area,
  type AreaInput,
  type Atmosphere,
} from '@hei/shared';
import {
  Card,
  ChoiceField,
  Columns,
  DropdownField,
  FormScreen,
  plainOptions,
  QueryScreen,
  Text,
  TextField,
} from '../../components';
import { NumberField } from '../../features/equipment/NumberField';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { showToast } from '../../platform/toast';

const fieldsSchema = areaInputSchema.omit({ siteId: true });
const FIELD_NAMES = fieldsSchema.keyof().options;
const RATINGS = [
  ['gasGroup', GAS_GROUPS, 'G'],
  ['tempClass', TEMP_CLASSES, 'G'],
  ['dustGroup', DUST_GROUPS, 'D'],
] as const;

type Values = Partial<Omit<AreaInput, 'siteId'>>;

function AreaForm({ siteId, area }: { siteId: string; area?: Area }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const site = useRegisterQuery(getSite, siteId).data;
  const [initialValues] = useState(() => Object.fromEntries(FIELD_NAMES.map((name) => [name, area?.[name]])) as Values);
  const form = useForm({
    initialValues,
    schema: fieldsSchema,
    async save(register, input, options) {
      if (!area) return createArea(register, { ...input, siteId });
      await updateArea(register, area.id, changedFields(initialValues, input), options);
      return area.id;
    },
    onSaved(areaId) {
      showToast(t('places.areaSaved'));
      if (area) navigation.goBack();
      else navigation.replace('Area', { areaId });
    },
  });
  const zones = ZONES.map((zone) => ({ value: zone, label: t('terms.zone', { zone }) }));
  const environments = ENVIRONMENTS.map((value) => ({ value, label: t(`terms.environment.${value}`) }));
  const isFor = (atmosphere: Atmosphere): boolean =>
    form.values.zone === undefined || atmosphereOf(form.values.zone) === atmosphere;
  const temperature = (name: 'maxSurfaceTemp' | 'ambientMin' | 'ambientMax', hint?: string): ReactElement => (
    <NumberField
      optional
      label={t('fields.labelWithUnit', { label: t(`changes.field.${name}`), unit: t('fields.celsius') })}
      hint={hint}
      {...form.field(name)}
    />
  );

  return (
    <FormScreen
      form={form}
      title={t(area ? 'places.editArea' : 'places.newArea')}
      subtitle={site?.name}
      testID="area-edit-screen"
    >
      <Card>
        <TextField label={t('changes.field.name')} autoFocus={!area} {...form.field('name')} />
        <ChoiceField
          label={t('changes.field.zone')}
          hint={t('places.zoneHint')}
          options={zones}
          minWidth={84}
          {...form.field('zone')}
        />
        <ChoiceField
          label={t('changes.field.environment')}
          hint={t('places.environmentHint')}
          options={environments}
          {...form.field('environment')}
        />
      </Card>
      <Card title={t('places.atmosphere')}>
        <Text variant="caption" tone="secondary">
          {t('places.atmosphereHint')}
        </Text>
        <Columns minWidth={200}>
          {RATINGS.filter(([name, , atmosphere]) => isFor(atmosphere) || form.values[name]).map(([name, values]) => (
            <DropdownField
              key={name}
              optional
              label={t(`changes.field.${name}`)}
              options={plainOptions(values)}
              {...form.field(name)}
            />
          ))}
          {(isFor('D') || form.values.maxSurfaceTemp !== undefined) &&
            temperature('maxSurfaceTemp', t('places.maxSurfaceTempHint'))}
        </Columns>
        <Columns minWidth={200}>
          {temperature('ambientMin')}
          {temperature('ambientMax')}
        </Columns>
      </Card>
    </FormScreen>
  );
}

export function AreaEditScreen({ route }: RouteProps<'AreaEdit'>): ReactElement {
  const { t } = useTranslation();
  const { siteId, areaId } = route.params;
  const query = useRegisterQuery(getArea, areaId ?? SKIP);
  if (!areaId) return <AreaForm siteId={siteId} />;
  return (
    <QueryScreen title={t('places.editArea')} query={query}>
      {(area) => <AreaForm siteId={area.siteId} area={area} />}
    </QueryScreen>
  );
}

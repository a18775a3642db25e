import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getEquipmentDetail, recordVerdict, type EquipmentDetail } from '@hei/register';
import { changedFields, verdictBasis, verdictInputSchema, type RiskFactors, type VerdictInput } from '@hei/shared';
import { Card, ChoiceField, FormScreen, QueryScreen, TextField } from '../../components';
import { SuitabilityCallout } from '../../features/equipment/SuitabilityCallout';
import { useSignedForm } from '../../features/people/useSignedForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { showToast } from '../../platform/toast';
import { EquipmentFacts } from './EquipmentFacts';
import { RiskFields } from './RiskFields';

function VerdictForm(props: { detail: EquipmentDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // The verdict is on what the engineer saw when this opened. If a sync changes that, saving is refused.
  const [detail] = useState(props.detail);
  const { equipment, area, lot } = detail;
  const initialValues: Partial<VerdictInput & RiskFactors> = {
    status: undefined,
    reference: '',
    likelihood: equipment.likelihood,
    consequence: equipment.consequence,
    movable: equipment.movable,
  };
  const form = useSignedForm({
    initialValues,
    schema: verdictInputSchema,
    toInput: (values) => ({
      reference: '',
      ...changedFields(initialValues, values),
      basis: area && verdictBasis(equipment, area),
    }),
    save: (register, input, options) => recordVerdict(register, equipment.id, input, options),
    onSaved() {
      showToast(t('suitability.verdict.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('suitability.verdict.title', { tagNo: equipment.tagNo })}
      subtitle={equipment.description}
      testID="verdict-screen"
    >
      <SuitabilityCallout item={equipment} area={area} suitability={detail.suitability} testID="verdict-suitability" />
      <Card>
        <ChoiceField
          label={t('suitability.verdict.status')}
          hint={t('suitability.verdict.lapses')}
          options={[
            { value: 'suitable', label: t('suitability.verdict.suitable'), tone: 'pass' },
            { value: 'unsuitable', label: t('suitability.verdict.unsuitable'), tone: 'fail' },
          ]}
          {...form.field('status')}
        />
        <TextField
          label={t('suitability.verdict.reference')}
          hint={t('suitability.verdict.referenceHint')}
          {...form.field('reference')}
        />
        {form.nameField}
      </Card>
      {equipment.toAssess === 'added-in-field' && <RiskFields form={form} area={area} lot={lot} />}
      <EquipmentFacts detail={detail} />
    </FormScreen>
  );
}

export function VerdictScreen({ route }: RouteProps<'Verdict'>): ReactElement {
  const { t } = useTranslation();
  const query = useRegisterQuery(getEquipmentDetail, route.params.equipmentId);
  return (
    <QueryScreen title={t('suitability.verdict.status')} query={query}>
      {(detail) => <VerdictForm detail={detail} />}
    </QueryScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { assessRisk, EQUIPMENT_FIELD, type Area, type Lot, type RiskFactors } from '@hei/shared';
import { Callout, ChoiceField, plainOptions } from '../../components';
import { FieldsCard } from '../../features/equipment/FieldInputs';
import type { Form } from '../../hooks/useForm';
import { RiskSummary } from './RiskSummary';

const SCALE = plainOptions<number>([1, 2, 3, 4, 5]);

interface Props {
  form: Pick<Form<Partial<RiskFactors>>, 'values' | 'field'>;
  area: Area | undefined;
  lot: Lot | undefined;
}

export function RiskFields({ form, area, lot }: Props): ReactElement {
  const { t } = useTranslation();
  const { likelihood, consequence, movable } = form.values;
  const factors = likelihood && consequence ? { likelihood, consequence, movable } : undefined;
  const scale = (name: 'likelihood' | 'consequence'): ReactElement => {
    const { label, hint } = EQUIPMENT_FIELD[name];
    return <ChoiceField label={label} hint={hint} options={SCALE} minWidth={32} {...form.field(name)} />;
  };
  return (
    <FieldsCard
      section="risk"
      form={form}
      controls={{ likelihood: scale('likelihood'), consequence: scale('consequence') }}
    >
      {factors && area ? (
        <RiskSummary
          risk={assessRisk(factors, area, lot?.intervalMonths)}
          factors={factors}
          surroundings={area}
          lot={lot}
        />
      ) : (
        <Callout tone="neutral" message={t('equipment.risk.pending')} />
      )}
    </FieldsCard>
  );
}

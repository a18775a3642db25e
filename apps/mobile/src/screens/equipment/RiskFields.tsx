import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { assessRisk, type Area, type Lot } from '@hei/shared';
import { Callout, Card, ChoiceField, Columns, plainOptions } from '../../components';
import type { Form } from '../../hooks/useForm';
import type { EquipmentValues } from './equipment-form';
import { RiskSummary } from './RiskSummary';

const SCALE = plainOptions<number>([1, 2, 3, 4, 5]);

interface Props {
  form: Form<EquipmentValues>;
  area: Area | undefined;
  lot: Lot | undefined;
}

export function RiskFields({ form, area, lot }: Props): ReactElement {
  const { t } = useTranslation();
  const { likelihood, consequence } = form.values;
  const factors = likelihood && consequence ? { likelihood, consequence } : undefined;
  return (
    <Card title={t('equipment.section.risk')}>
      <Columns minWidth={300} gap="xl">
        {(['likelihood', 'consequence'] as const).map((name) => (
          <ChoiceField
            key={name}
            label={t(`changes.field.${name}`)}
            hint={t(`equipment.form.${name}Hint`)}
            options={SCALE}
            minWidth={32}
            {...form.field(name)}
          />
        ))}
      </Columns>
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
    </Card>
  );
}

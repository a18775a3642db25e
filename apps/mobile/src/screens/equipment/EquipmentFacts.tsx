import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EquipmentDetail } from '@hei/register';
import { formatDay } from '@hei/shared';
import { CONCEPT_OPTIONS, dotted, FactRow, LinkRow, RowsCard, zoneName } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const PLAIN_FIELDS = [
  'group',
  'tempClass',
  'marking',
  'certNo',
  'manufacturer',
  'model',
  'serial',
  'description',
] as const;

export function EquipmentFacts({ detail }: { detail: EquipmentDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { equipment, area, site, lot, schedule } = detail;
  const { epl, installedAt } = equipment;
  const concepts = CONCEPT_OPTIONS.filter(({ value }) => equipment.protection.includes(value));
  return (
    <>
      <RowsCard title={t('equipment.section.service')}>
        {area && (
          <LinkRow
            icon="location-outline"
            title={area.name}
            subtitle={dotted(site?.name, zoneName(area), t(`terms.environment.${area.environment}`))}
            testID="equipment-area"
            onPress={() => navigation.navigate('Area', { areaId: area.id })}
          />
        )}
        {lot && (
          <LinkRow
            icon="layers-outline"
            title={lot.name}
            subtitle={t('changes.field.lotId')}
            testID="equipment-lot"
            onPress={() => navigation.navigate('Lot', { lotId: lot.id })}
          />
        )}
        <FactRow label={t('changes.field.status')} value={t(`changes.status.${equipment.status}`)} />
        <FactRow label={t('changes.field.installedAt')} value={installedAt && formatDay(installedAt)} />
        <FactRow
          label={t('changes.field.enteredDetailedAt')}
          value={schedule.lastDetailedAt && formatDay(schedule.lastDetailedAt)}
        />
      </RowsCard>
      <RowsCard title={t('equipment.section.nameplate')} testID="nameplate">
        <FactRow label={t('changes.field.protection')} value={concepts.map(({ label }) => label).join('\n')} />
        <FactRow
          label={t('changes.field.epl')}
          value={epl && equipment.eplInferred ? t('equipment.detail.inferred', { epl }) : epl}
        />
        {PLAIN_FIELDS.map((field) => (
          <FactRow key={field} label={t(`changes.field.${field}`)} value={equipment[field]} />
        ))}
      </RowsCard>
    </>
  );
}

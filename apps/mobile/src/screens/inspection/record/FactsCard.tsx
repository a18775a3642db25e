import type { InspectionDetail } from '@hei/register';
import { formatInstant } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FactRow, LinkRow, ResultBadge, Row, RowsCard } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { EquipmentLink } from '../../../features/equipment/EquipmentLink';

export function FactsCard({ detail: { inspection, equipment, sample } }: { detail: InspectionDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowsCard>
      <EquipmentLink equipment={equipment} />
      {sample && (
        <LinkRow
          icon="layers-outline"
          title={sample.lotName ?? t('lots.detail.title')}
          subtitle={t('inspection.record.sampleOf')}
          onPress={() => navigation.navigate('Lot', { lotId: sample.lotId })}
        />
      )}
      <FactRow label={t('inspection.record.result')}>
        <Row>
          <ResultBadge result={inspection.result} />
        </Row>
      </FactRow>
      <FactRow label={t('inspection.record.performed')} value={formatInstant(inspection.performedAt)} />
      <FactRow label={t('inspection.inspector')} value={inspection.inspector} testID="inspector" />
      <FactRow
        label={t('inspection.record.found')}
        value={t(inspection.fromScan ? 'inspection.record.byScan' : 'inspection.record.byHand')}
        testID="identified-by"
      />
      {inspection.notes !== undefined && <FactRow label={t('inspection.notes')} value={inspection.notes} />}
    </RowsCard>
  );
}

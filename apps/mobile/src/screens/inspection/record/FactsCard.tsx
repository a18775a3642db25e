import type { InspectionDetail } from '@hei/register';
import { authorAndSender, formatDay, formatInstant } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, FactRow, LinkRow, ResultBadge, Row, RowsCard } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { EquipmentLink } from '../../../features/equipment/EquipmentLink';
import { Photos } from '../../../features/photos/Photos';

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
      <FactRow
        label={t('inspection.record.performed')}
        value={inspection.past ? formatDay(inspection.performedOn) : formatInstant(inspection.performedAt)}
      />
      <FactRow
        label={t('inspection.inspector')}
        value={authorAndSender(inspection.inspector, inspection.sentBy)}
        testID="inspector"
      />
      {inspection.past ? (
        <FactRow
          label={t('inspection.record.entered')}
          value={dotted(inspection.createdBy, formatInstant(inspection.createdAt))}
        />
      ) : (
        <FactRow
          label={t('inspection.record.found')}
          value={t(inspection.fromScan ? 'inspection.record.byScan' : 'inspection.record.byHand')}
          testID="identified-by"
        />
      )}
      {inspection.notes !== undefined && <FactRow label={t('inspection.notes')} value={inspection.notes} />}
      {inspection.photos && (
        <FactRow label={t('inspection.record.photos')}>
          <Photos hashes={inspection.photos} />
        </FactRow>
      )}
    </RowsCard>
  );
}

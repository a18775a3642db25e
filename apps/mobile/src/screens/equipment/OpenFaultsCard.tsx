import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, type TrackedFault } from '@hei/shared';
import { LinkRow, RowsCard, SeverityBadge, ShortList } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { faultHeadline } from '../../features/faults/fault-wording';

export function OpenFaultsCard({ faults }: { faults: TrackedFault[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (faults.length === 0) return null;
  return (
    <RowsCard title={t('equipment.section.faults')} testID="open-faults">
      <ShortList>
        {faults.map((fault) => (
          <LinkRow
            key={fault.id}
            title={faultHeadline(fault)}
            subtitle={t('equipment.detail.raised', { day: formatDay(fault.raisedOn) })}
            testID="open-fault-row"
            onPress={() => navigation.navigate('Fault', { faultId: fault.id })}
          >
            <SeverityBadge severity={fault.severity} />
          </LinkRow>
        ))}
      </ShortList>
    </RowsCard>
  );
}

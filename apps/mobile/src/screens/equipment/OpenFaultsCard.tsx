import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, SEVERITIES, type Fault } from '@hei/shared';
import { LinkRow, RowsCard, SeverityBadge, ShortList } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { faultHeadline } from '../../features/faults/fault-wording';

const worstFirst = (a: Fault, b: Fault): number => SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity);

export function OpenFaultsCard({ faults }: { faults: Fault[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (faults.length === 0) return null;
  return (
    <RowsCard title={t('equipment.section.faults')} testID="open-faults">
      <ShortList>
        {[...faults].sort(worstFirst).map((fault) => (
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

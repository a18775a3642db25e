import type { FaultSummary } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';

export function FaultAge({ summary: { fault, daysOpen: count } }: { summary: FaultSummary }): ReactElement {
  const { t } = useTranslation();
  return fault.isOpen ? (
    <Badge icon="time-outline" label={t('faults.openFor', { count })} />
  ) : (
    <Badge tone="pass" icon="checkmark" label={t('faults.closedAfter', { count })} />
  );
}

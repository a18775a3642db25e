import type { FaultDetail } from '@hei/register';
import { t, whatHappened, whoAndWhen } from '@hei/shared';
import type { ReactElement, ReactNode } from 'react';
import { Callout, Card, Heading, Text } from '../../components';
import { FaultBadges } from '../../features/faults/FaultBadges';
import { Photos } from '../../features/photos/Photos';

/** What is wrong, and where the fault stands. */
export function FaultSummaryCard({ detail, children }: { detail: FaultDetail; children: ReactNode }): ReactElement {
  const { fault, equipment, inspection } = detail;
  const { ending, madeSafe, repair, state } = fault;
  const holdsDue = fault.isOpen && fault.severity === 'high' && equipment?.status === 'active' && !equipment.deleted;
  return (
    <Card testID="fault-summary">
      <FaultBadges fault={fault} />
      <Heading testID="fault-title">{fault.title}</Heading>
      {!!fault.note && <Text selectable>{fault.note}</Text>}
      <Photos hashes={fault.photos} />
      {fault.isDisputed && <Callout tone="warning" message={t('faults.detail.disputed')} testID="fault-disputed" />}
      {inspection?.voided && state !== 'withdrawn' && (
        <Callout tone="warning" message={t('faults.inspectionVoided', inspection.voided)} testID="inspection-voided" />
      )}
      {holdsDue && <Callout tone="fail" message={t('faults.detail.holdsDue')} />}
      {state === 'set-aside' && <Callout tone="neutral" message={t('faults.detail.setAside')} />}
      {madeSafe && <Callout title={whatHappened(madeSafe)} message={madeSafe.note} />}
      {ending && (
        <Callout
          tone={state === 'closed' ? 'pass' : 'neutral'}
          title={whatHappened(ending)}
          message={(ending.kind === 'closed' && repair?.note) || ending.note}
          testID="rectification"
        >
          <Text variant="caption" tone="secondary">
            {whoAndWhen(ending)}
          </Text>
        </Callout>
      )}
      {children}
    </Card>
  );
}

import type { WorkOrderChange, WorkOrderPlan } from '@hei/register';
import { formatDay, t, type FaultStep } from '@hei/shared';
import type { ReactElement } from 'react';
import { Badge, Callout, dotted, GrowingList, LinkRow, RowsCard, Tiles } from '../../components';

const stepOf = ({ steps }: WorkOrderChange, kind: FaultStep['kind']): FaultStep | undefined =>
  steps.find((step) => step.kind === kind);

function ChangeRow({ change }: { change: WorkOrderChange }): ReactElement {
  const { tagNo, fault } = change;
  const to = stepOf(change, 'work-order')?.workOrder;
  const repairedOn = stepOf(change, 'repaired')?.on;
  return (
    <LinkRow
      title={dotted(tagNo, fault.title)}
      subtitle={dotted(
        to && t('workOrders.newOrder', { from: fault.workOrder ?? t('workOrders.none'), to }),
        repairedOn && t('workOrders.repairedOn', { day: formatDay(repairedOn) }),
      )}
      testID="work-order-change"
    >
      {stepOf(change, 'closed') ? (
        <Badge tone="pass" icon="checkmark" label={t('workOrders.counts.closed')} />
      ) : (
        !!repairedOn && <Badge tone="primary" icon="eye-outline" label={t('workOrders.counts.repaired')} />
      )}
    </LinkRow>
  );
}

export function WorkOrderPreview({ plan: { changes, refused, unchanged } }: { plan: WorkOrderPlan }): ReactElement {
  const countOf = (kind: FaultStep['kind']): number => changes.filter((change) => stepOf(change, kind)).length;
  return (
    <>
      <Tiles
        testID="work-order-counts"
        tiles={[
          { label: t('workOrders.counts.workOrders'), value: countOf('work-order') },
          { label: t('workOrders.counts.closed'), value: countOf('closed') },
          { label: t('workOrders.counts.repaired'), value: countOf('repaired') - countOf('closed') },
          { label: t('workOrders.counts.unchanged'), value: unchanged },
          {
            label: t('workOrders.counts.refused'),
            value: refused.length,
            tone: refused.length > 0 ? 'fail' : undefined,
          },
        ]}
      />
      {changes.length === 0 && <Callout tone="neutral" message={t('workOrders.nothing')} />}
      {refused.length > 0 && (
        <RowsCard title={t('workOrders.refused')}>
          <GrowingList items={refused}>
            {({ row, tagNo, message }) => (
              <LinkRow
                key={row}
                title={dotted(t('workOrders.row', { row }), tagNo)}
                subtitle={message}
                testID="work-order-refused"
              />
            )}
          </GrowingList>
        </RowsCard>
      )}
      {changes.length > 0 && (
        <RowsCard title={t('workOrders.changes')}>
          <GrowingList items={changes}>{(change) => <ChangeRow key={change.row} change={change} />}</GrowingList>
        </RowsCard>
      )}
    </>
  );
}

import type { LotColumn, LotSummary } from '@hei/register';
import { dueStatusOf, t } from '@hei/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, dotted, DueBadge, Row, Text, type TableColumn } from '../../components';
import { useToday } from '../../hooks/useToday';
import { SPACE } from '../../theme';

function LotStatus({ lot: { nextDueAt, openPicks, openPicksDone, isIneligible } }: { lot: LotSummary }): ReactElement {
  const today = useToday();
  return (
    <Row gap="xs">
      {nextDueAt ? (
        <DueBadge due={{ nextDueAt, status: dueStatusOf(nextDueAt, today) }} />
      ) : (
        <Badge label={t('lots.noMembers')} />
      )}
      {isIneligible && <Badge tone="fail" icon="alert-circle" label={t('lots.ineligible')} />}
      {openPicks !== null && (
        <Badge tone="primary" label={t('lots.cycleProgress', { done: openPicksDone ?? 0, total: openPicks })} />
      )}
    </Row>
  );
}

const intervalOf = (lot: LotSummary): string => t('terms.months', { count: lot.intervalMonths });

function column(id: LotColumn, width: number, cell: TableColumn<LotSummary>['cell']): TableColumn<LotSummary> {
  return { id, width, cell, label: t(`lots.columns.${id}`), sortable: true };
}

export const LOT_COLUMNS = [
  column('lot', 230, ({ name }) => <Text variant="strong">{name}</Text>),
  column('site', 170, ({ siteName }) => siteName),
  column('members', 100, ({ members }) => members),
  column('sample', 90, ({ samplePercent: percent }) => t('lots.percent', { percent })),
  column('interval', 105, intervalOf),
  column('status', 240, (lot) => <LotStatus lot={lot} />),
];

export function LotCard({ item: lot }: { item: LotSummary }): ReactElement {
  const sample = t('lots.sampleOf', { percent: lot.samplePercent });
  return (
    <>
      <Text variant="heading">{lot.name}</Text>
      <Text variant="caption" tone="secondary">
        {lot.siteName}
      </Text>
      <Text variant="caption" style={styles.figures}>
        {dotted(t('lots.members', { count: lot.members }), sample, intervalOf(lot))}
      </Text>
      <LotStatus lot={lot} />
    </>
  );
}

const styles = StyleSheet.create({ figures: { marginBottom: SPACE.xs } });

import type { ReactElement } from 'react';
import type { PastItem } from '@hei/register';
import { formatDay, t } from '@hei/shared';
import { Badge, dotted, OpenIssueBadges, Row, Stack, Text, type TableColumn } from '../../components';
import { Caption } from '../../components/Text';

/** Not `DueBadge`, which counts its days from today. */
function StatusOnTheDay({ item }: { item: PastItem }): ReactElement {
  const { due, daysOverdue } = item;
  return (
    <Row gap="xs">
      {due.status === 'overdue' && (
        <Badge solid tone="fail" icon="alert-circle" label={t('common.due.overdue', { count: daysOverdue })} />
      )}
      {due.status === 'due-soon' && <Badge tone="warning" icon="time" label={t('dashboard.part.due-soon')} />}
      {due.status === 'later' && <Badge label={t('dashboard.part.later')} />}
      <OpenIssueBadges summary={item} />
    </Row>
  );
}

function Identity({ item }: { item: PastItem }): ReactElement {
  return (
    <>
      <Text variant="strong">{item.tagNo}</Text>
      <Caption>{item.description}</Caption>
    </>
  );
}

const gradeOf = ({ due }: PastItem): string => t(`terms.grade.${due.nextGrade}`);

export const PAST_ITEM_COLUMNS: TableColumn<PastItem>[] = [
  {
    id: 'tagNo',
    label: t('reports.column.tagNo'),
    width: 190,
    sortable: true,
    cell: (item) => <Identity item={item} />,
  },
  {
    id: 'area',
    label: t('reports.column.area'),
    width: 160,
    sortable: true,
    cell: ({ areaName, siteName }) => (
      <>
        <Text>{areaName}</Text>
        <Caption>{siteName}</Caption>
      </>
    ),
  },
  {
    id: 'due',
    label: t('reports.column.due'),
    width: 110,
    sortable: true,
    cell: ({ due }) => formatDay(due.nextDueAt),
  },
  { id: 'grade', label: t('reports.column.gradeDue'), width: 100, sortable: true, cell: gradeOf },
  { id: 'status', label: t('asAt.status'), width: 220, cell: (item) => <StatusOnTheDay item={item} /> },
];

export function PastItemCard({ item }: { item: PastItem }): ReactElement {
  return (
    <Stack gap="xs">
      <Identity item={item} />
      <Caption>{dotted(item.areaName, gradeOf(item), formatDay(item.due.nextDueAt))}</Caption>
      <StatusOnTheDay item={item} />
    </Stack>
  );
}

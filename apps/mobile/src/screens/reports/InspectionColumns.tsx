import type { ReactElement } from 'react';
import type { ReportedInspection } from '@hei/register';
import { formatDay, t } from '@hei/shared';
import { Badge, dotted, ResultBadge, Row, Stack, Text, zoneName, type TableColumn } from '../../components';
import { Caption } from '../../components/Text';

interface Props {
  item: ReportedInspection;
}

function Item({ item: { equipment } }: Props): ReactElement {
  return (
    <>
      <Text variant="strong">{equipment?.tagNo ?? t('common.notRecorded')}</Text>
      <Caption>{equipment?.description}</Caption>
    </>
  );
}

function Outcome({ item: { inspection } }: Props): ReactElement {
  return (
    <Row gap="xs">
      <ResultBadge result={inspection.result} />
      {inspection.cycleId !== undefined && <Badge tone="primary" label={t('reports.column.sampled')} />}
      {inspection.voided && <Badge tone="warning" icon="ban" label={t('reports.column.voided')} />}
    </Row>
  );
}

export function InspectionCard({ item }: Props): ReactElement {
  const { inspection, siteName, area } = item;
  return (
    <Stack gap="xs">
      <Item item={item} />
      <Text>
        {dotted(t(`terms.grade.${inspection.grade}`), formatDay(inspection.performedOn), inspection.inspector)}
      </Text>
      <Caption>{dotted(siteName, area?.name, zoneName(area))}</Caption>
      <Outcome item={item} />
    </Stack>
  );
}

const COLUMNS = {
  date: { width: 120, sortable: true, cell: ({ inspection }) => formatDay(inspection.performedOn) },
  tagNo: { width: 200, sortable: true, always: true, cell: (item) => <Item item={item} /> },
  area: {
    width: 180,
    cell: ({ area, siteName }) => (
      <>
        <Text>{area?.name}</Text>
        <Caption>{siteName}</Caption>
      </>
    ),
  },
  zone: { width: 64, cell: ({ area }) => area?.zone },
  grade: { width: 96, sortable: true, cell: ({ inspection }) => t(`terms.grade.${inspection.grade}`) },
  gradeDue: { width: 96, optional: true, cell: ({ inspection }) => t(`terms.grade.${inspection.dueGrade}`) },
  result: { width: 160, sortable: true, always: true, cell: (item) => <Outcome item={item} /> },
  inspector: { width: 150, sortable: true, cell: ({ inspection }) => inspection.inspector },
  notes: { width: 240, optional: true, cell: ({ inspection }) => inspection.notes },
} satisfies Record<string, Omit<TableColumn<ReportedInspection>, 'id' | 'label'>>;

export const INSPECTION_COLUMNS: TableColumn<ReportedInspection>[] = (
  Object.keys(COLUMNS) as (keyof typeof COLUMNS)[]
).map((id) => ({ ...COLUMNS[id], id, label: t(`reports.column.${id}`) }));

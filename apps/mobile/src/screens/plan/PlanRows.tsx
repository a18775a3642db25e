import type { ExportTable, PlaceRow, Plan, PlanRow } from '@hei/register';
import { GRADES, t } from '@hei/shared';
import type { ReactElement } from 'react';
import { Badge, dotted, Row, Text, type TableColumn } from '../../components';
import { figureOf, hoursOf, periodName } from './plan-view';

export const BREAKDOWNS = ['month', 'site', 'area'] as const;
export type Breakdown = (typeof BREAKDOWNS)[number];

type NamedRow = PlanRow & Pick<PlaceRow, 'name'> & Partial<PlaceRow>;

export function planRows(plan: Plan, by: Breakdown): NamedRow[] {
  if (by !== 'month') return by === 'site' ? plan.sites : plan.areas;
  return [plan.backlog, ...plan.months].map((row) => ({ ...row, name: periodName(row.key) }));
}

const FIGURES: [heading: string, valueOf: (row: PlanRow) => number][] = [
  ...GRADES.map((grade): (typeof FIGURES)[0] => [t(`terms.grade.${grade}`), ({ grades }) => grades[grade].inspections]),
  [t('plan.measure.inspections'), ({ inspections }) => inspections],
  [t('plan.measure.hours'), ({ minutes }) => Number((minutes / 60).toFixed(2))],
];

export function planTable(plan: Plan, by: Breakdown): ExportTable<NamedRow> {
  const columns: ExportTable<NamedRow>['columns'] = [
    { heading: t(`plan.by.${by}`), cellOf: ({ name }) => name },
    ...FIGURES.map(([heading, cellOf]) => ({ heading, cellOf })),
    ...(by === 'month' ? [] : [{ heading: t('plan.backlog'), cellOf: ({ backlog }: NamedRow) => backlog }]),
  ];
  return { columns, batches: [planRows(plan, by)] };
}

function RowName({ row: { name, isOverCapacity, backlog } }: { row: NamedRow }): ReactElement {
  return (
    <Row gap="xs">
      <Text variant="strong">{name}</Text>
      {isOverCapacity && <Badge tone="warning" icon="warning" label={t('plan.overCapacity')} />}
      {!!backlog && <Badge tone="fail" label={t('plan.plusBacklog', { figure: figureOf(backlog) })} />}
    </Row>
  );
}

export function planColumns(by: Breakdown): TableColumn<NamedRow>[] {
  return [
    { id: by, label: t(`plan.by.${by}`), width: 280, cell: (row) => <RowName row={row} /> },
    ...FIGURES.map(([label, valueOf]) => ({
      id: label,
      label,
      width: 90,
      cell: (row: PlanRow) => figureOf(valueOf(row)),
    })),
  ];
}

export function PlanCard({ item }: { item: NamedRow }): ReactElement {
  const { grades, inspections } = item;
  return (
    <>
      <RowName row={item} />
      <Text>{t('plan.work', { count: inspections, figure: figureOf(inspections), hours: hoursOf(item) })}</Text>
      <Text variant="caption" tone="secondary">
        {dotted(...GRADES.map((grade) => `${t(`terms.grade.${grade}`)} ${figureOf(grades[grade].inspections)}`))}
      </Text>
    </>
  );
}

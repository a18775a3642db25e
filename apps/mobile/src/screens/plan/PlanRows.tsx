import type { ExportTable, PlaceRow, Plan, PlanRow } from '@hei/register';
import { GRADES, t } from '@hei/shared';
import type { ReactElement } from 'react';
import { Badge, dotted, ListItem, Row, TableHead, Text } from '../../components';
import { figureOf, hoursOf, periodName } from './plan-view';

export const BREAKDOWNS = ['month', 'site', 'area'] as const;
export type Breakdown = (typeof BREAKDOWNS)[number];

type NamedRow = PlanRow & Pick<PlaceRow, 'name'> & Partial<PlaceRow>;

const COLUMNS = { name: 8, visual: 3, close: 3, detailed: 3, inspections: 3, hours: 3 };

export function planRows(plan: Plan, by: Breakdown): NamedRow[] {
  if (by !== 'month') return by === 'site' ? plan.sites : plan.areas;
  return [plan.backlog, ...plan.months].map((row) => ({ ...row, name: periodName(row.key) }));
}

function headingOf(column: keyof typeof COLUMNS, by: Breakdown): string {
  if (column === 'name') return t(`plan.by.${by}`);
  return column === 'inspections' || column === 'hours' ? t(`plan.measure.${column}`) : t(`terms.grade.${column}`);
}

export function planTable(plan: Plan, by: Breakdown): ExportTable<NamedRow> {
  const columns: ExportTable<NamedRow>['columns'] = [
    { heading: headingOf('name', by), cellOf: ({ name }) => name },
    ...GRADES.map((grade) => ({
      heading: headingOf(grade, by),
      cellOf: (row: NamedRow) => row.grades[grade].inspections,
    })),
    { heading: headingOf('inspections', by), cellOf: ({ inspections }) => inspections },
    { heading: headingOf('hours', by), cellOf: ({ minutes }) => Number((minutes / 60).toFixed(2)) },
    ...(by === 'month' ? [] : [{ heading: t('plan.backlog'), cellOf: ({ backlog }: NamedRow) => backlog }]),
  ];
  return { columns, batches: [planRows(plan, by)] };
}

export function PlanTableHead({ by }: { by: Breakdown }): ReactElement {
  return <TableHead columns={COLUMNS} labelOf={(column) => headingOf(column, by)} />;
}

export function PlanItem({ row, onPress }: { row: NamedRow; onPress(): void }): ReactElement {
  const figure = (value: number): ReactElement => <Text tone={value ? undefined : 'secondary'}>{figureOf(value)}</Text>;
  const { grades, inspections, backlog } = row;
  const cells = {
    name: (
      <Row gap="xs">
        <Text variant="strong">{row.name}</Text>
        {row.isOverCapacity && <Badge tone="warning" icon="warning" label={t('plan.overCapacity')} />}
        {!!backlog && <Badge tone="fail" label={t('plan.plusBacklog', { figure: figureOf(backlog) })} />}
      </Row>
    ),
    visual: figure(grades.visual.inspections),
    close: figure(grades.close.inspections),
    detailed: figure(grades.detailed.inspections),
    inspections: <Text variant="strong">{figureOf(inspections)}</Text>,
    hours: figure(row.minutes / 60),
  };
  const byGrade = GRADES.map((grade) => `${t(`terms.grade.${grade}`)} ${figureOf(grades[grade].inspections)}`);
  return (
    <ListItem columns={COLUMNS} cells={cells} testID="plan-row" onPress={onPress}>
      {cells.name}
      <Text>{t('plan.work', { count: inspections, figure: figureOf(inspections), hours: hoursOf(row) })}</Text>
      <Text variant="caption" tone="secondary">
        {dotted(...byGrade)}
      </Text>
    </ListItem>
  );
}

import type { FaultSummary } from '@hei/register';
import { formatDay, t } from '@hei/shared';
import type { ReactElement, ReactNode } from 'react';
import { dotted, SeverityBadge, Stack, Text, type TableColumn } from '../../components';
import { equipmentName } from '../../features/equipment/EquipmentLink';
import { DeadlineBadge, FaultBadges, FaultStateBadge } from '../../features/faults/FaultBadges';

function Caption({ children }: { children: string | undefined }): ReactNode {
  return children ? (
    <Text variant="caption" tone="secondary" numberOfLines={2}>
      {children}
    </Text>
  ) : null;
}

const defect = ({ fault }: FaultSummary): ReactElement => (
  <>
    <Text numberOfLines={3}>{fault.title}</Text>
    <Caption>{fault.note}</Caption>
  </>
);

type ColumnId =
  | 'equipment'
  | 'fault'
  | 'severity'
  | 'state'
  | 'fixBy'
  | 'owner'
  | 'workOrder'
  | 'site'
  | 'found'
  | 'raisedBy'
  | 'firstFixBy'
  | 'ended';
type Column = TableColumn<FaultSummary>;

function column(
  id: ColumnId,
  width: number,
  cell: Column['cell'],
  flags: Partial<Column> = { sortable: true },
): Column {
  return { id, label: t(`faults.field.${id}`), width, cell, ...flags };
}

export const FAULT_COLUMNS = [
  column('equipment', 130, ({ equipment, area }) => (
    <>
      <Text variant="strong">{equipmentName(equipment)}</Text>
      <Caption>{area?.name}</Caption>
    </>
  )),
  column('fault', 200, defect),
  column('severity', 120, ({ fault }) => <SeverityBadge severity={fault.severity} />),
  column('state', 140, ({ fault }) => <FaultStateBadge fault={fault} />),
  column('fixBy', 115, ({ fault, daysLate }) => (
    <>
      <Text>{formatDay(fault.fixBy)}</Text>
      {daysLate > 0 && <DeadlineBadge fault={fault} />}
    </>
  )),
  column('owner', 100, ({ fault }) => fault.owner),
  column('workOrder', 105, ({ fault }) => fault.workOrder),
  column('site', 140, ({ site }) => site?.name, { optional: true }),
  column('found', 110, ({ fault }) => formatDay(fault.raisedOn), { optional: true, sortable: true }),
  column('raisedBy', 120, ({ fault }) => fault.raisedBy, { optional: true }),
  column('firstFixBy', 120, ({ fault }) => formatDay(fault.firstFixBy), { optional: true }),
  column('ended', 110, ({ fault }) => fault.ending && formatDay(fault.ending.on), { optional: true, sortable: true }),
];

/** The same on a phone. */
export function FaultCard({ item }: { item: FaultSummary }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="heading">
        {equipmentName(item.equipment)}{' '}
        <Text variant="caption" tone="secondary">
          {' '}
          {item.area?.name}
        </Text>
      </Text>
      {defect(item)}
      <FaultBadges fault={item.fault} />
      <Caption>{dotted(item.fault.owner, item.fault.workOrder)}</Caption>
    </Stack>
  );
}

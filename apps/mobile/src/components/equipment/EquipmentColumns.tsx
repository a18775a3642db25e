import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { EquipmentSummary } from '@hei/register';
import {
  describeCustomField,
  EQUIPMENT_FIELDS,
  formatDay,
  formatFieldValue,
  t,
  type CustomField,
  type Equipment,
  type Field,
} from '@hei/shared';
import { Row } from '../Layout';
import { BandBadge } from '../StatusBadges';
import type { TableColumn } from '../table/columns';
import { Caption, Text } from '../Text';
import { ItemBadges, ItemDueBadge, OpenIssueBadges } from './ItemBadges';
import { conceptCodes, dotted, zoneName } from './wording';

export type EquipmentColumn = TableColumn<EquipmentSummary>;

const environmentOf = ({ area }: EquipmentSummary): string | undefined =>
  area && t(`terms.environment.${area.environment}`);

/** What a phone shows in place of the columns. */
export function EquipmentCard({ item }: { item: EquipmentSummary }): ReactElement {
  const { equipment, area, siteName, lotName, band } = item;
  return (
    <>
      <Text variant="heading">{equipment.tagNo}</Text>
      {!!equipment.description && <Text numberOfLines={3}>{equipment.description}</Text>}
      <Caption>{dotted(siteName, area?.name, equipment.location)}</Caption>
      <Caption>{dotted(zoneName(area), environmentOf(item), conceptCodes(equipment), lotName)}</Caption>
      <Row gap="xs" style={styles.badges}>
        <ItemBadges summary={item} />
        <BandBadge band={band} />
      </Row>
    </>
  );
}

const captioned = (main: ReactNode, caption: string | undefined): ReactElement => (
  <>
    {main}
    <Caption>{caption}</Caption>
  </>
);

/** The columns that are more than one stored field. */
const WORKED_OUT = {
  tagNo: {
    width: 185,
    always: true,
    cell: ({ equipment }) => captioned(<Text variant="strong">{equipment.tagNo}</Text>, equipment.description),
  },
  area: { width: 159, cell: ({ area, siteName }) => captioned(<Text numberOfLines={2}>{area?.name}</Text>, siteName) },
  zone: { width: 84, cell: (item) => captioned(<Text>{item.area?.zone}</Text>, environmentOf(item)) },
  protection: { width: 110, cell: ({ equipment }) => captioned(<Text>{conceptCodes(equipment)}</Text>, equipment.epl) },
  band: { width: 106, cell: ({ band }) => <BandBadge band={band} /> },
  due: {
    width: 160,
    cell: (item) => captioned(<ItemDueBadge summary={item} />, item.due && t(`terms.grade.${item.due.nextGrade}`)),
  },
  faults: { width: 160, always: true, cell: (item) => <OpenIssueBadges summary={item} /> },
  grade: { width: 110, optional: true, cell: ({ due }) => due && t(`terms.grade.${due.nextGrade}`) },
  intervalMonths: { width: 110, optional: true, cell: (item) => t('terms.months', { count: item.intervalMonths }) },
  lastCountedOn: { width: 135, optional: true, cell: ({ lastCountedOn }) => lastCountedOn && formatDay(lastCountedOn) },
  suitability: { width: 160, optional: true, cell: (item) => t(`equipmentList.suitability.${item.suitability}`) },
  lot: { width: 160, optional: true, cell: ({ lotName }) => lotName },
  rfidUid: { width: 185, optional: true, cell: ({ equipment }) => equipment.rfidUid },
} satisfies Record<string, Omit<EquipmentColumn, 'id' | 'label'>>;

function fieldColumn(field: Field): EquipmentColumn {
  return {
    id: field.name,
    label: field.label,
    width: field.kind === 'text' ? 170 : 130,
    optional: true,
    cell({ equipment }) {
      const value = equipment[field.name as keyof Equipment] as string | number | undefined;
      return value === undefined ? field.blankLabel : formatFieldValue(field, value);
    },
  };
}

export function equipmentColumns(customFields: readonly CustomField[]): EquipmentColumn[] {
  const ids = Object.keys(WORKED_OUT) as (keyof typeof WORKED_OUT)[];
  const plainFields = EQUIPMENT_FIELDS.filter(({ name, kind }) => kind !== 'special' && !(name in WORKED_OUT));
  return [
    ...ids.map((id) => ({ ...WORKED_OUT[id], id, label: t(`equipmentList.column.${id}`) })),
    ...[...plainFields, ...customFields.map(describeCustomField)].map(fieldColumn),
  ].map((column) => ({ ...column, sortable: true }));
}

const styles = StyleSheet.create({ badges: { marginTop: 6 } });

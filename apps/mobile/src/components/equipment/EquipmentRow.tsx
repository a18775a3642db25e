import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { EquipmentSummary } from '@hei/register';
import { t } from '@hei/shared';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { BandBadge, DueBadge } from '../StatusBadges';
import { ListItem, TableHead } from '../Table';
import { Text } from '../Text';
import { SuitabilityBadge } from './SuitabilityBadge';
import { conceptCodes, dotted, zoneName } from './wording';

/** The table's columns, and each one's share of the width. */
const COLUMNS = { tag: 11, place: 12, protection: 9, risk: 7, next: 11 } as const;
type Column = keyof typeof COLUMNS;

interface Props {
  summary: EquipmentSummary;
  onPress(summary: EquipmentSummary): void;
  /** Makes the row a checkbox. */
  selected?: boolean;
  /** More badges. */
  children?: ReactNode;
}

function Caption({ children }: { children: string | undefined }): ReactElement | null {
  if (!children) return null;
  return (
    <Text variant="caption" tone="secondary" numberOfLines={3}>
      {children}
    </Text>
  );
}

function Alerts({ summary, children }: Pick<Props, 'summary' | 'children'>): ReactElement {
  return (
    <>
      {summary.hasHighFault && <Badge tone="fail" icon="warning" label={t('equipment.highFault')} />}
      <SuitabilityBadge summary={summary} />
      {children}
    </>
  );
}

function CardBody({ summary, children }: Pick<Props, 'summary' | 'children'>): ReactElement {
  const { equipment, area, siteName, lotName, band, due } = summary;
  return (
    <>
      <Text variant="heading">{equipment.tagNo}</Text>
      {!!equipment.description && <Text numberOfLines={3}>{equipment.description}</Text>}
      <Caption>{dotted(siteName, area?.name)}</Caption>
      <Caption>{dotted(zoneName(area), conceptCodes(equipment), lotName)}</Caption>
      <Row gap="xs" style={styles.badges}>
        <DueBadge due={due} />
        {due && <Badge tone="primary" label={t(`terms.grade.${due.nextGrade}`)} />}
        <BandBadge band={band} />
        <Alerts summary={summary}>{children}</Alerts>
      </Row>
    </>
  );
}

function Cell({ column, summary, children }: Pick<Props, 'summary' | 'children'> & { column: Column }): ReactElement {
  const { equipment, area, siteName, lotName, band, intervalMonths, due } = summary;
  const cell = (main: ReactNode, caption: string | undefined): ReactElement => (
    <>
      {main}
      <Caption>{caption}</Caption>
    </>
  );
  switch (column) {
    case 'tag':
      return cell(<Text variant="strong">{equipment.tagNo}</Text>, equipment.description);
    case 'place':
      return cell(<Text>{area?.name}</Text>, dotted(siteName, zoneName(area)));
    case 'protection':
      return cell(<Text>{`${conceptCodes(equipment)} ${equipment.epl}`}</Text>, lotName);
    case 'risk':
      return cell(<BandBadge band={band} />, t('terms.months', { count: intervalMonths }));
    case 'next':
      return cell(
        <Row gap="xs">
          <DueBadge due={due} />
          <Alerts summary={summary}>{children}</Alerts>
        </Row>,
        due && t(`terms.grade.${due.nextGrade}`),
      );
  }
}

/** A card on a phone. In a wide window it is a table row, to go under `EquipmentTableHead` with no gap. */
export const EquipmentRow = memo(function EquipmentRow({ summary, onPress, selected, children }: Props): ReactElement {
  const cell = (column: Column): ReactElement => (
    <Cell column={column} summary={summary}>
      {children}
    </Cell>
  );
  const checkbox = selected !== undefined && {
    role: 'checkbox' as const,
    'aria-checked': selected,
    mark: <Icon name={selected ? 'checkbox' : 'square-outline'} size={24} tone={selected ? 'primary' : 'neutral'} />,
  };
  return (
    <ListItem
      columns={COLUMNS}
      cells={{
        tag: cell('tag'),
        place: cell('place'),
        protection: cell('protection'),
        risk: cell('risk'),
        next: cell('next'),
      }}
      testID={`equipment-row-${summary.equipment.tagNo}`}
      onPress={() => onPress(summary)}
      {...checkbox}
    >
      <CardBody summary={summary}>{children}</CardBody>
    </ListItem>
  );
});

export function EquipmentTableHead(): ReactElement {
  return <TableHead columns={COLUMNS} labelOf={(column) => t(`equipment.column.${column}`)} />;
}

const styles = StyleSheet.create({ badges: { marginTop: 6 } });

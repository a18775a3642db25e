import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EquipmentSummary } from '@hei/register';
import { useIsWide } from '../../hooks/useIsWide';
import { RADIUS, SPACE, useTheme } from '../../theme';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { BandBadge, DueBadge } from '../StatusBadges';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { SuitabilityBadge } from './SuitabilityBadge';
import { conceptCodes, dotted, zoneName } from './wording';

/** The table's columns, and each one's share of the width. */
const COLUMNS = { tag: 11, place: 12, protection: 9, risk: 7, next: 11 } as const;
type Column = keyof typeof COLUMNS;
const COLUMN_NAMES = Object.keys(COLUMNS) as Column[];
const MARK_SIZE = 24;

interface Props {
  summary: EquipmentSummary;
  onPress(): void;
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
  const { t } = useTranslation();
  return (
    <>
      {summary.hasHighFault && <Badge tone="fail" icon="warning" label={t('equipment.highFault')} />}
      <SuitabilityBadge summary={summary} />
      {children}
    </>
  );
}

function CardBody({ summary, children }: Pick<Props, 'summary' | 'children'>): ReactElement {
  const { t } = useTranslation();
  const { equipment, area, siteName, lotName, band, due } = summary;
  return (
    <View style={styles.cardBody}>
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
    </View>
  );
}

function TableCells({ summary, children }: Pick<Props, 'summary' | 'children'>): ReactElement[] {
  const { t } = useTranslation();
  const { equipment, area, siteName, lotName, band, intervalMonths, due } = summary;
  const cells: Record<Column, [main: ReactNode, caption: string | undefined]> = {
    tag: [<Text variant="strong">{equipment.tagNo}</Text>, equipment.description],
    place: [<Text>{area?.name}</Text>, dotted(siteName, zoneName(area))],
    protection: [<Text>{`${conceptCodes(equipment)} ${equipment.epl}`}</Text>, lotName],
    risk: [<BandBadge band={band} />, t('terms.months', { count: intervalMonths })],
    next: [
      <Row gap="xs">
        <DueBadge due={due} />
        <Alerts summary={summary}>{children}</Alerts>
      </Row>,
      due && t(`terms.grade.${due.nextGrade}`),
    ],
  };
  return COLUMN_NAMES.map((column) => (
    <View key={column} style={[styles.cell, { flex: COLUMNS[column] }]}>
      {cells[column][0]}
      <Caption>{cells[column][1]}</Caption>
    </View>
  ));
}

/** A card on a phone. In a wide window it is a table row, to go under `EquipmentTableHead` with no gap. */
export function EquipmentRow({ summary, onPress, selected, children }: Props): ReactElement {
  const { colors } = useTheme();
  const isWide = useIsWide();
  const isCheckbox = selected !== undefined;
  const control = {
    onPress,
    testID: `equipment-row-${summary.equipment.tagNo}`,
    ...(isCheckbox && ({ role: 'checkbox', 'aria-checked': selected } as const)),
  };
  const mark = isCheckbox ? (
    <Icon name={selected ? 'checkbox' : 'square-outline'} size={MARK_SIZE} tone={selected ? 'primary' : 'neutral'} />
  ) : (
    <Icon name="chevron-forward" />
  );
  return isWide ? (
    <Tappable {...control} style={[styles.tableRow, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <TableCells summary={summary}>{children}</TableCells>
      <View style={styles.mark}>{mark}</View>
    </Tappable>
  ) : (
    <Card {...control} style={styles.card}>
      <CardBody summary={summary}>{children}</CardBody>
      {mark}
    </Card>
  );
}

/** Draws nothing on a phone. */
export function EquipmentTableHead(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!useIsWide()) return null;
  return (
    <View aria-hidden style={[styles.tableRow, styles.head, { backgroundColor: colors.card }]}>
      {COLUMN_NAMES.map((column) => (
        <Text key={column} variant="label" tone="secondary" style={{ flex: COLUMNS[column] }}>
          {t(`equipment.column.${column}`)}
        </Text>
      ))}
      <View style={styles.mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  cardBody: { flex: 1, gap: 2 },
  badges: { marginTop: 6 },
  tableRow: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    outlineOffset: -3,
  },
  head: { borderTopWidth: 0, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  cell: { gap: 2 },
  mark: { width: MARK_SIZE, alignSelf: 'center' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { RADIUS, SPACE, useTheme } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

/** Each column's share of the width, in the order shown. */
type Widths<Column extends string> = Record<Column, number>;

const namesOf = <Column extends string>(widths: Widths<Column>): Column[] => Object.keys(widths) as Column[];

interface ItemProps<Column extends string> extends Pick<TappableProps, 'onPress' | 'role' | 'aria-checked' | 'testID'> {
  columns: Widths<Column>;
  cells: Record<Column, ReactNode>;
  /** What the card holds. */
  children: ReactNode;
  /** In place of the chevron. */
  mark?: ReactNode;
}

/** A card on a phone. In a wide window it is a table row, to go under `TableHead` with no gap. */
export function ListItem<Column extends string>({
  columns,
  cells,
  children,
  mark = <Icon name="chevron-forward" />,
  ...control
}: ItemProps<Column>): ReactElement {
  const { colors } = useTheme();
  return useIsWide() ? (
    <Tappable {...control} style={[styles.row, { backgroundColor: colors.card, borderColor: colors.border }]}>
      {namesOf(columns).map((column) => (
        <View key={column} style={[styles.cell, { flex: columns[column] }]}>
          {cells[column]}
        </View>
      ))}
      <View style={styles.mark}>{mark}</View>
    </Tappable>
  ) : (
    <Card {...control} style={styles.card}>
      <View style={styles.cardBody}>{children}</View>
      {mark}
    </Card>
  );
}

/** Draws nothing on a phone. */
export function TableHead<Column extends string>({
  columns,
  labelOf,
}: {
  columns: Widths<Column>;
  labelOf(column: Column): string;
}): ReactElement | null {
  const { colors } = useTheme();
  if (!useIsWide()) return null;
  return (
    <View aria-hidden style={[styles.row, styles.head, { backgroundColor: colors.card }]}>
      {namesOf(columns).map((column) => (
        <Text key={column} variant="label" tone="secondary" style={{ flex: columns[column] }}>
          {labelOf(column)}
        </Text>
      ))}
      <View style={styles.mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  cardBody: { flex: 1, gap: 2 },
  row: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    outlineOffset: -3,
  },
  head: { borderTopWidth: 0, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  cell: { gap: 2 },
  mark: { width: 24, alignSelf: 'center' },
});

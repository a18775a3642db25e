import { memo, type ComponentType, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { t } from '@hei/shared';
import { useIsWide } from '../../hooks/useIsWide';
import { RADIUS, SPACE, TARGET, useTheme } from '../../theme';
import { Card as CardFrame } from '../Card';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { TableColumn } from './columns';

type Checked = boolean | 'mixed';

export function leastWidth(columns: readonly { width: number }[], hasCheckbox: boolean): number {
  return columns.reduce((sum, { width }) => sum + width, hasCheckbox ? TARGET : SPACE.sm);
}

const share = ({ width }: { width: number }): ViewStyle => ({ flexGrow: width, flexShrink: 1, flexBasis: width });

/** Keeps the checkbox and the first column in view while a browser scrolls the others sideways beneath them. */
function frozen(left: number, backgroundColor: string): ViewStyle | false {
  return Platform.OS === 'web' && { position: 'sticky' as ViewStyle['position'], left, zIndex: 1, backgroundColor };
}

function Tick({ checked }: { checked: Checked }): ReactElement {
  const name = checked === 'mixed' ? 'remove-circle' : checked ? 'checkbox' : 'square-outline';
  return <Icon name={name} size={24} tone={checked ? 'primary' : 'neutral'} />;
}

interface CheckboxProps {
  checked: Checked;
  onToggle(): void;
}

function Checkbox({
  checked,
  onToggle,
  label,
  fill,
  testID,
}: CheckboxProps & { label: string; fill: string; testID: string }): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      testID={testID}
      onPress={onToggle}
      style={[styles.tick, frozen(0, fill)]}
    >
      <Tick checked={checked} />
    </Tappable>
  );
}

interface HeadProps<Item> {
  columns: readonly TableColumn<Item>[];
  sort: string | undefined;
  onSort: ((sort: string) => void) | undefined;
  all: CheckboxProps | undefined;
}

export function DataHead<Item>({ columns, sort, onSort, all }: HeadProps<Item>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        styles.head,
        !all && styles.inset,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {all && <Checkbox {...all} fill={colors.card} label={t('table.selectAll')} testID="select-matching" />}
      {columns.map((column, index) => {
        const { id, label } = column;
        const order = sort === id ? 'ascending' : sort === `-${id}` ? 'descending' : undefined;
        const style = [styles.heading, share(column), index === 0 && frozen(all ? TARGET : 0, colors.card)];
        const title = (
          <Text variant="label" tone={order ? 'primary' : 'secondary'} numberOfLines={2} style={styles.title}>
            {label}
          </Text>
        );
        return column.sortable && onSort ? (
          <Tappable
            key={id}
            aria-label={t(`table.sort.${order ?? 'none'}`, { label })}
            testID={`sort-${id}`}
            onPress={() => onSort(order === 'ascending' ? `-${id}` : id)}
            style={style}
          >
            {title}
            {order && <Icon name={order === 'ascending' ? 'arrow-up' : 'arrow-down'} size={14} tone="primary" />}
          </Tappable>
        ) : (
          <View key={id} style={style}>
            {title}
          </View>
        );
      })}
    </View>
  );
}

interface RowProps<Item> {
  item: Item;
  columns: readonly TableColumn<Item>[];
  Card: ComponentType<{ item: Item }>;
  name: string;
  testID: string;
  selected: boolean | undefined;
  onOpen: ((item: Item) => void) | undefined;
  onToggle(item: Item): void;
}

function Row<Item>({ item, columns, Card, name, testID, selected, onOpen, onToggle }: RowProps<Item>): ReactElement {
  const { colors } = useTheme();
  const isWide = useIsWide();
  const isCheckbox = selected !== undefined && !(isWide && onOpen);
  const control = isCheckbox
    ? { testID, role: 'checkbox' as const, 'aria-checked': selected, onPress: () => onToggle(item) }
    : { testID, onPress: () => onOpen?.(item) };

  if (!isWide) {
    return (
      <CardFrame {...control} style={styles.card}>
        <View style={styles.cardBody}>
          <Card item={item} />
        </View>
        {isCheckbox ? <Tick checked={selected} /> : <Icon name="chevron-forward" />}
      </CardFrame>
    );
  }
  const look = { backgroundColor: selected ? colors.primary.tint : colors.card, borderColor: colors.border };
  return (
    <View style={[styles.row, selected === undefined && styles.inset, look]}>
      {selected !== undefined && !isCheckbox && (
        <Checkbox
          fill={look.backgroundColor}
          checked={selected}
          onToggle={() => onToggle(item)}
          label={t('table.select', { name })}
          testID={`select-${name}`}
        />
      )}
      <Tappable {...control} style={styles.cells}>
        {isCheckbox && (
          <View style={[styles.tick, frozen(0, look.backgroundColor)]}>
            <Tick checked={selected} />
          </View>
        )}
        {columns.map((column, index) => {
          const content = column.cell(item);
          const isPlain = typeof content === 'string' || typeof content === 'number';
          return (
            <View
              key={column.id}
              style={[
                styles.cell,
                share(column),
                index === 0 && frozen(selected === undefined ? 0 : TARGET, look.backgroundColor),
              ]}
            >
              {isPlain ? <Text numberOfLines={3}>{content}</Text> : content}
            </View>
          );
        })}
      </Tappable>
    </View>
  );
}

export const DataRow = memo(Row) as typeof Row;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  cardBody: { flex: 1, gap: 2 },
  row: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  inset: { paddingLeft: SPACE.sm },
  head: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    // `hidden` would stop the frozen cells from sticking.
    overflow: Platform.select({ web: 'clip' }) as ViewStyle['overflow'],
  },
  heading: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    outlineOffset: -3,
  },
  title: { flexShrink: 1 },
  tick: { width: TARGET, alignItems: 'center', justifyContent: 'center', outlineOffset: -3 },
  cells: { flex: 1, flexDirection: 'row', outlineOffset: -3 },
  cell: { gap: 2, justifyContent: 'center', padding: SPACE.sm },
});

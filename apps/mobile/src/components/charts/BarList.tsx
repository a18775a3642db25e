import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useTheme } from '../../theme';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props {
  bars: readonly { key: string; label: string; value: number; onPress(): void }[];
  color: string;
  format?(value: number): string;
  /** Each bar has this with its key added. */
  testID?: string;
}

/** Bars that lie flat, each a button with its name and figure. */
export function BarList({ bars, color, format = String, testID }: Props): ReactElement {
  const { colors } = useTheme();
  const largest = Math.max(...bars.map(({ value }) => value)) || 1;
  return (
    <View testID={testID}>
      {bars.map(({ key, label, value, onPress }) => (
        <Tappable key={key} testID={testID && `${testID}-${key}`} onPress={onPress} style={styles.row}>
          <Text variant="caption" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <View style={[styles.track, { backgroundColor: colors.neutral.tint }]}>
            {value > 0 && (
              <View style={[styles.fill, { width: `${(value / largest) * 100}%`, backgroundColor: color }]} />
            )}
          </View>
          <Text variant="strong" tone={value > 0 ? undefined : 'secondary'} style={styles.figure}>
            {format(value)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { width: '36%' },
  track: { flex: 1, height: 16, borderRadius: 4 },
  fill: { height: '100%', minWidth: 4, borderRadius: 4 },
  figure: { minWidth: 48, textAlign: 'right' },
});

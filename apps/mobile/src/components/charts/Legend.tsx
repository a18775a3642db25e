import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { Text } from '../Text';

export interface Series {
  label: string;
  color: string;
}

export function Legend({
  entries,
}: {
  entries: readonly (Series & { isLine?: boolean; edge?: string })[];
}): ReactElement {
  return (
    <View style={styles.legend}>
      {entries.map(({ label, color, isLine, edge = color }) => (
        <View key={label} style={styles.entry}>
          <View style={[isLine ? styles.line : styles.swatch, { backgroundColor: color, borderColor: edge }]} />
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', columnGap: SPACE.lg, rowGap: SPACE.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  swatch: { width: 12, height: 12, borderRadius: 3, borderWidth: 1 },
  line: { width: 16, height: 2 },
});

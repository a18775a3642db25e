import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useTheme, type Tone } from '../theme';
import { Text } from './Text';

interface Props {
  /** Shown above the bar, such as "3 of 12 answered". */
  label: string;
  done: number;
  total: number;
  tone?: Tone;
  testID?: string;
}

export function ProgressBar({ label, done, total, tone = 'primary', testID }: Props): ReactElement {
  const { colors } = useTheme();
  const percent = total > 0 ? Math.min(100, Math.round((done / total) * 100)) : 0;
  return (
    <View style={styles.progress} testID={testID}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.border }]}
      >
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone].text }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.xs },
  track: { height: 8, borderRadius: 4, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: 4 },
});

import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useTheme } from '../../theme';
import { Stack } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Legend, type Series } from './Legend';

interface Bar {
  key: string;
  /** Under the bar, such as "Mar". */
  label: string;
  /** Under the label of the first bar that has it, such as the year. */
  group?: string;
  /** For screen readers, such as "March 2027". Its values are read after it. */
  name: string;
  /** One for each series, from the bottom up. */
  values: readonly number[];
  /** Above the bar. Left out, it is the total. */
  figure?: string;
  onPress(): void;
}

interface Props {
  series: readonly Series[];
  bars: readonly Bar[];
  /** A level to compare the bars with, such as a capacity. */
  line?: { label: string; value: number };
  format?(value: number): string;
  /** The key of the bar to highlight. */
  selected?: string;
  /** Where the bars do not all fit, show the last ones first. */
  startsAtEnd?: boolean;
  height?: number;
  /** Each bar has this with its key added. */
  testID?: string;
}

/** A small value beside a large one still shows. */
const LEAST_HEIGHT = 2;
const FIGURE_ROOM = 22;

const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

/** Stacked bars, each a button with its figure as text. It scrolls sideways rather than make a bar too thin to tap. */
export function BarChart(props: Props): ReactElement {
  const { series, bars, line, format = String, selected, startsAtEnd, height = 160, testID } = props;
  const { colors } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const scale = height / (Math.max(line?.value ?? 0, ...bars.map(({ values }) => sum(values))) || 1);
  const lineEntry = line ? [{ label: line.label, color: colors.warning.text, isLine: true }] : [];
  return (
    <Stack gap="sm" testID={testID}>
      <ScrollView
        horizontal
        ref={scroller}
        contentContainerStyle={styles.bars}
        onContentSizeChange={() => startsAtEnd && scroller.current?.scrollToEnd({ animated: false })}
      >
        {bars.map(({ key, label, group, name, values, figure = format(sum(values)), onPress }, index) => {
          const parts = series
            .map((each, at) => ({ ...each, value: values[at] ?? 0 }))
            .filter(({ value }) => value > 0);
          const ground = { backgroundColor: key === selected ? colors.primary.tint : colors.card };
          const heading = group === bars[index - 1]?.group ? '' : (group ?? '');
          // Voice control needs the name to hold the words that show.
          const shownWords = `${figure} ${label} ${heading}`.trim();
          return (
            <Tappable
              key={key}
              aria-label={[shownWords, name, ...parts.map((part) => `${part.label} ${format(part.value)}`)].join(', ')}
              testID={testID && `${testID}-${key}`}
              onPress={onPress}
              style={[styles.bar, ground]}
            >
              <View style={[styles.plot, { height: height + FIGURE_ROOM, borderColor: colors.outline }]}>
                <Text variant="badge" numberOfLines={1} style={[styles.figure, ground]}>
                  {figure}
                </Text>
                <View style={styles.stack}>
                  {parts.map(({ label: part, color, value }) => (
                    <View
                      key={part}
                      style={{ height: Math.max(LEAST_HEIGHT, value * scale), backgroundColor: color }}
                    />
                  ))}
                </View>
                {line && (
                  <View style={[styles.line, { bottom: line.value * scale, backgroundColor: colors.warning.text }]} />
                )}
              </View>
              <Text centred variant="caption" tone="secondary">
                {label}
              </Text>
              {!!heading && (
                <Text centred variant="badge">
                  {heading}
                </Text>
              )}
            </Tappable>
          );
        })}
      </ScrollView>
      <Legend entries={[...series, ...lineEntry]} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bars: { flexGrow: 1 },
  bar: { flexGrow: 1, flexBasis: 0, borderRadius: RADIUS.control, paddingBottom: SPACE.xs, outlineOffset: -2 },
  plot: { justifyContent: 'flex-end', alignItems: 'center', borderBottomWidth: 1, marginBottom: SPACE.xs },
  figure: { zIndex: 1, marginBottom: 2, paddingHorizontal: 2 },
  stack: {
    width: '64%',
    maxWidth: 56,
    flexDirection: 'column-reverse',
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    overflow: 'hidden',
  },
  line: { position: 'absolute', left: 0, right: 0, height: 2 },
});

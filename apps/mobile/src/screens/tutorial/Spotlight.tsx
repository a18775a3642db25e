import { useEffect, type ReactElement } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../theme';

/** Dims all but `box`, and glides when it moves, unless the system asks for reduced motion. */
export function Spotlight({ box: { x, y, width, height } }: { box: LayoutRectangle }): ReactElement {
  const { colors } = useTheme();
  const lit = useSharedValue({ left: x, top: y, width, height });
  useEffect(() => lit.set(withTiming({ left: x, top: y, width, height })), [lit, x, y, width, height]);

  const above = useAnimatedStyle(() => ({ height: lit.get().top }));
  const below = useAnimatedStyle(() => ({ top: lit.get().top + lit.get().height }));
  const before = useAnimatedStyle(() => ({ top: lit.get().top, height: lit.get().height, width: lit.get().left }));
  const after = useAnimatedStyle(() => ({
    top: lit.get().top,
    height: lit.get().height,
    left: lit.get().left + lit.get().width,
  }));
  const ring = useAnimatedStyle(() => ({ ...lit.get() }));
  const shade = [styles.shade, { backgroundColor: colors.backdrop }];

  return (
    <>
      <Animated.View style={[shade, styles.above, above]} />
      <Animated.View style={[shade, styles.below, below]} />
      <Animated.View style={[shade, styles.before, before]} />
      <Animated.View style={[shade, styles.after, after]} />
      {width > 0 && (
        <Animated.View testID="tutorial-spotlight" style={[styles.ring, { borderColor: colors.primary.text }, ring]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute' },
  above: { top: 0, left: 0, right: 0 },
  below: { bottom: 0, left: 0, right: 0 },
  before: { left: 0 },
  after: { right: 0 },
  ring: { position: 'absolute', borderWidth: 3 },
});

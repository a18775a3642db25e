import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { SPACE } from '../theme';
import { Row } from './Layout';

/** A list's filter chips. They wrap in a wide window, and scroll on one line on a phone. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  if (useIsWide()) return <Row style={styles.chips}>{children}</Row>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={[styles.chips, styles.gutter]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6 },
  bleed: { marginHorizontal: -SPACE.lg },
  gutter: { paddingHorizontal: SPACE.lg },
});

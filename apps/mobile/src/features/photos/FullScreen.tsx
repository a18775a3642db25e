import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCovered } from '../../hooks/useCovered';
import { useModalCount } from '../../hooks/useModalCount';
import { SPACE, useTheme } from '../../theme';

interface Props {
  label: string;
  onDismiss(): void;
  /** Under the picture. */
  controls: ReactNode;
  children: ReactNode;
}

export function FullScreen({ label, onDismiss, controls, children }: Props): ReactElement {
  useModalCount();
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <Modal
      visible={!useCovered()}
      statusBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View style={[styles.fill, insets, { backgroundColor: colors.page }]}>
        <View style={styles.fill}>{children}</View>
        <View style={styles.controls}>{controls}</View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { padding: SPACE.lg, gap: SPACE.sm },
});

import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCovered } from '../hooks/useCovered';
import { RADIUS, SPACE, useTheme } from '../theme';
import { KeyboardSafe } from './KeyboardSafe';
import { Row } from './Layout';
import { Heading } from './Text';

interface Props {
  title: string;
  /** Escape, or Android's Back. A tap outside does nothing, since a glove makes those by accident. */
  onDismiss(): void;
  /** Buttons, the main one last. */
  actions?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

/** Open for as long as it is rendered. Paper's own dialog would not hold the keyboard's focus, so a Modal does. */
export function Dialog({ title, onDismiss, actions, children, testID }: Props): ReactElement {
  const { colors } = useTheme();
  const isCovered = useCovered();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      visible={!isCovered}
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardSafe style={{ backgroundColor: colors.backdrop }}>
        <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
          <Surface elevation={3} testID={testID} style={[styles.dialog, { backgroundColor: colors.card }]}>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              <Heading>{title}</Heading>
              {children}
              {actions && <Row style={styles.actions}>{actions}</Row>}
            </ScrollView>
          </Surface>
        </View>
      </KeyboardSafe>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: { width: '100%', maxWidth: 440, maxHeight: '100%', borderRadius: RADIUS.card },
  scroll: { outlineWidth: 0, outlineStyle: 'solid' },
  content: { padding: SPACE.xl, gap: SPACE.md },
  actions: { justifyContent: 'flex-end', marginTop: SPACE.sm },
});

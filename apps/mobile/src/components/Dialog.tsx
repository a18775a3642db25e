import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useCovered } from '../hooks/useCovered';
import { useModalCount } from '../hooks/useModalCount';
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
  /** It may open over another dialog, or just as one opens or closes. On iOS it would cover a share sheet too. */
  isTopmost?: boolean;
  /** For a form or a list: it is wider, and its buttons stay in view while the rest scrolls. */
  large?: boolean;
  children?: ReactNode;
  testID?: string;
}

/** Paper's own dialog would not hold the keyboard's focus, so a Modal does. */
function Layer({ title, onDismiss, isTopmost, children }: Props): ReactElement | null {
  useModalCount();
  const isCovered = useCovered();
  // iOS drops a Modal, for good, if the screen that it belongs to is already presenting one.
  if (isTopmost && Platform.OS === 'ios') return isCovered ? null : <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      visible={!isCovered}
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

/** Open for as long as it is rendered. */
export function Dialog({ title, onDismiss, actions, isTopmost, large, children, testID }: Props): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Layer title={title} onDismiss={onDismiss} isTopmost={isTopmost}>
      <KeyboardSafe style={{ backgroundColor: colors.backdrop }}>
        <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
          <Surface
            elevation={3}
            testID={testID}
            style={[styles.dialog, large && styles.large, { backgroundColor: colors.card }]}
          >
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              <Heading>{title}</Heading>
              {children}
              {actions && !large && <Row style={styles.actions}>{actions}</Row>}
            </ScrollView>
            {actions && large && <Row style={[styles.footer, { borderColor: colors.border }]}>{actions}</Row>}
          </Surface>
        </View>
      </KeyboardSafe>
    </Layer>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: { width: '100%', maxWidth: 440, maxHeight: '100%', borderRadius: RADIUS.card },
  large: { maxWidth: 720 },
  footer: { justifyContent: 'flex-end', padding: SPACE.md, borderTopWidth: StyleSheet.hairlineWidth },
  scroll: { outlineWidth: 0, outlineStyle: 'solid' },
  content: { padding: SPACE.xl, gap: SPACE.md },
  actions: { justifyContent: 'flex-end', marginTop: SPACE.sm },
});

import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';

/**
 * Keeps its content above the keyboard. It has to start at the top of the window. Android draws edge to edge and no
 * longer resizes the window, so both systems need the padding.
 */
export function KeyboardSafe({ style, ...props }: ViewProps): ReactElement {
  return <KeyboardAvoidingView {...props} behavior="padding" style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

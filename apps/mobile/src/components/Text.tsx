import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, useTheme, type Tone } from '../theme';

interface Props extends TextProps {
  variant?: Exclude<keyof typeof TYPE, 'input'>;
  /** A tone colours the text; `secondary` greys it. */
  tone?: Tone | 'secondary';
  centred?: boolean;
}

export function Text({ variant = 'body', tone, centred, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const color = tone === undefined ? colors.text : tone === 'secondary' ? colors.secondary : colors[tone].text;
  return <NativeText {...props} style={[styles.text, styles[variant], centred && styles.centred, { color }, style]} />;
}

/** A grey second line in a card or a cell, left out if it is empty. */
export function Caption({ children }: { children: string | undefined }): ReactElement | null {
  if (!children) return null;
  return (
    <Text variant="caption" tone="secondary" numberOfLines={3}>
      {children}
    </Text>
  );
}

/** Text that a screen reader can jump to. Level 1 is the screen's title. */
export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 | 3 }): ReactElement {
  return <Text role="heading" aria-level={level} variant={level === 1 ? 'title' : 'heading'} {...props} />;
}

const styles = StyleSheet.create({ ...TYPE, text: { maxWidth: '100%' }, centred: { textAlign: 'center' } });

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, useTheme } from '../theme';
import { Divided, SectionTitle } from './Layout';
import { Tappable } from './Tappable';

interface Props extends ViewProps {
  title?: string;
  /** Sits opposite the title. */
  action?: ReactNode;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?(): void;
}

export function Card({ title, action, onPress, style, children, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const look = [styles.card, { backgroundColor: colors.card, boxShadow: `0 1px 3px ${colors.shadow}` }, style];
  const content = (
    <>
      {title !== undefined && <SectionTitle title={title} action={action} />}
      {children}
    </>
  );
  return onPress ? (
    <Tappable {...props} onPress={onPress} style={look}>
      {content}
    </Tappable>
  ) : (
    <View {...props} style={look}>
      {content}
    </View>
  );
}

/** A card of rows, such as `LinkRow`s, with hairlines between them. */
export function RowsCard({ children, style, ...props }: Omit<Props, 'onPress'>): ReactElement {
  return (
    <Card {...props} style={[styles.rows, props.title !== undefined && !props.action && styles.titled, style]}>
      <Divided>{children}</Divided>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACE.lg, gap: SPACE.md },
  rows: { paddingTop: SPACE.xs, paddingBottom: SPACE.xs, gap: SPACE.xs },
  titled: { paddingTop: SPACE.lg },
});

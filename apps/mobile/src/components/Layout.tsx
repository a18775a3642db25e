import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE, useTheme } from '../theme';
import { Heading } from './Text';

type Props = ViewProps & { gap?: keyof typeof SPACE };

export function Stack({ gap = 'md', style, ...props }: Props): ReactElement {
  return <View {...props} style={[{ gap: SPACE[gap] }, style]} />;
}

/** Wraps, so that large text never pushes anything off the screen. */
export function Row({ gap = 'sm', style, ...props }: Props): ReactElement {
  return <View {...props} style={[styles.row, { gap: SPACE[gap] }, style]} />;
}

/** Equal columns, which stack once each would be narrower than `minWidth`. */
export function Columns({
  minWidth = 240,
  gap = 'md',
  children,
}: Pick<Props, 'gap' | 'children'> & { minWidth?: number }): ReactElement {
  return (
    <View style={[styles.columns, { columnGap: SPACE[gap] }]}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={[styles.column, { flexBasis: minWidth }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** Puts a hairline between its children. */
export function Divided({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={[styles.hairline, { backgroundColor: colors.border }]} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function SectionTitle({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  return (
    <Row style={styles.sectionTitle}>
      <Heading>{title}</Heading>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%' },
  columns: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md },
  column: { flexGrow: 1, flexShrink: 1 },
  hairline: { height: StyleSheet.hairlineWidth },
  sectionTitle: { justifyContent: 'space-between' },
});

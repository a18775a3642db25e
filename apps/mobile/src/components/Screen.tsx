import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../hooks/useIsWide';
import { MAX_WIDTH, scalable, SPACE, TARGET, useTheme } from '../theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { QueryFallback, type Loadable } from './States';
import { Heading, Text } from './Text';

export interface ScreenProps {
  /** Also the browser tab's title. */
  title: string;
  subtitle?: string;
  /** Buttons opposite the title. */
  actions?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a `PagedList`, which scrolls itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** `table` is wider, and is the default for a screen that does not scroll. `sheet` leaves room to add columns. */
  width?: 'reading' | 'table' | 'sheet';
  children?: ReactNode;
  testID?: string;
}

/** The frame of every screen inside the navigator. Its children are stacked 12 apart in the gutter. */
export function Screen({
  title,
  subtitle,
  actions,
  footer,
  scroll = true,
  scrollRef,
  width = scroll ? 'reading' : 'table',
  children,
  testID,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useContext(NavigationContext);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const bottomInset = isTab && !isWide ? 0 : bottom;
  const column = [styles.column, { maxWidth: MAX_WIDTH[width] }];
  useEffect(() => navigation?.setOptions({ title }), [navigation, title]);

  return (
    <View role="main" testID={testID} style={[styles.fill, { backgroundColor: colors.page }]}>
      <View style={[column, styles.header, isWide && styles.wideHeader]}>
        {navigation && !isTab && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            testID="back"
            style={styles.back}
            onPress={navigation.goBack}
          />
        )}
        <Row style={styles.titleRow}>
          <View style={styles.titles}>
            <Heading level={1} numberOfLines={3} testID="screen-title">
              {title}
            </Heading>
            {!!subtitle && (
              <Text variant="caption" tone="secondary" numberOfLines={2} testID="screen-subtitle">
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </Row>
      </View>
      {scroll ? (
        <ScrollView ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.scroll}>
          <View style={[column, styles.content, { paddingBottom: SPACE.xl + (footer ? 0 : bottomInset) }]}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View style={[column, styles.fill, styles.content, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: bottomInset },
          ]}
        >
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

interface QueryScreenProps<Data> {
  /** Shown while there is no data to take a title from. */
  title: string;
  query: Loadable<Data>;
  children(data: Data): ReactElement;
}

/** For a screen whose title or footer comes from its data: `children` renders the whole `Screen`. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scroll: { flex: 1, outlineOffset: -2 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.lg },
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: SPACE.sm },
  wideHeader: { paddingTop: SPACE.xl },
  back: { marginLeft: -SPACE.md },
  titleRow: { flex: 1 },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(112), minHeight: TARGET, justifyContent: 'center' },
  content: { gap: SPACE.md, paddingTop: SPACE.xs },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: { paddingVertical: SPACE.md, gap: SPACE.sm },
});

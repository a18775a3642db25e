import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { ListCell } from '../platform/list-cell';
import { SPACE } from '../theme';
import { Stack } from './Layout';
import { QueryFallback } from './States';
import { holdsTutorialTargets } from './TutorialTarget';

interface Props<Item> {
  /** From `usePagedQuery`, or from `useRegisterQuery` where that gives a whole array. */
  query: PagedQuery<Item>;
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  /** Scrolls away with the items, so that a small screen keeps its room. */
  header?: ReactNode;
  /** A table's headings, under the header. In a browser they stay in view. */
  head?: ReactNode;
  /** Below this width a browser scrolls the rows sideways. A tablet narrows them. */
  minWidth?: number;
  footer?: ReactNode;
  empty: ReactElement;
  /** Table rows touch; cards sit apart. */
  joined?: boolean;
  testID?: string;
}

/** As on phones. A browser's default is twice this, which doubles the rows to draw for each keystroke. */
const DRAWN_BEYOND_VIEW = 250;

const IS_WEB = Platform.OS === 'web';
const SCROLLS_SIDEWAYS = { style: { overflowX: 'auto' } };

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** Fills a `Screen` that has `scroll={false}`, and draws only the items in view. */
export function PagedList<Item>({
  query,
  keyOf,
  renderItem,
  header,
  head,
  minWidth,
  footer,
  empty,
  joined,
  testID,
}: Props<Item>): ReactElement {
  const [headerHeight, setHeaderHeight] = useState(0);
  const isPinned = IS_WEB && !!head;
  const sideways = IS_WEB && minWidth !== undefined && { minWidth: minWidth + 2 * SPACE.lg };
  const top = (
    <>
      {!!header && (
        <Stack
          onLayout={IS_WEB ? ({ nativeEvent }) => joined && setHeaderHeight(nativeEvent.layout.height) : undefined}
          style={[(!joined || !!head) && styles.header, sideways && webStyles.header]}
        >
          {header}
        </Stack>
      )}
      {head}
    </>
  );
  return (
    <View style={[styles.list, sideways && webStyles.list]} testID={testID}>
      <FlashList
        ref={holdsTutorialTargets}
        data={query.error ? [] : query.data}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, index)}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={joined ? undefined : Gap}
        ListHeaderComponent={top}
        ListHeaderComponentStyle={isPinned && [webStyles.pinned, { top: -headerHeight }]}
        overrideProps={sideways ? SCROLLS_SIDEWAYS : undefined}
        ListFooterComponent={footer ? <Stack style={styles.footer}>{footer}</Stack> : undefined}
        ListEmptyComponent={query.data && !query.error ? empty : <QueryFallback query={query} />}
        drawDistance={DRAWN_BEYOND_VIEW}
        onEndReached={query.loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, sideways]}
      />
    </View>
  );
}

const webStyles = {
  list: { containerType: 'inline-size' },
  // As wide as the window onto the rows, and still while they scroll sideways.
  header: { position: 'sticky', left: SPACE.lg, maxWidth: `calc(100cqw - ${2 * SPACE.lg}px)` },
  pinned: { position: 'sticky', zIndex: 1 },
} as unknown as Record<'list' | 'header' | 'pinned', ViewStyle>;

const styles = StyleSheet.create({
  // It reaches into the gutter, so that shadows and focus rings are not clipped.
  list: { flex: 1, marginHorizontal: -SPACE.lg, marginTop: -SPACE.xs },
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
  header: { paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.md },
  gap: { height: SPACE.md },
});

import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { SPACE } from '../theme';
import { Stack } from './Layout';
import { QueryFallback } from './States';

interface Props<Item> {
  /** From `usePagedQuery`, or from `useRegisterQuery` where that gives a whole array. */
  query: PagedQuery<Item>;
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  /** Scrolls away with the items, so that a small screen keeps its room. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactElement;
  /** Table rows touch; cards sit apart. */
  joined?: boolean;
  testID?: string;
}

/** As on phones. A browser's default is twice this, which doubles the rows to draw for each keystroke. */
const DRAWN_BEYOND_VIEW = 250;

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** Fills a `Screen` that has `scroll={false}`, and draws only the items in view. */
export function PagedList<Item>({
  query,
  keyOf,
  renderItem,
  header,
  footer,
  empty,
  joined,
  testID,
}: Props<Item>): ReactElement {
  return (
    <View style={styles.list} testID={testID}>
      <FlashList
        data={query.error ? [] : query.data}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, index)}
        ItemSeparatorComponent={joined ? undefined : Gap}
        ListHeaderComponent={header ? <Stack style={!joined && styles.header}>{header}</Stack> : undefined}
        ListFooterComponent={footer ? <Stack style={styles.footer}>{footer}</Stack> : undefined}
        ListEmptyComponent={query.data && !query.error ? empty : <QueryFallback query={query} />}
        drawDistance={DRAWN_BEYOND_VIEW}
        onEndReached={query.loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It reaches into the gutter, so that shadows and focus rings are not clipped.
  list: { flex: 1, marginHorizontal: -SPACE.lg, marginTop: -SPACE.xs },
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
  header: { paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.md },
  gap: { height: SPACE.md },
});

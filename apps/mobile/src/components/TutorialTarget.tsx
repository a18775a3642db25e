import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle, type ScrollView } from 'react-native';
import type { TabName } from '../navigation/routes.types';

export type TargetName =
  'counts' | 'scan' | 'search' | 'schedule' | 'inspect' | 'dashboard' | 'plan' | 'packs' | TabName;

interface Props {
  name: TargetName;
  /** For a child that grows to fill its row or column. */
  fills?: boolean;
  children: ReactNode;
}

const mounted = new Set<{ name: TargetName; view: View | null }>();

/** Marks the part of a screen that a tutorial step points at. */
export function TutorialTarget({ name, children, fills }: Props): ReactElement {
  const register = useCallback(
    (view: View | null) => {
      const target = { name, view };
      mounted.add(target);
      return () => void mounted.delete(target);
    },
    [name],
  );
  // Android would otherwise drop a view that draws nothing, and it could not be measured.
  return (
    <View ref={register} collapsable={false} style={fills && styles.fills}>
      {children}
    </View>
  );
}

type Scroller = ScrollView | { scrollToTop(): void };
const scrollers = new Set<Scroller | null>();

/** The `ref` of a scroll view or list that can have targets at its top. */
export function holdsTutorialTargets(scroller: Scroller | null): () => void {
  scrollers.add(scroller);
  return () => void scrollers.delete(scroller);
}

export function scrollTargetsIntoView(): void {
  for (const scroller of scrollers) {
    if (scroller && 'scrollToTop' in scroller) scroller.scrollToTop();
    else scroller?.scrollTo({ y: 0, animated: false });
  }
}

/** The latest one of that name is on the topmost screen. */
export function measureTarget(name: TargetName, onMeasured: (box: LayoutRectangle | undefined) => void): void {
  const view = [...mounted].findLast((target) => target.name === name)?.view;
  if (view) view.measureInWindow((x, y, width, height) => onMeasured({ x, y, width, height }));
  else onMeasured(undefined);
}

const styles = StyleSheet.create({ fills: { flexGrow: 1 } });

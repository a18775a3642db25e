import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import type { TabName } from '../navigation/routes.types';

export type TargetName = 'counts' | 'scan' | 'search' | 'schedule' | 'inspect' | TabName;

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

/** The latest one of that name is on the topmost screen. */
export function measureTarget(name: TargetName, onMeasured: (box: LayoutRectangle | undefined) => void): void {
  const view = [...mounted].findLast((target) => target.name === name)?.view;
  if (view) view.measureInWindow((x, y, width, height) => onMeasured({ x, y, width, height }));
  else onMeasured(undefined);
}

const styles = StyleSheet.create({ fills: { flexGrow: 1 } });

import { useCallback, type ReactElement } from 'react';
import { View, type LayoutRectangle, type ViewProps } from 'react-native';

export type TargetName = 'counts' | 'scan' | 'search' | 'schedule' | 'inspect' | 'lots' | 'faults' | 'settings';

const mounted = new Set<{ name: TargetName; view: View | null }>();

/** Marks the part of a screen that a tutorial step points at. */
export function TutorialTarget({ name, ...props }: ViewProps & { name: TargetName }): ReactElement {
  const register = useCallback(
    (view: View | null) => {
      const target = { name, view };
      mounted.add(target);
      return () => void mounted.delete(target);
    },
    [name],
  );
  // Android would otherwise drop a view that draws nothing, and it could not be measured.
  return <View {...props} ref={register} collapsable={false} />;
}

/** The latest one of that name is on the topmost screen. */
export function measureTarget(name: TargetName, onMeasured: (box: LayoutRectangle | undefined) => void): void {
  const view = [...mounted].findLast((target) => target.name === name)?.view;
  if (view) view.measureInWindow((x, y, width, height) => onMeasured({ x, y, width, height }));
  else onMeasured(undefined);
}

import { useEffect, useState } from 'react';
import type { LayoutRectangle } from 'react-native';
import { measureTarget, scrollTargetsIntoView, type TargetName } from '../../components/TutorialTarget';

const MEASURE_EVERY_MS = 120;

/** Measured again and again, since no event says that a screen has slid in or that data has moved a view. */
export function useTargetBox(name: TargetName): LayoutRectangle | undefined {
  const [box, setBox] = useState<LayoutRectangle>();
  useEffect(() => {
    const keepIfMoved = (next: LayoutRectangle | undefined): void =>
      setBox((last) => (JSON.stringify(last) === JSON.stringify(next) ? last : next));
    const timer = setInterval(() => {
      scrollTargetsIntoView();
      measureTarget(name, keepIfMoved);
    }, MEASURE_EVERY_MS);
    return () => clearInterval(timer);
  }, [name]);
  return box;
}

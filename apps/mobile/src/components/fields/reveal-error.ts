import { createContext, useContext, useEffect, useMemo, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { SPACE } from '../../theme';

/** Scrolls to the first field that calls it. Each stopped save has a new one. */
type Reveal = (field: View) => void;

export const RevealContext = createContext<Reveal | undefined>(undefined);

// React Native and react-native-web both have this method, which the types leave out.
type Scroller = ScrollView & { getInnerViewRef(): View };

export function useReveal(failures: number): { scrollRef: RefObject<ScrollView | null>; reveal: Reveal } {
  const scrollRef = useRef<ScrollView>(null);
  const revealed = useRef(0);
  return useMemo(() => {
    const reveal: Reveal = (field) => {
      const scroller = scrollRef.current as Scroller | null;
      if (!scroller || revealed.current === failures) return;
      revealed.current = failures;
      field.measureLayout(scroller.getInnerViewRef(), (_x, y) => scroller.scrollTo({ y: Math.max(0, y - SPACE.xl) }));
    };
    return { scrollRef, reveal };
  }, [failures]);
}

/** Effects run in the order of the page, so the topmost field with an error is the one that is shown. */
export function useRevealWhen(hasError: boolean): RefObject<View | null> {
  const field = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (hasError && field.current) reveal?.(field.current);
  }, [hasError, reveal]);
  return field;
}

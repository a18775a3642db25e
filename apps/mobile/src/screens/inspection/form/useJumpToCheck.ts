import { useCallback, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { SPACE } from '../../../theme';

interface JumpToCheck {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that holds everything that scrolls. */
  contentRef: RefObject<View | null>;
  onMount(checkId: string, card: View | null): void;
  soughtId: string | undefined;
  jumpTo(checkId: string): void;
}

export function useJumpToCheck(): JumpToCheck {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [cards] = useState(() => new Map<string, View | null>());
  const [soughtId, setSoughtId] = useState<string>();
  return {
    scrollRef,
    contentRef,
    soughtId,
    onMount: useCallback((checkId, card) => void cards.set(checkId, card), [cards]),
    jumpTo(checkId) {
      const card = cards.get(checkId);
      setSoughtId(checkId);
      // A keyboard goes on from the check. Its place is measured now, since notes and photos above it move it.
      card?.focus();
      card?.measureLayout(contentRef.current as View, (_x, y) => scrollRef.current?.scrollTo({ y: y - SPACE.sm }));
    },
  };
}

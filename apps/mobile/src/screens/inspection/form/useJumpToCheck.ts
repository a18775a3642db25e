import { useCallback, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { SPACE } from '../../../theme';

export interface JumpToCheck {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that holds everything that scrolls. */
  contentRef: RefObject<View | null>;
  onMount(field: string, card: View | null): void;
  sought: string | undefined;
  /** Takes a problem's `field`, such as `answers.dirt`. */
  jumpTo(field: string): void;
}

export function useJumpToCheck(): JumpToCheck {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [cards] = useState(() => new Map<string, View | null>());
  const [sought, setSought] = useState<string>();
  return {
    scrollRef,
    contentRef,
    sought,
    onMount: useCallback((field, card) => void cards.set(field, card), [cards]),
    jumpTo(field) {
      const card = cards.get(field);
      setSought(field);
      // A keyboard goes on from the check. Its place is measured now, since notes and photos above it move it.
      card?.focus();
      card?.measureLayout(contentRef.current as View, (_x, y) => scrollRef.current?.scrollTo({ y: y - SPACE.sm }));
    },
  };
}

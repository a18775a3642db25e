import { useDeferredValue, type ReactNode } from 'react';

/** For what starts below the fold: it is drawn in the background, so that the screen opens without waiting for it. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

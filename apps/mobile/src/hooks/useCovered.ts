import { createContext, useContext } from 'react';

export const CoveredContext = createContext(false);

/** True while the PIN screen is over the app. A `Modal` must hide then, or it would be drawn above the lock. */
export function useCovered(): boolean {
  return useContext(CoveredContext);
}

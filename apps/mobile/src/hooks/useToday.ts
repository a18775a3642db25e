import { createContext } from 'react';
import type { Day } from '@hei/shared';
import { useProvided } from './useProvided';

export const TodayContext = createContext<Day | undefined>(undefined);

/** The device's local day. It renders again at midnight. */
export function useToday(): Day {
  return useProvided(TodayContext, 'RegisterProvider');
}

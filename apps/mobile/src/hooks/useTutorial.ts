import { createContext } from 'react';
import { useProvided } from './useProvided';

interface Tutorial {
  start(): void;
}

export const TutorialContext = createContext<Tutorial | undefined>(undefined);

export function useTutorial(): Tutorial {
  return useProvided(TutorialContext, 'TutorialProvider');
}

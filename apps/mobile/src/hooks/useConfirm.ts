import { createContext } from 'react';
import { useProvided } from './useProvided';

export interface Question {
  title: string;
  message: string;
  /** Names the action, such as "Delete". Without one the dialog only informs. */
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | undefined>(undefined);

export function useConfirm(): Confirm {
  return useProvided(ConfirmContext, 'UiProvider');
}

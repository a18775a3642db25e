import { createContext, useCallback } from 'react';
import { useProvided } from './useProvided';

export interface Question {
  title: string;
  message: string;
  /** Names the action, such as "Delete". Without one the dialog only informs. */
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** An answer that has to be typed, or chosen from `options`. */
  field?: { label: string; hint?: string; options?: { value: string; label: string }[] };
}

/** Gives what was typed or chosen, or `undefined` if the person declined. */
export type Ask = (question: Question) => Promise<string | undefined>;

export const AskContext = createContext<Ask | undefined>(undefined);

export function useAsk(): Ask {
  return useProvided(AskContext, 'UiProvider');
}

export function useConfirm(): (question: Question) => Promise<boolean> {
  const ask = useAsk();
  return useCallback(async (question) => (await ask(question)) !== undefined, [ask]);
}

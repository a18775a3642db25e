import { useRef, useState } from 'react';
import { messageOf } from '@hei/shared';

interface Attempt {
  /** Never rejects. Ignored while an earlier run is under way. */
  run(work: () => Promise<unknown>): Promise<void>;
  pending: boolean;
  error: string | undefined;
}

/** For work that needs no open register, where `useCommand` cannot run. */
export function useAttempt(): Attempt {
  const [state, setState] = useState<Omit<Attempt, 'run'>>({ pending: false, error: undefined });
  const isRunning = useRef(false);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ pending: true, error: undefined });
    const error = await work().then(() => undefined, messageOf);
    isRunning.current = false;
    setState({ pending: false, error });
  }

  return { ...state, run };
}

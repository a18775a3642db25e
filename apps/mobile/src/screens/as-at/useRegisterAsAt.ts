import { useEffect, useState } from 'react';
import { getRegisterAsAt, type RegisterAsAt } from '@hei/register';
import type { Day } from '@hei/shared';
import type { Loadable } from '../../components/States';
import { useRegister } from '../../hooks/useRegister';

interface Replay {
  key: string;
  data?: RegisterAsAt;
  error?: Error;
  progress?: number;
}

/** A long job rather than a query, so that each sync does not start it again. Leaving the screen cancels it. */
export function useRegisterAsAt(day: Day, siteId: string | undefined): Loadable<RegisterAsAt> & { progress: number } {
  const register = useRegister();
  const [attempt, setAttempt] = useState(0);
  const [replay, setReplay] = useState<Replay>();
  const key = [day, siteId, attempt].join();
  useEffect(() => {
    const job = new AbortController();
    const report = (state: Partial<Replay>): void => void (job.signal.aborted || setReplay({ key, ...state }));
    getRegisterAsAt(register, day, { siteId, signal: job.signal, onProgress: (progress) => report({ progress }) }).then(
      (data) => report({ data }),
      (error: Error) => report({ error }),
    );
    return () => job.abort();
  }, [register, day, siteId, key]);
  const { data, error = null, progress = 0 } = replay?.key === key ? replay : {};
  return { data, error, progress, refetch: () => setAttempt(attempt + 1) };
}

import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { advanceTrend, getTrend, type TrendPoint } from '@hei/register';
import type { Loadable } from '../../../components/States';
import { useRegister } from '../../../hooks/useRegister';
import { useRegisterQuery } from '../../../hooks/useRegisterQuery';
import { SyncContext } from '../../../providers/SyncProvider';

/** Lets the present figures paint first. */
const START_AFTER_MS = 300;

/** The kept trend. While the screen is in view, it works out any missing months a step at a time. */
export function useTrend(): Loadable<TrendPoint[]> & { progress: number | undefined } {
  const register = useRegister();
  const loop = useContext(SyncContext)?.loop;
  const isFocused = useIsFocused();
  const { data, error, refetch, dataUpdatedAt } = useRegisterQuery(getTrend);
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<Error | null>(null);
  const isWorking = !failure && !!data?.some(({ counts }) => !counts);

  useEffect(() => {
    if (!isWorking || !isFocused) return;
    const stopper = new AbortController();
    const later = (delay: number): void => void setTimeout(() => void step().catch(setFailure), delay);
    async function step(): Promise<void> {
      if (stopper.signal.aborted) return;
      // Each page of a long pull would outdate the work, and a long push would be slowed by it.
      const sync = loop?.getStatus();
      if (sync?.catchingUp || (sync?.phase === 'pushing' && sync.progress)) return later(START_AFTER_MS);
      const done = await advanceTrend(register, stopper.signal);
      setProgress(done ?? 1);
      if (done === undefined) await refetch();
      else later(0);
    }
    later(START_AFTER_MS);
    return () => stopper.abort();
  }, [register, loop, refetch, isWorking, isFocused, dataUpdatedAt]);

  return {
    data,
    error: error ?? failure,
    progress: isWorking ? progress : undefined,
    refetch() {
      setFailure(null);
      return refetch();
    },
  };
}

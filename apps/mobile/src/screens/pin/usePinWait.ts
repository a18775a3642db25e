import { useEffect, useState } from 'react';
import { useModeMachine } from '../../hooks/useMode';

/** The time left before the PIN may be tried again, as m:ss, or `undefined`. It is read again after each try. */
export function usePinWait(isTrying: boolean): string | undefined {
  const machine = useModeMachine();
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    if (isTrying) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isCurrent = true;
    function countDownTo(time: number): void {
      if (!isCurrent) return;
      const left = Math.max(0, Math.ceil((time - Date.now()) / 1000));
      setSeconds(left);
      if (left > 0) timer = setTimeout(() => countDownTo(time), 1000);
    }
    // If storage cannot be read, the next try says so.
    machine.nextPinTryAt().then(countDownTo, () => undefined);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [machine, isTrying]);

  return seconds > 0 ? `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}` : undefined;
}

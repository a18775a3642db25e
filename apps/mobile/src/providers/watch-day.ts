import { AppState } from 'react-native';
import { localDay, type Day } from '@hei/shared';

// Timers know nothing of sleep, a new time zone or a clock that was set, so none is trusted for long.
const LONGEST_WAIT_MS = 15_000;

/** Reports each change of the local day, in either direction. Returns the way to stop. */
export function watchDay(clock: () => number, knownDay: Day, onChange: (day: Day) => void): () => void {
  let day = knownDay;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function check(): void {
    const now = clock();
    clearTimeout(timer);
    timer = setTimeout(check, Math.min(LONGEST_WAIT_MS, new Date(now).setHours(24, 0, 0, 0) - now));
    if (localDay(now) === day) return;
    day = localDay(now);
    onChange(day);
  }

  check();
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

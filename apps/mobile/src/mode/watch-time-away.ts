import { AppState } from 'react-native';

/** Long enough to pocket the phone between two items. */
const LOCK_AFTER_MS = 5 * 60_000;

/** Calls back when the app has been in the background for too long. Returns the way to stop. */
export function watchTimeAway(onTooLong: () => void): () => void {
  let away: { since: number; timer: ReturnType<typeof setTimeout> } | undefined;

  const listener = AppState.addEventListener('change', (state) => {
    // The timer serves a browser, whose hidden tab still shows its title. A phone's timers stop in the background.
    if (state !== 'active') away ??= { since: Date.now(), timer: setTimeout(onTooLong, LOCK_AFTER_MS) };
    else if (away) {
      const awayMs = Date.now() - away.since;
      clearTimeout(away.timer);
      away = undefined;
      // A negative time means that the clock was put back.
      if (awayMs >= LOCK_AFTER_MS || awayMs < 0) onTooLong();
    }
  });
  return () => {
    listener.remove();
    clearTimeout(away?.timer);
  };
}

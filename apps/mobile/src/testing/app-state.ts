import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

export function announceAppState(state: AppStateStatus): void {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  // A listener that was removed could start a timer that nothing would stop.
  const listeners = calls.filter(
    ([event], index) => event === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  act(() => listeners.forEach(([, listener]) => listener(state)));
}

/** Sends the app to the background, and brings it back that much later. */
export function stayAway(minutes: number): void {
  announceAppState('background');
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);
  announceAppState('active');
  now.mockRestore();
}

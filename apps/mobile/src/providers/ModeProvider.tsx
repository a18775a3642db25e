import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { devicePlatform } from '../mode/device-platform';
import { ModeMachine } from '../mode/mode-machine';
import { watchTimeAway } from '../mode/watch-time-away';

export const ModeContext = createContext<ModeMachine | undefined>(undefined);

export function ModeProvider({ children }: { children: ReactNode }): ReactElement {
  const [machine] = useState(() => new ModeMachine(devicePlatform));
  useEffect(() => void machine.launch(), [machine]);
  // Above the error boundary, or time spent on the crash screen would not count.
  useEffect(() => watchTimeAway(machine.lock), [machine]);
  return <ModeContext value={machine}>{children}</ModeContext>;
}

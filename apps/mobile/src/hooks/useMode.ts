import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { ModeMachine } from '../mode/mode-machine';
import type { ConfigPatch, ModeState } from '../mode/mode.types';
import type { AppConfig } from '../platform/flags';
import type { SecretStore } from '../platform/secrets.types';
import { ModeContext } from '../providers/ModeProvider';
import { useProvided } from './useProvided';

export function useModeMachine(): ModeMachine {
  return useProvided(ModeContext, 'ModeProvider');
}

export function useModeState(): ModeState {
  const machine = useModeMachine();
  return useSyncExternalStore(machine.subscribe, () => machine.state);
}

interface OpenMode extends AppConfig {
  updateConfig(patch: ConfigPatch): Promise<void>;
}

/** For anything under the gate, where a register is open. */
export function useMode(): OpenMode {
  const machine = useModeMachine();
  const state = useModeState();
  const { session } = machine;
  const updateConfig = useCallback((patch: ConfigPatch) => machine.updateConfig(session, patch), [machine, session]);
  if (state.phase !== 'open') throw new Error('useMode needs an open register');
  return { ...state.config, updateConfig };
}

/** Refuses every call after a reset, so that a late reply cannot leave a token in the next mode. */
export function useSecrets(): SecretStore {
  return useModeMachine().session.secrets;
}

/** While the caller is mounted, App Reset calls `stop` and awaits it before it erases anything. */
export function useStopBeforeWipe(stop: () => unknown): void {
  const { session } = useModeMachine();
  const stopLatest = useEffectEvent(stop);
  useEffect(() => session.beforeWipe(() => stopLatest()), [session]);
}

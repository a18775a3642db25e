import { devicePlatform } from '../mode/device-platform';
import { ModeMachine } from '../mode/mode-machine';
import type { ModePlatform } from '../mode/mode.types';
import type { Mode } from '../platform/flags';
import { closeConnections, device } from './device';

export const PIN = '482913';
export const ACCOUNT = {
  backendUrl: 'https://backend.invalid',
  userId: 'user-1',
  name: 'Day shift inspector',
  role: 'Engineer',
} as const;

/** Starts the app's mode machine with no screens, as after a kill. Hashing takes one round, to keep tests quick. */
export async function launchMachine(overrides: Partial<ModePlatform> = {}): Promise<ModeMachine> {
  device.beforeWrite = undefined;
  closeConnections();
  const machine = new ModeMachine({
    ...devicePlatform,
    slowHash: { ...devicePlatform.slowHash, rounds: 1 },
    ...overrides,
  });
  await machine.launch();
  return machine;
}

export async function setUpMode(machine: ModeMachine, mode: Mode): Promise<void> {
  await machine.choose(mode);
  if (mode === 'single') await machine.finishSingleDevice(PIN, ACCOUNT.name);
  if (mode === 'sync') await machine.finishSignIn(ACCOUNT);
}

export function registerOf({ state }: ModeMachine) {
  if (state.phase !== 'open') throw new Error(`No register is open: ${JSON.stringify(state)}`);
  return state.register;
}

import { cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { closeConnections, device } from './device';
import { launchMachine, PIN, registerOf, setUpMode } from './launch-machine';

/** Renders the real app over the test's storage. Calling it again is a kill and a relaunch. */
export async function launchApp(): Promise<void> {
  await cleanupAsync();
  device.beforeWrite = undefined;
  closeConnections();
  // The app updates itself as storage answers, which tests wait for with findBy and no act() could wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App />);
}

export async function unlock(pin = PIN): Promise<void> {
  fireEvent.changeText(await screen.findByTestId('pin'), pin);
  fireEvent.press(screen.getByTestId('unlock'));
  await screen.findByTestId('open-app');
}

/** Sets up a mode with no screens, lets `prepare` fill its register, and launches the app at Home. */
export async function launchAppIn(
  mode: Parameters<typeof setUpMode>[1],
  prepare?: (register: ReturnType<typeof registerOf>) => Promise<unknown>,
): Promise<void> {
  await cleanupAsync();
  const machine = await launchMachine();
  await setUpMode(machine, mode);
  await machine.updateConfig(machine.session, { tutorialDone: true });
  await prepare?.(registerOf(machine));
  await launchApp();
  await (mode === 'single' ? unlock() : screen.findByTestId('open-app'));
}

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left alone, it probes a Google address. A plant's network may reach the backend and nothing else.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back on joining a network, and on returning to the foreground. Returns the way to stop. */
export function onChanceToSync(listener: () => void): () => void {
  let network: string | undefined;
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, type }) => {
    const previous = network;
    network = isConnected ? type : 'none';
    // The first report only says how things stand. Later ones also come for a change of signal strength.
    if (isConnected && previous !== undefined && previous !== network) listener();
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopNetInfo();
    appState.remove();
  };
}

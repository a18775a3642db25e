import { init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { strippedEvent } from './stripped-event';

export { captureException } from '@sentry/react-native';

/** Those that catch unhandled errors, on phones and in browsers. The rest gather context, which is never sent. */
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers', 'Dedupe'];

export function startSentry(dsn: string): void {
  init({
    dsn,
    release: `${Constants.expoConfig?.slug}@${Constants.expoConfig?.version}`,
    // The native SDKs send their own events, which bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
    beforeSend: strippedEvent,
  });
}

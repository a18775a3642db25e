import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { REDIRECT_PATH, type SignInBrowser } from './sign-in.types';

const redirectUri = `hazardous-equipment-inspection://${REDIRECT_PATH}`;

export const signInBrowser: SignInBrowser = {
  redirectUri,
  suggestedBackendUrl: '',
  async open(url) {
    const result = await openAuthSessionAsync(url, redirectUri);
    return result.type === 'success' ? result.url : undefined;
  },
  // Android can report "dismiss" just before a good redirect, and can kill the app while its browser is open.
  onRedirect(listener) {
    const report = (url: string | null): void => void (url?.startsWith(redirectUri) && listener(url));
    void Linking.getInitialURL().then(report);
    const subscription = Linking.addEventListener('url', ({ url }) => report(url));
    return () => subscription.remove();
  },
};

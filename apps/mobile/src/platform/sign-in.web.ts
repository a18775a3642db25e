import { REDIRECT_PATH, type SignInBrowser } from './sign-in.types';

const RETURN_KEY = 'signInReturnPath';

// Taken as the page loads, before the navigator reads the address, so that the code stays out of the history.
const arrival = location.pathname === `/${REDIRECT_PATH}` ? location.href : undefined;
if (arrival) history.replaceState(null, '', sessionStorage.getItem(RETURN_KEY) ?? '/');

export const signInBrowser: SignInBrowser = {
  redirectUri: `${location.origin}/${REDIRECT_PATH}`,
  suggestedBackendUrl: location.origin,
  // The whole page goes, because Microsoft's pages may cut a popup's link to its opener.
  async open(url) {
    sessionStorage.setItem(RETURN_KEY, location.pathname);
    location.assign(url);
    return undefined;
  },
  onRedirect(listener) {
    if (arrival) listener(arrival);
    return () => undefined;
  },
};

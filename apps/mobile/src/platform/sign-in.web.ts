import { REDIRECT_PATH, type SignInBrowser } from './sign-in.types';

const RETURN_KEY = 'signInReturnPath';
const LEAVING_MS = 4000;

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
    // The page shows that it is busy until it has gone. If it is still here, the person chose to stay.
    return new Promise((resolve) => setTimeout(() => resolve(undefined), LEAVING_MS));
  },
  onRedirect(listener) {
    if (arrival) listener(arrival);
    return () => undefined;
  },
};

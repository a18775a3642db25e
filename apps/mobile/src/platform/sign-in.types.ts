export const REDIRECT_PATH = 'signed-in';

/** The hop to Microsoft's pages and back. */
export interface SignInBrowser {
  redirectUri: string;
  /** The backend to suggest: on a desktop, the one that served the app. */
  suggestedBackendUrl: string;
  /** Gives the address that Microsoft sent the browser back to, or nothing if the person came back without one. */
  open(url: string): Promise<string | undefined>;
  /** Reports a redirect that `open` could not: a late one, or one that started the app. Returns the way to stop. */
  onRedirect(listener: (url: string) => void): () => void;
}

/** Only a browser has an address bar and session storage. */
export function forgetPage(): void {}

/** Without this, the next mode would open at the App Reset address. */
export function forgetPage(): void {
  sessionStorage.clear();
  history.replaceState(null, '', '/');
}

/** Makes the navigator open at Home the next time that it starts. */
export function forgetAddress(): void {
  history.replaceState(null, '', '/');
}

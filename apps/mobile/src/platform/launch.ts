/** A phone's app store keeps the app installed and up to date, so there is nothing to do first. */
export function launch(startApp: () => void): void {
  startApp();
}

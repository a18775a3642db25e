import { Snackbar } from 'react-native-snackbar';

/** Confirms something that went well. A failure needs a message that stays. */
export function showToast(text: string): void {
  Snackbar.show({ text, duration: Snackbar.LENGTH_LONG, numberOfLines: 4 });
}

/** The system draws a phone's snackbar. */
export function ToastHost(): null {
  return null;
}

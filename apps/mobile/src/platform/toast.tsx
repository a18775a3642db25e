import { Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Snackbar } from 'react-native-snackbar';
import { noteSystemTap } from './double-tap';
import { CLEAR_OF_FOOTER, WITH_ACTION_MS, type ToastAction } from './toast.types';

// A snackbar takes the taps meant for what is under it. Given a margin, only Android's adds the system bar's height.
const marginBottom = CLEAR_OF_FOOTER + (Platform.OS === 'ios' ? (initialWindowMetrics?.insets.bottom ?? 0) : 0);

/** Confirms something that went well. A failure needs a message that stays. */
export function showToast(text: string, action?: ToastAction): void {
  Snackbar.show({
    text,
    duration: action ? WITH_ACTION_MS : Snackbar.LENGTH_LONG,
    action: action && {
      text: action.label,
      onPress() {
        noteSystemTap();
        action.onPress();
      },
    },
    numberOfLines: 4,
    marginBottom,
  });
}

/** The system draws a phone's snackbar. */
export function ToastHost(): null {
  return null;
}

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

/** The screen says the same, so a device that cannot vibrate loses nothing. */
export function haptic(kind: keyof typeof FEEDBACK): void {
  notificationAsync(FEEDBACK[kind]).catch(() => undefined);
}

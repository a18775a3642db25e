import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { TARGET } from '../theme';
import { acceptTap } from './double-tap';
import { CLEAR_OF_FOOTER, WITH_ACTION_MS, type ToastAction } from './toast.types';

const DURATION_MS = 3500;

let show: typeof showToast | undefined;

export function showToast(text: string, action?: ToastAction): void {
  show?.(text, action);
}

export function ToastHost(): ReactElement | null {
  const [toast, setToast] = useState<{ text: string; action?: ToastAction; serial: number }>();
  useEffect(() => {
    let serial = 0;
    show = (text, action) => setToast({ text, action, serial: ++serial });
    return () => (show = undefined);
  }, []);
  if (!toast) return null;
  const { action } = toast;
  return (
    <Snackbar
      key={toast.serial}
      visible
      testID="toast"
      pointerEvents={action ? 'auto' : 'none'}
      action={
        action && {
          label: action.label,
          onPress: (event) => acceptTap(event) && action.onPress(),
          contentStyle: styles.action,
          testID: 'toast-action',
        }
      }
      duration={action ? WITH_ACTION_MS : DURATION_MS}
      onDismiss={() => setToast(undefined)}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {toast.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: CLEAR_OF_FOOTER, alignItems: 'center' },
  action: { minHeight: TARGET },
  toast: { maxWidth: 480 },
});

import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { CLEAR_OF_FOOTER } from './toast.types';

const DURATION_MS = 3500;

let show: ((text: string) => void) | undefined;

export function showToast(text: string): void {
  show?.(text);
}

export function ToastHost(): ReactElement | null {
  const [toast, setToast] = useState<{ text: string; serial: number }>();
  useEffect(() => {
    let serial = 0;
    show = (text) => setToast({ text, serial: ++serial });
    return () => (show = undefined);
  }, []);
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.serial}
      visible
      testID="toast"
      pointerEvents="none"
      duration={DURATION_MS}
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
  toast: { maxWidth: 480 },
});

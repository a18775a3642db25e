import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { InViewContext } from '../hooks/useQueryScope';

/** Wraps every screen. A covered one is out of the keyboard's reach, and reads what it missed once it is uncovered. */
export function Scene({ children }: { children: ReactNode }): ReactElement {
  const client = useQueryClient();
  const isFocused = useIsFocused();
  const inView = useRef(isFocused);
  useLayoutEffect(() => {
    inView.current = isFocused;
    if (!isFocused) return;
    void client.refetchQueries(
      { type: 'active', predicate: (query) => query.isStaleByTime(Infinity) },
      { cancelRefetch: false },
    );
  }, [client, isFocused]);
  return (
    <View style={[styles.scene, !isFocused && Platform.OS === 'web' && styles.covered]}>
      <InViewContext value={inView}>{children}</InViewContext>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Unlike `display: none` it keeps the layout, so a list does not measure and draw its rows again both ways.
  covered: { contentVisibility: 'hidden' } as ViewStyle,
});

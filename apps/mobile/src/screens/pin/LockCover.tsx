import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoveredContext } from '../../hooks/useCovered';
import { UnlockScreen } from './UnlockScreen';

/** Hides the app behind the PIN without unmounting it, so that a half-filled form is still there afterwards. */
export function LockCover({ covered, children }: { covered: boolean; children: ReactNode }): ReactElement {
  return (
    <>
      <View testID="open-app" style={covered ? styles.hidden : styles.shown}>
        <CoveredContext value={covered}>{children}</CoveredContext>
      </View>
      {covered && <UnlockScreen />}
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });

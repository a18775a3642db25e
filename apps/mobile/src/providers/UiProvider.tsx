import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '@hei/shared';
import { ToastHost } from '../platform/toast';
import { FONT_FILES } from '../theme/font-files';
import { DARK_THEME, LIGHT_THEME } from '../theme/themes';
import { ThemeContext } from '../theme/useTheme';
import { ConfirmProvider } from './ConfirmProvider';

/** What every screen needs, with or without an open register. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  // A font that fails to load must not keep anyone from the register.
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.page }]}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={theme}>
            <PaperProvider theme={theme.paper}>
              <StatusBar style="auto" />
              <ConfirmProvider>{(fontsLoaded || fontError) && children}</ConfirmProvider>
              <ToastHost />
            </PaperProvider>
          </ThemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

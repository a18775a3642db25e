import { getFocusedRouteNameFromRoute, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardSafe } from '../components/KeyboardSafe';
import { useCovered } from '../hooks/useCovered';
import { useIsWide } from '../hooks/useIsWide';
import { useTheme } from '../theme';
import { linking } from './linking';
import { navigationRef } from './navigation-ref';
import { StackOverTabs } from './Navigators';
import { SideBar } from './SideBar';

interface Props {
  /** Full width above every screen, clear of the status bar. */
  banner?: ReactNode;
  /** Drawn last, in a parent that fills the window. */
  overlay?: ReactNode;
}

function currentTrail(): string[] {
  const routes = navigationRef.getRootState()?.routes ?? [];
  return routes.map((route) => (route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route.name));
}

export function RootNavigator({ banner, overlay }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, navigation: theme } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const isWide = useIsWide();
  // A title can name equipment, so the lock hides it too.
  const isCovered = useCovered();
  const [trail, setTrail] = useState(['Home']);
  // Made once, so that a new trail does not render every screen again.
  const [screens] = useState(<StackOverTabs />);
  const followState = (): void => setTrail(currentTrail());
  const isUnderBlueHeader = trail.at(-1) === 'Home' && !isWide;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) =>
          options?.title && !isCovered ? t('navigation.documentTitle', { title: options.title }) : t('common.appName'),
      }}
      onReady={followState}
      onStateChange={followState}
    >
      <StatusBar style={isUnderBlueHeader ? 'light' : 'auto'} />
      <KeyboardSafe style={{ paddingLeft: left, paddingRight: right }}>
        <View style={{ height: top, backgroundColor: isUnderBlueHeader ? colors.primary.fill : colors.page }} />
        {banner}
        <View style={styles.beside}>
          {isWide && <SideBar trail={trail} />}
          <View style={styles.fill}>{screens}</View>
        </View>
      </KeyboardSafe>
      {overlay}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ beside: { flex: 1, flexDirection: 'row' }, fill: { flex: 1 } });

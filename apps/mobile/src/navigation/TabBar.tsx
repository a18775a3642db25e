import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Icon, Tappable, Text, TutorialTarget } from '../components';
import { useIsWide } from '../hooks/useIsWide';
import { SPACE, useTheme } from '../theme';
import { TAB_ICONS, TAB_NAMES } from './destinations';
import type { TabName } from './routes.types';

interface TabProps {
  name: TabName;
  isCurrent: boolean;
  onPress(name: TabName): void;
}

/** Memoised, since the navigator draws its bar three times for each change of tab. */
const Tab = memo(function Tab({ name, isCurrent, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const tone = isCurrent ? 'primary' : 'neutral';
  return (
    <TutorialTarget name={name} fills>
      <Tappable
        role="tab"
        aria-selected={isCurrent}
        testID={`nav-${name.toLowerCase()}`}
        style={styles.tab}
        onPress={() => onPress(name)}
      >
        <Icon name={isCurrent ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={24} tone={tone} />
        <Text variant="badge" tone={tone} maxFontSizeMultiplier={1.5}>
          {t(`navigation.${name}`)}
        </Text>
      </Tappable>
    </TutorialTarget>
  );
});

/** The stock bar has a fixed height and equal columns, which cut the labels off at large text sizes. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const open = useLatestCallback((name: TabName) => navigation.navigate(name, undefined, { merge: true }));
  if (useIsWide()) return null;
  return (
    <View
      role="navigation"
      aria-label={t('navigation.menu')}
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {TAB_NAMES.map((name, index) => (
          <Tab key={name} name={name} isCurrent={state.index === index} onPress={open} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm, outlineOffset: -3 },
});

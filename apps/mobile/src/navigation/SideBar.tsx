import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Tappable, Text, type IconName, TutorialTarget } from '../components';
import { RADIUS, scalable, SPACE, useTheme } from '../theme';
import { TAB_ICONS, TAB_NAMES } from './destinations';
import { navigationRef, openTab } from './navigation-ref';
import type { TabName } from './routes.types';

const TOOL_ICONS = {
  Scan: 'scan',
  Plan: 'calendar',
  WorkPacks: 'briefcase',
  Reviews: 'checkmark-done',
  Reports: 'document-text',
  Activity: 'time',
  Import: 'cloud-upload',
} as const;
type ToolName = keyof typeof TOOL_ICONS;
const TOOL_NAMES = Object.keys(TOOL_ICONS) as ToolName[];

function openTool(name: ToolName): void {
  const isOpen = navigationRef.getRootState()?.routes.some((route) => route.name === name);
  navigationRef.dispatch(isOpen ? StackActions.popTo(name) : StackActions.push(name));
}

interface ItemProps {
  name: TabName | ToolName;
  icon: IconName;
  isCurrent: boolean;
  onPress(): void;
}

function Item({ name, icon, isCurrent, onPress }: ItemProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Tappable
      aria-current={isCurrent ? 'page' : undefined}
      testID={`nav-${name.toLowerCase()}`}
      onPress={onPress}
      style={[styles.item, isCurrent && { backgroundColor: colors.primary.tint }]}
    >
      <Icon name={isCurrent ? icon : (`${icon}-outline` as IconName)} tone={isCurrent ? 'primary' : 'neutral'} />
      <Text variant={isCurrent ? 'strong' : 'body'} tone={isCurrent ? 'primary' : undefined}>
        {t(`navigation.${name}`)}
      </Text>
    </Tappable>
  );
}

/** `trail` names the open tab and then each screen above it. */
export function SideBar({ trail }: { trail: string[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const current = trail.findLast((name) => name in TOOL_ICONS || name in TAB_ICONS);
  return (
    <View
      role="navigation"
      aria-label={t('navigation.menu')}
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <ScrollView contentContainerStyle={styles.items}>
        <View style={styles.brand}>
          <View style={[styles.mark, { backgroundColor: colors.primary.fill }]}>
            <Icon name="shield-checkmark" color={colors.primary.onFill} />
          </View>
          <Text variant="heading">{t('common.appName')}</Text>
        </View>
        {TAB_NAMES.map((name) => (
          <TutorialTarget key={name} name={name}>
            <Item name={name} icon={TAB_ICONS[name]} isCurrent={name === current} onPress={() => openTab(name)} />
          </TutorialTarget>
        ))}
        <View style={[styles.rule, { backgroundColor: colors.border }]} />
        {TOOL_NAMES.map((name) => (
          <Item
            key={name}
            name={name}
            icon={TOOL_ICONS[name]}
            isCurrent={name === current}
            onPress={() => openTool(name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: scalable(216), borderRightWidth: StyleSheet.hairlineWidth },
  items: { padding: SPACE.md, gap: SPACE.xs },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.lg,
  },
  mark: { width: 36, height: 36, borderRadius: RADIUS.control, alignItems: 'center', justifyContent: 'center' },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  rule: { height: StyleSheet.hairlineWidth, margin: SPACE.sm },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SyncStatus, UnsentCounts } from '@hei/register';
import { Icon, Tappable, Text, type IconName } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsSynchronised, useSync } from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';
import { SPACE, TARGET, useTheme } from '../../theme';
import { lastSyncText } from './last-sync';
import { pendingText } from './sync-notice';

function iconOf({ problem }: SyncStatus, unsent: UnsentCounts | undefined): IconName {
  if (unsent?.rejected) return 'alert-circle-outline';
  if (problem) return 'cloud-offline-outline';
  return unsent?.pending || unsent?.photos ? 'cloud-upload-outline' : 'cloud-done-outline';
}

function Badge(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const today = useToday();
  const { status, unsent } = useSync();
  const { lastSyncAt } = status;
  const color = colors.primary.onFill;

  return (
    <Tappable
      testID="sync-badge"
      style={[styles.badge, { backgroundColor: colors.hero }]}
      onPress={() => navigation.navigate('Sync')}
    >
      <Icon name={iconOf(status, unsent)} size={22} color={color} />
      <View style={styles.words}>
        <Text variant="label" style={{ color }} testID="sync-badge-pending">
          {unsent ? pendingText(unsent) : t('common.loading')}
        </Text>
        <Text variant="caption" style={{ color }} testID="sync-badge-time">
          {lastSyncAt ? t('sync.lastSyncAt', { time: lastSyncText(lastSyncAt, today) }) : t('sync.neverSynced')}
        </Text>
      </View>
    </Tappable>
  );
}

/** For Home's blue header. */
export function SyncBadge(): ReactElement | null {
  return useIsSynchronised() ? <Badge /> : null;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: TARGET / 2,
  },
  words: { flexShrink: 1 },
});

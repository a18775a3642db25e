import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '@hei/shared';
import { dotted, Heading, Row, Text } from '../../components';
import { useToday } from '../../hooks/useToday';
import { MAX_WIDTH, RADIUS, SPACE, useTheme } from '../../theme';
import { SyncBadge } from '../../features/sync/SyncBadge';

export function HomeHeader({ equipmentCount }: { equipmentCount: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const { fill, onFill } = useTheme().colors.primary;
  const total = equipmentCount === undefined ? undefined : t('home.total', { count: equipmentCount });
  return (
    <View style={[styles.header, { backgroundColor: fill }]}>
      <Row gap="md" style={styles.content}>
        <View style={styles.titles}>
          <Heading level={1} style={{ color: onFill }}>
            {t('common.appName')}
          </Heading>
          <Text testID="home-total" style={{ color: onFill }}>
            {dotted(formatDay(useToday()), total)}
          </Text>
        </View>
        <SyncBadge />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomLeftRadius: RADIUS.chip, borderBottomRightRadius: RADIUS.chip },
  content: {
    width: '100%',
    maxWidth: MAX_WIDTH.table,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xl,
  },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
});

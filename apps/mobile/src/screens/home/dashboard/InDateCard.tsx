import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTrend, percentInDate, type HomeCounts } from '@hei/register';
import { formatDay, t } from '@hei/shared';
import { Badge, Card, Row, Tappable, Text } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../../hooks/useRegisterQuery';
import { scalable, SPACE, useTheme } from '../../../theme';

function SinceLastMonth({ percent }: { percent: number }): ReactElement | null {
  const last = useRegisterQuery(getTrend).data?.at(-1);
  const before = last?.counts && percentInDate(last.counts);
  if (!last || before === undefined) return null;
  const [day, count] = [formatDay(last.day), Math.abs(percent - before)];
  if (percent === before) return <Badge label={t('dashboard.level', { day })} />;
  return percent > before ? (
    <Badge tone="primary" icon="arrow-up" label={t('dashboard.up', { count, day })} />
  ) : (
    <Badge tone="fail" icon="arrow-down" label={t('dashboard.down', { count, day })} />
  );
}

export function InDateCard({ counts }: { counts: HomeCounts }): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { equipment, overdue, dueSoon } = counts;
  const percent = percentInDate(counts) ?? 0;
  // None is green, since an item that is in date may still have something open.
  const parts = [
    { due: 'later', count: equipment - overdue - dueSoon, color: colors.series[1] },
    { due: 'due-soon', count: dueSoon, color: colors.series[0] },
    { due: 'overdue', count: overdue, color: colors.fail.fill },
  ] as const;
  return (
    <Card title={t('dashboard.inDate')} testID="in-date" style={styles.card}>
      <View>
        <Text variant="count" testID="in-date-percent" style={styles.percent}>
          {t('dashboard.percent', { percent })}
        </Text>
        <Text tone="secondary">{t('dashboard.inDateOf', { inDate: equipment - overdue, count: equipment })}</Text>
        <Row style={styles.change}>
          <SinceLastMonth percent={percent} />
        </Row>
      </View>
      <View>
        <View style={styles.bar}>
          {parts
            .filter(({ count }) => count > 0)
            .map(({ due, count, color }) => (
              <View key={due} style={[styles.segment, { flexGrow: count, backgroundColor: color }]} />
            ))}
        </View>
        <Row gap="xs" style={styles.parts}>
          {parts.map(({ due, count, color }) => (
            <Tappable
              key={due}
              testID={`share-${due}`}
              style={styles.part}
              onPress={() => navigation.navigate('EquipmentList', { due })}
            >
              <View style={[styles.key, { borderColor: color }]}>
                <Text variant="label">{count}</Text>
                <Text variant="caption" tone="secondary">
                  {t(`dashboard.part.${due}`)}
                </Text>
              </View>
            </Tappable>
          ))}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACE.xs, justifyContent: 'space-between' },
  percent: { fontSize: scalable(52), lineHeight: scalable(58) },
  change: { minHeight: 36, alignContent: 'center' },
  bar: { flexDirection: 'row', gap: 2, height: 16, borderRadius: 4, overflow: 'hidden' },
  segment: { minWidth: 4 },
  parts: { justifyContent: 'space-between' },
  part: { justifyContent: 'flex-end' },
  key: { borderLeftWidth: 4, paddingLeft: 6 },
});

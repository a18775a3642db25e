import type { ReactElement } from 'react';
import { percentInDate, type PastCounts } from '@hei/register';
import { formatDay, t } from '@hei/shared';
import { Card, ProgressBar, QueryView, Text } from '../../../components';
import { BarChart } from '../../../components/charts/BarChart';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useToday';
import { useTheme } from '../../../theme';
import { useTrend } from './useTrend';

export function TrendCard({ counts: present }: { counts: PastCounts }): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const today = useToday();
  const trend = useTrend();
  return (
    <Card
      title={t('dashboard.trend')}
      action={
        <Text variant="caption" tone="secondary">
          {t('dashboard.trendHint')}
        </Text>
      }
    >
      <QueryView query={trend}>
        {(points) =>
          points.every(({ counts }) => counts?.equipment === 0) ? (
            <Text tone="secondary">{t('dashboard.trendEmpty')}</Text>
          ) : (
            <BarChart
              startsAtEnd
              testID="trend"
              height={128}
              selected={today}
              series={[
                { label: t('dashboard.inDate'), color: colors.series[1] },
                { label: t('dashboard.part.overdue'), color: colors.fail.fill },
              ]}
              format={(percent) => t('dashboard.percent', { percent })}
              bars={[...points, { day: today, counts: present }].map(({ day, counts }) => {
                const percent = counts && percentInDate(counts);
                const [, month = '', year] = formatDay(day).split(' ');
                return {
                  key: day,
                  name: formatDay(day),
                  label: day === today ? t('dashboard.today') : month,
                  group: year,
                  values: percent === undefined ? [] : [percent, 100 - percent],
                  figure: percent === undefined ? t('dashboard.noEquipment') : t('dashboard.percent', { percent }),
                  onPress: () =>
                    day === today
                      ? navigation.navigate('EquipmentList', counts?.overdue ? { due: 'overdue' } : {})
                      : navigation.navigate('AsAt', { day }),
                };
              })}
            />
          )
        }
      </QueryView>
      {trend.progress !== undefined && (
        <ProgressBar label={t('dashboard.trendWorking')} done={trend.progress} total={1} testID="trend-progress" />
      )}
    </Card>
  );
}

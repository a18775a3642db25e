import { getPlan, type Plan, type Workload } from '@hei/register';
import { formatMonth, GRADES, t } from '@hei/shared';
import type { ReactElement } from 'react';
import { Button, Callout, Card, Choices, Columns, Row, Text } from '../../components';
import { BarChart } from '../../components/charts/BarChart';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useTheme } from '../../theme';
import { figureOf, hoursOf, type PlanView } from './plan-view';

interface Props {
  plan: Plan;
  view: PlanView;
  onChange(view: PlanView): void;
  onOpen(period: string): void;
}

const allMinutes = ({ total, backlog }: Plan): number => total.minutes + backlog.minutes;

function allWork(plan: Plan): string {
  const [count, minutes] = [plan.total.inspections + plan.backlog.inspections, allMinutes(plan)];
  return t('plan.work', { count, figure: figureOf(count), hours: hoursOf({ inspections: count, minutes }) });
}

function LotComparison({ view: { siteId, areaId, grade } }: Pick<Props, 'view'>): ReactElement {
  const withLots = useRegisterQuery(getPlan, { siteId, areaId, grade }).data;
  const without = useRegisterQuery(getPlan, { siteId, areaId, grade, withoutLots: true }).data;
  return (
    <Text testID="plan-comparison">
      {withLots && without
        ? t('plan.comparison', { with: allWork(withLots), without: allWork(without) })
        : t('plan.working')}
      {withLots && without && allMinutes(withLots) > allMinutes(without) && ` ${t('plan.lotsCostMore')}`}
    </Text>
  );
}

export function PlanChart({ plan, view, onChange, onOpen }: Props): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const {
    months,
    crewHours,
    sitesWithoutCrew: [unsetSite],
  } = plan;
  const measure = ({ inspections, minutes }: Workload): number => (view.showsCounts ? inspections : minutes / 60);
  const monthsOver = months.filter(({ isOverCapacity }) => isOverCapacity).length;
  const hours = figureOf(crewHours ?? 0);
  return (
    <Card title={t('plan.chart')}>
      <Columns minWidth={240}>
        <Choices
          label={t('plan.measure.label')}
          options={[false, true].map((value) => ({
            value,
            label: t(value ? 'plan.measure.inspections' : 'plan.measure.hours'),
          }))}
          value={!!view.showsCounts}
          testID="plan-counts"
          onChange={(chosen) => onChange({ ...view, showsCounts: chosen || undefined })}
        />
        <Choices
          label={t('plan.lots.label')}
          options={[false, true].map((value) => ({ value, label: t(value ? 'plan.lots.without' : 'plan.lots.with') }))}
          value={!!view.withoutLots}
          testID="plan-without-lots"
          onChange={(chosen) => onChange({ ...view, withoutLots: chosen || undefined })}
        />
      </Columns>
      <BarChart
        testID="plan-chart"
        series={GRADES.map((grade, index) => ({
          label: t(`terms.grade.${grade}`),
          color: colors.series[index] as string,
        }))}
        bars={months.map(({ key, grades }) => ({
          key,
          label: formatMonth(key, 'brief'),
          group: key.slice(0, 4),
          name: formatMonth(key),
          values: GRADES.map((grade) => measure(grades[grade])),
          onPress: () => onOpen(key),
        }))}
        line={
          crewHours === undefined || view.showsCounts
            ? undefined
            : { label: t('plan.capacity', { hours }), value: crewHours }
        }
        format={figureOf}
      />
      <LotComparison view={view} />
      {monthsOver > 0 && <Callout tone="warning" message={t('plan.monthsOver', { count: monthsOver, hours })} />}
      {unsetSite && (
        <Row>
          <Button
            variant="plain"
            needs="edit-places"
            icon="people-outline"
            label={t('plan.setCapacity', { name: unsetSite.name })}
            testID="set-crew-hours"
            onPress={() => navigation.navigate('SiteEdit', { siteId: unsetSite.key })}
          />
        </Row>
      )}
    </Card>
  );
}

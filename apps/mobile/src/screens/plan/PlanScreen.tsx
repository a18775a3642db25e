import { BACKLOG, getPlan, listPlannedIds, type Plan, type Workload } from '@hei/register';
import { t } from '@hei/shared';
import { useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  Callout,
  ChipRow,
  Choices,
  DataTable,
  EmptyState,
  FilterChip,
  Row,
  SaveTableButtons,
  Screen,
  Text,
  Tiles,
  TutorialTarget,
} from '../../components';
import { useFilterOptions } from '../../components/equipment/filter-options';
import { GRADE_OPTIONS } from '../../features/inspection/options';
import { GenerateDueSamples } from '../../features/lots/GenerateDueSamples';
import { MakePackButton, SuggestedPack } from '../../features/planning/MakePackButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSteadyQuery } from '../../hooks/useRegisterQuery';
import { useToday } from '../../hooks/useToday';
import { useUrlFilter } from '../../hooks/useUrlFilter';
import { hoursOf, packForPeriod, parsePlanView, periodName, type PlanView } from './plan-view';
import { PlanChart } from './PlanChart';
import { BREAKDOWNS, PlanCard, planColumns, planRows, planTable, type Breakdown } from './PlanRows';

function PlanFilters({ view, onChange }: { view: PlanView; onChange(view: PlanView): void }): ReactElement {
  const options = useFilterOptions(view.siteId);
  return (
    <ChipRow>
      <FilterChip
        label={t('plan.by.site')}
        options={options.siteId}
        value={view.siteId}
        testID="filter-site"
        onChange={(siteId) => onChange(parsePlanView({ ...view, siteId, areaId: undefined }))}
      />
      <FilterChip
        label={t('plan.by.area')}
        options={options.areaId}
        value={view.areaId}
        testID="filter-area"
        onChange={(areaId) => onChange(parsePlanView({ ...view, areaId }))}
      />
      <FilterChip
        label={t('plan.grade')}
        options={GRADE_OPTIONS}
        value={view.grade}
        testID="filter-grade"
        onChange={(grade) => onChange({ ...view, grade })}
      />
    </ChipRow>
  );
}

function PlanTiles({ plan, onOpen }: { plan: Plan; onOpen(period: string): void }): ReactElement {
  const {
    backlog,
    total,
    months: [month],
  } = plan;
  const figures = (work: Workload): { value: number; note: string } => ({
    value: work.inspections,
    note: hoursOf(work),
  });
  const tone = backlog.inspections > 0 ? 'fail' : undefined;
  return (
    <Tiles
      tiles={[
        { label: t('plan.backlog'), ...figures(backlog), tone, testID: 'plan-backlog', onPress: () => onOpen(BACKLOG) },
        { label: t('plan.thisMonth'), ...figures(month), testID: 'plan-month', onPress: () => onOpen(month.key) },
        { label: t('plan.threeYears'), ...figures(total), testID: 'plan-total' },
      ]}
    />
  );
}

function PlanActions({ plan, view }: { plan: Plan; view: PlanView }): ReactElement {
  const navigation = useAppNavigation();
  const {
    backlog,
    months: [month],
  } = plan;
  const pack = packForPeriod(month.key, useToday());
  const name = backlog.inspections > 0 ? t('plan.withBacklog', { month: periodName(month.key) }) : pack.name;
  return (
    <Row>
      <SuggestedPack value={{ ...pack, name }}>
        <MakePackButton
          label={t('plan.assignMonth')}
          disabled={backlog.inspections + month.inspections === 0}
          testID="assign-month"
          items={(register) => listPlannedIds(register, view, [BACKLOG, month.key])}
        />
      </SuggestedPack>
      <Button
        variant="outlined"
        icon="power"
        label={t('plan.shutdown.action')}
        testID="plan-shutdown"
        onPress={() => navigation.navigate('Shutdown', view.siteId ? { siteId: view.siteId } : undefined)}
      />
    </Row>
  );
}

export function PlanScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const [view, setView] = useUrlFilter(parsePlanView);
  const [by, setBy] = useState<Breakdown>('month');
  const { siteId, areaId, grade, withoutLots } = view;
  const { data: plan, error, refetch } = useSteadyQuery(getPlan, { siteId, areaId, grade, withoutLots });
  const rows = plan && planRows(plan, by).filter((row) => row.inspections > 0 || row.backlog);
  const columns = useMemo(() => planColumns(by), [by]);
  const hasWork = plan && !!rows?.length;

  function openPeriod(period: string): void {
    const chosen = Object.entries({ siteId, areaId, plannedGrade: grade, withoutLots }).filter(([, value]) => value);
    navigation.navigate('PlannedItems', { period, ...Object.fromEntries(chosen) });
  }

  function openRow(key: string): void {
    if (by === 'month') return openPeriod(key);
    setView({ ...view, [`${by}Id`]: key });
    setBy(by === 'site' ? 'area' : 'month');
  }

  return (
    <Screen title={t('plan.title')} subtitle={t('plan.subtitle')} scroll={false} testID="plan">
      <DataTable
        query={{ data: rows, error, refetch }}
        columns={columns}
        Card={PlanCard}
        testID="plan-list"
        keyOf={({ key }) => key}
        testIdOf={() => 'plan-row'}
        onOpen={({ key }) => openRow(key)}
        header={
          <>
            <PlanFilters view={view} onChange={setView} />
            {hasWork && (
              <>
                <TutorialTarget name="plan">
                  <PlanTiles plan={plan} onOpen={openPeriod} />
                </TutorialTarget>
                <GenerateDueSamples />
                <PlanActions plan={plan} view={view} />
                <PlanChart plan={plan} view={view} onChange={setView} onOpen={openPeriod} />
                <Text tone="secondary" testID="plan-assumes">
                  {t('plan.assumes')}
                </Text>
                {plan.unsampledLots > 0 && (
                  <Callout tone="warning" message={t('plan.unsampled', { count: plan.unsampledLots })} />
                )}
                <Choices
                  label={t('plan.by.label')}
                  options={BREAKDOWNS.map((value) => ({ value, label: t(`plan.by.${value}`) }))}
                  value={by}
                  testID="plan-by"
                  onChange={setBy}
                />
                <SaveTableButtons
                  fileName={`plan-by-${by}-${today}`}
                  variant="plain"
                  testID="plan-export"
                  table={() => planTable(plan, by)}
                />
              </>
            )}
          </>
        }
        empty={<EmptyState icon="calendar-outline" title={t('plan.empty.title')} message={t('plan.empty.message')} />}
      />
    </Screen>
  );
}

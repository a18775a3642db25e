import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countInspectionReport,
  inspectionReportCsv,
  listInspectionReport,
  periodSchema,
  type Page,
  type Period,
  type Register,
  type ReportedInspection,
} from '@hei/register';
import { formatDay } from '@hei/shared';
import {
  Badge,
  Card,
  Columns,
  DateField,
  EmptyState,
  PagedList,
  ResultBadge,
  Row,
  SaveCsvButton,
  Text,
} from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWide } from '../../hooks/useIsWide';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { SKIP, useSteadyQuery } from '../../hooks/useRegisterQuery';
import { ReportHead, ReportRow } from './ReportRow';

/** While a date is half typed there is no period, and nothing to list. */
async function listPage(register: Register, period: Period | null, offset: number): Promise<Page<ReportedInspection>> {
  return period ? listInspectionReport(register, period, offset) : { items: [], nextOffset: null };
}

function InspectionRow({ item }: { item: ReportedInspection }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, grade, performedOn, inspector, result, cycleId, voided } = item.inspection;
  return (
    <ReportRow {...item} onPress={() => navigation.navigate('Inspection', { inspectionId: id })}>
      <Row>
        <ResultBadge result={result} />
        <Badge label={t(`terms.grade.${grade}`)} />
        {cycleId !== undefined && <Badge tone="primary" label={t('reports.column.sampled')} />}
        {voided && <Badge tone="warning" icon="ban" label={t('reports.column.voided')} />}
      </Row>
      <Text variant="caption" tone="secondary">
        {formatDay(performedOn)} · {inspector}
      </Text>
    </ReportRow>
  );
}

export function InspectionReport({
  period,
  onChange,
}: {
  period: Partial<Period>;
  onChange(period: Partial<Period>): void;
}): ReactElement {
  const { t } = useTranslation();
  const { data: valid, error } = periodSchema.safeParse(period);
  const { data: count } = useSteadyQuery(countInspectionReport, valid ?? SKIP);
  const isWide = useIsWide();
  const query = usePagedQuery(listPage, valid ?? null);
  const header = (
    <>
      <Card>
        <Columns minWidth={180}>
          {(['from', 'to'] as const).map((end) => (
            <DateField
              key={end}
              label={t(`reports.${end}`)}
              value={period[end]}
              error={error?.issues.find(({ path }) => path[0] === end)?.message}
              onChange={(day) => onChange({ ...period, [end]: day })}
              testID={`report-${end}`}
            />
          ))}
        </Columns>
        {valid && count !== undefined && (
          <Text variant="strong" testID="report-count">
            {t('reports.inspectionCount', { count })}
          </Text>
        )}
      </Card>
      {valid && (
        <SaveCsvButton
          variant="filled"
          label={t('reports.export')}
          fileName={`inspections-${valid.from}-to-${valid.to}`}
          csv={(register, onProgress) => inspectionReportCsv(register, valid, onProgress)}
          testID="report-export"
        />
      )}
      {!!query.data?.length && <ReportHead resultLabel={t('reports.column.result')} />}
    </>
  );
  return (
    <PagedList
      query={query}
      joined={isWide}
      keyOf={({ inspection }) => inspection.id}
      renderItem={(item) => <InspectionRow item={item} />}
      header={header}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t(valid ? 'reports.noInspections' : 'reports.noPeriod')}
          message={t('reports.choosePeriod')}
        />
      }
    />
  );
}

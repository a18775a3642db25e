import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  answersTable,
  countInspectionReport,
  inspectionReportCsv,
  listInspectionReport,
  periodSchema,
  type Page,
  type Period,
  type Register,
  type ReportedInspection,
} from '@hei/register';
import {
  Card,
  ColumnsButton,
  DataTable,
  EmptyState,
  Row,
  SaveCsvButton,
  SaveTableButtons,
  Text,
  useColumnChoice,
} from '../../components';
import type { Sorting } from '../../components/table/DataTable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { SKIP, useSteadyQuery } from '../../hooks/useRegisterQuery';
import { INSPECTION_COLUMNS, InspectionCard } from './InspectionColumns';
import { PeriodFields, type PeriodProps } from './PeriodFields';

/** While a date is half typed there is no period, and nothing to list. */
async function listPage(
  register: Register,
  { period, sort }: { period?: Period; sort?: string },
  offset: number,
): Promise<Page<ReportedInspection>> {
  return period ? listInspectionReport(register, period, offset, sort) : { items: [], nextOffset: null };
}

export function InspectionReport({ period, onChange, ...sorting }: Sorting & PeriodProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: valid } = periodSchema.safeParse(period);
  const { data: count } = useSteadyQuery(countInspectionReport, valid ?? SKIP);
  const columns = useColumnChoice('inspections', INSPECTION_COLUMNS);
  const query = usePagedQuery(listPage, { period: valid, sort: sorting.sort });
  const header = (
    <>
      <Card>
        <PeriodFields period={period} onChange={onChange} />
        {valid && count !== undefined && (
          <Text variant="strong" testID="report-count">
            {t('reports.inspectionCount', { count })}
          </Text>
        )}
      </Card>
      {valid && (
        <Row>
          <SaveCsvButton
            variant="filled"
            label={t('reports.export')}
            fileName={`inspections-${valid.from}-to-${valid.to}`}
            csv={(register, onProgress) => inspectionReportCsv(register, valid, onProgress)}
            testID="report-export"
          />
          <SaveTableButtons
            labels={{ csv: t('reports.answersAs.csv'), xlsx: t('reports.answersAs.xlsx') }}
            fileName={`answers-${valid.from}-to-${valid.to}`}
            table={(register, onProgress) => answersTable(register, valid, onProgress)}
            testID="answers-export"
          />
          <ColumnsButton choice={columns} />
        </Row>
      )}
    </>
  );
  return (
    <DataTable
      {...sorting}
      query={query}
      testID="report-list"
      columns={columns.shown}
      Card={InspectionCard}
      keyOf={({ inspection }) => inspection.id}
      testIdOf={() => 'report-row'}
      onOpen={({ inspection }) => navigation.navigate('Inspection', { inspectionId: inspection.id })}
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

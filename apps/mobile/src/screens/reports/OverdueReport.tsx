import { useMemo, type ReactElement } from 'react';
import {
  countOverdueReport,
  listCustomFields,
  listOverdueReport,
  overdueReportCsv,
  type OverdueItem,
  type Page,
  type Register,
} from '@hei/register';
import { t, type CustomField } from '@hei/shared';
import {
  ColumnsButton,
  DataTable,
  EmptyState,
  Row,
  SaveCsvButton,
  Text,
  Tiles,
  useColumnChoice,
  type TableColumn,
} from '../../components';
import { EquipmentCard, equipmentColumns } from '../../components/equipment/EquipmentColumns';
import type { Sorting } from '../../components/table/DataTable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useToday } from '../../hooks/useToday';

const listPage = (register: Register, sort: string | undefined, offset: number): Promise<Page<OverdueItem>> =>
  listOverdueReport(register, offset, sort);

function HighFaults({ item }: { item: OverdueItem }): ReactElement[] {
  return item.highFaults.map(({ description, daysOpen }, index) => (
    <Text key={index} variant="caption" tone="fail">
      {t('reports.highFault', { description, count: daysOpen })}
    </Text>
  ));
}

function OverdueCard({ item }: { item: OverdueItem }): ReactElement {
  return (
    <>
      <EquipmentCard item={item} />
      <HighFaults item={item} />
    </>
  );
}

/** The equipment list's columns, with each high fault named under the open issues. */
function overdueColumns(customFields: CustomField[] = []): TableColumn<OverdueItem>[] {
  return equipmentColumns(customFields).map((column) =>
    column.id === 'faults'
      ? {
          ...column,
          cell: (item: OverdueItem) => (
            <>
              {column.cell(item)}
              <HighFaults item={item} />
            </>
          ),
        }
      : column,
  );
}

export function OverdueReport(sorting: Sorting): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: counts } = useRegisterQuery(countOverdueReport);
  const { data: customFields } = useRegisterQuery(listCustomFields);
  const columns = useColumnChoice(
    'overdue',
    useMemo(() => overdueColumns(customFields), [customFields]),
  );
  const query = usePagedQuery(listPage, sorting.sort);
  return (
    <DataTable
      {...sorting}
      query={query}
      testID="report-list"
      columns={columns.shown}
      Card={OverdueCard}
      keyOf={({ equipment }) => equipment.id}
      testIdOf={() => 'report-row'}
      onOpen={({ equipment }) => navigation.navigate('EquipmentDetail', { equipmentId: equipment.id })}
      header={
        counts && (
          <>
            <Tiles
              tiles={(['overdue', 'withHighFault'] as const).map((kind) => ({
                label: t(`reports.count.${kind}`),
                value: counts[kind],
                tone: counts[kind] > 0 ? 'fail' : undefined,
                testID: `report-count-${kind === 'overdue' ? kind : 'high'}`,
              }))}
            />
            <Row>
              <SaveCsvButton
                variant="filled"
                label={t('reports.export')}
                fileName={`overdue-${today}`}
                csv={overdueReportCsv}
                testID="report-export"
              />
              <ColumnsButton choice={columns} />
            </Row>
          </>
        )
      }
      empty={
        <EmptyState
          icon="checkmark-circle"
          tone="pass"
          title={t('reports.noneOverdue.title')}
          message={t('reports.noneOverdue.message')}
        />
      }
    />
  );
}

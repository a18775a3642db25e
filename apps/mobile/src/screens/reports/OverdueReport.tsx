import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countOverdueReport,
  listOverdueReport,
  overdueReportCsv,
  type OverdueItem,
  type Page,
  type Register,
} from '@hei/register';
import { EmptyState, ItemBadges, PagedList, Row, SaveCsvButton, Text, Tiles } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWide } from '../../hooks/useIsWide';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useToday } from '../../hooks/useToday';
import { ReportHead, ReportRow } from './ReportRow';

const listPage = (register: Register, _: null, offset: number): Promise<Page<OverdueItem>> =>
  listOverdueReport(register, offset);

function OverdueRow({ item }: { item: OverdueItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ReportRow {...item} onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: item.equipment.id })}>
      <Row>
        <ItemBadges summary={item} />
      </Row>
      {item.highFaults.map(({ description, daysOpen }, index) => (
        <Text key={index} variant="caption" tone="fail">
          {t('reports.highFault', { description, count: daysOpen })}
        </Text>
      ))}
    </ReportRow>
  );
}

export function OverdueReport(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { data: counts } = useRegisterQuery(countOverdueReport);
  const isWide = useIsWide();
  const query = usePagedQuery(listPage, null);
  return (
    <PagedList
      query={query}
      joined={isWide}
      keyOf={({ equipment }) => equipment.id}
      renderItem={(item) => <OverdueRow item={item} />}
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
            <SaveCsvButton
              variant="filled"
              label={t('reports.export')}
              fileName={`overdue-${today}`}
              csv={overdueReportCsv}
              testID="report-export"
            />
            {!!query.data?.length && <ReportHead resultLabel={t('reports.column.due')} />}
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

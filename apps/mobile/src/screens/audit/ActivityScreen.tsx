import { ACTIVITY_KINDS, activityTable, listActivity, type LogLine } from '@hei/register';
import { daySchema, dotted, formatInstant, recordType, t, type TypedRecord } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import {
  Columns,
  DataTable,
  DateField,
  DropdownField,
  EmptyState,
  IconButton,
  SaveTableButtons,
  Screen,
  SearchField,
  Stack,
  Text,
  type TableColumn,
} from '../../components';
import { Caption } from '../../components/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import { useUrlFilter } from '../../hooks/useUrlFilter';
import type { RouteProps } from '../../navigation/routes.types';

const addressSchema = z.object({
  search: z.string().optional().catch(undefined),
  kind: z.literal(ACTIVITY_KINDS).optional().catch(undefined),
  from: daySchema.optional().catch(undefined),
  to: daySchema.optional().catch(undefined),
});

const KIND_OPTIONS = ACTIVITY_KINDS.map((value) => ({
  value,
  label: value === 'deleted' ? t('activity.deletedItems') : recordType(value).kindName(2),
}));

const COLUMNS: TableColumn<LogLine>[] = [
  { id: 'when', label: t('activity.column.when'), width: 160, cell: ({ at }) => formatInstant(at) },
  { id: 'who', label: t('activity.column.who'), width: 120, cell: ({ by }) => by },
  {
    id: 'record',
    label: t('activity.column.record'),
    width: 190,
    cell: ({ title, siteName }) => (
      <>
        <Text variant="strong">{title}</Text>
        <Caption>{siteName}</Caption>
      </>
    ),
  },
  {
    id: 'what',
    label: t('activity.column.what'),
    width: 240,
    cell: ({ what }) => <Text numberOfLines={8}>{what}</Text>,
  },
  { id: 'why', label: t('activity.column.why'), width: 160, cell: ({ why }) => <Text numberOfLines={8}>{why}</Text> },
];

function LineCard({ item }: { item: LogLine }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="strong">{item.title}</Text>
      <Text numberOfLines={8}>{item.what}</Text>
      {!!item.why && (
        <Text tone="secondary" numberOfLines={4}>
          {item.why}
        </Text>
      )}
      <Caption>{dotted(item.by, formatInstant(item.at))}</Caption>
    </Stack>
  );
}

/** Opens the first record on the path that has a page. A deleted item keeps its page. */
function openNearest({ navigate }: RouteProps<'Activity'>['navigation'], path: TypedRecord[]): void {
  for (const { entity, payload } of path) {
    const { id, deleted } = payload;
    if (entity === 'equipment') return navigate('EquipmentDetail', { equipmentId: id });
    if (entity === 'qualification') return navigate('Competence');
    if (deleted) continue;
    if (entity === 'inspection') return navigate('Inspection', { inspectionId: id });
    if (entity === 'fault') return navigate('Fault', { faultId: id });
    if (entity === 'certificate') return navigate('Certificate', { certificateId: id });
    if (entity === 'workPack') return navigate('WorkPack', { packId: id });
    if (entity === 'lot') return navigate('Lot', { lotId: id });
    if (entity === 'area') return navigate('Area', { areaId: id });
    if (entity === 'site') return navigate('Site', { siteId: id });
  }
}

export function ActivityScreen({ navigation }: RouteProps<'Activity'>): ReactElement {
  const isWide = useIsWide();
  const [filter, setFilter] = useUrlFilter(addressSchema.parse);
  const { kind, from, to } = filter;
  const [showsFilters, setShowsFilters] = useState(Boolean(kind ?? from ?? to));
  const query = usePagedQuery(listActivity, filter);
  const exports = (
    <SaveTableButtons
      fileName={`activity-${useToday()}`}
      table={(register, onProgress) => activityTable(register, filter, onProgress)}
      disabled={!query.data?.length}
      testID="export-activity"
    />
  );

  return (
    <Screen
      title={t('activity.title')}
      scroll={false}
      testID="activity-screen"
      actions={
        isWide ? (
          exports
        ) : (
          <IconButton
            icon={(kind ?? from ?? to) ? 'funnel' : 'funnel-outline'}
            label={t('activity.filters')}
            aria-expanded={showsFilters}
            testID="activity-filters"
            onPress={() => setShowsFilters(!showsFilters)}
          />
        )
      }
    >
      <DataTable
        query={query}
        columns={COLUMNS}
        Card={LineCard}
        keyOf={({ id }) => id}
        testIdOf={() => 'activity-row'}
        onOpen={({ path }) => openNearest(navigation, path)}
        header={
          <>
            <SearchField
              label={t('activity.search')}
              value={filter.search ?? ''}
              onChange={(search) => setFilter({ ...filter, search })}
            />
            {(isWide || showsFilters) && (
              <Columns minWidth={200}>
                <DropdownField
                  label={t('activity.show')}
                  noneLabel={t('activity.everything')}
                  options={KIND_OPTIONS}
                  value={kind}
                  testID="activity-kind"
                  onChange={(next) => setFilter({ ...filter, kind: next })}
                />
                <DateField
                  label={t('activity.from')}
                  value={from}
                  onChange={(day) => setFilter({ ...filter, from: day })}
                />
                <DateField
                  label={t('activity.to')}
                  value={to}
                  error={from && to && to < from ? t('reports.periodBackwards') : undefined}
                  onChange={(day) => setFilter({ ...filter, to: day })}
                />
              </Columns>
            )}
            {!isWide && showsFilters && exports}
          </>
        }
        empty={<EmptyState icon="time-outline" title={t('activity.empty')} message={t('activity.emptyMessage')} />}
      />
    </Screen>
  );
}

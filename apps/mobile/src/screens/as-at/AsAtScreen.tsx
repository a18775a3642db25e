import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  filterPastItems,
  listSites,
  PAST_LISTS,
  pastItemsTable,
  percentInDate,
  sortPastItems,
  type PastCounts,
  type PastItem,
  type PastList,
} from '@hei/register';
import { addDays, daySchema, formatDay, t, type Day } from '@hei/shared';
import {
  Columns,
  DataTable,
  DateField,
  DropdownField,
  EmptyState,
  FilterChip,
  ProgressBar,
  Row,
  SaveTableButtons,
  Screen,
  SearchField,
  Text,
  Tiles,
} from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useToday } from '../../hooks/useToday';
import { useUrlFilter } from '../../hooks/useUrlFilter';
import { PAST_ITEM_COLUMNS, PastItemCard } from './PastItemColumns';
import { PastItemDialog } from './PastItemDialog';
import { useRegisterAsAt } from './useRegisterAsAt';

const words = z.string().optional().catch(undefined);
const addressSchema = z.object({
  day: daySchema.optional().catch(undefined),
  list: z.enum(PAST_LISTS).optional().catch(undefined),
  siteId: words,
  search: words,
  sort: words,
});

function CountTiles({ counts, onChoose }: { counts: PastCounts; onChoose(list?: PastList): void }): ReactElement {
  const percent = percentInDate(counts);
  const lists = [
    { list: 'overdue', label: t('home.overdue'), value: counts.overdue, tone: 'fail' },
    { list: 'due-soon', label: t('home.dueSoon'), value: counts.dueSoon, tone: 'warning' },
    {
      list: 'faulty',
      label: t('home.openFaults'),
      value: counts.openFaults,
      tone: 'fail',
      note: t('home.lateFaults', { count: counts.lateFaults }),
    },
    { list: 'unsuitable', label: t('asAt.list.unsuitable'), value: counts.unsuitable, tone: 'fail' },
  ] as const;
  return (
    <Tiles
      tiles={[
        {
          label: t('asAt.inService'),
          value: counts.equipment,
          note: percent === undefined ? undefined : t('dashboard.percentInDate', { percent }),
          testID: 'past-equipment',
          onPress: () => onChoose(),
        },
        ...lists.map(({ list, tone, ...tile }) => ({
          ...tile,
          tone: tile.value > 0 ? tone : undefined,
          testID: `past-${list}`,
          onPress: () => onChoose(list),
        })),
      ]}
    />
  );
}

export function AsAtScreen(): ReactElement {
  const today = useToday();
  const [address, setAddress] = useUrlFilter(addressSchema.parse);
  const { day = addDays(`${today.slice(0, 7)}-01`, -1), siteId, list, search = '', sort } = address;
  const change = (next: typeof address): void => setAddress({ ...address, ...next });
  // While the field holds no usable day, the last one stays on show.
  const [unusable, setUnusable] = useState<{ day: Day | undefined }>();
  const [opened, setOpened] = useState<PastItem>();
  const sites = useRegisterQuery(listSites).data ?? [];
  const { data: past, progress, ...query } = useRegisterAsAt(day, siteId);
  const searched = useDeferredValue(search);
  const sorted = useMemo(() => past && sortPastItems(past.items, sort), [past, sort]);
  const items = useMemo(() => sorted && filterPastItems(sorted, list, searched), [sorted, list, searched]);
  const emptiness = past?.items.length ? 'noMatch' : 'noEquipment';

  function changeDay(next: Day | undefined): void {
    const isUsable = daySchema.safeParse(next).success && !!next && next <= today;
    setUnusable(isUsable ? undefined : { day: next });
    if (isUsable) change({ day: next });
  }

  return (
    <Screen
      title={t('asAt.titleOn', { day: formatDay(day) })}
      subtitle={t('asAt.subtitle')}
      scroll={false}
      testID="as-at-screen"
    >
      <DataTable
        query={{ ...query, data: items }}
        columns={PAST_ITEM_COLUMNS}
        Card={PastItemCard}
        keyOf={({ id }) => id}
        testIdOf={() => 'past-row'}
        onOpen={setOpened}
        sort={sort}
        onSort={(next) => change({ sort: next })}
        empty={
          <EmptyState
            icon="time-outline"
            title={t(`asAt.${emptiness}.title`)}
            message={t(`asAt.${emptiness}.message`)}
          />
        }
        header={
          <>
            <Columns>
              <DateField
                label={t('asAt.day')}
                value={unusable ? unusable.day : day}
                error={unusable && t('asAt.future')}
                max={today}
                onChange={changeDay}
                testID="as-at-day"
              />
              <DropdownField
                label={t('asAt.site')}
                options={[
                  { value: '', label: t('asAt.allSites') },
                  ...sites.map(({ id, name }) => ({ value: id, label: name })),
                ]}
                value={siteId ?? ''}
                onChange={(next) => change({ siteId: next })}
                testID="as-at-site"
              />
            </Columns>
            {!past && !query.error && <ProgressBar label={t('asAt.working')} done={progress} total={1} />}
            {past && items && (
              <>
                <CountTiles counts={past.counts} onChoose={(next) => change({ list: next })} />
                <SearchField label={t('asAt.search')} value={search} onChange={(next) => change({ search: next })} />
                <Row>
                  <FilterChip
                    label={t('asAt.show')}
                    options={PAST_LISTS.map((value) => ({ value, label: t(`asAt.list.${value}`) }))}
                    value={list}
                    onChange={(next) => change({ list: next })}
                    testID="as-at-list"
                  />
                  <Text tone="secondary" style={styles.count}>
                    {t('asAt.listed', { count: items.length })}
                  </Text>
                  <SaveTableButtons
                    fileName={`as-at-${day}`}
                    disabled={items.length === 0}
                    table={(_register, onProgress) => pastItemsTable(day, items, onProgress)}
                    testID="export-as-at"
                  />
                </Row>
              </>
            )}
          </>
        }
      />
      {opened && <PastItemDialog item={opened} day={day} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1 } });

import { listWorkPacks, type PackSummary } from '@hei/register';
import { formatDay, t } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { Button, Choices, DataTable, dotted, EmptyState, Row, Screen, Text, type TableColumn } from '../../components';
import { PackBadge, PackProgress } from '../../features/planning/PackProgress';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';

const LISTS = ['open', 'done'] as const;

function PackName({ pack }: { pack: PackSummary }): ReactElement {
  return (
    <Row gap="xs">
      <Text variant="strong">{pack.name}</Text>
      {pack.status === 'late' && <PackBadge pack={pack} />}
    </Row>
  );
}

const COLUMNS: TableColumn<PackSummary>[] = [
  { id: 'name', label: t('packs.columns.name'), width: 220, cell: (pack) => <PackName pack={pack} /> },
  { id: 'inspector', label: t('packs.columns.inspector'), width: 120, cell: ({ inspector }) => inspector },
  { id: 'finishBy', label: t('packs.columns.finishBy'), width: 110, cell: ({ finishBy }) => formatDay(finishBy) },
  { id: 'progress', label: t('packs.columns.progress'), width: 170, cell: (pack) => <PackProgress pack={pack} /> },
];

function PackCard({ item }: { item: PackSummary }): ReactElement {
  return (
    <>
      <PackName pack={item} />
      <Text tone="secondary">{dotted(item.inspector, t('packs.by', { day: formatDay(item.finishBy) }))}</Text>
      <PackProgress pack={item} />
    </>
  );
}

export function WorkPacksScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [which, setWhich] = useState<(typeof LISTS)[number]>('open');
  const query = usePagedQuery(listWorkPacks, which);
  return (
    <Screen title={t('packs.title')} scroll={false} testID="work-packs">
      <DataTable
        query={query}
        columns={COLUMNS}
        Card={PackCard}
        testID="pack-list"
        tutorialStep="packs"
        keyOf={({ id }) => id}
        testIdOf={() => 'pack-row'}
        onOpen={({ id }) => navigation.navigate('WorkPack', { packId: id })}
        header={
          <Choices
            label={t('packs.title')}
            options={LISTS.map((value) => ({ value, label: t(`packs.status.${value}`) }))}
            value={which}
            testID="packs-shown"
            onChange={setWhich}
          />
        }
        empty={
          <EmptyState icon="briefcase-outline" title={t(`packs.empty.${which}`)} message={t('packs.empty.message')}>
            <Button
              variant="outlined"
              icon="calendar-outline"
              label={t('plan.title')}
              onPress={() => navigation.navigate('Plan')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

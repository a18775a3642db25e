import { listWorkPacks, type PackSummary } from '@hei/register';
import { formatDay, t } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Choices,
  dotted,
  EmptyState,
  ListItem,
  PagedList,
  Row,
  Screen,
  TableHead,
  Text,
} from '../../components';
import { PackBadge, PackProgress } from '../../features/planning/PackProgress';
import { TutorialTarget } from '../../components/TutorialTarget';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWide } from '../../hooks/useIsWide';
import { usePagedQuery } from '../../hooks/usePagedQuery';

const COLUMNS = { name: 7, inspector: 4, finishBy: 3, progress: 6 };
const LISTS = ['open', 'done'] as const;

function PackItem({ pack }: { pack: PackSummary }): ReactElement {
  const navigation = useAppNavigation();
  const day = formatDay(pack.finishBy);
  const cells = {
    name: (
      <Row gap="xs">
        <Text variant={useIsWide() ? 'strong' : 'heading'}>{pack.name}</Text>
        {pack.status === 'late' && <PackBadge pack={pack} />}
      </Row>
    ),
    inspector: <Text>{pack.inspector}</Text>,
    finishBy: <Text>{day}</Text>,
    progress: <PackProgress pack={pack} />,
  };
  return (
    <ListItem
      columns={COLUMNS}
      cells={cells}
      testID="pack-row"
      onPress={() => navigation.navigate('WorkPack', { packId: pack.id })}
    >
      {cells.name}
      <Text tone="secondary">{dotted(pack.inspector, t('packs.by', { day }))}</Text>
      {cells.progress}
    </ListItem>
  );
}

export function WorkPacksScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [which, setWhich] = useState<(typeof LISTS)[number]>('open');
  const query = usePagedQuery(listWorkPacks, which);
  return (
    <Screen title={t('packs.title')} scroll={false} testID="work-packs">
      <PagedList
        query={query}
        joined={isWide}
        keyOf={({ id }) => id}
        renderItem={(pack, index) =>
          index === 0 ? (
            <TutorialTarget name="packs">
              <PackItem pack={pack} />
            </TutorialTarget>
          ) : (
            <PackItem pack={pack} />
          )
        }
        header={
          <Choices
            label={t('packs.title')}
            options={LISTS.map((value) => ({ value, label: t(`packs.status.${value}`) }))}
            value={which}
            testID="packs-list"
            onChange={setWhich}
          />
        }
        head={
          isWide &&
          !!query.data?.length && <TableHead columns={COLUMNS} labelOf={(name) => t(`packs.columns.${name}`)} />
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

import { listLots, type LotSummary } from '@hei/register';
import { dueStatusOf } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  DueBadge,
  EmptyState,
  ListItem,
  PagedList,
  Row,
  Screen,
  TableHead,
  Text,
} from '../../components';
import { dotted } from '../../components/equipment/wording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWide } from '../../hooks/useIsWide';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import { SPACE } from '../../theme';

const COLUMNS = { lot: 7, members: 3, sample: 3, interval: 3, status: 7 };

function LotStatus({ lot: { nextDueAt, openPicks, openPicksDone } }: { lot: LotSummary }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      {nextDueAt ? (
        <DueBadge due={{ nextDueAt, status: dueStatusOf(nextDueAt, today) }} />
      ) : (
        <Badge label={t('lots.noMembers')} />
      )}
      {openPicks !== null && (
        <Badge tone="primary" label={t('lots.cycleProgress', { done: openPicksDone ?? 0, total: openPicks })} />
      )}
    </>
  );
}

function LotItem({ lot }: { lot: LotSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const percent = lot.samplePercent;
  const interval = t('terms.months', { count: lot.intervalMonths });
  const cells = {
    lot: (
      <>
        <Text variant={useIsWide() ? 'strong' : 'heading'}>{lot.name}</Text>
        <Text variant="caption" tone="secondary">
          {lot.siteName}
        </Text>
      </>
    ),
    members: <Text>{lot.members}</Text>,
    sample: <Text>{t('lots.percent', { percent })}</Text>,
    interval: <Text>{interval}</Text>,
    status: (
      <Row gap="xs">
        <LotStatus lot={lot} />
      </Row>
    ),
  };
  return (
    <ListItem
      columns={COLUMNS}
      cells={cells}
      testID="lot-row"
      onPress={() => navigation.navigate('Lot', { lotId: lot.id })}
    >
      {cells.lot}
      <Text variant="caption" style={styles.figures}>
        {dotted(t('lots.members', { count: lot.members }), t('lots.sampleOf', { percent }), interval)}
      </Text>
      {cells.status}
    </ListItem>
  );
}

export function LotsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePagedQuery(listLots, undefined);
  const isWide = useIsWide();
  const add = {
    icon: 'add',
    needs: 'manage-lots',
    label: t('lots.add'),
    onPress: () => navigation.navigate('LotEdit'),
  } as const;
  return (
    <Screen
      title={t('lots.title')}
      scroll={false}
      actions={<Button variant="pill" testID="add-lot" {...add} />}
      testID="lots"
    >
      <PagedList
        query={query}
        joined={isWide}
        keyOf={(lot) => lot.id}
        renderItem={(lot) => <LotItem lot={lot} />}
        header={
          isWide &&
          !!query.data?.length && <TableHead columns={COLUMNS} labelOf={(name) => t(`lots.columns.${name}`)} />
        }
        empty={
          <EmptyState icon="layers-outline" title={t('lots.empty.title')} message={t('lots.empty.message')}>
            <Button {...add} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ figures: { marginBottom: SPACE.xs } });

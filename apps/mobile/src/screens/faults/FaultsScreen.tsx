import { listFaults, type FaultSummary } from '@hei/register';
import type { Fault } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Choices,
  EmptyState,
  ListItem,
  PagedList,
  Row,
  Screen,
  SeverityBadge,
  TableHead,
  Text,
} from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWide } from '../../hooks/useIsWide';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { MAX_WIDTH, SPACE } from '../../theme';
import { equipmentName } from '../../features/equipment/EquipmentLink';
import { faultHeadline } from '../../features/faults/fault-wording';
import { FaultAge } from './FaultAge';

const COLUMNS = { equipment: 4, fault: 9, severity: 3, age: 4 };
const STATUSES = ['open', 'closed'] as const;

function FaultItem({ summary }: { summary: FaultSummary }): ReactElement {
  const navigation = useAppNavigation();
  const { fault, equipment, area } = summary;
  const cells = {
    equipment: (
      <>
        <Text variant={useIsWide() ? 'strong' : 'heading'}>{equipmentName(equipment)}</Text>
        <Text variant="caption" tone="secondary">
          {area?.name}
        </Text>
      </>
    ),
    fault: <Text numberOfLines={3}>{faultHeadline(fault)}</Text>,
    severity: <SeverityBadge severity={fault.severity} />,
    age: <FaultAge summary={summary} />,
  };
  return (
    <ListItem
      columns={COLUMNS}
      cells={cells}
      testID="fault-row"
      onPress={() => navigation.navigate('Fault', { faultId: fault.id })}
    >
      {cells.equipment}
      {cells.fault}
      <Row gap="xs" style={styles.badges}>
        {cells.severity}
        {cells.age}
      </Row>
    </ListItem>
  );
}

export function FaultsScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Fault['status']>('open');
  const query = usePagedQuery(listFaults, status);
  return (
    <Screen title={t('faults.title')} scroll={false} testID="faults">
      <PagedList
        query={query}
        joined={useIsWide()}
        keyOf={({ fault }) => fault.id}
        renderItem={(summary) => <FaultItem summary={summary} />}
        header={
          <>
            <View style={styles.switch}>
              <Choices
                label={t('faults.show')}
                options={STATUSES.map((value) => ({ value, label: t(`faults.status.${value}`) }))}
                value={status}
                testID="faults"
                onChange={setStatus}
              />
            </View>
            {!!query.data?.length && <TableHead columns={COLUMNS} labelOf={(name) => t(`faults.columns.${name}`)} />}
          </>
        }
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t(`faults.empty.${status}.title`)}
            message={t(`faults.empty.${status}.message`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  switch: { maxWidth: MAX_WIDTH.card },
  badges: { marginTop: SPACE.xs },
});

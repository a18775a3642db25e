import { listMissedItems, type MissedItem } from '@hei/register';
import { authorAndSender, formatDay, t, type MissedVisit } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import {
  Choices,
  DataTable,
  dotted,
  EmptyState,
  ItemBadges,
  Row,
  Screen,
  Text,
  type TableColumn,
} from '../../components';
import { MISSED_REASON_OPTIONS } from '../../features/inspection/MissedVisits';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { RouteProps } from '../../navigation/routes.types';

const placeOf = ({ siteName, area, equipment }: MissedItem): string => dotted(siteName, area?.name, equipment.location);
const reasonOf = ({ visit }: MissedItem): string => dotted(t(`fieldWork.missed.reasons.${visit.reason}`), visit.note);
const triedOf = ({ visit }: MissedItem): string =>
  dotted(formatDay(visit.on), authorAndSender(visit.createdBy, visit.sentBy));
const badgesOf = (item: MissedItem): ReactElement => (
  <Row gap="xs">
    <ItemBadges summary={item} />
  </Row>
);

const COLUMNS: TableColumn<MissedItem>[] = [
  {
    id: 'tag',
    label: t('fields.label.tagNo'),
    width: 120,
    cell: ({ equipment }) => <Text variant="strong">{equipment.tagNo}</Text>,
  },
  { id: 'place', label: t('fieldWork.missed.place'), width: 200, cell: placeOf },
  { id: 'reason', label: t('fieldWork.missed.reason'), width: 240, cell: reasonOf },
  { id: 'tried', label: t('fieldWork.missed.tried'), width: 160, cell: triedOf },
  { id: 'due', label: t('inspection.outcome.next'), width: 170, cell: badgesOf },
];

function MissedCard({ item }: { item: MissedItem }): ReactElement {
  return (
    <>
      <Text variant="heading">{item.equipment.tagNo}</Text>
      <Text numberOfLines={3}>{reasonOf(item)}</Text>
      <Text variant="caption" tone="secondary">
        {dotted(placeOf(item), triedOf(item))}
      </Text>
      {badgesOf(item)}
    </>
  );
}

export function MissedItemsScreen({ navigation }: RouteProps<'MissedItems'>): ReactElement {
  const [reason, setReason] = useState<MissedVisit['reason'] | null>(null);
  return (
    <Screen
      title={t('fieldWork.missed.title')}
      subtitle={t('fieldWork.missed.listHint')}
      scroll={false}
      testID="missed-items"
    >
      <DataTable
        query={usePagedQuery(listMissedItems, reason)}
        columns={COLUMNS}
        Card={MissedCard}
        keyOf={({ equipment }) => equipment.id}
        nameOf={({ equipment }) => equipment.tagNo}
        testIdOf={({ equipment }) => `missed-${equipment.tagNo}`}
        onOpen={({ equipment }) => navigation.navigate('EquipmentDetail', { equipmentId: equipment.id })}
        header={
          <Choices<typeof reason>
            label={t('fieldWork.missed.reason')}
            options={[{ value: null, label: t('walkRound.all') }, ...MISSED_REASON_OPTIONS]}
            value={reason}
            onChange={setReason}
          />
        }
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t('fieldWork.missed.none')}
            message={t('fieldWork.missed.noneHint')}
          />
        }
      />
    </Screen>
  );
}

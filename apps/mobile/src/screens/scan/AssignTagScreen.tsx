import { listTagCandidates } from '@hei/register';
import { formatUid, type Equipment } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  EmptyState,
  LinkRow,
  PagedList,
  RowsCard,
  Screen,
  SearchField,
  WorstFaultBadge,
} from '../../components';
import { useCan } from '../../hooks/useCan';
import { useIsWide } from '../../hooks/useIsWide';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { describeItem } from '../../features/tags/HolderRows';
import { LinkRefusal } from './LinkRefusal';
import { useLinkTag } from './useLinkTag';

export function AssignTagScreen({ navigation, route }: RouteProps<'AssignTag'>): ReactElement {
  const { uid, scanned } = route.params;
  const { t } = useTranslation();
  const canEdit = useCan('edit-equipment');
  const isWide = useIsWide();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listTagCandidates, search);
  const { link, announce, problems } = useLinkTag();

  async function assign({ id, tagNo }: Equipment): Promise<void> {
    const made = await link(id, uid);
    if (typeof made === 'string') return;
    announce(made, tagNo);
    navigation.replace('EquipmentDetail', { equipmentId: id, scanned });
  }

  return (
    <Screen
      title={t('scan.result.assign')}
      subtitle={t('scan.uid', { uid: formatUid(uid) })}
      scroll={false}
      width="reading"
    >
      <LinkRefusal problems={problems} />
      <SearchField
        label={t('scan.assign.search')}
        value={search}
        onChange={setSearch}
        autoFocus={isWide}
        testID="assign-search"
      />
      <PagedList
        query={query}
        keyOf={({ equipment }) => equipment.id}
        renderItem={(item) => (
          <RowsCard>
            <LinkRow
              title={item.equipment.tagNo}
              subtitle={describeItem(item)}
              testID="tag-candidate"
              onPress={() => assign(item.equipment)}
            >
              {item.worstFault && <WorstFaultBadge severity={item.worstFault} />}
              {item.equipment.rfidUid ? (
                <Badge icon="pricetag" label={t('scan.assign.tagged')} />
              ) : (
                <Badge tone="primary" label={t('scan.assign.untagged')} />
              )}
            </LinkRow>
          </RowsCard>
        )}
        empty={
          <EmptyState
            icon="search"
            title={t(search ? 'scan.assign.noMatch' : 'scan.assign.empty')}
            message={t('scan.assign.emptyHint')}
          >
            <Button
              icon="add"
              label={t('scan.result.create')}
              onPress={() => navigation.replace(canEdit ? 'EquipmentEdit' : 'AddFound', { rfidUid: uid, scanned })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

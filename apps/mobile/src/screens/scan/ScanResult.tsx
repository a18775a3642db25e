import { formatUid } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Columns, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCan } from '../../hooks/useCan';
import { HolderRows } from '../../features/tags/HolderRows';
import type { FoundTag } from './useTagReader';

/** For a tag that does not simply open one item. */
export function ScanResult({ tag: { uid, holders, isScan } }: { tag: FoundTag }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useCan('edit-equipment');
  const kind = holders.length === 0 ? 'unknown' : holders.some(({ due }) => due) ? 'duplicate' : 'removed';
  const assign = (): void => navigation.navigate('AssignTag', { uid, scanned: isScan });
  return (
    <>
      <Callout
        alert
        tone="warning"
        title={t(`scan.result.${kind}.title`)}
        message={t(`scan.result.${kind}.message`)}
        testID={`tag-${kind}`}
      >
        <Text selectable variant="strong">
          {formatUid(uid)}
        </Text>
      </Callout>
      {kind !== 'unknown' && <HolderRows holders={holders} scanned={isScan} />}
      {kind === 'removed' && (
        <Button needs="link-tag" icon="swap-horizontal" label={t('scan.result.move')} onPress={assign} />
      )}
      {kind === 'unknown' && (
        <Columns>
          <Button needs="link-tag" icon="link" label={t('scan.result.assign')} testID="assign-tag" onPress={assign} />
          <Button
            variant="outlined"
            needs="add-found-equipment"
            icon="add"
            label={t('scan.result.create')}
            testID="new-equipment"
            onPress={() =>
              navigation.navigate(canEdit ? 'EquipmentEdit' : 'AddFound', { rfidUid: uid, scanned: isScan })
            }
          />
        </Columns>
      )}
    </>
  );
}

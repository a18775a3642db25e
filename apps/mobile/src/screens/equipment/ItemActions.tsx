import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteEquipment } from '@hei/register';
import type { Equipment } from '@hei/shared';
import { LinkRow, RowsCard } from '../../components';
import { FieldActions } from '../../features/inspection/FieldActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { showToast } from '../../platform/toast';

/** What is seldom done to an item. */
export function ItemActions({ equipment }: { equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const command = useCommand();
  const { id: equipmentId, tagNo } = equipment;

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('equipment.detail.deleteTitle', { tagNo }),
      message: t('equipment.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed || !(await command.run((register, options) => deleteEquipment(register, equipmentId, options))).ok)
      return;
    showToast(t('equipment.detail.deletedToast', { tagNo }));
    navigation.goBack();
  }

  return (
    <RowsCard>
      {equipment.status === 'active' && <FieldActions equipment={equipment} />}
      <LinkRow
        icon="document-text-outline"
        title={t('fieldWork.past.title')}
        subtitle={t('fieldWork.past.hint')}
        needs="enter-past-inspection"
        testID="past-inspection"
        onPress={() => navigation.navigate('PastInspection', { equipmentId })}
      />
      <LinkRow
        icon="copy-outline"
        title={t('equipment.detail.copy')}
        subtitle={t('equipment.detail.copyHint')}
        needs="edit-equipment"
        testID="copy-equipment"
        onPress={() => navigation.navigate('EquipmentEdit', { copyOf: equipmentId })}
      />
      <LinkRow
        icon="trash-outline"
        tone="fail"
        title={t('equipment.detail.delete')}
        needs="delete"
        testID="delete-equipment"
        onPress={() => void remove()}
      />
    </RowsCard>
  );
}

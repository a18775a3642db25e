import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EquipmentListView } from '../../features/equipment/EquipmentListView';

export function EquipmentScreen(): ReactElement {
  const { t } = useTranslation();
  return <EquipmentListView title={t('equipment.title')} testID="equipment-screen" />;
}

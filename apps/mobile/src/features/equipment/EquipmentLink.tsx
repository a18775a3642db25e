import { t, type Equipment } from '@hei/shared';
import type { ReactElement } from 'react';
import { LinkRow } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Inspections and faults outlive their equipment, and can reach a device ahead of it. */
export function equipmentName(equipment: Equipment | undefined): string {
  if (!equipment) return t('faults.unknownEquipment');
  return equipment.deleted ? t('faults.deletedEquipment', { tagNo: equipment.tagNo }) : equipment.tagNo;
}

export function EquipmentLink({ equipment }: { equipment: Equipment | undefined }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <LinkRow
      icon="hardware-chip-outline"
      title={equipmentName(equipment)}
      subtitle={equipment?.description}
      testID="open-equipment"
      onPress={equipment && (() => navigation.navigate('EquipmentDetail', { equipmentId: equipment.id }))}
    />
  );
}

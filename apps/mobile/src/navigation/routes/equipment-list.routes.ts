import type { EquipmentFilter } from '@hei/register';
import { EquipmentListScreen } from '../../screens/equipment/EquipmentListScreen';
import type { Routes } from './route';

export type EquipmentListParams = {
  EquipmentList: Omit<EquipmentFilter, 'ids'> | undefined;
};

export const EQUIPMENT_LIST_ROUTES: Routes<EquipmentListParams> = {
  EquipmentList: { screen: EquipmentListScreen, url: 'equipment/list' },
};

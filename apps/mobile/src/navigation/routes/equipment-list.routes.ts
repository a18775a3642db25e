import { DUE_STATUSES, type DueStatus } from '@hei/shared';
import { EquipmentListScreen } from '../../screens/equipment/EquipmentListScreen';
import type { Routes } from './route';

export type EquipmentListParams = {
  EquipmentList: { due?: DueStatus; lotId?: string; siteId?: string; areaId?: string } | undefined;
};

export const EQUIPMENT_LIST_ROUTES: Routes<EquipmentListParams> = {
  EquipmentList: {
    screen: EquipmentListScreen,
    url: { path: 'equipment/list', parse: { due: (due) => DUE_STATUSES.find((status) => status === due) } },
  },
};

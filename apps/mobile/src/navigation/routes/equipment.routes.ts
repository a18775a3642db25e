import { EquipmentDetailScreen } from '../../screens/equipment/EquipmentDetailScreen';
import { EquipmentEditScreen } from '../../screens/equipment/EquipmentEditScreen';
import { AreaEditScreen } from '../../screens/places/AreaEditScreen';
import { AreaScreen } from '../../screens/places/AreaScreen';
import { SiteEditScreen } from '../../screens/places/SiteEditScreen';
import { SiteScreen } from '../../screens/places/SiteScreen';
import { NEVER_SCANNED, type Routes } from './route';

export type EquipmentParams = {
  EquipmentEdit: { equipmentId?: string; areaId?: string; rfidUid?: string; scanned?: boolean } | undefined;
  /** `scanned` says that the person got here by reading the item's RFID tag. */
  EquipmentDetail: { equipmentId: string; scanned?: boolean };
  SiteEdit: { siteId?: string } | undefined;
  Site: { siteId: string };
  AreaEdit: { siteId: string; areaId?: string };
  Area: { areaId: string };
};

export const EQUIPMENT_ROUTES: Routes<EquipmentParams> = {
  EquipmentEdit: { screen: EquipmentEditScreen, url: { path: 'equipment/edit', parse: NEVER_SCANNED } },
  EquipmentDetail: { screen: EquipmentDetailScreen, url: { path: 'equipment/:equipmentId', parse: NEVER_SCANNED } },
  SiteEdit: { screen: SiteEditScreen, url: 'sites/edit' },
  Site: { screen: SiteScreen, url: 'sites/:siteId' },
  AreaEdit: { screen: AreaEditScreen, url: 'sites/:siteId/areas/edit' },
  Area: { screen: AreaScreen, url: 'areas/:areaId' },
};

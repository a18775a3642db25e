import { guarded } from '../../features/people/guarded';
import { CustomFieldEditScreen } from '../../screens/custom-fields/CustomFieldEditScreen';
import { CustomFieldsScreen } from '../../screens/custom-fields/CustomFieldsScreen';
import { EquipmentDetailScreen } from '../../screens/equipment/EquipmentDetailScreen';
import { EquipmentEditScreen } from '../../screens/equipment/EquipmentEditScreen';
import { VerdictScreen } from '../../screens/equipment/VerdictScreen';
import { AreaEditScreen } from '../../screens/places/AreaEditScreen';
import { AreaScreen } from '../../screens/places/AreaScreen';
import { SiteEditScreen } from '../../screens/places/SiteEditScreen';
import { SiteScreen } from '../../screens/places/SiteScreen';
import { NEVER_SCANNED, type Routes } from './route';

export type EquipmentParams = {
  EquipmentEdit:
    { equipmentId?: string; copyOf?: string; areaId?: string; rfidUid?: string; scanned?: boolean } | undefined;
  /** `scanned` says that the person got here by reading the item's RFID tag. */
  EquipmentDetail: { equipmentId: string; scanned?: boolean };
  Verdict: { equipmentId: string };
  CustomFields: undefined;
  CustomFieldEdit: { fieldId?: string } | undefined;
  SiteEdit: { siteId?: string } | undefined;
  Site: { siteId: string };
  AreaEdit: { siteId: string; areaId?: string };
  Area: { areaId: string };
};

export const EQUIPMENT_ROUTES: Routes<EquipmentParams> = {
  EquipmentEdit: {
    screen: guarded('edit-equipment', EquipmentEditScreen),
    url: { path: 'equipment/edit', parse: NEVER_SCANNED },
  },
  EquipmentDetail: { screen: EquipmentDetailScreen, url: { path: 'equipment/:equipmentId', parse: NEVER_SCANNED } },
  Verdict: { screen: guarded('give-verdict', VerdictScreen), url: 'equipment/:equipmentId/verdict' },
  CustomFields: { screen: CustomFieldsScreen, url: 'custom-fields' },
  CustomFieldEdit: { screen: guarded('customise-register', CustomFieldEditScreen), url: 'custom-fields/edit' },
  SiteEdit: { screen: guarded('edit-places', SiteEditScreen), url: 'sites/edit' },
  Site: { screen: SiteScreen, url: 'sites/:siteId' },
  AreaEdit: { screen: guarded('edit-places', AreaEditScreen), url: 'sites/:siteId/areas/edit' },
  Area: { screen: AreaScreen, url: 'areas/:areaId' },
};

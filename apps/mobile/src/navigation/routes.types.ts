import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DueStatus } from '@hei/shared';

export type TabName = 'Home' | 'Equipment' | 'Lots' | 'Faults' | 'Settings';
export type TabParams = Record<TabName, undefined>;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EquipmentList: { due?: DueStatus; lotId?: string; siteId?: string; areaId?: string } | undefined;
  Site: { siteId: string };
  SiteEdit: { siteId?: string } | undefined;
  Area: { areaId: string };
  AreaEdit: { siteId: string; areaId?: string };
  /** `scanned` says that the person got here by reading the item's RFID tag. */
  EquipmentDetail: { equipmentId: string; scanned?: boolean };
  EquipmentEdit: { equipmentId?: string; areaId?: string; rfidUid?: string; scanned?: boolean } | undefined;
  Lot: { lotId: string };
  LotEdit: { lotId?: string; siteId?: string } | undefined;
  InspectionForm: { equipmentId: string; scanned?: boolean };
  Inspection: { inspectionId: string; submitted?: boolean };
  Fault: { faultId: string };
  Scan: undefined;
  AssignTag: { uid: string; scanned?: boolean };
  LinkTag: { equipmentId: string };
  TaggingRound: { areaId?: string } | undefined;
  Reports: undefined;
  Import: undefined;
  Sync: undefined;
  Backup: undefined;
  Review: { list: 'conflicts' | 'duplicates' };
  ChangePin: undefined;
  AppReset: undefined;
  NotFound: undefined;
};

export type StackName = Exclude<keyof StackParams, 'Tabs'>;
export type RouteProps<Name extends StackName> = NativeStackScreenProps<StackParams, Name>;

import type { ComponentType } from 'react';
import { NotFoundScreen } from '../screens/not-found/NotFoundScreen';
import type { RouteProps, StackName, TabName } from './routes.types';
// Register
import { HomeScreen } from '../screens/home/HomeScreen';
import { EquipmentScreen } from '../screens/equipment/EquipmentScreen';
import { EquipmentListScreen } from '../screens/equipment/EquipmentListScreen';
import { EquipmentDetailScreen } from '../screens/equipment/EquipmentDetailScreen';
import { EquipmentEditScreen } from '../screens/equipment/EquipmentEditScreen';
import { SiteScreen } from '../screens/places/SiteScreen';
import { SiteEditScreen } from '../screens/places/SiteEditScreen';
import { AreaScreen } from '../screens/places/AreaScreen';
import { AreaEditScreen } from '../screens/places/AreaEditScreen';

// Lots, inspections and faults
import { FaultScreen } from '../screens/faults/FaultScreen';
import { InspectionFormScreen } from '../screens/inspection/InspectionFormScreen';
import { InspectionScreen } from '../screens/inspection/InspectionScreen';
import { FaultsScreen } from '../screens/faults/FaultsScreen';
import { LotEditScreen } from '../screens/lots/LotEditScreen';
import { LotsScreen } from '../screens/lots/LotsScreen';
import { LotScreen } from '../screens/lots/LotScreen';

// Tags
import { AssignTagScreen } from '../screens/scan/AssignTagScreen';
import { LinkTagScreen } from '../screens/scan/LinkTagScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { TaggingRoundScreen } from '../screens/scan/TaggingRoundScreen';

// Reports and import
import { ImportScreen } from '../screens/import/ImportScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';

// Sync
import { SyncScreen } from '../screens/sync/SyncScreen';

// Backup
import { BackupScreen } from '../screens/backup/BackupScreen';
import { ReviewScreen } from '../screens/backup/ReviewScreen';

// Settings
import { ChangePinScreen } from '../screens/pin/ChangePinScreen';
import { AppResetScreen } from '../screens/reset/AppResetScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

type Screens = Record<TabName, ComponentType> & { [Name in StackName]: ComponentType<RouteProps<Name>> };

export const SCREENS: Screens = {
  NotFound: NotFoundScreen,
  // Register
  Home: HomeScreen,
  Equipment: EquipmentScreen,
  EquipmentList: EquipmentListScreen,
  EquipmentDetail: EquipmentDetailScreen,
  EquipmentEdit: EquipmentEditScreen,
  Site: SiteScreen,
  SiteEdit: SiteEditScreen,
  Area: AreaScreen,
  AreaEdit: AreaEditScreen,

  // Lots, inspections and faults
  Lots: LotsScreen,
  Lot: LotScreen,
  LotEdit: LotEditScreen,
  InspectionForm: InspectionFormScreen,
  Inspection: InspectionScreen,
  Faults: FaultsScreen,
  Fault: FaultScreen,

  // Tags
  Scan: ScanScreen,
  AssignTag: AssignTagScreen,
  LinkTag: LinkTagScreen,
  TaggingRound: TaggingRoundScreen,

  // Reports and import
  Import: ImportScreen,
  Reports: ReportsScreen,

  // Sync
  Sync: SyncScreen,

  // Backup
  Backup: BackupScreen,
  Review: ReviewScreen,

  // Settings
  Settings: SettingsScreen,
  ChangePin: ChangePinScreen,
  AppReset: AppResetScreen,
};

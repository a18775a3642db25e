import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AuditParams } from './routes/audit.routes';
import type { DashboardParams } from './routes/dashboard.routes';
import type { EquipmentParams } from './routes/equipment.routes';
import type { EquipmentListParams } from './routes/equipment-list.routes';
import type { FaultParams } from './routes/fault.routes';
import type { ImportParams } from './routes/import.routes';
import type { InspectionParams } from './routes/inspection.routes';
import type { LotParams } from './routes/lot.routes';
import type { PeopleParams } from './routes/people.routes';
import type { PlanningParams } from './routes/planning.routes';
import type { ReportParams } from './routes/report.routes';
import type { SettingsParams } from './routes/settings.routes';
import type { SyncParams } from './routes/sync.routes';
import type { TagParams } from './routes/tag.routes';

export type TabName = 'Home' | 'Equipment' | 'Lots' | 'Faults' | 'Settings';
/** A tab's parameters are the filters of its list. */
export type TabParams = Record<TabName, Record<string, string | undefined> | undefined>;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NotFound: undefined;
} & EquipmentParams &
  AuditParams &
  DashboardParams &
  EquipmentListParams &
  FaultParams &
  ImportParams &
  InspectionParams &
  LotParams &
  PeopleParams &
  PlanningParams &
  ReportParams &
  SettingsParams &
  SyncParams &
  TagParams;

export type StackName = Exclude<keyof StackParams, 'Tabs'>;
export type RouteProps<Name extends StackName> = NativeStackScreenProps<StackParams, Name>;

import type { ComponentType } from 'react';
import { EquipmentScreen } from '../screens/equipment/EquipmentScreen';
import { FaultsScreen } from '../screens/faults/FaultsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LotsScreen } from '../screens/lots/LotsScreen';
import { NotFoundScreen } from '../features/not-found/NotFoundScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { StackParams, TabName } from './routes.types';
import { AUDIT_ROUTES } from './routes/audit.routes';
import { DASHBOARD_ROUTES } from './routes/dashboard.routes';
import { EQUIPMENT_ROUTES } from './routes/equipment.routes';
import { EQUIPMENT_LIST_ROUTES } from './routes/equipment-list.routes';
import { FAULT_ROUTES } from './routes/fault.routes';
import { IMPORT_ROUTES } from './routes/import.routes';
import { INSPECTION_ROUTES } from './routes/inspection.routes';
import { LOT_ROUTES } from './routes/lot.routes';
import { PEOPLE_ROUTES } from './routes/people.routes';
import { PLANNING_ROUTES } from './routes/planning.routes';
import { REPORT_ROUTES } from './routes/report.routes';
import { SETTINGS_ROUTES } from './routes/settings.routes';
import { SYNC_ROUTES } from './routes/sync.routes';
import { TAG_ROUTES } from './routes/tag.routes';
import type { Routes } from './routes/route';

export const TAB_SCREENS: Record<TabName, ComponentType> = {
  Home: HomeScreen,
  Equipment: EquipmentScreen,
  Lots: LotsScreen,
  Faults: FaultsScreen,
  Settings: SettingsScreen,
};

export const STACK_ROUTES: Routes<StackParams> = {
  ...AUDIT_ROUTES,
  ...DASHBOARD_ROUTES,
  ...EQUIPMENT_ROUTES,
  ...EQUIPMENT_LIST_ROUTES,
  ...FAULT_ROUTES,
  ...IMPORT_ROUTES,
  ...INSPECTION_ROUTES,
  ...LOT_ROUTES,
  ...PEOPLE_ROUTES,
  ...PLANNING_ROUTES,
  ...REPORT_ROUTES,
  ...SETTINGS_ROUTES,
  ...SYNC_ROUTES,
  ...TAG_ROUTES,
  NotFound: { screen: NotFoundScreen, url: '*' },
};

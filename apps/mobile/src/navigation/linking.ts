import type { LinkingOptions, PathConfig } from '@react-navigation/native';
import { DUE_STATUSES } from '@hei/shared';
import { signInBrowser } from '../platform/sign-in';
import type { StackName, StackParams, TabName } from './routes.types';

const TAB_PATHS: Record<TabName, string> = {
  Home: '',
  Equipment: 'equipment',
  Lots: 'lots',
  Faults: 'faults',
  Settings: 'settings',
};

// An inspection records whether the tag was read, and a link is no proof of that.
const NEVER_SCANNED = { scanned: () => false };

export const STACK_PATHS: Record<StackName, string | PathConfig<object>> = {
  EquipmentList: { path: 'equipment/list', parse: { due: (due) => DUE_STATUSES.find((status) => status === due) } },
  EquipmentEdit: { path: 'equipment/edit', parse: NEVER_SCANNED },
  EquipmentDetail: { path: 'equipment/:equipmentId', parse: NEVER_SCANNED },
  InspectionForm: { path: 'equipment/:equipmentId/inspect', parse: NEVER_SCANNED },
  LinkTag: 'equipment/:equipmentId/link-tag',
  SiteEdit: 'sites/edit',
  Site: 'sites/:siteId',
  AreaEdit: 'sites/:siteId/areas/edit',
  Area: 'areas/:areaId',
  LotEdit: 'lots/edit',
  Lot: 'lots/:lotId',
  Inspection: 'inspections/:inspectionId',
  Fault: 'faults/:faultId',
  Scan: 'scan',
  AssignTag: { path: 'scan/assign/:uid', parse: NEVER_SCANNED },
  TaggingRound: 'scan/round',
  Reports: 'reports',
  Import: 'import',
  Sync: 'settings/sync',
  Backup: 'settings/backup',
  Review: 'settings/backup/:list(conflicts|duplicates)',
  ChangePin: 'settings/pin',
  AppReset: 'settings/reset',
  NotFound: '*',
};

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['hazardous-equipment-inspection://'],
  // A redirect from Microsoft names no screen.
  filter: (url) => !url.startsWith(signInBrowser.redirectUri),
  config: {
    // Puts Home beneath a screen that was opened by its address.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: TAB_PATHS }, ...STACK_PATHS },
  },
};

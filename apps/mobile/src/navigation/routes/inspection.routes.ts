import { guarded } from '../../features/people/guarded';
import { ChecksScreen } from '../../screens/checks/ChecksScreen';
import { SiteCheckEditScreen } from '../../screens/checks/SiteCheckEditScreen';
import { AddFoundScreen } from '../../screens/field-work/AddFoundScreen';
import { MissedItemsScreen } from '../../screens/field-work/MissedItemsScreen';
import { CorrectNameplateScreen, ReplaceUnitScreen } from '../../screens/field-work/NameplateScreens';
import { InspectionFormScreen } from '../../screens/inspection/InspectionFormScreen';
import { InspectionScreen } from '../../screens/inspection/InspectionScreen';
import { PastInspectionScreen } from '../../screens/inspection/PastInspectionScreen';
import { WalkRoundScreen } from '../../screens/inspection/WalkRoundScreen';
import { NEVER_SCANNED, type Routes } from './route';

export type InspectionParams = {
  InspectionForm: { equipmentId: string; scanned?: boolean; inRound?: boolean };
  WalkRound: undefined;
  PastInspection: { equipmentId: string };
  CorrectNameplate: { equipmentId: string };
  ReplaceUnit: { equipmentId: string };
  AddFound: { areaId?: string; rfidUid?: string; scanned?: boolean } | undefined;
  MissedItems: undefined;
  Checks: undefined;
  SiteCheckEdit: { checkId?: string } | undefined;
  Inspection: { inspectionId: string; submitted?: boolean };
};

export const INSPECTION_ROUTES: Routes<InspectionParams> = {
  InspectionForm: {
    screen: guarded('inspect', InspectionFormScreen),
    url: { path: 'equipment/:equipmentId/inspect', parse: NEVER_SCANNED },
  },
  WalkRound: { screen: WalkRoundScreen, url: 'round' },
  PastInspection: {
    screen: guarded('enter-past-inspection', PastInspectionScreen),
    url: 'equipment/:equipmentId/past-inspection',
  },
  CorrectNameplate: {
    screen: guarded('correct-nameplate', CorrectNameplateScreen),
    url: 'equipment/:equipmentId/nameplate',
  },
  ReplaceUnit: { screen: guarded('replace-unit', ReplaceUnitScreen), url: 'equipment/:equipmentId/replace' },
  AddFound: {
    screen: guarded('add-found-equipment', AddFoundScreen),
    url: { path: 'unlisted-item', parse: NEVER_SCANNED },
  },
  MissedItems: { screen: MissedItemsScreen, url: 'could-not-inspect' },
  Checks: { screen: ChecksScreen, url: 'checks' },
  SiteCheckEdit: { screen: guarded('customise-register', SiteCheckEditScreen), url: 'checks/edit' },
  Inspection: { screen: InspectionScreen, url: 'inspections/:inspectionId' },
};

import { guarded } from '../../features/people/guarded';
import { AssignTagScreen } from '../../screens/scan/AssignTagScreen';
import { LinkTagScreen } from '../../screens/scan/LinkTagScreen';
import { ScanScreen } from '../../screens/scan/ScanScreen';
import { TaggingRoundScreen } from '../../screens/scan/TaggingRoundScreen';
import { NEVER_SCANNED, type Routes } from './route';

export type TagParams = {
  Scan: undefined;
  AssignTag: { uid: string; scanned?: boolean };
  LinkTag: { equipmentId: string };
  TaggingRound: { areaId?: string } | undefined;
};

export const TAG_ROUTES: Routes<TagParams> = {
  Scan: { screen: ScanScreen, url: 'scan' },
  AssignTag: { screen: guarded('link-tag', AssignTagScreen), url: { path: 'scan/assign/:uid', parse: NEVER_SCANNED } },
  LinkTag: { screen: guarded('link-tag', LinkTagScreen), url: 'equipment/:equipmentId/link-tag' },
  TaggingRound: { screen: guarded('link-tag', TaggingRoundScreen), url: 'scan/round' },
};

import { InspectionFormScreen } from '../../screens/inspection/InspectionFormScreen';
import { InspectionScreen } from '../../screens/inspection/InspectionScreen';
import { NEVER_SCANNED, type Routes } from './route';

export type InspectionParams = {
  InspectionForm: { equipmentId: string; scanned?: boolean };
  Inspection: { inspectionId: string; submitted?: boolean };
};

export const INSPECTION_ROUTES: Routes<InspectionParams> = {
  InspectionForm: {
    screen: InspectionFormScreen,
    url: { path: 'equipment/:equipmentId/inspect', parse: NEVER_SCANNED },
  },
  Inspection: { screen: InspectionScreen, url: 'inspections/:inspectionId' },
};

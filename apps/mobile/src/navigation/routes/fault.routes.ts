import { guarded } from '../../features/people/guarded';
import { FaultScreen } from '../../screens/faults/FaultScreen';
import { RaiseFaultScreen } from '../../screens/faults/RaiseFaultScreen';
import { RepeatsScreen } from '../../screens/faults/RepeatsScreen';
import { WorkOrderImportScreen } from '../../screens/faults/WorkOrderImportScreen';
import type { Routes } from './route';

export type FaultParams = {
  Fault: { faultId: string };
  RaiseFault: { equipmentId: string };
  FaultRepeats: undefined;
  WorkOrderImport: undefined;
};

export const FAULT_ROUTES: Routes<FaultParams> = {
  Fault: { screen: FaultScreen, url: 'faults/:faultId' },
  RaiseFault: { screen: guarded('raise-fault', RaiseFaultScreen), url: 'equipment/:equipmentId/raise-fault' },
  FaultRepeats: { screen: RepeatsScreen, url: 'faults/repeats' },
  WorkOrderImport: { screen: guarded('import', WorkOrderImportScreen), url: 'faults/import' },
};

import { FaultScreen } from '../../screens/faults/FaultScreen';
import type { Routes } from './route';

export type FaultParams = {
  Fault: { faultId: string };
};

export const FAULT_ROUTES: Routes<FaultParams> = {
  Fault: { screen: FaultScreen, url: 'faults/:faultId' },
};

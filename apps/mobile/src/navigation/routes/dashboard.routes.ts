import type { Day } from '@hei/shared';
import { AsAtScreen } from '../../screens/as-at/AsAtScreen';
import { DashboardScreen } from '../../screens/home/DashboardScreen';
import type { Routes } from './route';

export type DashboardParams = {
  Dashboard: undefined;
  AsAt: { day: Day } | undefined;
};

export const DASHBOARD_ROUTES: Routes<DashboardParams> = {
  Dashboard: { screen: DashboardScreen, url: 'dashboard' },
  AsAt: { screen: AsAtScreen, url: 'reports/as-at' },
};

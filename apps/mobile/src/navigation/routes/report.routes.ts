import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import type { Routes } from './route';

export type ReportParams = {
  Reports: undefined;
};

export const REPORT_ROUTES: Routes<ReportParams> = {
  Reports: { screen: ReportsScreen, url: 'reports' },
};

import { ReviewScreen } from '../../screens/backup/ReviewScreen';
import { SyncScreen } from '../../screens/sync/SyncScreen';
import type { Routes } from './route';

export type SyncParams = {
  Sync: undefined;
  Review: { list: 'conflicts' | 'duplicates' };
};

export const SYNC_ROUTES: Routes<SyncParams> = {
  Sync: { screen: SyncScreen, url: 'settings/sync' },
  Review: { screen: ReviewScreen, url: 'settings/backup/:list(conflicts|duplicates)' },
};

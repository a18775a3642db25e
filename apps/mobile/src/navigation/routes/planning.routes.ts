import type { PlanFilter } from '@hei/register';
import type { Grade } from '@hei/shared';
import { WorkPackScreen } from '../../screens/packs/WorkPackScreen';
import { WorkPacksScreen } from '../../screens/packs/WorkPacksScreen';
import { PlannedItemsScreen } from '../../screens/plan/PlannedItemsScreen';
import { PlanScreen } from '../../screens/plan/PlanScreen';
import { ShutdownScreen } from '../../screens/plan/ShutdownScreen';
import type { Routes } from './route';

export type PlanningParams = {
  Plan: PlanFilter | undefined;
  Shutdown: { siteId?: string } | undefined;
  PlannedItems: Omit<PlanFilter, 'grade'> & { period: string; plannedGrade?: Grade };
  WorkPacks: undefined;
  WorkPack: { packId: string };
};

export const PLANNING_ROUTES: Routes<PlanningParams> = {
  Plan: { screen: PlanScreen, url: 'plan' },
  Shutdown: { screen: ShutdownScreen, url: 'plan/shutdown' },
  PlannedItems: { screen: PlannedItemsScreen, url: 'plan/:period' },
  WorkPacks: { screen: WorkPacksScreen, url: 'packs' },
  WorkPack: { screen: WorkPackScreen, url: 'packs/:packId' },
};

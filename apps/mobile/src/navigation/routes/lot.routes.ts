import { guarded } from '../../features/people/guarded';
import { LotEditScreen } from '../../screens/lots/LotEditScreen';
import { LotScreen } from '../../screens/lots/LotScreen';
import { SuggestLotsScreen } from '../../screens/lots/SuggestLotsScreen';
import type { Routes } from './route';

export type LotParams = {
  LotEdit: { lotId?: string; siteId?: string } | undefined;
  SuggestLots: undefined;
  Lot: { lotId: string };
};

export const LOT_ROUTES: Routes<LotParams> = {
  LotEdit: { screen: guarded('manage-lots', LotEditScreen), url: 'lots/edit' },
  SuggestLots: { screen: SuggestLotsScreen, url: 'lots/suggest' },
  Lot: { screen: LotScreen, url: 'lots/:lotId' },
};

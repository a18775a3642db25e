import { guarded } from '../../features/people/guarded';
import { PeopleScreen } from '../../screens/people/PeopleScreen';
import type { Routes } from './route';

export type PeopleParams = { People: undefined };

export const PEOPLE_ROUTES: Routes<PeopleParams> = {
  People: { screen: guarded('manage-people', PeopleScreen), url: 'settings/people' },
};

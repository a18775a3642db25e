import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { StackParams, TabName, TabParams } from './routes.types';

/** For what sits outside the navigator: the side bar, the banner and the tutorial. */
export const navigationRef = createNavigationContainerRef<StackParams>();

/** Closes whatever is open above the tabs. The tab keeps its filters, unless others are given. */
export function openTab(name: TabName, filters?: TabParams[TabName]): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: name, params: filters, merge: !filters }));
}

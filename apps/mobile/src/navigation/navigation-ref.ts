import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { StackParams, TabName } from './routes.types';

/** For what sits outside the navigator: the side bar, the banner and the tutorial. */
export const navigationRef = createNavigationContainerRef<StackParams>();

/** Closes whatever is open above the tabs. */
export function openTab(name: TabName): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: name }));
}

import type { LinkingOptions } from '@react-navigation/native';
import { signInBrowser } from '../platform/sign-in';
import type { StackParams, TabName } from './routes.types';
import { STACK_ROUTES } from './screens';

const TAB_PATHS: Record<TabName, string> = {
  Home: '',
  Equipment: 'equipment',
  Lots: 'lots',
  Faults: 'faults',
  Settings: 'settings',
};

const STACK_PATHS = Object.fromEntries(Object.entries(STACK_ROUTES).map(([name, { url }]) => [name, url]));

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['hazardous-equipment-inspection://'],
  // A redirect from Microsoft names no screen.
  filter: (url) => !url.startsWith(signInBrowser.redirectUri),
  config: {
    // Puts Home beneath a screen that was opened by its address.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: TAB_PATHS }, ...STACK_PATHS },
  },
};

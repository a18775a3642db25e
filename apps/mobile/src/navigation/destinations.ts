import type { IconName } from '../components';
import type { TabName } from './routes.types';

export const TAB_ICONS = {
  Home: 'home',
  Equipment: 'cube',
  Lots: 'layers',
  Faults: 'warning',
  Settings: 'settings',
} as const satisfies Record<TabName, IconName>;

export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

import type { ComponentType } from 'react';
import { NotFoundScreen } from '../screens/not-found/NotFoundScreen';
import type { RouteProps, StackName, TabName } from './routes.types';
// Register

// Lots, inspections and faults

// Tags

// Reports and import

// Sync

// Backup

// Settings

type Screens = Record<TabName, ComponentType> & { [Name in StackName]: ComponentType<RouteProps<Name>> };

export const SCREENS: Partial<Screens> = {
  NotFound: NotFoundScreen,
  // Register

  // Lots, inspections and faults

  // Tags

  // Reports and import

  // Sync

  // Backup

  // Settings
};

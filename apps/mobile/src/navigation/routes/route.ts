import type { PathConfig } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { RouteProps, StackName } from '../routes.types';

/** For each of a feature's routes, the screen that it shows and its address on desktop. */
export type Routes<Params> = {
  [Name in keyof Params & StackName]: { screen: ComponentType<RouteProps<Name>>; url: string | PathConfig<object> };
};

// An inspection records whether the tag was read, and a link is no proof of that.
export const NEVER_SCANNED = { scanned: () => false };

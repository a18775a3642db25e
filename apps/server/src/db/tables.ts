import type { AccessTables } from './migrations/001-access';

export type Tables = AccessTables;

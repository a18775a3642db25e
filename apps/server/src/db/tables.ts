import type { AccessTables } from './migrations/001-access';
import type { SyncTables } from './migrations/001-sync';

export type Tables = AccessTables & SyncTables;
